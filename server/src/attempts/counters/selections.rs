//! `selection_counts`: learners per set of options selected on a first attempt.

use sqlx::PgConnection;
use uuid::Uuid;

pub async fn adjust_attempt_counts(
    transaction: &mut PgConnection,
    attempt_ids: &[Uuid],
    delta: i32,
) -> sqlx::Result<()> {
    // `(SELECT $1)` hides the array's length, for which PostgreSQL would plan each execution anew.
    sqlx::query!(
        "INSERT INTO selection_counts (origin_id, option_positions, learner_count)
         SELECT (SELECT origin_id FROM question_origins WHERE question_id = answered.question_id),
                ARRAY(SELECT position FROM options
                      WHERE question_id = answered.question_id AND id = ANY(selected_option_ids)
                      ORDER BY position),
                $2
         FROM attempts, unnest(answered_question_ids) AS answered (question_id)
         WHERE attempts.id = ANY((SELECT $1::uuid[])::uuid[])
         ORDER BY 1, 2
         ON CONFLICT (origin_id, option_positions) DO UPDATE
         SET learner_count = selection_counts.learner_count + excluded.learner_count",
        attempt_ids,
        delta,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn adjust_user_counts(
    transaction: &mut PgConnection,
    user_id: Uuid,
    delta: i32,
) -> sqlx::Result<()> {
    let attempt_ids = sqlx::query_scalar!(
        "SELECT id FROM attempts WHERE user_id = $1 AND attempt_number = 1",
        user_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    adjust_attempt_counts(transaction, &attempt_ids, delta).await
}

pub async fn reconcile_counts(transaction: &mut PgConnection) -> sqlx::Result<()> {
    let correction = sqlx::query!(
        "WITH recount AS (
             SELECT question_id, option_ids, count(*) AS learner_count
             FROM attempt_answers
             JOIN attempts ON attempts.id = attempt_id
             JOIN users ON users.id = user_id
             WHERE attempt_number = 1 AND role = 'learner'
             GROUP BY question_id, option_ids
         ), counts (origin_id, option_positions, delta) AS (
             SELECT origin_id,
                    ARRAY(SELECT position FROM options WHERE id = ANY(option_ids) ORDER BY position),
                    learner_count
             FROM recount JOIN question_origins USING (question_id)
             UNION ALL
             SELECT origin_id, option_positions, -learner_count FROM selection_counts
         )
         INSERT INTO selection_counts (origin_id, option_positions, learner_count)
         SELECT origin_id, option_positions, sum(delta) FROM counts
         GROUP BY 1, 2 HAVING sum(delta) <> 0
         ORDER BY 1, 2
         ON CONFLICT (origin_id, option_positions) DO UPDATE
         SET learner_count = selection_counts.learner_count + excluded.learner_count",
    )
    .execute(transaction)
    .await?;

    if correction.rows_affected() > 0 {
        tracing::warn!(row_count = correction.rows_affected(), "correcting selection_counts");
    }
    Ok(())
}
