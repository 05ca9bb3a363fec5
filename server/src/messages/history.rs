//! Stored messages and their read state.

use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Participant,
    conversations::{load_conversation, lock_conversation},
};
use crate::{
    define_page,
    error::{ApiError, ApiResult},
    http::pagination::{PAGE_QUERY_LIMIT, PageQuery, truncate_page},
    realtime::{Event, publish_event},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrainerMessage {
    id: Uuid,
    pub conversation_id: Uuid,
    pub from_staff: bool,
    /// Null for a learner's message, and once the trainer's account is deleted.
    #[schema(required)]
    trainer_name: Option<String>,
    pub body: String,
    created_at: DateTime<Utc>,
    /// When the other side read it.
    #[schema(required)]
    read_at: Option<DateTime<Utc>>,
}

define_page!(TrainerMessagePage, TrainerMessage);

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReadPosition {
    /// The newest message that the caller has seen. Later ones are unaffected.
    #[garde(skip)]
    pub last_message_id: Uuid,
}

/// Applies no access rule.
pub async fn load_message(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<Option<TrainerMessage>> {
    sqlx::query_as!(
        TrainerMessage,
        "SELECT id, conversation_id, from_staff, body, created_at, read_at,
                (SELECT display_name FROM users WHERE id = trainer_id) AS trainer_name
         FROM trainer_messages WHERE id = $1",
        id,
    )
    .fetch_optional(executor)
    .await
}

pub(super) async fn load_message_page(
    pool: &PgPool,
    viewer: Participant,
    conversation_id: Uuid,
    page: PageQuery,
) -> ApiResult<TrainerMessagePage> {
    let (cursor_time, cursor_id) = page.decode_cursor::<(DateTime<Utc>, Uuid)>()?.unzip();
    let conversation = load_conversation(pool, viewer, conversation_id).await?;
    let mut items = sqlx::query_as!(
        TrainerMessage,
        "SELECT id, conversation_id, from_staff, body, created_at, read_at,
                (SELECT display_name FROM users WHERE id = trainer_id) AS trainer_name
         FROM trainer_messages
         WHERE conversation_id = $1 AND (created_at, id) < (coalesce($2, 'infinity'::timestamptz), $3)
         ORDER BY created_at DESC, id DESC
         LIMIT $4",
        conversation.id,
        cursor_time,
        cursor_id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(pool)
    .await?;

    let next_cursor = truncate_page(&mut items, |message| (message.created_at, message.id));
    Ok(TrainerMessagePage { items, next_cursor })
}

/// Marks the other side's messages as read, up to and including `position`.
pub(super) async fn store_read_position(
    pool: &PgPool,
    reader: Participant,
    conversation_id: Uuid,
    position: ReadPosition,
) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let conversation = lock_conversation(&mut transaction, reader, conversation_id).await?;
    let last_message = load_message(&mut *transaction, position.last_message_id)
        .await?
        .filter(|message| message.conversation_id == conversation_id)
        .ok_or_else(|| ApiError::not_found("last_message_id", position.last_message_id))?;

    let update = sqlx::query!(
        "UPDATE trainer_messages SET read_at = now()
         WHERE conversation_id = $1 AND from_staff <> $2 AND read_at IS NULL AND created_at <= $3",
        conversation_id,
        reader.is_staff(),
        last_message.created_at,
    )
    .execute(&mut *transaction)
    .await?;
    if update.rows_affected() > 0 {
        let event = Event::MessagesRead { conversation_id, by_staff: reader.is_staff() };
        publish_event(&mut transaction, conversation.learner_id, event).await?;
    }
    Ok(transaction.commit().await?)
}
