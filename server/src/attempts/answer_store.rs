//! Stores answers. Concurrent ones share a statement, and each is acknowledged after its commit.

use sqlx::{Connection, PgConnection, types::Json};
use uuid::Uuid;

use super::{annotations::QuestionAnnotation, expiry::calculate_idle_cutoff};
use crate::batching::{BatchOutputs, BatchStatement};

#[derive(Clone, sqlx::Type)]
#[sqlx(type_name = "answer_submission")]
pub struct AnswerSubmission {
    pub session_id: Uuid,
    pub attempt_id: Uuid,
    pub question_id: Uuid,
    pub option_ids: Vec<Uuid>,
}

/// All answers of an attempt after a submission, and the submitted question's annotation.
pub struct StoredAnswers {
    pub answered_question_ids: Vec<Uuid>,
    pub selected_option_ids: Vec<Uuid>,
    pub annotation: QuestionAnnotation,
}

/// Stores each submission whose session has full access and owns the attempt, unless the question
/// already has an answer. It applies one submission per attempt and skips locked attempts, because
/// waiting would delay other learners and could deadlock. A skipped submission has no output.
pub struct StoreAnswers;

impl BatchStatement for StoreAnswers {
    type Input = AnswerSubmission;
    type Output = StoredAnswers;

    async fn execute_batch(
        connection: &mut PgConnection,
        submissions: &[AnswerSubmission],
    ) -> sqlx::Result<BatchOutputs<StoredAnswers>> {
        // `(SELECT $1)` hides the array's length, for which PostgreSQL would plan each execution anew.
        let rows = sqlx::query!(
            r#"WITH submissions AS (
                   SELECT submission.*
                   FROM unnest((SELECT $1::answer_submission[])) WITH ORDINALITY AS submission
                   JOIN attempts ON attempts.id = attempt_id
                   WHERE user_id = (SELECT user_id FROM session_access
                                    WHERE session_id = submission.session_id AND access = 'full')
                     AND question_id = ANY(question_ids)
                     AND (finished_at IS NOT NULL OR last_activity_at > $2)
                     AND quiz_id NOT IN (SELECT quizzes.id FROM quizzes JOIN themes ON themes.id = theme_id
                                         WHERE withdrawn_at IS NOT NULL)
                   FOR NO KEY UPDATE OF attempts SKIP LOCKED
               )
               UPDATE attempts
               SET last_activity_at = now(),
                   answered_question_ids = answered_question_ids
                       || CASE WHEN question_id <> ALL(answered_question_ids) THEN ARRAY[question_id] END,
                   selected_option_ids = selected_option_ids
                       || CASE WHEN question_id <> ALL(answered_question_ids) THEN option_ids END
               FROM submissions
               WHERE id = attempt_id
               RETURNING ordinality AS "position!", answered_question_ids, selected_option_ids,
                   (SELECT to_json(question_annotations) FROM question_annotations
                    WHERE question_id = submissions.question_id
                   ) AS "annotation!: Json<QuestionAnnotation>""#,
            submissions as &[AnswerSubmission],
            calculate_idle_cutoff(),
        )
        .fetch_all(connection)
        .await?;

        let outputs = rows.into_iter().map(|row| {
            let answers = StoredAnswers {
                answered_question_ids: row.answered_question_ids,
                selected_option_ids: row.selected_option_ids,
                annotation: row.annotation.0,
            };
            (row.position, answers)
        });
        Ok(outputs.collect())
    }
}

/// Waits for the attempt's lock, so that [`StoreAnswers`] cannot skip `submission` for that reason.
pub async fn store_answer_with_lock(
    connection: &mut PgConnection,
    submission: AnswerSubmission,
) -> sqlx::Result<Option<StoredAnswers>> {
    let mut transaction = connection.begin().await?;
    sqlx::query!("SELECT FROM attempts WHERE id = $1 FOR NO KEY UPDATE", submission.attempt_id)
        .execute(&mut *transaction)
        .await?;
    let outputs = StoreAnswers::execute_batch(&mut transaction, &[submission]).await?;
    transaction.commit().await?;
    Ok(outputs.into_values().next())
}
