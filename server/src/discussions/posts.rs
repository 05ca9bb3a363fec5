//! The write rules that threads and replies share.

use std::time::Duration;

use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use super::{
    model::{PostType, ThreadKind},
    suspensions::require_posting_allowed,
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    rate_limit::RateLimit,
};

const POST_LIMIT: RateLimit =
    RateLimit { name: "post", max_count: 20, window: Duration::from_hours(1) };

/// `kind` and `title` are present for a thread and absent for a reply.
pub struct PostContent<'a> {
    pub kind: Option<ThreadKind>,
    pub title: Option<&'a str>,
    pub body: &'a str,
}

pub struct NewPost<'a> {
    pub id: Uuid,
    pub theme_id: Uuid,
    pub thread_id: Option<Uuid>,
    pub content: PostContent<'a>,
}

/// Begins the transaction of [`create_post`] or [`update_post`], unless the author is suspended.
///
/// It locks the author before any post, as account deletion does, to prevent a deadlock.
pub async fn begin_posting(pool: &PgPool, author_id: Uuid) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    require_posting_allowed(&mut transaction, author_id).await?;
    Ok(transaction)
}

/// Inserts a post. Repeating its `id` edits that post instead, and consumes no quota.
pub async fn create_post(
    transaction: &mut PgTransaction<'_>,
    author_id: Uuid,
    post: NewPost<'_>,
) -> ApiResult<()> {
    let insertion = sqlx::query!(
        "INSERT INTO posts (id, theme_id, thread_id, author_id, kind, title, body)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (id) DO NOTHING",
        post.id,
        post.theme_id,
        post.thread_id,
        author_id,
        post.content.kind as Option<ThreadKind>,
        post.content.title,
        post.content.body,
    )
    .execute(&mut **transaction)
    .await?;
    if insertion.rows_affected() == 1 {
        return POST_LIMIT.consume_quota(transaction, author_id).await;
    }

    sqlx::query!(
        "SELECT id FROM posts
         WHERE id = $1 AND author_id = $2 AND theme_id = $3 AND thread_id IS NOT DISTINCT FROM $4",
        post.id,
        author_id,
        post.theme_id,
        post.thread_id,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or_else(|| {
        ApiError::new(ErrorCode::StateConflict, format!("id {} names another post", post.id))
    })?;
    update_post(transaction, author_id, post.id, post.content).await
}

/// Replaces the content of the author's own post. A hidden post stays hidden.
pub async fn update_post(
    transaction: &mut PgTransaction<'_>,
    author_id: Uuid,
    post_id: Uuid,
    content: PostContent<'_>,
) -> ApiResult<()> {
    let is_thread = content.kind.is_some();
    sqlx::query!(
        "UPDATE posts
         SET kind = $4, title = $5, body = $6,
             edited_at = CASE WHEN (kind, title, body) IS DISTINCT FROM ($4, $5, $6)
                              THEN now() ELSE edited_at END
         WHERE id = $1 AND author_id = $2 AND (thread_id IS NULL) = $3
           AND theme_id IN (SELECT id FROM visible_themes)
         RETURNING id",
        post_id,
        author_id,
        is_thread,
        content.kind as Option<ThreadKind>,
        content.title,
        content.body,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("post_id", post_id))?;
    Ok(())
}

/// Deletes the author's own post, with its replies and reports.
pub async fn delete_post(
    pool: &PgPool,
    author_id: Uuid,
    post_id: Uuid,
    post_type: PostType,
) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    // Account deletion updates an author's posts in another order, so lock the authors first.
    sqlx::query!(
        "SELECT FROM users
         WHERE id IN (SELECT author_id FROM posts WHERE id = $1 OR thread_id = $1)
         FOR KEY SHARE",
        post_id,
    )
    .execute(&mut *transaction)
    .await?;
    // Lock the thread before its reply, as deleting the thread does, to prevent a deadlock.
    sqlx::query!(
        "SELECT threads.id
         FROM readable_posts AS post
         JOIN posts AS threads ON threads.id = coalesce(post.thread_id, post.id)
         WHERE post.id = $1 AND post.author_id = $2 AND (post.thread_id IS NULL) = $3
         FOR NO KEY UPDATE OF threads",
        post_id,
        author_id,
        post_type == PostType::Thread,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("post_id", post_id))?;

    sqlx::query!("DELETE FROM posts WHERE id = $1", post_id).execute(&mut *transaction).await?;
    Ok(transaction.commit().await?)
}
