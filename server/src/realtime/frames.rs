//! The text frames of Engine.IO v4 and Socket.IO v5.
//!
//! A frame starts with its Engine.IO type. Type 4 carries a Socket.IO packet:
//! `4<packet type>[<namespace>,][<ack id>][<JSON>]`.

use std::time::Duration;

use serde::Serialize;
use serde_json::{Map, Value, json};
use uuid::Uuid;

use crate::error::ErrorCode;

pub const PING_FRAME: &str = "2";
pub const PING_INTERVAL: Duration = Duration::from_secs(25);
pub const PING_TIMEOUT: Duration = Duration::from_secs(20);
/// The largest frame that a client needs is the one that carries its access token.
pub const MAX_CLIENT_FRAME_BYTES: usize = 4096;

#[derive(Debug, PartialEq, Eq)]
pub enum ClientFrame {
    /// CONNECT to the main namespace. `token` is empty if the client sent none.
    Connect {
        token: String,
    },
    /// CONNECT to any other namespace.
    UnknownNamespace(String),
    Event,
    Pong,
    /// An Engine.IO close or a Socket.IO DISCONNECT.
    Close,
}

/// Returns `None` for a frame that is malformed, or of a type that this server never expects.
pub fn parse_frame(text: &str) -> Option<ClientFrame> {
    match text.split_at_checked(1)? {
        ("1", "") => Some(ClientFrame::Close),
        ("3", "") => Some(ClientFrame::Pong),
        ("4", packet) => parse_packet(packet),
        _ => None,
    }
}

fn parse_packet(packet: &str) -> Option<ClientFrame> {
    let (packet_type, remainder) = packet.split_at_checked(1)?;
    let (namespace, payload) = if remainder.starts_with('/') {
        remainder.split_once(',').unwrap_or((remainder, ""))
    } else {
        ("/", remainder)
    };

    match (packet_type, namespace, payload) {
        ("0", "/", "") => Some(ClientFrame::Connect { token: String::new() }),
        ("0", "/", _) => {
            let auth: Map<String, Value> = serde_json::from_str(payload).ok()?;
            let token = auth.get("token").and_then(Value::as_str).unwrap_or_default();
            Some(ClientFrame::Connect { token: token.to_owned() })
        }
        ("0", _, _) => Some(ClientFrame::UnknownNamespace(namespace.to_owned())),
        ("1", "/", "") => Some(ClientFrame::Close),
        ("2", "/", _) => {
            let json = payload.trim_start_matches(|character: char| character.is_ascii_digit());
            let arguments: Vec<Value> = serde_json::from_str(json).ok()?;
            arguments.first()?.is_string().then_some(ClientFrame::Event)
        }
        _ => None,
    }
}

pub fn encode_open() -> String {
    let handshake = json!({
        "sid": Uuid::new_v4(),
        "upgrades": [],
        "pingInterval": PING_INTERVAL.as_millis(),
        "pingTimeout": PING_TIMEOUT.as_millis(),
        "maxPayload": MAX_CLIENT_FRAME_BYTES,
    });
    format!("0{handshake}")
}

pub fn encode_connect() -> String {
    format!("40{}", json!({ "sid": Uuid::new_v4() }))
}

pub fn encode_connect_error(code: ErrorCode, message: &str) -> String {
    format!("44{}", json!({ "message": message, "data": { "code": code } }))
}

pub fn encode_namespace_error(namespace: &str) -> String {
    format!("44{namespace},{}", json!({ "message": "Invalid namespace" }))
}

pub fn encode_event(name: &str, payload: impl Serialize) -> String {
    format!("42{}", json!([name, payload]))
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_testing::create_seeded_config;

    #[test]
    fn connect_without_auth_has_an_empty_token() {
        assert_eq!(parse_frame("40"), Some(ClientFrame::Connect { token: String::new() }));
    }

    #[test]
    fn namespace_ends_at_a_comma_or_at_the_end_of_the_frame() {
        for frame in ["40/other", "40/other,", r#"40/other,{"token":"a,b"}"#] {
            let expected = ClientFrame::UnknownNamespace("/other".to_owned());
            assert_eq!(parse_frame(frame), Some(expected), "frame {frame}");
        }
    }

    #[test]
    fn control_frames_are_recognised() {
        let expected = [ClientFrame::Pong, ClientFrame::Close, ClientFrame::Close];
        assert_eq!(["3", "1", "41"].map(parse_frame), expected.map(Some));
    }

    #[test]
    fn malformed_frames_are_rejected() {
        for frame in ["", "4", "4abc", "4µ", "40[]", "42{}", "42[]", "42[1]", r#"42abc["a"]"#] {
            assert_eq!(parse_frame(frame), None, "frame {frame}");
        }
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn only_known_frame_types_are_accepted(prefix in "[0-6]{0,2}/?", suffix: String) {
            let text = prefix + &suffix;
            let is_known_type = ["1", "3"].contains(&text.as_str())
                || ["40", "41", "42"].iter().any(|prefix| text.starts_with(prefix));
            prop_assert!(parse_frame(&text).is_none() || is_known_type);
        }

        #[test]
        fn connect_preserves_any_token(token: String) {
            let frame = format!("40{}", json!({ "token": token }));
            prop_assert_eq!(parse_frame(&frame), Some(ClientFrame::Connect { token }));
        }

        #[test]
        fn event_is_accepted_with_any_ack_id(ack_id in "[0-9]{0,30}", name: String, payload: String) {
            let frame = format!("42{ack_id}{}", json!([name, payload]));
            prop_assert_eq!(parse_frame(&frame), Some(ClientFrame::Event));
        }

        #[test]
        fn truncated_event_is_rejected(name: String, payload: String) {
            let frame = encode_event(&name, payload);
            for (length, _) in frame.char_indices() {
                prop_assert_eq!(parse_frame(&frame[..length]), None);
            }
        }
    }
}
