use futures_util::future::join_all;
use posolo_server::jobs::Job;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

/// A quiz of two questions, finished by one peer per entry of `correct_counts`.
async fn set_up_peers(pool: PgPool, correct_counts: &[usize]) -> (TestServer, TestTheme, TestUser) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(2)).await;
    join_all(correct_counts.iter().map(async |&correct_count| {
        let peer = server.create_user(AccountKind::Subscriber).await;
        peer.complete_quiz(theme.quiz_id, correct_count).await;
    }))
    .await;
    (server, theme, learner)
}

async fn get_statistics(user: &TestUser, theme: &TestTheme) -> Value {
    user.get(format!("/quizzes/{}/stats", theme.quiz_id)).await.expect_success()
}

#[sqlx::test(migrations = false)]
async fn four_learners_yield_neither_buckets_nor_rank(pool: PgPool) {
    let (_server, theme, learner) = set_up_peers(pool, &[0, 1, 2]).await;
    learner.complete_quiz(theme.quiz_id, 1).await;

    let expected = json!({ "learnerCount": 4, "buckets": null, "rank": null });
    assert_eq!(get_statistics(&learner, &theme).await, expected);
}

#[sqlx::test(migrations = false)]
async fn buckets_count_each_learners_best_score_once(pool: PgPool) {
    let (_server, theme, learner) = set_up_peers(pool, &[0, 1, 1, 2]).await;
    for correct_count in [0, 2, 1] {
        learner.complete_quiz(theme.quiz_id, correct_count).await;
    }

    assert_eq!(
        get_statistics(&learner, &theme).await["buckets"],
        json!([1, 0, 0, 0, 0, 2, 0, 0, 0, 2])
    );
}

#[sqlx::test(migrations = false)]
async fn percentile_is_the_share_of_other_learners_at_or_below(pool: PgPool) {
    let (_server, theme, learner) = set_up_peers(pool, &[0, 1, 1, 2]).await;
    learner.complete_quiz(theme.quiz_id, 1).await;

    let expected_rank = json!({ "bestScore": 50, "bucketIndex": 5, "percentile": 75 });
    assert_eq!(get_statistics(&learner, &theme).await["rank"], expected_rank);
}

#[sqlx::test(migrations = false)]
async fn unfinished_attempt_is_not_counted(pool: PgPool) {
    let (_server, theme, learner) = set_up_peers(pool, &[]).await;
    learner.answer_quiz(theme.quiz_id, 2).await;

    assert_eq!(get_statistics(&learner, &theme).await["learnerCount"], 0);
}

#[sqlx::test(migrations = false)]
async fn staff_attempt_is_not_counted(pool: PgPool) {
    let (server, theme, learner) = set_up_peers(pool, &[]).await;
    server.create_user(AccountKind::Trainer).await.complete_quiz(theme.quiz_id, 2).await;

    assert_eq!(get_statistics(&learner, &theme).await["learnerCount"], 0);
}

#[sqlx::test(migrations = false)]
async fn staff_are_ranked_against_all_learners(pool: PgPool) {
    let (server, theme, _) = set_up_peers(pool, &[0, 1, 2, 2, 2]).await;
    let trainer = server.create_user(AccountKind::Trainer).await;
    trainer.complete_quiz(theme.quiz_id, 1).await;

    assert_eq!(get_statistics(&trainer, &theme).await["rank"]["percentile"], 40);
}

#[sqlx::test(migrations = false)]
async fn reconciliation_restores_corrupted_counters(pool: PgPool) {
    let (server, theme, learner) = set_up_peers(pool, &[0, 1, 1, 2, 2]).await;
    let expected = get_statistics(&learner, &theme).await;
    server
        .execute_sql("UPDATE score_counts SET score = 20, learner_count = 9 WHERE score = 50")
        .await;

    Job::ReconcileStatistics.run(&server.state).await.unwrap();

    assert_eq!(get_statistics(&learner, &theme).await, expected);
}
