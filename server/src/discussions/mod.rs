//! Threads, replies, blocks and their moderation.

mod blocks;
pub mod decisions;
mod members;
pub mod model;
mod posts;
mod replies;
mod report_queue;
pub mod reports;
mod sort_key;
mod suspensions;
mod themes;
mod threads;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(themes::list_discussion_themes))
        .routes(routes!(threads::list_threads, threads::create_thread))
        .routes(routes!(threads::get_thread, threads::update_thread, threads::delete_thread))
        .routes(routes!(replies::list_replies, replies::create_reply))
        .routes(routes!(replies::update_reply, replies::delete_reply))
        .routes(routes!(blocks::list_blocked_members))
        .routes(routes!(blocks::block_member, blocks::unblock_member))
        .routes(routes!(reports::create_report))
        .routes(routes!(report_queue::list_reported_posts))
        .routes(routes!(report_queue::count_open_reports))
        .routes(routes!(decisions::decide_report))
        .routes(routes!(suspensions::list_suspended_members))
        .routes(routes!(suspensions::suspend_posting, suspensions::restore_posting))
}
