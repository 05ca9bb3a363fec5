use wiremock::ResponseTemplate;

use super::{mock_google_play::*, *};

const RECOVERED: i64 = 1;
const RENEWED: i64 = 2;
const PURCHASED: i64 = 4;
const ON_HOLD: i64 = 5;
const REVOKED: i64 = 12;
const EXPIRED: i64 = 13;
const NEW_TOKEN: &str = "new-purchase-token";

async fn set_up_subscriber(pool: PgPool) -> (TestServer, MockGooglePlay, TestUser) {
    let (server, store, learner) = set_up_google_play(pool).await;
    send_purchase_token(&learner).await.expect_success();
    (server, store, learner)
}

fn build_event(notification_type: i64, purchase_token: &str) -> Value {
    let event = json!({ "notificationType": notification_type, "purchaseToken": purchase_token });
    json!({ "subscriptionNotification": event })
}

async fn send_event(server: &TestServer, notification_type: i64, purchase_token: &str) {
    send_notification(server, build_event(notification_type, purchase_token))
        .await
        .expect_success();
}

async fn void_order(server: &TestServer, order_id: &str) {
    let event = json!({ "purchaseToken": PURCHASE_TOKEN, "orderId": order_id, "productType": 1 });
    send_notification(server, json!({ "voidedPurchaseNotification": event }))
        .await
        .expect_success();
}

async fn change_to_yearly_plan(server: &TestServer, store: &MockGooglePlay, play_state: &str) {
    let line_item = build_line_item(json!({ "offerDetails": { "basePlanId": "yearly" } }));
    let overrides = json!({ "lineItems": [line_item], "linkedPurchaseToken": PURCHASE_TOKEN });
    store.report_subscription(play_state, overrides).await;
    send_event(server, PURCHASED, NEW_TOKEN).await;
}

#[sqlx::test(migrations = false)]
async fn account_hold_suspends_access_until_recovery(pool: PgPool) {
    let (server, store, learner) = set_up_subscriber(pool).await;
    store.report_state("ON_HOLD").await;
    send_event(&server, ON_HOLD, PURCHASE_TOKEN).await;
    learner.assert_subscription("expired", "lapsed").await;

    store.report_state("ACTIVE").await;
    send_event(&server, RECOVERED, PURCHASE_TOKEN).await;

    learner.assert_subscription("active", "full").await;
}

#[sqlx::test(migrations = false)]
async fn unknown_notification_type_reloads_the_subscription(pool: PgPool) {
    let (server, store, learner) = set_up_subscriber(pool).await;
    store.report_state("IN_GRACE_PERIOD").await;

    send_event(&server, 99, PURCHASE_TOKEN).await;

    learner.assert_subscription("grace", "full").await;
}

#[sqlx::test(migrations = false)]
async fn revocation_is_not_overwritten_by_a_later_expiry(pool: PgPool) {
    let (server, store, learner) = set_up_subscriber(pool).await;
    store.report_state("EXPIRED").await;

    send_event(&server, REVOKED, PURCHASE_TOKEN).await;
    send_event(&server, EXPIRED, PURCHASE_TOKEN).await;

    learner.assert_subscription("revoked", "lapsed").await;
}

#[sqlx::test(migrations = false)]
async fn revocation_applies_when_the_token_is_no_longer_valid(pool: PgPool) {
    let (server, store, learner) = set_up_subscriber(pool).await;
    store.set_response(ResponseTemplate::new(410)).await;

    send_event(&server, REVOKED, PURCHASE_TOKEN).await;

    learner.assert_subscription("revoked", "lapsed").await;
}

#[sqlx::test(migrations = false)]
async fn voided_order_of_an_earlier_period_keeps_access(pool: PgPool) {
    let (server, _store, learner) = set_up_subscriber(pool).await;

    void_order(&server, "GPA.1234-5678..0").await;

    learner.assert_subscription("active", "full").await;
}

#[sqlx::test(migrations = false)]
async fn late_renewal_notification_does_not_undo_a_voided_order(pool: PgPool) {
    let (server, _store, learner) = set_up_subscriber(pool).await;
    void_order(&server, ORDER_ID).await;

    send_event(&server, RENEWED, PURCHASE_TOKEN).await;

    learner.assert_subscription("revoked", "lapsed").await;
}

#[sqlx::test(migrations = false)]
async fn new_order_after_a_voided_one_restores_access(pool: PgPool) {
    let (server, store, learner) = set_up_subscriber(pool).await;
    void_order(&server, ORDER_ID).await;
    store
        .report_line_item("ACTIVE", json!({ "latestSuccessfulOrderId": "GPA.1234-5678..2" }))
        .await;

    send_event(&server, RENEWED, PURCHASE_TOKEN).await;

    learner.assert_subscription("active", "full").await;
}

#[sqlx::test(migrations = false)]
async fn plan_change_goes_to_the_owner_of_the_linked_token(pool: PgPool) {
    let (server, store, learner) = set_up_subscriber(pool).await;

    change_to_yearly_plan(&server, &store, "ACTIVE").await;

    assert_eq!(learner.get_subscription().await["plan"], "yearly");
}

