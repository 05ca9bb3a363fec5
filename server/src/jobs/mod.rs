//! Deferred and scheduled work, queued in PostgreSQL and run by apalis.

pub mod queue;
pub mod schedule;
pub mod worker;

use serde::{Deserialize, Serialize};

use crate::{attempts, auth, mail::Mail, rate_limit, state::AppState};

/// A job can run more than once, so each is idempotent. Its JSON form is stored data: a later
/// release must still deserialise it.
#[derive(Clone, Serialize, Deserialize)]
#[serde(tag = "type", content = "arguments")]
pub enum Job {
    SendMail(Mail),
    DiscardIdleAttempts,
    ReconcileStatistics,
    PurgeExpiredRecords,
}

impl Job {
    pub async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        let pool = &state.pool;
        match self {
            Self::SendMail(mail) => state.services.mail_transport.send_mail(mail).await?,
            Self::DiscardIdleAttempts => attempts::expiry::discard_idle_attempts(pool).await?,
            Self::ReconcileStatistics => attempts::counters::reconcile_counters(pool).await?,
            Self::PurgeExpiredRecords => {
                auth::sessions::purge_expired_sessions(pool).await?;
                rate_limit::purge_expired_events(pool).await?;
                queue::purge_finished_jobs(pool).await?;
            }
        }
        Ok(())
    }
}
