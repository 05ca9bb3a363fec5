use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    attempts::scoring::is_validated,
    auth::access::ApprovedUser,
    content::model::{QuizKind, ThemeCategory},
    define_page,
    error::ApiResult,
    http::{
        extract::ValidQuery,
        pagination::{PAGE_QUERY_LIMIT, PageQuery, truncate_page},
    },
    state::AppState,
};

const MAX_TIMELINE_LENGTH: i64 = 1000;

/// A finished attempt.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HistoryEntry {
    attempt_id: Uuid,
    theme_id: Uuid,
    theme_title: String,
    theme_category: ThemeCategory,
    quiz_kind: QuizKind,
    score: i32,
    /// Whether this attempt's own score validates the quiz.
    validated: bool,
    finished_at: DateTime<Utc>,
}

define_page!(HistoryPage, HistoryEntry);

/// List the user's finished attempts, newest first.
#[utoipa::path(
    get, path = "/progress/history", tag = "progress",
    params(PageQuery),
    responses((status = OK, body = HistoryPage))
)]
pub async fn list_history(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<HistoryPage>> {
    let cursor = page.decode_cursor()?;
    let mut items = load_history(&state.pool, user.id, cursor, PAGE_QUERY_LIMIT).await?;
    let next_cursor = truncate_page(&mut items, |entry| (entry.finished_at, entry.attempt_id));
    Ok(Json(HistoryPage { items, next_cursor }))
}

/// Get the user's last 1,000 finished attempts, oldest first.
#[utoipa::path(
    get, path = "/progress/timeline", tag = "progress",
    responses((status = OK, body = Vec<HistoryEntry>))
)]
pub async fn get_score_timeline(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
) -> ApiResult<Json<Vec<HistoryEntry>>> {
    let mut entries = load_history(&state.pool, user.id, None, MAX_TIMELINE_LENGTH).await?;
    entries.reverse();
    Ok(Json(entries))
}

async fn load_history(
    pool: &PgPool,
    user_id: Uuid,
    cursor: Option<(DateTime<Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<HistoryEntry>> {
    let (cursor_finished_at, cursor_id) = cursor.unzip();
    sqlx::query!(
        r#"SELECT attempts.id, attempts.score AS "score!", attempts.finished_at AS "finished_at!",
                  quizzes.theme_id, quizzes.kind AS "kind: QuizKind",
                  themes.title, themes.category AS "category: ThemeCategory"
           FROM attempts
           JOIN quizzes ON quizzes.id = attempts.quiz_id
           JOIN themes ON themes.id = quizzes.theme_id
           WHERE attempts.user_id = $1
             AND (attempts.finished_at, attempts.id) < (coalesce($2, 'infinity'::timestamptz), $3)
           ORDER BY attempts.finished_at DESC, attempts.id DESC
           LIMIT $4"#,
        user_id,
        cursor_finished_at,
        cursor_id.unwrap_or_default(),
        limit,
    )
    .map(|row| HistoryEntry {
        attempt_id: row.id,
        theme_id: row.theme_id,
        theme_title: row.title,
        theme_category: row.category,
        quiz_kind: row.kind,
        score: row.score,
        validated: is_validated(row.score),
        finished_at: row.finished_at,
    })
    .fetch_all(pool)
    .await
}
