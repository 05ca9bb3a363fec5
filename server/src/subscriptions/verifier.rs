//! The boundary between the state machine and a store.

use async_trait::async_trait;
use url::Url;

use super::model::{Purchase, PurchaseReference, StoreEvent, SubscriptionPlan};
use crate::error::{ApiError, ErrorCode};

#[async_trait]
pub trait StoreVerifier: Send + Sync {
    /// Authenticates a receipt from the app and reads the current state of its purchase.
    async fn verify_receipt(&self, receipt: &str) -> StoreResult<Purchase>;

    async fn fetch_purchase(&self, reference: &PurchaseReference) -> StoreResult<Purchase>;

    /// Authenticates a server notification. `None` if it concerns no subscription.
    async fn verify_notification(
        &self,
        payload: &str,
        bearer_token: Option<&str>,
    ) -> StoreResult<Option<StoreEvent>>;

    /// Confirms delivery, for a store whose snapshots set `needs_acknowledgement`. Idempotent.
    async fn acknowledge_purchase(&self, _reference: &PurchaseReference) -> StoreResult<()> {
        Ok(())
    }
}

pub type StoreResult<T> = Result<T, StoreError>;

/// Only `Unavailable` can succeed on a retry.
#[derive(Debug, thiserror::Error)]
pub enum StoreError {
    #[error("store data is invalid: {0}")]
    Invalid(String),
    #[error("purchase belongs to another app")]
    WrongApp,
    #[error("product {0} is not a configured plan")]
    UnknownProduct(String),
    #[error("store is unavailable: {0:#}")]
    Unavailable(#[from] anyhow::Error),
}

impl From<reqwest::Error> for StoreError {
    fn from(error: reqwest::Error) -> Self {
        // The URL can hold a purchase token.
        Self::Unavailable(error.without_url().into())
    }
}

impl From<StoreError> for ApiError {
    fn from(error: StoreError) -> Self {
        let code = match error {
            StoreError::Invalid(_) => ErrorCode::ReceiptInvalid,
            StoreError::WrongApp => ErrorCode::ReceiptWrongApp,
            StoreError::UnknownProduct(_) => ErrorCode::ReceiptUnknownProduct,
            StoreError::Unavailable(_) => {
                tracing::error!(%error, "store request failed");
                return Self::new(ErrorCode::StoreUnavailable, "store is unavailable");
            }
        };
        Self::new(code, error.to_string())
    }
}

/// One store's identifier of each plan.
pub(super) struct ProductCatalog {
    pub monthly: String,
    pub yearly: String,
}

impl ProductCatalog {
    pub fn find_plan(&self, product: &str) -> StoreResult<SubscriptionPlan> {
        if product == self.monthly {
            Ok(SubscriptionPlan::Monthly)
        } else if product == self.yearly {
            Ok(SubscriptionPlan::Yearly)
        } else {
            Err(StoreError::UnknownProduct(product.to_owned()))
        }
    }
}

/// Appends percent-encoded path segments to `base_url`.
pub(super) fn build_url(base_url: &Url, segments: &[&str]) -> anyhow::Result<Url> {
    let mut url = base_url.clone();
    url.path_segments_mut()
        .map_err(|()| anyhow::anyhow!("base_url {base_url} cannot have a path"))?
        .pop_if_empty()
        .extend(segments);
    Ok(url)
}
