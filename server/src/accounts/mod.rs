//! The signed-in user's own account.

pub mod model;
mod profile;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(profile::get_account))
}

#[derive(Clone, serde::Serialize, serde::Deserialize)]
pub enum SendEmailCode {}

impl SendEmailCode {
    pub async fn run(&self, _state: &AppState) -> anyhow::Result<()> {
        match *self {}
    }
}

pub async fn purge_expired_codes(_state: &AppState) -> anyhow::Result<()> {
    Ok(())
}
