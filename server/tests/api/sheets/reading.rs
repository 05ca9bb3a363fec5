use serde_json::json;
use sqlx::PgPool;

use super::{
    add_bookmark, get_sheet, list_offline_titles, list_titles, publish_sheet, set_up_reader,
};
use crate::support::{AccountKind::*, *};

async fn call_every_route(user: &TestUser, theme: &TestTheme) -> [TestResponse; 6] {
    [
        user.get("/sheets").await,
        user.get("/sheets/offline").await,
        user.get("/sheets/search?text=a").await,
        get_sheet(user, theme).await,
        add_bookmark(user, theme).await,
        user.delete(format!("/sheets/{}/bookmark", theme.id)).await,
    ]
}

async fn assert_sheet_is_invisible(learner: &TestUser, theme: &TestTheme) {
    get_sheet(learner, theme).await.assert_error(404, "not_found");
    add_bookmark(learner, theme).await.assert_error(404, "not_found");
    assert!(list_offline_titles(learner).await.is_empty());
    for path in ["/sheets", "/sheets?bookmarkedOnly=true", "/sheets/search?text=statins"] {
        assert!(list_titles(learner, path).await.is_empty(), "{path}");
    }
}

#[sqlx::test(migrations = false)]
async fn every_approved_account_uses_sheets(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let theme = server.publish_theme(ThemeFixture::default()).await;

    for kind in [Unsubscribed, Subscriber, InGrace, Expired, Revoked, Trainer, Verifier] {
        for response in call_every_route(&server.create_user(kind).await, &theme).await {
            response.expect_success();
        }
    }
}

#[sqlx::test(migrations = false)]
async fn unapproved_accounts_reach_no_sheet(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let theme = server.publish_theme(ThemeFixture::default()).await;

    for kind in [New, Pending, Rejected] {
        for response in call_every_route(&server.create_user(kind).await, &theme).await {
            response.assert_error(403, "verification_required");
        }
    }
}

#[sqlx::test(migrations = false)]
async fn sheet_holds_the_rendered_body(pool: PgPool) {
    let (server, learner) = set_up_reader(pool).await;
    let theme = publish_sheet(&server, 0, "Heparins", "Platelets <100 × 10^{9}/L").await;

    let sheet = get_sheet(&learner, &theme).await.expect_success();

    assert_eq!(sheet.get_string("bodyHtml").trim(), "<p>Platelets &lt;100 × 10<sup>9</sup>/L</p>");
}

#[sqlx::test(migrations = false)]
async fn bibliography_keeps_the_authors_order(pool: PgPool) {
    let (server, learner) = set_up_reader(pool).await;
    let theme = server.publish_theme(ThemeFixture::default()).await;
    server
        .execute_sql(
            "INSERT INTO bib_entries (theme_id, position, citation, source_label)
             SELECT theme_id, -1, 'Guideline', 'Health authority' FROM sheets",
        )
        .await;

    let sheet = get_sheet(&learner, &theme).await.expect_success();

    let expected_entries = json!([
        { "citation": "Guideline", "sourceLabel": "Health authority", "url": null },
        {
            "citation": "Product information",
            "sourceLabel": "Drug database",
            "url": "https://example.org/product",
        },
    ]);
    assert_eq!(sheet["bibliography"], expected_entries);
}

#[sqlx::test(migrations = false)]
async fn sheet_of_a_future_theme_is_invisible(pool: PgPool) {
    let (server, learner) = set_up_reader(pool).await;

    let theme = publish_sheet(&server, 1, "Statins", "Dosing").await;

    assert_sheet_is_invisible(&learner, &theme).await;
}

#[sqlx::test(migrations = false)]
async fn withdrawn_sheet_is_invisible_even_if_bookmarked(pool: PgPool) {
    let (server, learner) = set_up_reader(pool).await;
    let theme = publish_sheet(&server, 0, "Statins", "Dosing").await;
    add_bookmark(&learner, &theme).await.expect_success();

    server.withdraw_themes().await;

    assert_sheet_is_invisible(&learner, &theme).await;
}
