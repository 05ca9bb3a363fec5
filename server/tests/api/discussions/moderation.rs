use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixture::*;

#[track_caller]
fn assert_hidden(post: &Value) {
    assert_eq!(
        json!([post["hidden"], post["title"], post["body"], post["author"]]),
        json!([true, null, null, null]),
    );
}

#[sqlx::test(migrations = false)]
async fn hidden_thread_has_no_title_body_or_author(pool: PgPool) {
    let (_server, Discussion { theme_id, author, reader, trainer, thread }) =
        set_up_discussion(pool).await;

    trainer.hide_post(&thread).await;

    for user in [author, reader] {
        assert_hidden(&user.get(get_post_path(&thread)).await.body);
        assert_hidden(&user.get(format!("/threads?themeId={theme_id}")).await.body["items"][0]);
    }
}

#[sqlx::test(migrations = false)]
async fn hidden_reply_has_no_body_or_author(pool: PgPool) {
    let (_server, Discussion { reader, trainer, thread, .. }) = set_up_discussion(pool).await;
    let reply = reader.reply_to_thread(&thread, "Reply").await.expect_success();

    trainer.hide_post(&reply).await;

    assert_hidden(&reader.get(get_replies_path(&thread)).await.body["items"][0]);
}

#[sqlx::test(migrations = false)]
async fn neither_an_edit_nor_a_retry_unhides_a_post(pool: PgPool) {
    let (_server, Discussion { theme_id, author, trainer, thread, .. }) =
        set_up_discussion(pool).await;
    trainer.hide_post(&thread).await;

    assert_hidden(&author.edit_post(&thread, "Edited").await.body);
    assert_hidden(&author.create_thread(theme_id, json!({ "id": thread["id"] })).await.body);
}

#[sqlx::test(migrations = false)]
async fn hidden_thread_keeps_its_replies_and_accepts_no_more(pool: PgPool) {
    let (_server, Discussion { reader, trainer, thread, .. }) = set_up_discussion(pool).await;
    reader.reply_to_thread(&thread, "Before").await.expect_success();

    trainer.hide_post(&thread).await;

    reader.reply_to_thread(&thread, "After").await.assert_error(409, "state_conflict");
    assert_eq!(reader.list_reply_bodies(&thread).await, ["Before"]);
}

#[sqlx::test(migrations = false)]
async fn dismissal_leaves_the_post_visible(pool: PgPool) {
    let (_server, Discussion { reader, trainer, thread, .. }) = set_up_discussion(pool).await;
    reader.report_post(&thread, "spam").await.expect_success();

    trainer.decide_report(&thread, "dismissed").await.expect_success();

    assert_eq!(reader.get(get_post_path(&thread)).await.body["body"], THREAD_BODY);
}

#[sqlx::test(migrations = false)]
async fn decision_moves_the_post_to_the_list_of_its_state(pool: PgPool) {
    let (_server, Discussion { reader, trainer, thread, .. }) = set_up_discussion(pool).await;
    reader.report_post(&thread, "spam").await.expect_success();
    let states = ["dismissed", "hidden", "open"];

    for decided_state in states {
        trainer.decide_report(&thread, decided_state).await.expect_success();

        for state in states {
            let ids =
                trainer.collect_listed_field(format!("/staff/reports?state={state}"), "id").await;
            assert_eq!(ids.contains(&thread["id"]), state == decided_state, "list {state}");
        }
    }
}

#[sqlx::test(migrations = false)]
async fn undoing_a_hide_restores_the_post(pool: PgPool) {
    let (_server, Discussion { author, trainer, thread, .. }) = set_up_discussion(pool).await;
    trainer.hide_post(&thread).await;

    trainer.decide_report(&thread, "open").await.expect_success();

    assert_eq!(author.get(get_post_path(&thread)).await.body, thread);
}

#[sqlx::test(migrations = false)]
async fn dismissal_cannot_reveal_a_hidden_post(pool: PgPool) {
    let (_server, Discussion { reader, trainer, thread, .. }) = set_up_discussion(pool).await;
    trainer.hide_post(&thread).await;

    trainer.decide_report(&thread, "dismissed").await.assert_error(409, "state_conflict");

    assert_hidden(&reader.get(get_post_path(&thread)).await.body);
}

#[sqlx::test(migrations = false)]
async fn unreported_post_cannot_be_hidden(pool: PgPool) {
    let (_server, Discussion { reader, trainer, thread, .. }) = set_up_discussion(pool).await;

    trainer.decide_report(&thread, "hidden").await.assert_error(404, "not_found");

    assert_eq!(reader.get(get_post_path(&thread)).await.body["hidden"], false);
}
