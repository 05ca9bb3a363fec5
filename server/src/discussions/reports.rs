//! A member's report of a post.

use std::time::Duration;

use axum::{extract::State, http::StatusCode};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::ReportReason;
use crate::{
    auth::access::CurrentOrFormerSubscriber,
    error::{ApiError, ApiResult},
    http::extract::ValidJson,
    rate_limit::RateLimit,
    state::AppState,
};

const REPORT_LIMIT: RateLimit =
    RateLimit { name: "report", max_count: 60, window: Duration::from_hours(1) };

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CreateReportRequest {
    /// Id of a thread or a reply.
    post_id: Uuid,
    reason: ReportReason,
}

/// Report another member's post. Repeating a report of the same text has no effect.
#[utoipa::path(
    post, path = "/reports", tag = "discussions",
    request_body = CreateReportRequest,
    responses((status = NO_CONTENT))
)]
pub async fn create_report(
    State(state): State<AppState>,
    CurrentOrFormerSubscriber(user): CurrentOrFormerSubscriber,
    ValidJson(request): ValidJson<CreateReportRequest>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    REPORT_LIMIT.consume_quota(&mut transaction, user.id).await?;
    // The lock orders this report with the post's edits, decisions and other reports.
    let post = sqlx::query!(
        "SELECT author_id, hidden FROM posts
         WHERE id = $1 AND theme_id IN (SELECT id FROM visible_themes)
         FOR NO KEY UPDATE",
        request.post_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("post_id", request.post_id))?;

    if post.author_id == Some(user.id) {
        return Err(ApiError::invalid_field("postId", "a member cannot report their own post"));
    }
    if !post.hidden {
        record_report(&mut transaction, user.id, request.post_id, request.reason).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Stores a report with the post's current text, and adds the post to the open queue.
pub async fn record_report(
    transaction: &mut PgConnection,
    reporter_id: Uuid,
    post_id: Uuid,
    reason: ReportReason,
) -> sqlx::Result<()> {
    let insertion = sqlx::query!(
        "INSERT INTO reports (post_id, reporter_id, reason, title, body, written_at)
         SELECT id, $2, $3, title, body, coalesce(edited_at, created_at) FROM posts WHERE id = $1
         ON CONFLICT DO NOTHING",
        post_id,
        reporter_id,
        reason as ReportReason,
    )
    .execute(&mut *transaction)
    .await?;
    if insertion.rows_affected() == 0 {
        return Ok(());
    }

    // A new report of a dismissed post queues it afresh.
    sqlx::query!("DELETE FROM reported_posts WHERE post_id = $1 AND state = 'dismissed'", post_id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!(
        "INSERT INTO reported_posts (post_id, has_patient_data) VALUES ($1, $2)
         ON CONFLICT (post_id) DO UPDATE SET has_patient_data = reported_posts.has_patient_data OR $2",
        post_id,
        reason == ReportReason::PatientData,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
