use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::content::model::ThemeCategory;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SheetSummary {
    pub theme_id: Uuid,
    pub title: String,
    pub category: ThemeCategory,
    pub week_start: NaiveDate,
    /// Increases whenever the body or the bibliography is published again.
    pub version: i32,
    pub revised_at: DateTime<Utc>,
    pub bookmarked: bool,
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct BookmarkFilter {
    /// Leaves out the sheets that the user has not bookmarked.
    #[serde(default)]
    #[garde(skip)]
    pub bookmarked_only: bool,
}
