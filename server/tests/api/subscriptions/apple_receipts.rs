use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use wiremock::ResponseTemplate;

use super::{mock_app_store::*, signing::CertificateChain, *};

async fn assert_status_mapping(pool: PgPool, status: i64, [outcome, state, access]: [&str; 3]) {
    let (_server, store, learner) = set_up_app_store(pool).await;
    store.report_status(status).await;

    assert_eq!(store.send_receipt(&learner).await.expect_success()["outcome"], outcome);
    learner.assert_subscription(state, access).await;
}

#[sqlx::test(migrations = false)]
async fn active_status_is_active(pool: PgPool) {
    assert_status_mapping(pool, ACTIVE, ["entitled", "active", "full"]).await;
}

#[sqlx::test(migrations = false)]
async fn expired_status_is_expired(pool: PgPool) {
    assert_status_mapping(pool, EXPIRED, ["notEntitled", "expired", "lapsed"]).await;
}

#[sqlx::test(migrations = false)]
async fn billing_retry_status_is_expired(pool: PgPool) {
    assert_status_mapping(pool, BILLING_RETRY, ["notEntitled", "expired", "lapsed"]).await;
}

#[sqlx::test(migrations = false)]
async fn receipt_signed_before_a_refund_is_revoked(pool: PgPool) {
    assert_status_mapping(pool, REVOKED, ["notEntitled", "revoked", "lapsed"]).await;
}

async fn assert_grace_length(pool: PgPool, reported_days: i64, expected_days: i64) {
    let (_server, store, learner) = set_up_app_store(pool).await;
    let period_end = offset_now_by_days(-1);
    let grace_end = period_end + TimeDelta::days(reported_days);
    let transaction = json!({ "expiresDate": period_end.timestamp_millis() });
    let renewal = json!({ "gracePeriodExpiresDate": grace_end.timestamp_millis() });
    store.report_subscription(GRACE_PERIOD, transaction, renewal).await;

    store.send_receipt(&learner).await.expect_success();

    learner.assert_subscription("grace", "full").await;
    let expected_expiry = json!(period_end + TimeDelta::days(expected_days));
    assert_eq!(learner.get_subscription().await["expiresAt"], expected_expiry);
}

#[sqlx::test(migrations = false)]
async fn grace_status_grants_access_until_the_grace_period_ends(pool: PgPool) {
    assert_grace_length(pool, 3, 3).await;
}

#[sqlx::test(migrations = false)]
async fn grace_period_is_capped_at_16_days(pool: PgPool) {
    assert_grace_length(pool, 28, 16).await;
}

#[sqlx::test(migrations = false)]
async fn verified_environment_selects_the_api_host(pool: PgPool) {
    let (_server, store, learner) = set_up_app_store(pool).await;
    for (environment, expected_prefix) in [("Production", "/production/"), ("Sandbox", "/sandbox/")]
    {
        let transaction = json!({ "environment": environment });
        store.report_subscription(ACTIVE, transaction.clone(), json!({})).await;

        store.send_transaction(&learner, transaction).await.expect_success();

        let requests = store.api.received_requests().await.unwrap();
        assert!(requests[0].url.path().starts_with(expected_prefix), "{environment}");
    }
}

#[sqlx::test(migrations = false)]
async fn status_request_carries_a_token_signed_with_the_api_key(pool: PgPool) {
    let (_server, store, learner) = set_up_app_store(pool).await;

    store.send_receipt(&learner).await.expect_success();

    let requests = store.api.received_requests().await.unwrap();
    let token = requests[0].headers["authorization"].to_str().unwrap().replace("Bearer ", "");
    let key = DecodingKey::from_ec_der(store.api_key.public_key_raw());
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_audience(&["appstoreconnect-v1"]);
    let decoded = jsonwebtoken::decode::<Value>(&token, &key, &validation).unwrap();
    assert_eq!(decoded.header.kid.as_deref(), Some("key-id"));
    assert_eq!([&decoded.claims["iss"], &decoded.claims["bid"]], ["issuer-id", BUNDLE_ID]);
}

