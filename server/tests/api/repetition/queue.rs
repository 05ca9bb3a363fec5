use serde_json::json;
use sqlx::PgPool;

use crate::{revisions::fixtures::QuizScenario, support::*};

#[sqlx::test(migrations = false)]
async fn missed_question_is_not_due_on_the_same_day(pool: PgPool) {
    let scenario = QuizScenario::with_wrong_answer(pool).await;

    assert_eq!(scenario.learner.count_due_questions().await, 0);
}

#[sqlx::test(migrations = false)]
async fn only_missed_questions_are_due_after_one_day(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(3)).await;
    let attempt = learner.complete_quiz(theme.quiz_id, 2).await;

    server.advance_schedules(1).await;

    assert_eq!(learner.list_due_questions().await, attempt.get_array("questions")[2..]);
}

#[sqlx::test(migrations = false)]
async fn partly_right_answer_counts_as_missed(pool: PgPool) {
    let question = build_question("Q1", &["correct", "correct B", "wrong"]);
    let (server, theme, learner) = set_up_quiz(pool, vec![question]).await;
    learner.complete_quiz(theme.quiz_id, 1).await;

    server.advance_schedules(1).await;

    assert_eq!(learner.count_due_questions().await, 1);
}

#[sqlx::test(migrations = false)]
async fn correct_retake_keeps_the_schedule(pool: PgPool) {
    let scenario = QuizScenario::with_wrong_answer(pool).await;
    scenario.server.advance_schedules(1).await;

    scenario.complete_attempt("correct").await;

    assert_eq!(scenario.learner.count_due_questions().await, 1);
}

#[sqlx::test(migrations = false)]
async fn wrong_retake_resets_the_interval(pool: PgPool) {
    let scenario = QuizScenario::with_wrong_answer(pool).await;
    scenario.server.advance_schedules(1).await;
    scenario.learner.answer_due_question("correct").await;

    scenario.complete_attempt("wrong").await;
    scenario.server.advance_schedules(1).await;

    assert_eq!(scenario.learner.answer_due_question("correct").await["intervalDays"], 3);
}

#[sqlx::test(migrations = false)]
async fn batch_holds_at_most_ten_questions(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(11)).await;
    learner.complete_quiz(theme.quiz_id, 0).await;

    server.advance_schedules(1).await;

    assert_eq!(learner.count_due_questions().await, 11);
    assert_eq!(learner.list_due_questions().await.len(), 10);
}

#[sqlx::test(migrations = false)]
async fn batch_presents_the_current_version(pool: PgPool) {
    let scenario = QuizScenario::with_wrong_answer(pool).await;
    scenario.server.advance_schedules(1).await;

    scenario.revise_question(|question| question.stem = "Reworded".to_owned()).await;

    assert_eq!(scenario.learner.list_due_questions().await[0]["stem"], "Reworded");
}

#[sqlx::test(migrations = false)]
async fn removed_question_is_not_due(pool: PgPool) {
    let scenario = QuizScenario::with_wrong_answer(pool).await;
    scenario.server.advance_schedules(1).await;

    scenario.replace_question().await;

    assert_eq!(scenario.learner.count_due_questions().await, 0);
}

#[sqlx::test(migrations = false)]
async fn question_of_a_withdrawn_theme_is_not_due(pool: PgPool) {
    let scenario = QuizScenario::with_wrong_answer(pool).await;
    scenario.server.advance_schedules(1).await;

    scenario.server.withdraw_themes().await;

    assert_eq!(scenario.learner.count_due_questions().await, 0);
}

#[sqlx::test(migrations = false)]
async fn changed_answer_is_due_immediately_after_a_correct_answer(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;

    scenario.revise_answer_text("10 mg").await;

    let summary = scenario.learner.get("/repetition").await.expect_success();
    assert_eq!(summary, json!({ "dueCount": 1, "changedCount": 1 }));
}

#[sqlx::test(migrations = false)]
async fn changed_answer_overrides_a_running_interval(pool: PgPool) {
    let scenario = QuizScenario::with_wrong_answer(pool).await;

    scenario.revise_answer_text("10 mg").await;

    assert_eq!(scenario.learner.count_due_questions().await, 1);
}

#[sqlx::test(migrations = false)]
async fn changed_answer_is_due_after_an_attempt_finishes_on_the_earlier_version(pool: PgPool) {
    let scenario = QuizScenario::new(pool).await;
    scenario.learner.start_attempt(scenario.theme.quiz_id).await;
    scenario.revise_answer_text("10 mg").await;

    scenario.complete_attempt("correct").await;

    assert_eq!(scenario.learner.count_due_questions().await, 1);
}

#[sqlx::test(migrations = false)]
async fn reverted_change_is_not_due(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;
    scenario.revise_answer_text("10 mg").await;

    scenario.revise_answer_text("correct").await;

    assert_eq!(scenario.learner.count_due_questions().await, 0);
}

#[sqlx::test(migrations = false)]
async fn change_reverted_after_the_learner_answered_it_is_due(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;
    scenario.revise_answer_text("10 mg").await;
    scenario.learner.answer_due_question("10 mg").await;

    scenario.revise_answer_text("correct").await;

    assert_eq!(scenario.learner.count_due_questions().await, 1);
}

#[sqlx::test(migrations = false)]
async fn changed_answer_is_not_due_after_a_retake_of_the_current_version(pool: PgPool) {
    let scenario = QuizScenario::with_wrong_answer(pool).await;
    scenario.revise_answer_text("10 mg").await;

    scenario.complete_attempt("10 mg").await;

    assert_eq!(scenario.learner.count_due_questions().await, 0);
}

#[sqlx::test(migrations = false)]
async fn lapsed_learner_gets_the_count_but_no_batch(pool: PgPool) {
    let scenario = QuizScenario::with_wrong_answer(pool).await;
    scenario.server.advance_schedules(1).await;

    scenario.server.execute_sql("UPDATE subscriptions SET state = 'expired'").await;

    assert_eq!(scenario.learner.count_due_questions().await, 1);
    scenario.learner.get("/repetition/batch").await.assert_error(403, "subscription_required");
}

#[sqlx::test(migrations = false)]
async fn count_requires_verification(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let user = server.create_user(AccountKind::New).await;

    user.get("/repetition").await.assert_error(403, "verification_required");
}
