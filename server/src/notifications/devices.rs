//! Push tokens, one per session.

use axum::{extract::State, http::StatusCode};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::DevicePlatform;
use crate::{
    auth::access::ApprovedUser, define_text, error::ApiResult, http::extract::ValidJson,
    state::AppState,
};

define_text!(DeviceToken, 1..=512);

#[derive(Deserialize, Validate, ToSchema)]
pub struct RegisterDeviceRequest {
    #[garde(dive)]
    token: DeviceToken,
    #[garde(skip)]
    platform: DevicePlatform,
}

/// Register the push token of the caller's session.
///
/// It replaces the session's previous token, and moves from any other session that had it.
#[utoipa::path(
    post, path = "/devices", tag = "notifications",
    request_body = RegisterDeviceRequest,
    responses((status = NO_CONTENT))
)]
pub async fn register_device(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    ValidJson(request): ValidJson<RegisterDeviceRequest>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    // The lock orders this request with the session's other registrations and with its deletion.
    sqlx::query!("SELECT FROM sessions WHERE id = $1 FOR UPDATE", user.session_id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!("DELETE FROM devices WHERE session_id = $1", user.session_id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!(
        "INSERT INTO devices (session_id, token, platform)
         SELECT id, $2, $3 FROM sessions WHERE id = $1
         ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id, platform = excluded.platform",
        user.session_id,
        request.token.as_str(),
        request.platform as DevicePlatform,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Unregister the push token of the caller's session. Signing out does the same.
#[utoipa::path(delete, path = "/devices", tag = "notifications", responses((status = NO_CONTENT)))]
pub async fn unregister_device(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM devices WHERE session_id = $1", user.session_id)
        .execute(&state.pool)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}
