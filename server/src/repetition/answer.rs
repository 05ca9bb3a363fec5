use axum::{Json, extract::State};
use chrono::Utc;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::schedule::advance_schedule;
use crate::{
    attempts::{
        annotations::load_annotation,
        answer::AnswerRequest,
        feedback::{Feedback, grade_selection, normalize_selection},
    },
    auth::access::ActiveSubscriber,
    content::questions::{Question, load_questions_by_id},
    error::{ApiError, ApiResult},
    http::extract::ValidJson,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RepetitionAnswer {
    feedback: Feedback,
    /// Days until the question returns. Null if it does not.
    #[schema(required)]
    interval_days: Option<i32>,
}

struct QueueEntry {
    quiz_id: Uuid,
    is_due: bool,
    interval_days: Option<i32>,
    /// The last answer to this version of the question in spaced repetition.
    option_ids: Option<Vec<Uuid>>,
}

/// Answer a due question.
///
/// The first answer is final: until the question is due again, any further answer changes nothing
/// and returns the feedback on the first. Any other question that is not due fails with `not_found`.
#[utoipa::path(
    post, path = "/repetition/answers", tag = "repetition",
    request_body = AnswerRequest,
    responses((status = OK, body = RepetitionAnswer))
)]
pub async fn submit_repetition_answer(
    State(state): State<AppState>,
    ActiveSubscriber(user): ActiveSubscriber,
    ValidJson(request): ValidJson<AnswerRequest>,
) -> ApiResult<Json<RepetitionAnswer>> {
    let question_id = request.question_id;
    let mut transaction = state.pool.begin().await?;
    let entry = lock_queue_entry(&mut transaction, user.id, question_id).await?;
    let question = load_questions_by_id(&mut transaction, &[question_id]).await?.pop();
    let (entry, question) =
        entry.zip(question).ok_or_else(|| ApiError::not_found("question_id", question_id))?;

    let (option_ids, interval_days) = if entry.is_due {
        let option_ids = normalize_selection(&question, &request.option_ids)?;
        let interval_days =
            store_answer(&mut transaction, user.id, &entry, &question, &option_ids).await?;
        (option_ids, interval_days)
    } else if let Some(option_ids) = entry.option_ids {
        (option_ids, entry.interval_days)
    } else {
        return Err(ApiError::not_found("question_id", question_id));
    };

    let annotation = load_annotation(&mut transaction, question_id).await?;
    transaction.commit().await?;
    let feedback = annotation.annotate_feedback(&question, grade_selection(&question, &option_ids));
    Ok(Json(RepetitionAnswer { feedback, interval_days }))
}

async fn lock_queue_entry(
    transaction: &mut PgConnection,
    user_id: Uuid,
    question_id: Uuid,
) -> sqlx::Result<Option<QueueEntry>> {
    // A question that is due for a changed answer has no row of its own to lock. The user's row
    // also serialises this answer with a finish, which writes the same items.
    sqlx::query!("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", user_id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query_as!(
        QueueEntry,
        r#"SELECT quiz_id AS "quiz_id!", (queue.due_at <= now()) IS TRUE AS "is_due!",
                  queue.interval_days, option_ids AS "option_ids?"
           FROM repetition_queue queue
           LEFT JOIN repetition_items USING (user_id, quiz_id, question_id)
           WHERE user_id = $1 AND question_id = $2
             AND quiz_id = (SELECT quiz_id FROM published_questions WHERE id = $2)"#,
        user_id,
        question_id,
    )
    .fetch_optional(transaction)
    .await
}

/// Returns the number of days until the question returns.
async fn store_answer(
    transaction: &mut PgConnection,
    user_id: Uuid,
    entry: &QueueEntry,
    question: &Question,
    option_ids: &[Uuid],
) -> sqlx::Result<Option<i32>> {
    let outcome = grade_selection(question, option_ids).outcome;
    let schedule = entry.interval_days.and_then(|days| advance_schedule(days, outcome, Utc::now()));
    sqlx::query_scalar!(
        "INSERT INTO repetition_items
             (user_id, quiz_id, question_key, question_id, option_ids, interval_days, due_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (user_id, quiz_id, question_key) DO UPDATE
         SET question_id = $4, option_ids = $5, interval_days = $6, due_at = $7
         RETURNING interval_days",
        user_id,
        entry.quiz_id,
        question.question_key,
        question.id,
        option_ids,
        schedule.map(|schedule| schedule.interval_days),
        schedule.map(|schedule| schedule.due_at),
    )
    .fetch_one(transaction)
    .await
}
