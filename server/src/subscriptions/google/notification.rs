//! The payload of a real-time developer notification.

use base64::{Engine, prelude::BASE64_STANDARD};
use serde::Deserialize;

use super::create_reference;
use crate::subscriptions::model::{Refund, StoreEvent};

const NOTIFICATION_TYPE_REVOKED: i64 = 12;
const PRODUCT_TYPE_SUBSCRIPTION: i64 = 1;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct DeveloperNotification {
    package_name: String,
    subscription_notification: Option<SubscriptionNotification>,
    voided_purchase_notification: Option<VoidedPurchaseNotification>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscriptionNotification {
    notification_type: i64,
    purchase_token: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct VoidedPurchaseNotification {
    purchase_token: String,
    order_id: String,
    product_type: i64,
}

/// `None` if `data` concerns no subscription of `package_name`.
pub fn parse_notification(data: &str, package_name: &str) -> anyhow::Result<Option<StoreEvent>> {
    let json = BASE64_STANDARD.decode(data)?;
    let notification: DeveloperNotification = serde_json::from_slice(&json)?;
    if notification.package_name != package_name {
        return Ok(None);
    }

    if let Some(change) = notification.subscription_notification {
        let is_revoked = change.notification_type == NOTIFICATION_TYPE_REVOKED;
        return Ok(Some(StoreEvent {
            reference: create_reference(&change.purchase_token),
            refund: is_revoked.then_some(Refund { order_id: None }),
        }));
    }
    Ok(notification
        .voided_purchase_notification
        .filter(|voided| voided.product_type == PRODUCT_TYPE_SUBSCRIPTION)
        .map(|voided| StoreEvent {
            reference: create_reference(&voided.purchase_token),
            refund: Some(Refund { order_id: Some(voided.order_id) }),
        }))
}
