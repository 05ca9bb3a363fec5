use std::time::Duration;

use futures_util::future::join_all;
use posolo_server::{
    batching::{BatchOutputs, BatchStatement, Batcher, MAX_BATCH_SIZE},
    error::ApiError,
};
use sqlx::{PgConnection, PgPool};
use tokio::time::timeout;

use crate::support::*;

/// Outputs `12 / input` and the batch size for each non-null input, once the advisory lock of that
/// input is free.
struct Divide;

impl BatchStatement for Divide {
    type Input = Option<i32>;
    type Output = (i32, usize);

    async fn execute_batch(
        connection: &mut PgConnection,
        inputs: &[Option<i32>],
    ) -> sqlx::Result<BatchOutputs<(i32, usize)>> {
        let rows: Vec<(i64, i32)> = sqlx::query_as(
            "SELECT position, 12 / divisor
             FROM unnest($1) WITH ORDINALITY AS inputs (divisor, position),
                  pg_advisory_xact_lock_shared(divisor)
             WHERE divisor IS NOT NULL",
        )
        .bind(inputs)
        .fetch_all(connection)
        .await?;
        Ok(rows.into_iter().map(|(position, value)| (position, (value, inputs.len()))).collect())
    }
}

async fn submit_concurrently(pool: PgPool, inputs: &[Option<i32>]) -> Vec<Option<(i32, usize)>> {
    let batcher = Batcher::<Divide>::new(pool);
    let results = join_all(inputs.iter().map(|&input| batcher.submit(input))).await;
    results.into_iter().map(Result::unwrap).collect()
}

#[sqlx::test(migrations = false)]
async fn concurrent_inputs_share_a_batch(pool: PgPool) {
    let outputs = submit_concurrently(pool, &[Some(3), Some(2)]).await;

    assert_eq!(outputs, [Some((4, 2)), Some((6, 2))]);
}

#[sqlx::test(migrations = false)]
async fn missing_output_does_not_shift_the_others(pool: PgPool) {
    assert_eq!(submit_concurrently(pool, &[None, Some(2)]).await, [None, Some((6, 2))]);
}

#[sqlx::test(migrations = false)]
async fn batch_size_is_limited(pool: PgPool) {
    let outputs = submit_concurrently(pool, &[Some(1); MAX_BATCH_SIZE + 1]).await;

    assert!(outputs.iter().all(|output| output.unwrap().1 <= MAX_BATCH_SIZE));
}

#[sqlx::test(migrations = false)]
async fn every_caller_receives_the_statement_error(pool: PgPool) {
    let batcher = Batcher::<Divide>::new(pool);

    let results = tokio::join!(batcher.submit(Some(0)), batcher.submit(Some(2)));

    assert!(matches!(results, (Err(ApiError::Database(_)), Err(ApiError::Database(_)))));
}

#[sqlx::test(migrations = false)]
async fn batch_after_a_failed_one_succeeds(pool: PgPool) {
    let batcher = Batcher::<Divide>::new(pool);
    batcher.submit(Some(0)).await.unwrap_err();

    assert_eq!(batcher.submit(Some(2)).await.unwrap(), Some((6, 1)));
}

#[sqlx::test(migrations = false)]
async fn stalled_batch_does_not_block_the_next(pool: PgPool) {
    let batcher = Batcher::<Divide>::new(pool.clone());
    let mut lock = pool.begin().await.unwrap();
    sqlx::query("SELECT pg_advisory_xact_lock(3)").execute(&mut *lock).await.unwrap();

    let (_, output) = tokio::join!(batcher.submit(Some(3)), async {
        wait_for_blocked_statement(&pool).await;
        let output = timeout(Duration::from_secs(20), batcher.submit(Some(2))).await;
        lock.rollback().await.unwrap();
        output
    });

    assert_eq!(output.unwrap().unwrap(), Some((6, 1)));
}
