//! Ages an account's spaced repetition schedules, so that nobody has to wait for a due date.

use axum::{Json, Router, extract::State, routing::post};
use posolo_server::{auth::access::AuthenticatedUser, error::ApiResult, state::AppState};
use serde::Deserialize;

#[derive(Deserialize)]
struct AdvanceRequest {
    days: i16,
}

pub fn create_router() -> Router<AppState> {
    Router::new().route("/repetition/advance", post(advance_schedules))
}

async fn advance_schedules(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<AdvanceRequest>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE repetition_items SET due_at = due_at - $2 * interval '24 hours' WHERE user_id = $1",
        user.id,
        f64::from(request.days),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
