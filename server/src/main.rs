use std::{net::SocketAddr, sync::Arc};

use anyhow::Context;
use clap::{Args, Parser};
use mimalloc::MiMalloc;
use posolo_server::{
    accounts::{model::Role, roles::assign_role},
    auth::credentials::EmailAddress,
    config::Config,
    database::{self, DatabaseConfig},
    http::router,
    mail::smtp::{SmtpConfig, SmtpMailTransport},
    runtime,
    state::{AppState, Services},
    subscriptions::{StoreConfig, Stores},
    verification::storage::prepare_proof_directory,
};
use tokio::net::TcpListener;
use tracing_subscriber::EnvFilter;

/// glibc's allocator retains hundreds of megabytes of freed Argon2 buffers after a burst of logins.
#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

#[derive(Parser)]
#[command(version, about = "The Posolo API server")]
enum Command {
    /// Apply pending migrations, then serve the API and run background jobs.
    Serve(Box<ServeArguments>),
    /// Give an existing account a role. `learner` removes a staff role.
    AssignRole {
        /// Email address with which the account was created in the app.
        email: EmailAddress,
        role: Role,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// Print the OpenAPI document.
    Openapi,
}

#[derive(Args)]
struct ServeArguments {
    /// Address and port to listen on.
    #[arg(long, env, default_value = "127.0.0.1:3000")]
    bind_address: SocketAddr,
    /// Log filter, such as `info` or `posolo_server=debug`.
    #[arg(long, env = "RUST_LOG", default_value = "info,sqlx::postgres::notice=warn")]
    log_filter: String,
    #[command(flatten)]
    database: DatabaseConfig,
    #[command(flatten)]
    config: Config,
    #[command(flatten)]
    smtp: SmtpConfig,
    #[command(flatten)]
    stores: StoreConfig,
}

// Requests mostly wait for PostgreSQL, and more threads only add wake-ups. Password hashing and
// image decoding run on the blocking pool, which uses every core.
#[tokio::main(worker_threads = 2)]
async fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve(arguments) => start_server(*arguments).await,
        Command::AssignRole { email, role, database } => {
            assign_role(&database.open_pool().await?, &email, role).await?;
            println!("{} now has role {role:?}", email.as_str());
            Ok(())
        }
        Command::Openapi => {
            println!("{}", router::create_openapi().to_pretty_json()?);
            Ok(())
        }
    }
}

async fn start_server(arguments: ServeArguments) -> anyhow::Result<()> {
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(EnvFilter::try_new(arguments.log_filter)?)
        .init();

    let services = Services {
        mail_transport: Arc::new(SmtpMailTransport::new(&arguments.smtp)?),
        stores: Stores::from_config(&arguments.stores)?,
        push_sender: None,
    };
    prepare_proof_directory(&arguments.config.proof_directory).await?;
    let pool = arguments.database.open_pool().await?;
    database::run_migrations(&pool).await?;
    let state = AppState::new(pool, arguments.config, services)?;
    let listener = TcpListener::bind(arguments.bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", arguments.bind_address))?;

    runtime::run_server(listener, router::create_router(state.clone()), state).await
}
