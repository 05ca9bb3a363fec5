use posolo_server::connection_cache::ConnectionCache;
use sqlx::{PgConnection, PgPool};

use crate::support::*;

async fn get_backend_pid(connection: &mut PgConnection) -> i32 {
    sqlx::query_scalar("SELECT pg_backend_pid()").fetch_one(connection).await.unwrap()
}

#[sqlx::test(migrations = false)]
async fn last_released_connection_is_acquired_first(pool: PgPool) {
    let cache = ConnectionCache::new(pool);
    let first_connection = cache.acquire().await.unwrap();
    let mut last_connection = cache.acquire().await.unwrap();
    let expected_pid = get_backend_pid(&mut last_connection).await;

    cache.release(first_connection);
    cache.release(last_connection);

    assert_eq!(get_backend_pid(&mut cache.acquire().await.unwrap()).await, expected_pid);
}

#[sqlx::test(migrations = false)]
async fn unused_connection_returns_to_the_pool(pool: PgPool) {
    let cache = ConnectionCache::new(pool.clone());

    cache.release(cache.acquire().await.unwrap());

    wait_until(async || pool.num_idle() == 1).await;
}

#[sqlx::test(migrations = false)]
async fn waiter_on_an_exhausted_pool_precedes_the_cache(pool: PgPool) {
    let cache = ConnectionCache::new(pool.clone());
    let mut connections = Vec::new();
    for _ in 0..pool.options().get_max_connections() {
        connections.push(cache.acquire().await.unwrap());
    }
    let connection = connections.pop().unwrap();

    let is_waiter_first = tokio::select! {
        biased;
        _ = pool.acquire() => true,
        _ = async {
            cache.release(connection);
            cache.acquire().await
        } => false,
    };

    assert!(is_waiter_first);
}
