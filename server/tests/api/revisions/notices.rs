use serde_json::Value;
use sqlx::PgPool;

use super::fixtures::QuizScenario;
use crate::support::*;

const BOOKMARK_SQL: &str =
    "INSERT INTO bookmarks (user_id, theme_id) SELECT users.id, themes.id FROM users, themes";

async fn get_revision_status(scenario: &QuizScenario) -> Value {
    scenario.learner.get("/themes").await.expect_success()["items"][0]["revisionStatus"].take()
}

#[sqlx::test(migrations = false)]
async fn revision_after_an_attempt_is_unread(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;

    scenario.revise_sheet("New warning").await;

    assert_eq!(get_revision_status(&scenario).await, "unread");
}

#[sqlx::test(migrations = false)]
async fn revision_after_a_bookmark_is_unread(pool: PgPool) {
    let scenario = QuizScenario::new(pool).await;
    scenario.server.execute_sql(BOOKMARK_SQL).await;

    scenario.revise_sheet("New warning").await;

    assert_eq!(get_revision_status(&scenario).await, "unread");
}

#[sqlx::test(migrations = false)]
async fn revision_before_any_attempt_or_bookmark_has_no_notice(pool: PgPool) {
    let scenario = QuizScenario::new(pool).await;
    scenario.revise_sheet("New warning").await;

    scenario.complete_attempt("correct").await;
    scenario.server.execute_sql(BOOKMARK_SQL).await;

    assert_eq!(get_revision_status(&scenario).await, Value::Null);
}

#[sqlx::test(migrations = false)]
async fn revision_during_an_attempt_is_unread(pool: PgPool) {
    let scenario = QuizScenario::new(pool).await;
    scenario.learner.start_attempt(scenario.theme.quiz_id).await;
    scenario.revise_answer_text("10 mg").await;

    scenario.complete_attempt("correct").await;

    assert_eq!(get_revision_status(&scenario).await, "unread");
}

#[sqlx::test(migrations = false)]
async fn notice_lists_change_notes_since_the_first_attempt_newest_first(pool: PgPool) {
    let scenario = QuizScenario::new(pool).await;
    scenario.revise_sheet("First").await;
    scenario.complete_attempt("correct").await;
    scenario.revise_sheet("Second").await;
    scenario.revise_sheet("Third").await;

    let notice = scenario.get_notice().await.expect_success();

    assert_eq!(notice.collect_field("revisions", "changeNote"), ["Third", "Second"]);
}

#[sqlx::test(migrations = false)]
async fn reading_the_notice_marks_the_theme_as_read(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;
    scenario.revise_sheet("New warning").await;

    scenario.read_notice().await;

    assert_eq!(get_revision_status(&scenario).await, "read");
}

#[sqlx::test(migrations = false)]
async fn marking_a_revision_covers_earlier_revisions_but_not_later_ones(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;
    scenario.revise_sheet("First").await;
    scenario.revise_sheet("Second").await;
    let loaded_notice = scenario.get_notice().await.expect_success();
    scenario.revise_sheet("Third").await;

    scenario.mark_read(&loaded_notice).await.expect_success();

    let notice = scenario.get_notice().await.expect_success();
    assert_eq!(notice.collect_field("revisions", "status"), ["unread", "read", "read"]);
}

#[sqlx::test(migrations = false)]
async fn notice_of_a_withdrawn_theme_returns_404(pool: PgPool) {
    let scenario = QuizScenario::with_correct_answer(pool).await;
    scenario.revise_answer_text("10 mg").await;
    let notice = scenario.get_notice().await.expect_success();

    scenario.server.withdraw_themes().await;

    scenario.get_notice().await.assert_error(404, "not_found");
    scenario.mark_read(&notice).await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn notice_requires_verification(pool: PgPool) {
    let scenario = QuizScenario::new(pool).await;
    let user = scenario.server.create_user(AccountKind::New).await;

    let response = user.get(format!("/themes/{}/revisions", scenario.theme.id)).await;

    response.assert_error(403, "verification_required");
}
