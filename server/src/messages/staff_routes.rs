//! The Inbox, which the trainers share.

use axum::{Json, extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Participant,
    conversations::{
        ConversationCount, ConversationDetail, ConversationPage, load_conversation_detail,
        load_conversations, lock_conversation,
    },
    history::{
        ReadPosition, TrainerMessage, TrainerMessagePage, load_message_page, store_read_position,
    },
    sending::{MessageBody, store_message},
};
use crate::{
    auth::access::Trainer,
    badge_count::MAX_BADGE_COUNT,
    error::{ApiError, ApiResult, ErrorCode},
    http::{
        extract::{Path, ValidJson, ValidQuery},
        pagination::{PAGE_QUERY_LIMIT, PageQuery, truncate_page},
    },
    state::AppState,
};

/// Count the conversations that await a reply.
#[utoipa::path(
    get, path = "/staff/conversations/unanswered-count", tag = "messages",
    responses((status = OK, body = ConversationCount))
)]
pub async fn count_unanswered_conversations(
    State(state): State<AppState>,
    _: Trainer,
) -> ApiResult<Json<ConversationCount>> {
    let count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM (
               SELECT FROM conversations WHERE awaiting_reply ORDER BY last_message_at LIMIT $1
           ) unanswered_conversations"#,
        MAX_BADGE_COUNT,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(ConversationCount { count }))
}

/// List all conversations: unanswered before answered, then latest message first.
#[utoipa::path(
    get, path = "/staff/conversations", tag = "messages",
    params(PageQuery),
    responses((status = OK, body = ConversationPage))
)]
pub async fn list_inbox_conversations(
    State(state): State<AppState>,
    Trainer(user): Trainer,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<ConversationPage>> {
    let (awaiting_reply, last_message_at, id) =
        page.decode_cursor()?.unwrap_or((true, DateTime::<Utc>::MAX_UTC, Uuid::max()));
    let ids = sqlx::query_scalar!(
        "SELECT id FROM conversations
         WHERE (awaiting_reply, last_message_at, id) < ($1, $2, $3)
         ORDER BY awaiting_reply DESC, last_message_at DESC, id DESC
         LIMIT $4",
        awaiting_reply,
        last_message_at,
        id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;

    let mut items = load_conversations(&state.pool, Participant::Trainer(user.id), &ids).await?;
    let next_cursor =
        truncate_page(&mut items, |item| (item.awaiting_reply, item.last_message_at, item.id));
    Ok(Json(ConversationPage { items, next_cursor }))
}

/// Get a conversation with its question, the learner's answer and the answer key.
#[utoipa::path(
    get, path = "/staff/conversations/{id}", tag = "messages",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ConversationDetail))
)]
pub async fn get_inbox_conversation(
    State(state): State<AppState>,
    Trainer(user): Trainer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ConversationDetail>> {
    load_conversation_detail(&state.pool, Participant::Trainer(user.id), id).await.map(Json)
}

/// List a conversation's messages, newest first.
#[utoipa::path(
    get, path = "/staff/conversations/{id}/messages", tag = "messages",
    params(("id" = Uuid, Path), PageQuery),
    responses((status = OK, body = TrainerMessagePage))
)]
pub async fn list_inbox_messages(
    State(state): State<AppState>,
    Trainer(user): Trainer,
    Path(id): Path<Uuid>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<TrainerMessagePage>> {
    load_message_page(&state.pool, Participant::Trainer(user.id), id, page).await.map(Json)
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct TrainerReplyRequest {
    /// Chosen by the client, which repeats it when it retries.
    #[garde(skip)]
    id: Uuid,
    #[garde(dive)]
    body: MessageBody,
}

/// Reply to a learner.
#[utoipa::path(
    post, path = "/staff/conversations/{id}/messages", tag = "messages",
    params(("id" = Uuid, Path)),
    request_body = TrainerReplyRequest,
    responses((status = CREATED, body = TrainerMessage))
)]
pub async fn send_trainer_reply(
    State(state): State<AppState>,
    Trainer(user): Trainer,
    Path(id): Path<Uuid>,
    ValidJson(reply): ValidJson<TrainerReplyRequest>,
) -> ApiResult<(StatusCode, Json<TrainerMessage>)> {
    let author = Participant::Trainer(user.id);
    let mut transaction = state.pool.begin().await?;
    let conversation = lock_conversation(&mut transaction, author, id).await?;
    let message =
        store_message(&mut transaction, conversation, author, reply.id, reply.body).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(message)))
}

/// Mark the learner's messages as read.
#[utoipa::path(
    post, path = "/staff/conversations/{id}/read", tag = "messages",
    params(("id" = Uuid, Path)),
    request_body = ReadPosition,
    responses((status = NO_CONTENT))
)]
pub async fn mark_inbox_messages_read(
    State(state): State<AppState>,
    Trainer(user): Trainer,
    Path(id): Path<Uuid>,
    ValidJson(position): ValidJson<ReadPosition>,
) -> ApiResult<StatusCode> {
    store_read_position(&state.pool, Participant::Trainer(user.id), id, position).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Mark a conversation as answered without replying, for example after a thank-you.
///
/// Fails with `state_conflict` unless `lastMessageId` is the conversation's newest message.
#[utoipa::path(
    post, path = "/staff/conversations/{id}/answered", tag = "messages",
    params(("id" = Uuid, Path)),
    request_body = ReadPosition,
    responses((status = NO_CONTENT))
)]
pub async fn mark_conversation_answered(
    State(state): State<AppState>,
    Trainer(user): Trainer,
    Path(id): Path<Uuid>,
    ValidJson(ReadPosition { last_message_id }): ValidJson<ReadPosition>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    lock_conversation(&mut transaction, Participant::Trainer(user.id), id).await?;
    let update = sqlx::query!(
        "UPDATE conversations SET awaiting_reply = false
         WHERE id = $1 AND last_message_at =
             (SELECT created_at FROM trainer_messages WHERE conversation_id = $1 AND id = $2)",
        id,
        last_message_id,
    )
    .execute(&mut *transaction)
    .await?;
    if update.rows_affected() == 0 {
        let message = format!("last_message_id {last_message_id} is not the newest message");
        return Err(ApiError::new(ErrorCode::StateConflict, message));
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
