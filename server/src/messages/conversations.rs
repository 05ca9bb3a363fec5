//! Conversations as each side lists and opens them.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgPool, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Participant,
    attached_question::{AttachedQuestion, load_attached_question},
};
use crate::{
    accounts::model::Profession,
    content::model::{QuizKind, ThemeCategory},
    define_page,
    error::{ApiError, ApiResult},
};

const EXCERPT_LENGTH: i32 = 200;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Conversation {
    pub id: Uuid,
    learner_id: Uuid,
    #[schema(required)]
    learner_name: Option<String>,
    #[schema(required)]
    learner_profession: Option<Profession>,
    theme_id: Uuid,
    theme_title: String,
    theme_category: ThemeCategory,
    theme_withdrawn: bool,
    quiz_id: Uuid,
    quiz_kind: QuizKind,
    /// Null when the conversation is about the quiz as a whole.
    #[schema(required)]
    question_id: Option<Uuid>,
    /// Also null for the learner while the theme is withdrawn.
    #[schema(required)]
    question_stem: Option<String>,
    pub awaiting_reply: bool,
    /// Number of the other side's messages that the caller's side has not read.
    unread_count: i64,
    pub last_message_at: DateTime<Utc>,
    last_message_from_staff: bool,
    last_message_excerpt: String,
}

define_page!(ConversationPage, Conversation);

#[derive(Serialize, ToSchema)]
pub struct ConversationDetail {
    conversation: Conversation,
    /// Null whenever `conversation.questionStem` is.
    #[schema(required)]
    question: Option<AttachedQuestion>,
}

#[derive(Serialize, ToSchema)]
pub struct ConversationCount {
    /// At most 100.
    pub count: i64,
}

/// Loads those of `ids` that `viewer` can access, in the order of `ids`.
pub(super) async fn load_conversations(
    pool: &PgPool,
    viewer: Participant,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Conversation>> {
    let mut conversations = sqlx::query_as!(
        Conversation,
        r#"SELECT conversations.id, learner_id, users.display_name AS learner_name,
                  users.profession AS "learner_profession: _",
                  theme_id, themes.title AS theme_title, themes.category AS "theme_category: _",
                  themes.withdrawn_at IS NOT NULL AS "theme_withdrawn!",
                  quiz_id, quizzes.kind AS "quiz_kind: _", question_id,
                  (SELECT stem FROM questions
                   WHERE id = question_id AND ($2 OR themes.withdrawn_at IS NULL)) AS question_stem,
                  awaiting_reply,
                  (SELECT count(*) FROM trainer_messages
                   WHERE conversation_id = conversations.id AND from_staff <> $2
                     AND read_at IS NULL) AS "unread_count!",
                  last_message_at, last_message.from_staff AS last_message_from_staff,
                  left(last_message.body, $3) AS "last_message_excerpt!"
           FROM conversations
           JOIN users ON users.id = learner_id
           JOIN quizzes ON quizzes.id = quiz_id
           JOIN themes ON themes.id = theme_id
           CROSS JOIN LATERAL (
               SELECT from_staff, body FROM trainer_messages
               WHERE conversation_id = conversations.id
               ORDER BY created_at DESC, id DESC LIMIT 1
           ) last_message
           WHERE conversations.id = ANY($1)
           ORDER BY array_position($1, conversations.id)"#,
        ids,
        viewer.is_staff(),
        EXCERPT_LENGTH,
    )
    .fetch_all(pool)
    .await?;
    conversations.retain(|conversation| viewer.can_access(conversation.learner_id));
    Ok(conversations)
}

pub(super) async fn load_conversation(
    pool: &PgPool,
    viewer: Participant,
    id: Uuid,
) -> ApiResult<Conversation> {
    let conversation = load_conversations(pool, viewer, &[id]).await?.pop();
    conversation.ok_or_else(|| ApiError::not_found("conversation_id", id))
}

pub(super) async fn load_conversation_detail(
    pool: &PgPool,
    viewer: Participant,
    id: Uuid,
) -> ApiResult<ConversationDetail> {
    let conversation = load_conversation(pool, viewer, id).await?;
    let question = match conversation.question_stem {
        Some(_) => load_attached_question(&mut *pool.acquire().await?, viewer, id).await?,
        None => None,
    };
    Ok(ConversationDetail { conversation, question })
}

/// Serialises changes to a conversation until `transaction` ends.
pub(super) async fn lock_conversation(
    transaction: &mut PgTransaction<'_>,
    participant: Participant,
    id: Uuid,
) -> ApiResult<LockedConversation> {
    sqlx::query_as!(
        LockedConversation,
        "SELECT id, learner_id FROM conversations WHERE id = $1 FOR UPDATE",
        id,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .filter(|conversation| participant.can_access(conversation.learner_id))
    .ok_or_else(|| ApiError::not_found("conversation_id", id))
}

pub struct LockedConversation {
    pub id: Uuid,
    pub learner_id: Uuid,
}
