//! The access gate. A handler states who may call it by taking one of these extractors.

use axum::{
    extract::FromRequestParts,
    http::{header::AUTHORIZATION, request::Parts},
};
use serde::Serialize;
use sqlx::{PgExecutor, Postgres, pool::PoolConnection};
use utoipa::ToSchema;
use uuid::Uuid;

use super::tokens::TokenKind;
use crate::{
    accounts::model::{Role, VerificationStatus},
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

/// What an account may use. Each level includes the ones before it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum AccessLevel {
    /// Own account only.
    Unverified,
    /// Themes, sheets and own history.
    Unsubscribed,
    /// Discussions, read-only.
    Lapsed,
    /// Quizzes, posting and messages to the trainer.
    Full,
}

/// Any signed-in account.
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub role: Role,
    pub access: AccessLevel,
}

impl AuthenticatedUser {
    /// Reads the account's current role, verification and subscription.
    pub async fn from_session(executor: impl PgExecutor<'_>, session_id: Uuid) -> ApiResult<Self> {
        let user = sqlx::query!(
            r#"SELECT users.id, users.role AS "role: Role",
                      users.verification AS "verification: VerificationStatus",
                      (SELECT bool_or(state IN ('active', 'grace') AND expires_at > now())
                       FROM subscriptions WHERE user_id = users.id) AS is_subscribed
               FROM sessions JOIN users ON users.id = sessions.user_id
               WHERE sessions.id = $1"#,
            session_id,
        )
        .fetch_optional(executor)
        .await?
        .ok_or_else(|| ApiError::new(ErrorCode::Unauthenticated, "session is revoked"))?;

        // `is_subscribed` is NULL for an account that has never had a subscription.
        let access = match (user.role, user.verification, user.is_subscribed) {
            (Role::Trainer | Role::Verifier, _, _) => AccessLevel::Full,
            (_, VerificationStatus::Approved, Some(true)) => AccessLevel::Full,
            (_, VerificationStatus::Approved, Some(false)) => AccessLevel::Lapsed,
            (_, VerificationStatus::Approved, None) => AccessLevel::Unsubscribed,
            _ => AccessLevel::Unverified,
        };
        Ok(Self { id: user.id, session_id, role: user.role, access })
    }

    pub fn require_access(&self, required: AccessLevel) -> ApiResult<()> {
        if self.access >= required {
            Ok(())
        } else if self.access == AccessLevel::Unverified {
            Err(ApiError::new(ErrorCode::VerificationRequired, "account is not approved"))
        } else {
            Err(ApiError::new(
                ErrorCode::SubscriptionRequired,
                "account has no active subscription",
            ))
        }
    }

    pub fn require_role(&self, required: Role) -> ApiResult<()> {
        if self.role == required {
            return Ok(());
        }
        let message = format!("operation requires role {required:?}, not {:?}", self.role);
        Err(ApiError::new(ErrorCode::RoleRequired, message))
    }
}

fn read_session_id(parts: &Parts, state: &AppState) -> ApiResult<Uuid> {
    let token = parts
        .headers
        .get(AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
        .ok_or_else(|| ApiError::new(ErrorCode::Unauthenticated, "bearer token is missing"))?;
    Ok(state.token_keys.verify_token(token, TokenKind::Access)?.session_id)
}

impl FromRequestParts<AppState> for AuthenticatedUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Self::from_session(&state.pool, read_session_id(parts, state)?).await
    }
}

/// Applies `Gate` and passes its database connection to the handler. The quiz routes use it because
/// each release of a connection costs a round trip.
pub struct WithConnection<Gate>(pub Gate, pub PoolConnection<Postgres>);

impl<Gate> FromRequestParts<AppState> for WithConnection<Gate>
where
    Gate: TryFrom<AuthenticatedUser, Error = ApiError>,
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session_id = read_session_id(parts, state)?;
        let mut connection = state.pool.acquire().await?;
        let user = AuthenticatedUser::from_session(&mut *connection, session_id).await?;
        Ok(Self(user.try_into()?, connection))
    }
}

/// Defines an extractor that authenticates the user and then applies one check.
macro_rules! define_gate {
    ($(#[$attribute:meta])* $name:ident, $check:ident($required:expr)) => {
        $(#[$attribute])*
        pub struct $name(pub AuthenticatedUser);

        impl TryFrom<AuthenticatedUser> for $name {
            type Error = ApiError;

            fn try_from(user: AuthenticatedUser) -> ApiResult<Self> {
                user.$check($required)?;
                Ok(Self(user))
            }
        }

        impl FromRequestParts<AppState> for $name {
            type Rejection = ApiError;

            async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
                AuthenticatedUser::from_request_parts(parts, state).await?.try_into()
            }
        }
    };
}

define_gate! {
    /// A learner whose professional status is approved, or staff.
    ApprovedUser, require_access(AccessLevel::Unsubscribed)
}
define_gate! {
    /// An approved learner who has or once had a subscription, or staff.
    CurrentOrFormerSubscriber, require_access(AccessLevel::Lapsed)
}
define_gate! {
    /// An approved learner whose subscription is active or in grace, or staff.
    ActiveSubscriber, require_access(AccessLevel::Full)
}
define_gate! { Trainer, require_role(Role::Trainer) }
define_gate! { Verifier, require_role(Role::Verifier) }
