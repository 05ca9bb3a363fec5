//! An attempt as stored, with the questions of the quiz version that it was started on.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    annotations::QuestionAnnotation, answer_log::AnswerLog, expiry::calculate_idle_cutoff,
    scoring::is_validated,
};
use crate::{
    content::{model::QuizKind, questions::load_quiz_questions},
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
    /// The order in which the attempt presents its questions.
    pub question_ids: Vec<Uuid>,
    pub answers: AnswerLog,
    /// One per answer, in the same order.
    pub annotations: Vec<QuestionAnnotation>,
    pub result: Option<AttemptResult>,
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

/// Fails with 404 for another user's attempt, a discarded one, or an open one whose theme is
/// withdrawn.
pub async fn load_attempt(
    connection: &mut PgConnection,
    user_id: Uuid,
    attempt_id: Uuid,
) -> ApiResult<AttemptRecord> {
    let row = sqlx::query!(
        r#"SELECT quiz_id, quiz_version_id, kind AS "quiz_kind: QuizKind", theme_id, title,
                  withdrawn_at, question_ids, finished_at, score, previous_best_score,
                  answered_question_ids, selected_option_ids,
                  (SELECT json_agg(
                       (SELECT question_annotations FROM question_annotations WHERE question_id = id)
                       ORDER BY answer_number)
                   FROM unnest(answered_question_ids) WITH ORDINALITY AS answers (id, answer_number)
                  ) AS "annotations: Json<Vec<QuestionAnnotation>>"
           FROM attempts
           JOIN quizzes ON quizzes.id = quiz_id
           JOIN themes ON themes.id = theme_id
           WHERE attempts.id = $1 AND user_id = $2
             AND (finished_at IS NOT NULL OR (withdrawn_at IS NULL AND last_activity_at > $3))"#,
        attempt_id,
        user_id,
        calculate_idle_cutoff(),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("attempt_id", attempt_id))?;

    let questions = load_quiz_questions(connection, row.question_ids[0]).await?;
    Ok(AttemptRecord {
        id: attempt_id,
        quiz_id: row.quiz_id,
        quiz_version_id: row.quiz_version_id,
        quiz_kind: row.quiz_kind,
        theme_id: row.theme_id,
        theme_title: row.title,
        withdrawn: row.withdrawn_at.is_some(),
        question_ids: row.question_ids,
        answers: AnswerLog::new(questions, &row.answered_question_ids, &row.selected_option_ids),
        annotations: row.annotations.map(|Json(annotations)| annotations).unwrap_or_default(),
        result: row.score.zip(row.finished_at).map(|(score, finished_at)| {
            AttemptResult::new(score, row.previous_best_score, finished_at)
        }),
    })
}
