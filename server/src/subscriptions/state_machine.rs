//! How a store's report changes a stored subscription. The rules are the same for both stores.

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::model::{SubscriptionSnapshot, SubscriptionState};

const CHECK_LEAD_TIME: TimeDelta = TimeDelta::hours(1);
const MIN_CHECK_INTERVAL: TimeDelta = TimeDelta::minutes(10);
/// Limits how long a refund whose notification was lost goes unnoticed.
const MAX_CHECK_INTERVAL: TimeDelta = TimeDelta::days(7);
/// Both stores can recover a failed payment for this long after expiry.
const RECOVERY_PERIOD: TimeDelta = TimeDelta::days(60);
const RECOVERY_CHECK_INTERVAL: TimeDelta = TimeDelta::days(1);

pub struct StoredSubscription {
    pub user_id: Uuid,
    pub state: SubscriptionState,
    pub expires_at: DateTime<Utc>,
    pub order_id: Option<String>,
    pub updated_at: DateTime<Utc>,
}

/// The reported state, unless a refund or a replacement overrides it.
pub fn resolve_state(
    stored: Option<&StoredSubscription>,
    snapshot: &SubscriptionSnapshot,
    is_replaced: bool,
) -> SubscriptionState {
    if stored.is_some_and(|stored| is_still_refunded(stored, snapshot)) {
        SubscriptionState::Revoked
    } else if is_replaced {
        SubscriptionState::Expired
    } else {
        snapshot.state
    }
}

/// Google Play's API has no revoked state: a refunded order reads as expired, or still as active.
fn is_still_refunded(stored: &StoredSubscription, snapshot: &SubscriptionSnapshot) -> bool {
    let is_same_order = snapshot.order_id.is_some() && snapshot.order_id == stored.order_id;
    stored.state == SubscriptionState::Revoked
        && (is_same_order || snapshot.state == SubscriptionState::Expired)
}

/// When to ask the store again if no notification arrives.
pub fn calculate_next_check(
    state: SubscriptionState,
    expires_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> Option<DateTime<Utc>> {
    let remaining_time = expires_at - now;
    if state.grants_access() {
        Some(now + (remaining_time - CHECK_LEAD_TIME).clamp(MIN_CHECK_INTERVAL, MAX_CHECK_INTERVAL))
    } else if state == SubscriptionState::Expired && -remaining_time < RECOVERY_PERIOD {
        Some(now + RECOVERY_CHECK_INTERVAL)
    } else {
        None
    }
}

#[cfg(test)]
mod tests {
    use super::{SubscriptionState::*, *};

    fn calculate_delay(state: SubscriptionState, remaining_time: TimeDelta) -> Option<TimeDelta> {
        let now = Utc::now();
        calculate_next_check(state, now + remaining_time, now).map(|check_at| check_at - now)
    }

    #[test]
    fn subscription_is_checked_an_hour_before_expiry() {
        assert_eq!(calculate_delay(Grace, TimeDelta::hours(5)), Some(TimeDelta::hours(4)));
    }

    #[test]
    fn long_subscription_is_checked_weekly() {
        assert_eq!(calculate_delay(Active, TimeDelta::days(365)), Some(TimeDelta::days(7)));
    }

    #[test]
    fn overdue_renewal_is_checked_at_the_minimum_interval() {
        assert_eq!(calculate_delay(Active, TimeDelta::hours(-1)), Some(TimeDelta::minutes(10)));
    }

    #[test]
    fn expired_subscription_is_checked_daily_for_60_days() {
        let delays = [-59, -60].map(|days| calculate_delay(Expired, TimeDelta::days(days)));
        assert_eq!(delays, [Some(TimeDelta::days(1)), None]);
    }

    #[test]
    fn revoked_subscription_is_not_checked() {
        assert_eq!(calculate_delay(Revoked, TimeDelta::days(5)), None);
    }
}
