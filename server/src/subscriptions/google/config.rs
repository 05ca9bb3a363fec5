use std::path::PathBuf;

use clap::Args;
use url::Url;

// Setting any of these makes all those without a default mandatory.
#[derive(Args)]
#[group(requires_all = ["google_key_file", "google_push_audience", "google_push_email"])]
pub struct GoogleConfig {
    /// JSON key of the service account that calls the Google Play Developer API.
    #[arg(long, env, required = false)]
    pub google_key_file: PathBuf,
    /// Audience of the Pub/Sub push subscription's tokens; by default, its endpoint URL.
    #[arg(long, env, required = false)]
    pub google_push_audience: String,
    /// Service account as which the Pub/Sub push subscription authenticates.
    #[arg(long, env, required = false)]
    pub google_push_email: String,
    /// Application ID of the Android app.
    #[arg(long, env, default_value = "app.posolo.mobile")]
    pub google_package_name: String,
    /// The monthly plan, as `productId:basePlanId`.
    #[arg(long, env, default_value = "posolo:monthly")]
    pub google_monthly_product: String,
    /// The yearly plan, as `productId:basePlanId`.
    #[arg(long, env, default_value = "posolo:yearly")]
    pub google_yearly_product: String,
    /// Google Play Developer API.
    #[arg(long, env, default_value = "https://androidpublisher.googleapis.com")]
    pub google_api_url: Url,
    /// Keys that sign Pub/Sub's tokens.
    #[arg(long, env, default_value = "https://www.googleapis.com/oauth2/v3/certs")]
    pub google_jwks_url: Url,
}
