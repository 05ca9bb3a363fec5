//! Maps a `subscriptionsv2` resource onto the state machine's input.

use anyhow::Context;
use chrono::{DateTime, Utc};
use serde::Deserialize;

use crate::subscriptions::{
    model::{Purchase, PurchaseReference, SubscriptionSnapshot, SubscriptionState},
    verifier::{ProductCatalog, StoreResult},
};

/// Google omits a field that has its default value.
#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct PlaySubscription {
    subscription_state: String,
    acknowledgement_state: String,
    line_items: Vec<LineItem>,
    linked_purchase_token: Option<String>,
    external_account_identifiers: AccountIdentifiers,
    /// Present after a resubscription in the Play Store, until it is acknowledged.
    out_of_app_purchase_context: OutOfAppPurchaseContext,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    expiry_time: Option<DateTime<Utc>>,
    offer_details: OfferDetails,
    auto_renewing_plan: AutoRenewingPlan,
    /// Absent on the not yet owned item of a deferred plan change.
    latest_successful_order_id: Option<String>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct OfferDetails {
    base_plan_id: String,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct AutoRenewingPlan {
    auto_renew_enabled: bool,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
struct AccountIdentifiers {
    obfuscated_external_account_id: Option<String>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct OutOfAppPurchaseContext {
    expired_purchase_token: Option<String>,
    expired_external_account_identifiers: AccountIdentifiers,
}

pub fn convert_subscription(
    subscription: PlaySubscription,
    reference: &PurchaseReference,
    catalog: &ProductCatalog,
) -> StoreResult<Purchase> {
    let state_name = subscription.subscription_state.trim_start_matches("SUBSCRIPTION_STATE_");
    let items = subscription.line_items;
    let auto_renews = items.iter().any(|item| item.auto_renewing_plan.auto_renew_enabled);
    // Prefers an owned item, then the latest expiry.
    let item = items
        .into_iter()
        .max_by_key(|item| (item.latest_successful_order_id.is_some(), item.expiry_time))
        .unwrap_or_default();

    let state = match state_name {
        "ACTIVE" => SubscriptionState::Active,
        "CANCELED" if item.expiry_time > Some(Utc::now()) => SubscriptionState::Active,
        "IN_GRACE_PERIOD" => SubscriptionState::Grace,
        "CANCELED" | "ON_HOLD" | "PAUSED" | "EXPIRED" => SubscriptionState::Expired,
        "PENDING" => return Ok(Purchase::Pending),
        _ => return Ok(Purchase::Unpaid),
    };
    // `expiryTime` includes the grace period, and Play policy forbids ending access earlier.
    let expires_at = item.expiry_time.context("lineItems has no expiryTime")?;
    let product = format!("{}:{}", item.product_id, item.offer_details.base_plan_id);

    let context = subscription.out_of_app_purchase_context;
    let account_id = subscription
        .external_account_identifiers
        .obfuscated_external_account_id
        .or(context.expired_external_account_identifiers.obfuscated_external_account_id);

    Ok(Purchase::Paid(SubscriptionSnapshot {
        reference: reference.clone(),
        plan: catalog.find_plan(&product)?,
        product_id: item.product_id,
        state,
        expires_at,
        auto_renews,
        account_token: account_id.and_then(|id| id.parse().ok()),
        order_id: item.latest_successful_order_id,
        replaced_transaction_id: subscription
            .linked_purchase_token
            .or(context.expired_purchase_token),
        needs_acknowledgement: subscription.acknowledgement_state
            == "ACKNOWLEDGEMENT_STATE_PENDING",
    }))
}
