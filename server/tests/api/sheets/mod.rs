mod bookmarks;
mod listing;
mod reading;
mod search;

use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

/// A server without content, and an approved learner who has never subscribed.
async fn set_up_reader(pool: PgPool) -> (TestServer, TestUser) {
    let server = spawn_test_server(pool).await;
    let learner = server.create_user(AccountKind::Unsubscribed).await;
    (server, learner)
}

async fn publish_sheet(
    server: &TestServer,
    week_offset: i64,
    title: &str,
    body: &str,
) -> TestTheme {
    let (title, sheet_markdown) = (title.to_owned(), body.to_owned());
    server
        .publish_theme(ThemeFixture { title, week_offset, sheet_markdown, ..Default::default() })
        .await
}

/// Publishes "Week 0" in the current week, "Week 1" in the week before, and so on.
async fn publish_numbered_sheets(server: &TestServer, count: i64) -> Vec<TestTheme> {
    let mut themes = Vec::new();
    for index in 0..count {
        themes.push(publish_sheet(server, -index, &format!("Week {index}"), "Dosing").await);
    }
    themes
}

async fn add_bookmark(user: &TestUser, theme: &TestTheme) -> TestResponse {
    user.put(format!("/sheets/{}/bookmark", theme.id), json!({})).await
}

async fn get_sheet(user: &TestUser, theme: &TestTheme) -> TestResponse {
    user.get(format!("/sheets/{}", theme.id)).await
}

async fn list_titles(user: &TestUser, path: &str) -> Vec<Value> {
    user.get(path).await.expect_success().collect_field("items", "title")
}

async fn list_offline_titles(user: &TestUser) -> Vec<Value> {
    let sheets = user.get("/sheets/offline").await.expect_success();
    json!({ "items": sheets }).collect_field("items", "title")
}
