mod delivery;
mod lifecycle;

use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use posolo_server::realtime::run_listener;
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::{net::TcpStream, time::timeout};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};

use crate::support::*;

/// Shorter than the server's own timeouts, so that none of them can satisfy a test.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(15);

async fn spawn_listener(server: &TestServer) {
    let state = server.state.clone();
    tokio::spawn(async move { run_listener(&state).await });
    wait_until(async || server.state.rooms.is_open()).await;
}

async fn spawn_listening_server(pool: PgPool) -> TestServer {
    let server = spawn_test_server(pool).await;
    spawn_listener(&server).await;
    server
}

struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

fn build_socket_url(server: &TestServer) -> String {
    format!("ws://{}/socket.io/?EIO=4&transport=websocket", server.address)
}

/// Returns the socket and the payload of its Engine.IO handshake.
async fn open_socket(server: &TestServer) -> (TestSocket, Value) {
    let mut socket = TestSocket(connect_async(build_socket_url(server)).await.unwrap().0);
    let handshake = socket.receive_json("0").await;
    (socket, handshake)
}

/// Opens a socket and sends CONNECT with the client's token, without reading the response.
async fn request_connection(server: &TestServer, client: &TestClient) -> TestSocket {
    let (mut socket, _) = open_socket(server).await;
    socket.send_frame(&format!("40{}", json!({ "token": client.access_token }))).await;
    socket
}

async fn connect_socket(server: &TestServer, client: &TestClient) -> TestSocket {
    let mut socket = request_connection(server, client).await;
    assert!(socket.receive_json("40").await["sid"].is_string());
    socket
}

impl TestSocket {
    async fn send_frame(&mut self, frame: &str) {
        self.0.send(Message::text(frame)).await.unwrap();
    }

    /// Returns `None` once the server has closed the socket.
    async fn receive_frame(&mut self) -> Option<String> {
        match timeout(RECEIVE_TIMEOUT, self.0.next()).await.expect("no frame arrived") {
            Some(Ok(Message::Text(text))) => Some(text.to_string()),
            _ => None,
        }
    }

    async fn receive_json(&mut self, expected_prefix: &str) -> Value {
        let frame = self.receive_frame().await.expect("socket is closed");
        let json = frame.strip_prefix(expected_prefix);
        serde_json::from_str(json.unwrap_or_else(|| panic!("unexpected frame {frame}"))).unwrap()
    }
}
