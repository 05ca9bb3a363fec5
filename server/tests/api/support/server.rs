use std::{net::SocketAddr, sync::Arc, time::Duration};

use chrono_tz::Tz;
use posolo_server::{
    config::Config,
    database::run_migrations,
    http::{router::create_router, server::serve_connections},
    jobs::worker::execute_job,
    state::{AppState, Services},
    subscriptions::Stores,
};
use sqlx::PgPool;
use tempfile::TempDir;
use tokio::{
    net::TcpListener,
    time::{sleep, timeout},
};

use super::{TestClient, mail::FakeMailTransport};

pub struct TestServer {
    pub state: AppState,
    pub address: SocketAddr,
    /// A client without a token.
    pub anonymous: TestClient,
    pub mail: Arc<FakeMailTransport>,
    _proof_directory: TempDir,
}

pub async fn spawn_test_server(pool: PgPool) -> TestServer {
    spawn_configured_server(pool, |_, _| {}).await
}

pub async fn spawn_configured_server(
    pool: PgPool,
    configure: impl FnOnce(&mut Config, &mut Services),
) -> TestServer {
    run_migrations(&pool).await.unwrap();
    let proof_directory = TempDir::new().unwrap();
    let mail = Arc::new(FakeMailTransport::default());
    let mut config = Config {
        token_secret: "test-token-secret-0123456789abcdef".into(),
        proof_directory: proof_directory.path().to_owned(),
        time_zone: Tz::UTC,
        trusted_proxy_count: 0,
    };
    let mut services =
        Services { mail_transport: mail.clone(), stores: Stores::default(), push_sender: None };
    configure(&mut config, &mut services);
    let state = AppState::new(pool, config, services).unwrap();

    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    tokio::spawn(serve_connections(listener, create_router(state.clone()), state.shutdown.clone()));
    let anonymous = TestClient::new(format!("http://{address}"));
    TestServer { state, address, anonymous, mail, _proof_directory: proof_directory }
}

impl TestServer {
    /// Arranges state that no route can produce, such as the passage of time.
    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::raw_sql(statement).execute(&self.state.pool).await.unwrap();
    }

    /// Runs every job that is due, including those that the jobs enqueue.
    pub async fn run_pending_jobs(&self) {
        while let Some(payload) = sqlx::query_scalar::<_, Vec<u8>>(
            "UPDATE apalis.jobs SET status = 'Done'
             WHERE id = (SELECT min(id) FROM apalis.jobs WHERE status = 'Pending' AND run_at <= now())
             RETURNING job",
        )
        .fetch_optional(&self.state.pool)
        .await
        .unwrap()
        {
            execute_job(&self.state, serde_json::from_slice(&payload).unwrap()).await.unwrap();
        }
    }

    /// Runs failed jobs without waiting for their retry delay.
    pub async fn run_delayed_jobs(&self) {
        self.execute_sql("UPDATE apalis.jobs SET run_at = now()").await;
        self.run_pending_jobs().await;
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}

/// Polls `condition`, and panics if it is still false after 30 seconds.
pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    let poll = async {
        while !condition().await {
            sleep(Duration::from_millis(50)).await;
        }
    };
    timeout(Duration::from_secs(30), poll).await.expect("condition did not become true");
}

/// Waits until a statement on the test's database is blocked by another transaction.
pub async fn wait_for_blocked_statement(pool: &PgPool) {
    wait_until(async || {
        sqlx::query_scalar(
            "SELECT EXISTS (SELECT FROM pg_stat_activity
                            WHERE datname = current_database() AND wait_event_type = 'Lock')",
        )
        .fetch_one(pool)
        .await
        .unwrap()
    })
    .await;
}
