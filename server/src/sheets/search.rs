//! Full-text search. The index and the SQL functions are in `migrations/0007_sheets.sql`.

use axum::{Json, extract::State};
use chrono::NaiveDate;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::model::{BookmarkFilter, SheetSummary};
use crate::{
    auth::access::ApprovedUser,
    content::model::ThemeCategory,
    define_page, define_text,
    error::ApiResult,
    http::{
        extract::ValidQuery,
        pagination::{PAGE_QUERY_LIMIT, PageQuery, truncate_page},
    },
    state::AppState,
};

define_text!(SheetSearchText, 1..=100);

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchQuery {
    /// Each word must start a word of the title or body. Case, accents and punctuation are ignored.
    #[garde(dive)]
    text: SheetSearchText,
}

#[derive(Serialize, ToSchema)]
pub struct SheetMatch {
    #[serde(flatten)]
    summary: SheetSummary,
    /// The body's best matching sentence. Empty if only the title matches.
    excerpt: Vec<ExcerptSegment>,
}

#[derive(Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExcerptSegment {
    text: String,
    is_match: bool,
}

define_page!(SheetMatchPage, SheetMatch);

/// Search the sheets of visible themes. Title matches come first, then the newest week.
#[utoipa::path(
    get, path = "/sheets/search", tag = "sheets",
    params(SearchQuery, BookmarkFilter, PageQuery),
    responses((status = OK, body = SheetMatchPage))
)]
pub async fn search_sheets(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    ValidQuery(search): ValidQuery<SearchQuery>,
    ValidQuery(filter): ValidQuery<BookmarkFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<SheetMatchPage>> {
    let (cursor_is_title_match, cursor_week_start) =
        page.decode_cursor::<(bool, NaiveDate)>()?.unzip();
    // The page is selected first, so that excerpts are computed for its rows only.
    let mut rows = sqlx::query!(
        r#"WITH bookmarked AS (
               SELECT theme_id FROM bookmarks WHERE user_id = $2
           ), page AS (
               SELECT themes.id, themes.title, themes.category, themes.week_start,
                      words.title_words @@ query AS is_title_match,
                      themes.id IN (SELECT theme_id FROM bookmarked) AS bookmarked
               FROM build_prefix_query($1, '&') AS query
               JOIN sheet_search_words AS words ON words.all_words @@ query
               JOIN visible_themes AS themes ON themes.id = words.theme_id
               WHERE (NOT $3 OR themes.id IN (SELECT theme_id FROM bookmarked))
                 AND (words.title_words @@ query, themes.week_start)
                     < (coalesce($4, true), coalesce($5, 'infinity'::date))
               ORDER BY is_title_match DESC, themes.week_start DESC
               LIMIT $6
           )
           SELECT sheets.theme_id, page.title AS "title!",
                  page.category AS "category!: ThemeCategory", page.week_start AS "week_start!",
                  sheets.version, sheets.revised_at, page.bookmarked AS "bookmarked!",
                  page.is_title_match AS "is_title_match!",
                  coalesce(find_excerpt(page.id, build_prefix_query($1, '|')), '[]')
                      AS "tokens!: sqlx::types::Json<Vec<ExcerptSegment>>"
           FROM page JOIN sheets ON sheets.theme_id = page.id
           ORDER BY page.is_title_match DESC, page.week_start DESC"#,
        search.text.as_str(),
        user.id,
        filter.bookmarked_only,
        cursor_is_title_match,
        cursor_week_start,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;

    let next_cursor = truncate_page(&mut rows, |row| (row.is_title_match, row.week_start));
    let items = rows.into_iter().map(|row| SheetMatch {
        excerpt: merge_tokens(&row.tokens),
        summary: SheetSummary {
            theme_id: row.theme_id,
            title: row.title,
            category: row.category,
            week_start: row.week_start,
            version: row.version,
            revised_at: row.revised_at,
            bookmarked: row.bookmarked,
        },
    });
    Ok(Json(SheetMatchPage { items: items.collect(), next_cursor }))
}

/// Joins adjacent tokens that have the same `is_match`.
fn merge_tokens(tokens: &[ExcerptSegment]) -> Vec<ExcerptSegment> {
    tokens
        .chunk_by(|left, right| left.is_match == right.is_match)
        .map(|chunk| ExcerptSegment {
            text: chunk.iter().map(|token| token.text.as_str()).collect(),
            is_match: chunk[0].is_match,
        })
        .collect()
}
