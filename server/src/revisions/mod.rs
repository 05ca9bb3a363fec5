//! Tells learners what a revision changed in a theme that they have studied.

mod changes;
mod comparison;
pub mod notices;

pub use changes::AnswerChange;
pub use comparison::compare_versions;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(notices::get_revision_notice))
        .routes(routes!(notices::mark_revision_read))
}
