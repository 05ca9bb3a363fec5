//! Finds where each stem starts. A stem has no label, so question numbers and blank lines
//! separate it from a title or from the previous explanation.

use super::labels::{FieldName, parse_number_label};
use super::lines::{Line, join_lines, reject_detached_text, split_before, trim_blank_lines};
use super::{ImportError, ImportErrorCause};

/// Words that identify a title above unnumbered questions.
const TITLE_KEYWORDS: [&str; 4] = ["quiz", "mcq", "mcqs", "title"];
/// A line of this length may have been wrapped by a mail client.
const MIN_WRAPPED_LINE_LENGTH: usize = 60;

/// Returns the text of `lines` without the question number.
pub(super) fn parse_stem(lines: &[Line]) -> String {
    let [first_line, following_lines @ ..] = lines else {
        return String::new();
    };
    let next_number = following_lines.iter().find_map(Line::parse_question_number);
    let first_text = match parse_number_label(&first_line.text) {
        // Consecutive numbers are a list of statements, which keeps its numbers.
        Some((number, text)) if next_number != Some(u32::from(number) + 1) => text,
        _ => &first_line.text,
    };
    join_lines(first_text, following_lines)
}

/// Returns the first stem from `lines`, which are all the lines before the first option.
pub(super) fn find_first_stem(lines: &[Line], has_options: bool) -> Result<&[Line], ImportError> {
    let lines = trim_blank_lines(lines);
    match lines.first() {
        None if !has_options => {
            Err(ImportError { line_number: 1, cause: ImportErrorCause::NoQuestions })
        }
        Some(line) if !has_options || lines.iter().any(Line::is_field) => {
            Err(line.to_error(ImportErrorCause::TooFewOptions))
        }
        _ => strip_title(lines),
    }
}

fn strip_title(mut lines: &[Line]) -> Result<&[Line], ImportError> {
    if let [title, separator, remainder @ ..] = lines
        && separator.is_blank()
        && is_explicit_title(title)
    {
        lines = trim_blank_lines(remainder);
    }
    let Some(first_line) = lines.first().filter(|line| line.parse_question_number().is_none())
    else {
        return Ok(lines);
    };
    let ambiguity_error = first_line.to_error(ImportErrorCause::AmbiguousTitle);

    if let Some(stem_index) = find_numbered_stem(lines, 1) {
        let (title_lines, stem_lines) = lines.split_at(stem_index);
        let is_wrapped = title_lines
            .last()
            .is_some_and(|line| line.text.chars().count() >= MIN_WRAPPED_LINE_LENGTH);
        if is_wrapped || title_lines.iter().any(may_describe_case) {
            return Err(ambiguity_error);
        }
        return Ok(stem_lines);
    }
    let (first_paragraph, remainder) = split_before(lines, Line::is_blank);
    if remainder.is_empty() || first_paragraph.iter().any(ends_sentence) {
        Ok(lines)
    } else {
        Err(ambiguity_error)
    }
}

/// A sentence, or a line with a number such as an age or a dose, is never discarded as a title.
fn may_describe_case(line: &Line) -> bool {
    let mut words = line.text.split(|character: char| !character.is_alphanumeric());
    let has_number = words.any(|word| word.starts_with(char::is_numeric));
    ends_sentence(line) || (has_number && !is_explicit_title(line))
}

fn is_explicit_title(line: &Line) -> bool {
    let text = line.text.to_lowercase();
    let mut words = text.split(|character: char| !character.is_alphabetic());
    words.any(|word| TITLE_KEYWORDS.contains(&word)) && !ends_sentence(line)
}

fn ends_sentence(line: &Line) -> bool {
    line.text.ends_with(['.', '?', '!'])
}

/// Splits `lines`, which lie between two option lists, into the fields of the question
/// numbered `previous_number` and the stem of the next.
pub(super) fn split_before_stem(
    lines: &[Line],
    previous_number: Option<u32>,
) -> Result<(&[Line], &[Line]), ImportError> {
    let lines = trim_blank_lines(lines);
    let (field_lines, text_lines) = split_after_last_field(lines);
    let numbered_index = previous_number.and_then(|number| {
        let label_index = lines.iter().rposition(Line::is_field)?;
        Some(label_index + find_numbered_stem(&lines[label_index..], number + 1)?)
    });
    if let Some(stem_index) = numbered_index {
        reject_section_heading(&lines[..stem_index])?;
        return Ok(lines.split_at(stem_index));
    }
    let Some(first_text_line) = trim_blank_lines(text_lines).first() else {
        return Ok((lines, &[]));
    };
    let stem_lines = find_unnumbered_stem(field_lines, text_lines)
        .ok_or(first_text_line.to_error(ImportErrorCause::AmbiguousStemStart))?;
    Ok(lines.split_at(lines.len() - stem_lines.len()))
}

/// Returns the index of the only line numbered `expected_number` outside a numbered list.
fn find_numbered_stem(lines: &[Line], expected_number: u32) -> Option<usize> {
    let numbered_lines: Vec<(usize, u32)> = lines
        .iter()
        .enumerate()
        .filter_map(|(index, line)| Some((index, line.parse_question_number()?)))
        .collect();
    let mut candidates = numbered_lines
        .chunk_by(|(_, number), (_, next_number)| number + 1 == *next_number)
        .filter_map(|sequence| match sequence {
            [(index, number)] if *number == expected_number => Some(*index),
            _ => None,
        });
    candidates.next().filter(|_| candidates.next().is_none())
}

/// Returns the suffix of `text_lines` that is the stem, if the blank lines allow only one.
fn find_unnumbered_stem<'a>(field_lines: &[Line], text_lines: &'a [Line]) -> Option<&'a [Line]> {
    let last_field = field_lines.iter().rfind(|line| line.is_field())?;
    let follows_explanation = last_field.has_field_name(FieldName::Explanation);
    let (attached_lines, remainder) = split_before(text_lines, Line::is_blank);
    let detached_lines = trim_blank_lines(remainder);
    if detached_lines.is_empty() {
        let is_only_line = attached_lines.len() == 1 && last_field.has_value();
        return (!follows_explanation || is_only_line).then_some(attached_lines);
    }
    let is_one_paragraph = !detached_lines.iter().any(Line::is_blank);
    (is_one_paragraph && (follows_explanation || attached_lines.is_empty()))
        .then_some(detached_lines)
}

/// Rejects a last paragraph such as `Part 2`, which would otherwise extend the explanation.
fn reject_section_heading(lines: &[Line]) -> Result<(), ImportError> {
    let (_, text_lines) = split_after_last_field(lines);
    let (_, detached_lines) = split_before(text_lines, Line::is_blank);
    match trim_blank_lines(detached_lines).rsplit(Line::is_blank).next() {
        Some([line]) if !ends_sentence(line) => {
            Err(line.to_error(ImportErrorCause::UnexpectedText))
        }
        _ => Ok(()),
    }
}

/// Rejects a paragraph after the last question's fields, which may be a mail signature.
pub(super) fn reject_trailing_text(lines: &[Line]) -> Result<(), ImportError> {
    let (_, text_lines) = split_after_last_field(lines);
    reject_detached_text(text_lines)
}

/// Splits `lines` after the line on which the last field's value starts.
fn split_after_last_field(lines: &[Line]) -> (&[Line], &[Line]) {
    let label_index = lines.iter().rposition(Line::is_field).unwrap_or(0);
    let value_index = (label_index..lines.len()).find(|index| lines[*index].has_value());
    lines.split_at(value_index.map_or(lines.len(), |index| index + 1))
}
