use axum::{Json, extract::State};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    answer_log::AnswerLog,
    expiry::calculate_idle_cutoff,
    record::{AttemptRecord, load_attempt},
    view::Attempt,
};
use crate::{
    auth::{access::ActiveSubscriber, sessions::create_deleted_account_error},
    content::{model::QuizKind, questions::load_quiz_questions},
    error::{ApiError, ApiResult, ConstraintResult},
    http::extract::ValidJson,
    state::AppState,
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
    State(state): State<AppState>,
    ActiveSubscriber(user): ActiveSubscriber,
    ValidJson(request): ValidJson<StartAttemptRequest>,
) -> ApiResult<Json<Attempt>> {
    let quiz_id = request.quiz_id;
    let mut connection = state.quiz_connections.acquire().await?;
    // Repeats when the open attempt was idle, or was finished between the statements.
    let attempt = loop {
        if let Some(attempt) = create_attempt(&mut connection, user.id, quiz_id).await? {
            break attempt;
        }
        if let Some(id) = resume_or_discard_attempt(&mut connection, user.id, quiz_id).await? {
            break load_attempt(&mut connection, user.id, id).await?;
        }
    };
    state.quiz_connections.release(connection);
    Ok(Json(attempt.into()))
}

/// Returns `None` if the user already has an open attempt at the quiz.
async fn create_attempt(
    connection: &mut PgConnection,
    user_id: Uuid,
    quiz_id: Uuid,
) -> ApiResult<Option<AttemptRecord>> {
    let id = Uuid::now_v7();
    let row = sqlx::query!(
        r#"WITH quiz AS (
               SELECT current_version_id, kind, theme_id, title
               FROM quizzes JOIN visible_themes ON visible_themes.id = theme_id
               WHERE quizzes.id = $3
           ), attempt AS (
               INSERT INTO attempts (id, user_id, quiz_id, quiz_version_id, question_ids)
               SELECT $1, $2, $3, current_version_id,
                      ARRAY(SELECT id FROM questions WHERE quiz_version_id = current_version_id
                            ORDER BY random())
               FROM quiz
               ON CONFLICT (user_id, quiz_id) WHERE finished_at IS NULL DO NOTHING
               RETURNING question_ids
           )
           SELECT current_version_id, kind AS "kind: QuizKind", theme_id, title AS "title!",
                  (SELECT question_ids FROM attempt)
           FROM quiz"#,
        id,
        user_id,
        quiz_id,
    )
    .fetch_optional(&mut *connection)
    .await
    .map_violation("attempts_user_id_fkey", create_deleted_account_error())?
    .ok_or_else(|| ApiError::not_found("quiz_id", quiz_id))?;
    let Some(question_ids) = row.question_ids else { return Ok(None) };

    let questions = load_quiz_questions(connection, question_ids[0]).await?;
    Ok(Some(AttemptRecord {
        id,
        quiz_id,
        quiz_version_id: row.current_version_id,
        quiz_kind: row.kind,
        theme_id: row.theme_id,
        theme_title: row.title,
        withdrawn: false,
        question_ids,
        answers: AnswerLog::new(questions, &[], &[]),
        annotations: Vec::new(),
        result: None,
    }))
}

/// Restarts the idle timeout of the open attempt and returns its id, or deletes it if it is idle.
async fn resume_or_discard_attempt(
    connection: &mut PgConnection,
    user_id: Uuid,
    quiz_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "WITH discarded AS (
             DELETE FROM attempts
             WHERE user_id = $1 AND quiz_id = $2 AND finished_at IS NULL AND last_activity_at <= $3
         )
         UPDATE attempts SET last_activity_at = now()
         WHERE user_id = $1 AND quiz_id = $2 AND finished_at IS NULL AND last_activity_at > $3
         RETURNING id",
        user_id,
        quiz_id,
        calculate_idle_cutoff(),
    )
    .fetch_optional(connection)
    .await
}
