use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use crate::{
    auth::access::ApprovedUser,
    error::{ApiError, ApiResult, ConstraintResult},
    http::extract::Path,
    state::AppState,
};

/// Bookmark the sheet of a visible theme. Repeating it changes nothing.
#[utoipa::path(
    put, path = "/sheets/{themeId}/bookmark", tag = "sheets",
    params(("themeId" = Uuid, Path)),
    responses((status = NO_CONTENT))
)]
pub async fn add_bookmark(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    Path(theme_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let is_visible = sqlx::query_scalar!(
        r#"WITH theme AS (SELECT id FROM visible_themes WHERE id = $2),
                insertion AS (
                    INSERT INTO bookmarks (user_id, theme_id) SELECT $1, id FROM theme
                    ON CONFLICT DO NOTHING
                )
           SELECT EXISTS (SELECT FROM theme) AS "is_visible!""#,
        user.id,
        theme_id,
    )
    .fetch_one(&state.pool)
    .await
    .map_violation("bookmarks_user_id_fkey", ApiError::not_found("user_id", user.id))?;

    if !is_visible {
        return Err(ApiError::not_found("theme_id", theme_id));
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Remove a bookmark, if it exists.
#[utoipa::path(
    delete, path = "/sheets/{themeId}/bookmark", tag = "sheets",
    params(("themeId" = Uuid, Path)),
    responses((status = NO_CONTENT))
)]
pub async fn remove_bookmark(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    Path(theme_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM bookmarks WHERE user_id = $1 AND theme_id = $2", user.id, theme_id)
        .execute(&state.pool)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}
