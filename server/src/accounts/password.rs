//! Confirming, changing and resetting a password.

use axum::{Json, extract::State, http::StatusCode};
use garde::Validate;
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::codes::{CodePurpose, EmailCode, redeem_code, request_code};
use crate::{
    auth::{
        access::AuthenticatedUser,
        client_network::ClientNetwork,
        credentials::{CurrentPassword, EmailAddress, NewPassword},
        limits::{self, verify_password_within_quotas},
        passwords::hash_password,
        sessions::{SessionTokens, create_deleted_account_error, create_session},
    },
    error::{ApiError, ApiResult, ErrorCode},
    http::extract::ValidJson,
    mail::notices::{AccountNotice, enqueue_notice},
    rate_limit::consume_quotas,
    state::AppState,
};

/// A mismatch is not a 401, which would make the app refresh its tokens.
pub(super) async fn confirm_password(
    pool: &PgPool,
    user_id: Uuid,
    password: CurrentPassword,
) -> ApiResult<()> {
    let stored_hash = sqlx::query_scalar!("SELECT password_hash FROM users WHERE id = $1", user_id)
        .fetch_optional(pool)
        .await?;
    let quotas = [(limits::PASSWORD_FAILURES_PER_USER, user_id.to_string())];
    if verify_password_within_quotas(pool, &quotas, password, stored_hash).await? {
        return Ok(());
    }
    Err(ApiError::new(ErrorCode::IncorrectPassword, "password is incorrect"))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordChange {
    #[garde(dive)]
    current_password: CurrentPassword,
    #[garde(dive)]
    new_password: NewPassword,
}

/// Change the password and revoke every other session.
#[utoipa::path(
    put, path = "/account/password", tag = "accounts",
    request_body = PasswordChange,
    responses((status = NO_CONTENT))
)]
pub async fn change_password(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    ValidJson(request): ValidJson<PasswordChange>,
) -> ApiResult<StatusCode> {
    confirm_password(&state.pool, user.id, request.current_password).await?;
    let password_hash = hash_password(request.new_password.0).await?;

    let mut transaction = state.pool.begin().await?;
    replace_password(&mut transaction, user.id, &password_hash, Some(user.session_id)).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct PasswordResetRequest {
    #[garde(dive)]
    email: EmailAddress,
}

/// Mail a reset code. The response is the same whether or not the address has an account.
#[utoipa::path(
    post, path = "/auth/password-reset", tag = "auth", security(()),
    request_body = PasswordResetRequest,
    responses((status = NO_CONTENT))
)]
pub async fn request_password_reset(
    State(state): State<AppState>,
    network: ClientNetwork,
    ValidJson(request): ValidJson<PasswordResetRequest>,
) -> ApiResult<StatusCode> {
    let email = request.email.as_str();
    let quotas = [
        (limits::RESET_REQUESTS_PER_NETWORK, network.to_string()),
        (limits::CODES_PER_RECIPIENT, email.to_owned()),
    ];
    consume_quotas(&state.pool, &quotas).await?;
    request_code(&state.pool, email, CodePurpose::PasswordReset, email).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordResetConfirmation {
    #[garde(dive)]
    email: EmailAddress,
    #[garde(dive)]
    code: EmailCode,
    #[garde(dive)]
    new_password: NewPassword,
}

/// Set a new password with a reset code, revoke every session and sign in.
#[utoipa::path(
    post, path = "/auth/password-reset/confirm", tag = "auth", security(()),
    request_body = PasswordResetConfirmation,
    responses((status = OK, body = SessionTokens))
)]
pub async fn confirm_password_reset(
    State(state): State<AppState>,
    network: ClientNetwork,
    ValidJson(request): ValidJson<PasswordResetConfirmation>,
) -> ApiResult<Json<SessionTokens>> {
    consume_quotas(&state.pool, &[(limits::RESET_REQUESTS_PER_NETWORK, network.to_string())])
        .await?;
    let password_hash = hash_password(request.new_password.0).await?;

    let (mut transaction, code) =
        redeem_code(&state, request.email.as_str(), CodePurpose::PasswordReset, &request.code)
            .await?;
    replace_password(&mut transaction, code.user_id, &password_hash, None).await?;
    transaction.commit().await?;
    Ok(Json(create_session(&state, code.user_id).await?))
}

/// Also revokes what the previous password gave access to: sessions and a pending email change.
async fn replace_password(
    transaction: &mut PgConnection,
    user_id: Uuid,
    password_hash: &str,
    retained_session_id: Option<Uuid>,
) -> ApiResult<()> {
    let email = sqlx::query_scalar!(
        "UPDATE users SET password_hash = $2 WHERE id = $1 RETURNING email",
        user_id,
        password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_deleted_account_error)?;
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        retained_session_id,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM email_codes WHERE user_id = $1", user_id)
        .execute(&mut *transaction)
        .await?;
    Ok(enqueue_notice(transaction, &email, AccountNotice::PasswordChanged).await?)
}
