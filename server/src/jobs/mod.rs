//! Deferred and scheduled work, queued in PostgreSQL and run by apalis.

pub mod queue;
pub mod schedule;
pub mod worker;

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{
    accounts, attempts, auth, mail::Mail, messages, notifications, rate_limit, state::AppState,
    subscriptions, verification,
};

/// A job can run more than once, so each is idempotent. Its JSON form is stored data: a later
/// release must still deserialise it.
#[derive(Clone, Serialize, Deserialize)]
#[serde(tag = "type", content = "arguments")]
pub enum Job {
    SendMail(Mail),
    SendEmailCode(accounts::SendEmailCode),
    DeleteProof(verification::DeleteProof),
    DeleteUncommittedProof(Uuid),
    AcknowledgePurchase(subscriptions::AcknowledgePurchase),
    NotifyLearners(notifications::NotifyLearners),
    NotifyUnreadReply(messages::NotifyUnreadReply),
    AnnounceVisibleThemes,
    RecheckSubscriptions,
    DiscardIdleAttempts,
    ReconcileStatistics,
    PurgeExpiredRecords,
    PurgeFinishedJobs,
}

impl Job {
    pub async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        let pool = &state.pool;
        match self {
            Self::SendMail(mail) => state.services.mail_transport.send_mail(mail).await?,
            Self::SendEmailCode(job) => job.run(state).await?,
            Self::DeleteProof(job) => job.run(state).await?,
            Self::DeleteUncommittedProof(submission_id) => {
                verification::storage::delete_uncommitted_proof(state, *submission_id).await?;
            }
            Self::AcknowledgePurchase(job) => job.run(state).await?,
            Self::NotifyLearners(job) => job.run(state).await?,
            Self::NotifyUnreadReply(job) => job.run(state).await?,
            Self::AnnounceVisibleThemes => notifications::announce_visible_themes(state).await?,
            Self::RecheckSubscriptions => subscriptions::recheck_subscriptions(state).await?,
            Self::DiscardIdleAttempts => attempts::expiry::discard_idle_attempts(pool).await?,
            Self::ReconcileStatistics => attempts::counters::reconcile_counters(pool).await?,
            Self::PurgeExpiredRecords => {
                auth::sessions::purge_expired_sessions(pool).await?;
                accounts::purge_expired_codes(state).await?;
                rate_limit::purge_expired_events(pool).await?;
            }
            Self::PurgeFinishedJobs => queue::purge_finished_jobs(pool).await?,
        }
        Ok(())
    }
}
