use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::*;

/// Publishes version 2 of the synthesis quiz, in which the option "wrong" is the correct one.
async fn publish_inverted_answer(editor: &mut TestEditor) {
    let mut quiz = build_quiz_draft(&["Revised"]);
    quiz["questions"][0]["options"][0]["correct"] = json!(false);
    quiz["questions"][0]["options"][1]["correct"] = json!(true);
    editor.save_and_approve("synthesis", quiz).await;
    editor.post_action("publish").await.expect_success();
}

async fn list_learner_stems(server: &TestServer, editor: &TestEditor) -> Vec<Value> {
    let learner = server.create_user(AccountKind::Subscriber).await;
    let attempt = learner.start_attempt(editor.fetch_synthesis_id().await).await;
    attempt.collect_field("questions", "stem")
}

#[sqlx::test(migrations = false)]
async fn learners_keep_the_published_version_during_a_revision(pool: PgPool) {
    let (server, mut editor) = set_up_published_theme(pool, 0).await;

    editor.save_and_approve("synthesis", build_quiz_draft(&["Revised"])).await;

    assert_eq!(editor.draft["theme"]["status"], "revising");
    assert_eq!(list_learner_stems(&server, &editor).await, ["Original"]);
}

#[sqlx::test(migrations = false)]
async fn new_attempt_uses_version_2(pool: PgPool) {
    let (server, mut editor) = set_up_published_theme(pool, 0).await;

    publish_inverted_answer(&mut editor).await;

    assert_eq!(list_learner_stems(&server, &editor).await, ["Revised"]);
}

#[sqlx::test(migrations = false)]
async fn open_attempt_finishes_on_version_1_after_version_2_is_published(pool: PgPool) {
    let (server, mut editor) = set_up_published_theme(pool, 0).await;
    let learner = server.create_user(AccountKind::Subscriber).await;
    let attempt = learner.start_attempt(editor.fetch_synthesis_id().await).await;

    publish_inverted_answer(&mut editor).await;
    learner.answer_question(&attempt, 0, &["correct"]).await.expect_success();

    assert_eq!(learner.finish_attempt(&attempt).await.body["result"]["score"], 100);
}

#[sqlx::test(migrations = false)]
async fn finished_attempt_keeps_its_score_and_questions(pool: PgPool) {
    let (server, mut editor) = set_up_published_theme(pool, 0).await;
    let learner = server.create_user(AccountKind::Subscriber).await;
    let attempt = learner.complete_quiz(editor.fetch_synthesis_id().await, 1).await;

    publish_inverted_answer(&mut editor).await;

    let review = learner.get_attempt(&attempt).await.expect_success();
    assert_eq!(review["result"], attempt["result"]);
    assert_eq!(review["questions"], attempt["questions"]);
}

#[sqlx::test(migrations = false)]
async fn revision_publishes_only_the_changed_part(pool: PgPool) {
    let (server, mut editor) = set_up_published_theme(pool, 0).await;

    publish_inverted_answer(&mut editor).await;

    assert_eq!(list_part_versions(&server).await, [2, 1, 1]);
}

#[sqlx::test(migrations = false)]
async fn revision_requires_a_change_note(pool: PgPool) {
    let (_server, mut editor) = set_up_published_theme(pool, 0).await;
    editor.save_and_approve("sheet", build_sheet_draft("Revised")).await;

    for change_note in [json!(null), json!("  ")] {
        let body = json!({ "digest": editor.draft["digest"], "changeNote": change_note });
        let response = editor.trainer.post(format!("{}/publish", editor.path), body).await;
        assert_eq!(response.body.collect_field("fieldErrors", "field"), ["changeNote"]);
    }
}

#[sqlx::test(migrations = false)]
async fn revision_requires_a_new_approval(pool: PgPool) {
    let (_server, mut editor) = set_up_published_theme(pool, 0).await;
    editor.save_part("sheet", build_sheet_draft("Revised")).await.expect_success();

    editor.post_action("publish").await.assert_error(409, "publish_blocked");
}

#[sqlx::test(migrations = false)]
async fn unchanged_theme_cannot_be_published_again(pool: PgPool) {
    let (_server, mut editor) = set_up_published_theme(pool, 0).await;

    editor.post_action("publish").await.assert_error(409, "publish_blocked");
}

#[sqlx::test(migrations = false)]
async fn undoing_the_only_edit_ends_the_revision(pool: PgPool) {
    let (_server, mut editor) = set_up_published_theme(pool, 0).await;
    editor.save_part("sheet", build_sheet_draft("Revised")).await.expect_success();

    editor.save_part("sheet", build_sheet_draft("Original")).await.expect_success();

    assert_eq!(editor.draft["theme"]["status"], "published");
}

#[sqlx::test(migrations = false)]
async fn discarding_restores_the_published_content(pool: PgPool) {
    let (_server, mut editor) = set_up_published_theme(pool, 0).await;
    let published_draft = editor.draft.clone();
    editor.save_part("sheet", build_sheet_draft("Revised")).await.expect_success();

    assert_eq!(editor.post_action("discard").await.body, published_draft);
}

#[sqlx::test(migrations = false)]
async fn unseen_edit_cannot_be_discarded(pool: PgPool) {
    let (server, mut editor) = set_up_published_theme(pool, 0).await;
    let mut other_editor = editor.open_as_other_trainer(&server).await;
    other_editor.save_part("sheet", build_sheet_draft("Unseen")).await.expect_success();

    editor.post_action("discard").await.assert_error(409, "edit_conflict");
}
