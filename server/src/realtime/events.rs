//! Events reach every instance through `NOTIFY`. They carry ids, because a message can exceed the
//! payload limit of 8,000 bytes.

use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::frames::encode_event;
use crate::{messages::history::load_message, state::AppState};

/// The `session_ended` trigger also names this channel.
pub const CHANNEL_NAME: &str = "room_events";

#[derive(Serialize, Deserialize)]
#[serde(rename_all = "camelCase", rename_all_fields = "camelCase")]
pub enum Event {
    MessageCreated(Uuid),
    MessagesRead {
        conversation_id: Uuid,
        by_staff: bool,
    },
    /// Published by the `session_ended` trigger.
    SessionEnded(Uuid),
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct RoomEvent {
    user_id: Uuid,
    event: Event,
}

/// Addresses `event` to the learner's room and to every trainer's, once `transaction` commits.
pub async fn publish_event(
    transaction: &mut PgConnection,
    learner_id: Uuid,
    event: Event,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT pg_notify($1, json_build_object('userId', id, 'event', $2::jsonb)::text)
         FROM users WHERE id = $3 OR role = 'trainer'",
        CHANNEL_NAME,
        json!(event),
        learner_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Applies an event to the room's sockets on this instance.
pub async fn deliver_event(state: &AppState, RoomEvent { user_id, event }: RoomEvent) {
    let rooms = &state.rooms;
    if !rooms.has_members(user_id) {
        return;
    }
    match event {
        Event::MessageCreated(message_id) => match load_message(&state.pool, message_id).await {
            Ok(Some(message)) => {
                rooms.send_frame(user_id, encode_event("message:new", message).into());
            }
            // The learner's account has been deleted since.
            Ok(None) => {}
            Err(error) => {
                tracing::error!(%error, %message_id, "cannot load message; closing the room");
                rooms.remove_room(user_id);
            }
        },
        Event::MessagesRead { conversation_id, by_staff } => {
            let payload = json!({ "conversationId": conversation_id, "byStaff": by_staff });
            rooms.send_frame(user_id, encode_event("message:read", payload).into());
        }
        Event::SessionEnded(session_id) => rooms.remove_session(user_id, session_id),
    }
}
