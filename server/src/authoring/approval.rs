//! Records the scientific committee's approval of a quiz or a sheet.

use axum::{Json, extract::State};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    draft::{ThemeDraft, commit_draft, lock_draft, require_digest},
    parts::{DraftPart, store_approval},
};
use crate::{
    auth::access::Trainer,
    error::{ApiError, ApiResult, ErrorCode},
    http::extract::{Path, ValidJson},
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
pub struct SetApprovalRequest {
    /// The `digest` of the part that the trainer saw.
    #[garde(skip)]
    digest: String,
    #[garde(skip)]
    approved: bool,
}

/// Set or clear the approval of a complete, unpublished quiz or sheet.
#[utoipa::path(
    put, path = "/staff/themes/{id}/approvals/{part}", tag = "authoring",
    params(("id" = Uuid, Path), ("part" = DraftPart, Path)),
    request_body = SetApprovalRequest,
    responses((status = OK, body = ThemeDraft))
)]
pub async fn set_approval(
    State(state): State<AppState>,
    Trainer(trainer): Trainer,
    Path((id, part)): Path<(Uuid, DraftPart)>,
    ValidJson(request): ValidJson<SetApprovalRequest>,
) -> ApiResult<Json<ThemeDraft>> {
    let mut transaction = state.pool.begin().await?;
    let draft = lock_draft(&mut transaction, id).await?;
    let part_state = draft.states.get(part);
    require_digest(&request.digest, &part_state.digest)?;
    if part_state.is_published {
        let message = format!("part {part:?} of theme_id {id} has no unpublished content");
        return Err(ApiError::new(ErrorCode::StateConflict, message));
    }
    if !draft.checklist.is_part_complete(part) {
        let message = format!("part {part:?} of theme_id {id} is incomplete");
        return Err(ApiError::new(ErrorCode::PublishBlocked, message));
    }

    store_approval(&mut transaction, id, part, request.approved.then_some(trainer.id)).await?;
    commit_draft(transaction, id).await
}
