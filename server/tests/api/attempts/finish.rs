use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test(migrations = false)]
async fn finish_returns_the_score(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(3)).await;

    assert_eq!(learner.complete_quiz(theme.quiz_id, 2).await["result"]["score"], 67);
}

#[sqlx::test(migrations = false)]
async fn finish_returns_409_when_questions_are_unanswered(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    let attempt = learner.start_attempt(theme.quiz_id).await;

    learner.finish_attempt(&attempt).await.assert_error(409, "attempt_incomplete");
}

#[sqlx::test(migrations = false)]
async fn repeated_finish_returns_the_original_response(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(2)).await;
    let attempt = learner.complete_quiz(theme.quiz_id, 1).await;
    learner.complete_quiz(theme.quiz_id, 2).await;

    assert_eq!(learner.finish_attempt(&attempt).await.body, attempt);
}

#[sqlx::test(migrations = false)]
async fn concurrent_finishes_count_the_attempt_once(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    let attempt = learner.answer_quiz(theme.quiz_id, 1).await;

    join_all((0..4).map(async |_| learner.finish_attempt(&attempt).await.expect_success())).await;

    assert_eq!(learner.get(format!("/quizzes/{}", theme.quiz_id)).await.body["attemptCount"], 1);
}

#[sqlx::test(migrations = false)]
async fn result_reports_the_previous_best_score(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(2)).await;
    learner.complete_quiz(theme.quiz_id, 1).await;

    assert_eq!(learner.complete_quiz(theme.quiz_id, 2).await["result"]["previousBestScore"], 50);
}

#[sqlx::test(migrations = false)]
async fn open_attempt_finishes_on_its_own_version(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    let attempt = learner.start_attempt(theme.quiz_id).await;
    let revision = ThemeFixture { questions: build_questions(4), ..Default::default() };
    server.revise_theme(&theme, revision, "Three more questions").await;

    learner.answer_question(&attempt, 0, &["correct"]).await.expect_success();

    assert_eq!(learner.finish_attempt(&attempt).await.body["result"]["score"], 100);
}

#[sqlx::test(migrations = false)]
async fn best_score_spans_quiz_versions(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    learner.complete_quiz(theme.quiz_id, 1).await;
    server.revise_theme(&theme, ThemeFixture::default(), "New questions").await;

    learner.complete_quiz(theme.quiz_id, 0).await;

    assert_eq!(learner.get(format!("/quizzes/{}", theme.quiz_id)).await.body["bestScore"], 100);
}

#[sqlx::test(migrations = false)]
async fn result_of_a_withdrawn_theme_has_a_score_but_no_questions(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    let attempt = learner.complete_quiz(theme.quiz_id, 1).await;
    server.withdraw_themes().await;

    let body = learner.get_attempt(&attempt).await.expect_success();

    assert_eq!(
        json!([body["withdrawn"], body["result"]["score"], body["questions"], body["answers"]]),
        json!([true, 100, [], []]),
    );
}

#[sqlx::test(migrations = false)]
async fn database_refuses_an_inconsistent_result(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool.clone(), build_questions(1)).await;
    learner.complete_quiz(theme.quiz_id, 1).await;

    for statement in [
        "UPDATE attempts SET score = 101",
        "UPDATE attempts SET score = NULL",
        "UPDATE attempts SET answered_question_ids = ARRAY[gen_random_uuid()]",
        "UPDATE attempts SET question_ids = question_ids || gen_random_uuid()",
    ] {
        let error = sqlx::query(statement).execute(&pool).await.unwrap_err();
        assert!(error.as_database_error().unwrap().is_check_violation(), "{statement}");
    }
}
