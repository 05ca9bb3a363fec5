//! Recognises the label that starts a line: an option letter, a field name or a question number.

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub(super) enum FieldName {
    Answer,
    Explanation,
    Points,
}

const FIELD_KEYWORDS: [(&str, FieldName); 9] = [
    ("answer", FieldName::Answer),
    ("answers", FieldName::Answer),
    ("answer(s)", FieldName::Answer),
    ("correct answer", FieldName::Answer),
    ("correct answers", FieldName::Answer),
    ("explanation", FieldName::Explanation),
    ("rationale", FieldName::Explanation),
    ("point", FieldName::Points),
    ("points", FieldName::Points),
];

/// Common pathogens whose abbreviated genus has the form of an option label.
const SPECIES_NAMES: [&str; 18] = [
    "A. baumannii",
    "A. fumigatus",
    "B. cereus",
    "B. fragilis",
    "B. pertussis",
    "C. albicans",
    "C. auris",
    "C. diff",
    "C. difficile",
    "C. jejuni",
    "C. trachomatis",
    "E. cloacae",
    "E. coli",
    "E. faecalis",
    "E. faecium",
    "H. influenzae",
    "H. pylori",
    "K. pneumoniae",
];

const DASHES: [char; 3] = ['-', '–', '—'];

/// Returns the zero-based index of an ASCII `letter` in either case.
pub(super) fn get_letter_index(letter: char) -> Option<usize> {
    ('A'..='Z').position(|candidate| candidate.eq_ignore_ascii_case(&letter))
}

/// Parses `A. text`, `a) text`, `(a) text`, `A: text`, `A - text` or `A<tab>text` into the
/// option's index and text.
pub(super) fn parse_option_label(line: &str) -> Option<(usize, &str)> {
    let mut characters = line.strip_prefix('(').unwrap_or(line).chars();
    let index = get_letter_index(characters.next()?)?;
    // The first letter over the limit is recognised so that it can be reported.
    if index > super::MAX_OPTION_COUNT
        || starts_with_abbreviation(line)
        || starts_with_species_name(line)
    {
        return None;
    }
    let suffix = characters.as_str();
    let text = suffix
        .strip_prefix(['.', ')'])
        .or_else(|| strip_separator(suffix).filter(|text| text.starts_with(char::is_whitespace)))
        .or_else(|| strip_tab_separator(suffix))?;
    Some((index, text.trim()))
}

/// Whether `line` starts like `b.i.d.` or `e.g.`.
pub(super) fn starts_with_abbreviation(line: &str) -> bool {
    matches!(line.as_bytes(), [_, b'.', letter, b'.', ..] if letter.is_ascii_lowercase())
}

fn starts_with_species_name(line: &str) -> bool {
    let Some((genus, suffix)) = line.split_once('.') else {
        return false;
    };
    let epithet = suffix.trim_start().split(|character: char| !character.is_alphabetic()).next();
    epithet.is_some_and(|epithet| SPECIES_NAMES.contains(&format!("{genus}. {epithet}").as_str()))
}

/// Parses `ANSWER: value`, `Answer - value` or `answer = value` into the field's name and value.
pub(super) fn parse_field_label(line: &str) -> Option<(FieldName, &str)> {
    FIELD_KEYWORDS.into_iter().find_map(|(keyword, name)| {
        let suffix = strip_keyword(line, keyword)?;
        // Without a separator, only a value that cannot be a sentence marks a field.
        let is_bare_value = match keyword {
            "answer" => suffix.starts_with(char::is_whitespace) && suffix.trim().len() == 1,
            "points" => suffix.trim().parse::<f64>().is_ok(),
            "explanation" => suffix.is_empty() && line.starts_with('E'),
            _ => false,
        };
        let value = strip_separator(suffix)
            .or_else(|| strip_tab_separator(suffix))
            .or(is_bare_value.then_some(suffix))?;
        Some((name, value.trim()))
    })
}

/// Parses `1. text`, `1) text`, `(1) text`, `Q1: text` or `Question 1` into the number and text.
pub(super) fn parse_number_label(line: &str) -> Option<(u16, &str)> {
    let after_keyword = strip_keyword(line, "question").or_else(|| strip_keyword(line, "q"));
    let label = after_keyword.or(line.strip_prefix('(')).unwrap_or(line).trim_start();
    let digit_count = label.bytes().take_while(u8::is_ascii_digit).count();
    let (digits, suffix) = label.split_at(digit_count);
    let number = digits.parse().ok()?;

    let text = match suffix.strip_prefix(['.', ')']) {
        // `2.5 mg` is a dose.
        Some(text) if text.starts_with(|character: char| character.is_ascii_digit()) => None,
        Some(text) => Some(text),
        None if after_keyword.is_none() => None,
        None if suffix.is_empty() => Some(suffix),
        None => strip_separator(suffix),
    }?;
    Some((number, text.trim()))
}

fn strip_keyword<'a>(line: &'a str, keyword: &str) -> Option<&'a str> {
    let (prefix, suffix) = line.split_at_checked(keyword.len())?;
    prefix.eq_ignore_ascii_case(keyword).then_some(suffix)
}

/// A dash separates only before white space, which excludes `Point-of-care` and `-1`.
fn strip_separator(text: &str) -> Option<&str> {
    let text = text.trim_start();
    text.strip_prefix([':', '：', '=']).or_else(|| {
        text.strip_prefix(DASHES)
            .filter(|value| value.is_empty() || value.starts_with(char::is_whitespace))
    })
}

/// A tab separates a label from its value only if it is the line's only tab.
fn strip_tab_separator(text: &str) -> Option<&str> {
    text.strip_prefix('\t').filter(|value| !value.contains('\t'))
}
