use std::time::Duration;

use apalis::prelude::TaskBuilder;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};

use super::Job;

pub(super) const QUEUE_NAME: &str = "posolo";

/// The payload stored in the queue.
#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct QueuedJob {
    pub job: Job,
    pub failure_count: u32,
}

/// Pass the transaction that causes the job, so that both commit or neither does.
pub async fn enqueue_job(connection: &mut PgConnection, job: Job) -> anyhow::Result<()> {
    enqueue_delayed_job(connection, job, Duration::ZERO).await
}

pub async fn enqueue_delayed_job(
    connection: &mut PgConnection,
    job: Job,
    delay: Duration,
) -> anyhow::Result<()> {
    push_job(connection, &QueuedJob { job, failure_count: 0 }, delay).await
}

pub(super) async fn push_job(
    connection: &mut PgConnection,
    job: &QueuedJob,
    delay: Duration,
) -> anyhow::Result<()> {
    let task = TaskBuilder::new(serde_json::to_vec(job)?).run_after(delay).build();
    apalis_postgres::queries::push_tasks(connection, QUEUE_NAME, vec![task]).await?;
    Ok(())
}

pub(super) async fn purge_finished_jobs(pool: &PgPool) -> sqlx::Result<()> {
    // Not a checked macro, because apalis creates this table outside `migrations/`.
    sqlx::query(
        "DELETE FROM apalis.jobs
         WHERE status IN ('Done', 'Killed') OR (status = 'Failed' AND attempts >= max_attempts)",
    )
    .execute(pool)
    .await?;
    Ok(())
}
