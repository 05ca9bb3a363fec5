//! Credentials, sessions and the access gate.

pub mod access;
pub mod authenticator;
pub mod client_network;
pub mod credentials;
pub mod limits;
pub mod passwords;
mod routes;
pub mod sessions;
pub mod tokens;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(routes::register_account))
        .routes(routes!(routes::log_in))
        .routes(routes!(routes::refresh_session))
        .routes(routes!(routes::log_out))
}
