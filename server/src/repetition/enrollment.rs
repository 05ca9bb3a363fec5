//! Adds an attempt's missed questions to spaced repetition.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::schedule::start_schedule;
use crate::attempts::{record::AttemptRecord, scoring::earns_full_credit};

/// Starts or restarts the schedule of each question that earned less than full points. A correct
/// answer leaves a schedule as it is, because an immediate retake shows no lasting recall.
pub async fn enroll_missed_questions(
    transaction: &mut PgConnection,
    user_id: Uuid,
    attempt: &AttemptRecord,
    finished_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let (question_keys, question_ids, correct_flags): (Vec<Uuid>, Vec<Uuid>, Vec<bool>) = attempt
        .answers
        .iter()
        .map(|(question, option_ids)| {
            (question.question_key, question.id, earns_full_credit(question, option_ids))
        })
        .collect();
    let schedule = start_schedule(finished_at);
    sqlx::query!(
        "WITH answers (question_key, question_id, is_correct) AS (
             SELECT * FROM unnest($3::uuid[], $4::uuid[], $5::boolean[])
         ), answered_versions AS (
             UPDATE repetition_items items SET question_id = answers.question_id, option_ids = NULL
             FROM answers
             WHERE user_id = $1 AND quiz_id = $2 AND items.question_key = answers.question_key
               AND is_correct AND items.question_id <> answers.question_id
         )
         INSERT INTO repetition_items
             (user_id, quiz_id, question_key, question_id, interval_days, due_at)
         SELECT $1, $2, question_key, question_id, $6, $7 FROM answers WHERE NOT is_correct
         ON CONFLICT (user_id, quiz_id, question_key) DO UPDATE
         SET question_id = excluded.question_id, option_ids = NULL, interval_days = $6, due_at = $7",
        user_id,
        attempt.quiz_id,
        &question_keys,
        &question_ids,
        &correct_flags,
        schedule.interval_days,
        schedule.due_at,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
