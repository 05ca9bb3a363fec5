//! Maintains `score_counts` and `selection_counts`, so that no request has to scan learners' results.
//!
//! To prevent deadlocks, a transaction locks `score_counts` before `selection_counts`, and the rows
//! of each in ascending key order.

mod scores;
mod selections;

use sqlx::{PgConnection, PgPool, PgTransaction};
use uuid::Uuid;

use super::record::{AttemptRecord, AttemptResult};

/// Counts a learner's attempt in the transaction that finishes it.
pub(super) async fn count_attempt(
    transaction: &mut PgConnection,
    attempt: &AttemptRecord,
    result: &AttemptResult,
) -> sqlx::Result<()> {
    scores::count_best_score(transaction, attempt.quiz_id, result).await?;
    if result.previous_best_score.is_none() {
        selections::adjust_attempt_counts(transaction, &[attempt.id], 1).await?;
    }
    Ok(())
}

/// Adds a user's results to the peer statistics (`delta` 1) or removes them (`delta` -1).
///
/// Call it when an account becomes or stops being a learner, deletion included, while holding the
/// lock on its `users` row.
pub async fn adjust_user_counts(
    transaction: &mut PgConnection,
    user_id: Uuid,
    delta: i32,
) -> sqlx::Result<()> {
    scores::adjust_user_counts(transaction, user_id, delta).await?;
    selections::adjust_user_counts(transaction, user_id, delta).await
}

/// Corrects counters that differ from a recount. The difference comes from one snapshot and is
/// added, not assigned, so attempts that finish meanwhile stay counted.
pub async fn reconcile_counters(pool: &PgPool) -> sqlx::Result<()> {
    // One transaction per table, so that no counter stays locked during a recount.
    let mut transaction = begin_reconciliation(pool).await?;
    scores::reconcile_counts(&mut transaction).await?;
    transaction.commit().await?;

    let mut transaction = begin_reconciliation(pool).await?;
    selections::reconcile_counts(&mut transaction).await?;
    transaction.commit().await
}

async fn begin_reconciliation(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    // Two overlapping runs would each add the same difference.
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtextextended('reconcile_counters', 0))")
        .execute(&mut *transaction)
        .await?;
    Ok(transaction)
}
