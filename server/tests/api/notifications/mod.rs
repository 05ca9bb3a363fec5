mod announcement;
mod devices;
mod settings;

use std::sync::{Arc, Mutex};

use anyhow::ensure;
use async_trait::async_trait;
use posolo_server::notifications::{
    Device, PushNotification, PushOutcome, PushSender, announce_visible_themes,
};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

const INVALID_TOKEN: &str = "invalid";
const FAILING_TOKEN: &str = "failing";

/// Records the token and theme id of every attempt.
#[derive(Default)]
struct FakePushSender(Mutex<Vec<(String, Uuid)>>);

impl FakePushSender {
    fn list_attempts(&self) -> Vec<(String, Uuid)> {
        self.0.lock().unwrap().clone()
    }

    fn list_tokens(&self) -> Vec<String> {
        self.list_attempts().into_iter().map(|(token, _)| token).collect()
    }
}

#[async_trait]
impl PushSender for FakePushSender {
    async fn send_push(
        &self,
        Device { token, .. }: &Device,
        notification: &PushNotification,
    ) -> anyhow::Result<PushOutcome> {
        self.0.lock().unwrap().push((token.clone(), notification.theme_id));
        ensure!(token != FAILING_TOKEN, "simulated push outage");
        Ok(if token == INVALID_TOKEN { PushOutcome::TokenInvalid } else { PushOutcome::Accepted })
    }
}

/// A server with a push sender, and one opted-in learner who has no device yet.
async fn set_up_push(pool: PgPool) -> (TestServer, Arc<FakePushSender>, TestUser) {
    let push = Arc::new(FakePushSender::default());
    let server =
        spawn_configured_server(pool, |_, services| services.push_sender = Some(push.clone()))
            .await;
    let learner = create_opted_in_user(&server, AccountKind::Subscriber).await;
    (server, push, learner)
}

async fn create_opted_in_user(server: &TestServer, kind: AccountKind) -> TestUser {
    let user = server.create_user(kind).await;
    set_opt_in(&user, true).await.expect_success();
    user
}

async fn set_opt_in(user: &TestUser, is_opted_in: bool) -> TestResponse {
    user.put("/notification-settings", json!({ "newThemes": is_opted_in })).await
}

async fn register_device(client: &TestClient, token: &str) {
    client.post("/devices", json!({ "token": token, "platform": "ios" })).await.expect_success();
}

async fn run_announcements(server: &TestServer) {
    announce_visible_themes(&server.state).await.unwrap();
    server.run_pending_jobs().await;
}

async fn publish_and_announce(server: &TestServer, week_offset: i64) -> TestTheme {
    let theme = server.publish_theme(ThemeFixture { week_offset, ..Default::default() }).await;
    run_announcements(server).await;
    theme
}

fn list_mail_recipients(server: &TestServer) -> Vec<String> {
    server.mail.list_sent_mails().into_iter().map(|mail| mail.recipient).collect()
}
