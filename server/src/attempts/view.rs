//! An attempt as its learner sees it: answer keys appear only for answered questions.

use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    feedback::{Feedback, grade_selection},
    record::{AttemptRecord, AttemptResult, load_attempt},
};
use crate::{
    auth::access::ApprovedUser,
    content::{
        model::QuizKind,
        questions::{Question, QuestionPrompt},
    },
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

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttemptAnswer {
    question_id: Uuid,
    feedback: Feedback,
    /// Score out of 100 after this answer.
    running_score: i32,
    /// Increase of the running score due to this answer.
    score_gain: i32,
}

impl AttemptAnswer {
    /// Describes `attempt.answers[answer_index]`, which answers `question`.
    pub fn new(attempt: &AttemptRecord, answer_index: usize, question: &Question) -> Self {
        let running_score = attempt.calculate_running_score(answer_index + 1);
        let mut feedback = grade_selection(question, &attempt.answers[answer_index].option_ids);
        if let Some(annotation) = attempt.find_annotation(question.id) {
            feedback = annotation.annotate_feedback(question, feedback);
        }
        Self {
            question_id: question.id,
            feedback,
            running_score,
            score_gain: running_score - attempt.calculate_running_score(answer_index),
        }
    }
}

impl From<AttemptRecord> for Attempt {
    fn from(record: AttemptRecord) -> Self {
        let (questions, answers) = if record.withdrawn {
            (Vec::new(), Vec::new())
        } else {
            let questions = record.question_ids.iter().filter_map(|&id| record.find_question(id));
            let answers = record
                .iter_answers()
                .enumerate()
                .map(|(index, (question, _))| AttemptAnswer::new(&record, index, question));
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
