//! What a verifier reads: the submissions that await a decision.

use std::io::ErrorKind;

use axum::{Json, extract::State};
use base64::{Engine, prelude::BASE64_STANDARD};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::storage::{convert_storage_error, read_proof};
use crate::{
    accounts::model::Profession,
    auth::access::Verifier,
    badge_count::MAX_BADGE_COUNT,
    define_page,
    error::{ApiError, ApiResult},
    http::{
        extract::{Path, ValidQuery},
        pagination::{PAGE_QUERY_LIMIT, PageQuery, truncate_page},
    },
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PendingSubmission {
    id: Uuid,
    user_id: Uuid,
    display_name: String,
    profession: Profession,
    /// 1 for the user's first submission.
    submission_number: i32,
    submitted_at: DateTime<Utc>,
    #[schema(required)]
    previous_rejection: Option<PreviousRejection>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PreviousRejection {
    reason: String,
    rejected_at: DateTime<Utc>,
}

define_page!(PendingSubmissionPage, PendingSubmission);

/// List the submissions that await a decision, oldest first.
#[utoipa::path(
    get, path = "/staff/verifications", tag = "verification",
    params(PageQuery),
    responses((status = OK, body = PendingSubmissionPage))
)]
pub async fn list_pending_submissions(
    State(state): State<AppState>,
    _verifier: Verifier,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<PendingSubmissionPage>> {
    let (cursor_time, cursor_id) =
        page.decode_cursor::<(DateTime<Utc>, Uuid)>()?.unwrap_or_default();
    let mut items = sqlx::query!(
        r#"SELECT pending.id AS "id!", pending.user_id AS "user_id!",
                  display_name AS "display_name!", profession AS "profession!: Profession",
                  pending.submission_number AS "submission_number!",
                  pending.submitted_at AS "submitted_at!",
                  previous.reject_reason, previous.decided_at
           FROM pending_submissions AS pending
           LEFT JOIN proof_submissions AS previous
               ON previous.user_id = pending.user_id
              AND previous.submission_number = pending.submission_number - 1
           WHERE (pending.submitted_at, pending.id) > ($1, $2)
           ORDER BY pending.submitted_at, pending.id
           LIMIT $3"#,
        cursor_time,
        cursor_id,
        PAGE_QUERY_LIMIT,
    )
    .map(|row| PendingSubmission {
        id: row.id,
        user_id: row.user_id,
        display_name: row.display_name,
        profession: row.profession,
        submission_number: row.submission_number,
        submitted_at: row.submitted_at,
        previous_rejection: row
            .reject_reason
            .zip(row.decided_at)
            .map(|(reason, rejected_at)| PreviousRejection { reason, rejected_at }),
    })
    .fetch_all(&state.pool)
    .await?;

    let next_cursor = truncate_page(&mut items, |item| (item.submitted_at, item.id));
    Ok(Json(PendingSubmissionPage { items, next_cursor }))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PendingSubmissionCount {
    /// Capped at 100.
    pending_count: i64,
}

/// Count the submissions that await a decision.
#[utoipa::path(
    get, path = "/staff/verifications/count", tag = "verification",
    responses((status = OK, body = PendingSubmissionCount))
)]
pub async fn count_pending_submissions(
    State(state): State<AppState>,
    _verifier: Verifier,
) -> ApiResult<Json<PendingSubmissionCount>> {
    // ORDER BY makes the planner use the queue's index instead of scanning users.
    let count = sqlx::query_as!(
        PendingSubmissionCount,
        r#"SELECT count(*) AS "pending_count!"
           FROM (SELECT FROM pending_submissions ORDER BY submitted_at, id LIMIT $1) AS counted"#,
        MAX_BADGE_COUNT,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(count))
}

/// JSON rather than bytes, so that the app loads it through its API client, which refreshes an
/// expired token, and not through the platform's image loader, which caches on disk.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProofImage {
    /// `data:image/jpeg;base64,…`
    data_uri: String,
}

/// Get the image of a submission that awaits a decision.
#[utoipa::path(
    get, path = "/staff/verifications/{id}/proof", tag = "verification",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ProofImage))
)]
pub async fn get_proof_image(
    State(state): State<AppState>,
    _verifier: Verifier,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ProofImage>> {
    sqlx::query!("SELECT id FROM pending_submissions WHERE id = $1", id)
        .fetch_optional(&state.pool)
        .await?
        .ok_or_else(|| ApiError::not_found("submission_id", id))?;
    let jpeg = read_proof(&state.config.proof_directory, id).await.map_err(|error| match error
        .kind()
    {
        ErrorKind::NotFound => ApiError::not_found("image of submission_id", id),
        _ => convert_storage_error(error),
    })?;
    let data_uri = format!("data:image/jpeg;base64,{}", BASE64_STANDARD.encode(jpeg));
    Ok(Json(ProofImage { data_uri }))
}
