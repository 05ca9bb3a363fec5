use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixtures::QuizScenario;

async fn get_answer_change(scenario: &QuizScenario, attempt: &Value) -> Value {
    let mut attempt = scenario.learner.get_attempt(attempt).await.expect_success();
    attempt["answers"][0]["feedback"]["answerChange"].take()
}

#[sqlx::test(migrations = false)]
async fn answer_review_gives_the_current_answer_of_a_changed_question(pool: PgPool) {
    let scenario = QuizScenario::new(pool).await;
    let attempt = scenario.complete_attempt("correct").await;

    scenario
        .revise_question(|question| {
            question.options[0].text = "10 mg".to_owned();
            question.explanation = "Lower dose".to_owned();
        })
        .await;

    let expected = json!({ "stem": "Q1", "optionTexts": ["10 mg"], "explanation": "Lower dose" });
    assert_eq!(get_answer_change(&scenario, &attempt).await["currentAnswer"], expected);
}

#[sqlx::test(migrations = false)]
async fn answer_review_marks_a_removed_question(pool: PgPool) {
    let scenario = QuizScenario::new(pool).await;
    let attempt = scenario.complete_attempt("correct").await;

    scenario.replace_question().await;

    assert_eq!(get_answer_change(&scenario, &attempt).await, json!({ "currentAnswer": null }));
}

#[sqlx::test(migrations = false)]
async fn answer_review_does_not_mark_a_reverted_change(pool: PgPool) {
    let scenario = QuizScenario::new(pool).await;
    let attempt = scenario.complete_attempt("correct").await;

    scenario.revise_answer_text("10 mg").await;
    scenario.revise_answer_text("correct").await;

    assert_eq!(get_answer_change(&scenario, &attempt).await, Value::Null);
}

#[sqlx::test(migrations = false)]
async fn feedback_in_an_open_attempt_gives_the_current_answer(pool: PgPool) {
    let scenario = QuizScenario::new(pool).await;
    let attempt = scenario.learner.start_attempt(scenario.theme.quiz_id).await;
    scenario.revise_answer_text("10 mg").await;

    let answer = scenario.learner.answer_question(&attempt, 0, &["correct"]).await.expect_success();

    let current_answer = &answer["feedback"]["answerChange"]["currentAnswer"];
    assert_eq!(current_answer["optionTexts"], json!(["10 mg"]));
}
