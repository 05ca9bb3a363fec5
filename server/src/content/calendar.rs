//! Weeks start on Monday at 00:00 in the configured time zone.

use chrono::{DateTime, NaiveDate, Utc, Weekday};
use chrono_tz::Tz;

pub fn calculate_week_start(instant: DateTime<Utc>, time_zone: Tz) -> NaiveDate {
    let local_date = instant.with_timezone(&time_zone).date_naive();
    local_date.week(Weekday::Mon).first_day()
}

#[cfg(test)]
mod tests {
    use super::*;

    const SUNDAY_NIGHT_UTC: &str = "2027-01-10T23:30:00Z";

    #[test]
    fn sunday_belongs_to_the_week_of_the_previous_monday() {
        let week_start = calculate_week_start(SUNDAY_NIGHT_UTC.parse().unwrap(), Tz::UTC);
        assert_eq!(week_start.to_string(), "2027-01-04");
    }

    #[test]
    fn week_starts_at_local_midnight() {
        let week_start = calculate_week_start(SUNDAY_NIGHT_UTC.parse().unwrap(), Tz::Europe__Paris);
        assert_eq!(week_start.to_string(), "2027-01-11");
    }
}
