//! Socket.IO v5 over axum's WebSocket, without the polling transport.
//!
//! The server emits `message:new` and `message:read` to one room per user. Nothing is replayed:
//! whenever a socket may have missed an event it is closed, and its client reconnects and refetches.

mod connection;
mod events;
mod frames;
mod listener;
mod rooms;

use axum::{
    extract::{State, WebSocketUpgrade, ws::rejection::WebSocketUpgradeRejection},
    response::Response,
    routing::get,
};
pub use events::{Event, publish_event};
use garde::Validate;
pub use listener::run_listener;
pub use rooms::RoomRegistry;
use serde::Deserialize;
use utoipa_axum::router::OpenApiRouter;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    http::extract::ValidQuery,
    state::AppState,
};

/// The default of 128 KiB would take 625 MiB for 5,000 sockets.
const READ_BUFFER_BYTES: usize = 1024;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().route("/socket.io/", get(upgrade_connection))
}

#[derive(Default, Deserialize, Validate)]
#[serde(default)]
#[garde(allow_unvalidated)]
struct HandshakeQuery {
    #[serde(rename = "EIO")]
    protocol_version: String,
    transport: String,
}

async fn upgrade_connection(
    State(state): State<AppState>,
    ValidQuery(query): ValidQuery<HandshakeQuery>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    if query.protocol_version != "4" || query.transport != "websocket" {
        let message = "only EIO=4 with transport=websocket is supported";
        return Err(ApiError::new(ErrorCode::InvalidRequest, message));
    }
    let upgrade =
        upgrade.map_err(|error| ApiError::new(ErrorCode::InvalidRequest, error.body_text()))?;
    // A client's backoff grows after a refused upgrade, whereas an accepted one resets it.
    if !state.rooms.is_open() {
        return Err(ApiError::new(
            ErrorCode::ServiceUnavailable,
            "event listener is not connected",
        ));
    }

    Ok(upgrade
        .read_buffer_size(READ_BUFFER_BYTES)
        .write_buffer_size(0)
        .max_frame_size(frames::MAX_CLIENT_FRAME_BYTES)
        .max_message_size(frames::MAX_CLIENT_FRAME_BYTES)
        .on_upgrade(|socket| connection::serve_socket(state, socket)))
}
