use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "store", rename_all = "camelCase")]
pub enum Store {
    Apple,
    Google,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "subscription_plan", rename_all = "camelCase")]
pub enum SubscriptionPlan {
    Monthly,
    Yearly,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "subscription_state", rename_all = "camelCase")]
pub enum SubscriptionState {
    Active,
    Grace,
    Expired,
    Revoked,
}

impl SubscriptionState {
    pub fn grants_access(self) -> bool {
        matches!(self, Self::Active | Self::Grace)
    }

    /// Access ends at `expires_at` even if no store event says so.
    pub fn apply_expiry(self, expires_at: DateTime<Utc>, now: DateTime<Utc>) -> Self {
        if self.grants_access() && expires_at <= now { Self::Expired } else { self }
    }
}

/// Identifies a subscription to its store.
#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct PurchaseReference {
    pub store: Store,
    /// For Google Play, the purchase token, which must not be logged.
    pub original_transaction_id: String,
    /// Selects the App Store's API host. Google Play has only one.
    pub is_sandbox: bool,
}

/// What a store currently reports about a purchase.
pub enum Purchase {
    /// The store is waiting for the payment.
    Pending,
    /// The payment was abandoned.
    Unpaid,
    Paid(SubscriptionSnapshot),
}

pub struct SubscriptionSnapshot {
    pub reference: PurchaseReference,
    pub product_id: String,
    pub plan: SubscriptionPlan,
    pub state: SubscriptionState,
    /// End of access, including any grace period.
    pub expires_at: DateTime<Utc>,
    pub auto_renews: bool,
    /// The user id that the app attached to the purchase.
    pub account_token: Option<Uuid>,
    /// Google Play's latest paid order.
    pub order_id: Option<String>,
    /// The Google Play purchase token that a plan change or resubscription replaced.
    pub replaced_transaction_id: Option<String>,
    pub needs_acknowledgement: bool,
}

/// An authenticated notice that a subscription changed. Its state is then read from the store.
pub struct StoreEvent {
    pub reference: PurchaseReference,
    /// Google Play reports a refund only in the notification.
    pub refund: Option<Refund>,
}

pub struct Refund {
    /// `None` if the whole subscription is revoked.
    pub order_id: Option<String>,
}
