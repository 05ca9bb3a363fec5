use chrono::Utc;
use posolo_server::auth::tokens::TokenKind;
use tokio_tungstenite::tungstenite::Error;

use super::*;

async fn set_up_socket(pool: PgPool) -> (TestServer, TestUser, TestSocket) {
    let server = spawn_listening_server(pool).await;
    let learner = server.create_user(AccountKind::Expired).await;
    let socket = connect_socket(&server, &learner).await;
    (server, learner, socket)
}

#[sqlx::test(migrations = false)]
async fn handshake_offers_no_other_transport(pool: PgPool) {
    let server = spawn_listening_server(pool).await;

    let (_, handshake) = open_socket(&server).await;

    let expected = json!({
        "sid": handshake.get_string("sid"),
        "upgrades": [],
        "pingInterval": 25000,
        "pingTimeout": 20000,
        "maxPayload": 4096,
    });
    assert_eq!(handshake, expected);
}

#[sqlx::test(migrations = false)]
async fn other_transports_and_protocol_versions_are_refused(pool: PgPool) {
    let server = spawn_listening_server(pool).await;
    let url = build_socket_url(&server);

    for url in [url.replace("EIO=4", "EIO=3"), url.replace("websocket", "polling")] {
        let error = connect_async(&url).await.unwrap_err();
        assert!(matches!(error, Error::Http(response) if response.status() == 400), "{url}");
    }
}

#[sqlx::test(migrations = false)]
async fn upgrade_is_refused_while_the_instance_receives_no_events(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    let error = connect_async(build_socket_url(&server)).await.unwrap_err();

    assert!(matches!(error, Error::Http(response) if response.status() == 503));
}

#[sqlx::test(migrations = false)]
async fn connect_error_names_its_cause(pool: PgPool) {
    let server = spawn_listening_server(pool).await;
    let pending_user = server.create_user(AccountKind::Pending).await;

    for (client, expected_code) in [
        (&server.anonymous, "unauthenticated"),
        (&server.anonymous.with_token("invalid"), "unauthenticated"),
        (&pending_user, "verification_required"),
    ] {
        let mut socket = request_connection(&server, client).await;
        assert_eq!(socket.receive_json("44").await["data"]["code"], expected_code);
    }
}

#[sqlx::test(migrations = false)]
async fn event_before_connect_closes_the_socket(pool: PgPool) {
    let server = spawn_listening_server(pool).await;
    let (mut socket, _) = open_socket(&server).await;

    socket.send_frame(r#"42["message:read"]"#).await;

    assert_eq!(socket.receive_frame().await, None);
}

#[sqlx::test(migrations = false)]
async fn unknown_namespace_is_refused(pool: PgPool) {
    let (_server, _, mut socket) = set_up_socket(pool).await;

    socket.send_frame("40/other,").await;

    assert_eq!(socket.receive_json("44/other,").await, json!({ "message": "Invalid namespace" }));
}

#[sqlx::test(migrations = false)]
async fn malformed_frame_closes_the_socket(pool: PgPool) {
    let (_server, _, mut socket) = set_up_socket(pool).await;

    socket.send_frame("42{}").await;

    assert_eq!(socket.receive_frame().await, None);
}

#[sqlx::test(migrations = false)]
async fn oversized_frame_closes_the_socket(pool: PgPool) {
    let (_server, _, mut socket) = set_up_socket(pool).await;

    socket.send_frame(&format!("42{}", json!(["a".repeat(5000)]))).await;

    assert_eq!(socket.receive_frame().await, None);
}

#[sqlx::test(migrations = false)]
async fn socket_closes_when_its_token_expires(pool: PgPool) {
    let server = spawn_listening_server(pool).await;
    let learner = server.create_user(AccountKind::Subscriber).await;
    let keys = &server.state.token_keys;
    let token = learner.access_token.as_deref().unwrap();
    let mut claims = keys.verify_token(token, TokenKind::Access).unwrap();
    claims.expires_at = Utc::now().timestamp() + 4;

    let client = learner.with_token(&keys.sign_token(&claims).unwrap());
    let mut socket = connect_socket(&server, &client).await;

    assert_eq!(socket.receive_frame().await, None);
}

#[sqlx::test(migrations = false)]
async fn socket_closes_when_its_session_is_revoked(pool: PgPool) {
    let (server, _, mut socket) = set_up_socket(pool).await;

    server.execute_sql("DELETE FROM sessions").await;

    assert_eq!(socket.receive_frame().await, None);
}

#[sqlx::test(migrations = false)]
async fn socket_closes_when_its_account_is_deleted(pool: PgPool) {
    let (server, _, mut socket) = set_up_socket(pool).await;

    server.execute_sql("DELETE FROM users").await;

    assert_eq!(socket.receive_frame().await, None);
}

#[sqlx::test(migrations = false)]
async fn shutdown_closes_the_socket_without_a_disconnect_packet(pool: PgPool) {
    let (server, _, mut socket) = set_up_socket(pool).await;

    server.state.shutdown.cancel();

    assert_eq!(socket.receive_frame().await, None);
}

#[sqlx::test(migrations = false)]
async fn losing_the_listen_connection_makes_clients_reconnect(pool: PgPool) {
    let (server, learner, mut socket) = set_up_socket(pool).await;

    server
        .execute_sql(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
             WHERE datname = current_database() AND query LIKE 'LISTEN%'",
        )
        .await;

    assert_eq!(socket.receive_frame().await, None);
    wait_until(async || server.state.rooms.is_open()).await;
    let _socket = connect_socket(&server, &learner).await;
    assert!(server.state.rooms.has_members(learner.id));
}
