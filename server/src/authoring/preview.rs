//! Scores and renders the content in a request as it would be for a learner. Nothing is stored.

use anyhow::Context;
use axum::Json;
use garde::Validate;
use serde::{Deserialize, Serialize};
use tokio::task::spawn_blocking;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{contents::QuizDraft, limits::SheetMarkdown};
use crate::{
    attempts::{
        feedback::{Feedback, grade_selection, normalize_selection},
        scoring::calculate_score,
    },
    auth::access::Trainer,
    content::{markdown::render_markdown, questions::Question},
    error::{ApiError, ApiResult},
    http::extract::ValidJson,
};

#[derive(Deserialize, Validate, ToSchema)]
pub struct AnswerPreviewRequest {
    #[garde(dive)]
    content: QuizDraft,
    /// The selected option keys of each question up to the one to grade; none for a skipped one.
    #[garde(skip)]
    selections: Vec<Vec<Uuid>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AnswerPreview {
    feedback: Feedback,
    running_score: i32,
    score_gain: i32,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SheetPreviewRequest {
    #[garde(dive)]
    body_markdown: SheetMarkdown,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SheetPreview {
    body_html: String,
}

/// Grade the last of `selections` against a draft quiz.
#[utoipa::path(
    post, path = "/staff/previews/answer", tag = "authoring",
    request_body = AnswerPreviewRequest,
    responses((status = OK, body = AnswerPreview))
)]
pub async fn preview_answer(
    _: Trainer,
    ValidJson(AnswerPreviewRequest { content, selections }): ValidJson<AnswerPreviewRequest>,
) -> ApiResult<Json<AnswerPreview>> {
    let questions: Vec<Question> = content.questions.iter().map(Question::from).collect();
    if !(1..=questions.len()).contains(&selections.len()) {
        let message = format!("length must be from 1 to the question count {}", questions.len());
        return Err(ApiError::invalid_field("selections", message));
    }
    let question_index = selections.len() - 1;
    let question = &questions[question_index];
    let selection = normalize_selection(question, &selections[question_index])?;

    let running_score = calculate_draft_score(&questions, &selections);
    let previous_score = calculate_draft_score(&questions, &selections[..question_index]);
    Ok(Json(AnswerPreview {
        feedback: grade_selection(question, &selection),
        running_score,
        score_gain: running_score - previous_score,
    }))
}

fn calculate_draft_score(questions: &[Question], selections: &[Vec<Uuid>]) -> i32 {
    // Unlike a published quiz, a draft can have a total of zero points to divide by.
    if questions.iter().all(|question| question.points == 0) {
        return 0;
    }
    calculate_score(questions, questions.iter().zip(selections.iter().map(Vec::as_slice)))
}

/// Render a draft sheet's Markdown.
#[utoipa::path(
    post, path = "/staff/previews/sheet", tag = "authoring",
    request_body = SheetPreviewRequest,
    responses((status = OK, body = SheetPreview))
)]
pub async fn preview_sheet(
    _: Trainer,
    ValidJson(request): ValidJson<SheetPreviewRequest>,
) -> ApiResult<Json<SheetPreview>> {
    let rendered = spawn_blocking(move || render_markdown(request.body_markdown.as_str()))
        .await
        .context("Markdown rendering task failed")?;
    Ok(Json(SheetPreview { body_html: rendered.html }))
}
