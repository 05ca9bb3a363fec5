//! A store that accepts the receipts of the app's `FakeBilling`. It keeps no records of its own:
//! it reports a known purchase as the `subscriptions` table holds it.

use std::sync::Arc;

use anyhow::Context;
use async_trait::async_trait;
use axum::{Json, Router, extract::State, routing::post};
use chrono::{DateTime, Months, TimeDelta, Utc};
use posolo_server::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
    subscriptions::{
        Stores,
        model::{
            Purchase, PurchaseReference, Store, StoreEvent, SubscriptionPlan, SubscriptionSnapshot,
            SubscriptionState,
        },
        record::{read_database_time, record_snapshot},
        verifier::{StoreError, StoreResult, StoreVerifier},
    },
};
use serde::Deserialize;
use sqlx::PgPool;
use uuid::Uuid;

const GRACE_PERIOD: TimeDelta = TimeDelta::days(16);

pub fn create_stores(pool: &PgPool) -> Stores {
    Stores { apple: Some(Arc::new(FakeStoreVerifier { pool: pool.clone() })), google: None }
}

pub fn create_router() -> Router<AppState> {
    Router::new().route("/store-events", post(trigger_event))
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct FakeReceipt {
    id: Uuid,
    plan: SubscriptionPlan,
    account_token: Uuid,
}

struct FakeStoreVerifier {
    pool: PgPool,
}

#[async_trait]
impl StoreVerifier for FakeStoreVerifier {
    async fn verify_receipt(&self, receipt: &str) -> StoreResult<Purchase> {
        let FakeReceipt { id, plan, account_token } = serde_json::from_str(receipt)
            .map_err(|error| StoreError::Invalid(error.to_string()))?;
        let snapshot = load_snapshot(&self.pool, &id.to_string()).await?;
        Ok(Purchase::Paid(SubscriptionSnapshot {
            account_token: Some(account_token),
            ..snapshot.unwrap_or_else(|| create_snapshot(&id.to_string(), plan))
        }))
    }

    async fn fetch_purchase(&self, reference: &PurchaseReference) -> StoreResult<Purchase> {
        let snapshot = load_snapshot(&self.pool, &reference.original_transaction_id).await?;
        Ok(snapshot.map_or(Purchase::Unpaid, Purchase::Paid))
    }

    async fn verify_notification(
        &self,
        _payload: &str,
        _bearer_token: Option<&str>,
    ) -> StoreResult<Option<StoreEvent>> {
        Err(StoreError::Invalid("the fake store takes events at /dev/store-events".to_owned()))
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
enum FakeEvent {
    Renewal,
    Cancellation,
    BillingFailure,
    Expiry,
    Refund,
}

#[derive(Deserialize)]
struct EventRequest {
    email: String,
    event: FakeEvent,
}

/// Passes an event through the real state machine, for each subscription of an account.
async fn trigger_event(
    State(AppState { pool, .. }): State<AppState>,
    Json(EventRequest { email, event }): Json<EventRequest>,
) -> ApiResult<()> {
    let transaction_ids = sqlx::query_scalar!(
        "SELECT original_transaction_id FROM subscriptions JOIN users ON users.id = user_id
         WHERE email = $1",
        email,
    )
    .fetch_all(&pool)
    .await?;
    if transaction_ids.is_empty() {
        let message = format!("email {email} has no subscription");
        return Err(ApiError::new(ErrorCode::NotFound, message));
    }

    for transaction_id in transaction_ids {
        if let Some(mut snapshot) = load_snapshot(&pool, &transaction_id).await? {
            let now = read_database_time(&pool).await?;
            (snapshot.state, snapshot.expires_at, snapshot.auto_renews) = match event {
                FakeEvent::Renewal => {
                    (SubscriptionState::Active, calculate_expiry(snapshot.plan), true)
                }
                FakeEvent::Cancellation => (snapshot.state, snapshot.expires_at, false),
                FakeEvent::BillingFailure => (SubscriptionState::Grace, now + GRACE_PERIOD, true),
                FakeEvent::Expiry => (SubscriptionState::Expired, now, false),
                FakeEvent::Refund => (SubscriptionState::Revoked, now, false),
            };
            record_snapshot(&pool, &snapshot, now, None).await?;
        }
    }
    Ok(())
}

async fn load_snapshot(
    pool: &PgPool,
    transaction_id: &str,
) -> anyhow::Result<Option<SubscriptionSnapshot>> {
    let row = sqlx::query!(
        r#"SELECT plan AS "plan: SubscriptionPlan", state AS "state: SubscriptionState",
                  expires_at, auto_renews
           FROM subscriptions WHERE store = 'apple' AND original_transaction_id = $1"#,
        transaction_id,
    )
    .fetch_optional(pool)
    .await
    .context("cannot read the fake store's purchase")?;

    Ok(row.map(|row| SubscriptionSnapshot {
        state: row.state.apply_expiry(row.expires_at, Utc::now()),
        expires_at: row.expires_at,
        auto_renews: row.auto_renews,
        ..create_snapshot(transaction_id, row.plan)
    }))
}

fn create_snapshot(transaction_id: &str, plan: SubscriptionPlan) -> SubscriptionSnapshot {
    SubscriptionSnapshot {
        reference: PurchaseReference {
            store: Store::Apple,
            original_transaction_id: transaction_id.to_owned(),
            is_sandbox: true,
        },
        product_id: format!("fake.{plan:?}"),
        plan,
        state: SubscriptionState::Active,
        expires_at: calculate_expiry(plan),
        auto_renews: true,
        account_token: None,
        order_id: None,
        replaced_transaction_id: None,
        needs_acknowledgement: false,
    }
}

fn calculate_expiry(plan: SubscriptionPlan) -> DateTime<Utc> {
    let month_count = match plan {
        SubscriptionPlan::Monthly => 1,
        SubscriptionPlan::Yearly => 12,
    };
    Utc::now() + Months::new(month_count)
}
