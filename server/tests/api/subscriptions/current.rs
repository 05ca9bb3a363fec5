use super::{mock_app_store::*, *};

#[sqlx::test(migrations = false)]
async fn current_subscription_requires_a_signed_in_account(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    server.anonymous.get("/subscriptions/current").await.assert_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn account_that_never_subscribed_has_no_subscription(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    server.create_user(AccountKind::Subscriber).await;
    let learner = server.create_user(AccountKind::Unsubscribed).await;

    assert_eq!(learner.get_subscription().await, Value::Null);
}

#[sqlx::test(migrations = false)]
async fn current_subscription_holds_what_the_store_reported(pool: PgPool) {
    let (_server, store, learner) = set_up_app_store(pool).await;
    let expires_at = offset_now_by_days(365);
    let transaction =
        json!({ "productId": "posolo.yearly", "expiresDate": expires_at.timestamp_millis() });
    store.report_subscription(ACTIVE, transaction, json!({})).await;
    store.send_receipt(&learner).await.expect_success();

    let expected = json!({
        "store": "apple",
        "productId": "posolo.yearly",
        "plan": "yearly",
        "state": "active",
        "expiresAt": expires_at,
        "autoRenews": true,
    });
    assert_eq!(learner.get_subscription().await, expected);
}

#[sqlx::test(migrations = false)]
async fn subscription_reads_as_expired_without_a_store_event(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let learner = server.create_user(AccountKind::InGrace).await;

    server.execute_sql("UPDATE subscriptions SET expires_at = now()").await;

    learner.assert_subscription("expired", "lapsed").await;
}

#[sqlx::test(migrations = false)]
async fn active_subscription_takes_precedence_over_a_longer_revoked_one(pool: PgPool) {
    let (server, store, _learner) = set_up_app_store(pool).await;
    let learner = server.create_user(AccountKind::Revoked).await;
    server.execute_sql("UPDATE subscriptions SET expires_at = now() + interval '1 year'").await;

    store.send_receipt(&learner).await.expect_success();

    learner.assert_subscription("active", "full").await;
}
