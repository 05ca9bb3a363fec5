//! Store verification and the subscription state machine.

mod acknowledge;
mod apple;
mod current;
mod google;
pub mod model;
mod notifications;
mod recheck;
pub mod record;
mod state_machine;
mod stores;
pub mod verifier;
mod verify;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::{
    acknowledge::AcknowledgePurchase,
    recheck::recheck_subscriptions,
    stores::{StoreConfig, Stores},
};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(current::get_current_subscription))
        .routes(routes!(verify::verify_receipt))
        .routes(routes!(notifications::receive_apple_notification))
        .routes(routes!(notifications::receive_google_notification))
}
