use serde_json::Value;
use sqlx::PgPool;

use super::support::*;

fn list_approved_parts(draft: &Value) -> Vec<&'static str> {
    let parts = ["synthesis", "practical", "sheet"].into_iter();
    parts.filter(|part| !draft["states"][part]["approval"].is_null()).collect()
}

#[sqlx::test(migrations = false)]
async fn approval_is_recorded_on_the_published_version(pool: PgPool) {
    let (_server, mut editor) = set_up_approved_draft(pool, 0).await;
    let approval = editor.draft["states"]["synthesis"]["approval"].clone();

    let draft = editor.post_action("publish").await.expect_success();

    assert_eq!(approval["displayName"], "Test User");
    assert_eq!(draft["states"]["synthesis"]["approval"], approval);
}

#[sqlx::test(migrations = false)]
async fn editing_a_quiz_clears_its_approval(pool: PgPool) {
    let (_server, mut editor) = set_up_approved_draft(pool, 0).await;

    editor.save_part("synthesis", build_quiz_draft(&["Edited"])).await.expect_success();

    assert_eq!(list_approved_parts(&editor.draft), ["practical", "sheet"]);
}

#[sqlx::test(migrations = false)]
async fn editing_the_bibliography_clears_the_sheets_approval(pool: PgPool) {
    let (_server, mut editor) = set_up_approved_draft(pool, 0).await;
    let mut sheet = build_sheet_draft("Original");
    sheet["bibliography"][0]["citation"] = "Edited".into();

    editor.save_part("sheet", sheet).await.expect_success();

    assert_eq!(list_approved_parts(&editor.draft), ["synthesis", "practical"]);
}

#[sqlx::test(migrations = false)]
async fn saving_identical_content_keeps_the_approval(pool: PgPool) {
    let (_server, mut editor) = set_up_approved_draft(pool, 0).await;

    editor.save_part("sheet", build_sheet_draft("Original\n")).await.expect_success();

    assert_eq!(editor.fetch_draft().await["canPublish"], true);
}

#[sqlx::test(migrations = false)]
async fn approval_can_be_cleared(pool: PgPool) {
    let (_server, mut editor) = set_up_approved_draft(pool, 0).await;

    editor.set_approval("practical", false).await.expect_success();

    assert_eq!(list_approved_parts(&editor.draft), ["synthesis", "sheet"]);
}

#[sqlx::test(migrations = false)]
async fn unseen_edit_cannot_be_approved(pool: PgPool) {
    let (server, mut editor) = set_up_approved_draft(pool, 0).await;
    let mut other_editor = editor.open_as_other_trainer(&server).await;
    other_editor.save_part("sheet", build_sheet_draft("Unseen")).await.expect_success();

    editor.set_approval("sheet", true).await.assert_error(409, "edit_conflict");
}

#[sqlx::test(migrations = false)]
async fn incomplete_part_cannot_be_approved(pool: PgPool) {
    let (_server, mut editor) = set_up_empty_draft(pool).await;

    editor.set_approval("synthesis", true).await.assert_error(409, "publish_blocked");
}

#[sqlx::test(migrations = false)]
async fn approval_of_a_published_version_cannot_be_cleared(pool: PgPool) {
    let (_server, mut editor) = set_up_published_theme(pool, 0).await;

    editor.set_approval("synthesis", false).await.assert_error(409, "state_conflict");
}
