//! Rate limits on credentials. A limit per network is high enough for a hospital or a lecture hall
//! behind one IP address; the low limits apply to one email address or account.

use std::time::Duration;

use sqlx::PgPool;

use super::{credentials::CurrentPassword, passwords::verify_password};
use crate::{
    error::ApiResult,
    rate_limit::{Quota, RateLimit, consume_quotas, restore_quotas},
};

const QUARTER_HOUR: Duration = Duration::from_mins(15);
const HOUR: Duration = Duration::from_hours(1);

pub const REGISTRATIONS_PER_NETWORK: RateLimit =
    RateLimit { name: "registration_network", max_count: 300, window: HOUR };

pub const LOGIN_FAILURES_PER_EMAIL_AND_NETWORK: RateLimit =
    RateLimit { name: "login_email_network", max_count: 10, window: QUARTER_HOUR };
pub const LOGIN_FAILURES_PER_EMAIL: RateLimit =
    RateLimit { name: "login_email", max_count: 100, window: HOUR };
pub const LOGIN_FAILURES_PER_NETWORK: RateLimit =
    RateLimit { name: "login_network", max_count: 500, window: QUARTER_HOUR };
pub const PASSWORD_FAILURES_PER_USER: RateLimit =
    RateLimit { name: "password_user", max_count: 10, window: QUARTER_HOUR };

pub const RESET_REQUESTS_PER_NETWORK: RateLimit =
    RateLimit { name: "reset_network", max_count: 300, window: HOUR };
pub const CODES_PER_RECIPIENT: RateLimit =
    RateLimit { name: "code_recipient", max_count: 5, window: HOUR };
pub const EMAIL_CHANGES_PER_USER: RateLimit =
    RateLimit { name: "email_change_user", max_count: 10, window: HOUR };

/// Only a mismatch stays counted. Counting comes first so that parallel guesses cannot exceed it.
pub async fn verify_password_within_quotas(
    pool: &PgPool,
    quotas: &[Quota],
    password: CurrentPassword,
    stored_hash: Option<String>,
) -> ApiResult<bool> {
    consume_quotas(pool, quotas).await?;
    let password_matches = verify_password(password.0, stored_hash).await?;
    if password_matches {
        restore_quotas(pool, quotas).await?;
    }
    Ok(password_matches)
}
