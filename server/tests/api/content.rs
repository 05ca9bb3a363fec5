use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

async fn publish_weeks(server: &TestServer, week_offsets: impl IntoIterator<Item = i64>) {
    for week_offset in week_offsets {
        let title = format!("Week {week_offset}");
        server.publish_theme(ThemeFixture { title, week_offset, ..Default::default() }).await;
    }
}

async fn get_listed_quiz(learner: &TestUser) -> Value {
    learner.get("/themes").await.expect_success()["items"][0]["quizzes"][0].take()
}

async fn assert_theme_is_invisible(learner: &TestUser, theme: &TestTheme) {
    let quiz_id = theme.quiz_id;
    assert_eq!(learner.get("/themes").await.body["items"], json!([]));
    learner.get(format!("/themes/{}", theme.id)).await.assert_error(404, "not_found");
    learner.get(format!("/quizzes/{quiz_id}")).await.assert_error(404, "not_found");
    learner.get(format!("/quizzes/{quiz_id}/stats")).await.assert_error(404, "not_found");
    learner.post("/attempts", json!({ "quizId": quiz_id })).await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn themes_are_listed_newest_first(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    publish_weeks(&server, [-1, 0, -2]).await;
    let learner = server.create_user(AccountKind::Subscriber).await;

    let page = learner.get("/themes").await.expect_success();

    assert_eq!(page.collect_field("items", "title"), ["Week 0", "Week -1", "Week -2"]);
}

#[sqlx::test(migrations = false)]
async fn only_this_weeks_theme_is_current(pool: PgPool) {
    let (server, _, learner) = set_up_quiz(pool, build_questions(1)).await;
    publish_weeks(&server, [-1]).await;

    let page = learner.get("/themes").await.expect_success();

    assert_eq!(page.collect_field("items", "isCurrentWeek"), [true, false]);
}

#[sqlx::test(migrations = false)]
async fn cursor_continues_after_the_first_page(pool: PgPool) {
    let (server, _, learner) = set_up_quiz(pool, build_questions(1)).await;
    publish_weeks(&server, -20..0).await;
    let first_page = learner.get("/themes").await.expect_success();

    let path = format!("/themes?cursor={}", first_page.get_string("nextCursor"));
    let last_page = learner.get(path).await.expect_success();

    assert_eq!(last_page.collect_field("items", "title"), ["Week -20"]);
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[sqlx::test(migrations = false)]
async fn invalid_cursor_is_rejected(pool: PgPool) {
    let (_server, _, learner) = set_up_quiz(pool, build_questions(1)).await;

    learner.get("/themes?cursor=nonsense").await.assert_error(422, "validation_failed");
}

#[sqlx::test(migrations = false)]
async fn theme_lists_the_synthesis_quiz_before_the_practical_quiz(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;

    let body = learner.get(format!("/themes/{}", theme.id)).await.expect_success();

    assert_eq!(
        body.collect_field("quizzes", "id"),
        [json!(theme.quiz_id), json!(theme.practical_quiz_id)]
    );
}

#[sqlx::test(migrations = false)]
async fn quiz_reports_the_best_score(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(2)).await;
    learner.complete_quiz(theme.quiz_id, 2).await;
    learner.complete_quiz(theme.quiz_id, 1).await;

    assert_eq!(get_listed_quiz(&learner).await["bestScore"], 100);
}

#[sqlx::test(migrations = false)]
async fn score_of_exactly_70_does_not_validate_the_quiz(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(10)).await;
    learner.complete_quiz(theme.quiz_id, 7).await;

    assert_eq!(get_listed_quiz(&learner).await["validated"], false);
}

#[sqlx::test(migrations = false)]
async fn quiz_reports_the_progress_of_the_open_attempt(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(2)).await;
    let attempt = learner.start_attempt(theme.quiz_id).await;
    learner.answer_question(&attempt, 0, &["correct"]).await.expect_success();

    assert_eq!(get_listed_quiz(&learner).await["openAnswerCount"], 1);
}

#[sqlx::test(migrations = false)]
async fn future_theme_is_invisible(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let theme = server.publish_theme(ThemeFixture { week_offset: 1, ..Default::default() }).await;

    assert_theme_is_invisible(&server.create_user(AccountKind::Subscriber).await, &theme).await;
}

#[sqlx::test(migrations = false)]
async fn withdrawn_theme_is_invisible(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;

    server.withdraw_themes().await;

    assert_theme_is_invisible(&learner, &theme).await;
}

#[sqlx::test(migrations = false)]
async fn published_options_cannot_be_updated(pool: PgPool) {
    let (server, _, _) = set_up_quiz(pool, build_questions(1)).await;

    let result = sqlx::query("UPDATE options SET correct = true").execute(&server.state.pool).await;

    assert!(result.unwrap_err().to_string().contains("immutable"));
}
