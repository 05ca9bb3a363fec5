//! Spaced repetition of missed questions. It changes no score and no statistic.

mod answer;
pub mod enrollment;
mod queue;
mod schedule;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(queue::get_repetition_summary))
        .routes(routes!(queue::get_repetition_batch))
        .routes(routes!(answer::submit_repetition_answer))
}
