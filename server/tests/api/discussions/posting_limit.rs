use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::fixture::*;
use crate::support::*;

/// The author has posted one thread and 19 replies.
async fn set_up_exhausted_quota(pool: PgPool) -> (TestServer, Discussion) {
    let (server, discussion) = set_up_discussion(pool).await;
    for _ in 0..19 {
        discussion.author.reply_to_thread(&discussion.thread, "Reply").await.expect_success();
    }
    (server, discussion)
}

#[sqlx::test(migrations = false)]
async fn twenty_first_post_returns_429_with_a_retry_time(pool: PgPool) {
    let (_server, Discussion { author, thread, .. }) = set_up_exhausted_quota(pool).await;

    let response = author.reply_to_thread(&thread, "Excess").await;

    response.assert_error(429, "rate_limited");
    assert!((3000..=3600).contains(&response.body["retryAfterSeconds"].as_i64().unwrap()));
}

#[sqlx::test(migrations = false)]
async fn concurrent_posts_cannot_exceed_the_limit(pool: PgPool) {
    let (_server, Discussion { theme_id, author, thread, .. }) = set_up_discussion(pool).await;

    let (threads, replies) = tokio::join!(
        join_all((0..12).map(|_| author.create_thread(theme_id, json!({})))),
        join_all((0..12).map(|_| author.reply_to_thread(&thread, "Reply"))),
    );

    let refusals = threads.iter().chain(&replies).filter(|response| response.status == 429);
    let thread_count = author.list_thread_titles(theme_id).await.len();
    let reply_count = author.list_reply_bodies(&thread).await.len();
    assert_eq!((thread_count + reply_count, refusals.count()), (20, 5));
}

#[sqlx::test(migrations = false)]
async fn deleting_posts_restores_no_quota(pool: PgPool) {
    let (_server, Discussion { theme_id, author, thread, .. }) = set_up_exhausted_quota(pool).await;

    author.delete(get_post_path(&thread)).await.expect_success();

    author.create_thread(theme_id, json!({})).await.assert_error(429, "rate_limited");
}

#[sqlx::test(migrations = false)]
async fn retry_succeeds_without_quota(pool: PgPool) {
    let (_server, Discussion { theme_id, author, thread, .. }) = set_up_exhausted_quota(pool).await;

    assert_eq!(author.create_thread(theme_id, json!({ "id": thread["id"] })).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn post_that_leaves_the_window_frees_one_slot(pool: PgPool) {
    let (server, Discussion { author, thread, .. }) = set_up_exhausted_quota(pool).await;

    server
        .execute_sql(
            "UPDATE rate_limit_events SET expires_at = now()
             WHERE expires_at = (SELECT min(expires_at) FROM rate_limit_events)",
        )
        .await;

    author.reply_to_thread(&thread, "Accepted").await.expect_success();
    author.reply_to_thread(&thread, "Excess").await.assert_error(429, "rate_limited");
}
