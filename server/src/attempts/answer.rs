use axum::{Json, extract::State};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    feedback::normalize_selection,
    record::{AnswerRecord, AttemptRecord, load_attempt_for_question},
    view::AttemptAnswer,
};
use crate::{
    auth::access::ActiveSubscriber,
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
    ActiveSubscriber(user): ActiveSubscriber,
    Path(id): Path<Uuid>,
    ValidJson(request): ValidJson<AnswerRequest>,
) -> ApiResult<Json<AttemptAnswer>> {
    let mut connection = state.pool.acquire().await?;
    // Repeats only when a concurrent request stored an answer, so at most once per question.
    loop {
        let attempt =
            load_attempt_for_question(&mut connection, user.id, id, request.question_id).await?;
        if let Some(answer) = apply_answer(&mut connection, attempt, &request).await? {
            return Ok(Json(answer));
        }
    }
}

/// Returns `None` if `attempt` changed after it was loaded.
async fn apply_answer(
    connection: &mut PgConnection,
    mut attempt: AttemptRecord,
    request: &AnswerRequest,
) -> ApiResult<Option<AttemptAnswer>> {
    if attempt.withdrawn {
        return Err(ApiError::not_found("theme_id", attempt.theme_id));
    }
    let question_id = request.question_id;
    let question = attempt.find_question(question_id).cloned().ok_or_else(|| {
        let message = format!("question_id {question_id} is not in attempt_id {}", attempt.id);
        ApiError::invalid_field("questionId", message)
    })?;
    let option_ids = normalize_selection(&question, &request.option_ids)?;

    if let Some(index) = attempt.answers.iter().position(|answer| answer.question_id == question_id)
    {
        if attempt.answers[index].option_ids != option_ids {
            let message = format!("question_id {question_id} already has a different answer");
            return Err(ApiError::new(ErrorCode::AnswerConflict, message));
        }
        return Ok(Some(AttemptAnswer::new(&attempt, index, &question)));
    }

    let answer = AnswerRecord { question_id, option_ids };
    if !insert_answer(connection, &attempt, &answer).await? {
        return Ok(None);
    }
    attempt.answers.push(answer);
    Ok(Some(AttemptAnswer::new(&attempt, attempt.answers.len() - 1, &question)))
}

/// Stores `answer` only if the database still holds exactly the answers of `attempt`.
async fn insert_answer(
    connection: &mut PgConnection,
    attempt: &AttemptRecord,
    answer: &AnswerRecord,
) -> sqlx::Result<bool> {
    let insertion = sqlx::query!(
        "WITH attempt AS (
             UPDATE attempts SET answer_count = answer_count + 1, last_activity_at = now()
             WHERE id = $1 AND answer_count = $2
             RETURNING id, answer_count
         )
         INSERT INTO attempt_answers (attempt_id, answer_number, question_id, option_ids)
         SELECT id, answer_count, $3, $4 FROM attempt",
        attempt.id,
        attempt.answers.len() as i32,
        answer.question_id,
        &answer.option_ids,
    )
    .execute(connection)
    .await?;
    Ok(insertion.rows_affected() == 1)
}
