use serde_json::json;
use sqlx::PgPool;

use super::support::*;

const CLINICAL_TEXT: &str = "CrCl <30 mL/min, ≥ 80 µg, β, 10⁹/L, 5*2 mg then 3*4 mg";

#[sqlx::test(migrations = false)]
async fn learner_takes_a_published_quiz(pool: PgPool) {
    let (server, editor) = set_up_published_theme(pool, 0).await;
    let learner = server.create_user(AccountKind::Subscriber).await;

    let attempt = learner.complete_quiz(editor.fetch_synthesis_id().await, 1).await;

    assert_eq!(attempt["result"]["score"], 100);
}

#[sqlx::test(migrations = false)]
async fn publication_preserves_text_order_and_keys(pool: PgPool) {
    let (_server, mut editor) = set_up_approved_draft(pool, 0).await;
    let mut sheet = build_sheet_draft(CLINICAL_TEXT);
    let entry = json!({ "citation": "A", "sourceLabel": "B", "url": "https://example.org" });
    sheet["bibliography"].as_array_mut().unwrap().push(entry);
    editor.save_and_approve("sheet", sheet).await;
    editor.save_and_approve("synthesis", build_quiz_draft(&["Z", CLINICAL_TEXT, "A"])).await;
    let expected_contents = editor.draft["contents"].clone();

    editor.post_action("publish").await.expect_success();

    assert_eq!(editor.fetch_draft().await["contents"], expected_contents);
}

#[sqlx::test(migrations = false)]
async fn approved_draft_is_invisible_by_list_and_by_id(pool: PgPool) {
    let (server, editor) = set_up_approved_draft(pool, 0).await;

    assert_theme_is_hidden(&server, &editor).await;
}

#[sqlx::test(migrations = false)]
async fn future_week_is_invisible_by_list_and_by_id(pool: PgPool) {
    let (server, editor) = set_up_published_theme(pool, 1).await;

    assert_theme_is_hidden(&server, &editor).await;
}

#[sqlx::test(migrations = false)]
async fn any_unapproved_part_blocks_publishing(pool: PgPool) {
    let (_server, mut editor) = set_up_approved_draft(pool, 0).await;

    for part in ["synthesis", "practical", "sheet"] {
        editor.set_approval(part, false).await.expect_success();
        editor.post_action("publish").await.assert_error(409, "publish_blocked");
        editor.set_approval(part, true).await.expect_success();
    }
}

#[sqlx::test(migrations = false)]
async fn unseen_edit_cannot_be_published_even_if_approved(pool: PgPool) {
    let (server, mut editor) = set_up_approved_draft(pool, 0).await;
    let mut other_editor = editor.open_as_other_trainer(&server).await;
    other_editor.save_and_approve("sheet", build_sheet_draft("Unseen")).await;

    editor.post_action("publish").await.assert_error(409, "edit_conflict");
}

#[sqlx::test(migrations = false)]
async fn theme_cannot_be_published_in_an_unseen_week(pool: PgPool) {
    let (server, mut editor) = set_up_approved_draft(pool, 1).await;
    let mut other_editor = editor.open_as_other_trainer(&server).await;
    other_editor.update_details(build_details(0)).await.expect_success();

    editor.post_action("publish").await.assert_error(409, "edit_conflict");
}

#[sqlx::test(migrations = false)]
async fn concurrent_requests_publish_once(pool: PgPool) {
    let (server, mut editor) = set_up_approved_draft(pool, 0).await;
    let mut other_editor = editor.open_as_other_trainer(&server).await;

    tokio::join!(editor.post_action("publish"), other_editor.post_action("publish"));

    assert_eq!(list_part_versions(&server).await, [1, 1, 1]);
}
