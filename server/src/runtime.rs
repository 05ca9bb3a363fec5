//! Lifetime of a server process.

use std::time::Duration;

use axum::Router;
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
    time::sleep,
};

use crate::{http::server::serve_connections, jobs, realtime, state::AppState};

/// Below the 30 s after which process supervisors commonly send SIGKILL.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// Serves `router` and runs jobs until SIGINT or SIGTERM, then lets work in progress finish.
pub async fn run_server(
    listener: TcpListener,
    router: Router,
    state: AppState,
) -> anyhow::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let shutdown_deadline = async {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
        state.shutdown.cancel();
        sleep(SHUTDOWN_TIMEOUT).await;
    };

    tracing::info!(address = %listener.local_addr()?, "listening");
    // Its own task, because apalis queries the queue whenever its task wakes.
    let http_server = tokio::spawn(serve_connections(listener, router, state.shutdown.clone()));
    let completion = async {
        tokio::join!(
            realtime::run_listener(&state),
            jobs::worker::run_worker(&state),
            jobs::schedule::run_scheduler(&state),
        );
        http_server.await
    };
    tokio::select! {
        result = completion => result?,
        () = shutdown_deadline => tracing::warn!("shutdown timed out after {SHUTDOWN_TIMEOUT:?}"),
    }
    Ok(())
}
