//! An attempt as its learner sees it: answer keys appear only for answered questions.

use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    answer_log::AttemptAnswer,
    record::{AttemptRecord, AttemptResult, load_attempt},
};
use crate::{
    auth::access::ApprovedUser,
    content::{model::QuizKind, questions::QuestionPrompt},
    error::ApiResult,
    http::extract::Path,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attempt {
    id: Uuid,
    quiz_id: Uuid,
    quiz_kind: QuizKind,
    theme_id: Uuid,
    theme_title: String,
    /// When true, `questions` and `answers` are empty.
    withdrawn: bool,
    questions: Vec<QuestionPrompt>,
    answers: Vec<AttemptAnswer>,
    /// Null until the attempt is finished.
    #[schema(required)]
    result: Option<AttemptResult>,
}

impl From<AttemptRecord> for Attempt {
    fn from(record: AttemptRecord) -> Self {
        let (questions, answers) = if record.withdrawn {
            (Vec::new(), Vec::new())
        } else {
            let questions =
                record.question_ids.iter().filter_map(|&id| record.answers.find_question(id));
            let answers = record
                .annotations
                .iter()
                .filter_map(|annotation| record.answers.grade_answer(annotation));
            (questions.map(QuestionPrompt::from).collect(), answers.collect())
        };
        Self {
            id: record.id,
            quiz_id: record.quiz_id,
            quiz_kind: record.quiz_kind,
            theme_id: record.theme_id,
            theme_title: record.theme_title,
            withdrawn: record.withdrawn,
            questions,
            answers,
            result: record.result,
        }
    }
}

/// Get one of the caller's attempts.
#[utoipa::path(
    get, path = "/attempts/{id}", tag = "attempts",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Attempt))
)]
pub async fn get_attempt(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Attempt>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_attempt(&mut connection, user.id, id).await?.into()))
}
