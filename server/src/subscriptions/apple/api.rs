//! Client of the App Store Server API's Get All Subscription Statuses.

use std::{
    fs,
    sync::atomic::{AtomicI64, Ordering},
};

use anyhow::{Context, anyhow};
use app_store_server_library::models::{
    last_transactions_item::LastTransactionsItem, status_response::StatusResponse,
};
use chrono::{TimeDelta, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::{Client, Response, header::RETRY_AFTER};
use serde::Deserialize;
use serde_json::json;
use url::Url;

use super::AppleConfig;
use crate::subscriptions::verifier::{StoreError, StoreResult, build_url};

const TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(5);
/// Apple enforces its rate limit per hour.
const MAX_RATE_LIMIT_DELAY: TimeDelta = TimeDelta::hours(1);
/// Invalid transaction id; account, original transaction and transaction not found. Every other
/// error is transient or a fault of this server's configuration.
const UNKNOWN_PURCHASE_CODES: [i64; 4] = [4000006, 4040001, 4040005, 4040010];

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ErrorResponse {
    error_code: i64,
}

pub struct StatusApi {
    client: Client,
    base_url: Url,
    key: EncodingKey,
    key_id: String,
    issuer_id: String,
    bundle_id: String,
    rate_limited_until_ms: AtomicI64,
}

impl StatusApi {
    pub fn new(config: &AppleConfig, base_url: &Url, client: Client) -> anyhow::Result<Self> {
        let pem = fs::read(&config.apple_key_file).context("cannot read APPLE_KEY_FILE")?;
        let api = Self {
            client,
            base_url: base_url.clone(),
            key: EncodingKey::from_ec_pem(&pem).context("APPLE_KEY_FILE is not a PKCS#8 EC key")?,
            key_id: config.apple_key_id.clone(),
            issuer_id: config.apple_issuer_id.clone(),
            bundle_id: config.apple_bundle_id.clone(),
            rate_limited_until_ms: AtomicI64::new(0),
        };
        // jsonwebtoken checks the curve only when it signs.
        api.sign_token().context("APPLE_KEY_FILE is not a P-256 key")?;
        Ok(api)
    }

    pub async fn fetch_status(
        &self,
        original_transaction_id: &str,
    ) -> StoreResult<LastTransactionsItem> {
        if Utc::now().timestamp_millis() < self.rate_limited_until_ms.load(Ordering::Relaxed) {
            return Err(anyhow!("App Store rate limit is exceeded").into());
        }
        let path = ["inApps", "v1", "subscriptions", original_transaction_id];
        let request = self.client.get(build_url(&self.base_url, &path)?);
        let response = request.bearer_auth(self.sign_token()?).send().await?;
        if !response.status().is_success() {
            self.record_rate_limit(&response);
            return Err(convert_error_response(response).await);
        }

        let groups = response.json::<StatusResponse>().await?.data.unwrap_or_default();
        let item = groups
            .into_iter()
            .flat_map(|group| group.last_transactions.unwrap_or_default())
            .find(|item| item.original_transaction_id.as_deref() == Some(original_transaction_id));
        Ok(item.context("status response omits the requested originalTransactionId")?)
    }

    fn sign_token(&self) -> anyhow::Result<String> {
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(self.key_id.clone());
        let now = Utc::now();
        let claims = json!({
            "iss": self.issuer_id,
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
            "iat": now.timestamp(),
            "exp": (now + TOKEN_LIFETIME).timestamp(),
        });
        Ok(jsonwebtoken::encode(&header, &claims, &self.key)?)
    }

    /// Apple's `Retry-After` is a Unix time in milliseconds, not a number of seconds.
    fn record_rate_limit(&self, response: &Response) {
        let header = response.headers().get(RETRY_AFTER);
        if let Some(until_ms) = header.and_then(|value| value.to_str().ok()?.parse::<i64>().ok()) {
            let max_until_ms = (Utc::now() + MAX_RATE_LIMIT_DELAY).timestamp_millis();
            self.rate_limited_until_ms.store(until_ms.min(max_until_ms), Ordering::Relaxed);
        }
    }
}

async fn convert_error_response(response: Response) -> StoreError {
    let status = response.status();
    // A 401 response has no JSON body.
    let error_code = response.json::<ErrorResponse>().await.ok().map(|body| body.error_code);
    let message = format!("App Store answered {status} with errorCode {error_code:?}");
    if error_code.is_some_and(|code| UNKNOWN_PURCHASE_CODES.contains(&code)) {
        StoreError::Invalid(message)
    } else {
        anyhow!(message).into()
    }
}
