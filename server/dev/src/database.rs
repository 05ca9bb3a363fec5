use anyhow::anyhow;
use posolo_server::database::{open_pool, run_migrations};
use sqlx::{AssertSqlSafe, ConnectOptions, PgPool, postgres::PgConnectOptions};

const DEFAULT_DATABASE_NAME: &str = "posolo_dev";
const POOL_SIZE: u32 = 10;

/// Creates the database if it is missing, after dropping it if `reset` is set, and migrates it.
pub async fn prepare_database(
    options: PgConnectOptions,
    database_name: Option<String>,
    reset: bool,
) -> anyhow::Result<PgPool> {
    let name = database_name.as_deref().or(options.get_database()).unwrap_or(DEFAULT_DATABASE_NAME);
    let identifier = format!("\"{}\"", name.replace('"', "\"\""));

    let mut connection = options.clone().database("postgres").connect().await.map_err(|error| {
        anyhow!(
            "Cannot connect to PostgreSQL at {}:{} ({error}). Start it, or set \
             DATABASE_URL=postgres://USER:PASSWORD@HOST/{DEFAULT_DATABASE_NAME}",
            options.get_host(),
            options.get_port(),
        )
    })?;
    if reset {
        let statement = format!("DROP DATABASE IF EXISTS {identifier} WITH (FORCE)");
        sqlx::raw_sql(AssertSqlSafe(statement)).execute(&mut connection).await?;
    }
    let existing_database =
        sqlx::query!("SELECT datname FROM pg_database WHERE datname = $1", name)
            .fetch_optional(&mut connection)
            .await?;
    if existing_database.is_none() {
        let statement = format!("CREATE DATABASE {identifier} TEMPLATE template0 ENCODING 'UTF8'");
        sqlx::raw_sql(AssertSqlSafe(statement)).execute(&mut connection).await?;
    }

    let pool = open_pool(options.clone().database(name), POOL_SIZE).await?;
    run_migrations(&pool).await?;
    Ok(pool)
}
