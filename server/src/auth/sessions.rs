//! A session is one sign-in. Deleting its row revokes its access and refresh tokens at once.

use chrono::{TimeDelta, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::tokens::{Claims, TokenKeys, TokenKind};
use crate::{
    error::{ApiError, ApiResult, ConstraintResult, ErrorCode},
    state::AppState,
};

/// How long a rotated refresh token still works, for a client that never received the response.
const REUSE_WINDOW: TimeDelta = TimeDelta::minutes(5);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionTokens {
    pub user_id: Uuid,
    pub access_token: String,
    pub refresh_token: String,
}

struct Session {
    id: Uuid,
    user_id: Uuid,
    refresh_token_id: Uuid,
}

impl Session {
    fn issue_tokens(&self, keys: &TokenKeys) -> ApiResult<SessionTokens> {
        let access_claims = Claims::new(TokenKind::Access, self.id, Uuid::new_v4());
        let refresh_claims = Claims::new(TokenKind::Refresh, self.id, self.refresh_token_id);
        Ok(SessionTokens {
            user_id: self.user_id,
            access_token: keys.sign_token(&access_claims)?,
            refresh_token: keys.sign_token(&refresh_claims)?,
        })
    }
}

/// The error of a request whose account was deleted after it was authenticated.
pub fn create_deleted_account_error() -> ApiError {
    ApiError::new(ErrorCode::Unauthenticated, "account is deleted")
}

pub async fn create_session(state: &AppState, user_id: Uuid) -> ApiResult<SessionTokens> {
    sqlx::query_as!(
        Session,
        "INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2)
         RETURNING id, user_id, refresh_token_id",
        user_id,
        Utc::now() + TokenKind::Refresh.lifetime(),
    )
    .fetch_one(&state.pool)
    .await
    .map_violation("sessions_user_id_fkey", create_deleted_account_error())?
    .issue_tokens(&state.token_keys)
}

/// Exchanges a refresh token for a new pair. Reuse of a rotated token outside [`REUSE_WINDOW`]
/// indicates theft and revokes the session.
pub async fn rotate_refresh_token(state: &AppState, claims: &Claims) -> ApiResult<SessionTokens> {
    let rotated_session = sqlx::query_as!(
        Session,
        "UPDATE sessions
         SET previous_refresh_token_id = refresh_token_id, refresh_token_id = gen_random_uuid(),
             rotated_at = now(), expires_at = $3
         WHERE id = $1 AND refresh_token_id = $2
         RETURNING id, user_id, refresh_token_id",
        claims.session_id,
        claims.token_id,
        Utc::now() + TokenKind::Refresh.lifetime(),
    )
    .fetch_optional(&state.pool)
    .await?;
    if let Some(session) = rotated_session {
        return session.issue_tokens(&state.token_keys);
    }

    let retried_session = sqlx::query_as!(
        Session,
        "SELECT id, user_id, refresh_token_id FROM sessions
         WHERE id = $1 AND previous_refresh_token_id = $2 AND rotated_at > $3",
        claims.session_id,
        claims.token_id,
        Utc::now() - REUSE_WINDOW,
    )
    .fetch_optional(&state.pool)
    .await?;
    if let Some(session) = retried_session {
        return session.issue_tokens(&state.token_keys);
    }

    revoke_session(&state.pool, claims.session_id).await?;
    Err(ApiError::new(ErrorCode::Unauthenticated, "refresh token is revoked"))
}

pub async fn revoke_session(pool: &PgPool, session_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session_id).execute(pool).await?;
    Ok(())
}

pub async fn purge_expired_sessions(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= now()").execute(pool).await?;
    Ok(())
}
