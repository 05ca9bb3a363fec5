//! Answers that a learner was shown and that are no longer current.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgPool, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::content::model::QuizKind;

/// Says that a later version of the quiz no longer accepts a question's answer.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AnswerChange {
    /// Null if the question was removed.
    #[schema(required)]
    current_answer: Option<CurrentAnswer>,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CurrentAnswer {
    stem: String,
    /// Texts of the correct options.
    option_texts: Vec<String>,
    explanation: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangedQuestion {
    /// Id of the earlier version.
    id: Uuid,
    #[serde(skip)]
    pub current_question_id: Option<Uuid>,
    quiz_kind: QuizKind,
    changed_at: DateTime<Utc>,
    earlier_stem: String,
    /// Texts of the options that were correct.
    earlier_option_texts: Vec<String>,
    /// Null if the question was removed.
    #[schema(required)]
    current_answer: Option<CurrentAnswer>,
}

/// For each question, the latest outdated version whose answer the user saw in an attempt, in
/// spaced repetition or in an earlier notice. Most recent change first.
pub async fn load_changed_questions(
    pool: &PgPool,
    user_id: Uuid,
    theme_id: Uuid,
) -> sqlx::Result<Vec<ChangedQuestion>> {
    sqlx::query!(
        r#"WITH seen AS (
               SELECT question_id FROM attempt_answers
               JOIN attempts ON attempts.id = attempt_id JOIN quizzes ON quizzes.id = quiz_id
               WHERE user_id = $1 AND theme_id = $2
               UNION
               SELECT question_id FROM repetition_items JOIN quizzes ON quizzes.id = quiz_id
               WHERE user_id = $1 AND theme_id = $2
               UNION
               SELECT unnest(question_ids)
               FROM revision_reads JOIN theme_revisions ON theme_revisions.id = revision_id
               WHERE user_id = $1 AND theme_id = $2
           ), changed AS (
               SELECT DISTINCT ON (quiz_id, question_key) question_id, quiz_id, position, stem,
                      correct_texts, current_question_id, current_answer, changed_at
               FROM seen
               JOIN outdated_questions USING (question_id)
               JOIN published_questions ON published_questions.id = question_id
               ORDER BY quiz_id, question_key, version DESC
           )
           SELECT question_id AS "id!", current_question_id AS "current_question_id?",
                  kind AS "quiz_kind!: QuizKind", changed_at AS "changed_at!", stem AS "stem!",
                  correct_texts AS "correct_texts!",
                  current_answer AS "current_answer?: Json<CurrentAnswer>"
           FROM changed JOIN quizzes ON quizzes.id = quiz_id
           ORDER BY changed_at DESC, kind, position"#,
        user_id,
        theme_id,
    )
    .map(|row| ChangedQuestion {
        id: row.id,
        current_question_id: row.current_question_id,
        quiz_kind: row.quiz_kind,
        changed_at: row.changed_at,
        earlier_stem: row.stem,
        earlier_option_texts: row.correct_texts,
        current_answer: row.current_answer.map(|Json(answer)| answer),
    })
    .fetch_all(pool)
    .await
}
