//! Maps an App Store subscription status onto the state machine's input.

use anyhow::{Context, anyhow};
use app_store_server_library::{
    models::{
        auto_renew_status::AutoRenewStatus, last_transactions_item::LastTransactionsItem,
        status::Status,
    },
    signed_data_verifier::SignedDataVerifier,
};
use chrono::TimeDelta;

use crate::subscriptions::{
    model::{PurchaseReference, SubscriptionSnapshot, SubscriptionState},
    verifier::{ProductCatalog, StoreResult},
};

const MAX_GRACE_PERIOD: TimeDelta = TimeDelta::days(16);

pub fn convert_status(
    item: LastTransactionsItem,
    reference: &PurchaseReference,
    verifier: &SignedDataVerifier,
    catalog: &ProductCatalog,
) -> StoreResult<SubscriptionSnapshot> {
    let transaction = verifier
        .verify_and_decode_signed_transaction(&item.signed_transaction_info.unwrap_or_default())
        .context("signedTransactionInfo of the status response is invalid")?;
    let renewal = verifier
        .verify_and_decode_renewal_info(&item.signed_renewal_info.unwrap_or_default())
        .context("signedRenewalInfo of the status response is invalid")?;
    let product_id = transaction.product_id.context("productId is missing")?;
    let period_end = transaction.expires_date.context("expiresDate is missing")?;

    let (state, expires_at) = match item.status.context("status is missing")? {
        Status::Active => (SubscriptionState::Active, period_end),
        Status::BillingGracePeriod => {
            let grace_end =
                renewal.grace_period_expires_date.context("gracePeriodExpiresDate is missing")?;
            (SubscriptionState::Grace, grace_end.min(period_end + MAX_GRACE_PERIOD))
        }
        Status::BillingRetry | Status::Expired => (SubscriptionState::Expired, period_end),
        Status::Revoked => (SubscriptionState::Revoked, period_end),
        Status::NotSupported(value) => return Err(anyhow!("status {value} is unknown").into()),
    };

    Ok(SubscriptionSnapshot {
        reference: reference.clone(),
        plan: catalog.find_plan(&product_id)?,
        product_id,
        state,
        expires_at,
        auto_renews: renewal.auto_renew_status == Some(AutoRenewStatus::On),
        account_token: transaction.app_account_token,
        order_id: None,
        replaced_transaction_id: None,
        needs_acknowledgement: false,
    })
}
