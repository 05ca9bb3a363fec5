use axum::{Json, extract::State, http::StatusCode};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    credentials::{CurrentPassword, EmailAddress, NewPassword},
    passwords::{hash_password, verify_password},
    sessions::{SessionTokens, create_session, revoke_session, rotate_refresh_token},
    tokens::TokenKind,
};
use crate::{
    error::{ApiError, ApiResult, ConstraintResult, ErrorCode},
    http::extract::ValidJson,
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
pub struct RegisterRequest {
    #[garde(dive)]
    email: EmailAddress,
    #[garde(dive)]
    password: NewPassword,
}

/// Create an account and sign in to it.
#[utoipa::path(
    post, path = "/auth/register", tag = "auth", security(()),
    request_body = RegisterRequest,
    responses((status = CREATED, body = SessionTokens))
)]
pub async fn register_account(
    State(state): State<AppState>,
    ValidJson(request): ValidJson<RegisterRequest>,
) -> ApiResult<(StatusCode, Json<SessionTokens>)> {
    let password_hash = hash_password(request.password.0).await?;
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email, password_hash) VALUES ($1, $2) RETURNING id",
        request.email.as_str(),
        password_hash,
    )
    .fetch_one(&state.pool)
    .await
    .map_violation(
        "users_email_key",
        ApiError::new(ErrorCode::EmailTaken, "email belongs to an existing account"),
    )?;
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
    ValidJson(request): ValidJson<LoginRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let (user_id, stored_hash) = sqlx::query!(
        "SELECT id, password_hash FROM users WHERE email = $1",
        request.email.as_str(),
    )
    .fetch_optional(&state.pool)
    .await?
    .map(|user| (user.id, user.password_hash))
    .unzip();

    let password_matches = verify_password(request.password.0, stored_hash).await?;
    match user_id {
        Some(user_id) if password_matches => Ok(Json(create_session(&state, user_id).await?)),
        _ => Err(ApiError::new(ErrorCode::InvalidCredentials, "email or password is incorrect")),
    }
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
