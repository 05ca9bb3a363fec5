//! A user's own account: profile, password, email address, role and deletion.

mod codes;
mod deletion;
mod email;
pub mod model;
mod password;
pub mod profile;
pub mod roles;

pub use codes::{SendEmailCode, purge_expired_codes};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(profile::get_account, deletion::delete_account))
        .routes(routes!(profile::update_profile))
        .routes(routes!(password::change_password))
        .routes(routes!(password::request_password_reset))
        .routes(routes!(password::confirm_password_reset))
        .routes(routes!(email::request_email_change))
        .routes(routes!(email::confirm_email_change))
}
