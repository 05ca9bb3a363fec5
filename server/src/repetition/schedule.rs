//! When a question returns.

use chrono::{DateTime, TimeDelta, Utc};

use crate::attempts::feedback::Outcome;

const INTERVALS_DAYS: [i32; 4] = [1, 3, 7, 21];

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Schedule {
    pub interval_days: i32,
    pub due_at: DateTime<Utc>,
}

impl Schedule {
    fn new(interval_days: i32, answered_at: DateTime<Utc>) -> Self {
        Self { interval_days, due_at: answered_at + TimeDelta::days(interval_days.into()) }
    }
}

pub fn start_schedule(answered_at: DateTime<Utc>) -> Schedule {
    Schedule::new(INTERVALS_DAYS[0], answered_at)
}

/// Schedule after an answer to a question that had waited `interval_days`, which is 0 if its answer
/// changed. `None` means that the question does not return.
pub fn advance_schedule(
    interval_days: i32,
    outcome: Outcome,
    answered_at: DateTime<Utc>,
) -> Option<Schedule> {
    if outcome != Outcome::Correct {
        return Some(start_schedule(answered_at));
    }
    let next_interval_days = INTERVALS_DAYS.into_iter().find(|&days| days > interval_days)?;
    Some(Schedule::new(next_interval_days, answered_at))
}

#[cfg(test)]
mod tests {
    use chrono::TimeZone;

    use super::*;

    fn build_time(day: u32) -> DateTime<Utc> {
        Utc.with_ymd_and_hms(2027, 1, day, 9, 30, 0).unwrap()
    }

    fn build_schedule(interval_days: i32, due_day: u32) -> Schedule {
        Schedule { interval_days, due_at: build_time(due_day) }
    }

    #[test]
    fn missed_question_returns_after_one_day() {
        assert_eq!(start_schedule(build_time(1)), build_schedule(1, 2));
    }

    #[test]
    fn correct_answers_lengthen_the_interval_to_3_7_and_21_days() {
        let schedules =
            [1, 3, 7].map(|days| advance_schedule(days, Outcome::Correct, build_time(1)).unwrap());
        assert_eq!(schedules, [build_schedule(3, 4), build_schedule(7, 8), build_schedule(21, 22)]);
    }

    #[test]
    fn correct_answer_at_the_last_interval_ends_the_schedule() {
        assert_eq!(advance_schedule(21, Outcome::Correct, build_time(1)), None);
    }

    #[test]
    fn incorrect_answer_resets_the_interval() {
        let schedule = advance_schedule(21, Outcome::Incorrect, build_time(10));
        assert_eq!(schedule, Some(build_schedule(1, 11)));
    }

    #[test]
    fn partial_answer_resets_the_interval() {
        let schedule = advance_schedule(7, Outcome::Partial, build_time(10));
        assert_eq!(schedule, Some(build_schedule(1, 11)));
    }

    #[test]
    fn changed_answer_starts_at_the_first_interval() {
        let schedule = advance_schedule(0, Outcome::Correct, build_time(1));
        assert_eq!(schedule, Some(build_schedule(1, 2)));
    }
}
