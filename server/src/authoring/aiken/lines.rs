//! Splits pasted text into numbered lines, without mail quoting or invisible characters.

use super::labels::{FieldName, parse_field_label, parse_number_label, parse_option_label};
use super::{ImportError, ImportErrorCause};

/// Includes the vertical tab, which Word uses for a manual line break.
const LINE_TERMINATORS: [char; 7] =
    ['\n', '\r', '\u{b}', '\u{c}', '\u{85}', '\u{2028}', '\u{2029}'];
/// NUL, which PostgreSQL rejects, the byte order mark, zero-width space and directional marks.
const INVISIBLE_CHARACTERS: [char; 5] = ['\0', '\u{feff}', '\u{200b}', '\u{200e}', '\u{200f}'];

pub(super) struct Line {
    number: usize,
    /// Trimmed, and empty for a horizontal rule.
    pub(super) text: String,
}

impl Line {
    pub(super) fn is_blank(&self) -> bool {
        self.text.is_empty()
    }

    pub(super) fn is_option(&self) -> bool {
        parse_option_label(&self.text).is_some()
    }

    pub(super) fn is_first_option(&self) -> bool {
        matches!(parse_option_label(&self.text), Some((0, _)))
    }

    pub(super) fn is_field(&self) -> bool {
        parse_field_label(&self.text).is_some()
    }

    pub(super) fn has_field_name(&self, expected_name: FieldName) -> bool {
        parse_field_label(&self.text).is_some_and(|(name, _)| name == expected_name)
    }

    /// Whether the line holds any text other than a field label.
    pub(super) fn has_value(&self) -> bool {
        !self.is_blank() && !matches!(parse_field_label(&self.text), Some((_, "")))
    }

    pub(super) fn parse_question_number(&self) -> Option<u32> {
        parse_number_label(&self.text).map(|(number, _)| number.into())
    }

    pub(super) fn to_error(&self, cause: ImportErrorCause) -> ImportError {
        ImportError { line_number: self.number, cause }
    }
}

fn normalize_text(text: &str) -> String {
    text.replace(INVISIBLE_CHARACTERS, "").replace("\r\n", "\n")
}

/// Returns the line of `text` that an [`ImportError`] names.
pub fn find_line(text: &str, line_number: usize) -> String {
    let text = normalize_text(text);
    text.split(LINE_TERMINATORS).nth(line_number - 1).unwrap_or_default().trim().to_owned()
}

pub(super) fn read_lines(text: &str) -> Result<Vec<Line>, ImportError> {
    let text = normalize_text(text);
    let mut line_texts: Vec<&str> = text.split(LINE_TERMINATORS).map(str::trim).collect();
    strip_mail_quoting(&mut line_texts);

    let mut lines = Vec::new();
    for (number, text) in (1..).zip(line_texts) {
        let line =
            Line { number, text: if is_horizontal_rule(text) { "" } else { text }.to_owned() };
        if is_quoted_label(text) {
            return Err(line.to_error(ImportErrorCause::InconsistentQuoting));
        }
        lines.push(line);
    }
    Ok(lines)
}

/// Removes only the `>` prefixes that every line has, so `>75 years` keeps its sign.
fn strip_mail_quoting(lines: &mut [&str]) {
    let is_attribution = |line: &str| line.ends_with("wrote:");
    let quote_depth = lines
        .iter()
        .filter(|line| !line.trim_matches(is_quote_character).is_empty())
        .skip_while(|line| is_attribution(line))
        .map(|line| count_quote_prefixes(line))
        .min()
        .unwrap_or(0);
    for line in lines {
        // Only an attribution or a blank line can lack a prefix, and it becomes blank.
        *line = (0..quote_depth)
            .try_fold(*line, |text, _| text.strip_prefix('>').map(str::trim_start))
            .unwrap_or_default();
    }
}

fn count_quote_prefixes(line: &str) -> usize {
    line.chars()
        .take_while(|character| is_quote_character(*character))
        .filter(|character| *character == '>')
        .count()
}

fn is_quote_character(character: char) -> bool {
    character == '>' || character.is_whitespace()
}

fn is_quoted_label(line: &str) -> bool {
    let content = line.trim_start_matches(is_quote_character);
    line.starts_with('>')
        && (parse_field_label(content).is_some() || parse_option_label(content).is_some())
}

fn is_horizontal_rule(line: &str) -> bool {
    line.len() >= 3 && line.chars().all(|character| "-_=*".contains(character))
}

/// Splits `lines` before the first one that matches `predicate`, or at the end.
pub(super) fn split_before(
    lines: &[Line],
    predicate: impl Fn(&Line) -> bool,
) -> (&[Line], &[Line]) {
    lines.split_at(lines.iter().position(predicate).unwrap_or(lines.len()))
}

pub(super) fn trim_blank_lines(lines: &[Line]) -> &[Line] {
    let (_, lines) = split_before(lines, |line| !line.is_blank());
    let blank_count = lines.iter().rev().take_while(|line| line.is_blank()).count();
    &lines[..lines.len() - blank_count]
}

/// Rejects any text after the first blank line in `lines`.
pub(super) fn reject_detached_text(lines: &[Line]) -> Result<(), ImportError> {
    let (_, detached_lines) = split_before(lines, Line::is_blank);
    match trim_blank_lines(detached_lines).first() {
        Some(line) => Err(line.to_error(ImportErrorCause::UnexpectedText)),
        None => Ok(()),
    }
}

/// Joins `first_text` and `following_lines`, with one blank line between paragraphs.
pub(super) fn join_lines(first_text: &str, following_lines: &[Line]) -> String {
    let mut texts = vec![collapse_whitespace(first_text)];
    texts.extend(following_lines.iter().map(|line| collapse_whitespace(&line.text)));
    texts.dedup_by(|text, previous_text| text.is_empty() && previous_text.is_empty());
    texts.join("\n").trim().to_owned()
}

pub fn collapse_whitespace(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}
