use posolo_server::auth::tokens::TokenKind;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

const EMAIL: &str = "camille@example.org";
pub const PASSWORD: &str = "correct horse battery";

pub async fn register_account(server: &TestServer, email: &str, password: &str) -> TestResponse {
    let body = json!({ "email": email, "password": password, "hasAcceptedTerms": true });
    server.anonymous.post("/auth/register", body).await
}

pub async fn log_in(server: &TestServer, email: &str, password: &str) -> TestResponse {
    server.anonymous.post("/auth/login", json!({ "email": email, "password": password })).await
}

async fn refresh_session(server: &TestServer, tokens: &Value) -> TestResponse {
    server.anonymous.post("/auth/refresh", json!({ "refreshToken": tokens["refreshToken"] })).await
}

async fn get_account(server: &TestServer, token: &str) -> TestResponse {
    server.anonymous.with_token(token).get("/account").await
}

async fn set_up_session(pool: PgPool) -> (TestServer, Value) {
    let server = spawn_test_server(pool).await;
    let tokens = register_account(&server, EMAIL, PASSWORD).await.expect_success();
    (server, tokens)
}

#[sqlx::test(migrations = false)]
async fn registration_signs_in_to_an_unverified_account(pool: PgPool) {
    let (server, tokens) = set_up_session(pool).await;

    let account = get_account(&server, tokens.get_string("accessToken")).await.expect_success();

    assert_eq!(account["access"], "unverified");
}

#[sqlx::test(migrations = false)]
async fn account_is_the_owner_of_the_token(pool: PgPool) {
    let (server, _) = set_up_session(pool).await;
    let user = server.create_user(AccountKind::Subscriber).await;

    let account = user.get("/account").await.expect_success();

    assert_eq!([&account["id"], &account["email"]], [&json!(user.id), &json!(user.email)]);
}

#[sqlx::test(migrations = false)]
async fn registration_rejects_an_email_that_differs_only_in_case(pool: PgPool) {
    let (server, _) = set_up_session(pool).await;

    register_account(&server, "Camille@Example.org", PASSWORD)
        .await
        .assert_error(409, "email_taken");
}

#[sqlx::test(migrations = false)]
async fn registration_names_each_invalid_field(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    let response = register_account(&server, "not an address", "short").await;

    assert_eq!(response.body.collect_field("fieldErrors", "field"), ["email", "password"]);
}

#[sqlx::test(migrations = false)]
async fn registration_requires_acceptance_of_the_terms(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let body = json!({ "email": EMAIL, "password": PASSWORD, "hasAcceptedTerms": false });

    let response = server.anonymous.post("/auth/register", body).await;

    assert_eq!(response.body.collect_field("fieldErrors", "field"), ["hasAcceptedTerms"]);
}

#[sqlx::test(migrations = false)]
async fn login_ignores_case_and_surrounding_spaces_in_the_email(pool: PgPool) {
    let (server, tokens) = set_up_session(pool).await;

    let session = log_in(&server, " CAMILLE@example.org ", PASSWORD).await.expect_success();

    assert_eq!(session["userId"], tokens["userId"]);
}

#[sqlx::test(migrations = false)]
async fn login_returns_401_for_a_wrong_password(pool: PgPool) {
    let (server, _) = set_up_session(pool).await;

    log_in(&server, EMAIL, "wrong password").await.assert_error(401, "invalid_credentials");
}

#[sqlx::test(migrations = false)]
async fn login_does_not_reveal_whether_the_email_exists(pool: PgPool) {
    let (server, _) = set_up_session(pool).await;

    let known = log_in(&server, EMAIL, "wrong password").await;
    let unknown = log_in(&server, "nobody@example.org", "wrong password").await;

    assert_eq!((known.status, known.body), (unknown.status, unknown.body));
}

#[sqlx::test(migrations = false)]
async fn expired_access_token_is_rejected(pool: PgPool) {
    let (server, tokens) = set_up_session(pool).await;
    let keys = &server.state.token_keys;
    let mut claims =
        keys.verify_token(tokens.get_string("accessToken"), TokenKind::Access).unwrap();
    claims.expires_at -= TokenKind::Access.lifetime().num_seconds() + 1;

    get_account(&server, &keys.sign_token(&claims).unwrap())
        .await
        .assert_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn refresh_token_is_not_an_access_token(pool: PgPool) {
    let (server, tokens) = set_up_session(pool).await;

    get_account(&server, tokens.get_string("refreshToken"))
        .await
        .assert_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn refresh_rotates_the_refresh_token(pool: PgPool) {
    let (server, tokens) = set_up_session(pool).await;

    let rotated_tokens = refresh_session(&server, &tokens).await.expect_success();

    assert_ne!(rotated_tokens["refreshToken"], tokens["refreshToken"]);
}

#[sqlx::test(migrations = false)]
async fn refresh_can_be_retried_after_a_lost_response(pool: PgPool) {
    let (server, tokens) = set_up_session(pool).await;
    refresh_session(&server, &tokens).await.expect_success();

    let retried_tokens = refresh_session(&server, &tokens).await.expect_success();

    assert_eq!(refresh_session(&server, &retried_tokens).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn late_reuse_of_a_rotated_token_revokes_its_family(pool: PgPool) {
    let (server, tokens) = set_up_session(pool).await;
    let rotated_tokens = refresh_session(&server, &tokens).await.expect_success();
    server.execute_sql("UPDATE sessions SET rotated_at = now() - interval '1 hour'").await;

    refresh_session(&server, &tokens).await.assert_error(401, "unauthenticated");

    refresh_session(&server, &rotated_tokens).await.assert_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn logout_revokes_both_tokens(pool: PgPool) {
    let (server, tokens) = set_up_session(pool).await;

    let body = json!({ "refreshToken": tokens["refreshToken"] });
    server.anonymous.post("/auth/logout", body).await.expect_success();

    get_account(&server, tokens.get_string("accessToken"))
        .await
        .assert_error(401, "unauthenticated");
    refresh_session(&server, &tokens).await.assert_error(401, "unauthenticated");
}
