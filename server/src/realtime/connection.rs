//! One socket: handshake, authentication, heartbeat and delivery.

use std::time::Duration;

use anyhow::{Context, bail, ensure};
use axum::extract::ws::{Message, WebSocket};
use chrono::Utc;
use tokio::time::{Instant, sleep_until, timeout};

use super::{
    frames::{self, ClientFrame, PING_FRAME, PING_INTERVAL, PING_TIMEOUT},
    rooms::Membership,
};
use crate::{
    auth::{access::AccessLevel, tokens::TokenKind},
    error::{ApiError, ApiResult},
    state::AppState,
};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(20);
const CLOSE_TIMEOUT: Duration = Duration::from_secs(1);

/// Never sends DISCONNECT, after which `socket.io-client` would not reconnect.
pub async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let result = state.shutdown.run_until_cancelled(run_protocol(&state, &mut socket)).await;
    if let Some(Err(error)) = result {
        tracing::debug!(%error, "closing socket");
    }
    // Best effort: the peer may be gone already.
    let _ = timeout(CLOSE_TIMEOUT, socket.send(Message::Close(None))).await;
}

async fn run_protocol(state: &AppState, socket: &mut WebSocket) -> anyhow::Result<()> {
    socket.send(Message::text(frames::encode_open())).await?;
    let first_frame = timeout(CONNECT_TIMEOUT, receive_frame(socket)).await??;
    let ClientFrame::Connect { token } = first_frame else {
        bail!("first packet is not CONNECT");
    };

    match join_user_room(state, &token).await {
        Ok((membership, token_lifetime)) => {
            socket.send(Message::text(frames::encode_connect())).await?;
            timeout(token_lifetime, relay_events(socket, membership))
                .await
                .context("access token expired")?
        }
        Err(ApiError::Rejected { code, message }) => {
            Ok(socket.send(Message::text(frames::encode_connect_error(code, &message))).await?)
        }
        Err(error) => Err(error.into()),
    }
}

/// Returns the membership and the remaining lifetime of `token`.
async fn join_user_room<'a>(
    state: &'a AppState,
    token: &str,
) -> ApiResult<(Membership<'a>, Duration)> {
    let claims = state.token_keys.verify_token(token, TokenKind::Access)?;
    let user = state.authenticator.load_user(claims.session_id).await?;
    user.require_access(AccessLevel::Unsubscribed)?;
    let membership = state.rooms.join_room(user.id, user.session_id);
    // A session that ended between the first read and the join has no event left to close it.
    state.authenticator.load_user(claims.session_id).await?;

    let remaining_seconds = u64::try_from(claims.expires_at - Utc::now().timestamp());
    Ok((membership, Duration::from_secs(remaining_seconds.unwrap_or(0))))
}

async fn relay_events(
    socket: &mut WebSocket,
    mut membership: Membership<'_>,
) -> anyhow::Result<()> {
    let mut heartbeat_deadline = Instant::now() + PING_INTERVAL;
    let mut is_awaiting_pong = false;
    loop {
        tokio::select! {
            frame = membership.receive_frame() => {
                let frame = frame.context("socket was removed from its room")?;
                timeout(PING_TIMEOUT, socket.send(Message::Text(frame))).await??;
            }
            frame = receive_frame(socket) => match frame? {
                ClientFrame::Pong => {
                    is_awaiting_pong = false;
                    heartbeat_deadline = Instant::now() + PING_INTERVAL;
                }
                // Clients write through the REST routes.
                ClientFrame::Event => {}
                _ => return Ok(()),
            },
            () = sleep_until(heartbeat_deadline) => {
                ensure!(!is_awaiting_pong, "no pong within {PING_TIMEOUT:?}");
                timeout(PING_TIMEOUT, socket.send(Message::text(PING_FRAME))).await??;
                is_awaiting_pong = true;
                heartbeat_deadline = Instant::now() + PING_TIMEOUT;
            }
        }
    }
}

/// Waits for a frame that concerns the main namespace, and refuses CONNECT to any other.
async fn receive_frame(socket: &mut WebSocket) -> anyhow::Result<ClientFrame> {
    loop {
        let text = match socket.recv().await.transpose()? {
            Some(Message::Text(text)) => text,
            Some(Message::Ping(_) | Message::Pong(_)) => continue,
            Some(Message::Binary(_)) => bail!("binary frames are not supported"),
            Some(Message::Close(_)) | None => return Ok(ClientFrame::Close),
        };
        match frames::parse_frame(&text).context("frame is malformed")? {
            ClientFrame::UnknownNamespace(namespace) => {
                socket.send(Message::text(frames::encode_namespace_error(&namespace))).await?;
            }
            frame => return Ok(frame),
        }
    }
}
