//! An attempt as stored, with the questions of the quiz version that it was started on.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    annotations::QuestionAnnotation,
    expiry::calculate_idle_cutoff,
    scoring::{calculate_score, is_validated},
};
use crate::{
    content::{
        model::QuizKind,
        questions::{Question, load_questions},
    },
    error::{ApiError, ApiResult},
};

pub struct AttemptRecord {
    pub id: Uuid,
    pub quiz_id: Uuid,
    pub quiz_version_id: Uuid,
    pub quiz_kind: QuizKind,
    pub theme_id: Uuid,
    pub theme_title: String,
    pub withdrawn: bool,
    /// In the author's order.
    pub questions: Vec<Question>,
    /// The order in which the attempt presents `questions`.
    pub question_ids: Vec<Uuid>,
    /// In order of arrival.
    pub answers: Vec<AnswerRecord>,
    pub annotations: Vec<QuestionAnnotation>,
    pub result: Option<AttemptResult>,
}

#[derive(Debug, Deserialize)]
pub struct AnswerRecord {
    pub question_id: Uuid,
    pub option_ids: Vec<Uuid>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttemptResult {
    pub score: i32,
    /// Whether this attempt or an earlier one validates the quiz.
    pub validated: bool,
    /// Best score before this attempt; null for a first attempt.
    #[schema(required)]
    pub previous_best_score: Option<i32>,
    pub finished_at: DateTime<Utc>,
}

impl AttemptResult {
    pub fn new(score: i32, previous_best_score: Option<i32>, finished_at: DateTime<Utc>) -> Self {
        let validated = is_validated(score.max(previous_best_score.unwrap_or(0)));
        Self { score, validated, previous_best_score, finished_at }
    }
}

impl AttemptRecord {
    pub fn find_question(&self, question_id: Uuid) -> Option<&Question> {
        self.questions.iter().find(|question| question.id == question_id)
    }

    pub fn find_annotation(&self, question_id: Uuid) -> Option<&QuestionAnnotation> {
        self.annotations.iter().find(|annotation| annotation.question_id == question_id)
    }

    /// Each answered question with its selected option ids, in order of arrival.
    pub fn iter_answers(&self) -> impl Iterator<Item = (&Question, &[Uuid])> {
        self.answers.iter().filter_map(|answer| {
            Some((self.find_question(answer.question_id)?, answer.option_ids.as_slice()))
        })
    }

    /// Score after the first `answer_count` answers.
    pub fn calculate_running_score(&self, answer_count: usize) -> i32 {
        calculate_score(&self.questions, self.iter_answers().take(answer_count))
    }
}

/// Fails with 404 for another user's attempt, a discarded one, or an open one whose theme is
/// withdrawn.
pub async fn load_attempt(
    connection: &mut PgConnection,
    user_id: Uuid,
    attempt_id: Uuid,
) -> ApiResult<AttemptRecord> {
    fetch_attempt(connection, user_id, attempt_id, None).await
}

/// Like [`load_attempt`], but loads only the annotation of `question_id`.
pub async fn load_attempt_for_question(
    connection: &mut PgConnection,
    user_id: Uuid,
    attempt_id: Uuid,
    question_id: Uuid,
) -> ApiResult<AttemptRecord> {
    fetch_attempt(connection, user_id, attempt_id, Some(question_id)).await
}

/// Without `annotated_question_id`, loads every question's annotation once there is an answer.
async fn fetch_attempt(
    connection: &mut PgConnection,
    user_id: Uuid,
    attempt_id: Uuid,
    annotated_question_id: Option<Uuid>,
) -> ApiResult<AttemptRecord> {
    let row = sqlx::query!(
        r#"SELECT quiz_id, quiz_version_id, kind AS "quiz_kind: QuizKind", theme_id, title,
                  withdrawn_at, question_ids, finished_at, score, previous_best_score,
                  (SELECT json_agg(
                       json_build_object('question_id', question_id, 'option_ids', option_ids)
                       ORDER BY answer_number)
                   FROM attempt_answers WHERE attempt_id = attempts.id
                  ) AS "answers: Json<Vec<AnswerRecord>>",
                  (SELECT json_agg(question_annotations) FROM question_annotations
                   WHERE question_id = ANY(ARRAY(
                       SELECT id FROM unnest(question_ids) AS id
                       WHERE coalesce(id = $4, answer_count > 0)))
                  ) AS "annotations: Json<Vec<QuestionAnnotation>>"
           FROM attempts
           JOIN quizzes ON quizzes.id = quiz_id
           JOIN themes ON themes.id = theme_id
           WHERE attempts.id = $1 AND user_id = $2
             AND (finished_at IS NOT NULL OR (withdrawn_at IS NULL AND last_activity_at > $3))"#,
        attempt_id,
        user_id,
        calculate_idle_cutoff(),
        annotated_question_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("attempt_id", attempt_id))?;

    Ok(AttemptRecord {
        id: attempt_id,
        quiz_id: row.quiz_id,
        quiz_version_id: row.quiz_version_id,
        quiz_kind: row.quiz_kind,
        theme_id: row.theme_id,
        theme_title: row.title,
        withdrawn: row.withdrawn_at.is_some(),
        questions: load_questions(connection, row.quiz_version_id).await?,
        question_ids: row.question_ids,
        answers: row.answers.map(|Json(answers)| answers).unwrap_or_default(),
        annotations: row.annotations.map(|Json(annotations)| annotations).unwrap_or_default(),
        result: row.score.zip(row.finished_at).map(|(score, finished_at)| {
            AttemptResult::new(score, row.previous_best_score, finished_at)
        }),
    })
}
