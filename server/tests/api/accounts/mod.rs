mod deletion;
mod email_change;
mod limits;
mod password_change;
mod password_reset;
mod profile;
mod roles;
mod smtp;

use posolo_server::{auth::passwords::hash_password, mail::Mail};
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    auth::{PASSWORD, log_in},
    support::*,
};

const NEW_EMAIL: &str = "new@example.org";
const NEW_PASSWORD: &str = "a different long password";
/// Of the right length, but never generated.
const WRONG_CODE: &str = "xxxxxxxx";

async fn set_up_account(pool: PgPool) -> (TestServer, TestUser) {
    let server = spawn_test_server(pool).await;
    let user = server.create_user(AccountKind::New).await;
    set_password(&server, &user).await;
    (server, user)
}

/// Makes [`PASSWORD`] the user's password.
async fn set_password(server: &TestServer, user: &TestUser) {
    sqlx::query("UPDATE users SET password_hash = $2 WHERE id = $1")
        .bind(user.id)
        .bind(hash_password(PASSWORD.to_owned()).await.unwrap())
        .execute(&server.state.pool)
        .await
        .unwrap();
}

async fn delete_account(user: &TestUser, password: &str) -> TestResponse {
    let request = user.build_request(Method::DELETE, "/account");
    send_request(request.json(&json!({ "password": password }))).await
}

/// Runs the pending jobs and returns the mail that was sent last.
pub async fn receive_mail(server: &TestServer) -> Mail {
    server.run_pending_jobs().await;
    server.mail.list_sent_mails().pop().expect("no mail was sent")
}

async fn receive_code(server: &TestServer) -> String {
    let mail = receive_mail(server).await;
    mail.body.lines().find(|line| line.parse::<u32>().is_ok()).expect("mail has no code").to_owned()
}

async fn request_reset(server: &TestServer, email: &str) -> TestResponse {
    server.anonymous.post("/auth/password-reset", json!({ "email": email })).await
}

async fn obtain_reset_code(server: &TestServer, email: &str) -> String {
    request_reset(server, email).await.expect_success();
    receive_code(server).await
}

async fn confirm_reset(server: &TestServer, email: &str, code: &str) -> TestResponse {
    let body = json!({ "email": email, "code": code, "newPassword": NEW_PASSWORD });
    server.anonymous.post("/auth/password-reset/confirm", body).await
}

async fn request_email_change(user: &TestUser, new_email: &str, password: &str) -> TestResponse {
    user.post("/account/email-change", json!({ "newEmail": new_email, "password": password })).await
}

async fn obtain_email_change_code(server: &TestServer, user: &TestUser) -> String {
    request_email_change(user, NEW_EMAIL, PASSWORD).await.expect_success();
    receive_code(server).await
}

async fn confirm_email_change(user: &TestUser, code: &str) -> TestResponse {
    user.post("/account/email-change/confirm", json!({ "code": code })).await
}

/// Number of learners in the peer statistics of a quiz.
async fn count_learners(server: &TestServer, quiz_id: Uuid) -> i64 {
    sqlx::query_scalar(
        "SELECT coalesce(sum(learner_count), 0) FROM score_counts WHERE quiz_id = $1",
    )
    .bind(quiz_id)
    .fetch_one(&server.state.pool)
    .await
    .unwrap()
}
