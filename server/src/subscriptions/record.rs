//! Every change of a subscription's state or owner.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{
    AcknowledgePurchase,
    model::{
        PurchaseReference, Refund, Store, SubscriptionPlan, SubscriptionSnapshot, SubscriptionState,
    },
    state_machine::{StoredSubscription, calculate_next_check, resolve_state},
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    jobs::{Job, queue::enqueue_job},
};

/// The one clock that orders store requests across instances.
pub async fn read_database_time(pool: &PgPool) -> sqlx::Result<DateTime<Utc>> {
    sqlx::query_scalar!(r#"SELECT now() AS "now!""#).fetch_one(pool).await
}

/// Saves what a store request that started at `requested_at` returned. `claimant_id` is the user
/// who sent the receipt. Returns whether the subscription now grants access.
pub async fn record_snapshot(
    pool: &PgPool,
    snapshot: &SubscriptionSnapshot,
    requested_at: DateTime<Utc>,
    claimant_id: Option<Uuid>,
) -> ApiResult<bool> {
    let mut transaction = pool.begin().await?;
    acquire_advisory_locks(&mut transaction, snapshot).await?;
    // Lock the user's row before the subscription's, as account deletion does, to prevent deadlocks.
    let Some(owner_id) = lock_owner(&mut transaction, snapshot, claimant_id).await? else {
        return Ok(false);
    };
    let stored = lock_subscription(&mut transaction, &snapshot.reference).await?;
    let newer = stored.as_ref().filter(|stored| stored.updated_at > requested_at);
    if let Some(newer) = newer {
        check_claim(newer.user_id, claimant_id)?;
        return Ok(newer.state.apply_expiry(newer.expires_at, requested_at).grants_access());
    }
    check_claim(owner_id, claimant_id)?;

    let is_replaced = has_replacement(&mut transaction, &snapshot.reference).await?;
    let state = resolve_state(stored.as_ref(), snapshot, is_replaced);
    upsert_subscription(&mut transaction, snapshot, owner_id, state, requested_at).await?;
    expire_replaced_subscription(&mut transaction, snapshot).await?;
    if snapshot.needs_acknowledgement && state.grants_access() {
        let job = AcknowledgePurchase { reference: snapshot.reference.clone() };
        enqueue_job(&mut transaction, Job::AcknowledgePurchase(job)).await?;
    }
    transaction.commit().await?;
    Ok(state.apply_expiry(snapshot.expires_at, requested_at).grants_access())
}

/// Revokes the subscription, unless the refund is for an earlier period than the current one.
pub(super) async fn record_refund(
    pool: &PgPool,
    reference: &PurchaseReference,
    refund: &Refund,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE subscriptions SET state = 'revoked', next_check_at = NULL
         WHERE store = $1 AND original_transaction_id = $2 AND ($3::text IS NULL OR order_id = $3)",
        reference.store as Store,
        reference.original_transaction_id,
        refund.order_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Locks the subscription and then the one that it replaces, whether or not their rows exist.
async fn acquire_advisory_locks(
    transaction: &mut PgConnection,
    snapshot: &SubscriptionSnapshot,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM unnest(ARRAY[$1::text, $2::text]) AS id,
                     pg_advisory_xact_lock(hashtextextended('subscription:' || id, 0))",
        snapshot.reference.original_transaction_id,
        snapshot.replaced_transaction_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

async fn lock_subscription(
    transaction: &mut PgConnection,
    reference: &PurchaseReference,
) -> sqlx::Result<Option<StoredSubscription>> {
    sqlx::query_as!(
        StoredSubscription,
        r#"SELECT user_id, state AS "state: _", expires_at, order_id, updated_at
           FROM subscriptions WHERE store = $1 AND original_transaction_id = $2
           FOR UPDATE"#,
        reference.store as Store,
        reference.original_transaction_id,
    )
    .fetch_optional(transaction)
    .await
}

/// The first account that still exists among: the one that paid, the present owner, the owner of
/// the replaced subscription, and the claimant.
async fn lock_owner(
    transaction: &mut PgConnection,
    snapshot: &SubscriptionSnapshot,
    claimant_id: Option<Uuid>,
) -> sqlx::Result<Option<Uuid>> {
    let owners = sqlx::query!(
        "SELECT (SELECT user_id FROM subscriptions
                 WHERE store = $1 AND original_transaction_id = $2) AS current_id,
                (SELECT user_id FROM subscriptions
                 WHERE store = $1 AND original_transaction_id = $3) AS replaced_id",
        snapshot.reference.store as Store,
        snapshot.reference.original_transaction_id,
        snapshot.replaced_transaction_id,
    )
    .fetch_one(&mut *transaction)
    .await?;

    let candidates = [snapshot.account_token, owners.current_id, owners.replaced_id, claimant_id];
    let candidate_ids: Vec<Uuid> = candidates.into_iter().flatten().collect();
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE id = ANY($1)
         ORDER BY array_position($1, id) LIMIT 1
         FOR KEY SHARE",
        &candidate_ids,
    )
    .fetch_optional(transaction)
    .await
}

fn check_claim(owner_id: Uuid, claimant_id: Option<Uuid>) -> ApiResult<()> {
    if claimant_id.is_some_and(|claimant_id| claimant_id != owner_id) {
        let message = "receipt belongs to another account";
        return Err(ApiError::new(ErrorCode::ReceiptOwnedByAnotherAccount, message));
    }
    Ok(())
}

async fn has_replacement(
    transaction: &mut PgConnection,
    reference: &PurchaseReference,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM subscriptions
                          WHERE store = $1 AND replaced_transaction_id = $2) AS "exists!""#,
        reference.store as Store,
        reference.original_transaction_id,
    )
    .fetch_one(transaction)
    .await
}

async fn upsert_subscription(
    transaction: &mut PgConnection,
    snapshot: &SubscriptionSnapshot,
    owner_id: Uuid,
    state: SubscriptionState,
    requested_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    // Google Play stops reporting a resubscription's replaced token after the acknowledgement.
    sqlx::query!(
        "INSERT INTO subscriptions
             (store, original_transaction_id, is_sandbox, user_id, plan, state, expires_at,
              auto_renews, product_id, order_id, next_check_at, updated_at, replaced_transaction_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
         ON CONFLICT (store, original_transaction_id) DO UPDATE
         SET user_id = $4, plan = $5, state = $6, expires_at = $7, auto_renews = $8,
             product_id = $9, order_id = $10, next_check_at = $11, updated_at = $12,
             replaced_transaction_id = coalesce($13, subscriptions.replaced_transaction_id)",
        snapshot.reference.store as Store,
        snapshot.reference.original_transaction_id,
        snapshot.reference.is_sandbox,
        owner_id,
        snapshot.plan as SubscriptionPlan,
        state as SubscriptionState,
        snapshot.expires_at,
        snapshot.auto_renews,
        snapshot.product_id,
        snapshot.order_id,
        calculate_next_check(state, snapshot.expires_at, requested_at),
        requested_at,
        snapshot.replaced_transaction_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

async fn expire_replaced_subscription(
    transaction: &mut PgConnection,
    snapshot: &SubscriptionSnapshot,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE subscriptions SET state = 'expired', next_check_at = NULL
         WHERE store = $1 AND original_transaction_id = $2 AND state <> 'revoked'",
        snapshot.reference.store as Store,
        snapshot.replaced_transaction_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
