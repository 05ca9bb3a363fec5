//! One route registration produces both the router and the OpenAPI document.

use axum::{Router, http::Method};
use utoipa::openapi::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{health, middleware::apply_middleware, openapi::complete_document};
use crate::{
    accounts, attempts, auth, authoring, content, discussions,
    error::{ApiError, ErrorCode},
    messages, notifications, progress, realtime, repetition, revisions, sheets,
    state::AppState,
    subscriptions, verification,
};

fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(health::check_health))
        .merge(accounts::create_router())
        .merge(attempts::create_router())
        .merge(auth::create_router())
        .merge(authoring::create_router())
        .merge(content::create_router())
        .merge(discussions::create_router())
        .merge(messages::create_router())
        .merge(notifications::create_router())
        .merge(progress::create_router())
        .merge(realtime::create_router())
        .merge(repetition::create_router())
        .merge(revisions::create_router())
        .merge(sheets::create_router())
        .merge(subscriptions::create_router())
        .merge(verification::create_router())
}

pub fn create_router(state: AppState) -> Router {
    let router = Router::from(collect_routes())
        .fallback(async || ApiError::new(ErrorCode::NotFound, "no route matches the path"))
        .method_not_allowed_fallback(async |method: Method| {
            ApiError::new(ErrorCode::MethodNotAllowed, format!("route does not accept {method}"))
        })
        .with_state(state);
    apply_middleware(router)
}

pub fn create_openapi() -> OpenApi {
    complete_document(collect_routes().into_openapi())
}
