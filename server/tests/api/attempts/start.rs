use futures_util::future::join_all;
use posolo_server::jobs::Job;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const AGE_BY_23_HOURS: &str =
    "UPDATE attempts SET last_activity_at = last_activity_at - interval '23 hours'";
const AGE_BY_25_HOURS: &str =
    "UPDATE attempts SET last_activity_at = last_activity_at - interval '25 hours'";

#[sqlx::test(migrations = false)]
async fn new_attempt_exposes_no_answer_key(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;

    let attempt = learner.start_attempt(theme.quiz_id).await;

    let question = &attempt["questions"][0];
    let option_ids = question.collect_field("options", "id");
    let expected_question = json!({
        "id": question["id"], "stem": "Q1", "multiple": false,
        "options": [{ "id": option_ids[0], "text": "correct" }, { "id": option_ids[1], "text": "wrong" }],
    });
    assert_eq!((question, &attempt["answers"]), (&expected_question, &json!([])));
}

#[sqlx::test(migrations = false)]
async fn no_read_endpoint_exposes_the_key_of_an_unanswered_question(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(2)).await;
    let attempt = learner.start_attempt(theme.quiz_id).await;

    for path in [
        "/themes".to_owned(),
        format!("/themes/{}", theme.id),
        format!("/quizzes/{}", theme.quiz_id),
        format!("/quizzes/{}/stats", theme.quiz_id),
        format!("/attempts/{}", attempt.get_string("id")),
    ] {
        let body = learner.get(&path).await.expect_success().to_string();
        for marker in ["Explanation of", "correctOptionIds", "\"correct\":"] {
            assert!(!body.contains(marker), "{path} contains {marker}");
        }
    }
}

#[sqlx::test(migrations = false)]
async fn starting_again_resumes_with_the_same_order_and_feedback(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(10)).await;
    let mut attempt = learner.start_attempt(theme.quiz_id).await;
    attempt["answers"] =
        json!([learner.answer_question(&attempt, 0, &["wrong"]).await.expect_success()]);

    assert_eq!(learner.start_attempt(theme.quiz_id).await, attempt);
}

#[sqlx::test(migrations = false)]
async fn concurrent_starts_share_one_attempt(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(2)).await;

    let attempts = join_all((0..4).map(|_| learner.start_attempt(theme.quiz_id))).await;

    assert!(attempts.iter().all(|attempt| attempt["id"] == attempts[0]["id"]));
}

#[sqlx::test(migrations = false)]
async fn retake_shuffles_the_questions(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(15)).await;
    let first_attempt = learner.complete_quiz(theme.quiz_id, 0).await;

    let retake = learner.start_attempt(theme.quiz_id).await;

    assert_ne!(retake["questions"], first_attempt["questions"]);
}

#[sqlx::test(migrations = false)]
async fn retake_shows_no_feedback_from_an_earlier_attempt(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    learner.complete_quiz(theme.quiz_id, 1).await;

    assert_eq!(learner.start_attempt(theme.quiz_id).await["answers"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn idle_attempt_is_replaced_on_start(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    let idle_attempt = learner.start_attempt(theme.quiz_id).await;
    server.execute_sql(AGE_BY_25_HOURS).await;

    assert_ne!(learner.start_attempt(theme.quiz_id).await["id"], idle_attempt["id"]);
}

#[sqlx::test(migrations = false)]
async fn idle_attempt_accepts_no_answer(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    let attempt = learner.start_attempt(theme.quiz_id).await;
    server.execute_sql(AGE_BY_25_HOURS).await;

    learner.answer_question(&attempt, 0, &["correct"]).await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn answer_restarts_the_idle_timeout(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(2)).await;
    let attempt = learner.start_attempt(theme.quiz_id).await;
    server.execute_sql(AGE_BY_23_HOURS).await;
    learner.answer_question(&attempt, 0, &["correct"]).await.expect_success();
    server.execute_sql(AGE_BY_23_HOURS).await;

    assert_eq!(learner.start_attempt(theme.quiz_id).await["id"], attempt["id"]);
}

#[sqlx::test(migrations = false)]
async fn cleanup_job_deletes_only_idle_open_attempts(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    let finished_attempt = learner.complete_quiz(theme.quiz_id, 1).await;
    learner.start_attempt(theme.quiz_id).await;
    server.execute_sql(AGE_BY_25_HOURS).await;
    let active_attempt = learner.start_attempt(theme.practical_quiz_id).await;

    Job::DiscardIdleAttempts.run(&server.state).await.unwrap();

    let query = sqlx::query_scalar::<_, String>("SELECT id::text FROM attempts ORDER BY id");
    let remaining_ids = query.fetch_all(&server.state.pool).await.unwrap();
    assert_eq!(remaining_ids, [finished_attempt.get_string("id"), active_attempt.get_string("id")]);
}

#[sqlx::test(migrations = false)]
async fn another_users_attempt_is_not_found(pool: PgPool) {
    let (server, theme, owner) = set_up_quiz(pool, build_questions(1)).await;
    let attempt = owner.answer_quiz(theme.quiz_id, 1).await;
    let other_learner = server.create_user(AccountKind::Subscriber).await;

    other_learner.get_attempt(&attempt).await.assert_error(404, "not_found");
    other_learner.answer_question(&attempt, 0, &["correct"]).await.assert_error(404, "not_found");
    other_learner.finish_attempt(&attempt).await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn quiz_reports_the_question_count_of_the_open_attempt(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(3)).await;
    learner.start_attempt(theme.quiz_id).await;

    let revision = ThemeFixture { questions: build_questions(1), ..Default::default() };
    server.revise_theme(&theme, revision, "Fewer questions").await;

    assert_eq!(learner.get(format!("/quizzes/{}", theme.quiz_id)).await.body["questionCount"], 3);
}
