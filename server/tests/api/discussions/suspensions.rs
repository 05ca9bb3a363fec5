use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::fixture::*;
use crate::support::*;

async fn set_up_suspended_author(pool: PgPool) -> (TestServer, Discussion) {
    let (server, discussion) = set_up_discussion(pool).await;
    discussion.trainer.suspend_member(discussion.author.id).await.expect_success();
    (server, discussion)
}

#[sqlx::test(migrations = false)]
async fn suspended_member_cannot_post_or_edit(pool: PgPool) {
    let (_server, Discussion { theme_id, author, thread, .. }) =
        set_up_suspended_author(pool).await;

    author.create_thread(theme_id, json!({})).await.assert_error(403, "posting_suspended");
    author.reply_to_thread(&thread, "Reply").await.assert_error(403, "posting_suspended");
    author.edit_post(&thread, "Edit").await.assert_error(403, "posting_suspended");
}

#[sqlx::test(migrations = false)]
async fn suspended_member_can_read_and_delete(pool: PgPool) {
    let (_server, Discussion { author, thread, .. }) = set_up_suspended_author(pool).await;

    assert_eq!(author.get(get_post_path(&thread)).await.status, 200);
    assert_eq!(author.delete(get_post_path(&thread)).await.status, 204);
}

#[sqlx::test(migrations = false)]
async fn restored_member_can_post(pool: PgPool) {
    let (_server, Discussion { author, trainer, thread, .. }) = set_up_suspended_author(pool).await;

    trainer.delete(format!("/staff/suspensions/{}", author.id)).await.expect_success();

    assert_eq!(author.reply_to_thread(&thread, "Reply").await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn repeated_suspension_lists_the_member_once(pool: PgPool) {
    let (_server, Discussion { author, trainer, .. }) = set_up_suspended_author(pool).await;

    trainer.suspend_member(author.id).await.expect_success();

    assert_eq!(trainer.collect_listed_field("/staff/suspensions", "id").await, [json!(author.id)]);
}

#[sqlx::test(migrations = false)]
async fn report_shows_that_the_author_is_suspended(pool: PgPool) {
    let (_server, Discussion { reader, trainer, thread, .. }) = set_up_suspended_author(pool).await;

    reader.report_post(&thread, "spam").await.expect_success();

    assert_eq!(trainer.collect_listed_field("/staff/reports", "isAuthorSuspended").await, [true]);
}

#[sqlx::test(migrations = false)]
async fn suspension_requires_a_member_who_is_not_a_trainer(pool: PgPool) {
    let (_server, Discussion { trainer, .. }) = set_up_discussion(pool).await;

    trainer.suspend_member(trainer.id).await.assert_error(422, "validation_failed");
    trainer.suspend_member(Uuid::new_v4()).await.assert_error(404, "not_found");
}
