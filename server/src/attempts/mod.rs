//! Taking a quiz: start, answer, finish, and the statistics that attempts yield.

pub mod annotations;
pub mod answer;
pub mod answer_log;
pub mod answer_store;
pub mod counters;
pub mod expiry;
pub mod feedback;
pub mod finish;
mod peer_rates;
mod question_statistics;
pub mod record;
pub mod scoring;
mod start;
mod statistics;
mod view;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(start::start_attempt))
        .routes(routes!(view::get_attempt))
        .routes(routes!(answer::submit_answer))
        .routes(routes!(finish::finish_attempt))
        .routes(routes!(statistics::get_quiz_statistics))
        .routes(routes!(question_statistics::get_question_statistics))
}