#[sqlx::test(migrations = false)]
async fn receipt_from_an_untrusted_root_is_invalid(pool: PgPool) {
    let (_server, _store, learner) = set_up_app_store(pool).await;
    for environment in ["Production", "Sandbox", "Xcode", "LocalTesting"] {
        let transaction = build_transaction(json!({ "environment": environment }));
        let receipt = CertificateChain::generate().sign_payload(&transaction);

        learner.send_receipt("apple", &receipt).await.assert_error(422, "receipt_invalid");
    }
}

#[sqlx::test(migrations = false)]
async fn receipt_not_signed_by_its_leaf_certificate_is_invalid(pool: PgPool) {
    let (_server, mut store, learner) = set_up_app_store(pool).await;
    store.chain.leaf_key = CertificateChain::generate().leaf_key;

    store.send_receipt(&learner).await.assert_error(422, "receipt_invalid");
}

#[sqlx::test(migrations = false)]
async fn malformed_receipt_is_invalid(pool: PgPool) {
    let (_server, _store, learner) = set_up_app_store(pool).await;
    for receipt in ["receipt", "..", "e30.e30.e30", "µ.β.≥"] {
        learner.send_receipt("apple", receipt).await.assert_error(422, "receipt_invalid");
    }
}

#[sqlx::test(migrations = false)]
async fn receipt_of_another_app_is_refused(pool: PgPool) {
    let (_server, store, learner) = set_up_app_store(pool).await;

    let response = store.send_transaction(&learner, json!({ "bundleId": "org.example" })).await;

    response.assert_error(422, "receipt_wrong_app");
}

#[sqlx::test(migrations = false)]
async fn receipt_of_another_product_is_refused(pool: PgPool) {
    let (_server, store, learner) = set_up_app_store(pool).await;

    let response = store.send_transaction(&learner, json!({ "productId": "other" })).await;

    response.assert_error(422, "receipt_unknown_product");
}

#[sqlx::test(migrations = false)]
async fn transaction_unknown_to_the_store_is_invalid(pool: PgPool) {
    let (_server, store, learner) = set_up_app_store(pool).await;
    let body = json!({ "errorCode": 4040010 });
    store.set_response(ResponseTemplate::new(404).set_body_json(body)).await;

    store.send_receipt(&learner).await.assert_error(422, "receipt_invalid");
}

#[sqlx::test(migrations = false)]
async fn store_failure_is_retryable_and_changes_nothing(pool: PgPool) {
    let (_server, store, learner) = set_up_app_store(pool).await;
    store.send_receipt(&learner).await.expect_success();
    let unknown_status = 99;
    for response in [
        ResponseTemplate::new(401),
        ResponseTemplate::new(404).set_body_json(json!({ "errorCode": 4040006 })),
        ResponseTemplate::new(500).set_body_json(json!({ "errorCode": 5000000 })),
        ResponseTemplate::new(200).set_body_string("not JSON"),
        store.build_status_response(unknown_status, json!({}), json!({})),
    ] {
        store.set_response(response).await;

        store.send_receipt(&learner).await.assert_error(503, "store_unavailable");
        learner.assert_subscription("active", "full").await;
    }
}

#[sqlx::test(migrations = false)]
async fn store_timeout_is_retryable(pool: PgPool) {
    let store = MockAppStore::start().await;
    let response = store.build_status_response(ACTIVE, json!({}), json!({}));
    store.set_response(response.set_delay(Duration::from_secs(30))).await;
    let timeout = Duration::from_millis(100);
    let (_server, learner) = set_up_server(pool, &store.list_arguments(), timeout).await;

    store.send_receipt(&learner).await.assert_error(503, "store_unavailable");
}

#[sqlx::test(migrations = false)]
async fn retry_after_is_read_as_a_unix_time_in_milliseconds(pool: PgPool) {
    let (_server, store, learner) = set_up_app_store(pool).await;
    for (day_count, expected_status) in [(-1, 200), (1, 503)] {
        let retry_after = offset_now_by_days(day_count).timestamp_millis();
        let response = ResponseTemplate::new(429).insert_header("retry-after", retry_after);
        store.set_response(response).await;
        store.send_receipt(&learner).await.assert_error(503, "store_unavailable");
        store.report_status(ACTIVE).await;

        assert_eq!(store.send_receipt(&learner).await.status, expected_status);
    }
}
