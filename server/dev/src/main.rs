//! Development entry point: the real server with fakes, sample data and `/dev` routes.

mod accounts;
mod database;
mod fake_push;
mod fake_store;
mod file_mail;
mod repetition;
mod seed;
mod themes;

use std::{net::SocketAddr, path::PathBuf, process::ExitCode, sync::Arc};

use anyhow::Context;
use chrono_tz::Tz;
use clap::Parser;
use posolo_server::{
    config::Config,
    http::router::create_router,
    runtime::run_server,
    state::{AppState, Services},
};
use sqlx::postgres::PgConnectOptions;
use tokio::{fs, net::TcpListener};
use tracing_subscriber::EnvFilter;

use crate::file_mail::FileMailTransport;

#[derive(Parser)]
struct Arguments {
    #[arg(long, env, hide_env_values = true, default_value = "postgres://localhost/posolo_dev")]
    database_url: PgConnectOptions,
    /// Replaces the database name in DATABASE_URL.
    #[arg(long, env)]
    database_name: Option<String>,
    #[arg(long, env, default_value = "127.0.0.1:3000")]
    bind_address: SocketAddr,
    /// Directory for proof images and mail.
    #[arg(long, env, default_value = "build/dev-data")]
    data_directory: PathBuf,
    #[arg(long, env = "RUST_LOG", default_value = "warn,posolo_dev=info,posolo_server=info")]
    log_filter: String,
    /// Drop the database and delete the data directory first.
    #[arg(long)]
    reset: bool,
}

#[tokio::main]
async fn main() -> ExitCode {
    match start_server(Arguments::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("{error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn start_server(arguments: Arguments) -> anyhow::Result<()> {
    tracing_subscriber::fmt().with_env_filter(EnvFilter::try_new(arguments.log_filter)?).init();

    let data_directory = arguments.data_directory;
    if arguments.reset && data_directory.exists() {
        fs::remove_dir_all(&data_directory).await?;
    }
    let pool = database::prepare_database(
        arguments.database_url,
        arguments.database_name,
        arguments.reset,
    )
    .await?;

    let config = Config {
        token_secret: "development-only-token-secret-0123456789".into(),
        proof_directory: data_directory.join("proofs"),
        time_zone: Tz::UTC,
        trusted_proxy_count: 0,
    };
    fs::create_dir_all(&config.proof_directory).await?;
    let services = Services {
        mail_transport: Arc::new(FileMailTransport::create(data_directory.join("mail")).await?),
        stores: fake_store::create_stores(&pool),
        push_sender: Some(Arc::new(fake_push::FakePushSender)),
    };
    let state = AppState::new(pool, config, services)?;
    seed::seed_database(&state).await.context("cannot seed the database")?;

    let dev_router = accounts::create_router()
        .merge(themes::create_router())
        .merge(repetition::create_router())
        .merge(fake_store::create_router())
        .with_state(state.clone());
    let router = create_router(state.clone()).nest("/dev", dev_router);
    let listener = TcpListener::bind(arguments.bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", arguments.bind_address))?;
    run_server(listener, router, state).await
}
