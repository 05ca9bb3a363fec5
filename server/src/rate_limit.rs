//! Sliding-window rate limits, kept in PostgreSQL so that they hold across instances.

use std::{fmt::Display, time::Duration};

use aws_lc_rs::digest::{SHA256, digest};
use base64::{Engine, prelude::BASE64_STANDARD_NO_PAD};
use sqlx::{PgPool, PgTransaction};

use crate::error::{ApiError, ApiResult};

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

    /// Gives back one request that [`Self::consume_quota`] has counted and committed.
    pub async fn restore_quota(&self, pool: &PgPool, subject: impl Display) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM rate_limit_events
             WHERE ctid = (SELECT ctid FROM rate_limit_events WHERE key = $1
                           ORDER BY expires_at DESC LIMIT 1 FOR UPDATE SKIP LOCKED)",
            self.build_key(subject),
        )
        .execute(pool)
        .await?;
        Ok(())
    }

    /// Holds a digest of `subject`, which can be an email address or an IP address.
    fn build_key(&self, subject: impl Display) -> String {
        let subject_digest = digest(&SHA256, subject.to_string().as_bytes());
        format!("{}:{}", self.name, BASE64_STANDARD_NO_PAD.encode(subject_digest))
    }
}

pub async fn purge_expired_events(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM rate_limit_events WHERE expires_at <= now()").execute(pool).await?;
    Ok(())
}
