//! The `LISTEN` connection, which occupies one connection of the pool.

use std::{convert::Infallible, time::Duration};

use anyhow::Context;
use sqlx::{Executor, postgres::PgListener};
use tokio::time::{sleep, timeout};

use super::events::{CHANNEL_NAME, deliver_event};
use crate::state::AppState;

const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const IDLE_PROBE_INTERVAL: Duration = Duration::from_secs(30);
const PROBE_TIMEOUT: Duration = Duration::from_secs(10);

/// Delivers events until shutdown. Events are lost while the connection is down, so the rooms are
/// closed for that time.
pub async fn run_listener(state: &AppState) {
    while let Some(Err(error)) = state.shutdown.run_until_cancelled(receive_events(state)).await {
        state.rooms.close_rooms();
        tracing::error!(error = format!("{error:#}"), "event listener stopped");
        state.shutdown.run_until_cancelled(sleep(RECONNECT_DELAY)).await;
    }
}

async fn receive_events(state: &AppState) -> anyhow::Result<Infallible> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL_NAME).await?;
    state.rooms.open_rooms();

    loop {
        let Ok(result) = timeout(IDLE_PROBE_INTERVAL, listener.try_recv()).await else {
            // Only a write reveals a connection that a failover or a firewall dropped silently.
            timeout(PROBE_TIMEOUT, listener.execute("SELECT 1")).await??;
            continue;
        };
        let notification = result?.context("LISTEN connection was lost")?;
        match serde_json::from_str(notification.payload()) {
            Ok(event) => deliver_event(state, event).await,
            // During a rolling deployment, a newer instance can publish an unknown event.
            Err(error) => tracing::warn!(%error, "cannot parse room event"),
        }
    }
}
