//! OAuth access tokens of the service account.

use std::{fs, path::Path};

use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::Client;
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use serde_json::json;
use tokio::sync::RwLock;
use url::Url;

use crate::subscriptions::verifier::StoreResult;

const SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const AUDIENCE: &str = "https://oauth2.googleapis.com/token";
const GRANT_TYPE: &str = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const ASSERTION_LIFETIME: TimeDelta = TimeDelta::hours(1);
const EXPIRY_MARGIN: TimeDelta = TimeDelta::minutes(1);

#[derive(Deserialize)]
struct KeyFile {
    client_email: String,
    private_key: SecretString,
    private_key_id: String,
    token_uri: Url,
}

#[derive(Deserialize)]
struct TokenResponse {
    access_token: SecretString,
    expires_in: u32,
}

struct CachedToken {
    access_token: SecretString,
    refresh_at: DateTime<Utc>,
}

pub struct AccessTokenProvider {
    client: Client,
    key_file: KeyFile,
    key: EncodingKey,
    cache: RwLock<Option<CachedToken>>,
}

impl AccessTokenProvider {
    pub fn new(key_path: &Path, client: Client) -> anyhow::Result<Self> {
        let json = fs::read(key_path).context("cannot read GOOGLE_KEY_FILE")?;
        let key_file: KeyFile = serde_json::from_slice(&json)
            .context("GOOGLE_KEY_FILE is not a service account key")?;
        let key = EncodingKey::from_rsa_pem(key_file.private_key.expose_secret().as_bytes())
            .context("private_key of GOOGLE_KEY_FILE is not an RSA key")?;
        Ok(Self { client, key_file, key, cache: RwLock::default() })
    }

    pub async fn get_token(&self) -> StoreResult<SecretString> {
        let now = Utc::now();
        if let Some(cached) = &*self.cache.read().await
            && now < cached.refresh_at
        {
            return Ok(cached.access_token.clone());
        }

        let form = [("grant_type", GRANT_TYPE), ("assertion", &self.sign_assertion(now)?)];
        let response = self.client.post(self.key_file.token_uri.clone()).form(&form).send().await?;
        let TokenResponse { access_token, expires_in } =
            response.error_for_status()?.json().await?;
        let refresh_at = now + TimeDelta::seconds(expires_in.into()) - EXPIRY_MARGIN;
        let cached = CachedToken { access_token: access_token.clone(), refresh_at };
        *self.cache.write().await = Some(cached);
        Ok(access_token)
    }

    pub async fn discard_token(&self) {
        *self.cache.write().await = None;
    }

    fn sign_assertion(&self, now: DateTime<Utc>) -> anyhow::Result<String> {
        let mut header = Header::new(Algorithm::RS256);
        header.kid = Some(self.key_file.private_key_id.clone());
        let claims = json!({
            "iss": self.key_file.client_email,
            "scope": SCOPE,
            "aud": AUDIENCE,
            "iat": now.timestamp(),
            "exp": (now + ASSERTION_LIFETIME).timestamp(),
        });
        Ok(jsonwebtoken::encode(&header, &claims, &self.key)?)
    }
}
