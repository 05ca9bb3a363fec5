//! Creates and deletes a theme, and changes its title, category and week.

use axum::{Json, extract::State, http::StatusCode};
use chrono::NaiveDate;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    draft::{ThemeDraft, commit_draft, lock_draft},
    limits::ThemeTitle,
    themes::{EditorTheme, ThemeStatus},
    weeks::validate_week_start,
};
use crate::{
    auth::access::Trainer,
    content::model::ThemeCategory,
    error::{ApiError, ApiResult, ConstraintResult, ErrorCode},
    http::extract::{Path, ValidJson},
    state::AppState,
};

const WEEK_CONSTRAINT: &str = "themes_week_start_key";

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThemeDetails {
    #[garde(dive)]
    title: ThemeTitle,
    #[garde(skip)]
    category: ThemeCategory,
    /// A Monday.
    #[garde(custom(validate_week_start))]
    week_start: NaiveDate,
}

impl ThemeDetails {
    fn matches_theme(&self, theme: &EditorTheme) -> bool {
        self.title.as_str() == theme.title
            && self.category == theme.category
            && self.week_start == theme.week_start
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateThemeRequest {
    /// The details that the trainer started from.
    #[garde(skip)]
    base_details: ThemeDetails,
    #[garde(dive)]
    details: ThemeDetails,
}

fn create_week_taken_error(week_start: NaiveDate) -> ApiError {
    ApiError::new(ErrorCode::WeekTaken, format!("week_start {week_start} already has a theme"))
}

/// Create an empty theme in a free week. A repeated request returns the draft that it created.
#[utoipa::path(
    post, path = "/staff/themes", tag = "authoring",
    request_body = ThemeDetails,
    responses((status = CREATED, body = ThemeDraft))
)]
pub async fn create_theme(
    State(state): State<AppState>,
    _: Trainer,
    ValidJson(details): ValidJson<ThemeDetails>,
) -> ApiResult<(StatusCode, Json<ThemeDraft>)> {
    let mut transaction = state.pool.begin().await?;
    let theme_id = sqlx::query_scalar!(
        "INSERT INTO themes (title, category, week_start) VALUES ($1, $2, $3)
         ON CONFLICT (week_start) DO UPDATE SET title = $1
         WHERE themes.title = $1 AND themes.category = $2 AND themes.published_at IS NULL
         RETURNING id",
        details.title.as_str(),
        details.category as ThemeCategory,
        details.week_start,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| create_week_taken_error(details.week_start))?;
    Ok((StatusCode::CREATED, commit_draft(transaction, theme_id).await?))
}

/// Change a theme's title, category or week, with immediate effect.
#[utoipa::path(
    put, path = "/staff/themes/{id}", tag = "authoring",
    params(("id" = Uuid, Path)),
    request_body = UpdateThemeRequest,
    responses((status = OK, body = ThemeDraft))
)]
pub async fn update_theme(
    State(state): State<AppState>,
    _: Trainer,
    Path(id): Path<Uuid>,
    ValidJson(UpdateThemeRequest { base_details, details }): ValidJson<UpdateThemeRequest>,
) -> ApiResult<Json<ThemeDraft>> {
    let mut transaction = state.pool.begin().await?;
    let theme = lock_draft(&mut transaction, id).await?.theme;
    if !base_details.matches_theme(&theme) && !details.matches_theme(&theme) {
        let message = format!("base_details are not the current details of theme_id {id}");
        return Err(ApiError::new(ErrorCode::EditConflict, message));
    }
    if theme.is_released && details.week_start != theme.week_start {
        let message = format!("theme_id {id} is released, so its week_start is fixed");
        return Err(ApiError::new(ErrorCode::StateConflict, message));
    }

    sqlx::query!(
        "UPDATE themes
         SET title = $2, category = $3, week_start = $4,
             visible_at = CASE WHEN visible_at > now()
                               THEN greatest(now(), $4::date::timestamp AT TIME ZONE $5)
                               ELSE visible_at END
         WHERE id = $1",
        id,
        details.title.as_str(),
        details.category as ThemeCategory,
        details.week_start,
        state.config.time_zone.name(),
    )
    .execute(&mut *transaction)
    .await
    .map_violation(WEEK_CONSTRAINT, create_week_taken_error(details.week_start))?;
    commit_draft(transaction, id).await
}

/// Delete a theme that has never been published.
#[utoipa::path(
    delete, path = "/staff/themes/{id}", tag = "authoring",
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT))
)]
pub async fn delete_theme(
    State(state): State<AppState>,
    _: Trainer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let status = lock_draft(&mut transaction, id).await?.theme.status;
    if status != ThemeStatus::Draft {
        let message = format!("theme_id {id} has status {status:?}; only a draft can be deleted");
        return Err(ApiError::new(ErrorCode::StateConflict, message));
    }
    sqlx::query!("DELETE FROM themes WHERE id = $1", id).execute(&mut *transaction).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
