//! A theme with everything that its editor shows. Every change responds with it.

use axum::{Json, extract::State};
use serde::Serialize;
use sqlx::{PgConnection, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    checklist::{PublishChecklist, build_checklist},
    limits::{DRAFT_LIMITS, DraftLimits},
    parts::{DraftContents, DraftPartStates, calculate_digest, load_parts},
    themes::{EditorTheme, ThemeStatus, load_theme},
};
use crate::{
    auth::access::Trainer,
    error::{ApiError, ApiResult, ErrorCode},
    http::extract::Path,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThemeDraft {
    pub theme: EditorTheme,
    /// Identifies `theme` and `contents` together.
    pub digest: String,
    pub contents: DraftContents,
    pub states: DraftPartStates,
    pub checklist: PublishChecklist,
    /// Whether there is something to publish and nothing blocks it.
    pub can_publish: bool,
    limits: DraftLimits,
}

/// Get a theme's editable content and its publishing checklist.
#[utoipa::path(
    get, path = "/staff/themes/{id}", tag = "authoring",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ThemeDraft))
)]
pub async fn get_theme_draft(
    State(state): State<AppState>,
    _: Trainer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ThemeDraft>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_draft(&mut connection, id).await?))
}

async fn load_draft(connection: &mut PgConnection, theme_id: Uuid) -> ApiResult<ThemeDraft> {
    let theme = load_theme(connection, theme_id).await?;
    let (contents, states) = load_parts(connection, theme_id).await?;
    let checklist = build_checklist(&contents, &states);
    let is_up_to_date = matches!(theme.status, ThemeStatus::Scheduled | ThemeStatus::Published);
    Ok(ThemeDraft {
        digest: calculate_digest(&(&theme, &contents)),
        can_publish: !is_up_to_date && checklist.blockers.is_empty(),
        theme,
        contents,
        states,
        checklist,
        limits: DRAFT_LIMITS,
    })
}

/// Loads a draft under its theme's row lock, which serialises all changes to that theme.
pub async fn lock_draft(transaction: &mut PgConnection, theme_id: Uuid) -> ApiResult<ThemeDraft> {
    sqlx::query!("SELECT FROM themes WHERE id = $1 FOR NO KEY UPDATE", theme_id)
        .execute(&mut *transaction)
        .await?;
    load_draft(transaction, theme_id).await
}

/// Commits a change and returns the draft that it produced.
pub async fn commit_draft(
    mut transaction: PgTransaction<'_>,
    theme_id: Uuid,
) -> ApiResult<Json<ThemeDraft>> {
    let draft = load_draft(&mut transaction, theme_id).await?;
    transaction.commit().await?;
    Ok(Json(draft))
}

pub fn require_digest(request_digest: &str, current_digest: &str) -> ApiResult<()> {
    if request_digest == current_digest {
        return Ok(());
    }
    let message = format!("the request's digest is outdated; the current one is {current_digest}");
    Err(ApiError::new(ErrorCode::EditConflict, message))
}
