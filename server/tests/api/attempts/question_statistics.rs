use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{revisions::fixtures::QuizScenario, support::*};

async fn request_statistics(
    server: &TestServer,
    kind: AccountKind,
    theme_id: Uuid,
) -> TestResponse {
    let user = server.create_user(kind).await;
    user.get(format!("/staff/themes/{theme_id}/question-statistics")).await
}

async fn get_first_question(server: &TestServer, theme: &TestTheme) -> Value {
    let response = request_statistics(server, AccountKind::Trainer, theme.id).await;
    response.expect_success()["questions"][0].take()
}

/// Statistics of a question with two correct options, after one learner per selection.
async fn summarize_selections(pool: PgPool, selections: &[&[&str]]) -> Value {
    let question = build_question("Q1", &["correct A", "correct B", "wrong"]);
    let (server, theme, _) = set_up_quiz(pool, vec![question]).await;
    for option_texts in selections {
        let peer = server.create_user(AccountKind::Subscriber).await;
        let attempt = peer.start_attempt(theme.quiz_id).await;
        peer.answer_question(&attempt, 0, option_texts).await.expect_success();
        peer.finish_attempt(&attempt).await.expect_success();
    }
    get_first_question(&server, &theme).await
}

#[sqlx::test(migrations = false)]
async fn success_rate_counts_only_full_points(pool: PgPool) {
    let selections: [&[&str]; 3] = [&["correct A", "correct B"], &["correct A"], &["wrong"]];

    assert_eq!(summarize_selections(pool, &selections).await["successPercentage"], 33);
}

#[sqlx::test(migrations = false)]
async fn distribution_is_the_share_of_learners_per_option(pool: PgPool) {
    let question = summarize_selections(pool, &[&["correct A", "wrong"], &["correct A"]]).await;

    assert_eq!(question.collect_field("options", "percentage"), [100, 0, 50]);
}

#[sqlx::test(migrations = false)]
async fn wrong_option_selected_more_than_one_correct_option_is_flagged(pool: PgPool) {
    let question = summarize_selections(pool, &[&["correct A", "wrong"], &["correct A"]]).await;

    assert_eq!(question["flagged"], true);
}

#[sqlx::test(migrations = false)]
async fn tie_between_wrong_and_correct_options_is_not_flagged(pool: PgPool) {
    let question = summarize_selections(pool, &[&["correct A", "correct B"], &["wrong"]]).await;

    assert_eq!(question["flagged"], false);
}

#[sqlx::test(migrations = false)]
async fn question_without_attempts_has_no_success_rate(pool: PgPool) {
    let question = summarize_selections(pool, &[]).await;

    assert_eq!(json!([question["learnerCount"], question["successPercentage"]]), json!([0, null]));
}

#[sqlx::test(migrations = false)]
async fn success_rate_uses_the_current_answer_key(pool: PgPool) {
    let scenario = QuizScenario::with_wrong_answer(pool).await;

    scenario.invert_answer_key().await;

    let question = get_first_question(&scenario.server, &scenario.theme).await;
    assert_eq!(question["successPercentage"], 100);
}

#[sqlx::test(migrations = false)]
async fn message_count_spans_versions_and_excludes_replies(pool: PgPool) {
    let scenario = QuizScenario::with_wrong_answer(pool).await;
    let insert_messages = "
        INSERT INTO conversations (learner_id, quiz_id, question_id)
        SELECT user_id, quiz_id, question_ids[1] FROM attempts;
        INSERT INTO trainer_messages (id, conversation_id, from_staff, body, created_at)
        SELECT gen_random_uuid(), id, unnest(ARRAY[false, true, false]), 'Text', now()
        FROM conversations";
    scenario.server.execute_sql(insert_messages).await;

    scenario.revise_answer_text("10 mg").await;

    assert_eq!(get_first_question(&scenario.server, &scenario.theme).await["messageCount"], 2);
}

#[sqlx::test(migrations = false)]
async fn withdrawn_theme_keeps_its_statistics(pool: PgPool) {
    let scenario = QuizScenario::with_wrong_answer(pool).await;

    scenario.server.withdraw_themes().await;

    assert_eq!(get_first_question(&scenario.server, &scenario.theme).await["learnerCount"], 1);
}

#[sqlx::test(migrations = false)]
async fn unknown_theme_returns_404(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    let response = request_statistics(&server, AccountKind::Trainer, Uuid::new_v4()).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn statistics_require_the_trainer_role(pool: PgPool) {
    let scenario = QuizScenario::new(pool).await;

    for kind in [AccountKind::Subscriber, AccountKind::Verifier] {
        let response = request_statistics(&scenario.server, kind, scenario.theme.id).await;
        response.assert_error(403, "role_required");
    }
}
