use std::path::PathBuf;

use clap::Args;
use url::Url;

// Setting any of these makes all those without a default mandatory.
#[derive(Args)]
#[group(requires_all = [
    "apple_app_id", "apple_issuer_id", "apple_key_id", "apple_key_file", "apple_root_files",
])]
pub struct AppleConfig {
    /// The app's numeric Apple ID in App Store Connect.
    #[arg(long, env, required = false)]
    pub apple_app_id: i64,
    /// Issuer ID of the In-App Purchase key.
    #[arg(long, env, required = false)]
    pub apple_issuer_id: String,
    /// ID of the In-App Purchase key.
    #[arg(long, env, required = false)]
    pub apple_key_id: String,
    /// The In-App Purchase key, a `.p8` file.
    #[arg(long, env, required = false)]
    pub apple_key_file: PathBuf,
    /// Trusted root certificates: DER files, separated by commas.
    #[arg(long, env, value_delimiter = ',')]
    pub apple_root_files: Vec<PathBuf>,
    /// Bundle ID of the iOS app.
    #[arg(long, env, default_value = "app.posolo.mobile")]
    pub apple_bundle_id: String,
    /// Product ID of the monthly plan.
    #[arg(long, env, default_value = "posolo.monthly")]
    pub apple_monthly_product: String,
    /// Product ID of the yearly plan.
    #[arg(long, env, default_value = "posolo.yearly")]
    pub apple_yearly_product: String,
    /// App Store Server API for production purchases.
    #[arg(long, env, default_value = "https://api.storekit.apple.com")]
    pub apple_production_url: Url,
    /// App Store Server API for sandbox purchases.
    #[arg(long, env, default_value = "https://api.storekit-sandbox.apple.com")]
    pub apple_sandbox_url: Url,
}
