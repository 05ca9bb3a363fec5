use serde_json::json;
use sqlx::PgPool;

use super::fixture::*;
use crate::support::*;

/// Sends each request that a lapsed subscriber may make.
async fn send_reader_requests(
    server: &TestServer,
    discussion: &Discussion,
    kind: AccountKind,
) -> [TestResponse; 8] {
    let Discussion { theme_id, author, thread, .. } = discussion;
    let user = server.create_user(kind).await;
    [
        user.get("/discussions").await,
        user.get(format!("/threads?themeId={theme_id}")).await,
        user.get(get_post_path(thread)).await,
        user.get(get_replies_path(thread)).await,
        user.report_post(thread, "spam").await,
        user.block_member(author.id).await,
        user.get("/blocks").await,
        user.delete(format!("/blocks/{}", author.id)).await,
    ]
}

#[sqlx::test(migrations = false)]
async fn unapproved_account_cannot_read(pool: PgPool) {
    let (server, discussion) = set_up_discussion(pool).await;

    for kind in [AccountKind::New, AccountKind::Pending, AccountKind::Rejected] {
        for response in send_reader_requests(&server, &discussion, kind).await {
            response.assert_error(403, "verification_required");
        }
    }
}

#[sqlx::test(migrations = false)]
async fn account_that_never_subscribed_cannot_read(pool: PgPool) {
    let (server, discussion) = set_up_discussion(pool).await;

    for response in send_reader_requests(&server, &discussion, AccountKind::Unsubscribed).await {
        response.assert_error(403, "subscription_required");
    }
}

#[sqlx::test(migrations = false)]
async fn current_and_former_subscribers_can_read_report_and_block(pool: PgPool) {
    use AccountKind::*;
    let (server, discussion) = set_up_discussion(pool).await;

    for kind in [Subscriber, InGrace, Expired, Revoked] {
        let statuses =
            send_reader_requests(&server, &discussion, kind).await.map(|response| response.status);
        assert_eq!(statuses, [200, 200, 200, 200, 204, 204, 200, 204], "{kind:?}");
    }
}

#[sqlx::test(migrations = false)]
async fn posting_and_editing_require_an_active_subscription(pool: PgPool) {
    let (server, Discussion { theme_id, reader, thread, .. }) = set_up_discussion(pool).await;
    let reply = reader.reply_to_thread(&thread, "Reply").await.expect_success();

    for (kind, expected_code) in [
        (AccountKind::Pending, "verification_required"),
        (AccountKind::Unsubscribed, "subscription_required"),
        (AccountKind::Expired, "subscription_required"),
        (AccountKind::Revoked, "subscription_required"),
    ] {
        let user = server.create_user(kind).await;
        user.create_thread(theme_id, json!({})).await.assert_error(403, expected_code);
        user.reply_to_thread(&thread, "Reply").await.assert_error(403, expected_code);
        user.edit_post(&thread, "Edit").await.assert_error(403, expected_code);
        user.edit_post(&reply, "Edit").await.assert_error(403, expected_code);
    }
}

#[sqlx::test(migrations = false)]
async fn subscriber_in_grace_can_post(pool: PgPool) {
    let (server, Discussion { theme_id, .. }) = set_up_discussion(pool).await;
    let user = server.create_user(AccountKind::InGrace).await;

    assert_eq!(user.create_thread(theme_id, json!({})).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn lapsed_subscriber_can_delete_own_posts(pool: PgPool) {
    let (server, Discussion { author, thread, .. }) = set_up_discussion(pool).await;
    let reply = author.reply_to_thread(&thread, "Reply").await.expect_success();

    server.execute_sql("UPDATE subscriptions SET state = 'expired'").await;

    assert_eq!(author.delete(get_post_path(&reply)).await.status, 204);
    assert_eq!(author.delete(get_post_path(&thread)).await.status, 204);
}

#[sqlx::test(migrations = false)]
async fn moderation_requires_the_trainer_role(pool: PgPool) {
    let (server, Discussion { author, thread, .. }) = set_up_discussion(pool).await;

    for kind in [AccountKind::Subscriber, AccountKind::Verifier] {
        let user = server.create_user(kind).await;
        for response in [
            user.get("/staff/reports").await,
            user.get("/staff/reports/count").await,
            user.decide_report(&thread, "hidden").await,
            user.get("/staff/suspensions").await,
            user.suspend_member(author.id).await,
            user.delete(format!("/staff/suspensions/{}", author.id)).await,
        ] {
            response.assert_error(403, "role_required");
        }
    }
}

#[sqlx::test(migrations = false)]
async fn posts_of_a_withdrawn_theme_answer_404(pool: PgPool) {
    let (server, Discussion { theme_id, author, reader, thread, .. }) =
        set_up_discussion(pool).await;

    server.withdraw_themes().await;

    for response in [
        reader.get(format!("/threads?themeId={theme_id}")).await,
        reader.get(get_post_path(&thread)).await,
        reader.get(get_replies_path(&thread)).await,
        reader.create_thread(theme_id, json!({})).await,
        reader.reply_to_thread(&thread, "Reply").await,
        reader.report_post(&thread, "spam").await,
        author.edit_post(&thread, "Edit").await,
        author.delete(get_post_path(&thread)).await,
    ] {
        response.assert_error(404, "not_found");
    }
}

#[sqlx::test(migrations = false)]
async fn future_theme_has_no_discussion(pool: PgPool) {
    let (server, Discussion { theme_id, reader, .. }) = set_up_discussion(pool).await;

    let future_id =
        server.publish_theme(ThemeFixture { week_offset: 1, ..Default::default() }).await.id;

    assert_eq!(reader.collect_listed_field("/discussions", "id").await, [json!(theme_id)]);
    reader.get(format!("/threads?themeId={future_id}")).await.assert_error(404, "not_found");
    reader.create_thread(future_id, json!({})).await.assert_error(404, "not_found");
}
