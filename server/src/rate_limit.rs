//! Sliding-window rate limits, kept in PostgreSQL so that they hold across instances.

use std::{fmt::Display, time::Duration};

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
        let key = format!("{}:{subject}", self.name);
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
}

pub async fn purge_expired_events(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM rate_limit_events WHERE expires_at <= now()").execute(pool).await?;
    Ok(())
}
