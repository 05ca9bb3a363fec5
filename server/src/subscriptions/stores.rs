use std::{sync::Arc, time::Duration};

use clap::Args;

use super::{
    apple::{AppleConfig, AppleVerifier},
    google::{GoogleConfig, GoogleVerifier},
    model::Store,
    verifier::StoreVerifier,
};
use crate::error::{ApiError, ApiResult, ErrorCode};

/// Shorter than the app's request timeout and Pub/Sub's acknowledgement deadline, both 10 s.
const STORE_TIMEOUT: Duration = Duration::from_secs(8);

#[derive(Args)]
pub struct StoreConfig {
    #[command(flatten)]
    apple: Option<AppleConfig>,
    #[command(flatten)]
    google: Option<GoogleConfig>,
}

/// A store without a verifier refuses every receipt and notification.
#[derive(Default)]
pub struct Stores {
    pub apple: Option<Arc<dyn StoreVerifier>>,
    pub google: Option<Arc<dyn StoreVerifier>>,
}

impl Stores {
    pub fn from_config(config: &StoreConfig) -> anyhow::Result<Self> {
        Self::with_client(config, reqwest::Client::builder().timeout(STORE_TIMEOUT).build()?)
    }

    pub fn with_client(config: &StoreConfig, client: reqwest::Client) -> anyhow::Result<Self> {
        let mut stores = Self::default();
        if let Some(config) = &config.apple {
            stores.apple = Some(Arc::new(AppleVerifier::new(config, client.clone())?));
        }
        if let Some(config) = &config.google {
            stores.google = Some(Arc::new(GoogleVerifier::new(config, client)?));
        }
        Ok(stores)
    }

    pub(super) fn get_verifier(&self, store: Store) -> ApiResult<&dyn StoreVerifier> {
        let verifier = match store {
            Store::Apple => &self.apple,
            Store::Google => &self.google,
        };
        verifier.as_deref().ok_or_else(|| {
            let message = format!("store {store:?} is not configured");
            ApiError::new(ErrorCode::StoreNotConfigured, message)
        })
    }
}
