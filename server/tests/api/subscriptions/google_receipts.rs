use std::collections::HashMap;

use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use wiremock::ResponseTemplate;

use super::{mock_google_play::*, *};

async fn assert_state_mapping(
    pool: PgPool,
    (play_state, remaining_days): (&str, i64),
    (expected_outcome, expected_state): (&str, Option<&str>),
) {
    let (_server, store, learner) = set_up_google_play(pool).await;
    let line_item = json!({ "expiryTime": offset_now_by_days(remaining_days) });
    store.report_line_item(play_state, line_item).await;

    assert_eq!(send_purchase_token(&learner).await.expect_success()["outcome"], expected_outcome);
    assert_eq!(learner.get_subscription().await["state"].as_str(), expected_state);
}

#[sqlx::test(migrations = false)]
async fn active_state_is_active(pool: PgPool) {
    assert_state_mapping(pool, ("ACTIVE", 30), ("entitled", Some("active"))).await;
}

#[sqlx::test(migrations = false)]
async fn canceled_state_is_active_before_expiry(pool: PgPool) {
    assert_state_mapping(pool, ("CANCELED", 1), ("entitled", Some("active"))).await;
}

#[sqlx::test(migrations = false)]
async fn canceled_state_is_expired_after_expiry(pool: PgPool) {
    assert_state_mapping(pool, ("CANCELED", -1), ("notEntitled", Some("expired"))).await;
}

#[sqlx::test(migrations = false)]
async fn grace_period_state_is_grace(pool: PgPool) {
    assert_state_mapping(pool, ("IN_GRACE_PERIOD", 7), ("entitled", Some("grace"))).await;
}

#[sqlx::test(migrations = false)]
async fn on_hold_state_is_expired(pool: PgPool) {
    assert_state_mapping(pool, ("ON_HOLD", 1), ("notEntitled", Some("expired"))).await;
}

#[sqlx::test(migrations = false)]
async fn paused_state_is_expired(pool: PgPool) {
    assert_state_mapping(pool, ("PAUSED", 1), ("notEntitled", Some("expired"))).await;
}

#[sqlx::test(migrations = false)]
async fn expired_state_is_expired(pool: PgPool) {
    assert_state_mapping(pool, ("EXPIRED", 1), ("notEntitled", Some("expired"))).await;
}

#[sqlx::test(migrations = false)]
async fn pending_state_creates_no_subscription(pool: PgPool) {
    assert_state_mapping(pool, ("PENDING", 30), ("pending", None)).await;
}

#[sqlx::test(migrations = false)]
async fn canceled_pending_purchase_creates_no_subscription(pool: PgPool) {
    assert_state_mapping(pool, ("PENDING_PURCHASE_CANCELED", 30), ("notEntitled", None)).await;
}

#[sqlx::test(migrations = false)]
async fn unknown_state_creates_no_subscription(pool: PgPool) {
    assert_state_mapping(pool, ("UNSPECIFIED", 30), ("notEntitled", None)).await;
}

#[sqlx::test(migrations = false)]
async fn grace_period_ends_at_the_reported_expiry_time(pool: PgPool) {
    let (_server, store, learner) = set_up_google_play(pool).await;
    let expiry_time = json!(offset_now_by_days(7));
    store.report_line_item("IN_GRACE_PERIOD", json!({ "expiryTime": expiry_time })).await;

    send_purchase_token(&learner).await.expect_success();

    assert_eq!(learner.get_subscription().await["expiresAt"], expiry_time);
}

#[sqlx::test(migrations = false)]
async fn omitted_auto_renew_flag_is_false(pool: PgPool) {
    let (_server, store, learner) = set_up_google_play(pool).await;
    store.report_line_item("CANCELED", json!({ "autoRenewingPlan": {} })).await;

    send_purchase_token(&learner).await.expect_success();

    assert_eq!(learner.get_subscription().await["autoRenews"], false);
}

#[sqlx::test(migrations = false)]
async fn deferred_plan_change_keeps_the_owned_plan(pool: PgPool) {
    let (_server, store, learner) = set_up_google_play(pool).await;
    let deferred_item = json!({
        "productId": "posolo",
        "expiryTime": offset_now_by_days(395),
        "offerDetails": { "basePlanId": "yearly" },
    });
    let line_items = json!([build_line_item(json!({})), deferred_item]);
    store.report_subscription("ACTIVE", json!({ "lineItems": line_items })).await;

    send_purchase_token(&learner).await.expect_success();

    assert_eq!(learner.get_subscription().await["plan"], "monthly");
}

