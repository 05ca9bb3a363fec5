mod access;
mod attached_question;
mod inbox;
mod read_state;
mod reply_notice;
mod sending;

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

/// A subscriber with an open attempt, and a trainer.
pub struct MessagingFixture {
    pub server: TestServer,
    pub theme: TestTheme,
    pub learner: TestUser,
    pub trainer: TestUser,
    pub attempt: Value,
}

pub async fn set_up_messaging(pool: PgPool) -> MessagingFixture {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(2)).await;
    let trainer = server.create_user(AccountKind::Trainer).await;
    let attempt = learner.start_attempt(theme.quiz_id).await;
    MessagingFixture { server, theme, learner, trainer, attempt }
}

impl MessagingFixture {
    /// A request about the attempt's first question.
    pub fn build_request(&self, body: &str) -> Value {
        json!({
            "id": Uuid::new_v4(),
            "quizId": self.theme.quiz_id,
            "questionId": self.attempt["questions"][0]["id"],
            "body": body,
        })
    }

    pub async fn send_message(&self, body: &str) -> Value {
        self.learner.post("/messages", self.build_request(body)).await.expect_success()
    }

    pub async fn send_reply(&self, message: &Value, body: &str) -> Value {
        let request = json!({ "id": Uuid::new_v4(), "body": body });
        self.trainer.post(build_staff_path(message, "/messages"), request).await.expect_success()
    }

    /// Starts another subscriber's conversation.
    pub async fn send_peer_message(&self, body: &str) -> Value {
        let peer = self.server.create_user(AccountKind::Subscriber).await;
        peer.post("/messages", self.build_request(body)).await.expect_success()
    }

    /// The `field` of each conversation on the Inbox's first page.
    pub async fn list_inbox_field(&self, field: &str) -> Vec<Value> {
        self.trainer
            .get("/staff/conversations")
            .await
            .expect_success()
            .collect_field("items", field)
    }
}

pub fn build_learner_path(message: &Value, suffix: &str) -> String {
    format!("/conversations/{}{suffix}", message.get_string("conversationId"))
}

pub fn build_staff_path(message: &Value, suffix: &str) -> String {
    format!("/staff{}", build_learner_path(message, suffix))
}

pub fn build_read_position(message: &Value) -> Value {
    json!({ "lastMessageId": message["id"] })
}

/// The `field` of each item on the first two pages of the list at `path`.
async fn collect_two_pages(client: &TestClient, path: &str, field: &str) -> Vec<Value> {
    let first_page = client.get(path).await.expect_success();
    let cursor = first_page.get_string("nextCursor");
    let second_page = client.get(format!("{path}?cursor={cursor}")).await.expect_success();
    [first_page, second_page].iter().flat_map(|page| page.collect_field("items", field)).collect()
}
