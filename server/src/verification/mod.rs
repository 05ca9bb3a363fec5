//! Proof of professional status and its review.

pub mod decision;
mod form;
mod proof_image;
mod queue;
pub mod storage;
pub mod submission;

use axum::extract::DefaultBodyLimit;
pub use storage::DeleteProof;
use utoipa_axum::{
    router::{OpenApiRouter, UtoipaMethodRouterExt},
    routes,
};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(
            routes!(submission::submit_proof).layer(DefaultBodyLimit::max(form::MAX_FORM_BYTES)),
        )
        .routes(routes!(queue::list_pending_submissions))
        .routes(routes!(queue::count_pending_submissions))
        .routes(routes!(queue::get_proof_image))
        .routes(routes!(decision::approve_submission))
        .routes(routes!(decision::reject_submission))
}
