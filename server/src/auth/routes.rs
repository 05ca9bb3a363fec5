use axum::{Json, extract::State, http::StatusCode};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    client_network::ClientNetwork,
    credentials::{CurrentPassword, EmailAddress, NewPassword, create_email_taken_error},
    limits::{self, verify_password_within_quotas},
    passwords::hash_password,
    sessions::{SessionTokens, create_session, revoke_session, rotate_refresh_token},
    tokens::TokenKind,
};
use crate::{
    error::{ApiError, ApiResult, ConstraintResult, ErrorCode},
    http::extract::ValidJson,
    rate_limit::consume_quotas,
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RegisterRequest {
    #[garde(dive)]
    email: EmailAddress,
    #[garde(dive)]
    password: NewPassword,
    /// Must be true.
    #[garde(custom(require_acceptance))]
    has_accepted_terms: bool,
}

fn require_acceptance(is_accepted: &bool, _context: &()) -> garde::Result {
    if *is_accepted { Ok(()) } else { Err(garde::Error::new("must be true")) }
}

/// Create an account and sign in to it.
#[utoipa::path(
    post, path = "/auth/register", tag = "auth", security(()),
    request_body = RegisterRequest,
    responses((status = CREATED, body = SessionTokens))
)]
pub async fn register_account(
    State(state): State<AppState>,
    network: ClientNetwork,
    ValidJson(request): ValidJson<RegisterRequest>,
) -> ApiResult<(StatusCode, Json<SessionTokens>)> {
    consume_quotas(&state.pool, &[(limits::REGISTRATIONS_PER_NETWORK, network.to_string())])
        .await?;
    let password_hash = hash_password(request.password.0).await?;
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email, password_hash, terms_accepted_at) VALUES ($1, $2, now())
         RETURNING id",
        request.email.as_str(),
        password_hash,
    )
    .fetch_one(&state.pool)
    .await
    .map_violation("users_email_key", create_email_taken_error())?;
    Ok((StatusCode::CREATED, Json(create_session(&state, user_id).await?)))
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct LoginRequest {
    #[garde(dive)]
    email: EmailAddress,
    #[garde(dive)]
    password: CurrentPassword,
}

/// Sign in with an email address and a password.
#[utoipa::path(
    post, path = "/auth/login", tag = "auth", security(()),
    request_body = LoginRequest,
    responses((status = OK, body = SessionTokens))
)]
pub async fn log_in(
    State(state): State<AppState>,
    network: ClientNetwork,
    ValidJson(request): ValidJson<LoginRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let email = request.email.as_str();
    let (user_id, stored_hash) =
        sqlx::query!("SELECT id, password_hash FROM users WHERE email = $1", email)
            .fetch_optional(&state.pool)
            .await?
            .map(|user| (user.id, user.password_hash))
            .unzip();

    let quotas = [
        (limits::LOGIN_FAILURES_PER_EMAIL_AND_NETWORK, format!("{network} {email}")),
        (limits::LOGIN_FAILURES_PER_EMAIL, email.to_owned()),
        (limits::LOGIN_FAILURES_PER_NETWORK, network.to_string()),
    ];
    let password_matches =
        verify_password_within_quotas(&state.pool, &quotas, request.password, stored_hash.clone())
            .await?;
    let (Some(user_id), true) = (user_id, password_matches) else {
        return Err(create_credentials_error());
    };

    let tokens = create_session(&state, user_id).await?;
    // A password change during the verification could not revoke this session, which is newer.
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE",
        user_id,
        stored_hash,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_credentials_error)?;
    Ok(Json(tokens))
}

fn create_credentials_error() -> ApiError {
    ApiError::new(ErrorCode::InvalidCredentials, "email or password is incorrect")
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshTokenRequest {
    #[garde(skip)]
    refresh_token: String,
}

/// Exchange a refresh token for a new pair of tokens.
#[utoipa::path(
    post, path = "/auth/refresh", tag = "auth", security(()),
    request_body = RefreshTokenRequest,
    responses((status = OK, body = SessionTokens))
)]
pub async fn refresh_session(
    State(state): State<AppState>,
    ValidJson(request): ValidJson<RefreshTokenRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let claims = state.token_keys.verify_token(&request.refresh_token, TokenKind::Refresh)?;
    Ok(Json(rotate_refresh_token(&state, &claims).await?))
}

/// Revoke the session that a refresh token belongs to.
#[utoipa::path(
    post, path = "/auth/logout", tag = "auth", security(()),
    request_body = RefreshTokenRequest,
    responses((status = NO_CONTENT))
)]
pub async fn log_out(
    State(state): State<AppState>,
    ValidJson(request): ValidJson<RefreshTokenRequest>,
) -> ApiResult<StatusCode> {
    let claims = state.token_keys.verify_token(&request.refresh_token, TokenKind::Refresh)?;
    revoke_session(&state.pool, claims.session_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
