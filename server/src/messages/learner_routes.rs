//! Contact trainer and My messages.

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
        load_conversations,
    },
    history::{
        ReadPosition, TrainerMessage, TrainerMessagePage, load_message_page, store_read_position,
    },
    sending::{MessageBody, open_conversation, store_message},
};
use crate::{
    auth::access::{ActiveSubscriber, ApprovedUser},
    badge_count::MAX_BADGE_COUNT,
    error::ApiResult,
    http::{
        extract::{Path, ValidJson, ValidQuery},
        pagination::{PAGE_QUERY_LIMIT, PageQuery, truncate_page},
    },
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SendMessageRequest {
    /// Chosen by the client, which repeats it when it retries.
    #[garde(skip)]
    id: Uuid,
    #[garde(skip)]
    quiz_id: Uuid,
    /// Omit it for a message about the quiz as a whole.
    #[garde(skip)]
    question_id: Option<Uuid>,
    #[garde(dive)]
    body: MessageBody,
}

/// Write to the trainers. Messages about the same question form one conversation.
#[utoipa::path(
    post, path = "/messages", tag = "messages",
    request_body = SendMessageRequest,
    responses((status = CREATED, body = TrainerMessage))
)]
pub async fn send_message(
    State(state): State<AppState>,
    ActiveSubscriber(user): ActiveSubscriber,
    ValidJson(request): ValidJson<SendMessageRequest>,
) -> ApiResult<(StatusCode, Json<TrainerMessage>)> {
    let SendMessageRequest { id, quiz_id, question_id, body } = request;
    let mut transaction = state.pool.begin().await?;
    let conversation = open_conversation(&mut transaction, user.id, quiz_id, question_id).await?;
    let author = Participant::Learner(user.id);
    let message = store_message(&mut transaction, conversation, author, id, body).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(message)))
}

/// Count the caller's conversations that have an unread reply.
#[utoipa::path(
    get, path = "/conversations/unread-count", tag = "messages",
    responses((status = OK, body = ConversationCount))
)]
pub async fn count_unread_conversations(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
) -> ApiResult<Json<ConversationCount>> {
    let count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM (
               SELECT FROM conversations
               WHERE learner_id = $1 AND EXISTS (
                   SELECT FROM trainer_messages
                   WHERE conversation_id = conversations.id AND from_staff AND read_at IS NULL
               )
               LIMIT $2
           ) unread_conversations"#,
        user.id,
        MAX_BADGE_COUNT,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(ConversationCount { count }))
}

/// List the caller's conversations, latest message first.
#[utoipa::path(
    get, path = "/conversations", tag = "messages",
    params(PageQuery),
    responses((status = OK, body = ConversationPage))
)]
pub async fn list_conversations(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<ConversationPage>> {
    let (cursor_time, cursor_id) = page.decode_cursor::<(DateTime<Utc>, Uuid)>()?.unzip();
    let ids = sqlx::query_scalar!(
        "SELECT id FROM conversations
         WHERE learner_id = $1 AND (last_message_at, id) < (coalesce($2, 'infinity'::timestamptz), $3)
         ORDER BY last_message_at DESC, id DESC
         LIMIT $4",
        user.id,
        cursor_time,
        cursor_id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;

    let mut items = load_conversations(&state.pool, Participant::Learner(user.id), &ids).await?;
    let next_cursor = truncate_page(&mut items, |item| (item.last_message_at, item.id));
    Ok(Json(ConversationPage { items, next_cursor }))
}

/// Get one of the caller's conversations with its question.
#[utoipa::path(
    get, path = "/conversations/{id}", tag = "messages",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ConversationDetail))
)]
pub async fn get_conversation(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ConversationDetail>> {
    load_conversation_detail(&state.pool, Participant::Learner(user.id), id).await.map(Json)
}

/// List the messages of one of the caller's conversations, newest first.
#[utoipa::path(
    get, path = "/conversations/{id}/messages", tag = "messages",
    params(("id" = Uuid, Path), PageQuery),
    responses((status = OK, body = TrainerMessagePage))
)]
pub async fn list_messages(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    Path(id): Path<Uuid>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<TrainerMessagePage>> {
    load_message_page(&state.pool, Participant::Learner(user.id), id, page).await.map(Json)
}

/// Mark the trainers' replies as read.
#[utoipa::path(
    post, path = "/conversations/{id}/read", tag = "messages",
    params(("id" = Uuid, Path)),
    request_body = ReadPosition,
    responses((status = NO_CONTENT))
)]
pub async fn mark_messages_read(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    Path(id): Path<Uuid>,
    ValidJson(position): ValidJson<ReadPosition>,
) -> ApiResult<StatusCode> {
    store_read_position(&state.pool, Participant::Learner(user.id), id, position).await?;
    Ok(StatusCode::NO_CONTENT)
}
