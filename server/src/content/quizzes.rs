use axum::{Json, extract::State};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::QuizKind;
use crate::{
    attempts::{expiry::calculate_idle_cutoff, scoring::is_validated},
    auth::access::ActiveSubscriber,
    error::{ApiError, ApiResult},
    http::extract::Path,
    state::AppState,
};

/// A quiz's current version and the caller's results in it. Questions come with an attempt.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Quiz {
    id: Uuid,
    pub theme_id: Uuid,
    kind: QuizKind,
    version: i32,
    /// Questions in the open attempt, which may be on an earlier version, or else in this version.
    question_count: i32,
    /// Number of finished attempts.
    attempt_count: i32,
    #[schema(required)]
    best_score: Option<i32>,
    validated: bool,
    /// Number of answers in the open attempt; null when there is none to resume.
    #[schema(required)]
    open_answer_count: Option<i32>,
}

/// Get a quiz.
#[utoipa::path(
    get, path = "/quizzes/{id}", tag = "content",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Quiz))
)]
pub async fn get_quiz(
    State(state): State<AppState>,
    ActiveSubscriber(user): ActiveSubscriber,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Quiz>> {
    let theme_id = sqlx::query_scalar!(
        "SELECT theme_id FROM quizzes JOIN visible_themes ON visible_themes.id = theme_id
         WHERE quizzes.id = $1",
        id,
    )
    .fetch_optional(&state.pool)
    .await?;

    load_quizzes(&state.pool, user.id, theme_id.as_slice())
        .await?
        .into_iter()
        .find(|quiz| quiz.id == id)
        .map(Json)
        .ok_or_else(|| ApiError::not_found("quiz_id", id))
}

/// Loads the quizzes of `theme_ids`, synthesis before practical.
pub async fn load_quizzes(
    pool: &PgPool,
    user_id: Uuid,
    theme_ids: &[Uuid],
) -> sqlx::Result<Vec<Quiz>> {
    sqlx::query!(
        r#"SELECT quizzes.id, theme_id, kind AS "kind: QuizKind", version,
                  coalesce(cardinality(open_attempts.question_ids), question_count)
                      AS "question_count!",
                  results.attempt_count AS "attempt_count?", results.best_score AS "best_score?",
                  cardinality(open_attempts.answered_question_ids) AS "open_answer_count?"
           FROM quizzes
           JOIN quiz_versions ON quiz_versions.id = current_version_id
           LEFT JOIN quiz_results results ON results.quiz_id = quizzes.id AND results.user_id = $1
           LEFT JOIN attempts open_attempts
               ON open_attempts.quiz_id = quizzes.id AND open_attempts.user_id = $1
               AND open_attempts.finished_at IS NULL AND open_attempts.last_activity_at > $3
           WHERE theme_id = ANY($2)
           ORDER BY kind"#,
        user_id,
        theme_ids,
        calculate_idle_cutoff(),
    )
    .map(|row| Quiz {
        id: row.id,
        theme_id: row.theme_id,
        kind: row.kind,
        version: row.version,
        question_count: row.question_count,
        attempt_count: row.attempt_count.unwrap_or(0),
        best_score: row.best_score,
        validated: row.best_score.is_some_and(is_validated),
        open_answer_count: row.open_answer_count,
    })
    .fetch_all(pool)
    .await
}
