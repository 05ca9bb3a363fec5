//! Parses questions pasted in the extended Aiken format, described in
//! `docs/content-formats.md`.
//!
//! Each question is located by its option A. The lines between two option lists hold the
//! fields of one question followed by the stem of the next.

mod error;
mod fields;
mod labels;
mod lines;
mod options;
mod stems;

#[cfg(test)]
mod error_tests;
#[cfg(test)]
mod property_tests;
#[cfg(test)]
mod tests;

pub use error::{ImportError, ImportErrorCause};
use labels::FieldName;
use lines::{Line, split_before};
pub(super) use lines::{collapse_whitespace, find_line};

use super::limits::{
    MAX_EXPLANATION_LENGTH, MAX_OPTION_COUNT, MAX_OPTION_LENGTH, MAX_POINTS, MAX_QUESTION_COUNT,
    MAX_STEM_LENGTH,
};

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct ParsedQuestion {
    pub stem: String,
    /// Whether more than one option is correct.
    pub multiple: bool,
    pub options: Vec<ParsedOption>,
    /// Empty when the text has no `EXPLANATION` field.
    pub explanation: String,
    pub points: i32,
}

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct ParsedOption {
    pub text: String,
    pub correct: bool,
}

/// Parses every question in `text`, or returns the first invalid or ambiguous line.
pub fn parse_questions(text: &str) -> Result<Vec<ParsedQuestion>, ImportError> {
    let lines = lines::read_lines(text)?;
    let (leading_lines, mut remainder) = split_before(&lines, Line::is_first_option);
    let mut stem_lines = stems::find_first_stem(leading_lines, !remainder.is_empty())?;

    let mut questions = Vec::new();
    while let Some(first_option) = remainder.first() {
        let first_line = stem_lines.first().unwrap_or(first_option);
        if questions.len() == MAX_QUESTION_COUNT {
            return Err(first_line.to_error(ImportErrorCause::TooManyQuestions));
        }
        let stem = stems::parse_stem(stem_lines);
        if stem.is_empty() {
            return Err(first_line.to_error(ImportErrorCause::MissingStem));
        }

        let (option_lines, following_lines) = options::split_option_lines(remainder)?;
        let option_texts = options::parse_options(option_lines)?;

        let (trailing_lines, next_remainder) = split_before_next_options(following_lines);
        let (field_lines, next_stem_lines) = if next_remainder.is_empty() {
            stems::reject_trailing_text(trailing_lines)?;
            (trailing_lines, next_remainder)
        } else {
            stems::split_before_stem(trailing_lines, first_line.parse_question_number())?
        };
        let fields = fields::parse_fields(field_lines, &option_texts)?;
        if fields.correct_indexes.is_empty() {
            return Err(first_option.to_error(ImportErrorCause::MissingAnswer));
        }

        let question = build_question(stem, option_texts, fields);
        check_text_lengths(&question).map_err(|cause| first_line.to_error(cause))?;
        questions.push(question);
        (stem_lines, remainder) = (next_stem_lines, next_remainder);
    }
    Ok(questions)
}

/// Splits `lines` before the next question's option A. A lettered list that directly follows
/// the `EXPLANATION` line and has no `ANSWER` of its own is part of that explanation.
fn split_before_next_options(lines: &[Line]) -> (&[Line], &[Line]) {
    let (before, after) = split_before(lines, Line::is_first_option);
    let previous_line = before.iter().rfind(|line| !line.is_blank());
    if previous_line.is_some_and(|line| line.has_field_name(FieldName::Explanation))
        && let [_, following_lines @ ..] = after
    {
        let (list_lines, remainder) = split_before(following_lines, Line::is_first_option);
        if !list_lines.iter().any(|line| line.has_field_name(FieldName::Answer)) {
            return lines.split_at(lines.len() - remainder.len());
        }
    }
    (before, after)
}

fn check_text_lengths(question: &ParsedQuestion) -> Result<(), ImportErrorCause> {
    let exceeds_length = |text: &str, max_length| text.chars().count() > max_length;
    if exceeds_length(&question.stem, MAX_STEM_LENGTH) {
        Err(ImportErrorCause::StemTooLong)
    } else if question.options.iter().any(|option| exceeds_length(&option.text, MAX_OPTION_LENGTH))
    {
        Err(ImportErrorCause::OptionTooLong)
    } else if exceeds_length(&question.explanation, MAX_EXPLANATION_LENGTH) {
        Err(ImportErrorCause::ExplanationTooLong)
    } else {
        Ok(())
    }
}

fn build_question(
    stem: String,
    option_texts: Vec<String>,
    fields: fields::Fields,
) -> ParsedQuestion {
    let options = option_texts
        .into_iter()
        .enumerate()
        .map(|(index, text)| ParsedOption {
            text,
            correct: fields.correct_indexes.contains(&index),
        })
        .collect();
    ParsedQuestion {
        stem,
        multiple: fields.correct_indexes.len() > 1,
        options,
        explanation: fields.explanation,
        points: fields.points,
    }
}
