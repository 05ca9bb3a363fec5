//! Who may send a receipt, and which account its subscription belongs to.

use super::{mock_app_store::*, *};

const OWNED: &str = "receipt_owned_by_another_account";

async fn report_buyer(store: &MockAppStore, buyer: &TestUser) {
    store.report_subscription(ACTIVE, json!({ "appAccountToken": buyer.id }), json!({})).await;
}

#[sqlx::test(migrations = false)]
async fn receipt_requires_a_signed_in_account(pool: PgPool) {
    let (server, _store, _learner) = set_up_app_store(pool).await;
    let body = json!({ "store": "apple", "receipt": "receipt" });

    server.anonymous.post("/subscriptions/verify", body).await.assert_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn receipt_requires_an_approved_account(pool: PgPool) {
    let (server, store, _learner) = set_up_app_store(pool).await;
    for kind in [AccountKind::New, AccountKind::Pending, AccountKind::Rejected] {
        let user = server.create_user(kind).await;

        store.send_receipt(&user).await.assert_error(403, "verification_required");
    }
}

#[sqlx::test(migrations = false)]
async fn lapsed_subscriber_can_subscribe_again(pool: PgPool) {
    let (server, store, _learner) = set_up_app_store(pool).await;
    for kind in [AccountKind::Expired, AccountKind::Revoked] {
        let user = server.create_user(kind).await;
        report_buyer(&store, &user).await;

        store.send_receipt(&user).await.expect_success();

        user.assert_subscription("active", "full").await;
    }
}

#[sqlx::test(migrations = false)]
async fn receipts_are_rate_limited_per_account(pool: PgPool) {
    let (_server, store, learner) = set_up_app_store(pool).await;
    for _ in 0..30 {
        learner.send_receipt("apple", "receipt").await.assert_error(422, "receipt_invalid");
    }

    store.send_receipt(&learner).await.assert_error(429, "rate_limited");
}

#[sqlx::test(migrations = false)]
async fn repeated_receipt_returns_the_same_outcome(pool: PgPool) {
    let (_server, store, learner) = set_up_app_store(pool).await;

    let (first, second) = tokio::join!(store.send_receipt(&learner), store.send_receipt(&learner));

    assert_eq!([&first.body["outcome"], &second.body["outcome"]], ["entitled"; 2]);
}

#[sqlx::test(migrations = false)]
async fn receipt_with_the_account_token_of_another_user_returns_409(pool: PgPool) {
    let (server, store, learner) = set_up_app_store(pool).await;
    report_buyer(&store, &server.create_user(AccountKind::Unsubscribed).await).await;

    store.send_receipt(&learner).await.assert_error(409, OWNED);
}

#[sqlx::test(migrations = false)]
async fn receipt_without_an_account_token_belongs_to_its_first_sender(pool: PgPool) {
    let (server, store, owner) = set_up_app_store(pool).await;
    let other_user = server.create_user(AccountKind::Unsubscribed).await;
    store.send_receipt(&owner).await.expect_success();

    store.send_receipt(&other_user).await.assert_error(409, OWNED);
}

#[sqlx::test(migrations = false)]
async fn concurrent_claims_have_one_winner(pool: PgPool) {
    let (server, store, first_user) = set_up_app_store(pool).await;
    let second_user = server.create_user(AccountKind::Unsubscribed).await;

    let (first, second) =
        tokio::join!(store.send_receipt(&first_user), store.send_receipt(&second_user));

    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [200, 409]);
}

#[sqlx::test(migrations = false)]
async fn subscription_of_a_deleted_account_can_be_restored(pool: PgPool) {
    let (server, store, buyer) = set_up_app_store(pool).await;
    report_buyer(&store, &buyer).await;
    store.send_receipt(&buyer).await.expect_success();
    server.execute_sql("DELETE FROM users").await;
    let new_user = server.create_user(AccountKind::Unsubscribed).await;

    store.send_receipt(&new_user).await.expect_success();

    new_user.assert_subscription("active", "full").await;
}

#[sqlx::test(migrations = false)]
async fn subscription_moves_to_the_account_that_paid_last(pool: PgPool) {
    let (server, store, first_buyer) = set_up_app_store(pool).await;
    store.send_receipt(&first_buyer).await.expect_success();
    let second_buyer = server.create_user(AccountKind::Unsubscribed).await;
    report_buyer(&store, &second_buyer).await;

    store.send_receipt(&second_buyer).await.expect_success();

    let levels = [first_buyer.get_access_level().await, second_buyer.get_access_level().await];
    assert_eq!(levels, ["unsubscribed", "full"]);
}

#[sqlx::test(migrations = false)]
async fn receipt_that_overlaps_the_deletion_of_its_owner_does_not_deadlock(pool: PgPool) {
    let (_server, store, owner) = set_up_app_store(pool.clone()).await;
    store.send_receipt(&owner).await.expect_success();
    let mut deletion = pool.begin().await.unwrap();
    sqlx::query("SELECT FROM users FOR UPDATE").execute(&mut *deletion).await.unwrap();

    let (response, ()) = tokio::join!(store.send_receipt(&owner), async {
        wait_for_blocked_statement(&pool).await;
        sqlx::query("DELETE FROM users").execute(&mut *deletion).await.unwrap();
        deletion.commit().await.unwrap();
    });

    assert_eq!(response.expect_success()["outcome"], "notEntitled");
}
