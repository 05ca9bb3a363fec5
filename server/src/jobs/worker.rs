use std::time::Duration;

use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::queue::{QUEUE_NAME, QueuedJob, push_job};
use crate::state::AppState;

const CONCURRENT_JOB_COUNT: usize = 4;
const POLL_INTERVAL: Duration = Duration::from_millis(500);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(10);
/// After this many missed heartbeats, another worker takes over a dead worker's jobs.
const MAX_MISSED_HEARTBEATS: usize = 3;
/// Keeps a job that hangs from occupying the worker for good.
const JOB_TIMEOUT: Duration = Duration::from_mins(15);
const RESTART_DELAY: Duration = Duration::from_secs(2);
const FIRST_RETRY_DELAY: Duration = Duration::from_secs(5);
const MAX_RETRY_DELAY: Duration = Duration::from_mins(30);
/// About seven days of retries.
const MAX_FAILURE_COUNT: u32 = 345;

/// Runs queued jobs until shutdown. An apalis worker stops at its first database error, so this
/// loop replaces it.
pub async fn run_worker(state: &AppState) {
    while !state.shutdown.is_cancelled() {
        if let Err(error) = process_queue(state).await {
            tracing::error!(%error, "job worker stopped");
            state.shutdown.run_until_cancelled(sleep(RESTART_DELAY)).await;
        }
    }
}

async fn process_queue(state: &AppState) -> Result<(), WorkerError> {
    let config = Config::default()
        .queue(QUEUE_NAME)
        .batch_size(CONCURRENT_JOB_COUNT)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MAX_MISSED_HEARTBEATS);
    let backend = PostgresStorage::<QueuedJob>::new(&state.pool)
        .with_config(config)
        .poll_with_interval(POLL_INTERVAL);
    let shutdown = state.shutdown.clone();

    // apalis refuses a worker name that it has seen recently, so each worker has its own.
    WorkerBuilder::new(format!("worker-{}", Uuid::new_v4()))
        .backend(backend)
        .data(state.clone())
        .catch_panic()
        .concurrency(CONCURRENT_JOB_COUNT)
        .build(async |job: QueuedJob, state: Data<AppState>| execute_job(&state, job).await)
        .run_until(async move {
            shutdown.cancelled().await;
            Ok::<(), WorkerError>(())
        })
        .await
}

/// Runs a job and, if it fails, enqueues it again with exponential backoff. The retry is explicit
/// because apalis-postgres makes a failed task due again immediately.
pub async fn execute_job(state: &AppState, mut queued: QueuedJob) -> anyhow::Result<()> {
    let error = match timeout(JOB_TIMEOUT, queued.job.run(state)).await {
        Ok(Ok(())) => return Ok(()),
        Ok(Err(error)) => format!("{error:#}"),
        Err(_) => format!("job did not finish within {JOB_TIMEOUT:?}"),
    };
    let delay = calculate_retry_delay(queued.failure_count);
    queued.failure_count += 1;
    if queued.failure_count >= MAX_FAILURE_COUNT {
        tracing::error!(error, queued.failure_count, "job failed permanently");
        return Ok(());
    }
    tracing::warn!(error, queued.failure_count, ?delay, "job failed; retry scheduled");
    push_job(&mut *state.pool.acquire().await?, &queued, delay).await
}

fn calculate_retry_delay(previous_failure_count: u32) -> Duration {
    FIRST_RETRY_DELAY
        .saturating_mul(2_u32.saturating_pow(previous_failure_count))
        .min(MAX_RETRY_DELAY)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn retry_delay_doubles_after_each_failure() {
        let delays = [0, 1, 2].map(|count| calculate_retry_delay(count).as_secs());
        assert_eq!(delays, [5, 10, 20]);
    }

    #[test]
    fn retry_delay_is_capped() {
        assert_eq!(calculate_retry_delay(MAX_FAILURE_COUNT), MAX_RETRY_DELAY);
    }
}
