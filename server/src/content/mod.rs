//! Published themes, quizzes and sheets.

pub mod calendar;
pub mod markdown;
pub mod model;
pub mod publication;
pub mod questions;
mod quizzes;
mod themes;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(themes::list_themes))
        .routes(routes!(themes::get_theme))
        .routes(routes!(quizzes::get_quiz))
}