#[sqlx::test(migrations = false)]
async fn purchase_with_the_account_id_of_another_user_returns_409(pool: PgPool) {
    let (server, store, learner) = set_up_google_play(pool).await;
    let buyer = server.create_user(AccountKind::Unsubscribed).await;
    let identifiers = json!({ "obfuscatedExternalAccountId": buyer.id });
    store.report_subscription("ACTIVE", json!({ "externalAccountIdentifiers": identifiers })).await;

    send_purchase_token(&learner).await.assert_error(409, "receipt_owned_by_another_account");
}

#[sqlx::test(migrations = false)]
async fn purchase_of_another_base_plan_is_refused(pool: PgPool) {
    let (_server, store, learner) = set_up_google_play(pool).await;
    store.report_line_item("ACTIVE", json!({ "offerDetails": { "basePlanId": "weekly" } })).await;

    send_purchase_token(&learner).await.assert_error(422, "receipt_unknown_product");
}

#[sqlx::test(migrations = false)]
async fn each_store_error_has_its_error_code(pool: PgPool) {
    let (_server, store, learner) = set_up_google_play(pool).await;
    for (status, reason, expected_status, expected_code) in [
        (400, "purchaseTokenMismatch", 422, "receipt_wrong_app"),
        (400, "invalid", 422, "receipt_invalid"),
        (404, "notFound", 422, "receipt_invalid"),
        (410, "subscriptionNoLongerAvailable", 422, "receipt_invalid"),
        (403, "forbidden", 503, "store_unavailable"),
        (409, "concurrentUpdate", 503, "store_unavailable"),
        (429, "rateLimitExceeded", 503, "store_unavailable"),
        (503, "backendError", 503, "store_unavailable"),
    ] {
        let body = json!({ "error": { "code": status, "errors": [{ "reason": reason }] } });
        store.set_response(ResponseTemplate::new(status).set_body_json(body)).await;

        send_purchase_token(&learner).await.assert_error(expected_status, expected_code);
    }
}

#[sqlx::test(migrations = false)]
async fn text_that_cannot_be_a_purchase_token_is_invalid(pool: PgPool) {
    let (_server, _store, learner) = set_up_google_play(pool).await;
    for receipt in ["two words", "µ", &"a".repeat(2001)] {
        learner.send_receipt("google", receipt).await.assert_error(422, "receipt_invalid");
    }
}

#[sqlx::test(migrations = false)]
async fn purchase_token_is_percent_encoded(pool: PgPool) {
    let (_server, store, learner) = set_up_google_play(pool).await;

    learner.send_receipt("google", "a/b?c").await.expect_success();

    assert_eq!(list_requests(&store.api, "/tokens/a%2Fb%3Fc").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn access_token_is_requested_with_a_signed_assertion(pool: PgPool) {
    let (_server, store, learner) = set_up_google_play(pool).await;

    send_purchase_token(&learner).await.expect_success();

    let requests = list_requests(&store.oauth, "/token").await;
    let form: HashMap<_, _> = url::form_urlencoded::parse(&requests[0].body).into_owned().collect();
    let key = DecodingKey::from_jwk(&get_public_key()).unwrap();
    let mut validation = Validation::new(Algorithm::RS256);
    validation.set_audience(&["https://oauth2.googleapis.com/token"]);
    let assertion = jsonwebtoken::decode::<Value>(&form["assertion"], &key, &validation).unwrap();
    assert_eq!(form["grant_type"], "urn:ietf:params:oauth:grant-type:jwt-bearer");
    assert_eq!(assertion.claims["iss"], "api@example.org");
    assert_eq!(assertion.claims["scope"], "https://www.googleapis.com/auth/androidpublisher");
}

#[sqlx::test(migrations = false)]
async fn access_token_is_reused(pool: PgPool) {
    let (_server, store, learner) = set_up_google_play(pool).await;

    send_purchase_token(&learner).await.expect_success();
    send_purchase_token(&learner).await.expect_success();

    assert_eq!(list_requests(&store.oauth, "/token").await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn rejected_access_token_is_replaced(pool: PgPool) {
    let (_server, store, learner) = set_up_google_play(pool).await;
    store.set_response(ResponseTemplate::new(401)).await;
    send_purchase_token(&learner).await.assert_error(503, "store_unavailable");
    store.report_state("ACTIVE").await;

    send_purchase_token(&learner).await.expect_success();

    assert_eq!(list_requests(&store.oauth, "/token").await.len(), 2);
}
