use rcgen::{KeyPair, PKCS_ECDSA_P256_SHA256};
use uuid::Uuid;
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::path_regex};

use super::{signing::CertificateChain, *};

pub const BUNDLE_ID: &str = "app.posolo.mobile";
pub const TRANSACTION_ID: &str = "2000000123456789";
const APP_ID: i64 = 1234567890;

pub const ACTIVE: i64 = 1;
pub const EXPIRED: i64 = 2;
pub const BILLING_RETRY: i64 = 3;
pub const GRACE_PERIOD: i64 = 4;
pub const REVOKED: i64 = 5;

pub struct MockAppStore {
    pub api: MockServer,
    pub chain: CertificateChain,
    pub api_key: KeyPair,
    pub key_file: NamedTempFile,
    pub root_file: NamedTempFile,
}

/// The store starts by reporting one active monthly subscription in the sandbox.
pub async fn set_up_app_store(pool: PgPool) -> (TestServer, MockAppStore, TestUser) {
    let store = MockAppStore::start().await;
    store.report_status(ACTIVE).await;
    let (server, learner) =
        set_up_server(pool, &store.list_arguments(), DEFAULT_STORE_TIMEOUT).await;
    (server, store, learner)
}

pub fn build_transaction(overrides: Value) -> Value {
    let transaction = json!({
        "transactionId": "2000000987654321",
        "originalTransactionId": TRANSACTION_ID,
        "bundleId": BUNDLE_ID,
        "productId": "posolo.monthly",
        "type": "Auto-Renewable Subscription",
        "environment": "Sandbox",
        "expiresDate": offset_now_by_days(30).timestamp_millis(),
        "signedDate": Utc::now().timestamp_millis(),
    });
    merge_json(transaction, overrides)
}

impl MockAppStore {
    pub async fn start() -> Self {
        let chain = CertificateChain::generate();
        let api_key = KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap();
        Self {
            api: MockServer::start().await,
            key_file: create_file(api_key.serialize_pem()),
            root_file: create_file(&chain.certificates[2]),
            chain,
            api_key,
        }
    }

    pub fn list_arguments(&self) -> Vec<String> {
        vec![
            format!("--apple-app-id={APP_ID}"),
            "--apple-issuer-id=issuer-id".to_owned(),
            "--apple-key-id=key-id".to_owned(),
            format!("--apple-key-file={}", self.key_file.path().display()),
            format!("--apple-root-files={}", self.root_file.path().display()),
            format!("--apple-production-url={}/production", self.api.uri()),
            format!("--apple-sandbox-url={}/sandbox", self.api.uri()),
        ]
    }

    /// Also clears the recorded requests.
    pub async fn set_response(&self, response: ResponseTemplate) {
        self.api.reset().await;
        let status_path = path_regex(format!("/inApps/v1/subscriptions/{TRANSACTION_ID}$"));
        Mock::given(status_path).respond_with(response).mount(&self.api).await;
    }

    pub async fn report_status(&self, status: i64) {
        self.report_subscription(status, json!({}), json!({})).await;
    }

    /// `transaction` and `renewal` override fields of the signed transaction and renewal info.
    pub async fn report_subscription(&self, status: i64, transaction: Value, renewal: Value) {
        self.set_response(self.build_status_response(status, transaction, renewal)).await;
    }

    pub fn build_status_response(
        &self,
        status: i64,
        transaction: Value,
        renewal: Value,
    ) -> ResponseTemplate {
        let transaction = build_transaction(transaction);
        let default_renewal =
            json!({ "environment": transaction["environment"], "autoRenewStatus": 1 });
        let item = json!({
            "status": status,
            "originalTransactionId": TRANSACTION_ID,
            "signedTransactionInfo": self.chain.sign_payload(&transaction),
            "signedRenewalInfo": self.chain.sign_payload(&merge_json(default_renewal, renewal)),
        });
        let unrelated_item = json!({ "status": REVOKED, "originalTransactionId": "1" });
        ResponseTemplate::new(200).set_body_json(json!({
            "environment": transaction["environment"],
            "bundleId": BUNDLE_ID,
            "data": [
                { "lastTransactions": [unrelated_item] },
                { "lastTransactions": [unrelated_item, item] },
            ],
        }))
    }

    pub async fn send_receipt(&self, user: &TestUser) -> TestResponse {
        self.send_transaction(user, json!({})).await
    }

    pub async fn send_transaction(&self, user: &TestUser, overrides: Value) -> TestResponse {
        user.send_receipt("apple", &self.chain.sign_payload(&build_transaction(overrides))).await
    }

    /// The notification's own data always describes an active subscription.
    pub fn build_notification(&self, notification_type: &str) -> Value {
        json!({
            "notificationType": notification_type,
            "notificationUUID": Uuid::new_v4(),
            "version": "2.0",
            "signedDate": Utc::now().timestamp_millis(),
            "data": {
                "environment": "Sandbox",
                "bundleId": BUNDLE_ID,
                "status": ACTIVE,
                "signedTransactionInfo": self.chain.sign_payload(&build_transaction(json!({}))),
            },
        })
    }

    pub async fn send_event(&self, server: &TestServer, notification_type: &str) -> TestResponse {
        send_notification(server, &self.chain, &self.build_notification(notification_type)).await
    }

    pub async fn count_requests(&self) -> usize {
        self.api.received_requests().await.unwrap().len()
    }
}

pub async fn send_notification(
    server: &TestServer,
    chain: &CertificateChain,
    notification: &Value,
) -> TestResponse {
    let body = json!({ "signedPayload": chain.sign_payload(notification) });
    server.anonymous.post("/subscriptions/notifications/apple", body).await
}
