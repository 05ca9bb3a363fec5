//! Store verification and the subscription state machine.

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

#[derive(clap::Args)]
pub struct StoreConfig {}

#[derive(Default)]
pub struct Stores {}

impl Stores {
    pub fn from_config(_config: &StoreConfig) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}

#[derive(Clone, serde::Serialize, serde::Deserialize)]
pub enum AcknowledgePurchase {}

impl AcknowledgePurchase {
    pub async fn run(&self, _state: &AppState) -> anyhow::Result<()> {
        match *self {}
    }
}

pub async fn recheck_subscriptions(_state: &AppState) -> anyhow::Result<()> {
    Ok(())
}
