//! Saves and discards unpublished content.

use axum::{Json, extract::State};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    contents::{QuizDraft, SheetDraft},
    draft::{ThemeDraft, commit_draft, lock_draft, require_digest},
    parts::{DraftPart, calculate_digest, delete_drafts, store_content},
};
use crate::{
    auth::access::Trainer,
    content::model::QuizKind,
    error::ApiResult,
    http::extract::{Path, ValidJson},
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaveQuizDraftRequest {
    /// The quiz's `digest` when the trainer started this edit.
    #[garde(skip)]
    base_digest: String,
    #[garde(dive)]
    content: QuizDraft,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaveSheetDraftRequest {
    /// The sheet's `digest` when the trainer started this edit.
    #[garde(skip)]
    base_digest: String,
    #[garde(dive)]
    content: SheetDraft,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct DiscardChangesRequest {
    /// The `digest` of the theme draft that the trainer saw.
    #[garde(skip)]
    digest: String,
}

/// Save a quiz's draft, which may be incomplete. A change clears its approval.
#[utoipa::path(
    put, path = "/staff/themes/{id}/quizzes/{kind}", tag = "authoring",
    params(("id" = Uuid, Path), ("kind" = QuizKind, Path)),
    request_body = SaveQuizDraftRequest,
    responses((status = OK, body = ThemeDraft))
)]
pub async fn save_quiz_draft(
    State(state): State<AppState>,
    Trainer(trainer): Trainer,
    Path((id, kind)): Path<(Uuid, QuizKind)>,
    ValidJson(request): ValidJson<SaveQuizDraftRequest>,
) -> ApiResult<Json<ThemeDraft>> {
    save_part(&state.pool, trainer.id, id, kind.into(), &request.base_digest, &request.content)
        .await
}

/// Save the sheet's draft, which may be incomplete. A change clears its approval.
#[utoipa::path(
    put, path = "/staff/themes/{id}/sheet", tag = "authoring",
    params(("id" = Uuid, Path)),
    request_body = SaveSheetDraftRequest,
    responses((status = OK, body = ThemeDraft))
)]
pub async fn save_sheet_draft(
    State(state): State<AppState>,
    Trainer(trainer): Trainer,
    Path(id): Path<Uuid>,
    ValidJson(SaveSheetDraftRequest { base_digest, content }): ValidJson<SaveSheetDraftRequest>,
) -> ApiResult<Json<ThemeDraft>> {
    save_part(&state.pool, trainer.id, id, DraftPart::Sheet, &base_digest, &content).await
}

async fn save_part(
    pool: &PgPool,
    trainer_id: Uuid,
    theme_id: Uuid,
    part: DraftPart,
    base_digest: &str,
    content: &impl Serialize,
) -> ApiResult<Json<ThemeDraft>> {
    let mut transaction = pool.begin().await?;
    let draft = lock_draft(&mut transaction, theme_id).await?;
    let part_state = draft.states.get(part);
    let new_digest = calculate_digest(content);
    // A retried request has an outdated `base_digest`, and must succeed without changing anything.
    if new_digest == part_state.digest {
        return Ok(Json(draft));
    }
    require_digest(base_digest, &part_state.digest)?;

    if Some(new_digest) == part_state.published_digest {
        sqlx::query!(
            "DELETE FROM drafts WHERE theme_id = $1 AND part = $2",
            theme_id,
            part as DraftPart,
        )
        .execute(&mut *transaction)
        .await?;
    } else {
        store_content(&mut transaction, theme_id, part, content, trainer_id).await?;
    }
    commit_draft(transaction, theme_id).await
}

/// Discard a theme's unpublished changes.
#[utoipa::path(
    post, path = "/staff/themes/{id}/discard", tag = "authoring",
    params(("id" = Uuid, Path)),
    request_body = DiscardChangesRequest,
    responses((status = OK, body = ThemeDraft))
)]
pub async fn discard_changes(
    State(state): State<AppState>,
    _: Trainer,
    Path(id): Path<Uuid>,
    ValidJson(request): ValidJson<DiscardChangesRequest>,
) -> ApiResult<Json<ThemeDraft>> {
    let mut transaction = state.pool.begin().await?;
    let draft = lock_draft(&mut transaction, id).await?;
    require_digest(&request.digest, &draft.digest)?;
    delete_drafts(&mut transaction, id).await?;
    commit_draft(transaction, id).await
}
