use sqlx::PgPool;

use super::support::*;

async fn withdraw_and_republish(editor: &mut TestEditor) {
    editor.post_action("withdraw").await.expect_success();
    editor.save_and_approve("synthesis", build_quiz_draft(&["Corrected"])).await;
    editor.post_action("publish").await.expect_success();
}

#[sqlx::test(migrations = false)]
async fn withdrawn_theme_is_invisible_by_list_and_by_id(pool: PgPool) {
    let (server, mut editor) = set_up_published_theme(pool, 0).await;

    editor.post_action("withdraw").await.expect_success();

    assert_theme_is_hidden(&server, &editor).await;
}

#[sqlx::test(migrations = false)]
async fn open_attempt_cannot_finish_during_a_withdrawal(pool: PgPool) {
    let (server, mut editor) = set_up_published_theme(pool, 0).await;
    let learner = server.create_user(AccountKind::Subscriber).await;
    let attempt = learner.answer_quiz(editor.fetch_synthesis_id().await, 1).await;

    editor.post_action("withdraw").await.expect_success();

    learner.finish_attempt(&attempt).await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn open_attempt_cannot_finish_after_republication(pool: PgPool) {
    let (server, mut editor) = set_up_published_theme(pool, 0).await;
    let learner = server.create_user(AccountKind::Subscriber).await;
    let attempt = learner.answer_quiz(editor.fetch_synthesis_id().await, 1).await;

    withdraw_and_republish(&mut editor).await;

    learner.finish_attempt(&attempt).await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn open_attempt_of_another_theme_is_unaffected(pool: PgPool) {
    let (server, mut editor) = set_up_published_theme(pool, -1).await;
    let other_theme = server.publish_theme(ThemeFixture::default()).await;
    let learner = server.create_user(AccountKind::Subscriber).await;
    let attempt = learner.answer_quiz(other_theme.quiz_id, 1).await;

    withdraw_and_republish(&mut editor).await;

    assert_eq!(learner.finish_attempt(&attempt).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn scores_survive_a_withdrawal(pool: PgPool) {
    let (server, mut editor) = set_up_published_theme(pool, 0).await;
    let learner = server.create_user(AccountKind::Subscriber).await;
    let attempt = learner.complete_quiz(editor.fetch_synthesis_id().await, 1).await;

    withdraw_and_republish(&mut editor).await;

    let theme = learner.get(editor.get_learner_path()).await.expect_success();
    assert_eq!(theme["quizzes"][0]["bestScore"], 100);
    assert_eq!(learner.get_attempt(&attempt).await.body["result"], attempt["result"]);
}

#[sqlx::test(migrations = false)]
async fn withdrawal_can_be_undone_without_a_change(pool: PgPool) {
    let (_server, mut editor) = set_up_published_theme(pool, 0).await;
    editor.post_action("withdraw").await.expect_success();

    let draft = editor.post_action("publish").await.expect_success();

    assert_eq!(draft["theme"]["status"], "published");
}

#[sqlx::test(migrations = false)]
async fn revision_does_not_end_an_unseen_withdrawal(pool: PgPool) {
    let (server, mut editor) = set_up_published_theme(pool, 0).await;
    editor.save_and_approve("sheet", build_sheet_draft("Revised")).await;
    let mut other_editor = editor.open_as_other_trainer(&server).await;
    other_editor.post_action("withdraw").await.expect_success();

    editor.post_action("publish").await.assert_error(409, "edit_conflict");
}

#[sqlx::test(migrations = false)]
async fn draft_cannot_be_withdrawn(pool: PgPool) {
    let (_server, mut editor) = set_up_empty_draft(pool).await;

    editor.post_action("withdraw").await.assert_error(409, "state_conflict");
}
