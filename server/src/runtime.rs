//! Lifetime of a server process.

use axum::Router;
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
};

use crate::{http::server::serve_connections, jobs, realtime, state::AppState};

/// Serves `router` and runs jobs until SIGINT or SIGTERM, then lets work in progress finish.
pub async fn run_server(
    listener: TcpListener,
    router: Router,
    state: AppState,
) -> anyhow::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let cancel_on_signal = async {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
        state.shutdown.cancel();
    };

    tracing::info!(address = %listener.local_addr()?, "listening");
    tokio::join!(
        cancel_on_signal,
        serve_connections(listener, router, state.shutdown.clone()),
        realtime::run_listener(&state),
        jobs::worker::run_worker(&state),
        jobs::schedule::run_scheduler(&state),
    );
    Ok(())
}
