use serde::{Deserialize, Serialize};

use super::{model::PurchaseReference, verifier::StoreError};
use crate::state::AppState;

/// Google Play refunds a purchase that is not acknowledged within three days.
#[derive(Clone, Serialize, Deserialize)]
pub struct AcknowledgePurchase {
    pub(super) reference: PurchaseReference,
}

impl AcknowledgePurchase {
    pub async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        let verifier = state.services.stores.get_verifier(self.reference.store)?;
        match verifier.acknowledge_purchase(&self.reference).await {
            Ok(()) => Ok(()),
            Err(StoreError::Unavailable(error)) => Err(error),
            Err(error) => {
                tracing::error!(%error, "purchase cannot be acknowledged");
                Ok(())
            }
        }
    }
}
