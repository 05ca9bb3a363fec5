use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpStream,
};

use crate::support::*;

#[sqlx::test(migrations = false)]
async fn health_succeeds_while_the_database_answers(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    assert_eq!(server.anonymous.get("/health").await.status, 204);
}

#[sqlx::test(migrations = false)]
async fn health_returns_503_without_a_database(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    server.state.pool.close().await;

    server.anonymous.get("/health").await.assert_error(503, "service_unavailable");
}

#[sqlx::test(migrations = false)]
async fn response_has_a_request_id(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    assert!(server.anonymous.get("/health").await.headers.contains_key("x-request-id"));
}

#[sqlx::test(migrations = false)]
async fn unknown_path_returns_a_json_error(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    server.anonymous.delete("/unknown").await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn unsupported_method_returns_a_json_error(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    server.anonymous.put("/health", json!({})).await.assert_error(405, "method_not_allowed");
}

#[sqlx::test(migrations = false)]
async fn malformed_json_returns_400(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let request = server.anonymous.build_request(Method::POST, "/auth/login");

    let response = send_request(request.header("content-type", "application/json").body("{")).await;

    response.assert_error(400, "invalid_request");
}

#[sqlx::test(migrations = false)]
async fn malformed_path_parameter_returns_400(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let learner = server.create_user(AccountKind::Subscriber).await;

    learner.get("/attempts/not-a-uuid").await.assert_error(400, "invalid_request");
}

#[sqlx::test(migrations = false)]
async fn oversized_body_returns_413(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    let response = server.anonymous.post("/auth/login", json!("x".repeat(512 * 1024))).await;

    response.assert_error(413, "payload_too_large");
}

#[sqlx::test(migrations = false)]
async fn shutdown_lets_a_request_in_progress_finish(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let mut stream = TcpStream::connect(server.address).await.unwrap();
    let head = "POST /auth/refresh HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\n\
                Content-Length: 2\r\nExpect: 100-continue\r\n\r\n";
    stream.write_all(head.as_bytes()).await.unwrap();
    stream.read_exact(&mut [0; "HTTP/1.1 100 Continue\r\n\r\n".len()]).await.unwrap();

    server.state.shutdown.cancel();
    stream.write_all(b"{}").await.unwrap();

    let mut response = String::new();
    stream.read_to_string(&mut response).await.unwrap();
    assert!(response.contains("validation_failed"), "response: {response}");
}
