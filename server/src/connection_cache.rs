//! Reuses a connection without returning it to the pool. SQLx pings each connection that returns,
//! and hands out the one that has been idle longest, whose backend is the slowest to resume.

use std::{
    sync::{Arc, Mutex, MutexGuard, PoisonError},
    time::Duration,
};

use sqlx::{PgPool, Postgres, pool::PoolConnection};
use tokio::{sync::mpsc, time::sleep};

/// Cached connections return to the pool this often.
const EVICTION_INTERVAL: Duration = Duration::from_millis(50);

type Connections = Vec<PoolConnection<Postgres>>;

#[derive(Clone)]
pub struct ConnectionCache {
    pool: PgPool,
    connections: Arc<Mutex<Connections>>,
    eviction_sender: mpsc::Sender<()>,
}

impl ConnectionCache {
    /// Spawns a task that runs until the last clone is dropped.
    pub fn new(pool: PgPool) -> Self {
        let connections = Arc::default();
        let (eviction_sender, mut eviction_receiver) = mpsc::channel(1);
        let cache = Self { pool, connections: Arc::clone(&connections), eviction_sender };
        tokio::spawn(async move {
            while eviction_receiver.recv().await.is_some() {
                sleep(EVICTION_INTERVAL).await;
                lock_connections(&connections).clear();
            }
        });
        cache
    }

    /// Takes the connection that was released last, or one from the pool.
    pub async fn acquire(&self) -> sqlx::Result<PoolConnection<Postgres>> {
        let cached_connection = lock_connections(&self.connections).pop();
        match cached_connection {
            Some(connection) => Ok(connection),
            None => self.pool.acquire().await,
        }
    }

    /// Call it only after the work on `connection` has succeeded and committed. After an error or a
    /// cancellation, dropping the connection lets the pool roll it back and test it.
    pub fn release(&self, connection: PoolConnection<Postgres>) {
        // An exhausted pool may have waiters, which come first.
        if self.pool.num_idle() > 0 || self.pool.size() < self.pool.options().get_max_connections()
        {
            lock_connections(&self.connections).push(connection);
            // The channel is full if an eviction is already scheduled.
            self.eviction_sender.try_send(()).ok();
        }
    }
}

fn lock_connections(connections: &Mutex<Connections>) -> MutexGuard<'_, Connections> {
    connections.lock().unwrap_or_else(PoisonError::into_inner)
}
