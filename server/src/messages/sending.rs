//! Stores a message once, however often its request is repeated.

use std::time::Duration;

use sqlx::PgTransaction;
use uuid::Uuid;

use super::{
    Participant,
    conversations::LockedConversation,
    history::{TrainerMessage, load_message},
    reply_notice::enqueue_reply_notice,
};
use crate::{
    define_text,
    error::{ApiError, ApiResult, ConstraintResult, ErrorCode},
    rate_limit::RateLimit,
    realtime::{Event, publish_event},
};

const LEARNER_LIMIT: RateLimit =
    RateLimit { name: "learner_message", max_count: 20, window: Duration::from_hours(1) };
const TRAINER_LIMIT: RateLimit =
    RateLimit { name: "trainer_message", max_count: 300, window: Duration::from_hours(1) };

define_text!(MessageBody, 1..=2000);

/// Locks the learner's conversation about a question or quiz, and creates it if there is none.
/// Only creation needs a visible theme, so a learner can follow up after a withdrawal.
pub async fn open_conversation(
    transaction: &mut PgTransaction<'_>,
    learner_id: Uuid,
    quiz_id: Uuid,
    question_id: Option<Uuid>,
) -> ApiResult<LockedConversation> {
    sqlx::query!(
        "INSERT INTO conversations (learner_id, quiz_id, question_id)
         SELECT $1, quizzes.id, $3::uuid
         FROM quizzes JOIN visible_themes ON visible_themes.id = theme_id
         WHERE quizzes.id = $2 AND ($3 IS NULL OR EXISTS (
             SELECT FROM questions JOIN quiz_versions ON quiz_versions.id = quiz_version_id
             WHERE questions.id = $3 AND quiz_versions.quiz_id = $2
         ))
         ON CONFLICT DO NOTHING",
        learner_id,
        quiz_id,
        question_id,
    )
    .execute(&mut **transaction)
    .await
    .map_violation("conversations_learner_id_fkey", ApiError::not_found("user_id", learner_id))?;

    sqlx::query_as!(
        LockedConversation,
        "SELECT id, learner_id FROM conversations
         WHERE learner_id = $1 AND quiz_id = $2 AND question_id IS NOT DISTINCT FROM $3
         FOR UPDATE",
        learner_id,
        quiz_id,
        question_id,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or_else(|| match question_id {
        Some(id) => {
            let message = format!("question_id {id} not found in quiz_id {quiz_id}");
            ApiError::new(ErrorCode::NotFound, message)
        }
        None => ApiError::not_found("quiz_id", quiz_id),
    })
}

/// Repeating a request returns the stored message, consumes no quota and publishes no event.
pub(super) async fn store_message(
    transaction: &mut PgTransaction<'_>,
    conversation: LockedConversation,
    author: Participant,
    message_id: Uuid,
    body: MessageBody,
) -> ApiResult<TrainerMessage> {
    let (author_id, rate_limit) = match author {
        Participant::Learner(id) => (id, LEARNER_LIMIT),
        Participant::Trainer(id) => (id, TRAINER_LIMIT),
    };
    // Unlike now(), clock_timestamp() is read under the lock, so it follows the commit order.
    let insertion = sqlx::query!(
        "WITH message AS (
             INSERT INTO trainer_messages (id, conversation_id, from_staff, trainer_id, body, created_at)
             VALUES ($1, $2, $3, $4, $5, clock_timestamp())
             ON CONFLICT DO NOTHING
             RETURNING created_at
         )
         UPDATE conversations SET awaiting_reply = NOT $3, last_message_at = message.created_at
         FROM message WHERE id = $2",
        message_id,
        conversation.id,
        author.is_staff(),
        author.is_staff().then_some(author_id),
        body.as_str(),
    )
    .execute(&mut **transaction)
    .await?;
    if insertion.rows_affected() == 1 {
        rate_limit.consume_quota(transaction, author_id).await?;
        let event = Event::MessageCreated(message_id);
        publish_event(transaction, conversation.learner_id, event).await?;
        if author.is_staff() {
            enqueue_reply_notice(transaction, message_id).await?;
        }
    }

    load_message(&mut **transaction, message_id)
        .await?
        .filter(|stored| {
            stored.conversation_id == conversation.id
                && stored.from_staff == author.is_staff()
                && stored.body == body.as_str()
        })
        .ok_or_else(|| {
            let message = format!("id {message_id} belongs to a different message");
            ApiError::new(ErrorCode::StateConflict, message)
        })
}
