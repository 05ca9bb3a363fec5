//! Checks the OIDC token that Pub/Sub sends with each push request.

use std::time::{Duration, Instant};

use anyhow::Context;
use jsonwebtoken::{Algorithm, DecodingKey, Validation, jwk::JwkSet};
use reqwest::Client;
use serde::Deserialize;
use tokio::sync::RwLock;
use url::Url;

use super::GoogleConfig;
use crate::subscriptions::verifier::{StoreError, StoreResult};

const ISSUERS: [&str; 2] = ["https://accounts.google.com", "accounts.google.com"];
const MAX_KEY_SET_AGE: Duration = Duration::from_hours(1);
/// Limits the downloads that tokens with an unknown `kid` can cause.
const MIN_KEY_SET_AGE: Duration = Duration::from_mins(1);

#[derive(Clone, Deserialize)]
struct PushClaims {
    email: String,
    email_verified: bool,
}

struct CachedKeySet {
    key_set: JwkSet,
    fetched_at: Instant,
}

pub struct PushAuthenticator {
    client: Client,
    jwks_url: Url,
    expected_email: String,
    validation: Validation,
    cache: RwLock<Option<CachedKeySet>>,
}

impl PushAuthenticator {
    pub fn new(config: &GoogleConfig, client: Client) -> Self {
        let mut validation = Validation::new(Algorithm::RS256);
        validation.set_required_spec_claims(&["exp", "iss", "aud"]);
        validation.set_issuer(&ISSUERS);
        validation.set_audience(&[&config.google_push_audience]);
        Self {
            client,
            jwks_url: config.google_jwks_url.clone(),
            expected_email: config.google_push_email.clone(),
            validation,
            cache: RwLock::default(),
        }
    }

    pub async fn verify_token(&self, token: Option<&str>) -> StoreResult<()> {
        let token = token.ok_or_else(|| reject_token("is missing"))?;
        let key_id = jsonwebtoken::decode_header(token).ok().and_then(|header| header.kid);
        let key = self.get_key(&key_id.ok_or_else(|| reject_token("has no kid"))?).await?;
        let claims = jsonwebtoken::decode::<PushClaims>(token, &key, &self.validation)
            .map_err(|error| reject_token(&format!("is invalid: {error}")))?
            .claims;
        // Any Google account can obtain a token for this audience; only `email` identifies ours.
        if claims.email != self.expected_email || !claims.email_verified {
            return Err(reject_token("is not from GOOGLE_PUSH_EMAIL"));
        }
        Ok(())
    }

    async fn get_key(&self, key_id: &str) -> StoreResult<DecodingKey> {
        if let Some(CachedKeySet { key_set, fetched_at }) = &*self.cache.read().await {
            let is_known = key_set.find(key_id).is_some();
            let max_age = if is_known { MAX_KEY_SET_AGE } else { MIN_KEY_SET_AGE };
            if fetched_at.elapsed() < max_age {
                return find_key(key_set, key_id);
            }
        }

        let response = self.client.get(self.jwks_url.clone()).send().await?;
        let key_set: JwkSet = response.error_for_status()?.json().await?;
        let key = find_key(&key_set, key_id);
        *self.cache.write().await = Some(CachedKeySet { key_set, fetched_at: Instant::now() });
        key
    }
}

fn find_key(key_set: &JwkSet, key_id: &str) -> StoreResult<DecodingKey> {
    let jwk = key_set.find(key_id).ok_or_else(|| reject_token("has an unknown kid"))?;
    Ok(DecodingKey::from_jwk(jwk).context("GOOGLE_JWKS_URL returned an unusable key")?)
}

fn reject_token(reason: &str) -> StoreError {
    StoreError::Invalid(format!("bearer token {reason}"))
}
