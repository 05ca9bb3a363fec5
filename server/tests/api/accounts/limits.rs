use futures_util::future::join_all;
use posolo_server::{auth::limits, rate_limit::RateLimit};

use super::*;
use crate::auth::register_account;

const LOOPBACK_ADDRESS: &str = "127.0.0.1";

async fn exhaust_quota(server: &TestServer, limit: RateLimit, subject: &str) {
    let mut transaction = server.state.pool.begin().await.unwrap();
    for _ in 0..limit.max_count {
        limit.consume_quota(&mut transaction, subject).await.unwrap();
    }
    transaction.commit().await.unwrap();
}

/// Sends wrong passwords concurrently, and returns how many the server checked.
async fn fail_logins(server: &TestServer, email: &str, attempt_count: usize) -> usize {
    let responses = join_all((0..attempt_count).map(|_| log_in(server, email, "wrong"))).await;
    responses.iter().filter(|response| response.status == 401).count()
}

async fn log_in_with_forwarded_address(server: &TestServer, email: &str) -> TestResponse {
    let request = server
        .anonymous
        .build_request(Method::POST, "/auth/login")
        .header("x-forwarded-for", "192.0.2.7")
        .json(&json!({ "email": email, "password": PASSWORD }));
    send_request(request).await
}

#[sqlx::test(migrations = false)]
async fn login_returns_429_with_retry_after_following_ten_failures(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;
    fail_logins(&server, &user.email, 10).await;

    let response = log_in(&server, &user.email, PASSWORD).await;

    response.assert_error(429, "rate_limited");
    assert!(response.headers.contains_key("retry-after"));
}

#[sqlx::test(migrations = false)]
async fn concurrent_logins_to_an_unknown_email_have_the_same_limit(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    assert_eq!(fail_logins(&server, NEW_EMAIL, 14).await, 10);
}

#[sqlx::test(migrations = false)]
async fn logins_that_wait_for_one_quota_do_not_exhaust_the_pool(pool: PgPool) {
    let (server, user) = set_up_account(pool.clone()).await;
    let login_count = 2 * pool.options().get_max_connections() as usize;
    let mut lock = pool.begin().await.unwrap();
    limits::LOGIN_FAILURES_PER_NETWORK.consume_quota(&mut lock, LOOPBACK_ADDRESS).await.unwrap();

    let (_, response) = tokio::join!(fail_logins(&server, NEW_EMAIL, login_count), async {
        wait_for_blocked_statement(&pool).await;
        let response = user.get("/account").await;
        lock.rollback().await.unwrap();
        response
    });

    assert_eq!(response.status, 200);
}

#[sqlx::test(migrations = false)]
async fn successful_logins_are_not_counted(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;
    fail_logins(&server, &user.email, 9).await;

    log_in(&server, &user.email, PASSWORD).await.expect_success();

    assert_eq!(fail_logins(&server, &user.email, 2).await, 1);
}

#[sqlx::test(migrations = false)]
async fn failures_do_not_lock_out_another_user_of_the_same_network(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;

    fail_logins(&server, NEW_EMAIL, 11).await;

    assert_eq!(log_in(&server, &user.email, PASSWORD).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn failures_do_not_lock_out_the_same_user_on_another_network(pool: PgPool) {
    let server = spawn_configured_server(pool, |config, _| config.trusted_proxy_count = 1).await;
    let user = server.create_user(AccountKind::New).await;
    set_password(&server, &user).await;

    fail_logins(&server, &user.email, 10).await;

    assert_eq!(log_in_with_forwarded_address(&server, &user.email).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn forwarded_address_is_ignored_without_a_trusted_proxy(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;

    fail_logins(&server, &user.email, 10).await;

    assert_eq!(log_in_with_forwarded_address(&server, &user.email).await.status, 429);
}

#[sqlx::test(migrations = false)]
async fn login_failures_are_limited_per_email(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;

    exhaust_quota(&server, limits::LOGIN_FAILURES_PER_EMAIL, &user.email).await;

    log_in(&server, &user.email, PASSWORD).await.assert_error(429, "rate_limited");
}

#[sqlx::test(migrations = false)]
async fn login_failures_are_limited_per_network(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    exhaust_quota(&server, limits::LOGIN_FAILURES_PER_NETWORK, LOOPBACK_ADDRESS).await;

    log_in(&server, NEW_EMAIL, PASSWORD).await.assert_error(429, "rate_limited");
}

#[sqlx::test(migrations = false)]
async fn registrations_are_limited_per_network(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    exhaust_quota(&server, limits::REGISTRATIONS_PER_NETWORK, LOOPBACK_ADDRESS).await;

    register_account(&server, NEW_EMAIL, PASSWORD).await.assert_error(429, "rate_limited");
}

#[sqlx::test(migrations = false)]
async fn resets_are_limited_per_network(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    exhaust_quota(&server, limits::RESET_REQUESTS_PER_NETWORK, LOOPBACK_ADDRESS).await;

    request_reset(&server, NEW_EMAIL).await.assert_error(429, "rate_limited");
    confirm_reset(&server, NEW_EMAIL, WRONG_CODE).await.assert_error(429, "rate_limited");
}

#[sqlx::test(migrations = false)]
async fn sixth_code_for_one_address_returns_429(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    for _ in 0..5 {
        request_reset(&server, NEW_EMAIL).await.expect_success();
    }

    request_reset(&server, NEW_EMAIL).await.assert_error(429, "rate_limited");
}

#[sqlx::test(migrations = false)]
async fn password_confirmation_returns_429_following_ten_failures(pool: PgPool) {
    let (_server, user) = set_up_account(pool).await;

    join_all((0..10).map(|_| delete_account(&user, "wrong"))).await;

    delete_account(&user, PASSWORD).await.assert_error(429, "rate_limited");
}