#[sqlx::test(migrations = false)]
async fn linked_token_loses_its_entitlement(pool: PgPool) {
    let (server, store, learner) = set_up_subscriber(pool).await;
    change_to_yearly_plan(&server, &store, "ACTIVE").await;

    send_event(&server, REVOKED, NEW_TOKEN).await;

    learner.assert_subscription("revoked", "lapsed").await;
}

#[sqlx::test(migrations = false)]
async fn linked_token_grants_nothing_even_if_the_store_reports_it_active(pool: PgPool) {
    let (server, store, learner) = set_up_subscriber(pool).await;
    change_to_yearly_plan(&server, &store, "ACTIVE").await;
    store.report_state("ACTIVE").await;

    assert_eq!(send_purchase_token(&learner).await.expect_success()["outcome"], "notEntitled");
}

#[sqlx::test(migrations = false)]
async fn unpaid_plan_change_keeps_the_linked_token(pool: PgPool) {
    let (server, store, learner) = set_up_subscriber(pool).await;
    let expected_subscription = learner.get_subscription().await;
    for play_state in ["PENDING", "PENDING_PURCHASE_CANCELED"] {
        change_to_yearly_plan(&server, &store, play_state).await;

        assert_eq!(learner.get_subscription().await, expected_subscription);
    }
}

#[sqlx::test(migrations = false)]
async fn play_store_resubscription_goes_to_the_owner_of_the_expired_token(pool: PgPool) {
    let (server, store, learner) = set_up_subscriber(pool).await;
    server.execute_sql("UPDATE subscriptions SET state = 'expired'").await;
    let context = json!({ "expiredPurchaseToken": PURCHASE_TOKEN });
    store.report_subscription("ACTIVE", json!({ "outOfAppPurchaseContext": context })).await;

    send_event(&server, PURCHASED, NEW_TOKEN).await;

    learner.assert_subscription("active", "full").await;
}

#[sqlx::test(migrations = false)]
async fn play_store_resubscription_goes_to_the_expired_account_id(pool: PgPool) {
    let (server, store, learner) = set_up_google_play(pool).await;
    let identifiers = json!({ "obfuscatedExternalAccountId": learner.id });
    let context = json!({ "expiredExternalAccountIdentifiers": identifiers });
    store.report_subscription("ACTIVE", json!({ "outOfAppPurchaseContext": context })).await;

    send_event(&server, PURCHASED, NEW_TOKEN).await;

    learner.assert_subscription("active", "full").await;
}

#[sqlx::test(migrations = false)]
async fn irrelevant_notification_is_acknowledged_without_a_store_request(pool: PgPool) {
    let (server, store, _learner) = set_up_google_play(pool).await;
    let one_time_purchase = json!({ "purchaseToken": "token", "orderId": "1", "productType": 2 });
    for data_fields in [
        json!({ "testNotification": { "version": "1.0" }, "eventTimeMillis": 1 }),
        json!({ "voidedPurchaseNotification": one_time_purchase }),
        json!({ "subscriptionNotification": "malformed" }),
        merge_json(build_event(REVOKED, PURCHASE_TOKEN), json!({ "packageName": "org.example" })),
    ] {
        send_notification(&server, data_fields).await.expect_success();
    }

    assert_eq!(store.api.received_requests().await.unwrap().len(), 0);
}

#[sqlx::test(migrations = false)]
async fn store_outage_returns_503_so_that_pub_sub_redelivers(pool: PgPool) {
    let (server, store, _learner) = set_up_subscriber(pool).await;
    store.set_response(ResponseTemplate::new(500)).await;

    let response = send_notification(&server, build_event(EXPIRED, PURCHASE_TOKEN)).await;

    response.assert_error(503, "store_unavailable");
}

#[sqlx::test(migrations = false)]
async fn push_request_without_a_token_returns_401(pool: PgPool) {
    let (server, _store, _learner) = set_up_subscriber(pool).await;

    let response = push_message(&server.anonymous, build_event(REVOKED, PURCHASE_TOKEN)).await;

    response.assert_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn push_request_with_an_invalid_token_changes_nothing(pool: PgPool) {
    let (server, _store, learner) = set_up_subscriber(pool).await;
    for token in [
        "not-a-jwt".to_owned(),
        sign_push_token(&generate_rsa_key(), json!({})),
        create_push_token(json!({ "iss": "https://example.org" })),
        create_push_token(json!({ "aud": "other-audience" })),
        create_push_token(json!({ "aud": null })),
        create_push_token(json!({ "email": "other@example.org" })),
        create_push_token(json!({ "email_verified": false })),
        create_push_token(json!({ "exp": offset_now_by_days(-1).timestamp() })),
    ] {
        let client = server.anonymous.with_token(&token);
        let response = push_message(&client, build_event(REVOKED, PURCHASE_TOKEN)).await;
        response.assert_error(401, "unauthenticated");
    }

    learner.assert_subscription("active", "full").await;
}

#[sqlx::test(migrations = false)]
async fn signing_keys_are_cached(pool: PgPool) {
    let (server, store, _learner) = set_up_subscriber(pool).await;

    send_event(&server, RENEWED, PURCHASE_TOKEN).await;
    send_event(&server, RENEWED, PURCHASE_TOKEN).await;

    assert_eq!(list_requests(&store.oauth, "/certs").await.len(), 1);
}
