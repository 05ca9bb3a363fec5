use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::fixture::*;

#[sqlx::test(migrations = false)]
async fn retry_returns_the_original_thread(pool: PgPool) {
    let (_server, Discussion { theme_id, author, thread, .. }) = set_up_discussion(pool).await;

    let response = author.create_thread(theme_id, json!({ "id": thread["id"] })).await;

    assert_eq!(response.body, thread);
}

#[sqlx::test(migrations = false)]
async fn retry_with_edited_text_updates_the_thread(pool: PgPool) {
    let (_server, Discussion { theme_id, author, thread, .. }) = set_up_discussion(pool).await;

    let retry = json!({ "id": thread["id"], "title": "Corrected title" });
    author.create_thread(theme_id, retry).await.expect_success();

    assert_eq!(author.list_thread_titles(theme_id).await, ["Corrected title"]);
}

#[sqlx::test(migrations = false)]
async fn concurrent_retries_create_one_thread(pool: PgPool) {
    let (_server, Discussion { theme_id, reader, .. }) = set_up_discussion(pool).await;
    let request = json!({ "id": Uuid::new_v4(), "title": "Retried" });

    join_all(
        (0..4)
            .map(async |_| reader.create_thread(theme_id, request.clone()).await.expect_success()),
    )
    .await;

    assert_eq!(reader.list_thread_titles(theme_id).await, ["Retried", THREAD_TITLE]);
}

#[sqlx::test(migrations = false)]
async fn concurrent_retries_create_one_reply(pool: PgPool) {
    let (_server, Discussion { reader, thread, .. }) = set_up_discussion(pool).await;
    let request = json!({ "id": Uuid::new_v4(), "body": "Retried" });
    let path = get_replies_path(&thread);

    join_all((0..4).map(async |_| reader.post(&path, request.clone()).await.expect_success()))
        .await;

    assert_eq!(reader.list_reply_bodies(&thread).await, ["Retried"]);
}

#[sqlx::test(migrations = false)]
async fn id_of_another_members_post_returns_409(pool: PgPool) {
    let (_server, Discussion { theme_id, reader, thread, .. }) = set_up_discussion(pool).await;

    let response = reader.create_thread(theme_id, json!({ "id": thread["id"] })).await;

    response.assert_error(409, "state_conflict");
}

#[sqlx::test(migrations = false)]
async fn reply_with_the_id_of_a_thread_returns_409(pool: PgPool) {
    let (_server, Discussion { author, thread, .. }) = set_up_discussion(pool).await;

    let request = json!({ "id": thread["id"], "body": "Reply" });

    author.post(get_replies_path(&thread), request).await.assert_error(409, "state_conflict");
}
