//! Settings that request handlers and jobs read. Each external service has its own settings type.

use std::path::PathBuf;

use chrono_tz::Tz;
use clap::Args;
use secrecy::SecretString;

#[derive(Args)]
pub struct Config {
    /// Key that signs tokens: at least 32 random bytes, the same on every instance.
    #[arg(long, env, hide_env_values = true)]
    pub token_secret: SecretString,
    /// Directory that holds proof images, shared by every instance.
    #[arg(long, env)]
    pub proof_directory: PathBuf,
    /// IANA time zone in which a week starts on Monday at 00:00.
    #[arg(long, env, default_value = "UTC")]
    pub time_zone: Tz,
    /// Number of reverse proxies in front of the server that append to X-Forwarded-For.
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,
}
