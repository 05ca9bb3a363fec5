use axum::{Json, extract::State};
use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::access::CurrentOrFormerSubscriber,
    content::model::ThemeCategory,
    define_page,
    error::{ApiError, ApiResult},
    http::{
        extract::ValidQuery,
        pagination::{PAGE_QUERY_LIMIT, PageQuery, truncate_page},
    },
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DiscussionTheme {
    id: Uuid,
    title: String,
    category: ThemeCategory,
    week_start: NaiveDate,
    /// Excludes the threads of members whom the caller has blocked.
    thread_count: i64,
}

define_page!(DiscussionThemePage, DiscussionTheme);

/// List visible themes with their thread counts, newest week first.
#[utoipa::path(
    get, path = "/discussions", tag = "discussions",
    params(PageQuery),
    responses((status = OK, body = DiscussionThemePage))
)]
pub async fn list_discussion_themes(
    State(state): State<AppState>,
    CurrentOrFormerSubscriber(user): CurrentOrFormerSubscriber,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<DiscussionThemePage>> {
    let mut items = sqlx::query_as!(
        DiscussionTheme,
        r#"SELECT id AS "id!", title AS "title!", category AS "category!: _", week_start AS "week_start!",
                  coalesce((SELECT thread_count FROM thread_counts WHERE theme_id = themes.id), 0)
                  - (SELECT count(*) FROM blocks JOIN posts ON author_id = blocked_id
                     WHERE blocker_id = $1 AND thread_id IS NULL AND theme_id = themes.id)
                  AS "thread_count!"
           FROM visible_themes AS themes
           WHERE week_start < coalesce($2, 'infinity'::date)
           ORDER BY week_start DESC
           LIMIT $3"#,
        user.id,
        page.decode_cursor::<NaiveDate>()?,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;

    let next_cursor = truncate_page(&mut items, |theme| theme.week_start);
    Ok(Json(DiscussionThemePage { items, next_cursor }))
}

pub async fn require_visible_theme(executor: impl PgExecutor<'_>, theme_id: Uuid) -> ApiResult<()> {
    sqlx::query!("SELECT id FROM visible_themes WHERE id = $1", theme_id)
        .fetch_optional(executor)
        .await?
        .ok_or_else(|| ApiError::not_found("theme_id", theme_id))?;
    Ok(())
}
