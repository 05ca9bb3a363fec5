//! A trainer's decision on a reported post.

use axum::{extract::State, http::StatusCode};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::ReportState;
use crate::{
    auth::access::Trainer,
    error::{ApiError, ApiResult, ErrorCode},
    http::extract::{Path, ValidJson},
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
pub struct ReportDecision {
    /// `hidden` hides the post, `dismissed` leaves it visible, and `open` undoes either.
    #[garde(skip)]
    state: ReportState,
}

/// Hide a reported post, dismiss its reports, or return it to the open queue.
#[utoipa::path(
    put, path = "/staff/reports/{id}", tag = "moderation",
    params(("id" = Uuid, Path, description = "Id of the reported post.")),
    request_body = ReportDecision,
    responses((status = NO_CONTENT))
)]
pub async fn decide_report(
    State(state): State<AppState>,
    Trainer(trainer): Trainer,
    Path(id): Path<Uuid>,
    ValidJson(decision): ValidJson<ReportDecision>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    apply_decision(&mut transaction, id, decision.state).await?;
    transaction.commit().await?;
    tracing::info!(trainer_id = %trainer.id, post_id = %id, state = ?decision.state, "report decided");
    Ok(StatusCode::NO_CONTENT)
}

pub async fn apply_decision(
    transaction: &mut PgConnection,
    post_id: Uuid,
    new_state: ReportState,
) -> ApiResult<()> {
    // Updating the post first takes the lock that reports and other decisions wait for.
    let is_hidden = new_state == ReportState::Hidden;
    sqlx::query!("UPDATE posts SET hidden = $2 WHERE id = $1", post_id, is_hidden)
        .execute(&mut *transaction)
        .await?;
    let current_state = sqlx::query_scalar!(
        r#"SELECT state AS "state: ReportState" FROM reported_posts WHERE post_id = $1"#,
        post_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("post_id", post_id))?;

    // A dismissal sent from an outdated list must not reveal what another trainer has hidden.
    if (current_state, new_state) == (ReportState::Hidden, ReportState::Dismissed) {
        let message = format!("post_id {post_id} is hidden; set state open before dismissed");
        return Err(ApiError::new(ErrorCode::StateConflict, message));
    }
    sqlx::query!(
        "WITH decided_reports AS (UPDATE reports SET state = $3 WHERE post_id = $1 AND state = $2)
         UPDATE reported_posts SET state = $3, state_changed_at = now()
         WHERE post_id = $1 AND state <> $3",
        post_id,
        current_state as ReportState,
        new_state as ReportState,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
