//! The publishing calendar: which weeks have a theme and which are free.

use std::ops::RangeInclusive;

use axum::{Json, extract::State};
use chrono::{Datelike, NaiveDate, TimeDelta, Utc, Weekday};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::themes::{EditorTheme, load_themes_before};
use crate::{
    auth::access::Trainer, content::calendar::calculate_week_start, error::ApiResult,
    http::extract::ValidQuery, state::AppState,
};

const SUPPORTED_YEARS: RangeInclusive<i32> = 1900..=2200;
const MAX_MONDAYS_PER_MONTH: u8 = 5;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CalendarWeek {
    week_start: NaiveDate,
    /// Weeks after the current one; negative for the past.
    week_offset: i64,
    /// Null for a free week.
    #[schema(required)]
    theme: Option<EditorTheme>,
}

impl CalendarWeek {
    fn new(week_start: NaiveDate, current_week_start: NaiveDate, themes: &[EditorTheme]) -> Self {
        Self {
            week_start,
            week_offset: (week_start - current_week_start).num_weeks(),
            theme: themes.iter().find(|theme| theme.week_start == week_start).cloned(),
        }
    }
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct MonthQuery {
    /// Any day of the month.
    #[garde(custom(validate_year))]
    month: NaiveDate,
}

fn validate_year(date: &NaiveDate, _context: &()) -> garde::Result {
    if !SUPPORTED_YEARS.contains(&date.year()) {
        return Err(garde::Error::new(format!("year of {date} is outside {SUPPORTED_YEARS:?}")));
    }
    Ok(())
}

pub fn validate_week_start(date: &NaiveDate, context: &()) -> garde::Result {
    if date.weekday() != Weekday::Mon {
        return Err(garde::Error::new(format!("{date} is not a Monday")));
    }
    validate_year(date, context)
}

/// List the weeks that start in one month.
#[utoipa::path(
    get, path = "/staff/weeks", tag = "authoring",
    params(MonthQuery),
    responses((status = OK, body = Vec<CalendarWeek>))
)]
pub async fn list_weeks(
    State(state): State<AppState>,
    _: Trainer,
    ValidQuery(MonthQuery { month }): ValidQuery<MonthQuery>,
) -> ApiResult<Json<Vec<CalendarWeek>>> {
    let mondays: Vec<NaiveDate> = (1..=MAX_MONDAYS_PER_MONTH)
        .filter_map(|ordinal| {
            NaiveDate::from_weekday_of_month_opt(month.year(), month.month(), Weekday::Mon, ordinal)
        })
        .collect();
    let end_date = mondays.last().and_then(NaiveDate::succ_opt);
    let themes = load_themes_before(&state.pool, end_date, MAX_MONDAYS_PER_MONTH.into()).await?;

    let current_week_start = calculate_week_start(Utc::now(), state.config.time_zone);
    let weeks =
        mondays.into_iter().map(|monday| CalendarWeek::new(monday, current_week_start, &themes));
    Ok(Json(weeks.collect()))
}

/// Get the week after the current one.
#[utoipa::path(
    get, path = "/staff/weeks/next", tag = "authoring",
    responses((status = OK, body = CalendarWeek))
)]
pub async fn get_next_week(
    State(state): State<AppState>,
    _: Trainer,
) -> ApiResult<Json<CalendarWeek>> {
    let current_week_start = calculate_week_start(Utc::now(), state.config.time_zone);
    let week_start = current_week_start + TimeDelta::weeks(1);
    let themes = load_themes_before(&state.pool, week_start.succ_opt(), 1).await?;
    Ok(Json(CalendarWeek::new(week_start, current_week_start, &themes)))
}
