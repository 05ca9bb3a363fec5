//! Conversations between a learner and the trainers.

mod attached_question;
mod conversations;
pub mod history;
mod learner_routes;
mod reply_notice;
mod sending;
mod staff_routes;

pub use reply_notice::NotifyUnreadReply;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(learner_routes::send_message))
        .routes(routes!(learner_routes::count_unread_conversations))
        .routes(routes!(learner_routes::list_conversations))
        .routes(routes!(learner_routes::get_conversation))
        .routes(routes!(learner_routes::list_messages))
        .routes(routes!(learner_routes::mark_messages_read))
        .routes(routes!(staff_routes::count_unanswered_conversations))
        .routes(routes!(staff_routes::list_inbox_conversations))
        .routes(routes!(staff_routes::get_inbox_conversation))
        .routes(routes!(staff_routes::list_inbox_messages, staff_routes::send_trainer_reply))
        .routes(routes!(staff_routes::mark_inbox_messages_read))
        .routes(routes!(staff_routes::mark_conversation_answered))
}

/// The side of a conversation on which a user acts. A trainer who takes a quiz is a learner there.
#[derive(Clone, Copy)]
enum Participant {
    Learner(Uuid),
    Trainer(Uuid),
}

impl Participant {
    fn is_staff(self) -> bool {
        matches!(self, Self::Trainer(_))
    }

    fn can_access(self, learner_id: Uuid) -> bool {
        match self {
            Self::Learner(id) => id == learner_id,
            Self::Trainer(_) => true,
        }
    }
}
