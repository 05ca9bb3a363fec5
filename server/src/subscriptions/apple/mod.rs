//! The App Store: signed data is checked against the configured roots, then its status is read.

mod api;
mod config;
mod status;

use std::fs;

use anyhow::{Context, ensure};
use app_store_server_library::{
    models::app_store_environment::Environment,
    signed_data_verifier::{SignedDataVerifier, SignedDataVerifierError},
};
use async_trait::async_trait;
use reqwest::Client;

pub use self::config::AppleConfig;
use self::{api::StatusApi, status::convert_status};
use super::{
    model::{Purchase, PurchaseReference, Store, StoreEvent},
    verifier::{ProductCatalog, StoreError, StoreResult, StoreVerifier},
};

const DER_SEQUENCE_TAG: u8 = 0x30;

/// App Review buys in the sandbox from the production server, so both environments are accepted.
/// The library's other environments skip the signature check and must never be added.
pub struct AppleVerifier {
    production: EnvironmentClient,
    sandbox: EnvironmentClient,
    catalog: ProductCatalog,
}

struct EnvironmentClient {
    verifier: SignedDataVerifier,
    api: StatusApi,
}

impl AppleVerifier {
    pub fn new(config: &AppleConfig, client: Client) -> anyhow::Result<Self> {
        let roots = read_root_certificates(config)?;
        let create_client = |environment, base_url| -> anyhow::Result<EnvironmentClient> {
            // Without online checks, certificates are validated at the payload's `signedDate`.
            let enable_online_checks = false;
            let verifier = SignedDataVerifier::new(
                roots.clone(),
                environment,
                config.apple_bundle_id.clone(),
                Some(config.apple_app_id),
                enable_online_checks,
            )?;
            Ok(EnvironmentClient {
                verifier,
                api: StatusApi::new(config, base_url, client.clone())?,
            })
        };
        Ok(Self {
            production: create_client(Environment::Production, &config.apple_production_url)?,
            sandbox: create_client(Environment::Sandbox, &config.apple_sandbox_url)?,
            catalog: ProductCatalog {
                monthly: config.apple_monthly_product.clone(),
                yearly: config.apple_yearly_product.clone(),
            },
        })
    }

    fn decode_in_either_environment<T>(
        &self,
        decode: impl Fn(&SignedDataVerifier) -> Result<T, SignedDataVerifierError>,
    ) -> StoreResult<T> {
        let result = decode(&self.production.verifier).or_else(|_| decode(&self.sandbox.verifier));
        result.map_err(|error| match error {
            // The library compares identifiers only after it has verified the signature.
            SignedDataVerifierError::InvalidAppIdentifier => StoreError::WrongApp,
            error => StoreError::Invalid(format!("JWS verification failed: {error}")),
        })
    }

    fn verify_transaction(&self, signed_transaction: &str) -> StoreResult<PurchaseReference> {
        let transaction = self.decode_in_either_environment(|verifier| {
            verifier.verify_and_decode_signed_transaction(signed_transaction)
        })?;
        self.catalog.find_plan(&transaction.product_id.unwrap_or_default())?;
        let original_transaction_id = transaction
            .original_transaction_id
            .ok_or_else(|| StoreError::Invalid("originalTransactionId is missing".to_owned()))?;
        let is_sandbox = transaction.environment == Some(Environment::Sandbox);
        Ok(PurchaseReference { store: Store::Apple, original_transaction_id, is_sandbox })
    }
}

#[async_trait]
impl StoreVerifier for AppleVerifier {
    async fn verify_receipt(&self, receipt: &str) -> StoreResult<Purchase> {
        // A transaction signed before a refund still has a valid signature.
        self.fetch_purchase(&self.verify_transaction(receipt)?).await
    }

    async fn fetch_purchase(&self, reference: &PurchaseReference) -> StoreResult<Purchase> {
        let client = if reference.is_sandbox { &self.sandbox } else { &self.production };
        let item = client.api.fetch_status(&reference.original_transaction_id).await?;
        Ok(Purchase::Paid(convert_status(item, reference, &client.verifier, &self.catalog)?))
    }

    async fn verify_notification(
        &self,
        payload: &str,
        _bearer_token: Option<&str>,
    ) -> StoreResult<Option<StoreEvent>> {
        let reference = self
            .decode_in_either_environment(|verifier| {
                verifier.verify_and_decode_notification(payload)
            })
            .and_then(|notification| {
                let transaction = notification.data.and_then(|data| data.signed_transaction_info);
                transaction.map(|transaction| self.verify_transaction(&transaction)).transpose()
            });
        match reference {
            Ok(reference) => Ok(reference.map(|reference| StoreEvent { reference, refund: None })),
            // The library also reports `WrongApp` for a payload type that it does not know.
            Err(StoreError::WrongApp | StoreError::UnknownProduct(_)) => Ok(None),
            Err(error) => Err(error),
        }
    }
}

fn read_root_certificates(config: &AppleConfig) -> anyhow::Result<Vec<Vec<u8>>> {
    let mut certificates = Vec::new();
    for path in &config.apple_root_files {
        let der =
            fs::read(path).with_context(|| format!("cannot read APPLE_ROOT_FILES {path:?}"))?;
        ensure!(der.first() == Some(&DER_SEQUENCE_TAG), "APPLE_ROOT_FILES {path:?} is not DER");
        certificates.push(der);
    }
    Ok(certificates)
}
