//! Sliding-window rate limits, kept in PostgreSQL so that they hold across instances.

use std::{fmt::Display, time::Duration};

use anyhow::Context;
use aws_lc_rs::digest::{SHA256, digest};
use base64::{Engine, prelude::BASE64_STANDARD_NO_PAD};
use sqlx::{PgPool, PgTransaction};
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

/// Requests from one network wait for the same advisory lock. All but two of them wait here
/// instead, where they hold no pool connection.
static CONNECTION_PERMITS: Semaphore = Semaphore::const_new(2);

/// The commit does not wait for the disk. A database crash loses only the latest counts.
const BEGIN_WITH_ASYNCHRONOUS_COMMIT: &str = "BEGIN; SET LOCAL synchronous_commit = off";

/// A limit and the subject that it counts.
pub type Quota = (RateLimit, String);

pub struct RateLimit {
    pub name: &'static str,
    pub max_count: i64,
    pub window: Duration,
}

impl RateLimit {
    /// Counts one request by `subject`, or fails with 429. A rollback restores the quota.
    ///
    /// Other requests by `subject` wait until `transaction` ends.
    pub async fn consume_quota(
        &self,
        transaction: &mut PgTransaction<'_>,
        subject: impl Display,
    ) -> ApiResult<()> {
        let key = self.build_key(subject);
        sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))", key)
            .execute(&mut **transaction)
            .await?;

        // The window is full for as long as it holds the `max_count`-th newest event.
        let retry_after_seconds = sqlx::query_scalar!(
            r#"SELECT ceil(extract(epoch FROM expires_at - statement_timestamp()))::integer AS "seconds!"
               FROM rate_limit_events
               WHERE key = $1 AND expires_at > statement_timestamp()
               ORDER BY expires_at DESC
               OFFSET $2 LIMIT 1"#,
            key,
            self.max_count - 1,
        )
        .fetch_optional(&mut **transaction)
        .await?;
        if let Some(retry_after_seconds) = retry_after_seconds {
            return Err(ApiError::RateLimited { retry_after_seconds });
        }

        sqlx::query!(
            "INSERT INTO rate_limit_events (key, expires_at)
             VALUES ($1, statement_timestamp() + make_interval(secs => $2))",
            key,
            self.window.as_secs_f64(),
        )
        .execute(&mut **transaction)
        .await?;
        Ok(())
    }

    /// Holds a digest of `subject`, which can be an email address or an IP address.
    fn build_key(&self, subject: impl Display) -> String {
        let subject_digest = digest(&SHA256, subject.to_string().as_bytes());
        format!("{}:{}", self.name, BASE64_STANDARD_NO_PAD.encode(subject_digest))
    }
}

/// Counts one request against every quota, or against none if one of them is exhausted.
pub async fn consume_quotas(pool: &PgPool, quotas: &[Quota]) -> ApiResult<()> {
    let _permit = CONNECTION_PERMITS.acquire().await.context("cannot acquire a quota permit")?;
    let mut transaction = pool.begin_with(BEGIN_WITH_ASYNCHRONOUS_COMMIT).await?;
    for (limit, subject) in quotas {
        limit.consume_quota(&mut transaction, subject).await?;
    }
    Ok(transaction.commit().await?)
}

/// Reverts one call of [`consume_quotas`].
pub async fn restore_quotas(pool: &PgPool, quotas: &[Quota]) -> sqlx::Result<()> {
    let mut transaction = pool.begin_with(BEGIN_WITH_ASYNCHRONOUS_COMMIT).await?;
    for (limit, subject) in quotas {
        sqlx::query!(
            "DELETE FROM rate_limit_events
             WHERE ctid = (SELECT ctid FROM rate_limit_events WHERE key = $1
                           ORDER BY expires_at DESC LIMIT 1 FOR UPDATE SKIP LOCKED)",
            limit.build_key(subject),
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await
}

pub async fn purge_expired_events(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM rate_limit_events WHERE expires_at <= now()").execute(pool).await?;
    Ok(())
}
