//! One test per row of the access table.

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{AccountKind::*, *};

const ALLOWED: &str = "allowed";
const UNVERIFIED: &str = "verification_required";
const PAYWALL: &str = "subscription_required";

/// Outcomes of listing themes, reading peer statistics, reading a quiz and starting it.
async fn assert_access(pool: PgPool, kinds: &[AccountKind], expected_outcomes: [&str; 4]) {
    let server = spawn_test_server(pool).await;
    let quiz_id = server.publish_theme(ThemeFixture::default()).await.quiz_id;
    for &kind in kinds {
        let user = server.create_user(kind).await;
        let responses = [
            user.get("/themes").await,
            user.get(format!("/quizzes/{quiz_id}/stats")).await,
            user.get(format!("/quizzes/{quiz_id}")).await,
            user.post("/attempts", json!({ "quizId": quiz_id })).await,
        ];
        let outcomes =
            responses.each_ref().map(|response| response.body["code"].as_str().unwrap_or(ALLOWED));
        assert_eq!(outcomes, expected_outcomes, "account kind {kind:?}");
    }
}

#[sqlx::test(migrations = false)]
async fn unapproved_accounts_reach_no_content(pool: PgPool) {
    assert_access(pool, &[New, Pending, Rejected], [UNVERIFIED; 4]).await;
}

#[sqlx::test(migrations = false)]
async fn account_that_never_subscribed_cannot_take_a_quiz(pool: PgPool) {
    assert_access(pool, &[Unsubscribed], [ALLOWED, ALLOWED, PAYWALL, PAYWALL]).await;
}

#[sqlx::test(migrations = false)]
async fn lapsed_subscribers_cannot_take_a_quiz(pool: PgPool) {
    assert_access(pool, &[Expired, Revoked], [ALLOWED, ALLOWED, PAYWALL, PAYWALL]).await;
}

#[sqlx::test(migrations = false)]
async fn active_and_grace_subscribers_have_full_access(pool: PgPool) {
    assert_access(pool, &[Subscriber, InGrace], [ALLOWED; 4]).await;
}

#[sqlx::test(migrations = false)]
async fn staff_need_no_proof_or_subscription(pool: PgPool) {
    assert_access(pool, &[Trainer, Verifier], [ALLOWED; 4]).await;
}

#[sqlx::test(migrations = false)]
async fn access_ends_at_expiry_without_a_store_event(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    let attempt = learner.start_attempt(theme.quiz_id).await;

    server.execute_sql("UPDATE subscriptions SET expires_at = now()").await;

    learner.answer_question(&attempt, 0, &["correct"]).await.assert_error(403, PAYWALL);
}

#[sqlx::test(migrations = false)]
async fn lapsed_subscriber_reads_own_result(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    let attempt = learner.complete_quiz(theme.quiz_id, 1).await;

    server.execute_sql("UPDATE subscriptions SET state = 'expired'").await;

    assert_eq!(learner.get_attempt(&attempt).await.expect_success(), attempt);
}

#[sqlx::test(migrations = false)]
async fn subscription_does_not_replace_verification(pool: PgPool) {
    let (server, _, learner) = set_up_quiz(pool, build_questions(1)).await;

    server.execute_sql("UPDATE users SET verification = 'pending'").await;

    learner.get("/themes").await.assert_error(403, UNVERIFIED);
}

#[sqlx::test(migrations = false)]
async fn concurrent_requests_each_get_their_own_access(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let revoked_user = server.create_user(Subscriber).await;
    server.execute_sql("DELETE FROM sessions").await;
    let users =
        [revoked_user, server.create_user(Pending).await, server.create_user(Subscriber).await];

    let responses = join_all(users.iter().cycle().take(12).map(|user| user.get("/themes"))).await;

    let statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    assert_eq!(statuses, [401, 403, 200].repeat(4));
}
