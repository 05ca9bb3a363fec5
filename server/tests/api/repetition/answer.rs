use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{revisions::fixtures::QuizScenario, support::*};

async fn set_up_due_question(pool: PgPool) -> (QuizScenario, Value) {
    let scenario = QuizScenario::with_wrong_answer(pool).await;
    scenario.server.advance_schedules(1).await;
    let question = scenario.learner.list_due_questions().await.remove(0);
    (scenario, question)
}

#[sqlx::test(migrations = false)]
async fn answer_returns_feedback(pool: PgPool) {
    let (scenario, question) = set_up_due_question(pool).await;

    let feedback = &scenario.learner.answer_due_question("wrong").await["feedback"];

    assert_eq!(feedback["outcome"], "incorrect");
    assert_eq!(feedback["correctOptionIds"], json!(find_option_ids(&question, &["correct"])));
}

#[sqlx::test(migrations = false)]
async fn four_correct_answers_remove_the_question(pool: PgPool) {
    let scenario = QuizScenario::with_wrong_answer(pool).await;

    let mut intervals = Vec::new();
    for day_count in [1, 3, 7, 21] {
        scenario.server.advance_schedules(day_count).await;
        intervals
            .push(scenario.learner.answer_due_question("correct").await["intervalDays"].take());
    }
    scenario.server.advance_schedules(365).await;

    assert_eq!(json!(intervals), json!([3, 7, 21, null]));
    assert_eq!(scenario.learner.count_due_questions().await, 0);
}

#[sqlx::test(migrations = false)]
async fn changed_answer_returns_after_one_day(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;
    scenario.revise_answer_text("10 mg").await;

    assert_eq!(scenario.learner.answer_due_question("10 mg").await["intervalDays"], 1);
}

#[sqlx::test(migrations = false)]
async fn concurrent_answers_advance_the_interval_once(pool: PgPool) {
    let (scenario, question) = set_up_due_question(pool).await;

    let intervals = join_all((0..4).map(async |_| {
        let response = scenario.learner.post_repetition_answer(&question, "correct").await;
        response.expect_success()["intervalDays"].take()
    }))
    .await;

    assert_eq!(intervals, [3; 4]);
}

#[sqlx::test(migrations = false)]
async fn second_answer_returns_the_response_to_the_first(pool: PgPool) {
    let (scenario, question) = set_up_due_question(pool).await;
    let original = scenario.learner.answer_due_question("wrong").await;

    let response = scenario.learner.post_repetition_answer(&question, "correct").await;

    assert_eq!(response.expect_success(), original);
}

#[sqlx::test(migrations = false)]
async fn retried_answer_at_the_last_interval_returns_the_original_response(pool: PgPool) {
    let (scenario, question) = set_up_due_question(pool).await;
    scenario.server.execute_sql("UPDATE repetition_items SET interval_days = 21").await;
    let original = scenario.learner.answer_due_question("correct").await;

    let response = scenario.learner.post_repetition_answer(&question, "correct").await;

    assert_eq!(response.expect_success(), original);
}

#[sqlx::test(migrations = false)]
async fn answer_changes_no_score_or_statistic(pool: PgPool) {
    let (QuizScenario { server, theme, learner, .. }, _) = set_up_due_question(pool).await;
    for _ in 0..4 {
        server.create_user(AccountKind::Subscriber).await.complete_quiz(theme.quiz_id, 1).await;
    }
    let trainer = server.create_user(AccountKind::Trainer).await;
    let read_figures = async || {
        [
            learner.get("/themes").await,
            learner.get(format!("/quizzes/{}/stats", theme.quiz_id)).await,
            trainer.get(format!("/staff/themes/{}/question-statistics", theme.id)).await,
        ]
        .map(TestResponse::expect_success)
    };
    let expected_figures = read_figures().await;

    learner.answer_due_question("correct").await;

    assert_eq!(read_figures().await, expected_figures);
}

#[sqlx::test(migrations = false)]
async fn question_that_the_learner_never_answered_returns_404(pool: PgPool) {
    let (scenario, question) = set_up_due_question(pool).await;
    let peer = scenario.server.create_user(AccountKind::Subscriber).await;
    peer.start_attempt(scenario.theme.quiz_id).await;

    peer.post_repetition_answer(&question, "correct").await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn question_that_is_not_yet_due_returns_404(pool: PgPool) {
    let scenario = QuizScenario::new(pool).await;
    let question = &scenario.complete_attempt("wrong").await["questions"][0];

    let response = scenario.learner.post_repetition_answer(question, "correct").await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn question_revised_after_the_batch_loaded_returns_404(pool: PgPool) {
    let (scenario, question) = set_up_due_question(pool).await;
    scenario.revise_answer_text("10 mg").await;

    let response = scenario.learner.post_repetition_answer(&question, "correct").await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn foreign_option_id_is_rejected_and_leaves_the_question_due(pool: PgPool) {
    let (scenario, question) = set_up_due_question(pool).await;
    let body = json!({ "questionId": question["id"], "optionIds": [Uuid::new_v4()] });

    let response = scenario.learner.post("/repetition/answers", body).await;

    response.assert_error(422, "validation_failed");
    assert_eq!(scenario.learner.count_due_questions().await, 1);
}

#[sqlx::test(migrations = false)]
async fn answer_requires_a_subscription(pool: PgPool) {
    let (scenario, question) = set_up_due_question(pool).await;
    scenario.server.execute_sql("UPDATE subscriptions SET state = 'expired'").await;

    let response = scenario.learner.post_repetition_answer(&question, "correct").await;

    response.assert_error(403, "subscription_required");
}
