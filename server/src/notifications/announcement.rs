//! Notifies each opted-in, approved learner once when a theme becomes visible.

use std::time::Duration;

use futures_util::future::join_all;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use tokio::time::timeout;
use uuid::Uuid;

use super::{Device, PushNotification, PushOutcome, PushSender};
use crate::{
    jobs::{Job, queue::enqueue_job},
    mail::Mail,
    state::AppState,
};

/// The next batch is queued behind this one's mails, so any other job waits for one batch at most.
const BATCH_SIZE: i64 = 25;
const PUSH_TIMEOUT: Duration = Duration::from_secs(10);

/// Starts the announcement of each visible theme that has never had one.
pub async fn announce_visible_themes(state: &AppState) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let jobs = sqlx::query_as!(
        NotifyLearners,
        "INSERT INTO theme_announcements (theme_id)
         SELECT id FROM visible_themes ORDER BY week_start
         ON CONFLICT DO NOTHING
         RETURNING theme_id, last_user_id",
    )
    .fetch_all(&mut *transaction)
    .await?;
    for job in jobs {
        enqueue_job(&mut transaction, Job::NotifyLearners(job)).await?;
    }
    Ok(transaction.commit().await?)
}

/// Notifies the batch of learners that follows `last_user_id`, then enqueues the next batch.
#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct NotifyLearners {
    theme_id: Uuid,
    last_user_id: Uuid,
}

struct Recipient {
    id: Uuid,
    email: String,
}

impl NotifyLearners {
    pub async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        let mut transaction = state.pool.begin().await?;
        let Some(theme_title) = self.lock_announcement(&mut transaction).await? else {
            return Ok(());
        };
        let recipients = self.load_recipients(&mut transaction).await?;
        let Some(last_user_id) = recipients.last().map(|recipient| recipient.id) else {
            return Ok(());
        };

        let notification = build_notification(self.theme_id, &theme_title);
        let reached_user_ids = match &state.services.push_sender {
            Some(sender) => {
                send_pushes(&mut transaction, sender.as_ref(), &recipients, &notification).await?
            }
            None => Vec::new(),
        };
        for recipient in recipients {
            if !reached_user_ids.contains(&recipient.id) {
                let mail = build_mail(recipient.email, &notification);
                enqueue_job(&mut transaction, Job::SendMail(mail)).await?;
            }
        }

        sqlx::query!(
            "UPDATE theme_announcements SET last_user_id = $2 WHERE theme_id = $1",
            self.theme_id,
            last_user_id,
        )
        .execute(&mut *transaction)
        .await?;
        let next_batch = Self { theme_id: self.theme_id, last_user_id };
        enqueue_job(&mut transaction, Job::NotifyLearners(next_batch)).await?;
        Ok(transaction.commit().await?)
    }

    /// Returns the theme's title, or `None` if this batch has already run or the theme is withdrawn.
    async fn lock_announcement(
        &self,
        transaction: &mut PgConnection,
    ) -> sqlx::Result<Option<String>> {
        sqlx::query_scalar!(
            r#"SELECT title AS "title!"
               FROM theme_announcements JOIN visible_themes ON visible_themes.id = theme_id
               WHERE theme_id = $1 AND last_user_id = $2
               FOR UPDATE OF theme_announcements"#,
            self.theme_id,
            self.last_user_id,
        )
        .fetch_optional(transaction)
        .await
    }

    /// A theme is not news to a learner who opted in after it became visible.
    async fn load_recipients(
        &self,
        transaction: &mut PgConnection,
    ) -> sqlx::Result<Vec<Recipient>> {
        // PostgreSQL does not carry an inequality across a join, so both tables repeat the bound.
        sqlx::query_as!(
            Recipient,
            "SELECT users.id, email
             FROM notification_opt_ins JOIN users ON users.id = user_id
             WHERE user_id > $2 AND users.id > $2 AND role = 'learner' AND verification = 'approved'
               AND opted_in_at <= (SELECT visible_at FROM themes WHERE id = $1)
             ORDER BY user_id
             LIMIT $3",
            self.theme_id,
            self.last_user_id,
            BATCH_SIZE,
        )
        .fetch_all(transaction)
        .await
    }
}

/// Returns the ids of the recipients that at least one push reached, and deletes invalid tokens.
async fn send_pushes(
    transaction: &mut PgConnection,
    sender: &dyn PushSender,
    recipients: &[Recipient],
    notification: &PushNotification,
) -> sqlx::Result<Vec<Uuid>> {
    let user_ids: Vec<Uuid> = recipients.iter().map(|recipient| recipient.id).collect();
    let devices = sqlx::query_as!(
        Device,
        r#"SELECT user_id, platform AS "platform: _", token
           FROM devices JOIN sessions ON sessions.id = session_id
           WHERE user_id = ANY($1)"#,
        &user_ids,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let pushes =
        devices.iter().map(|device| timeout(PUSH_TIMEOUT, sender.send_push(device, notification)));
    let results = join_all(pushes).await;

    let mut reached_user_ids = Vec::new();
    let mut invalid_tokens = Vec::new();
    for (device, result) in devices.into_iter().zip(results) {
        match result.unwrap_or_else(|elapsed| Err(elapsed.into())) {
            Ok(PushOutcome::Accepted) => reached_user_ids.push(device.user_id),
            Ok(PushOutcome::TokenInvalid) => invalid_tokens.push(device.token),
            Err(error) => tracing::warn!(%error, user_id = %device.user_id, "push failed"),
        }
    }
    sqlx::query!("DELETE FROM devices WHERE token = ANY($1)", &invalid_tokens)
        .execute(transaction)
        .await?;
    Ok(reached_user_ids)
}

fn build_notification(theme_id: Uuid, theme_title: &str) -> PushNotification {
    PushNotification {
        title: format!("New theme: {theme_title}"),
        body: "Two quizzes and a summary sheet are ready in Posolo.".to_owned(),
        theme_id,
    }
}

fn build_mail(recipient: String, PushNotification { title, body, .. }: &PushNotification) -> Mail {
    let footer =
        "To stop these emails, turn off “New theme notifications” under Account in the app.";
    Mail {
        recipient,
        subject: title.clone(),
        body: format!("{title}\n\n{body}\n\n{footer}\n"),
        attachment: None,
    }
}
