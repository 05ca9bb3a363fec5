use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::*;

#[sqlx::test(migrations = false)]
async fn themes_are_listed_latest_week_first_with_their_status(pool: PgPool) {
    let (server, editor) = set_up_published_theme(pool, 1).await;
    server.publish_theme(ThemeFixture::default()).await;
    TestEditor::create_theme(&server, 2).await;

    let page = editor.trainer.get("/staff/themes").await.expect_success();

    assert_eq!(page.collect_field("items", "status"), ["draft", "scheduled", "published"]);
}

#[sqlx::test(migrations = false)]
async fn second_page_continues_after_the_first(pool: PgPool) {
    let (_server, TestEditor { trainer, .. }) = set_up_empty_draft(pool).await;
    for week_offset in 1..=20 {
        trainer.post("/staff/themes", build_details(week_offset)).await.expect_success();
    }
    let first_page = trainer.get("/staff/themes").await.expect_success();

    let path = format!("/staff/themes?cursor={}", first_page.get_string("nextCursor"));
    let second_page = trainer.get(path).await.expect_success();

    assert_eq!(second_page.collect_field("items", "weekStart"), [json!(get_week_start(0))]);
}

#[sqlx::test(migrations = false)]
async fn next_week_is_free_although_this_week_has_a_theme(pool: PgPool) {
    let (_server, editor) = set_up_empty_draft(pool).await;

    let week = editor.trainer.get("/staff/weeks/next").await.expect_success();

    assert_eq!(week, json!({ "weekStart": get_week_start(1), "weekOffset": 1, "theme": null }));
}

#[sqlx::test(migrations = false)]
async fn month_lists_each_monday_with_its_theme(pool: PgPool) {
    let (_server, editor) = set_up_empty_draft(pool).await;
    let details = json!({ "title": "Opioids", "category": "drugNews", "weekStart": "2024-01-29" });
    editor.trainer.post("/staff/themes", details).await.expect_success();

    let weeks = editor.trainer.get("/staff/weeks?month=2024-01-17").await.expect_success();

    let titles: Value =
        weeks.as_array().unwrap().iter().map(|week| week["theme"]["title"].clone()).collect();
    assert_eq!(titles, json!([null, null, null, null, "Opioids"]));
}

#[sqlx::test(migrations = false)]
async fn week_holds_one_theme(pool: PgPool) {
    let (_server, editor) = set_up_empty_draft(pool).await;
    let mut details = build_details(0);
    details["title"] = json!("Opioids");

    editor.trainer.post("/staff/themes", details).await.assert_error(409, "week_taken");
}

#[sqlx::test(migrations = false)]
async fn repeated_creation_returns_the_same_draft(pool: PgPool) {
    let (_server, editor) = set_up_empty_draft(pool).await;

    let draft = editor.trainer.post("/staff/themes", build_details(0)).await.expect_success();

    assert_eq!(draft, editor.draft);
}

#[sqlx::test(migrations = false)]
async fn invalid_details_name_their_field(pool: PgPool) {
    let (_server, editor) = set_up_empty_draft(pool).await;

    for (field, value) in [("title", " "), ("weekStart", "2027-01-05"), ("weekStart", "0001-01-01")]
    {
        let mut details = build_details(1);
        details[field] = json!(value);
        let response = editor.trainer.post("/staff/themes", details).await;
        assert_eq!(response.body.collect_field("fieldErrors", "field"), [field]);
    }
}

#[sqlx::test(migrations = false)]
async fn scheduled_theme_moved_to_this_week_becomes_visible(pool: PgPool) {
    let (_server, mut editor) = set_up_published_theme(pool, 1).await;

    editor.update_details(build_details(0)).await.expect_success();

    assert_eq!(editor.trainer.get(editor.get_learner_path()).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn theme_cannot_move_to_a_taken_week(pool: PgPool) {
    let (server, mut editor) = set_up_empty_draft(pool).await;
    TestEditor::create_theme(&server, 1).await;

    editor.update_details(build_details(1)).await.assert_error(409, "week_taken");
}

#[sqlx::test(migrations = false)]
async fn released_theme_cannot_move(pool: PgPool) {
    let (_server, mut editor) = set_up_published_theme(pool, 0).await;

    editor.update_details(build_details(1)).await.assert_error(409, "state_conflict");
}

#[sqlx::test(migrations = false)]
async fn update_over_newer_details_conflicts(pool: PgPool) {
    let (server, mut editor) = set_up_empty_draft(pool).await;
    let mut other_editor = editor.open_as_other_trainer(&server).await;
    other_editor.update_details(build_details(1)).await.expect_success();

    editor.update_details(build_details(2)).await.assert_error(409, "edit_conflict");
}

#[sqlx::test(migrations = false)]
async fn draft_is_deleted_with_its_content(pool: PgPool) {
    let (_server, editor) = set_up_approved_draft(pool, 0).await;

    editor.trainer.delete(&editor.path).await.expect_success();

    editor.trainer.get(&editor.path).await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn published_theme_cannot_be_deleted(pool: PgPool) {
    let (_server, editor) = set_up_published_theme(pool, 0).await;

    editor.trainer.delete(&editor.path).await.assert_error(409, "state_conflict");
}
