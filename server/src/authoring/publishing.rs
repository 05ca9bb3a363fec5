//! Publishes, revises and withdraws a theme.

use axum::{Json, extract::State};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    contents::QuizDraft,
    draft::{ThemeDraft, commit_draft, lock_draft, require_digest},
    limits::ChangeNote,
    parts::{DraftPartState, delete_drafts},
    themes::ThemeStatus,
};
use crate::{
    auth::access::Trainer,
    content::{
        model::QuizKind,
        publication::{Approval, Publication, QuizContent, SheetContent, publish_content},
    },
    error::{ApiError, ApiResult, ErrorCode},
    http::extract::{Path, ValidJson},
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublishThemeRequest {
    /// The `digest` of the theme draft that the trainer saw.
    #[garde(skip)]
    digest: String,
    /// Required for every publication but a theme's first, which ignores it.
    #[garde(dive)]
    change_note: Option<ChangeNote>,
}

/// Publish the parts that have unpublished content, and end a withdrawal.
#[utoipa::path(
    post, path = "/staff/themes/{id}/publish", tag = "authoring",
    params(("id" = Uuid, Path)),
    request_body = PublishThemeRequest,
    responses((status = OK, body = ThemeDraft))
)]
pub async fn publish_theme(
    State(state): State<AppState>,
    _: Trainer,
    Path(id): Path<Uuid>,
    ValidJson(request): ValidJson<PublishThemeRequest>,
) -> ApiResult<Json<ThemeDraft>> {
    let mut transaction = state.pool.begin().await?;
    let draft = lock_draft(&mut transaction, id).await?;
    let status = draft.theme.status;
    require_digest(&request.digest, &draft.digest)?;
    if !draft.can_publish {
        let blocker_count = draft.checklist.blockers.len();
        let message = format!("theme_id {id} has status {status:?} and {blocker_count} blockers");
        return Err(ApiError::new(ErrorCode::PublishBlocked, message));
    }
    let change_note = match (status, request.change_note) {
        (ThemeStatus::Draft, _) => None,
        (_, Some(change_note)) => Some(change_note.as_str().to_owned()),
        (_, None) => return Err(ApiError::invalid_field("changeNote", "required for a revision")),
    };

    if status == ThemeStatus::Withdrawn {
        delete_open_attempts(&mut transaction, id).await?;
    }
    let publication = build_publication(&draft, change_note);
    publish_content(&mut transaction, &publication, state.config.time_zone).await?;
    delete_drafts(&mut transaction, id).await?;
    commit_draft(transaction, id).await
}

/// Hide a theme from learners until it is published again. Its open attempts can never resume.
#[utoipa::path(
    post, path = "/staff/themes/{id}/withdraw", tag = "authoring",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ThemeDraft))
)]
pub async fn withdraw_theme(
    State(state): State<AppState>,
    _: Trainer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ThemeDraft>> {
    let mut transaction = state.pool.begin().await?;
    if lock_draft(&mut transaction, id).await?.theme.status == ThemeStatus::Draft {
        let message = format!("theme_id {id} has never been published");
        return Err(ApiError::new(ErrorCode::StateConflict, message));
    }
    sqlx::query!(
        "UPDATE themes SET withdrawn_at = coalesce(withdrawn_at, now()) WHERE id = $1",
        id
    )
    .execute(&mut *transaction)
    .await?;
    commit_draft(transaction, id).await
}

/// An open attempt answers 404 throughout a withdrawal. Deleting the rows when the withdrawal ends,
/// not when it starts, also covers an attempt that started concurrently with it.
async fn delete_open_attempts(transaction: &mut PgConnection, theme_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM attempts USING quizzes
         WHERE quizzes.id = quiz_id AND quizzes.theme_id = $1 AND finished_at IS NULL",
        theme_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

fn build_publication(draft: &ThemeDraft, change_note: Option<String>) -> Publication {
    let ThemeDraft { theme, contents, states, .. } = draft;
    let build_quiz = |kind: QuizKind, quiz: &QuizDraft| {
        let approval = get_unpublished_approval(states.get(kind.into()))?;
        let questions = quiz.questions.iter().map(Into::into).collect();
        Some(QuizContent { kind, questions, approval })
    };
    let quizzes = [
        build_quiz(QuizKind::Synthesis, &contents.synthesis),
        build_quiz(QuizKind::Practical, &contents.practical),
    ];
    let sheet = get_unpublished_approval(&states.sheet).map(|approval| SheetContent {
        body_markdown: contents.sheet.body_markdown.as_str().to_owned(),
        bibliography: contents.sheet.bibliography.iter().map(Into::into).collect(),
        approval,
    });
    let quizzes = quizzes.into_iter().flatten().collect();
    Publication { theme_id: theme.id, quizzes, sheet, change_note }
}

fn get_unpublished_approval(state: &DraftPartState) -> Option<Approval> {
    let approval = state.approval.as_ref().filter(|_| !state.is_published)?;
    Some(Approval { approved_by: approval.user_id, approved_at: approval.timestamp })
}
