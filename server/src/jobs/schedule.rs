//! Recurring jobs. Every instance checks the schedule; a row lock lets only one enqueue each run.

use std::time::Duration;

use sqlx::PgPool;
use tokio::time::sleep;

use super::{Job, queue::enqueue_job};
use crate::state::AppState;

const CHECK_INTERVAL: Duration = Duration::from_secs(15);

/// Name, interval and job.
const SCHEDULE: &[(&str, Duration, Job)] = &[
    ("announce_visible_themes", Duration::from_mins(1), Job::AnnounceVisibleThemes),
    ("recheck_subscriptions", Duration::from_mins(15), Job::RecheckSubscriptions),
    ("discard_idle_attempts", Duration::from_mins(15), Job::DiscardIdleAttempts),
    ("reconcile_statistics", Duration::from_hours(24), Job::ReconcileStatistics),
    ("purge_expired_records", Duration::from_hours(1), Job::PurgeExpiredRecords),
    // Frequent, because the payload of a sent mail holds its address, even a deleted account's.
    ("purge_finished_jobs", Duration::from_mins(1), Job::PurgeFinishedJobs),
];

pub async fn run_scheduler(state: &AppState) {
    while !state.shutdown.is_cancelled() {
        if let Err(error) = enqueue_due_jobs(&state.pool).await {
            tracing::error!(%error, "cannot enqueue scheduled jobs");
        }
        state.shutdown.run_until_cancelled(sleep(CHECK_INTERVAL)).await;
    }
}

pub async fn enqueue_due_jobs(pool: &PgPool) -> anyhow::Result<()> {
    let mut transaction = pool.begin().await?;
    for (name, interval, job) in SCHEDULE {
        let claim = sqlx::query!(
            "INSERT INTO job_schedules (name, next_run_at)
             VALUES ($1, now() + make_interval(secs => $2))
             ON CONFLICT (name) DO UPDATE SET next_run_at = excluded.next_run_at
             WHERE job_schedules.next_run_at <= now()",
            name,
            interval.as_secs_f64(),
        )
        .execute(&mut *transaction)
        .await?;
        if claim.rows_affected() == 1 {
            enqueue_job(&mut transaction, job.clone()).await?;
        }
    }
    Ok(transaction.commit().await?)
}
