//! The access gate. A handler states who may call it by taking one of these extractors.

use axum::{
    extract::FromRequestParts,
    http::{header::AUTHORIZATION, request::Parts},
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::tokens::TokenKind;
use crate::{
    accounts::model::Role,
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

/// What an account may use. Each level includes the ones before it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "access_level", rename_all = "camelCase")]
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
        state.authenticator.load_user(read_session_id(parts, state)?).await
    }
}

/// Defines an extractor that authenticates the user and then applies one check.
macro_rules! define_gate {
    ($(#[$attribute:meta])* $name:ident, $check:ident($required:expr)) => {
        $(#[$attribute])*
        pub struct $name(pub AuthenticatedUser);

        impl FromRequestParts<AppState> for $name {
            type Rejection = ApiError;

            async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
                let user = AuthenticatedUser::from_request_parts(parts, state).await?;
                user.$check($required)?;
                Ok(Self(user))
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

/// The [`ActiveSubscriber`] gate for a handler whose own statement requires full access in
/// `session_access`, which saves a round trip. It verifies only the token: unless that statement
/// succeeds, call [`Self::authorize_user`] before returning data or a client error.
pub struct DeferredActiveSubscriber {
    pub session_id: Uuid,
}

impl DeferredActiveSubscriber {
    pub async fn authorize_user(&self, state: &AppState) -> ApiResult<AuthenticatedUser> {
        let user = state.authenticator.load_user(self.session_id).await?;
        user.require_access(AccessLevel::Full)?;
        Ok(user)
    }
}

impl FromRequestParts<AppState> for DeferredActiveSubscriber {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Ok(Self { session_id: read_session_id(parts, state)? })
    }
}
