//! The opt-in to new-theme notifications.

use axum::{Json, extract::State};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    auth::access::ApprovedUser, error::ApiResult, http::extract::ValidJson, state::AppState,
};

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationSettings {
    /// Whether the account is notified of each new theme. False until the user turns it on.
    #[garde(skip)]
    new_themes: bool,
}

/// Get the caller's notification settings.
#[utoipa::path(
    get, path = "/notification-settings", tag = "notifications",
    responses((status = OK, body = NotificationSettings))
)]
pub async fn get_notification_settings(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
) -> ApiResult<Json<NotificationSettings>> {
    let settings = sqlx::query_as!(
        NotificationSettings,
        r#"SELECT EXISTS (SELECT FROM notification_opt_ins WHERE user_id = $1) AS "new_themes!""#,
        user.id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(settings))
}

/// Replace the caller's notification settings.
#[utoipa::path(
    put, path = "/notification-settings", tag = "notifications",
    request_body = NotificationSettings,
    responses((status = OK, body = NotificationSettings))
)]
pub async fn update_notification_settings(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    ValidJson(settings): ValidJson<NotificationSettings>,
) -> ApiResult<Json<NotificationSettings>> {
    let statement = if settings.new_themes {
        sqlx::query!(
            "INSERT INTO notification_opt_ins (user_id)
             SELECT id FROM users WHERE id = $1 FOR KEY SHARE
             ON CONFLICT DO NOTHING",
            user.id,
        )
    } else {
        sqlx::query!("DELETE FROM notification_opt_ins WHERE user_id = $1", user.id)
    };
    statement.execute(&state.pool).await?;
    Ok(Json(settings))
}
