//! The transitions from `pending` to `approved` and `rejected`.

use axum::{extract::State, http::StatusCode};
use garde::Validate;
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    accounts::model::VerificationStatus,
    auth::access::Verifier,
    define_text,
    error::{ApiError, ApiResult, ErrorCode},
    http::extract::{Path, ValidJson},
    mail::notices::{AccountNotice, enqueue_notice},
    state::AppState,
};

define_text!(RejectReason, 5..=500);

#[derive(Clone, Copy)]
pub enum Decision<'a> {
    Approve,
    Reject { reason: &'a str },
}

/// Approve a submission. One that is already decided or replaced returns 409.
#[utoipa::path(
    post, path = "/staff/verifications/{id}/approve", tag = "verification",
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT))
)]
pub async fn approve_submission(
    State(state): State<AppState>,
    Verifier(verifier): Verifier,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    commit_decision(&state.pool, id, verifier.id, Decision::Approve).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct SubmissionRejection {
    /// Shown and mailed to the applicant.
    #[garde(dive)]
    reason: RejectReason,
}

/// Reject a submission. One that is already decided or replaced returns 409.
#[utoipa::path(
    post, path = "/staff/verifications/{id}/reject", tag = "verification",
    params(("id" = Uuid, Path)),
    request_body = SubmissionRejection,
    responses((status = NO_CONTENT))
)]
pub async fn reject_submission(
    State(state): State<AppState>,
    Verifier(verifier): Verifier,
    Path(id): Path<Uuid>,
    ValidJson(request): ValidJson<SubmissionRejection>,
) -> ApiResult<StatusCode> {
    let decision = Decision::Reject { reason: request.reason.as_str() };
    commit_decision(&state.pool, id, verifier.id, decision).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn commit_decision(
    pool: &PgPool,
    submission_id: Uuid,
    verifier_id: Uuid,
    decision: Decision<'_>,
) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let applicant_email =
        store_decision(&mut transaction, submission_id, verifier_id, decision).await?;
    let notice = match decision {
        Decision::Approve => AccountNotice::ProofApproved,
        Decision::Reject { reason } => AccountNotice::ProofRejected { reason },
    };
    enqueue_notice(&mut transaction, &applicant_email, notice).await?;
    Ok(transaction.commit().await?)
}

/// Returns the applicant's email address.
pub async fn store_decision(
    transaction: &mut PgConnection,
    submission_id: Uuid,
    verifier_id: Uuid,
    decision: Decision<'_>,
) -> ApiResult<String> {
    let (verification, reject_reason) = match decision {
        Decision::Approve => (VerificationStatus::Approved, None),
        Decision::Reject { reason } => (VerificationStatus::Rejected, Some(reason)),
    };
    // Lock the user's row before the submission's, as account deletion does, to prevent deadlocks.
    let applicant = sqlx::query!(
        "SELECT id, email FROM users
         WHERE id = (SELECT user_id FROM proof_submissions WHERE id = $1) AND role = 'learner'
         FOR NO KEY UPDATE",
        submission_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("submission_id", submission_id))?;

    let transition = sqlx::query!(
        "UPDATE proof_submissions SET decided_at = now(), decided_by = $2, reject_reason = $3
         WHERE id = $1 AND decided_at IS NULL",
        submission_id,
        verifier_id,
        reject_reason,
    )
    .execute(&mut *transaction)
    .await?;
    if transition.rows_affected() == 0 {
        let message = format!("submission_id {submission_id} is already decided or replaced");
        return Err(ApiError::new(ErrorCode::SubmissionOutdated, message));
    }

    sqlx::query!(
        "UPDATE users SET verification = $2 WHERE id = $1",
        applicant.id,
        verification as VerificationStatus,
    )
    .execute(transaction)
    .await?;
    Ok(applicant.email)
}
