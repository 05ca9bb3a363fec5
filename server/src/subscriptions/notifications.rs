//! Server notifications. Each only triggers a read of the store's current state, so duplicates and
//! reordering are harmless. A 5xx response makes the store deliver the notification again.

use axum::{
    extract::State,
    http::{HeaderMap, header::AUTHORIZATION},
};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    model::Store, recheck::refresh_subscription, record::record_refund, verifier::StoreError,
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    http::extract::ValidJson,
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AppleNotification {
    #[garde(skip)]
    signed_payload: String,
}

/// Receive an App Store Server Notification V2. Its signature authenticates it.
#[utoipa::path(
    post, path = "/subscriptions/notifications/apple", tag = "subscriptions", security(()),
    request_body = AppleNotification,
    responses((status = OK))
)]
pub async fn receive_apple_notification(
    State(state): State<AppState>,
    ValidJson(notification): ValidJson<AppleNotification>,
) -> ApiResult<()> {
    process_notification(&state, Store::Apple, &notification.signed_payload, None).await
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct GoogleNotification {
    #[garde(skip)]
    message: PubSubMessage,
}

#[derive(Deserialize, ToSchema)]
struct PubSubMessage {
    /// Base64-encoded JSON.
    data: String,
}

/// Receive a Google Play real-time developer notification. Pub/Sub's OIDC token authenticates it.
#[utoipa::path(
    post, path = "/subscriptions/notifications/google", tag = "subscriptions", security(()),
    request_body = GoogleNotification,
    responses((status = OK))
)]
pub async fn receive_google_notification(
    State(state): State<AppState>,
    headers: HeaderMap,
    ValidJson(notification): ValidJson<GoogleNotification>,
) -> ApiResult<()> {
    let bearer_token =
        headers.get(AUTHORIZATION).and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "));
    process_notification(&state, Store::Google, &notification.message.data, bearer_token).await
}

async fn process_notification(
    state: &AppState,
    store: Store,
    payload: &str,
    bearer_token: Option<&str>,
) -> ApiResult<()> {
    let verifier = state.services.stores.get_verifier(store)?;
    let event = match verifier.verify_notification(payload, bearer_token).await {
        Ok(Some(event)) => event,
        Ok(None) => return Ok(()),
        Err(StoreError::Invalid(reason)) => {
            return Err(ApiError::new(ErrorCode::Unauthenticated, reason));
        }
        Err(error) => return Err(error.into()),
    };

    refresh_subscription(state, &event.reference).await?;
    if let Some(refund) = &event.refund {
        record_refund(&state.pool, &event.reference, refund).await?;
    }
    Ok(())
}
