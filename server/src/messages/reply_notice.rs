//! Mails a learner who has not read a trainer's reply in the app.

use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    jobs::{Job, queue::enqueue_delayed_job},
    mail::Mail,
    state::AppState,
};

/// A learner who has the app open reads the reply within this time, and gets no mail.
const NOTICE_DELAY: Duration = Duration::from_mins(10);

pub async fn enqueue_reply_notice(
    transaction: &mut PgConnection,
    message_id: Uuid,
) -> anyhow::Result<()> {
    let job = Job::NotifyUnreadReply(NotifyUnreadReply { message_id });
    enqueue_delayed_job(transaction, job, NOTICE_DELAY).await
}

/// Sends a mail only for a conversation's oldest unread reply, so consecutive replies cause one.
#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct NotifyUnreadReply {
    message_id: Uuid,
}

impl NotifyUnreadReply {
    pub async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        let unread_reply = sqlx::query!(
            "SELECT email, themes.title AS theme_title
             FROM trainer_messages AS reply
             JOIN conversations ON conversations.id = conversation_id
             JOIN users ON users.id = learner_id
             JOIN quizzes ON quizzes.id = quiz_id
             JOIN themes ON themes.id = theme_id
             WHERE reply.id = $1 AND reply.created_at = (
                 SELECT min(created_at) FROM trainer_messages
                 WHERE conversation_id = conversations.id AND from_staff AND read_at IS NULL
             )",
            self.message_id,
        )
        .fetch_optional(&state.pool)
        .await?;

        if let Some(reply) = unread_reply {
            let mail = build_mail(reply.email, &reply.theme_title);
            state.services.mail_transport.send_mail(&mail).await?;
        }
        Ok(())
    }
}

/// Omits the reply's text, which can concern a patient.
fn build_mail(recipient: String, theme_title: &str) -> Mail {
    Mail {
        recipient,
        subject: "The trainer has replied to your message".to_owned(),
        body: format!(
            "Hello,\n\n\
             The trainer has replied to your message about “{theme_title}”.\n\n\
             To read the reply, open Posolo and choose Account, then My messages.\n\n\
             The Posolo team\n"
        ),
        attachment: None,
    }
}
