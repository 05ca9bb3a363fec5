//! Layers applied to every request: request id, log line, limits and panic recovery.

use std::time::Duration;

use anyhow::anyhow;
use axum::{
    Router,
    body::{Body, Bytes},
    extract::{DefaultBodyLimit, FromRequest, MatchedPath, Request},
    http::{HeaderValue, header::CACHE_CONTROL},
    middleware::{Next, from_fn},
    response::{IntoResponse, Response},
};
use tokio::time::timeout;
use tower::ServiceBuilder;
use tower_http::{
    ServiceBuilderExt,
    catch_panic::CatchPanicLayer,
    request_id::MakeRequestUuid,
    trace::{DefaultOnResponse, TraceLayer},
};
use tracing::{Level, Span};

use super::extract::convert_rejection;
use crate::error::{ApiError, ApiResult, ErrorCode};

const BODY_READ_TIMEOUT: Duration = Duration::from_secs(60);
const HANDLER_TIMEOUT: Duration = Duration::from_secs(30);
const MAX_BODY_BYTES: usize = 512 * 1024;
/// Exceeds the limit of every route, the proof upload included.
const MAX_BUFFERED_BYTES: usize = 3 * 1024 * 1024;

pub fn apply_middleware(router: Router) -> Router {
    let trace_layer = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO))
        .on_failure(());
    let panic_layer = CatchPanicLayer::custom(|_| {
        ApiError::Internal(anyhow!("request handler panicked")).into_response()
    });

    router.layer(
        ServiceBuilder::new()
            .set_x_request_id(MakeRequestUuid)
            .layer(trace_layer)
            .propagate_x_request_id()
            // Keeps one user's responses out of the phone's HTTP cache, which outlives a sign-out.
            .insert_response_header_if_not_present(
                CACHE_CONTROL,
                HeaderValue::from_static("no-store"),
            )
            .layer(panic_layer)
            .layer(from_fn(enforce_timeouts))
            .layer(DefaultBodyLimit::max(MAX_BODY_BYTES)),
    )
}

/// Records the route template, not the URI, because a query string can hold a user's text.
fn create_request_span(request: &Request) -> Span {
    let request_id = request.headers().get("x-request-id");
    tracing::info_span!(
        "request",
        request_id = request_id.and_then(|value| value.to_str().ok()),
        method = request.method().as_str(),
        route = request.extensions().get().map(MatchedPath::as_str),
    )
}

/// Times the client and the handler separately, so that the status says which one was slow.
async fn enforce_timeouts(request: Request, next: Next) -> ApiResult<Response> {
    let (parts, body) = request.into_parts();
    let body = timeout(BODY_READ_TIMEOUT, read_body(body)).await.map_err(|_| {
        let message = format!("request body was not received within {BODY_READ_TIMEOUT:?}");
        ApiError::new(ErrorCode::RequestTimeout, message)
    })??;

    let request = Request::from_parts(parts, body.into());
    timeout(HANDLER_TIMEOUT, next.run(request)).await.map_err(|_| {
        tracing::error!("request handler timed out");
        let message = format!("request was not processed within {HANDLER_TIMEOUT:?}");
        ApiError::new(ErrorCode::ServiceUnavailable, message)
    })
}

async fn read_body(body: Body) -> ApiResult<Bytes> {
    let mut request = Request::new(body);
    DefaultBodyLimit::max(MAX_BUFFERED_BYTES).apply(&mut request);
    Bytes::from_request(request, &())
        .await
        .map_err(|rejection| convert_rejection(rejection.status(), rejection.body_text()))
}
