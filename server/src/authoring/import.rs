//! Converts pasted text to draft questions. The app adds them to a quiz with an ordinary save.

use axum::Json;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    aiken::{ImportError, ImportErrorCause, ParsedQuestion, find_line, parse_questions},
    contents::{OptionDraft, QuestionDraft},
};
use crate::{auth::access::Trainer, http::extract::ValidJson};

const MAX_TEXT_LENGTH: usize = 200_000;
const MAX_EXCERPT_LENGTH: usize = 60;

#[derive(Deserialize, Validate, ToSchema)]
pub struct QuestionImportRequest {
    /// Not trimmed, because leading blank lines count in line numbers.
    #[garde(length(chars, max = MAX_TEXT_LENGTH))]
    text: String,
}

#[derive(Serialize, ToSchema)]
pub struct QuestionImport {
    /// Empty if `error` is present.
    questions: Vec<QuestionDraft>,
    #[schema(required)]
    error: Option<QuestionImportError>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuestionImportError {
    /// One-based, counting blank lines.
    line_number: usize,
    line_excerpt: String,
    cause: ImportErrorCause,
}

/// Parse questions in the extended Aiken format. Nothing is stored.
#[utoipa::path(
    post, path = "/staff/question-imports", tag = "authoring",
    request_body = QuestionImportRequest,
    responses((status = OK, body = QuestionImport))
)]
pub async fn parse_question_import(
    _: Trainer,
    ValidJson(request): ValidJson<QuestionImportRequest>,
) -> Json<QuestionImport> {
    let (questions, error) = match parse_questions(&request.text) {
        Ok(questions) => (questions.into_iter().map(assign_keys).collect(), None),
        Err(error) => (Vec::new(), Some(describe_error(&request.text, error))),
    };
    Json(QuestionImport { questions, error })
}

fn describe_error(
    text: &str,
    ImportError { line_number, cause }: ImportError,
) -> QuestionImportError {
    let mut line_excerpt = find_line(text, line_number);
    if let Some((byte_index, _)) = line_excerpt.char_indices().nth(MAX_EXCERPT_LENGTH) {
        line_excerpt.replace_range(byte_index.., "…");
    }
    QuestionImportError { line_number, line_excerpt, cause }
}

fn assign_keys(question: ParsedQuestion) -> QuestionDraft {
    let options = question.options.into_iter().map(|option| OptionDraft {
        option_key: Uuid::new_v4(),
        text: option.text.into(),
        correct: option.correct,
    });
    QuestionDraft {
        question_key: Uuid::new_v4(),
        stem: question.stem.into(),
        multiple: question.multiple,
        options: options.collect(),
        explanation: question.explanation.into(),
        points: question.points,
    }
}
