use std::sync::Arc;

use axum::{Json, extract::State};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    answer_log::{AnswerLog, AttemptAnswer},
    answer_store::{AnswerSubmission, StoredAnswers, store_answer_with_lock},
    feedback::normalize_selection,
    record::load_attempt,
};
use crate::{
    auth::access::{AuthenticatedUser, DeferredActiveSubscriber},
    content::questions::{Question, load_quiz_questions},
    error::{ApiError, ApiResult, ErrorCode},
    http::extract::{Path, ValidJson},
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AnswerRequest {
    #[garde(skip)]
    pub question_id: Uuid,
    #[garde(skip)]
    #[schema(min_items = 1)]
    pub option_ids: Vec<Uuid>,
}

/// Answer one question.
///
/// The first answer is final: repeating it returns the same grade, and a different answer fails
/// with `answer_conflict`.
#[utoipa::path(
    post, path = "/attempts/{id}/answers", tag = "attempts",
    params(("id" = Uuid, Path)),
    request_body = AnswerRequest,
    responses((status = OK, body = AttemptAnswer))
)]
pub async fn submit_answer(
    State(state): State<AppState>,
    gate: DeferredActiveSubscriber,
    path: ApiResult<Path<Uuid>>,
    request: ApiResult<ValidJson<AnswerRequest>>,
) -> ApiResult<Json<AttemptAnswer>> {
    if let (Ok(Path(attempt_id)), Ok(ValidJson(request))) = (&path, &request)
        && let Some(answer) =
            submit_batched_answer(&state, gate.session_id, *attempt_id, request).await?
    {
        return Ok(Json(answer));
    }

    // A refusal of access precedes an invalid `path` or `request`.
    let user = gate.authorize_user(&state).await?;
    let (Path(attempt_id), ValidJson(request)) = (path?, request?);
    Ok(Json(submit_unbatched_answer(&state.pool, &user, attempt_id, &request).await?))
}

/// The usual case. Returns `None` for an answer that is invalid, refused or skipped.
async fn submit_batched_answer(
    state: &AppState,
    session_id: Uuid,
    attempt_id: Uuid,
    request: &AnswerRequest,
) -> ApiResult<Option<AttemptAnswer>> {
    let questions = load_quiz_questions(&state.pool, request.question_id).await?;
    let Ok(submission) = build_submission(&questions, session_id, attempt_id, request) else {
        return Ok(None);
    };
    let answers = state.answer_batcher.submit(submission.clone()).await?;
    answers.map(|answers| grade_submission(questions, &submission, &answers)).transpose()
}

/// Checks one condition at a time, so that an error names its cause.
async fn submit_unbatched_answer(
    pool: &PgPool,
    user: &AuthenticatedUser,
    attempt_id: Uuid,
    request: &AnswerRequest,
) -> ApiResult<AttemptAnswer> {
    let mut connection = pool.acquire().await?;
    let attempt = load_attempt(&mut connection, user.id, attempt_id).await?;
    if attempt.withdrawn {
        return Err(ApiError::not_found("theme_id", attempt.theme_id));
    }
    let questions = load_quiz_questions(&mut *connection, attempt.question_ids[0]).await?;
    let submission = build_submission(&questions, user.session_id, attempt_id, request)?;
    let answers =
        store_answer_with_lock(&mut connection, submission.clone()).await?.ok_or_else(|| {
            let message =
                format!("attempt_id {attempt_id} or its access changed during the request");
            ApiError::new(ErrorCode::StateConflict, message)
        })?;
    grade_submission(questions, &submission, &answers)
}

fn build_submission(
    questions: &[Question],
    session_id: Uuid,
    attempt_id: Uuid,
    request: &AnswerRequest,
) -> ApiResult<AnswerSubmission> {
    let question_id = request.question_id;
    let question =
        questions.iter().find(|question| question.id == question_id).ok_or_else(|| {
            let message = format!("question_id {question_id} is not in attempt_id {attempt_id}");
            ApiError::invalid_field("questionId", message)
        })?;
    let option_ids = normalize_selection(question, &request.option_ids)?;
    Ok(AnswerSubmission { session_id, attempt_id, question_id, option_ids })
}

/// Fails with `answer_conflict` if the stored answer is an earlier, different one.
fn grade_submission(
    questions: Arc<[Question]>,
    submission: &AnswerSubmission,
    answers: &StoredAnswers,
) -> ApiResult<AttemptAnswer> {
    AnswerLog::new(questions, &answers.answered_question_ids, &answers.selected_option_ids)
        .grade_answer(&answers.annotation)
        .filter(|stored_answer| stored_answer.feedback.selected_option_ids == submission.option_ids)
        .ok_or_else(|| {
            let question_id = submission.question_id;
            let message = format!("question_id {question_id} already has a different answer");
            ApiError::new(ErrorCode::AnswerConflict, message)
        })
}
