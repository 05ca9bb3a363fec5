use futures_util::future::join_all;
use sqlx::PgPool;

use super::fixture::*;

#[sqlx::test(migrations = false)]
async fn pages_list_replies_oldest_first(pool: PgPool) {
    let (server, Discussion { reader, thread, .. }) = set_up_discussion(pool).await;
    let expected_bodies = insert_numbered_replies(&server).await;

    assert_eq!(reader.list_reply_bodies(&thread).await, expected_bodies);
}

#[sqlx::test(migrations = false)]
async fn pages_list_replies_newest_first_on_request(pool: PgPool) {
    let (server, Discussion { reader, thread, .. }) = set_up_discussion(pool).await;
    let mut expected_bodies = insert_numbered_replies(&server).await;
    expected_bodies.reverse();

    let path = format!("{}?order=newestFirst", get_replies_path(&thread));

    assert_eq!(reader.collect_listed_field(path, "body").await, expected_bodies);
}

#[sqlx::test(migrations = false)]
async fn reply_is_limited_to_3000_characters(pool: PgPool) {
    let (_server, Discussion { reader, thread, .. }) = set_up_discussion(pool).await;

    reader.reply_to_thread(&thread, &"💊".repeat(3000)).await.expect_success();
    reader.reply_to_thread(&thread, &"x".repeat(3001)).await.assert_error(422, "validation_failed");
}

#[sqlx::test(migrations = false)]
async fn author_can_edit_a_reply(pool: PgPool) {
    let (_server, Discussion { author, reader, thread, .. }) = set_up_discussion(pool).await;
    let reply = reader.reply_to_thread(&thread, "50 mg").await.expect_success();

    reader.edit_post(&reply, "5 mg").await.expect_success();

    assert_eq!(author.list_reply_bodies(&thread).await, ["5 mg"]);
}

#[sqlx::test(migrations = false)]
async fn deleting_a_reply_lowers_the_reply_count(pool: PgPool) {
    let (_server, Discussion { reader, thread, .. }) = set_up_discussion(pool).await;
    let reply = reader.reply_to_thread(&thread, "First").await.expect_success();
    reader.reply_to_thread(&thread, "Second").await.expect_success();

    reader.delete(get_post_path(&reply)).await.expect_success();

    assert_eq!(reader.get(get_post_path(&thread)).await.body["replyCount"], 1);
}

#[sqlx::test(migrations = false)]
async fn thread_author_cannot_edit_or_delete_another_members_reply(pool: PgPool) {
    let (_server, Discussion { author, reader, thread, .. }) = set_up_discussion(pool).await;
    let reply = reader.reply_to_thread(&thread, "Reply").await.expect_success();

    author.edit_post(&reply, "Edit").await.assert_error(404, "not_found");
    author.delete(get_post_path(&reply)).await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn thread_id_is_not_accepted_as_a_reply_id(pool: PgPool) {
    let (_server, Discussion { author, mut thread, .. }) = set_up_discussion(pool).await;
    thread["threadId"] = thread["id"].clone();

    author.edit_post(&thread, "Edit").await.assert_error(404, "not_found");
    author.delete(get_post_path(&thread)).await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn reply_id_is_not_accepted_as_a_thread_id(pool: PgPool) {
    let (_server, Discussion { author, thread, .. }) = set_up_discussion(pool).await;
    let mut reply = author.reply_to_thread(&thread, "Reply").await.expect_success();
    reply["threadId"].take();

    author.get(get_post_path(&reply)).await.assert_error(404, "not_found");
    author.edit_post(&reply, "Edit").await.assert_error(404, "not_found");
    author.reply_to_thread(&reply, "Nested").await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn concurrent_replies_are_all_counted(pool: PgPool) {
    let (_server, Discussion { reader, thread, .. }) = set_up_discussion(pool).await;

    join_all((0..8).map(|_| reader.reply_to_thread(&thread, "Reply"))).await;

    assert_eq!(reader.get(get_post_path(&thread)).await.body["replyCount"], 8);
}

#[sqlx::test(migrations = false)]
async fn writes_concurrent_with_thread_deletion_succeed_or_answer_404(pool: PgPool) {
    let (_server, Discussion { author, reader, thread, .. }) = set_up_discussion(pool).await;
    let reply = reader.reply_to_thread(&thread, "Reply").await.expect_success();

    let (new_reply, report, reply_deletion, thread_deletion) = tokio::join!(
        reader.reply_to_thread(&thread, "Late"),
        author.report_post(&reply, "spam"),
        reader.delete(get_post_path(&reply)),
        author.delete(get_post_path(&thread)),
    );

    assert_eq!(thread_deletion.status, 204);
    for response in [new_reply, report, reply_deletion] {
        assert!(matches!(response.status, 200 | 204 | 404), "{response:?}");
    }
}
