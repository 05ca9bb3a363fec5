use wiremock::ResponseTemplate;

use super::{mock_app_store::*, signing::CertificateChain, *};

async fn set_up_subscriber(pool: PgPool) -> (TestServer, MockAppStore, TestUser) {
    let (server, store, learner) = set_up_app_store(pool).await;
    store.send_receipt(&learner).await.expect_success();
    (server, store, learner)
}

/// Delivers one notification per step, each after the store has moved to the step's status.
async fn assert_final_state(pool: PgPool, steps: &[(&str, i64)], [state, access]: [&str; 2]) {
    let (server, store, learner) = set_up_subscriber(pool).await;
    for &(notification_type, status) in steps {
        store.report_status(status).await;
        store.send_event(&server, notification_type).await.expect_success();
    }
    learner.assert_subscription(state, access).await;
}

#[sqlx::test(migrations = false)]
async fn expiry_ends_access(pool: PgPool) {
    assert_final_state(pool, &[("EXPIRED", EXPIRED)], ["expired", "lapsed"]).await;
}

#[sqlx::test(migrations = false)]
async fn refund_revokes_access(pool: PgPool) {
    assert_final_state(pool, &[("REFUND", REVOKED)], ["revoked", "lapsed"]).await;
}

#[sqlx::test(migrations = false)]
async fn refund_of_an_earlier_period_keeps_access(pool: PgPool) {
    assert_final_state(pool, &[("REFUND", ACTIVE)], ["active", "full"]).await;
}

#[sqlx::test(migrations = false)]
async fn reversed_refund_restores_access(pool: PgPool) {
    let steps = [("REFUND", REVOKED), ("REFUND_REVERSED", ACTIVE)];
    assert_final_state(pool, &steps, ["active", "full"]).await;
}

#[sqlx::test(migrations = false)]
async fn billing_recovery_restores_access(pool: PgPool) {
    let steps = [("DID_FAIL_TO_RENEW", BILLING_RETRY), ("DID_RENEW", ACTIVE)];
    assert_final_state(pool, &steps, ["active", "full"]).await;
}

#[sqlx::test(migrations = false)]
async fn late_renewal_notification_does_not_undo_a_refund(pool: PgPool) {
    let steps = [("REFUND", REVOKED), ("DID_RENEW", REVOKED)];
    assert_final_state(pool, &steps, ["revoked", "lapsed"]).await;
}

#[sqlx::test(migrations = false)]
async fn slow_status_response_does_not_undo_a_later_refund(pool: PgPool) {
    let (server, store, learner) = set_up_subscriber(pool).await;
    let active_response = store.build_status_response(ACTIVE, json!({}), json!({}));
    store.set_response(active_response.set_delay(Duration::from_secs(1))).await;

    let (renewal, refund) = tokio::join!(store.send_event(&server, "DID_RENEW"), async {
        wait_until(async || store.count_requests().await == 1).await;
        store.report_status(REVOKED).await;
        store.send_event(&server, "REFUND").await
    });

    assert_eq!([renewal.status, refund.status], [200, 200]);
    learner.assert_subscription("revoked", "lapsed").await;
}

#[sqlx::test(migrations = false)]
async fn duplicate_renewal_extends_the_subscription_once(pool: PgPool) {
    let (server, store, learner) = set_up_subscriber(pool).await;
    let expires_at = offset_now_by_days(60);
    let transaction = json!({ "expiresDate": expires_at.timestamp_millis() });
    store.report_subscription(ACTIVE, transaction, json!({})).await;
    let notification = store.build_notification("DID_RENEW");

    send_notification(&server, &store.chain, &notification).await.expect_success();
    send_notification(&server, &store.chain, &notification).await.expect_success();

    assert_eq!(learner.get_subscription().await["expiresAt"], json!(expires_at));
}

#[sqlx::test(migrations = false)]
async fn upgrade_changes_the_plan(pool: PgPool) {
    let (server, store, learner) = set_up_subscriber(pool).await;
    store.report_subscription(ACTIVE, json!({ "productId": "posolo.yearly" }), json!({})).await;

    store.send_event(&server, "DID_CHANGE_RENEWAL_PREF").await.expect_success();

    assert_eq!(learner.get_subscription().await["plan"], "yearly");
}

#[sqlx::test(migrations = false)]
async fn disabled_renewal_keeps_access(pool: PgPool) {
    let (server, store, learner) = set_up_subscriber(pool).await;
    store.report_subscription(ACTIVE, json!({}), json!({ "autoRenewStatus": 0 })).await;

    store.send_event(&server, "DID_CHANGE_RENEWAL_STATUS").await.expect_success();

    learner.assert_subscription("active", "full").await;
    assert_eq!(learner.get_subscription().await["autoRenews"], false);
}

#[sqlx::test(migrations = false)]
async fn notification_activates_a_purchase_whose_receipt_never_arrived(pool: PgPool) {
    let (server, store, learner) = set_up_app_store(pool).await;
    store.report_subscription(ACTIVE, json!({ "appAccountToken": learner.id }), json!({})).await;

    store.send_event(&server, "SUBSCRIBED").await.expect_success();

    learner.assert_subscription("active", "full").await;
}

#[sqlx::test(migrations = false)]
async fn notification_that_matches_no_account_is_acknowledged(pool: PgPool) {
    let (server, store, _learner) = set_up_app_store(pool).await;

    assert_eq!(store.send_event(&server, "DID_RENEW").await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn notification_without_a_transaction_is_acknowledged(pool: PgPool) {
    let (server, store, _learner) = set_up_app_store(pool).await;
    let app = json!({ "environment": "Sandbox", "bundleId": BUNDLE_ID });
    for notification in [
        json!({ "notificationType": "TEST", "data": app }),
        json!({ "notificationType": "RENEWAL_EXTENSION", "summary": app }),
        json!({ "notificationType": "UNCLAIM_SEATS", "unclaimInfo": app }),
    ] {
        let response = send_notification(&server, &store.chain, &notification).await;

        assert_eq!(response.status, 200, "{notification}");
    }
}

#[sqlx::test(migrations = false)]
async fn notification_from_an_untrusted_root_returns_401(pool: PgPool) {
    let (server, store, _learner) = set_up_app_store(pool).await;
    let notification = store.build_notification("DID_RENEW");

    let response = send_notification(&server, &CertificateChain::generate(), &notification).await;

    response.assert_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn nested_transaction_from_an_untrusted_root_returns_401(pool: PgPool) {
    let (server, store, _learner) = set_up_app_store(pool).await;
    let mut notification = store.build_notification("DID_RENEW");
    notification["data"]["signedTransactionInfo"] =
        CertificateChain::generate().sign_payload(&build_transaction(json!({}))).into();

    let response = send_notification(&server, &store.chain, &notification).await;

    response.assert_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn store_outage_returns_503_so_that_apple_retries(pool: PgPool) {
    let (server, store, _learner) = set_up_subscriber(pool).await;
    store.set_response(ResponseTemplate::new(500)).await;

    store.send_event(&server, "REFUND").await.assert_error(503, "store_unavailable");
}
