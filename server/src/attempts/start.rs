use axum::Json;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{expiry::calculate_idle_cutoff, record::load_attempt, view::Attempt};
use crate::{
    auth::{
        access::{ActiveSubscriber, WithConnection},
        sessions::create_deleted_account_error,
    },
    error::{ApiError, ApiResult, ConstraintResult},
    http::extract::ValidJson,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StartAttemptRequest {
    #[garde(skip)]
    quiz_id: Uuid,
}

/// Start an attempt with shuffled questions, or resume the open one.
#[utoipa::path(
    post, path = "/attempts", tag = "attempts",
    request_body = StartAttemptRequest,
    responses((status = OK, body = Attempt))
)]
pub async fn start_attempt(
    WithConnection(ActiveSubscriber(user), mut connection): WithConnection<ActiveSubscriber>,
    ValidJson(request): ValidJson<StartAttemptRequest>,
) -> ApiResult<Json<Attempt>> {
    sqlx::query!(
        "DELETE FROM attempts
         WHERE user_id = $1 AND quiz_id = $2 AND finished_at IS NULL AND last_activity_at <= $3",
        user.id,
        request.quiz_id,
        calculate_idle_cutoff(),
    )
    .execute(&mut *connection)
    .await?;

    let attempt_id = sqlx::query_scalar!(
        "INSERT INTO attempts (id, user_id, quiz_id, quiz_version_id, question_ids)
         SELECT $1, $2, quizzes.id, current_version_id,
                ARRAY(SELECT id FROM questions WHERE quiz_version_id = current_version_id
                      ORDER BY random())
         FROM quizzes JOIN visible_themes ON visible_themes.id = theme_id
         WHERE quizzes.id = $3
         ON CONFLICT (user_id, quiz_id) WHERE finished_at IS NULL
         DO UPDATE SET last_activity_at = now()
         RETURNING id",
        Uuid::now_v7(),
        user.id,
        request.quiz_id,
    )
    .fetch_optional(&mut *connection)
    .await
    .map_violation("attempts_user_id_fkey", create_deleted_account_error())?
    .ok_or_else(|| ApiError::not_found("quiz_id", request.quiz_id))?;

    Ok(Json(load_attempt(&mut connection, user.id, attempt_id).await?.into()))
}
