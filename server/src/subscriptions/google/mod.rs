//! Google Play: a purchase token is authentic if the Developer API knows it for this package.

mod access_token;
mod config;
mod notification;
mod push_authentication;
mod subscription;

use anyhow::anyhow;
use async_trait::async_trait;
use reqwest::{Client, RequestBuilder, Response, StatusCode};
use secrecy::ExposeSecret;
use serde_json::{Value, json};
use url::Url;

pub use self::config::GoogleConfig;
use self::{
    access_token::AccessTokenProvider, notification::parse_notification,
    push_authentication::PushAuthenticator, subscription::convert_subscription,
};
use super::{
    model::{Purchase, PurchaseReference, Store, StoreEvent},
    verifier::{ProductCatalog, StoreError, StoreResult, StoreVerifier, build_url},
};

/// Fits in a URL and in a PostgreSQL index entry.
const MAX_PURCHASE_TOKEN_BYTES: usize = 2000;

pub struct GoogleVerifier {
    client: Client,
    purchases_url: Url,
    package_name: String,
    catalog: ProductCatalog,
    token_provider: AccessTokenProvider,
    push_authenticator: PushAuthenticator,
}

impl GoogleVerifier {
    pub fn new(config: &GoogleConfig, client: Client) -> anyhow::Result<Self> {
        let package_name = config.google_package_name.clone();
        let path = ["androidpublisher", "v3", "applications", &package_name, "purchases"];
        Ok(Self {
            purchases_url: build_url(&config.google_api_url, &path)?,
            package_name,
            catalog: ProductCatalog {
                monthly: config.google_monthly_product.clone(),
                yearly: config.google_yearly_product.clone(),
            },
            token_provider: AccessTokenProvider::new(&config.google_key_file, client.clone())?,
            push_authenticator: PushAuthenticator::new(config, client.clone()),
            client,
        })
    }

    async fn send_request(&self, request: RequestBuilder) -> StoreResult<Response> {
        let access_token = self.token_provider.get_token().await?;
        let response = request.bearer_auth(access_token.expose_secret()).send().await?;
        if response.status() == StatusCode::UNAUTHORIZED {
            self.token_provider.discard_token().await;
        }
        Ok(response)
    }
}

#[async_trait]
impl StoreVerifier for GoogleVerifier {
    async fn verify_receipt(&self, receipt: &str) -> StoreResult<Purchase> {
        let is_printable = receipt.bytes().all(|byte| byte.is_ascii_graphic());
        if !is_printable || receipt.len() > MAX_PURCHASE_TOKEN_BYTES {
            return Err(StoreError::Invalid("receipt is not a purchase token".to_owned()));
        }
        self.fetch_purchase(&create_reference(receipt)).await
    }

    async fn fetch_purchase(&self, reference: &PurchaseReference) -> StoreResult<Purchase> {
        let path = ["subscriptionsv2", "tokens", &reference.original_transaction_id];
        let request = self.client.get(build_url(&self.purchases_url, &path)?);
        let response = self.send_request(request).await?;
        if !response.status().is_success() {
            return Err(convert_error_response(response).await);
        }
        convert_subscription(response.json().await?, reference, &self.catalog)
    }

    async fn verify_notification(
        &self,
        payload: &str,
        bearer_token: Option<&str>,
    ) -> StoreResult<Option<StoreEvent>> {
        self.push_authenticator.verify_token(bearer_token).await?;
        // Pub/Sub would redeliver a refused message for seven days.
        Ok(parse_notification(payload, &self.package_name).unwrap_or_else(|error| {
            tracing::error!(%error, "Google Play notification is malformed");
            None
        }))
    }

    async fn acknowledge_purchase(&self, reference: &PurchaseReference) -> StoreResult<()> {
        let Purchase::Paid(snapshot) = self.fetch_purchase(reference).await? else {
            return Ok(());
        };
        if snapshot.needs_acknowledgement && snapshot.state.grants_access() {
            // `subscriptionsv2` has no acknowledge method.
            let method = format!("{}:acknowledge", reference.original_transaction_id);
            let path = ["subscriptions", &snapshot.product_id, "tokens", &method];
            let request = self.client.post(build_url(&self.purchases_url, &path)?).json(&json!({}));
            self.send_request(request).await?.error_for_status()?;
        }
        Ok(())
    }
}

fn create_reference(purchase_token: &str) -> PurchaseReference {
    let original_transaction_id = purchase_token.to_owned();
    PurchaseReference { store: Store::Google, original_transaction_id, is_sandbox: false }
}

async fn convert_error_response(response: Response) -> StoreError {
    let status = response.status().as_u16();
    let body: Value = response.json().await.unwrap_or_default();
    let reason = body["error"]["errors"][0]["reason"].as_str().unwrap_or_default();
    let message = format!("Google Play answered {status} with reason {reason:?}");
    match (status, reason) {
        (400, "purchaseTokenMismatch") => StoreError::WrongApp,
        (400 | 404 | 410, _) => StoreError::Invalid(message),
        _ => anyhow!(message).into(),
    }
}
