use axum::{Json, extract::State};
use chrono::NaiveDate;

use super::model::{BookmarkFilter, SheetSummary};
use crate::{
    auth::access::ApprovedUser,
    define_page,
    error::ApiResult,
    http::{
        extract::ValidQuery,
        pagination::{PAGE_QUERY_LIMIT, PageQuery, truncate_page},
    },
    state::AppState,
};

const OFFLINE_THEME_COUNT: i64 = 10;

define_page!(SheetPage, SheetSummary);

/// List the sheets of visible themes, newest week first.
#[utoipa::path(
    get, path = "/sheets", tag = "sheets",
    params(BookmarkFilter, PageQuery),
    responses((status = OK, body = SheetPage))
)]
pub async fn list_sheets(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    ValidQuery(filter): ValidQuery<BookmarkFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<SheetPage>> {
    let mut items = sqlx::query_as!(
        SheetSummary,
        r#"WITH bookmarked AS (SELECT theme_id FROM bookmarks WHERE user_id = $1)
           SELECT sheets.theme_id AS "theme_id!", themes.title AS "title!",
                  themes.category AS "category!: _", themes.week_start AS "week_start!",
                  sheets.version AS "version!", sheets.revised_at AS "revised_at!",
                  themes.id IN (SELECT theme_id FROM bookmarked) AS "bookmarked!"
           FROM visible_themes AS themes
           JOIN sheets ON sheets.theme_id = themes.id
           WHERE (NOT $2 OR themes.id IN (SELECT theme_id FROM bookmarked))
             AND themes.week_start < coalesce($3, 'infinity'::date)
           ORDER BY themes.week_start DESC
           LIMIT $4"#,
        user.id,
        filter.bookmarked_only,
        page.decode_cursor::<NaiveDate>()?,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;

    let next_cursor = truncate_page(&mut items, |sheet| sheet.week_start);
    Ok(Json(SheetPage { items, next_cursor }))
}

/// List the sheets that a phone keeps: those of the 10 newest visible themes, and the user's
/// bookmarks. The phone deletes any other.
#[utoipa::path(
    get, path = "/sheets/offline", tag = "sheets",
    responses((status = OK, body = Vec<SheetSummary>))
)]
pub async fn list_offline_sheets(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
) -> ApiResult<Json<Vec<SheetSummary>>> {
    let sheets = sqlx::query_as!(
        SheetSummary,
        r#"WITH bookmarked AS (SELECT theme_id FROM bookmarks WHERE user_id = $1),
                newest AS (SELECT id FROM visible_themes ORDER BY week_start DESC LIMIT $2)
           SELECT sheets.theme_id, themes.title AS "title!", themes.category AS "category!: _",
                  themes.week_start AS "week_start!", sheets.version, sheets.revised_at,
                  themes.id IN (SELECT theme_id FROM bookmarked) AS "bookmarked!"
           FROM visible_themes AS themes
           JOIN sheets ON sheets.theme_id = themes.id
           WHERE themes.id IN (SELECT theme_id FROM bookmarked UNION SELECT id FROM newest)
           ORDER BY themes.week_start DESC"#,
        user.id,
        OFFLINE_THEME_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(sheets))
}
