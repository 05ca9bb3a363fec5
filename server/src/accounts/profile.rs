use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{DisplayName, Profession, Role, VerificationStatus, reject_control_characters};
use crate::{
    auth::{
        access::{AccessLevel, ApprovedUser, AuthenticatedUser},
        sessions::create_deleted_account_error,
    },
    error::{ApiError, ApiResult},
    http::extract::ValidJson,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    id: Uuid,
    pub email: String,
    #[schema(required)]
    display_name: Option<String>,
    #[schema(required)]
    profession: Option<Profession>,
    role: Role,
    verification: VerificationStatus,
    /// When the latest proof was submitted.
    #[schema(required)]
    submitted_at: Option<DateTime<Utc>>,
    /// Why the latest proof was rejected.
    #[schema(required)]
    reject_reason: Option<String>,
    access: AccessLevel,
}

/// Get the signed-in account and its access level.
#[utoipa::path(get, path = "/account", tag = "accounts", responses((status = OK, body = Account)))]
pub async fn get_account(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Account>> {
    Ok(Json(load_account(&state.pool, &user).await?))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfileUpdate {
    #[garde(dive, custom(reject_control_characters))]
    display_name: DisplayName,
    /// Staff only: a learner keeps the profession that was verified.
    #[garde(skip)]
    profession: Option<Profession>,
}

/// Change the display name and, for staff, the profession.
#[utoipa::path(
    put, path = "/profile", tag = "accounts",
    request_body = ProfileUpdate,
    responses((status = OK, body = Account))
)]
pub async fn update_profile(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    ValidJson(request): ValidJson<ProfileUpdate>,
) -> ApiResult<Json<Account>> {
    if user.role == Role::Learner && request.profession.is_some() {
        return Err(ApiError::invalid_field("profession", "cannot be changed by a learner"));
    }
    sqlx::query!(
        "UPDATE users SET display_name = $2, profession = coalesce($3, profession) WHERE id = $1",
        user.id,
        request.display_name.as_str(),
        request.profession as Option<Profession>,
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(load_account(&state.pool, &user).await?))
}

pub async fn load_account(pool: &PgPool, user: &AuthenticatedUser) -> ApiResult<Account> {
    let profile = sqlx::query!(
        r#"SELECT email AS "email!", display_name, profession AS "profession: Profession",
                  verification AS "verification!: VerificationStatus",
                  submitted_at AS "submitted_at?", reject_reason
           FROM users LEFT JOIN proof_submissions ON user_id = users.id
           WHERE users.id = $1
           ORDER BY submission_number DESC
           LIMIT 1"#,
        user.id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(create_deleted_account_error)?;

    Ok(Account {
        id: user.id,
        email: profile.email,
        display_name: profile.display_name,
        profession: profile.profession,
        role: user.role,
        verification: profile.verification,
        submitted_at: profile.submitted_at,
        reject_reason: profile.reject_reason,
        access: user.access,
    })
}
