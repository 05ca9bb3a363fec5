//! Themes of every status, as trainers see them.

use axum::{Json, extract::State};
use chrono::NaiveDate;
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::access::Trainer,
    content::model::ThemeCategory,
    define_page,
    error::{ApiError, ApiResult},
    http::{
        extract::ValidQuery,
        pagination::{PAGE_QUERY_LIMIT, PageQuery, truncate_page},
    },
    state::AppState,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "theme_status", rename_all = "camelCase")]
pub enum ThemeStatus {
    /// Never published.
    Draft,
    /// Published for a week that has not started.
    Scheduled,
    Published,
    /// Scheduled or published, with unpublished changes.
    Revising,
    Withdrawn,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EditorTheme {
    pub id: Uuid,
    pub title: String,
    pub category: ThemeCategory,
    pub week_start: NaiveDate,
    pub status: ThemeStatus,
    /// Whether the theme has been published and its week has started. Its week is then fixed.
    pub is_released: bool,
}

define_page!(EditorThemePage, EditorTheme);

/// List all themes, latest week first.
#[utoipa::path(
    get, path = "/staff/themes", tag = "authoring",
    params(PageQuery),
    responses((status = OK, body = EditorThemePage))
)]
pub async fn list_editor_themes(
    State(state): State<AppState>,
    _: Trainer,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<EditorThemePage>> {
    let mut items =
        load_themes_before(&state.pool, page.decode_cursor()?, PAGE_QUERY_LIMIT).await?;
    let next_cursor = truncate_page(&mut items, |theme| theme.week_start);
    Ok(Json(EditorThemePage { items, next_cursor }))
}

/// Loads the latest `limit` themes whose week starts before `end_date`.
pub async fn load_themes_before(
    pool: &PgPool,
    end_date: Option<NaiveDate>,
    limit: i64,
) -> sqlx::Result<Vec<EditorTheme>> {
    sqlx::query_as!(
        EditorTheme,
        r#"SELECT id AS "id!", title AS "title!", category AS "category!: _",
                  week_start AS "week_start!", status AS "status!: _", is_released AS "is_released!"
           FROM editor_themes
           WHERE week_start < coalesce($1, 'infinity'::date)
           ORDER BY week_start DESC
           LIMIT $2"#,
        end_date,
        limit,
    )
    .fetch_all(pool)
    .await
}

pub async fn load_theme(connection: &mut PgConnection, theme_id: Uuid) -> ApiResult<EditorTheme> {
    sqlx::query_as!(
        EditorTheme,
        r#"SELECT id AS "id!", title AS "title!", category AS "category!: _",
                  week_start AS "week_start!", status AS "status!: _", is_released AS "is_released!"
           FROM editor_themes WHERE id = $1"#,
        theme_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("theme_id", theme_id))
}
