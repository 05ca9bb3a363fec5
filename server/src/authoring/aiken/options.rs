//! Parses a question's lettered options.

use super::labels::{get_letter_index, parse_option_label, starts_with_abbreviation};
use super::lines::{
    Line, collapse_whitespace, join_lines, reject_detached_text, split_before, trim_blank_lines,
};
use super::{ImportError, ImportErrorCause, MAX_OPTION_COUNT};

/// Splits `lines`, which start at option A, before the question's first field.
pub(super) fn split_option_lines(lines: &[Line]) -> Result<(&[Line], &[Line]), ImportError> {
    let (option_lines, remainder) = split_before(lines, Line::is_field);
    if let [first_option, following_lines @ ..] = option_lines {
        let (own_lines, next_options) = split_before(following_lines, Line::is_first_option);
        let reaches_next_question = !next_options.is_empty()
            && own_lines.iter().any(Line::is_option)
            && trim_blank_lines(own_lines).last().is_some_and(|line| !line.is_option());
        if remainder.is_empty() || reaches_next_question {
            return Err(first_option.to_error(ImportErrorCause::MissingAnswer));
        }
    }
    Ok((option_lines, remainder))
}

/// Returns the text of each option in `lines`, with wrapped lines joined by a space.
pub(super) fn parse_options(lines: &[Line]) -> Result<Vec<String>, ImportError> {
    let mut option_texts = Vec::new();
    for (line_index, line) in lines.iter().enumerate() {
        let Some((option_index, first_text)) = parse_option_label(&line.text) else {
            continue;
        };
        if option_index != option_texts.len() {
            return Err(line.to_error(ImportErrorCause::OptionOutOfSequence));
        }
        if option_index == MAX_OPTION_COUNT {
            return Err(line.to_error(ImportErrorCause::TooManyOptions));
        }
        let (continuation_lines, _) = split_before(&lines[line_index + 1..], Line::is_option);
        validate_continuation(continuation_lines, option_index + 1)?;
        let text = collapse_whitespace(&join_lines(first_text, continuation_lines));
        if text.is_empty() {
            return Err(line.to_error(ImportErrorCause::EmptyOption));
        }
        option_texts.push(text);
    }
    match lines.first() {
        Some(line) if option_texts.len() < 2 => Err(line.to_error(ImportErrorCause::TooFewOptions)),
        _ => Ok(option_texts),
    }
}

fn validate_continuation(lines: &[Line], next_option_index: usize) -> Result<(), ImportError> {
    let (wrapped_lines, _) = split_before(lines, Line::is_blank);
    if let Some(line) =
        wrapped_lines.iter().find(|line| starts_with_letter(&line.text, next_option_index))
    {
        return Err(line.to_error(ImportErrorCause::AmbiguousOption));
    }
    reject_detached_text(lines)
}

/// Whether the first word of `text` is the letter at `letter_index`, as in `D deficiency`.
fn starts_with_letter(text: &str, letter_index: usize) -> bool {
    let mut characters = text.chars().skip_while(|character| !character.is_alphanumeric());
    characters.next().and_then(get_letter_index) == Some(letter_index)
        && !characters.next().is_some_and(char::is_alphanumeric)
        && !starts_with_abbreviation(text.trim_start_matches('('))
}
