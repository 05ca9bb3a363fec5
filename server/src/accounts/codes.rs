//! Single-use codes that prove access to a mailbox.

use std::time::Duration;

use aws_lc_rs::hmac;
use secrecy::ExposeSecret;
use serde::{Deserialize, Serialize};
use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use crate::{
    define_text,
    error::{ApiError, ApiResult, ErrorCode},
    jobs::{Job, queue::enqueue_job},
    mail::notices::build_code_mail,
    state::AppState,
};

const CODE_LIFETIME: Duration = Duration::from_mins(15);
const MAX_FAILED_ATTEMPT_COUNT: i32 = 5;

define_text!(EmailCode, 8..=8);

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "email_code_purpose", rename_all = "camelCase")]
pub(super) enum CodePurpose {
    PasswordReset,
    EmailChange,
}

/// Replaces the code of the account at `account_email`, and enqueues its mail to `recipient`.
///
/// An unknown `account_email` runs the same statements, and its job then finds no row.
pub(super) async fn request_code(
    pool: &PgPool,
    account_email: &str,
    purpose: CodePurpose,
    recipient: &str,
) -> ApiResult<()> {
    let code_id = Uuid::new_v4();
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "INSERT INTO email_codes (id, user_id, purpose, recipient)
         SELECT $1, id, $3, $4 FROM users WHERE email = $2 FOR KEY SHARE
         ON CONFLICT (user_id, purpose) DO UPDATE
         SET id = $1, recipient = $4, code_hash = NULL, expires_at = now(),
             failed_attempt_count = 0",
        code_id,
        account_email,
        purpose as CodePurpose,
        recipient,
    )
    .execute(&mut *transaction)
    .await?;
    enqueue_job(&mut transaction, Job::SendEmailCode(SendEmailCode { code_id })).await?;
    Ok(transaction.commit().await?)
}

pub(super) struct RedeemedCode {
    pub user_id: Uuid,
    pub recipient: String,
}

/// Checks `code` and deletes it in the returned transaction, which holds the lock on the user's
/// row. The caller adds the change that the code authorises, then commits.
pub(super) async fn redeem_code(
    state: &AppState,
    account_email: &str,
    purpose: CodePurpose,
    code: &EmailCode,
) -> ApiResult<(PgTransaction<'static>, RedeemedCode)> {
    let mut transaction = state.pool.begin().await?;
    let user_id =
        sqlx::query_scalar!("SELECT id FROM users WHERE email = $1 FOR UPDATE", account_email)
            .fetch_optional(&mut *transaction)
            .await?;
    let redeemed_code = sqlx::query_as!(
        RedeemedCode,
        "DELETE FROM email_codes
         WHERE user_id = $1 AND purpose = $2 AND code_hash = $3
           AND expires_at > now() AND failed_attempt_count < $4
         RETURNING user_id, recipient",
        user_id,
        purpose as CodePurpose,
        hash_code(state, code.as_str()),
        MAX_FAILED_ATTEMPT_COUNT,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(redeemed_code) = redeemed_code {
        return Ok((transaction, redeemed_code));
    }

    sqlx::query!(
        "UPDATE email_codes SET failed_attempt_count = failed_attempt_count + 1
         WHERE user_id = $1 AND purpose = $2",
        user_id,
        purpose as CodePurpose,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Err(ApiError::new(ErrorCode::InvalidCode, "code is incorrect, expired or already used"))
}

/// Keyed, because an unkeyed hash of eight digits can be reversed by enumeration.
fn hash_code(state: &AppState, code: &str) -> Vec<u8> {
    let key =
        hmac::Key::new(hmac::HMAC_SHA256, state.config.token_secret.expose_secret().as_bytes());
    hmac::sign(&key, format!("email-code:{code}").as_bytes()).as_ref().to_vec()
}

/// Generates the code when it runs, so the queue never holds one, and a code that a mail outage
/// has delayed still has its whole lifetime.
#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SendEmailCode {
    code_id: Uuid,
}

impl SendEmailCode {
    pub async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        let code = format!("{:08}", rand::random_range(0..100_000_000));
        let request = sqlx::query!(
            r#"UPDATE email_codes SET code_hash = $2, expires_at = now() + make_interval(secs => $3)
               WHERE id = $1
               RETURNING recipient, purpose AS "purpose: CodePurpose""#,
            self.code_id,
            hash_code(state, &code),
            CODE_LIFETIME.as_secs_f64(),
        )
        .fetch_optional(&state.pool)
        .await?;
        let Some(request) = request else {
            return Ok(());
        };
        let action = match request.purpose {
            CodePurpose::PasswordReset => "reset your password",
            CodePurpose::EmailChange => "confirm your email address",
        };
        let mail = build_code_mail(&request.recipient, action, &code, CODE_LIFETIME);
        state.services.mail_transport.send_mail(&mail).await
    }
}

/// Keeps a row for a day after expiry, because its mail may be waiting for a retry.
pub async fn purge_expired_codes(state: &AppState) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM email_codes WHERE expires_at < now() - interval '1 day'")
        .execute(&state.pool)
        .await?;
    Ok(())
}
