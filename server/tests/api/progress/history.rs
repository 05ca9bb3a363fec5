use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

async fn get_history(learner: &TestUser) -> Value {
    learner.get("/progress/history").await.expect_success()
}

/// Adds `copy_count` copies of each attempt, with a score of 0, all finished one day before it.
async fn insert_earlier_attempts(server: &TestServer, copy_count: i32) {
    sqlx::query(
        "INSERT INTO attempts (id, user_id, quiz_id, quiz_version_id, question_ids,
                               answered_question_ids, finished_at, attempt_number, score)
         SELECT gen_random_uuid(), user_id, quiz_id, quiz_version_id, question_ids, question_ids,
                finished_at - interval '1 day', attempt_number + copy_number, 0
         FROM attempts, generate_series(1, $1) AS copy_number",
    )
    .bind(copy_count)
    .execute(&server.state.pool)
    .await
    .unwrap();
}

#[sqlx::test(migrations = false)]
async fn entry_describes_a_finished_attempt(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(4)).await;

    let attempt = learner.complete_quiz(theme.quiz_id, 3).await;

    let expected_entries = json!([{
        "attemptId": attempt["id"],
        "themeId": theme.id,
        "themeTitle": "Anticoagulants",
        "themeCategory": "drugClass",
        "quizKind": "synthesis",
        "score": 75,
        "validated": true,
        "finishedAt": attempt["result"]["finishedAt"],
    }]);
    assert_eq!(get_history(&learner).await["items"], expected_entries);
}

#[sqlx::test(migrations = false)]
async fn history_lists_the_newest_attempt_first(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(2)).await;
    for correct_count in [1, 2, 0] {
        learner.complete_quiz(theme.quiz_id, correct_count).await;
    }

    assert_eq!(get_history(&learner).await.collect_field("items", "score"), [0, 100, 50]);
}

#[sqlx::test(migrations = false)]
async fn history_excludes_an_open_attempt(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;

    learner.answer_quiz(theme.quiz_id, 1).await;

    assert_eq!(get_history(&learner).await["items"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn history_keeps_attempts_at_a_withdrawn_theme(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    learner.complete_quiz(theme.quiz_id, 1).await;

    server.withdraw_themes().await;

    assert_eq!(get_history(&learner).await.collect_field("items", "score"), [100]);
}

#[sqlx::test(migrations = false)]
async fn cursor_continues_between_attempts_with_equal_timestamps(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    learner.complete_quiz(theme.quiz_id, 1).await;
    insert_earlier_attempts(&server, 22).await;
    let first_page = get_history(&learner).await;

    let path = format!("/progress/history?cursor={}", first_page.get_string("nextCursor"));
    let last_page = learner.get(path).await.expect_success();

    assert_eq!(last_page.get_array("items").len(), 3);
}

#[sqlx::test(migrations = false)]
async fn timeline_holds_the_last_1000_attempts_oldest_first(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    let newest_attempt = learner.complete_quiz(theme.quiz_id, 1).await;
    insert_earlier_attempts(&server, 1000).await;

    let timeline = learner.get("/progress/timeline").await.expect_success();

    assert_eq!(timeline.as_array().unwrap().len(), 1000);
    assert_eq!(timeline[999]["attemptId"], newest_attempt["id"]);
}
