//! The trainer's list of reported posts.

use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgPool, types::Json as JsonColumn};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    members::Member,
    model::{PostType, ReportReason, ReportState},
    sort_key::{SortKey, collect_page_ids, decode_sort_key},
};
use crate::{
    auth::access::Trainer,
    badge_count::MAX_BADGE_COUNT,
    define_page,
    error::ApiResult,
    http::{
        extract::ValidQuery,
        pagination::{PAGE_QUERY_LIMIT, PageQuery, truncate_page},
    },
    state::AppState,
};

#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct PostText {
    /// Null for a reply.
    #[schema(required)]
    title: Option<String>,
    body: String,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct ReportReasonCount {
    reason: ReportReason,
    count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportedPost {
    /// Id of the post.
    id: Uuid,
    post_type: PostType,
    state: ReportState,
    state_changed_at: DateTime<Utc>,
    /// Most urgent first.
    reasons: Vec<ReportReasonCount>,
    /// Each version of the text that was reported, oldest first.
    reported_texts: Vec<PostText>,
    /// The current text, if it differs from the last reported version.
    #[schema(required)]
    edited_text: Option<PostText>,
    #[schema(required)]
    author: Option<Member>,
    is_author_suspended: bool,
    theme_title: String,
    /// The post itself, or the thread that it replies to.
    thread_id: Uuid,
    thread_title: String,
}

define_page!(ReportedPostPage, ReportedPost);

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ReportFilter {
    /// Defaults to `open`.
    #[garde(skip)]
    state: Option<ReportState>,
}

#[derive(Serialize, ToSchema)]
pub struct OpenReportCount {
    /// Posts that await a decision, counted up to 100.
    count: i64,
}

/// List reported posts: open ones by patient data and then age, decided ones latest first.
#[utoipa::path(
    get, path = "/staff/reports", tag = "moderation",
    params(ReportFilter, PageQuery),
    responses((status = OK, body = ReportedPostPage))
)]
pub async fn list_reported_posts(
    State(state): State<AppState>,
    _trainer: Trainer,
    ValidQuery(filter): ValidQuery<ReportFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<ReportedPostPage>> {
    let (ids, next_cursor) = match filter.state {
        None | Some(ReportState::Open) => list_open_ids(&state.pool, &page).await?,
        Some(report_state) => list_decided_ids(&state.pool, report_state, &page).await?,
    };
    let items = load_reported_posts(&state.pool, &ids).await?;
    Ok(Json(ReportedPostPage { items, next_cursor }))
}

/// Count the reported posts that await a decision.
#[utoipa::path(
    get, path = "/staff/reports/count", tag = "moderation",
    responses((status = OK, body = OpenReportCount))
)]
pub async fn count_open_reports(
    State(state): State<AppState>,
    _trainer: Trainer,
) -> ApiResult<Json<OpenReportCount>> {
    let count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
           FROM (SELECT FROM reported_posts WHERE state = 'open' LIMIT $1) AS open_posts"#,
        MAX_BADGE_COUNT,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(OpenReportCount { count }))
}

async fn list_open_ids(pool: &PgPool, page: &PageQuery) -> ApiResult<(Vec<Uuid>, Option<String>)> {
    // The default cursor (false, the Unix epoch, the nil UUID) precedes every row.
    let (is_routine, cursor_time, cursor_id) =
        page.decode_cursor::<(bool, DateTime<Utc>, Uuid)>()?.unwrap_or_default();
    let mut rows = sqlx::query!(
        r#"SELECT NOT has_patient_data AS "is_routine!", state_changed_at, post_id
           FROM reported_posts
           WHERE state = 'open' AND (NOT has_patient_data, state_changed_at, post_id) > ($1, $2, $3)
           ORDER BY NOT has_patient_data, state_changed_at, post_id LIMIT $4"#,
        is_routine,
        cursor_time,
        cursor_id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(pool)
    .await?;

    let next_cursor =
        truncate_page(&mut rows, |row| (row.is_routine, row.state_changed_at, row.post_id));
    Ok((rows.into_iter().map(|row| row.post_id).collect(), next_cursor))
}

async fn list_decided_ids(
    pool: &PgPool,
    state: ReportState,
    page: &PageQuery,
) -> ApiResult<(Vec<Uuid>, Option<String>)> {
    let (cursor_time, cursor_id) = decode_sort_key(page)?;
    let keys = sqlx::query_as!(
        SortKey,
        "SELECT state_changed_at AS created_at, post_id AS id FROM reported_posts
         WHERE state = $1
           AND (state_changed_at, post_id) < (coalesce($2, 'infinity'::timestamptz), $3)
         ORDER BY state_changed_at DESC, post_id DESC LIMIT $4",
        state as ReportState,
        cursor_time,
        cursor_id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(pool)
    .await?;
    Ok(collect_page_ids(keys))
}

async fn load_reported_posts(pool: &PgPool, ids: &[Uuid]) -> sqlx::Result<Vec<ReportedPost>> {
    let rows = sqlx::query!(
        r#"SELECT posts.id, posts.title, posts.body, queue.state AS "state: ReportState",
                  queue.state_changed_at, themes.title AS theme_title,
                  threads.id AS thread_id, threads.title AS "thread_title!",
                  (SELECT profile FROM members WHERE id = posts.author_id)
                  AS "author: JsonColumn<Member>",
                  EXISTS (SELECT FROM posting_suspensions WHERE user_id = posts.author_id)
                  AS "is_author_suspended!",
                  (SELECT jsonb_agg(counts ORDER BY reason)
                   FROM (SELECT reason, count(*) FROM reports
                         WHERE post_id = posts.id AND state = queue.state
                         GROUP BY reason) AS counts)
                  AS "reasons!: JsonColumn<Vec<ReportReasonCount>>",
                  (SELECT jsonb_agg(texts ORDER BY written_at)
                   FROM (SELECT DISTINCT written_at, title, body FROM reports
                         WHERE post_id = posts.id AND state = queue.state) AS texts)
                  AS "reported_texts!: JsonColumn<Vec<PostText>>"
           FROM reported_posts AS queue
           JOIN posts ON posts.id = queue.post_id
           JOIN posts AS threads ON threads.id = coalesce(posts.thread_id, posts.id)
           JOIN themes ON themes.id = posts.theme_id
           WHERE queue.post_id = ANY($1)
           ORDER BY array_position($1, queue.post_id)"#,
        ids,
    )
    .fetch_all(pool)
    .await?;

    let reported_posts = rows.into_iter().map(|row| {
        let current_text = PostText { title: row.title, body: row.body };
        let is_edited = row.reported_texts.last() != Some(&current_text);
        ReportedPost {
            id: row.id,
            post_type: if row.id == row.thread_id { PostType::Thread } else { PostType::Reply },
            state: row.state,
            state_changed_at: row.state_changed_at,
            reasons: row.reasons.0,
            reported_texts: row.reported_texts.0,
            edited_text: is_edited.then_some(current_text),
            author: row.author.map(|JsonColumn(author)| author),
            is_author_suspended: row.is_author_suspended,
            theme_title: row.theme_title,
            thread_id: row.thread_id,
            thread_title: row.thread_title,
        }
    });
    Ok(reported_posts.collect())
}
