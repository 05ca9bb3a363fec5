use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::*;

/// Saves a quiz of one multiple-choice question and returns the draft's warnings.
async fn list_warnings(editor: &mut TestEditor, option_texts: &[&str]) -> Vec<Value> {
    let mut quiz = build_quiz_draft(&["Q1"]);
    quiz["questions"][0]["multiple"] = json!(true);
    quiz["questions"][0]["options"] = build_option_drafts(option_texts);
    editor.save_and_approve("synthesis", quiz).await;
    editor.draft["checklist"].collect_field("warnings", "problem")
}

#[sqlx::test(migrations = false)]
async fn new_theme_lists_what_each_part_lacks(pool: PgPool) {
    let (_server, editor) = set_up_empty_draft(pool).await;

    let expected_blockers = json!([
        { "part": "synthesis", "index": null, "problem": "no_questions" },
        { "part": "synthesis", "index": null, "problem": "not_approved" },
        { "part": "practical", "index": null, "problem": "no_questions" },
        { "part": "practical", "index": null, "problem": "not_approved" },
        { "part": "sheet", "index": null, "problem": "missing_body" },
        { "part": "sheet", "index": null, "problem": "no_bibliography" },
        { "part": "sheet", "index": null, "problem": "not_approved" },
    ]);
    assert_eq!(editor.draft["checklist"]["blockers"], expected_blockers);
}

#[sqlx::test(migrations = false)]
async fn each_question_defect_is_a_blocker_with_its_index(pool: PgPool) {
    let (_server, mut editor) = set_up_approved_draft(pool, 0).await;
    let defects = [
        ("stem", json!(" "), "missing_stem"),
        ("explanation", json!(""), "missing_explanation"),
        ("points", json!(0), "no_points"),
        ("options", build_option_drafts(&["correct"]), "too_few_options"),
        ("options", build_option_drafts(&["correct", ""]), "empty_option"),
        ("options", build_option_drafts(&["correct", "5 mg", "5\u{a0}mg"]), "duplicate_options"),
        ("options", build_option_drafts(&["wrong 1", "wrong 2"]), "no_correct_option"),
        ("options", build_option_drafts(&["correct 1", "correct 2"]), "several_correct_options"),
    ];

    for (field, value, problem) in defects {
        let mut quiz = build_quiz_draft(&["Q1", "Q2"]);
        quiz["questions"][1][field] = value;
        let draft = editor.save_part("synthesis", quiz).await.expect_success();

        let expected_blocker = json!({ "part": "synthesis", "index": 1, "problem": problem });
        assert_eq!(draft["checklist"]["blockers"][0], expected_blocker);
    }
}

#[sqlx::test(migrations = false)]
async fn each_bibliography_defect_is_a_blocker_with_its_index(pool: PgPool) {
    let (_server, mut editor) = set_up_approved_draft(pool, 0).await;
    let defects = [
        ("citation", "", "missing_citation"),
        ("sourceLabel", "", "missing_source_label"),
        ("url", "http://example.org", "invalid_url"),
        ("url", "https:example.org", "invalid_url"),
        ("url", "https://", "invalid_url"),
        ("url", "https://example.org/a b", "invalid_url"),
    ];

    for (field, value, problem) in defects {
        let mut sheet = build_sheet_draft("Text");
        sheet["bibliography"][0][field] = json!(value);
        let draft = editor.save_part("sheet", sheet).await.expect_success();

        let expected_blocker = json!({ "part": "sheet", "index": 0, "problem": problem });
        assert_eq!(draft["checklist"]["blockers"][0], expected_blocker, "{field}: {value}");
    }
}

#[sqlx::test(migrations = false)]
async fn selecting_every_option_for_two_thirds_of_the_points_is_a_warning(pool: PgPool) {
    let (_server, mut editor) = set_up_empty_draft(pool).await;

    let warnings = list_warnings(&mut editor, &["correct 1", "correct 2", "correct 3", "x"]).await;

    assert_eq!(warnings, ["select_all_rewarded"]);
}

#[sqlx::test(migrations = false)]
async fn selecting_every_option_for_half_of_the_points_is_accepted(pool: PgPool) {
    let (_server, mut editor) = set_up_empty_draft(pool).await;

    let warnings = list_warnings(&mut editor, &["correct 1", "correct 2", "wrong"]).await;

    assert_eq!(warnings, Vec::<Value>::new());
}

#[sqlx::test(migrations = false)]
async fn options_that_differ_by_case_are_a_warning(pool: PgPool) {
    let (_server, mut editor) = set_up_empty_draft(pool).await;

    let warnings = list_warnings(&mut editor, &["correct", "3 mIU", "3 MIU"]).await;

    assert_eq!(warnings, ["options_differ_by_case"]);
}

#[sqlx::test(migrations = false)]
async fn warning_does_not_block_publishing(pool: PgPool) {
    let (_server, mut editor) = set_up_approved_draft(pool, 0).await;
    let warnings = list_warnings(&mut editor, &["correct 1", "correct 2"]).await;

    let response = editor.post_action("publish").await;

    assert_eq!((warnings.len(), response.status), (1, 200));
}
