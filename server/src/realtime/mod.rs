//! Socket.IO over axum's WebSocket.

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

#[derive(Default)]
pub struct RoomRegistry {}

pub async fn run_listener(_state: &AppState) {}
