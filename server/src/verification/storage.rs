//! Proof images in `PROOF_DIRECTORY`, each named after its submission.

use std::{
    io::{self, ErrorKind},
    path::{Path, PathBuf},
};

use anyhow::Context;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use tokio::{fs, io::AsyncWriteExt};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    jobs::{Job, queue::enqueue_job},
    state::AppState,
};

const OWNER_ONLY_MODE: u32 = 0o600;

/// Creates the directory and writes a file to it, so that a wrong setting fails at startup.
pub async fn prepare_proof_directory(directory: &Path) -> anyhow::Result<()> {
    let probe_id = Uuid::new_v4();
    let write_probe = async {
        fs::create_dir_all(directory).await?;
        write_proof(directory, probe_id, &[]).await?;
        delete_proof(directory, probe_id).await
    };
    write_probe
        .await
        .with_context(|| format!("cannot write to PROOF_DIRECTORY {}", directory.display()))
}

fn build_proof_path(directory: &Path, submission_id: Uuid) -> PathBuf {
    directory.join(format!("{submission_id}.jpg"))
}

pub(super) async fn write_proof(
    directory: &Path,
    submission_id: Uuid,
    jpeg: &[u8],
) -> io::Result<()> {
    let path = build_proof_path(directory, submission_id);
    let mut file =
        fs::File::options().write(true).create_new(true).mode(OWNER_ONLY_MODE).open(path).await?;
    file.write_all(jpeg).await?;
    // Tokio writes in the background, and only `flush` returns the error of the last write.
    file.flush().await?;
    file.sync_all().await
}

pub(super) async fn read_proof(directory: &Path, submission_id: Uuid) -> io::Result<Vec<u8>> {
    fs::read(build_proof_path(directory, submission_id)).await
}

/// Succeeds if the file does not exist.
pub(super) async fn delete_proof(directory: &Path, submission_id: Uuid) -> io::Result<()> {
    match fs::remove_file(build_proof_path(directory, submission_id)).await {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
        result => result,
    }
}

pub(super) fn convert_storage_error(error: io::Error) -> ApiError {
    tracing::error!(%error, "cannot access PROOF_DIRECTORY");
    ApiError::new(
        ErrorCode::ServiceUnavailable,
        format!("cannot access PROOF_DIRECTORY: {}", error.kind()),
    )
}

/// Deletes the user's current proof image, if there is one, once `transaction` commits.
pub async fn enqueue_proof_deletion(
    transaction: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<()> {
    let submission_id = sqlx::query_scalar!(
        "SELECT id FROM proof_submissions WHERE user_id = $1
         ORDER BY submission_number DESC LIMIT 1",
        user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(submission_id) = submission_id {
        enqueue_job(transaction, Job::DeleteProof(DeleteProof { submission_id })).await?;
    }
    Ok(())
}

#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct DeleteProof {
    submission_id: Uuid,
}

impl DeleteProof {
    pub async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        delete_proof(&state.config.proof_directory, self.submission_id).await.with_context(|| {
            format!("cannot delete the proof of submission_id {}", self.submission_id)
        })
    }
}

/// Deletes an image whose submission was never committed, and which account deletion cannot find.
pub async fn delete_uncommitted_proof(state: &AppState, submission_id: Uuid) -> anyhow::Result<()> {
    let submission = sqlx::query!("SELECT id FROM proof_submissions WHERE id = $1", submission_id)
        .fetch_optional(&state.pool)
        .await?;
    if submission.is_none() {
        DeleteProof { submission_id }.run(state).await?;
    }
    Ok(())
}
