use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixtures::QuizScenario;
use crate::support::*;

/// One `[earlier option texts, current option texts]` per changed question.
async fn list_changes(scenario: &QuizScenario) -> Value {
    let notice = scenario.get_notice().await.expect_success();
    notice
        .get_array("changedQuestions")
        .iter()
        .map(|change| json!([change["earlierOptionTexts"], change["currentAnswer"]["optionTexts"]]))
        .collect()
}

#[sqlx::test(migrations = false)]
async fn different_correct_option_is_a_change(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;

    scenario.invert_answer_key().await;

    assert_eq!(list_changes(&scenario).await, json!([[["correct"], ["wrong"]]]));
}

#[sqlx::test(migrations = false)]
async fn edited_text_of_a_correct_option_is_a_change(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;

    scenario.revise_answer_text("10 mg").await;

    assert_eq!(list_changes(&scenario).await, json!([[["correct"], ["10 mg"]]]));
}

#[sqlx::test(migrations = false)]
async fn additional_correct_option_is_a_change(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;

    scenario
        .revise_question(|question| {
            question.multiple = true;
            question.options[1].correct = true;
        })
        .await;

    assert_eq!(list_changes(&scenario).await, json!([[["correct"], ["correct", "wrong"]]]));
}

#[sqlx::test(migrations = false)]
async fn edits_outside_the_correct_options_are_not_a_change(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;

    scenario
        .revise_question(|question| {
            question.explanation = "Clearer explanation".to_owned();
            question.options[1].text = "Another distractor".to_owned();
            question.options.reverse();
        })
        .await;

    assert_eq!(list_changes(&scenario).await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn successive_revisions_yield_one_change_to_the_current_answer(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;

    scenario.revise_answer_text("10 mg").await;
    scenario.revise_answer_text("20 mg").await;

    assert_eq!(list_changes(&scenario).await, json!([[["correct"], ["20 mg"]]]));
}

#[sqlx::test(migrations = false)]
async fn change_reverted_before_the_learner_saw_it_is_not_listed(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;
    scenario.revise_answer_text("10 mg").await;

    scenario.revise_answer_text("correct").await;

    assert_eq!(list_changes(&scenario).await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn change_reverted_after_the_learner_read_it_is_a_change(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;
    scenario.revise_answer_text("10 mg").await;
    scenario.read_notice().await;

    scenario.revise_answer_text("correct").await;

    assert_eq!(list_changes(&scenario).await, json!([[["10 mg"], ["correct"]]]));
}

#[sqlx::test(migrations = false)]
async fn removed_question_is_listed_without_a_current_answer(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;

    scenario.replace_question().await;

    assert_eq!(list_changes(&scenario).await, json!([[["correct"], null]]));
}

#[sqlx::test(migrations = false)]
async fn unanswered_question_is_not_listed(pool: PgPool) {
    let scenario = QuizScenario::new(pool).await;
    scenario.learner.complete_quiz(scenario.theme.practical_quiz_id, 1).await;
    scenario.learner.start_attempt(scenario.theme.quiz_id).await;

    scenario.revise_answer_text("10 mg").await;
    scenario.read_notice().await;
    scenario.revise_answer_text("20 mg").await;

    assert_eq!(list_changes(&scenario).await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn lapsed_learner_sees_changes(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;
    scenario.server.execute_sql("UPDATE subscriptions SET state = 'expired'").await;

    scenario.revise_answer_text("10 mg").await;

    assert_eq!(list_changes(&scenario).await, json!([[["correct"], ["10 mg"]]]));
}
