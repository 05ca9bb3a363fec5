use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::model::{Store, SubscriptionPlan, SubscriptionState};
use crate::{auth::access::AuthenticatedUser, error::ApiResult, state::AppState};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Subscription {
    store: Store,
    #[schema(required)]
    product_id: Option<String>,
    plan: SubscriptionPlan,
    state: SubscriptionState,
    /// End of the paid period or, in state `grace`, of the grace period.
    expires_at: DateTime<Utc>,
    auto_renews: bool,
}

#[derive(Serialize, ToSchema)]
pub struct CurrentSubscription {
    /// Null for an account that has never subscribed.
    #[schema(required)]
    subscription: Option<Subscription>,
}

/// Get the subscription that grants the longest access or, if none does, the last to end.
#[utoipa::path(
    get, path = "/subscriptions/current", tag = "subscriptions",
    responses((status = OK, body = CurrentSubscription))
)]
pub async fn get_current_subscription(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<CurrentSubscription>> {
    let subscription = sqlx::query_as!(
        Subscription,
        r#"SELECT store AS "store: _", product_id, plan AS "plan: _", state AS "state: _",
                  expires_at, auto_renews
           FROM subscriptions
           WHERE user_id = $1
             AND NOT EXISTS (
                 SELECT FROM subscriptions AS replacement
                 WHERE replacement.user_id = $1
                   AND replacement.replaced_transaction_id = subscriptions.original_transaction_id)
           ORDER BY state IN ('active', 'grace') AND expires_at > now() DESC, expires_at DESC
           LIMIT 1"#,
        user.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .map(|row| Subscription { state: row.state.apply_expiry(row.expires_at, Utc::now()), ..row });
    Ok(Json(CurrentSubscription { subscription }))
}
