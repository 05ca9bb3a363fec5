//! Parses the `ANSWER`, `EXPLANATION` and `POINTS` fields, which may come in any order.

use std::ops::RangeInclusive;

use super::labels::{FieldName, get_letter_index, parse_field_label, parse_option_label};
use super::lines::{Line, collapse_whitespace, join_lines, split_before, trim_blank_lines};
use super::{ImportError, ImportErrorCause, MAX_POINTS};

const DEFAULT_POINTS: i32 = 1;
const POINTS_RANGE: RangeInclusive<i32> = 1..=MAX_POINTS;

pub(super) struct Fields {
    /// Empty when there is no `ANSWER` field.
    pub(super) correct_indexes: Vec<usize>,
    pub(super) explanation: String,
    pub(super) points: i32,
}

pub(super) fn parse_fields(lines: &[Line], option_texts: &[String]) -> Result<Fields, ImportError> {
    let mut fields =
        Fields { correct_indexes: Vec::new(), explanation: String::new(), points: DEFAULT_POINTS };
    let mut parsed_names = Vec::new();
    for (line_index, line) in lines.iter().enumerate() {
        let Some((name, value)) = parse_field_label(&line.text) else {
            continue;
        };
        if parsed_names.contains(&name) {
            return Err(line.to_error(ImportErrorCause::DuplicateField));
        }
        parsed_names.push(name);

        let (continuation_lines, _) = split_before(&lines[line_index + 1..], Line::is_field);
        let to_error = |cause| line.to_error(cause);
        match name {
            FieldName::Answer => {
                fields.correct_indexes = parse_answer(value, option_texts).map_err(to_error)?
            }
            FieldName::Explanation => fields.explanation = join_lines(value, continuation_lines),
            FieldName::Points => fields.points = parse_points(value).map_err(to_error)?,
        }
        if name != FieldName::Explanation
            && let Some(text_line) = trim_blank_lines(continuation_lines).first()
        {
            return Err(text_line.to_error(ImportErrorCause::UnexpectedText));
        }
    }
    Ok(fields)
}

fn parse_answer(value: &str, option_texts: &[String]) -> Result<Vec<usize>, ImportErrorCause> {
    // The value may repeat the whole option, as in `B. Apixaban`.
    if let Some((index, text)) = parse_option_label(value)
        && option_texts.get(index) == Some(&collapse_whitespace(text))
    {
        return Ok(vec![index]);
    }

    let tokens = value
        .split(|character: char| character.is_whitespace() || ",;&+".contains(character))
        .filter(|token| !token.is_empty() && !token.eq_ignore_ascii_case("and"));
    let mut indexes = Vec::new();
    for token in tokens {
        let letter = token.trim_matches(['(', ')', '.']).parse::<char>().ok();
        let index = letter
            .and_then(get_letter_index)
            .filter(|index| !indexes.contains(index))
            .ok_or(ImportErrorCause::InvalidAnswer)?;
        indexes.push(index);
    }
    match indexes.iter().max() {
        None => Err(ImportErrorCause::InvalidAnswer),
        Some(index) if *index >= option_texts.len() => Err(ImportErrorCause::AnswerOutOfRange),
        Some(_) => Ok(indexes),
    }
}

fn parse_points(value: &str) -> Result<i32, ImportErrorCause> {
    value
        .parse()
        .ok()
        .filter(|points| POINTS_RANGE.contains(points))
        .ok_or(ImportErrorCause::InvalidPoints)
}
