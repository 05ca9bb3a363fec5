//! The trainer's drafts, approval and publishing.
//!
//! A theme has three parts: two quizzes and a sheet. Each request that saves, approves or publishes
//! names the content that the trainer saw by its digest, and fails with 409 if that has changed.

pub mod aiken;
mod approval;
mod checklist;
pub mod contents;
mod details;
mod draft;
mod import;
mod limits;
pub mod parts;
mod preview;
mod publishing;
mod saving;
mod themes;
mod weeks;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(themes::list_editor_themes, details::create_theme))
        .routes(routes!(draft::get_theme_draft, details::update_theme, details::delete_theme))
        .routes(routes!(weeks::list_weeks))
        .routes(routes!(weeks::get_next_week))
        .routes(routes!(saving::save_quiz_draft))
        .routes(routes!(saving::save_sheet_draft))
        .routes(routes!(saving::discard_changes))
        .routes(routes!(approval::set_approval))
        .routes(routes!(publishing::publish_theme))
        .routes(routes!(publishing::withdraw_theme))
        .routes(routes!(import::parse_question_import))
        .routes(routes!(preview::preview_answer))
        .routes(routes!(preview::preview_sheet))
}
