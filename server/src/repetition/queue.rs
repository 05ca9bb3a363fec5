//! The questions that are due.

use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::access::{ActiveSubscriber, ApprovedUser},
    badge_count::MAX_BADGE_COUNT,
    content::{
        model::QuizKind,
        questions::{QuestionPrompt, load_questions_by_id},
    },
    error::ApiResult,
    state::AppState,
};

const BATCH_SIZE: i64 = 10;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RepetitionSummary {
    /// Capped at 100.
    due_count: i64,
    /// How many of those are due because their answer changed.
    changed_count: i64,
}

#[derive(Serialize, ToSchema)]
pub struct RepetitionBatch {
    items: Vec<RepetitionQuestion>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RepetitionQuestion {
    quiz_id: Uuid,
    quiz_kind: QuizKind,
    theme_title: String,
    question: QuestionPrompt,
    /// Whether the answer changed after the caller last answered the question.
    answer_changed: bool,
}

/// Count the caller's due questions. It needs no subscription.
#[utoipa::path(
    get, path = "/repetition", tag = "repetition",
    responses((status = OK, body = RepetitionSummary))
)]
pub async fn get_repetition_summary(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
) -> ApiResult<Json<RepetitionSummary>> {
    let summary = sqlx::query_as!(
        RepetitionSummary,
        r#"SELECT count(*) AS "due_count!",
                  count(*) FILTER (WHERE interval_days = 0) AS "changed_count!"
           FROM (SELECT interval_days FROM repetition_queue WHERE user_id = $1 AND due_at <= now()
                 ORDER BY due_at LIMIT $2) AS due"#,
        user.id,
        MAX_BADGE_COUNT,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(summary))
}

/// Get up to 10 due questions: changed answers first, then the longest overdue.
#[utoipa::path(
    get, path = "/repetition/batch", tag = "repetition",
    responses((status = OK, body = RepetitionBatch))
)]
pub async fn get_repetition_batch(
    State(state): State<AppState>,
    ActiveSubscriber(user): ActiveSubscriber,
) -> ApiResult<Json<RepetitionBatch>> {
    let mut connection = state.pool.acquire().await?;
    let rows = sqlx::query!(
        r#"SELECT quiz_id AS "quiz_id!", quiz_kind AS "quiz_kind!: QuizKind",
                  theme_title AS "theme_title!", question_id AS "question_id!",
                  interval_days = 0 AS "answer_changed!"
           FROM repetition_queue WHERE user_id = $1 AND due_at <= now()
           ORDER BY due_at, question_id LIMIT $2"#,
        user.id,
        BATCH_SIZE,
    )
    .fetch_all(&mut *connection)
    .await?;

    let question_ids: Vec<Uuid> = rows.iter().map(|row| row.question_id).collect();
    let questions = load_questions_by_id(&mut connection, &question_ids).await?;
    let items = rows.into_iter().zip(&questions).map(|(row, question)| RepetitionQuestion {
        quiz_id: row.quiz_id,
        quiz_kind: row.quiz_kind,
        theme_title: row.theme_title,
        question: question.into(),
        answer_changed: row.answer_changed,
    });
    Ok(Json(RepetitionBatch { items: items.collect() }))
}
