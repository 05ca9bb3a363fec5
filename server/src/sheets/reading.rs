use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::SheetSummary;
use crate::{
    auth::access::ApprovedUser,
    content::model::{BibEntry, ThemeCategory},
    error::{ApiError, ApiResult},
    http::extract::Path,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Sheet {
    #[serde(flatten)]
    summary: SheetSummary,
    /// Sanitised HTML.
    body_html: String,
    bibliography: Vec<BibEntry>,
}

/// Get the sheet of a visible theme, with its bibliography.
#[utoipa::path(
    get, path = "/sheets/{themeId}", tag = "sheets",
    params(("themeId" = Uuid, Path)),
    responses((status = OK, body = Sheet))
)]
pub async fn get_sheet(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    Path(theme_id): Path<Uuid>,
) -> ApiResult<Json<Sheet>> {
    // One statement, so that a concurrent revision cannot pair a body with another's bibliography.
    let row = sqlx::query!(
        r#"SELECT themes.title AS "title!", themes.category AS "category!: ThemeCategory",
                  themes.week_start AS "week_start!", sheets.version, sheets.revised_at,
                  sheets.body_html,
                  EXISTS (SELECT FROM bookmarks WHERE user_id = $2 AND theme_id = $1) AS "bookmarked!",
                  to_jsonb(ARRAY(
                      SELECT jsonb_build_object(
                          'citation', citation, 'sourceLabel', source_label, 'url', url)
                      FROM bib_entries WHERE theme_id = $1 ORDER BY position
                  )) AS "bibliography!: sqlx::types::Json<Vec<BibEntry>>"
           FROM visible_themes AS themes JOIN sheets ON sheets.theme_id = themes.id
           WHERE themes.id = $1"#,
        theme_id,
        user.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("theme_id", theme_id))?;

    let summary = SheetSummary {
        theme_id,
        title: row.title,
        category: row.category,
        week_start: row.week_start,
        version: row.version,
        revised_at: row.revised_at,
        bookmarked: row.bookmarked,
    };
    Ok(Json(Sheet { summary, body_html: row.body_html, bibliography: row.bibliography.0 }))
}
