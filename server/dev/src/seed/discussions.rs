use anyhow::Context;
use chrono::{TimeDelta, Utc};
use posolo_server::discussions::{
    decisions::apply_decision,
    model::{ReportReason, ReportState, ThreadKind},
    reports::record_report,
};
use serde::Deserialize;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{SeedIds, read_json, resolve_seed_path};

/// An entry of `discussions.json`.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ThreadFixture {
    /// 0 is the theme of the current week.
    theme_index: usize,
    #[serde(flatten)]
    post: PostFixture,
    #[serde(default)]
    replies: Vec<PostFixture>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct PostFixture {
    /// A display name, or null for a deleted account.
    author: Option<String>,
    minutes_ago: i64,
    kind: Option<ThreadKind>,
    title: Option<String>,
    body: String,
    #[serde(default)]
    edited: bool,
    /// The display name and the reason of each reporter.
    #[serde(default)]
    reports: Vec<(String, ReportReason)>,
    decision: Option<ReportState>,
}

pub async fn seed_discussions(transaction: &mut PgConnection, ids: &SeedIds) -> anyhow::Result<()> {
    let threads: Vec<ThreadFixture> = read_json(&resolve_seed_path("discussions.json"))?;
    for ThreadFixture { theme_index, post, replies } in threads {
        let theme_id = *ids
            .themes
            .get(theme_index)
            .with_context(|| format!("themeIndex {theme_index} names no theme"))?;
        let thread_id = insert_post(transaction, theme_id, None, post).await?;
        for reply in replies {
            insert_post(transaction, theme_id, Some(thread_id), reply).await?;
        }
    }
    Ok(())
}

async fn insert_post(
    transaction: &mut PgConnection,
    theme_id: Uuid,
    thread_id: Option<Uuid>,
    post: PostFixture,
) -> anyhow::Result<Uuid> {
    let post_id = Uuid::new_v4();
    let created_at = Utc::now() - TimeDelta::minutes(post.minutes_ago);
    let author_id = match &post.author {
        Some(display_name) => Some(find_user_id(transaction, display_name).await?),
        None => None,
    };
    sqlx::query!(
        "INSERT INTO posts (id, theme_id, thread_id, author_id, kind, title, body, created_at, edited_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        post_id,
        theme_id,
        thread_id,
        author_id,
        post.kind as Option<ThreadKind>,
        post.title,
        post.body,
        created_at,
        post.edited.then_some(created_at),
    )
    .execute(&mut *transaction)
    .await?;

    for (display_name, reason) in post.reports {
        let reporter_id = find_user_id(transaction, &display_name).await?;
        record_report(transaction, reporter_id, post_id, reason).await?;
    }
    if let Some(state) = post.decision {
        apply_decision(transaction, post_id, state).await?;
    }
    Ok(post_id)
}

async fn find_user_id(transaction: &mut PgConnection, display_name: &str) -> anyhow::Result<Uuid> {
    sqlx::query_scalar!("SELECT id FROM users WHERE display_name = $1", display_name)
        .fetch_optional(transaction)
        .await?
        .with_context(|| format!("no seeded account has the display name {display_name}"))
}
