use std::sync::LazyLock;

use base64::{Engine, prelude::BASE64_STANDARD};
use jsonwebtoken::{Algorithm, EncodingKey, Header, jwk::Jwk};
use rcgen::{KeyPair, PKCS_RSA_SHA256};
use wiremock::{
    Mock, MockServer, Request, ResponseTemplate,
    matchers::{bearer_token, body_json, path, path_regex},
};

use super::*;

pub const PURCHASE_TOKEN: &str = "purchase-token";
pub const ORDER_ID: &str = "GPA.1234-5678..1";
pub const PURCHASES_PATH: &str = "/androidpublisher/v3/applications/app.posolo.mobile/purchases";
const PUSH_AUDIENCE: &str = "push-audience";
const PUSH_EMAIL: &str = "push@example.org";
const KEY_ID: &str = "key-id";

/// Signs both the service account's assertions and the push tokens. Generating it is slow.
static RSA_KEY_PEM: LazyLock<String> = LazyLock::new(generate_rsa_key);

pub fn generate_rsa_key() -> String {
    KeyPair::generate_for(&PKCS_RSA_SHA256).unwrap().serialize_pem()
}

pub fn get_public_key() -> Jwk {
    let key = EncodingKey::from_rsa_pem(RSA_KEY_PEM.as_bytes()).unwrap();
    let mut jwk = Jwk::from_encoding_key(&key, Algorithm::RS256).unwrap();
    jwk.common.key_id = Some(KEY_ID.to_owned());
    jwk
}

pub struct MockGooglePlay {
    pub api: MockServer,
    pub oauth: MockServer,
    key_file: NamedTempFile,
}

/// The store starts by reporting an active, acknowledged monthly subscription for every token.
pub async fn set_up_google_play(pool: PgPool) -> (TestServer, MockGooglePlay, TestUser) {
    let store = MockGooglePlay::start().await;
    store.report_state("ACTIVE").await;
    let arguments = [
        format!("--google-key-file={}", store.key_file.path().display()),
        format!("--google-push-audience={PUSH_AUDIENCE}"),
        format!("--google-push-email={PUSH_EMAIL}"),
        format!("--google-api-url={}", store.api.uri()),
        format!("--google-jwks-url={}/certs", store.oauth.uri()),
    ];
    let (server, learner) = set_up_server(pool, &arguments, DEFAULT_STORE_TIMEOUT).await;
    (server, store, learner)
}

pub fn build_line_item(overrides: Value) -> Value {
    let item = json!({
        "productId": "posolo",
        "expiryTime": offset_now_by_days(30),
        "offerDetails": { "basePlanId": "monthly" },
        "autoRenewingPlan": { "autoRenewEnabled": true },
        "latestSuccessfulOrderId": ORDER_ID,
    });
    merge_json(item, overrides)
}

impl MockGooglePlay {
    async fn start() -> Self {
        let oauth = MockServer::start().await;
        for (route, body) in [
            ("/token", json!({ "access_token": "access-token", "expires_in": 3599 })),
            ("/certs", json!({ "keys": [get_public_key()] })),
        ] {
            let response = ResponseTemplate::new(200).set_body_json(body);
            Mock::given(path(route)).respond_with(response).mount(&oauth).await;
        }
        let key = json!({
            "client_email": "api@example.org",
            "private_key": *RSA_KEY_PEM,
            "private_key_id": KEY_ID,
            "token_uri": format!("{}/token", oauth.uri()),
        });
        Self { api: MockServer::start().await, oauth, key_file: create_file(key.to_string()) }
    }

    /// Also clears the recorded requests and the acknowledgement response.
    pub async fn set_response(&self, response: ResponseTemplate) {
        self.api.reset().await;
        Mock::given(path_regex(format!("^{PURCHASES_PATH}/subscriptionsv2/tokens/[^/]+$")))
            .and(bearer_token("access-token"))
            .respond_with(response)
            .mount(&self.api)
            .await;
    }

    pub async fn report_state(&self, state: &str) {
        self.report_subscription(state, json!({})).await;
    }

    pub async fn report_line_item(&self, state: &str, overrides: Value) {
        self.report_subscription(state, json!({ "lineItems": [build_line_item(overrides)] })).await;
    }

    pub async fn report_subscription(&self, state: &str, overrides: Value) {
        let subscription = json!({
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": format!("SUBSCRIPTION_STATE_{state}"),
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [build_line_item(json!({}))],
        });
        let body = merge_json(subscription, overrides);
        self.set_response(ResponseTemplate::new(200).set_body_json(body)).await;
    }

    pub async fn answer_next_acknowledgement(&self, status: u16) {
        let route =
            format!("{PURCHASES_PATH}/subscriptions/posolo/tokens/{PURCHASE_TOKEN}:acknowledge");
        Mock::given(path(route))
            .and(body_json(json!({})))
            .respond_with(ResponseTemplate::new(status))
            .up_to_n_times(1)
            .mount(&self.api)
            .await;
    }
}

pub async fn list_requests(mock_server: &MockServer, path_suffix: &str) -> Vec<Request> {
    let mut requests = mock_server.received_requests().await.unwrap();
    requests.retain(|request| request.url.path().ends_with(path_suffix));
    requests
}

pub async fn send_purchase_token(user: &TestUser) -> TestResponse {
    user.send_receipt("google", PURCHASE_TOKEN).await
}

pub fn create_push_token(claim_overrides: Value) -> String {
    sign_push_token(&RSA_KEY_PEM, claim_overrides)
}

pub fn sign_push_token(key_pem: &str, claim_overrides: Value) -> String {
    let mut header = Header::new(Algorithm::RS256);
    header.kid = Some(KEY_ID.to_owned());
    let claims = json!({
        "iss": "https://accounts.google.com",
        "aud": PUSH_AUDIENCE,
        "email": PUSH_EMAIL,
        "email_verified": true,
        "exp": (Utc::now() + TimeDelta::hours(1)).timestamp(),
    });
    let key = EncodingKey::from_rsa_pem(key_pem.as_bytes()).unwrap();
    jsonwebtoken::encode(&header, &merge_json(claims, claim_overrides), &key).unwrap()
}

/// Sends a Pub/Sub push request, with the client's bearer token if it has one.
pub async fn push_message(client: &TestClient, data_fields: Value) -> TestResponse {
    let data = json!({
        "version": "1.0",
        "packageName": "app.posolo.mobile",
        "eventTimeMillis": Utc::now().timestamp_millis().to_string(),
    });
    let message = json!({
        "data": BASE64_STANDARD.encode(merge_json(data, data_fields).to_string()),
        "messageId": "1",
        "message_id": "1",
    });
    client.post("/subscriptions/notifications/google", json!({ "message": message })).await
}

pub async fn send_notification(server: &TestServer, data_fields: Value) -> TestResponse {
    push_message(&server.anonymous.with_token(&create_push_token(json!({}))), data_fields).await
}
