use futures_util::future::join_all;
use posolo_server::{attempts::counters::adjust_user_counts, jobs::Job};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::{revisions::fixtures::QuizScenario, support::*};

/// Four peers, who finish concurrently, select "correct".
async fn set_up_four_peers(pool: PgPool) -> QuizScenario {
    let scenario = QuizScenario::new(pool).await;
    join_all((0..4).map(async |_| {
        let peer = scenario.server.create_user(AccountKind::Subscriber).await;
        peer.complete_quiz(scenario.theme.quiz_id, 1).await;
    }))
    .await;
    scenario
}

/// As [`set_up_four_peers`], and the scenario's learner selects "wrong".
async fn set_up_five_learners(pool: PgPool) -> QuizScenario {
    let scenario = set_up_four_peers(pool).await;
    scenario.complete_attempt("wrong").await;
    scenario
}

fn build_five_learner_rates() -> Value {
    json!({ "learnerCount": 5, "percentages": [80, 20] })
}

/// The rates that a new subscriber sees after answering.
async fn get_peer_rates(scenario: &QuizScenario) -> Value {
    let user = scenario.server.create_user(AccountKind::Subscriber).await;
    let attempt = user.start_attempt(scenario.theme.quiz_id).await;
    let mut answer = user.answer_question(&attempt, 0, &["correct"]).await.expect_success();
    answer["feedback"]["peerRates"].take()
}

#[sqlx::test(migrations = false)]
async fn four_learners_yield_no_rates(pool: PgPool) {
    let scenario = set_up_four_peers(pool).await;

    assert_eq!(get_peer_rates(&scenario).await, Value::Null);
}

#[sqlx::test(migrations = false)]
async fn five_learners_yield_a_rate_per_option(pool: PgPool) {
    let scenario = set_up_five_learners(pool).await;

    assert_eq!(get_peer_rates(&scenario).await, build_five_learner_rates());
}

#[sqlx::test(migrations = false)]
async fn answer_review_includes_rates(pool: PgPool) {
    let scenario = set_up_four_peers(pool).await;
    let attempt = scenario.complete_attempt("wrong").await;

    let review = scenario.learner.get_attempt(&attempt).await.expect_success();

    assert_eq!(review["answers"][0]["feedback"]["peerRates"], build_five_learner_rates());
}

#[sqlx::test(migrations = false)]
async fn retake_is_not_counted(pool: PgPool) {
    let scenario = set_up_five_learners(pool).await;

    scenario.complete_attempt("correct").await;

    assert_eq!(get_peer_rates(&scenario).await, build_five_learner_rates());
}

#[sqlx::test(migrations = false)]
async fn staff_selection_is_not_counted(pool: PgPool) {
    let scenario = set_up_five_learners(pool).await;
    let trainer = scenario.server.create_user(AccountKind::Trainer).await;

    trainer.complete_quiz(scenario.theme.quiz_id, 0).await;

    assert_eq!(get_peer_rates(&scenario).await, build_five_learner_rates());
}

#[sqlx::test(migrations = false)]
async fn rates_persist_when_a_revision_keeps_the_wording(pool: PgPool) {
    let scenario = set_up_five_learners(pool).await;

    scenario.revise_question(|question| question.explanation = "Clearer".to_owned()).await;

    assert_eq!(get_peer_rates(&scenario).await, build_five_learner_rates());
}

#[sqlx::test(migrations = false)]
async fn rates_restart_when_an_option_text_changes(pool: PgPool) {
    let scenario = set_up_five_learners(pool).await;

    scenario.revise_question(|question| question.options[1].text = "50 mg".to_owned()).await;

    assert_eq!(get_peer_rates(&scenario).await, Value::Null);
}

#[sqlx::test(migrations = false)]
async fn adjust_user_counts_removes_only_the_first_attempt(pool: PgPool) {
    let scenario = set_up_five_learners(pool).await;
    let peer = scenario.server.create_user(AccountKind::Subscriber).await;
    peer.complete_quiz(scenario.theme.quiz_id, 0).await;
    peer.complete_quiz(scenario.theme.quiz_id, 1).await;

    let mut transaction = scenario.server.state.pool.begin().await.unwrap();
    adjust_user_counts(&mut transaction, peer.id, -1).await.unwrap();
    transaction.commit().await.unwrap();

    assert_eq!(get_peer_rates(&scenario).await, build_five_learner_rates());
}

#[sqlx::test(migrations = false)]
async fn reconciliation_restores_corrupted_selection_counts(pool: PgPool) {
    let scenario = set_up_five_learners(pool).await;
    scenario.complete_attempt("correct").await;
    scenario.server.execute_sql("UPDATE selection_counts SET learner_count = 9").await;

    Job::ReconcileStatistics.run(&scenario.server.state).await.unwrap();

    assert_eq!(get_peer_rates(&scenario).await, build_five_learner_rates());
}
