use axum::{Json, extract::State};
use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use super::{
    counters::count_attempt,
    record::{AttemptRecord, AttemptResult, load_attempt},
    view::Attempt,
};
use crate::{
    accounts::model::Role,
    auth::access::ActiveSubscriber,
    error::{ApiError, ApiResult, ErrorCode},
    http::extract::Path,
    repetition::enrollment::enroll_missed_questions,
    state::AppState,
};

/// Finish an attempt whose questions are all answered. Repeating it returns the same result.
#[utoipa::path(
    post, path = "/attempts/{id}/finish", tag = "attempts",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Attempt))
)]
pub async fn finish_attempt(
    State(state): State<AppState>,
    ActiveSubscriber(user): ActiveSubscriber,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Attempt>> {
    let mut connection = state.quiz_connections.acquire().await?;
    let mut transaction = connection.begin().await?;
    let attempt = score_attempt(&mut transaction, user.id, id).await?;
    transaction.commit().await?;
    state.quiz_connections.release(connection);
    Ok(Json(attempt.into()))
}

/// Stores the attempt's score and updates everything derived from it, unless it is already scored.
pub async fn score_attempt(
    transaction: &mut PgConnection,
    user_id: Uuid,
    attempt_id: Uuid,
) -> ApiResult<AttemptRecord> {
    // The row lock serialises this user's finishes with each other, with a role change and with
    // account deletion, all of which adjust the same counters.
    let role = sqlx::query_scalar!(
        r#"SELECT role AS "role: Role" FROM users WHERE id = $1 FOR NO KEY UPDATE"#,
        user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;

    let mut attempt = load_attempt(transaction, user_id, attempt_id).await?;
    if attempt.result.is_some() {
        return Ok(attempt);
    }
    let unanswered_count = attempt.answers.count_unanswered();
    if unanswered_count > 0 {
        let message =
            format!("attempt_id {attempt_id} has {unanswered_count} unanswered questions");
        return Err(ApiError::new(ErrorCode::AttemptIncomplete, message));
    }

    let result = store_result(transaction, user_id, &attempt).await?;
    enroll_missed_questions(transaction, user_id, &attempt, result.finished_at).await?;
    // Last, because other learners' finishes wait for the counter rows until the commit.
    if role == Some(Role::Learner) {
        count_attempt(transaction, &attempt, &result).await?;
    }
    attempt.result = Some(result);
    Ok(attempt)
}

/// Fails with 404 if the attempt was discarded after it was loaded.
async fn store_result(
    transaction: &mut PgConnection,
    user_id: Uuid,
    attempt: &AttemptRecord,
) -> ApiResult<AttemptResult> {
    let score = attempt.answers.calculate_total_score();
    // The subquery on `quiz_results` reads the row as it was before this statement's upsert.
    let row = sqlx::query!(
        r#"WITH result AS (
               INSERT INTO quiz_results
                   (user_id, quiz_id, first_score, best_score, attempt_count, last_version_id)
               VALUES ($2, $3, $4, $4, 1, $5)
               ON CONFLICT (user_id, quiz_id) DO UPDATE
               SET best_score = greatest(quiz_results.best_score, $4),
                   attempt_count = quiz_results.attempt_count + 1,
                   last_version_id = $5
               RETURNING attempt_count
           )
           UPDATE attempts
           SET finished_at = now(), score = $4,
               attempt_number = (SELECT attempt_count FROM result),
               previous_best_score =
                   (SELECT best_score FROM quiz_results WHERE user_id = $2 AND quiz_id = $3)
           WHERE id = $1
           RETURNING previous_best_score, finished_at AS "finished_at!""#,
        attempt.id,
        user_id,
        attempt.quiz_id,
        score,
        attempt.quiz_version_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("attempt_id", attempt.id))?;
    Ok(AttemptResult::new(score, row.previous_best_score, row.finished_at))
}
