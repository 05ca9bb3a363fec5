use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

pub const THREAD_TITLE: &str = "Renal dosing";
pub const THREAD_BODY: &str = "Which estimate do you use?";

/// A theme with one thread by `author`.
pub struct Discussion {
    pub theme_id: Uuid,
    pub author: TestUser,
    pub reader: TestUser,
    pub trainer: TestUser,
    pub thread: Value,
}

pub async fn set_up_discussion(pool: PgPool) -> (TestServer, Discussion) {
    let server = spawn_test_server(pool).await;
    let theme_id = server.publish_theme(ThemeFixture::default()).await.id;
    let author = server.create_user(AccountKind::Subscriber).await;
    let reader = server.create_user(AccountKind::Subscriber).await;
    let trainer = server.create_user(AccountKind::Trainer).await;
    let thread = author.create_thread(theme_id, json!({})).await.expect_success();
    (server, Discussion { theme_id, author, reader, trainer, thread })
}

/// The path of a thread or a reply.
pub fn get_post_path(post: &Value) -> String {
    let collection = if post["threadId"].is_null() { "threads" } else { "replies" };
    format!("/{collection}/{}", post.get_string("id"))
}

pub fn get_replies_path(thread: &Value) -> String {
    format!("{}/replies", get_post_path(thread))
}

fn build_thread_request(overrides: Value) -> Value {
    let mut request = json!({
        "id": Uuid::new_v4(),
        "kind": "question",
        "title": THREAD_TITLE,
        "body": THREAD_BODY,
        "identifiesNoPatient": false,
    });
    for (field, value) in overrides.as_object().unwrap() {
        request[field] = value.clone();
    }
    request
}

impl TestUser {
    pub async fn create_thread(&self, theme_id: Uuid, overrides: Value) -> TestResponse {
        let mut request = build_thread_request(overrides);
        request["themeId"] = json!(theme_id);
        self.post("/threads", request).await
    }

    pub async fn reply_to_thread(&self, thread: &Value, body: &str) -> TestResponse {
        self.post(get_replies_path(thread), json!({ "id": Uuid::new_v4(), "body": body })).await
    }

    pub async fn edit_post(&self, post: &Value, body: &str) -> TestResponse {
        let content = json!({ "body": body });
        let is_thread = post["threadId"].is_null();
        let request = if is_thread { build_thread_request(content) } else { content };
        self.put(get_post_path(post), request).await
    }

    pub async fn report_post(&self, post: &Value, reason: &str) -> TestResponse {
        self.post("/reports", json!({ "postId": post["id"], "reason": reason })).await
    }

    pub async fn decide_report(&self, post: &Value, state: &str) -> TestResponse {
        self.put(format!("/staff/reports/{}", post.get_string("id")), json!({ "state": state }))
            .await
    }

    /// Reports and hides `post`, as a trainer.
    pub async fn hide_post(&self, post: &Value) {
        self.report_post(post, "spam").await.expect_success();
        self.decide_report(post, "hidden").await.expect_success();
    }

    pub async fn block_member(&self, member_id: Uuid) -> TestResponse {
        self.put(format!("/blocks/{member_id}"), json!({})).await
    }

    pub async fn suspend_member(&self, member_id: Uuid) -> TestResponse {
        self.put(format!("/staff/suspensions/{member_id}"), json!({})).await
    }

    /// The `field` of every item on every page of the list at `path`.
    pub async fn collect_listed_field(&self, path: impl AsRef<str>, field: &str) -> Vec<Value> {
        let path = path.as_ref();
        let separator = if path.contains('?') { '&' } else { '?' };
        let mut page = self.get(path).await.expect_success();
        let mut values = page.collect_field("items", field);
        while let Some(cursor) = page["nextCursor"].as_str() {
            page = self.get(format!("{path}{separator}cursor={cursor}")).await.expect_success();
            values.extend(page.collect_field("items", field));
        }
        values
    }

    pub async fn list_thread_titles(&self, theme_id: Uuid) -> Vec<Value> {
        self.collect_listed_field(format!("/threads?themeId={theme_id}"), "title").await
    }

    pub async fn list_reply_bodies(&self, thread: &Value) -> Vec<Value> {
        self.collect_listed_field(get_replies_path(thread), "body").await
    }
}

/// Inserts the replies "1" to "45" into every thread, which exceeds one member's hourly quota.
pub async fn insert_numbered_replies(server: &TestServer) -> Vec<String> {
    server
        .execute_sql(
            "INSERT INTO posts (id, theme_id, thread_id, body, created_at)
             SELECT gen_random_uuid(), theme_id, id, number, now() + number * interval '1 ms'
             FROM posts, generate_series(1, 45) AS number",
        )
        .await;
    (1..=45).map(|number| number.to_string()).collect()
}
