use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{Profession, Role, VerificationStatus};
use crate::{
    auth::access::{AccessLevel, AuthenticatedUser},
    error::ApiResult,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    id: Uuid,
    email: String,
    #[schema(required)]
    display_name: Option<String>,
    #[schema(required)]
    profession: Option<Profession>,
    role: Role,
    verification: VerificationStatus,
    access: AccessLevel,
}

/// Get the signed-in account and its access level.
#[utoipa::path(get, path = "/account", tag = "accounts", responses((status = OK, body = Account)))]
pub async fn get_account(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Account>> {
    let profile = sqlx::query!(
        r#"SELECT email, display_name, profession AS "profession: Profession",
                  verification AS "verification: VerificationStatus"
           FROM users WHERE id = $1"#,
        user.id,
    )
    .fetch_one(&state.pool)
    .await?;

    Ok(Json(Account {
        id: user.id,
        email: profile.email,
        display_name: profile.display_name,
        profession: profile.profession,
        role: user.role,
        verification: profile.verification,
        access: user.access,
    }))
}
