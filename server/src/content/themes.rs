use axum::{Json, extract::State};
use chrono::{NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    calendar::calculate_week_start,
    model::ThemeCategory,
    quizzes::{Quiz, load_quizzes},
};
use crate::{
    auth::access::ApprovedUser,
    define_page,
    error::{ApiError, ApiResult},
    http::{
        extract::{Path, ValidQuery},
        pagination::{PAGE_QUERY_LIMIT, PageQuery, truncate_page},
    },
    revisions::notices::{RevisionStatus, load_revisions},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Theme {
    id: Uuid,
    title: String,
    category: ThemeCategory,
    week_start: NaiveDate,
    is_current_week: bool,
    quizzes: Vec<Quiz>,
    /// Status of the latest revision. Null unless the caller studied the theme before it.
    #[schema(required)]
    revision_status: Option<RevisionStatus>,
}

define_page!(ThemePage, Theme);

struct ThemeRow {
    id: Uuid,
    title: String,
    category: ThemeCategory,
    week_start: NaiveDate,
}

/// List visible themes, newest week first.
#[utoipa::path(
    get, path = "/themes", tag = "content",
    params(PageQuery),
    responses((status = OK, body = ThemePage))
)]
pub async fn list_themes(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<ThemePage>> {
    let mut rows = sqlx::query_as!(
        ThemeRow,
        r#"SELECT id AS "id!", title AS "title!", category AS "category!: _", week_start AS "week_start!"
           FROM visible_themes
           WHERE week_start < coalesce($1, 'infinity'::date)
           ORDER BY week_start DESC
           LIMIT $2"#,
        page.decode_cursor::<NaiveDate>()?,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;

    let next_cursor = truncate_page(&mut rows, |row| row.week_start);
    let items = build_themes(&state, user.id, rows).await?;
    Ok(Json(ThemePage { items, next_cursor }))
}

/// Get one visible theme.
#[utoipa::path(
    get, path = "/themes/{id}", tag = "content",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Theme))
)]
pub async fn get_theme(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Theme>> {
    let rows = sqlx::query_as!(
        ThemeRow,
        r#"SELECT id AS "id!", title AS "title!", category AS "category!: _", week_start AS "week_start!"
           FROM visible_themes WHERE id = $1"#,
        id,
    )
    .fetch_all(&state.pool)
    .await?;

    let theme = build_themes(&state, user.id, rows).await?.pop();
    theme.map(Json).ok_or_else(|| ApiError::not_found("theme_id", id))
}

async fn build_themes(
    state: &AppState,
    user_id: Uuid,
    rows: Vec<ThemeRow>,
) -> sqlx::Result<Vec<Theme>> {
    let theme_ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let mut quizzes = load_quizzes(&state.pool, user_id, &theme_ids).await?;
    let revisions = load_revisions(&state.pool, user_id, &theme_ids).await?;
    let current_week_start = calculate_week_start(Utc::now(), state.config.time_zone);

    let themes = rows.into_iter().map(|row| Theme {
        id: row.id,
        title: row.title,
        category: row.category,
        week_start: row.week_start,
        is_current_week: row.week_start == current_week_start,
        quizzes: quizzes.extract_if(.., |quiz| quiz.theme_id == row.id).collect(),
        revision_status: revisions
            .iter()
            .find(|revision| revision.theme_id == row.id)
            .map(|revision| revision.status),
    });
    Ok(themes.collect())
}
