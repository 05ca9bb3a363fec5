//! The revisions that concern a learner, and whether the learner has read them.

use axum::{Json, extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::changes::{ChangedQuestion, load_changed_questions};
use crate::{
    auth::{access::ApprovedUser, sessions::create_deleted_account_error},
    content::model::ThemeCategory,
    error::{ApiError, ApiResult, ConstraintResult},
    http::extract::Path,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RevisionNotice {
    theme_title: String,
    theme_category: ThemeCategory,
    /// Newest first.
    revisions: Vec<NoticedRevision>,
    changed_questions: Vec<ChangedQuestion>,
}

/// A revision published after the caller took one of the theme's quizzes or bookmarked its sheet.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NoticedRevision {
    id: Uuid,
    #[serde(skip)]
    pub theme_id: Uuid,
    published_at: DateTime<Utc>,
    change_note: String,
    pub status: RevisionStatus,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum RevisionStatus {
    Unread,
    Read,
}

/// Get what changed in a theme since the caller studied it.
#[utoipa::path(
    get, path = "/themes/{id}/revisions", tag = "revisions",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = RevisionNotice))
)]
pub async fn get_revision_notice(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<RevisionNotice>> {
    let theme = sqlx::query!(
        r#"SELECT title AS "title!", category AS "category!: ThemeCategory"
           FROM visible_themes WHERE id = $1"#,
        id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("theme_id", id))?;

    Ok(Json(RevisionNotice {
        theme_title: theme.title,
        theme_category: theme.category,
        revisions: load_revisions(&state.pool, user.id, &[id]).await?,
        changed_questions: load_changed_questions(&state.pool, user.id, id).await?,
    }))
}

/// Mark a revision, and the earlier ones of its theme, as read.
#[utoipa::path(
    put, path = "/revisions/{id}/read", tag = "revisions",
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT))
)]
pub async fn mark_revision_read(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let revision = sqlx::query!(
        "SELECT theme_id, published_at
         FROM theme_revisions JOIN visible_themes ON visible_themes.id = theme_id
         WHERE theme_revisions.id = $1",
        id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("revision_id", id))?;

    let changed_questions = load_changed_questions(&state.pool, user.id, revision.theme_id).await?;
    let question_ids: Vec<Uuid> =
        changed_questions.iter().filter_map(|question| question.current_question_id).collect();
    sqlx::query!(
        "INSERT INTO revision_reads (user_id, revision_id, question_ids)
         SELECT $1, id, $2 FROM theme_revisions WHERE theme_id = $3 AND published_at <= $4
         ON CONFLICT DO NOTHING",
        user.id,
        &question_ids,
        revision.theme_id,
        revision.published_at,
    )
    .execute(&state.pool)
    .await
    .map_violation("revision_reads_user_id_fkey", create_deleted_account_error())?;
    Ok(StatusCode::NO_CONTENT)
}

/// Loads the revisions of `theme_ids` that concern the user, newest first.
pub async fn load_revisions(
    pool: &PgPool,
    user_id: Uuid,
    theme_ids: &[Uuid],
) -> sqlx::Result<Vec<NoticedRevision>> {
    sqlx::query!(
        r#"SELECT id, theme_id, published_at, change_note,
                  EXISTS (SELECT FROM revision_reads WHERE user_id = $1 AND revision_id = id)
                      AS "is_read!"
           FROM theme_revisions revisions
           WHERE theme_id = ANY($2) AND published_at > least(
               (SELECT created_at FROM bookmarks
                WHERE user_id = $1 AND theme_id = revisions.theme_id),
               (SELECT min(started_at) FROM attempts JOIN quizzes ON quizzes.id = quiz_id
                WHERE user_id = $1 AND theme_id = revisions.theme_id
                  AND answered_question_ids <> '{}'))
           ORDER BY published_at DESC"#,
        user_id,
        theme_ids,
    )
    .map(|row| NoticedRevision {
        id: row.id,
        theme_id: row.theme_id,
        published_at: row.published_at,
        change_note: row.change_note,
        status: if row.is_read { RevisionStatus::Read } else { RevisionStatus::Unread },
    })
    .fetch_all(pool)
    .await
}
