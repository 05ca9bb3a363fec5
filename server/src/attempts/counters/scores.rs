//! `score_counts`: learners per best score.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::attempts::record::AttemptResult;

struct CountDelta {
    quiz_id: Uuid,
    score: i32,
    delta: i32,
}

/// Moves a learner from their previous best score to `result`'s, if it is better.
pub async fn count_best_score(
    transaction: &mut PgConnection,
    quiz_id: Uuid,
    result: &AttemptResult,
) -> sqlx::Result<()> {
    let mut deltas = vec![CountDelta { quiz_id, score: result.score, delta: 1 }];
    match result.previous_best_score {
        Some(score) if score >= result.score => return Ok(()),
        Some(score) => deltas.push(CountDelta { quiz_id, score, delta: -1 }),
        None => {}
    }
    apply_deltas(transaction, &deltas).await
}

pub async fn adjust_user_counts(
    transaction: &mut PgConnection,
    user_id: Uuid,
    delta: i32,
) -> sqlx::Result<()> {
    let deltas =
        sqlx::query!("SELECT quiz_id, best_score FROM quiz_results WHERE user_id = $1", user_id)
            .map(|row| CountDelta { quiz_id: row.quiz_id, score: row.best_score, delta })
            .fetch_all(&mut *transaction)
            .await?;
    apply_deltas(transaction, &deltas).await
}

pub async fn reconcile_counts(transaction: &mut PgConnection) -> sqlx::Result<()> {
    let deltas = sqlx::query_as!(
        CountDelta,
        r#"SELECT quiz_id AS "quiz_id!", score AS "score!", sum(delta)::integer AS "delta!"
           FROM (
               SELECT quiz_id, best_score AS score, 1 AS delta
               FROM quiz_results JOIN users ON users.id = user_id
               WHERE role = 'learner'
               UNION ALL
               SELECT quiz_id, score, -learner_count FROM score_counts
           ) AS counts
           GROUP BY quiz_id, score
           HAVING sum(delta) <> 0"#,
    )
    .fetch_all(&mut *transaction)
    .await?;

    if !deltas.is_empty() {
        tracing::warn!(row_count = deltas.len(), "correcting score_counts");
        apply_deltas(transaction, &deltas).await?;
    }
    Ok(())
}

async fn apply_deltas(transaction: &mut PgConnection, deltas: &[CountDelta]) -> sqlx::Result<()> {
    let (quiz_ids, scores, amounts): (Vec<Uuid>, Vec<i32>, Vec<i32>) =
        deltas.iter().map(|row| (row.quiz_id, row.score, row.delta)).collect();
    sqlx::query!(
        "INSERT INTO score_counts (quiz_id, score, learner_count)
         SELECT * FROM unnest($1::uuid[], $2::integer[], $3::integer[]) ORDER BY 1, 2
         ON CONFLICT (quiz_id, score) DO UPDATE
         SET learner_count = score_counts.learner_count + excluded.learner_count",
        &quiz_ids,
        &scores,
        &amounts,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
