use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::support::*;

#[sqlx::test(migrations = false)]
async fn incomplete_quiz_is_saved(pool: PgPool) {
    let (_server, mut editor) = set_up_empty_draft(pool).await;
    let mut quiz = build_quiz_draft(&[""]);
    quiz["questions"][0]["options"] = json!([]);

    editor.save_part("practical", quiz.clone()).await.expect_success();

    assert_eq!(editor.fetch_draft().await["contents"]["practical"], quiz);
}

#[sqlx::test(migrations = false)]
async fn save_over_a_newer_edit_conflicts_and_changes_nothing(pool: PgPool) {
    let (server, mut editor) = set_up_empty_draft(pool).await;
    let mut other_editor = editor.open_as_other_trainer(&server).await;
    other_editor.save_part("sheet", build_sheet_draft("Theirs")).await.expect_success();

    let response = editor.save_part("sheet", build_sheet_draft("Mine")).await;

    response.assert_error(409, "edit_conflict");
    assert_eq!(editor.fetch_draft().await, other_editor.draft);
}

#[sqlx::test(migrations = false)]
async fn edits_to_different_parts_do_not_conflict(pool: PgPool) {
    let (server, mut editor) = set_up_empty_draft(pool).await;
    let mut other_editor = editor.open_as_other_trainer(&server).await;
    other_editor.save_part("sheet", build_sheet_draft("Theirs")).await.expect_success();

    let response = editor.save_part("synthesis", build_quiz_draft(&["Mine"])).await;

    assert_eq!(response.status, 200);
}

#[sqlx::test(migrations = false)]
async fn one_of_two_concurrent_saves_conflicts(pool: PgPool) {
    let (server, mut editor) = set_up_empty_draft(pool).await;
    let mut other_editor = editor.open_as_other_trainer(&server).await;

    let (first, second) = tokio::join!(
        editor.save_part("sheet", build_sheet_draft("Mine")),
        other_editor.save_part("sheet", build_sheet_draft("Theirs")),
    );

    assert!(matches!((first.status, second.status), (200, 409) | (409, 200)));
}

#[sqlx::test(migrations = false)]
async fn retried_save_returns_the_same_draft(pool: PgPool) {
    let (_server, mut editor) = set_up_empty_draft(pool).await;
    let initial_draft = editor.draft.clone();
    let saved_draft = editor.save_part("sheet", build_sheet_draft("Text")).await.expect_success();
    editor.draft = initial_draft;

    let response = editor.save_part("sheet", build_sheet_draft("Text")).await;

    assert_eq!(response.body, saved_draft);
}

#[sqlx::test(migrations = false)]
async fn quiz_outside_the_limits_is_rejected(pool: PgPool) {
    let (_server, mut editor) = set_up_empty_draft(pool).await;
    let invalid_values = [
        ("/questions", build_quiz_draft(&["Q"; 31])["questions"].take()),
        ("/questions/0/stem", json!("x".repeat(1001))),
        ("/questions/0/stem", json!("a\0b")),
        ("/questions/0/points", json!(-1)),
        ("/questions/0/points", json!(101)),
        ("/questions/0/options", build_option_drafts(&["wrong"; 11])),
        ("/questions/0/options/1/optionKey", json!(Uuid::nil())),
        ("/questions/1/questionKey", json!(Uuid::nil())),
    ];

    for (pointer, value) in invalid_values {
        let mut quiz = build_quiz_draft(&["Q1", "Q2"]);
        *quiz.pointer_mut(pointer).unwrap() = value;
        editor.save_part("synthesis", quiz).await.assert_error(422, "validation_failed");
    }
}

#[sqlx::test(migrations = false)]
async fn sheet_over_the_length_limit_is_rejected(pool: PgPool) {
    let (_server, mut editor) = set_up_empty_draft(pool).await;

    let response = editor.save_part("sheet", build_sheet_draft(&"[".repeat(20_001))).await;

    response.assert_error(422, "validation_failed");
}
