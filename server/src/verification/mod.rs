//! Proof of professional status and its review.

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

#[derive(Clone, serde::Serialize, serde::Deserialize)]
pub enum DeleteProof {}

impl DeleteProof {
    pub async fn run(&self, _state: &AppState) -> anyhow::Result<()> {
        match *self {}
    }
}
