//! Signing and verification of access and refresh tokens.

use anyhow::ensure;
use chrono::{TimeDelta, Utc};
use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};

const MIN_SECRET_BYTES: usize = 32;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum TokenKind {
    Access,
    Refresh,
}

impl TokenKind {
    pub fn lifetime(self) -> TimeDelta {
        match self {
            Self::Access => TimeDelta::minutes(15),
            Self::Refresh => TimeDelta::days(90),
        }
    }
}

/// Claims identify a session only. Role and subscription are read from the database.
#[derive(Serialize, Deserialize)]
pub struct Claims {
    pub kind: TokenKind,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    #[serde(rename = "jti")]
    pub token_id: Uuid,
    /// Unix time in seconds.
    #[serde(rename = "exp")]
    pub expires_at: i64,
}

impl Claims {
    pub fn new(kind: TokenKind, session_id: Uuid, token_id: Uuid) -> Self {
        let expires_at = (Utc::now() + kind.lifetime()).timestamp();
        Self { kind, session_id, token_id, expires_at }
    }
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &SecretString) -> anyhow::Result<Self> {
        let secret = secret.expose_secret().as_bytes();
        ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "TOKEN_SECRET has {} bytes; at least {MIN_SECRET_BYTES} are required",
            secret.len()
        );
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation: Validation { leeway: 0, ..Validation::default() },
        })
    }

    pub fn sign_token(&self, claims: &Claims) -> anyhow::Result<String> {
        Ok(jsonwebtoken::encode(&Header::default(), claims, &self.encoding_key)?)
    }

    pub fn verify_token(&self, token: &str, expected_kind: TokenKind) -> ApiResult<Claims> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .ok()
            .map(|token| token.claims)
            .filter(|claims| claims.kind == expected_kind)
            .ok_or_else(|| ApiError::new(ErrorCode::Unauthenticated, "token is invalid or expired"))
    }
}
