use axum::Json;
use garde::Validate;
use serde::Deserialize;
use sqlx::{PgConnection, types::Json as SqlJson};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    annotations::QuestionAnnotation,
    answer_log::{AnswerLog, AttemptAnswer},
    expiry::calculate_idle_cutoff,
    feedback::normalize_selection,
    record::load_attempt,
};
use crate::{
    auth::access::{ActiveSubscriber, WithConnection},
    content::questions::load_quiz_questions,
    error::{ApiError, ApiResult, ErrorCode},
    http::extract::{Path, ValidJson},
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
    WithConnection(ActiveSubscriber(user), mut connection): WithConnection<ActiveSubscriber>,
    Path(id): Path<Uuid>,
    ValidJson(request): ValidJson<AnswerRequest>,
) -> ApiResult<Json<AttemptAnswer>> {
    let question_id = request.question_id;
    let questions = load_quiz_questions(&mut connection, question_id).await?;
    let Some(question) = questions.iter().find(|question| question.id == question_id) else {
        return Err(build_answer_error(&mut connection, user.id, id, question_id).await);
    };
    let option_ids = normalize_selection(question, &request.option_ids)?;

    // The row lock orders concurrent answers, and a question that has an answer keeps it.
    let attempt = sqlx::query!(
        r#"UPDATE attempts
           SET last_activity_at = now(),
               answered_question_ids = answered_question_ids
                   || CASE WHEN $3 <> ALL(answered_question_ids) THEN ARRAY[$3::uuid] END,
               selected_option_ids = selected_option_ids
                   || CASE WHEN $3 <> ALL(answered_question_ids) THEN $4::uuid[] END
           WHERE id = $1 AND user_id = $2 AND $3 = ANY(question_ids)
             AND (finished_at IS NOT NULL OR last_activity_at > $5)
             AND (SELECT withdrawn_at IS NULL FROM themes
                  WHERE id = (SELECT theme_id FROM quizzes WHERE id = quiz_id))
           RETURNING answered_question_ids, selected_option_ids,
               (SELECT to_json(question_annotations) FROM question_annotations WHERE question_id = $3)
                   AS "annotation!: SqlJson<QuestionAnnotation>""#,
        id,
        user.id,
        question_id,
        &option_ids,
        calculate_idle_cutoff(),
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(attempt) = attempt else {
        return Err(build_answer_error(&mut connection, user.id, id, question_id).await);
    };

    AnswerLog::new(questions, &attempt.answered_question_ids, &attempt.selected_option_ids)
        .grade_answer(&attempt.annotation)
        .filter(|stored_answer| stored_answer.feedback.selected_option_ids == option_ids)
        .map(Json)
        .ok_or_else(|| {
            let message = format!("question_id {question_id} already has a different answer");
            ApiError::new(ErrorCode::AnswerConflict, message)
        })
}

async fn build_answer_error(
    connection: &mut PgConnection,
    user_id: Uuid,
    attempt_id: Uuid,
    question_id: Uuid,
) -> ApiError {
    match load_attempt(connection, user_id, attempt_id).await {
        Err(error) => error,
        Ok(attempt) if attempt.withdrawn => ApiError::not_found("theme_id", attempt.theme_id),
        Ok(_) => {
            let message = format!("question_id {question_id} is not in attempt_id {attempt_id}");
            ApiError::invalid_field("questionId", message)
        }
    }
}
