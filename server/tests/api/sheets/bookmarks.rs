use futures_util::future::join_all;
use sqlx::PgPool;

use super::{add_bookmark, get_sheet, list_titles, publish_numbered_sheets, set_up_reader};
use crate::support::*;

const BOOKMARKS_PATH: &str = "/sheets?bookmarkedOnly=true";

/// Publishes two sheets, and returns "Week 1", which the learner has bookmarked.
async fn set_up_bookmark(pool: PgPool) -> (TestServer, TestUser, TestTheme) {
    let (server, learner) = set_up_reader(pool).await;
    let theme = publish_numbered_sheets(&server, 2).await.remove(1);
    add_bookmark(&learner, &theme).await.expect_success();
    (server, learner, theme)
}

#[sqlx::test(migrations = false)]
async fn sheet_and_list_report_the_bookmark(pool: PgPool) {
    let (_server, learner, theme) = set_up_bookmark(pool).await;

    let page = learner.get("/sheets").await.expect_success();

    assert_eq!(page.collect_field("items", "bookmarked"), [false, true]);
    assert_eq!(get_sheet(&learner, &theme).await.expect_success()["bookmarked"], true);
}

#[sqlx::test(migrations = false)]
async fn filter_limits_the_list_and_the_search_to_bookmarks(pool: PgPool) {
    let (_server, learner, _) = set_up_bookmark(pool).await;

    for path in [BOOKMARKS_PATH, "/sheets/search?text=dosing&bookmarkedOnly=true"] {
        assert_eq!(list_titles(&learner, path).await, ["Week 1"], "{path}");
    }
}

#[sqlx::test(migrations = false)]
async fn bookmark_belongs_to_one_user(pool: PgPool) {
    let (server, _, theme) = set_up_bookmark(pool).await;

    let other_learner = server.create_user(AccountKind::Subscriber).await;

    assert!(list_titles(&other_learner, BOOKMARKS_PATH).await.is_empty());
    assert_eq!(get_sheet(&other_learner, &theme).await.expect_success()["bookmarked"], false);
}

#[sqlx::test(migrations = false)]
async fn removal_is_idempotent(pool: PgPool) {
    let (_server, learner, theme) = set_up_bookmark(pool).await;

    for _ in 0..2 {
        learner.delete(format!("/sheets/{}/bookmark", theme.id)).await.expect_success();
    }

    assert!(list_titles(&learner, BOOKMARKS_PATH).await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn concurrent_requests_create_one_bookmark(pool: PgPool) {
    let (server, learner) = set_up_reader(pool).await;
    let themes = publish_numbered_sheets(&server, 1).await;

    for response in join_all((0..5).map(|_| add_bookmark(&learner, &themes[0]))).await {
        response.expect_success();
    }

    assert_eq!(list_titles(&learner, BOOKMARKS_PATH).await, ["Week 0"]);
}
