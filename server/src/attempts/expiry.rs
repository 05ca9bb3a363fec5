//! An open attempt is discarded 24 hours after its last activity. Queries apply the cutoff
//! themselves, so the rule does not depend on when the cleanup job runs.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;

const IDLE_TIMEOUT: TimeDelta = TimeDelta::hours(24);

/// An open attempt whose `last_activity_at` is at or before this instant is discarded.
pub fn calculate_idle_cutoff() -> DateTime<Utc> {
    Utc::now() - IDLE_TIMEOUT
}

pub async fn discard_idle_attempts(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM attempts WHERE finished_at IS NULL AND last_activity_at <= $1",
        calculate_idle_cutoff(),
    )
    .execute(pool)
    .await?;
    Ok(())
}
