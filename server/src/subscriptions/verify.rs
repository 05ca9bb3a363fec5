use std::time::Duration;

use axum::{Json, extract::State};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    model::{Purchase, Store},
    record::{read_database_time, record_snapshot},
};
use crate::{
    auth::access::ApprovedUser,
    define_text,
    error::ApiResult,
    http::extract::ValidJson,
    rate_limit::{RateLimit, consume_quotas},
    state::AppState,
};

/// Keeps one account from exhausting the stores' API quotas.
const RECEIPT_LIMIT: RateLimit =
    RateLimit { name: "receipt", max_count: 30, window: Duration::from_mins(5) };

define_text! {
    /// An App Store signed transaction, or a Google Play purchase token.
    ReceiptText, 1..=20_000
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct StoreReceipt {
    #[garde(skip)]
    store: Store,
    #[garde(dive)]
    receipt: ReceiptText,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum ReceiptOutcome {
    /// The subscription is active or in grace.
    Entitled,
    /// The store is waiting for the payment.
    Pending,
    /// The purchase has expired, was refunded or was never paid.
    NotEntitled,
}

#[derive(Serialize, ToSchema)]
pub struct ReceiptVerification {
    outcome: ReceiptOutcome,
}

/// Verify a receipt with its store, and bind the subscription to the account. Idempotent.
#[utoipa::path(
    post, path = "/subscriptions/verify", tag = "subscriptions",
    request_body = StoreReceipt,
    responses((status = OK, body = ReceiptVerification))
)]
pub async fn verify_receipt(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    ValidJson(request): ValidJson<StoreReceipt>,
) -> ApiResult<Json<ReceiptVerification>> {
    let verifier = state.services.stores.get_verifier(request.store)?;
    consume_quotas(&state.pool, &[(RECEIPT_LIMIT, user.id.to_string())]).await?;

    let requested_at = read_database_time(&state.pool).await?;
    let outcome = match verifier.verify_receipt(request.receipt.as_str()).await? {
        Purchase::Pending => ReceiptOutcome::Pending,
        Purchase::Unpaid => ReceiptOutcome::NotEntitled,
        Purchase::Paid(snapshot) => {
            let grants_access =
                record_snapshot(&state.pool, &snapshot, requested_at, Some(user.id)).await?;
            if grants_access { ReceiptOutcome::Entitled } else { ReceiptOutcome::NotEntitled }
        }
    };
    Ok(Json(ReceiptVerification { outcome }))
}
