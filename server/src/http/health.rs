use axum::{extract::State, http::StatusCode};

use crate::{error::ApiResult, state::AppState};

/// Check that the server can reach its database.
#[utoipa::path(get, path = "/health", tag = "health", security(()), responses((status = NO_CONTENT)))]
pub async fn check_health(State(state): State<AppState>) -> ApiResult<StatusCode> {
    sqlx::query("SELECT 1").execute(&state.pool).await?;
    Ok(StatusCode::NO_CONTENT)
}
