//! Announcement of a new theme, by push or by mail.

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub trait PushSender: Send + Sync {}

#[derive(Clone, serde::Serialize, serde::Deserialize)]
pub enum NotifyLearners {}

impl NotifyLearners {
    pub async fn run(&self, _state: &AppState) -> anyhow::Result<()> {
        match *self {}
    }
}

pub async fn announce_visible_themes(_state: &AppState) -> anyhow::Result<()> {
    Ok(())
}
