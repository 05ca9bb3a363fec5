//! Creates accounts in any state, for the seed and for end-to-end tests.

use axum::{Json, Router, extract::State, routing::post};
use chrono::{TimeDelta, Utc};
use posolo_server::{
    accounts::model::{Profession, Role, VerificationStatus},
    auth::{
        passwords::hash_password,
        sessions::{SessionTokens, create_session},
    },
    error::ApiResult,
    state::AppState,
};
use serde::Deserialize;
use sqlx::PgConnection;
use tokio::sync::OnceCell;
use uuid::Uuid;

/// Password of every account that this module creates.
const PASSWORD: &str = "posolo-dev-password";
static PASSWORD_HASH: OnceCell<String> = OnceCell::const_new();

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct AccountFixture {
    pub email: String,
    pub display_name: Option<String>,
    pub profession: Option<Profession>,
    pub role: Role,
    pub verification: VerificationStatus,
    /// A `subscription_state` value.
    pub subscription: Option<String>,
}

pub fn create_router() -> Router<AppState> {
    Router::new().route("/accounts", post(create_account))
}

/// Signs in to the fixture's account, after creating it if its email address is new.
async fn create_account(
    State(state): State<AppState>,
    Json(fixture): Json<AccountFixture>,
) -> ApiResult<Json<SessionTokens>> {
    let existing_id = sqlx::query_scalar!("SELECT id FROM users WHERE email = $1", fixture.email)
        .fetch_optional(&state.pool)
        .await?;
    let user_id = match existing_id {
        Some(user_id) => user_id,
        None => insert_account(&mut *state.pool.acquire().await?, &fixture).await?,
    };
    Ok(Json(create_session(&state, user_id).await?))
}

pub async fn insert_account(
    connection: &mut PgConnection,
    fixture: &AccountFixture,
) -> anyhow::Result<Uuid> {
    let password_hash =
        PASSWORD_HASH.get_or_try_init(|| hash_password(PASSWORD.to_owned())).await?;
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (id, email, password_hash, display_name, profession, role, verification)
         VALUES (md5($1)::uuid, $1, $2, $3, $4, $5, $6)
         RETURNING id",
        fixture.email,
        password_hash,
        fixture.display_name,
        fixture.profession as Option<Profession>,
        fixture.role as Role,
        fixture.verification as VerificationStatus,
    )
    .fetch_one(&mut *connection)
    .await?;

    if let Some(state) = &fixture.subscription {
        let remaining_days = match state.as_str() {
            "active" => 365,
            "grace" => 9,
            _ => -3,
        };
        sqlx::query!(
            "INSERT INTO subscriptions (store, original_transaction_id, user_id, plan, state, expires_at)
             VALUES ('apple', gen_random_uuid(), $1, 'yearly', $2::text::subscription_state, $3)",
            user_id,
            state,
            Utc::now() + TimeDelta::days(remaining_days),
        )
        .execute(connection)
        .await?;
    }
    Ok(user_id)
}
