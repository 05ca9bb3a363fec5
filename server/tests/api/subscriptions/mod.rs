//! The real verifiers against local mock stores, with keys generated for each run.

mod apple_notifications;
mod apple_receipts;
mod configuration;
mod current;
mod google_acknowledgement;
mod google_notifications;
mod google_receipts;
mod mock_app_store;
mod mock_google_play;
mod ownership;
mod recheck;
mod signing;

use std::time::Duration;

use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use clap::Parser;
use posolo_server::subscriptions::{StoreConfig, Stores};
use serde_json::{Value, json};
use sqlx::PgPool;
use tempfile::NamedTempFile;

use crate::support::*;

const DEFAULT_STORE_TIMEOUT: Duration = Duration::from_secs(30);

#[derive(Parser)]
struct StoreArguments {
    #[command(flatten)]
    config: StoreConfig,
}

fn create_stores(arguments: &[String], timeout: Duration) -> anyhow::Result<Stores> {
    let command_line = ["posolo-server"].into_iter().chain(arguments.iter().map(String::as_str));
    let client =
        reqwest::Client::builder().no_proxy().tls_certs_only([]).timeout(timeout).build()?;
    Stores::with_client(&StoreArguments::try_parse_from(command_line)?.config, client)
}

/// A server with the given store settings, and an approved learner who has never subscribed.
async fn set_up_server(
    pool: PgPool,
    arguments: &[String],
    timeout: Duration,
) -> (TestServer, TestUser) {
    let stores = create_stores(arguments, timeout).unwrap();
    let server = spawn_configured_server(pool, |_, services| services.stores = stores).await;
    let learner = server.create_user(AccountKind::Unsubscribed).await;
    (server, learner)
}

fn create_file(content: impl AsRef<[u8]>) -> NamedTempFile {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, content).unwrap();
    file
}

/// In whole seconds, so that it survives each store's time format.
fn offset_now_by_days(day_count: i64) -> DateTime<Utc> {
    Utc::now().duration_trunc(TimeDelta::seconds(1)).unwrap() + TimeDelta::days(day_count)
}

/// `base` with the top-level fields of `overrides`.
fn merge_json(mut base: Value, overrides: Value) -> Value {
    base.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    base
}

impl TestUser {
    async fn send_receipt(&self, store: &str, receipt: &str) -> TestResponse {
        self.post("/subscriptions/verify", json!({ "store": store, "receipt": receipt })).await
    }

    async fn get_subscription(&self) -> Value {
        self.get("/subscriptions/current").await.expect_success()["subscription"].take()
    }

    async fn get_access_level(&self) -> Value {
        self.get("/account").await.expect_success()["access"].take()
    }

    async fn assert_subscription(&self, expected_state: &str, expected_access: &str) {
        assert_eq!(self.get_subscription().await["state"], expected_state);
        assert_eq!(self.get_access_level().await, expected_access);
    }
}
