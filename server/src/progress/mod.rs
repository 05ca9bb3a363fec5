//! A learner's totals, history and learning record. Results of withdrawn themes still count.

mod history;
mod learning_record;
mod record_csv;
mod totals;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(totals::get_progress))
        .routes(routes!(history::list_history))
        .routes(routes!(history::get_score_timeline))
        .routes(routes!(learning_record::send_learning_record))
}
