//! Reads subscriptions from their store again, so that a lost notification does no lasting harm.

use futures_util::{StreamExt, stream};

use super::{
    model::{Purchase, PurchaseReference, Store},
    record::{read_database_time, record_snapshot},
    verifier::StoreError,
};
use crate::{error::ApiResult, state::AppState};

const BATCH_SIZE: i64 = 500;
const CONCURRENT_REQUEST_COUNT: usize = 5;

pub async fn recheck_subscriptions(state: &AppState) -> anyhow::Result<()> {
    // Claiming a row postpones it, so one that keeps failing cannot starve the others.
    let references = sqlx::query_as!(
        PurchaseReference,
        r#"UPDATE subscriptions SET next_check_at = now() + interval '10 minutes'
           WHERE (store, original_transaction_id) IN (
               SELECT store, original_transaction_id FROM subscriptions
               WHERE next_check_at <= now()
               ORDER BY next_check_at LIMIT $1
               FOR UPDATE SKIP LOCKED)
           RETURNING store AS "store: _", original_transaction_id, is_sandbox"#,
        BATCH_SIZE,
    )
    .fetch_all(&state.pool)
    .await?;

    stream::iter(references)
        .for_each_concurrent(CONCURRENT_REQUEST_COUNT, |reference| async move {
            if let Err(error) = refresh_subscription(state, &reference).await {
                tracing::warn!(%error, store = ?reference.store, "subscription recheck failed");
            }
        })
        .await;
    Ok(())
}

/// Saves the store's current state of a subscription. Fails only if a retry can succeed.
pub(super) async fn refresh_subscription(
    state: &AppState,
    reference: &PurchaseReference,
) -> ApiResult<()> {
    let verifier = state.services.stores.get_verifier(reference.store)?;
    let requested_at = read_database_time(&state.pool).await?;
    match verifier.fetch_purchase(reference).await {
        Ok(Purchase::Paid(snapshot)) => {
            record_snapshot(&state.pool, &snapshot, requested_at, None).await?;
        }
        Ok(Purchase::Pending | Purchase::Unpaid) => {}
        Err(error @ StoreError::Unavailable(_)) => return Err(error.into()),
        Err(error) => {
            tracing::warn!(%error, store = ?reference.store, "store rejected a subscription");
            // The paid period stays valid, with one last check at its end.
            sqlx::query!(
                "UPDATE subscriptions
                 SET next_check_at = CASE WHEN expires_at > now() THEN expires_at END
                 WHERE store = $1 AND original_transaction_id = $2",
                reference.store as Store,
                reference.original_transaction_id,
            )
            .execute(&state.pool)
            .await?;
        }
    }
    Ok(())
}
