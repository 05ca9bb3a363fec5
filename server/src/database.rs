//! Connection pool and migrations.

use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use clap::Args;
use secrecy::{ExposeSecret, SecretString};
use sqlx::{
    Connection, PgPool,
    postgres::{PgConnectOptions, PgPoolOptions},
};

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// SQLx pings a connection when it is released, so testing a recent one again only adds latency.
const MAX_UNTESTED_IDLE_TIME: Duration = Duration::from_millis(250);

#[derive(Args)]
pub struct DatabaseConfig {
    /// PostgreSQL address, such as `postgres://user:password@host/posolo`.
    #[arg(long, env, hide_env_values = true)]
    database_url: SecretString,
    /// Maximum number of PostgreSQL connections that this instance opens.
    #[arg(long, env, default_value_t = 20)]
    database_pool_size: u32,
}

impl DatabaseConfig {
    pub async fn open_pool(&self) -> anyhow::Result<PgPool> {
        let url = self.database_url.expose_secret();
        let options = url.parse().context("DATABASE_URL is not a valid URL")?;
        open_pool(options, self.database_pool_size).await.context("cannot connect to DATABASE_URL")
    }
}

pub async fn open_pool(options: PgConnectOptions, pool_size: u32) -> sqlx::Result<PgPool> {
    PgPoolOptions::new()
        .max_connections(pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNTESTED_IDLE_TIME {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_with(options)
        .await
}

/// Applies the job queue's migrations and the application's.
pub async fn run_migrations(pool: &PgPool) -> anyhow::Result<()> {
    PostgresStorage::setup(pool).await?;
    sqlx::migrate!().run(pool).await?;
    Ok(())
}
