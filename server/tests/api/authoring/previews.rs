use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::support::*;

const CORRECT_KEY: Uuid = Uuid::from_u128(0);

async fn preview_answer(editor: &TestEditor, content: Value, selections: Value) -> TestResponse {
    let body = json!({ "content": content, "selections": selections });
    editor.trainer.post("/staff/previews/answer", body).await
}

async fn preview_import(editor: &TestEditor, text: &str) -> Value {
    editor.trainer.post("/staff/question-imports", json!({ "text": text })).await.expect_success()
}

#[sqlx::test(migrations = false)]
async fn answer_preview_scores_against_the_whole_quiz(pool: PgPool) {
    let (_server, editor) = set_up_empty_draft(pool).await;
    let quiz = build_quiz_draft(&["Q1", "Q2", "Q3", "Q4"]);

    let answer =
        preview_answer(&editor, quiz, json!([[CORRECT_KEY], [], [CORRECT_KEY]])).await.body;

    assert_eq!(answer["feedback"]["outcome"], "correct");
    assert_eq!((&answer["runningScore"], &answer["scoreGain"]), (&json!(50), &json!(25)));
}

#[sqlx::test(migrations = false)]
async fn answer_preview_of_a_quiz_without_points_scores_zero(pool: PgPool) {
    let (_server, editor) = set_up_empty_draft(pool).await;
    let mut quiz = build_quiz_draft(&["Q1"]);
    quiz["questions"][0]["points"] = json!(0);

    let response = preview_answer(&editor, quiz, json!([[CORRECT_KEY]])).await;

    assert_eq!(response.body["runningScore"], 0);
}

#[sqlx::test(migrations = false)]
async fn answer_preview_rejects_impossible_selections(pool: PgPool) {
    let (_server, editor) = set_up_empty_draft(pool).await;

    for selections in [json!([]), json!([[]]), json!([[Uuid::max()]]), json!([[], [CORRECT_KEY]])] {
        let response = preview_answer(&editor, build_quiz_draft(&["Q1"]), selections).await;
        response.assert_error(422, "validation_failed");
    }
}

#[sqlx::test(migrations = false)]
async fn sheet_preview_renders_the_markdown_dialect(pool: PgPool) {
    let (_server, editor) = set_up_empty_draft(pool).await;
    let body = json!({ "bodyMarkdown": "**CrCl** <30" });

    let preview = editor.trainer.post("/staff/previews/sheet", body).await.expect_success();

    assert_eq!(preview.get_string("bodyHtml").trim(), "<p><strong>CrCl</strong> &lt;30</p>");
}

#[sqlx::test(migrations = false)]
async fn imported_questions_can_be_saved_and_approved_unchanged(pool: PgPool) {
    let (_server, mut editor) = set_up_empty_draft(pool).await;
    let text = "Which dose?\r\na) 5 mg\r\nb) 50 mg\r\nAnswer: a\r\nExplanation: Usual dose.";
    let quiz = json!({ "questions": preview_import(&editor, text).await["questions"] });

    editor.save_and_approve("synthesis", quiz.clone()).await;

    assert_eq!(editor.draft["contents"]["synthesis"], quiz);
}

#[sqlx::test(migrations = false)]
async fn import_error_names_its_line_and_returns_no_question(pool: PgPool) {
    let (_server, editor) = set_up_empty_draft(pool).await;
    let text = "\n\n1. First?\nA. Yes\nB. No\nANSWER: A\n\n2. Second?\nA. Yes\nB. No\nANSWER: D";

    let import = preview_import(&editor, text).await;

    let error =
        json!({ "lineNumber": 11, "lineExcerpt": "ANSWER: D", "cause": "answer_out_of_range" });
    assert_eq!(import, json!({ "questions": [], "error": error }));
}

#[sqlx::test(migrations = false)]
async fn import_error_shortens_a_long_line(pool: PgPool) {
    let (_server, editor) = set_up_empty_draft(pool).await;

    let import = preview_import(&editor, &"µ".repeat(61)).await;

    assert_eq!(import["error"]["lineExcerpt"], "µ".repeat(60) + "…");
}

#[sqlx::test(migrations = false)]
async fn import_rejects_text_that_a_draft_cannot_hold(pool: PgPool) {
    let (_server, editor) = set_up_empty_draft(pool).await;
    let template = "<stem>\nA. <option>\nB. No\nANSWER: A\nEXPLANATION: <explanation>";

    for (field, length) in [("stem", 1001), ("option", 301), ("explanation", 2001)] {
        let text = template.replace(&format!("<{field}>"), &"x".repeat(length));
        let import = preview_import(&editor, &text).await;
        assert_eq!(import["error"]["cause"], format!("{field}_too_long"));
    }
}
