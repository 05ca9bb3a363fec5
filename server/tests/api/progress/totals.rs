use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

async fn get_progress(learner: &TestUser) -> Value {
    learner.get("/progress").await.expect_success()
}

#[sqlx::test(migrations = false)]
async fn means_are_null_until_an_attempt_is_finished(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    learner.answer_quiz(theme.quiz_id, 1).await;

    let progress = get_progress(&learner).await;

    assert_eq!(progress.get("averageScore"), Some(&Value::Null));
    assert_eq!(progress.get("improvementRate"), Some(&Value::Null));
}

#[sqlx::test(migrations = false)]
async fn totals_use_the_best_score_of_each_quiz(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(4)).await;
    for correct_count in [2, 3, 1] {
        learner.complete_quiz(theme.quiz_id, correct_count).await;
    }
    learner.complete_quiz(theme.practical_quiz_id, 0).await;

    let expected_progress = json!({
        "cumulativeScore": 75,
        "averageScore": 38,
        "improvementRate": 50,
        "quizCount": 2,
        "retakenCount": 1,
        "validatedCount": 1,
        "validationThreshold": 70,
        "attemptCount": 4,
    });
    assert_eq!(get_progress(&learner).await, expected_progress);
}

#[sqlx::test(migrations = false)]
async fn score_of_exactly_70_is_not_validated(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(10)).await;

    learner.complete_quiz(theme.quiz_id, 7).await;

    assert_eq!(get_progress(&learner).await["validatedCount"], 0);
}

#[sqlx::test(migrations = false)]
async fn score_of_a_withdrawn_theme_still_counts(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    learner.complete_quiz(theme.quiz_id, 1).await;

    server.withdraw_themes().await;

    assert_eq!(get_progress(&learner).await["cumulativeScore"], 100);
}
