//! The transitions from `none` and `rejected` to `pending`.

use std::{path::Path, time::Duration};

use anyhow::Context;
use axum::{Json, extract::State};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    form::ProofForm,
    proof_image::convert_to_jpeg,
    storage::{convert_storage_error, delete_proof, enqueue_proof_deletion, write_proof},
};
use crate::{
    accounts::{
        model::{DisplayName, Profession},
        profile::{Account, load_account},
    },
    auth::access::AuthenticatedUser,
    error::{ApiError, ApiResult, ErrorCode},
    jobs::{Job, queue::enqueue_delayed_job},
    rate_limit::{RateLimit, consume_quotas},
    state::AppState,
};

/// Bounds the image decoding that one account can cause.
const UPLOADS_PER_USER: RateLimit =
    RateLimit { name: "proof_upload", max_count: 20, window: Duration::from_hours(1) };
/// Far longer than a submission's transaction lasts.
const CLEANUP_DELAY: Duration = Duration::from_hours(1);

pub struct NewSubmission {
    pub id: Uuid,
    pub user_id: Uuid,
    pub display_name: DisplayName,
    pub profession: Profession,
    pub jpeg: Vec<u8>,
}

/// Submit a profile and a proof of professional status, for the first time or after a rejection.
#[utoipa::path(
    post, path = "/profile/proof", tag = "verification",
    request_body(content = ProofForm, content_type = "multipart/form-data"),
    responses((status = OK, body = Account))
)]
pub async fn submit_proof(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    form: ProofForm,
) -> ApiResult<Json<Account>> {
    consume_quotas(&state.pool, &[(UPLOADS_PER_USER, user.id.to_string())]).await?;
    let submission = NewSubmission {
        id: Uuid::new_v4(),
        user_id: user.id,
        display_name: form.display_name,
        profession: form.profession,
        jpeg: convert_to_jpeg(form.proof).await?,
    };
    // A task outlives a client disconnect, which could otherwise leave a file without a row.
    tokio::spawn(commit_submission(state.clone(), submission))
        .await
        .context("submission task panicked")??;
    Ok(Json(load_account(&state.pool, &user).await?))
}

async fn commit_submission(state: AppState, submission: NewSubmission) -> ApiResult<()> {
    let directory = &state.config.proof_directory;
    // Committed first, so that the file is deleted even if this process dies before the commit.
    let cleanup_job = Job::DeleteUncommittedProof(submission.id);
    enqueue_delayed_job(&mut *state.pool.acquire().await?, cleanup_job, CLEANUP_DELAY).await?;

    let mut transaction = state.pool.begin().await?;
    if let Err(error) = store_submission(&mut transaction, directory, &submission).await {
        if let Err(error) = delete_proof(directory, submission.id).await {
            tracing::warn!(%error, %submission.id, "cannot delete the proof of a failed submission");
        }
        return Err(error);
    }
    // A commit whose connection is lost may still have succeeded, so the job decides on its file.
    Ok(transaction.commit().await?)
}

pub async fn store_submission(
    transaction: &mut PgConnection,
    proof_directory: &Path,
    submission: &NewSubmission,
) -> ApiResult<()> {
    let transition = sqlx::query!(
        "UPDATE users SET verification = 'pending', display_name = $2, profession = $3
         WHERE id = $1 AND role = 'learner' AND verification IN ('none', 'rejected')",
        submission.user_id,
        submission.display_name.as_str(),
        submission.profession as Profession,
    )
    .execute(&mut *transaction)
    .await?;
    if transition.rows_affected() == 0 {
        let message = "only a learner whose verification is none or rejected can submit a proof";
        return Err(ApiError::new(ErrorCode::StateConflict, message));
    }

    enqueue_proof_deletion(transaction, submission.user_id).await?;
    sqlx::query!(
        "INSERT INTO proof_submissions (id, user_id, submission_number)
         SELECT $1, $2, count(*) + 1 FROM proof_submissions WHERE user_id = $2",
        submission.id,
        submission.user_id,
    )
    .execute(transaction)
    .await?;
    write_proof(proof_directory, submission.id, &submission.jpeg)
        .await
        .map_err(convert_storage_error)
}
