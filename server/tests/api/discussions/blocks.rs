use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::fixture::*;

#[sqlx::test(migrations = false)]
async fn blocked_members_threads_are_neither_listed_nor_counted(pool: PgPool) {
    let (_server, Discussion { theme_id, author, reader, .. }) = set_up_discussion(pool).await;

    reader.block_member(author.id).await.expect_success();

    assert!(reader.list_thread_titles(theme_id).await.is_empty());
    assert_eq!(reader.collect_listed_field("/discussions", "threadCount").await, [0]);
}

#[sqlx::test(migrations = false)]
async fn blocked_members_thread_answers_404(pool: PgPool) {
    let (_server, Discussion { author, reader, thread, .. }) = set_up_discussion(pool).await;

    reader.block_member(author.id).await.expect_success();

    reader.get(get_post_path(&thread)).await.assert_error(404, "not_found");
    reader.reply_to_thread(&thread, "Reply").await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn blocked_members_replies_are_neither_listed_nor_counted(pool: PgPool) {
    let (_server, Discussion { author, reader, thread, .. }) = set_up_discussion(pool).await;
    reader.reply_to_thread(&thread, "Blocked").await.expect_success();
    author.reply_to_thread(&thread, "Own").await.expect_success();

    author.block_member(reader.id).await.expect_success();

    for order in ["oldestFirst", "newestFirst"] {
        let path = format!("{}?order={order}", get_replies_path(&thread));
        assert_eq!(author.collect_listed_field(path, "body").await, ["Own"]);
    }
    assert_eq!(author.get(get_post_path(&thread)).await.body["replyCount"], 1);
}

#[sqlx::test(migrations = false)]
async fn block_affects_only_the_blocker(pool: PgPool) {
    let (_server, Discussion { theme_id, author, reader, trainer, .. }) =
        set_up_discussion(pool).await;

    reader.block_member(author.id).await.expect_success();

    assert_eq!(trainer.list_thread_titles(theme_id).await, [THREAD_TITLE]);
}

#[sqlx::test(migrations = false)]
async fn repeated_block_lists_the_member_once(pool: PgPool) {
    let (_server, Discussion { author, reader, .. }) = set_up_discussion(pool).await;

    reader.block_member(author.id).await.expect_success();
    reader.block_member(author.id).await.expect_success();

    assert_eq!(reader.collect_listed_field("/blocks", "id").await, [json!(author.id)]);
}

#[sqlx::test(migrations = false)]
async fn unblocking_restores_the_posts(pool: PgPool) {
    let (_server, Discussion { theme_id, author, reader, .. }) = set_up_discussion(pool).await;
    reader.block_member(author.id).await.expect_success();

    reader.delete(format!("/blocks/{}", author.id)).await.expect_success();

    assert_eq!(reader.list_thread_titles(theme_id).await, [THREAD_TITLE]);
}

#[sqlx::test(migrations = false)]
async fn block_requires_another_member_who_is_not_a_trainer(pool: PgPool) {
    let (_server, Discussion { reader, trainer, .. }) = set_up_discussion(pool).await;

    reader.block_member(reader.id).await.assert_error(422, "validation_failed");
    reader.block_member(trainer.id).await.assert_error(422, "validation_failed");
    reader.block_member(Uuid::new_v4()).await.assert_error(404, "not_found");
}
