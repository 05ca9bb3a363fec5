use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixture::*;
use crate::support::*;

async fn collect_open_field(trainer: &TestUser, field: &str) -> Value {
    trainer.collect_listed_field("/staff/reports", field).await.into()
}

#[sqlx::test(migrations = false)]
async fn concurrent_reports_of_a_post_form_one_row_with_their_reasons(pool: PgPool) {
    let (_server, Discussion { reader, trainer, thread, .. }) = set_up_discussion(pool).await;

    join_all([
        reader.report_post(&thread, "spam"),
        trainer.report_post(&thread, "spam"),
        trainer.report_post(&thread, "unsafeAdvice"),
    ])
    .await;

    assert_eq!(
        collect_open_field(&trainer, "reasons").await,
        json!([[{ "reason": "unsafeAdvice", "count": 1 }, { "reason": "spam", "count": 2 }]]),
    );
}

#[sqlx::test(migrations = false)]
async fn reported_reply_names_its_thread_and_theme(pool: PgPool) {
    let (_server, Discussion { author, reader, trainer, thread, .. }) =
        set_up_discussion(pool).await;
    let reply = reader.reply_to_thread(&thread, "Reply").await.expect_success();

    author.report_post(&reply, "abuse").await.expect_success();

    let row = &trainer.get("/staff/reports").await.body["items"][0];
    assert_eq!(
        json!([row["postType"], row["threadId"], row["threadTitle"], row["themeTitle"]]),
        json!(["reply", thread["id"], THREAD_TITLE, "Anticoagulants"]),
    );
}

#[sqlx::test(migrations = false)]
async fn edit_leaves_the_reported_text_beside_the_new_text(pool: PgPool) {
    let (_server, Discussion { author, reader, trainer, thread, .. }) =
        set_up_discussion(pool).await;
    reader.report_post(&thread, "abuse").await.expect_success();

    author.edit_post(&thread, "Edited").await.expect_success();

    let row = &trainer.get("/staff/reports").await.body["items"][0];
    assert_eq!(row["reportedTexts"], json!([{ "title": THREAD_TITLE, "body": THREAD_BODY }]));
    assert_eq!(row["editedText"]["body"], "Edited");
}

#[sqlx::test(migrations = false)]
async fn row_lists_each_reported_version_of_the_text(pool: PgPool) {
    let (_server, Discussion { author, reader, trainer, thread, .. }) =
        set_up_discussion(pool).await;
    reader.report_post(&thread, "abuse").await.expect_success();
    author.edit_post(&thread, "Edited").await.expect_success();

    reader.report_post(&thread, "abuse").await.expect_success();

    let row = &trainer.get("/staff/reports").await.body["items"][0];
    assert_eq!(row.collect_field("reportedTexts", "body"), [THREAD_BODY, "Edited"]);
    assert!(row["editedText"].is_null());
}

#[sqlx::test(migrations = false)]
async fn deleting_a_post_deletes_its_reported_text(pool: PgPool) {
    let (_server, Discussion { author, reader, thread, .. }) =
        set_up_discussion(pool.clone()).await;
    reader.report_post(&thread, "patientData").await.expect_success();

    author.delete(get_post_path(&thread)).await.expect_success();

    assert!(sqlx::query("SELECT FROM reports").fetch_all(&pool).await.unwrap().is_empty());
}

#[sqlx::test(migrations = false)]
async fn pages_list_patient_data_first_and_then_the_oldest(pool: PgPool) {
    let (server, Discussion { reader, trainer, thread, .. }) = set_up_discussion(pool).await;
    insert_numbered_replies(&server).await;
    let mut ids = reader.collect_listed_field(get_replies_path(&thread), "id").await;
    for id in &ids {
        reader.report_post(&json!({ "id": id }), "spam").await.expect_success();
    }

    reader.report_post(&json!({ "id": ids.last() }), "patientData").await.expect_success();

    ids.rotate_right(1);
    assert_eq!(collect_open_field(&trainer, "id").await, json!(ids));
}

#[sqlx::test(migrations = false)]
async fn repeated_report_leaves_a_dismissed_post_dismissed(pool: PgPool) {
    let (_server, Discussion { reader, trainer, thread, .. }) = set_up_discussion(pool).await;
    reader.report_post(&thread, "spam").await.expect_success();
    trainer.decide_report(&thread, "dismissed").await.expect_success();

    reader.report_post(&thread, "spam").await.expect_success();

    assert_eq!(collect_open_field(&trainer, "id").await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn new_report_reopens_a_dismissed_post_with_only_the_new_reason(pool: PgPool) {
    let (_server, Discussion { reader, trainer, thread, .. }) = set_up_discussion(pool).await;
    reader.report_post(&thread, "spam").await.expect_success();
    trainer.decide_report(&thread, "dismissed").await.expect_success();

    reader.report_post(&thread, "abuse").await.expect_success();

    assert_eq!(
        collect_open_field(&trainer, "reasons").await,
        json!([[{ "reason": "abuse", "count": 1 }]])
    );
}

#[sqlx::test(migrations = false)]
async fn report_of_a_hidden_post_opens_nothing(pool: PgPool) {
    let (_server, Discussion { reader, trainer, thread, .. }) = set_up_discussion(pool).await;
    trainer.hide_post(&thread).await;

    reader.report_post(&thread, "abuse").await.expect_success();

    assert_eq!(collect_open_field(&trainer, "id").await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn author_cannot_report_their_own_post(pool: PgPool) {
    let (_server, Discussion { author, thread, .. }) = set_up_discussion(pool).await;

    author.report_post(&thread, "spam").await.assert_error(422, "validation_failed");
}

#[sqlx::test(migrations = false)]
async fn sixty_first_report_in_an_hour_returns_429(pool: PgPool) {
    let (_server, Discussion { reader, thread, .. }) = set_up_discussion(pool).await;
    for _ in 0..60 {
        reader.report_post(&thread, "spam").await.expect_success();
    }

    reader.report_post(&thread, "spam").await.assert_error(429, "rate_limited");
}

#[sqlx::test(migrations = false)]
async fn open_count_counts_posts_rather_than_reports(pool: PgPool) {
    let (_server, Discussion { reader, trainer, thread, .. }) = set_up_discussion(pool).await;

    reader.report_post(&thread, "spam").await.expect_success();
    trainer.report_post(&thread, "abuse").await.expect_success();

    assert_eq!(trainer.get("/staff/reports/count").await.body, json!({ "count": 1 }));
}

#[sqlx::test(migrations = false)]
async fn report_outlives_the_accounts_of_its_reporter_and_author(pool: PgPool) {
    let (server, Discussion { reader, trainer, thread, .. }) = set_up_discussion(pool).await;
    reader.report_post(&thread, "spam").await.expect_success();

    server.execute_sql("DELETE FROM users WHERE role = 'learner'").await;

    assert_eq!(collect_open_field(&trainer, "author").await, json!([null]));
}
