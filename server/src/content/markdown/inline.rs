//! Converts bold text, links, superscripts and subscripts, and escapes everything else.

use url::Url;

/// The punctuation that can precede an opening `**`. After any other visible character, `**`
/// is an exponent (`5**2`) or a footnote mark (`12%**`).
const BOLD_LEADING_PUNCTUATION: &str = "([\"'‘’“«/-–—:<>≤≥=~";

const SCRIPT_MARKERS: [(&str, &str); 2] = [("^{", "sup"), ("_{", "sub")];

/// The CommonMark for a prefix of the input, and the remaining input.
type Conversion<'a> = (String, &'a str);

/// Converts `text`, which is one line or one table cell, to CommonMark.
pub(super) fn convert_inline(text: &str) -> String {
    let mut output = String::new();
    let mut remainder = text;
    while let Some(character) = remainder.chars().next() {
        let previous = text[..text.len() - remainder.len()].chars().next_back();
        let (converted, next_remainder) = convert_bold(remainder, previous)
            .or_else(|| convert_link(remainder))
            .or_else(|| convert_script(remainder))
            .unwrap_or_else(|| {
                let (literal, suffix) = remainder.split_at(character.len_utf8());
                (escape_punctuation(literal), suffix)
            });
        output.push_str(&converted);
        remainder = next_remainder;
    }
    output
}

fn convert_bold(text: &str, previous: Option<char>) -> Option<Conversion<'_>> {
    let body = text.strip_prefix("**")?;
    let starts_word = previous.is_none_or(|character| {
        character.is_whitespace() || BOLD_LEADING_PUNCTUATION.contains(character)
    });
    if !starts_word {
        return None;
    }
    let (content, remainder) = body
        .match_indices("**")
        .map(|(index, marker)| (&body[..index], &body[index + marker.len()..]))
        .find(|(before, after)| !is_exponent(before, after))?;
    let is_padding = |character: char| character.is_whitespace() || character == '*';
    if content.is_empty() || content.starts_with(is_padding) || content.ends_with(is_padding) {
        return None;
    }
    Some((format!("<strong>{}</strong>", convert_inline(content)), remainder))
}

/// Whether the `**` between `before` and `after` is an operator, as in `5**2`.
fn is_exponent(before: &str, after: &str) -> bool {
    !before.ends_with(char::is_whitespace)
        && after.starts_with(|character: char| character.is_ascii_digit())
}

fn convert_link(text: &str) -> Option<Conversion<'_>> {
    let (label, target) = split_enclosed(text.strip_prefix('[')?, '[', ']')?;
    let (address, remainder) = split_enclosed(target.strip_prefix('(')?, '(', ')')?;
    let is_https_url = !address.contains(char::is_whitespace)
        && Url::parse(address).is_ok_and(|url| url.scheme() == "https");
    let has_nested_link = label.contains("](");
    if !is_https_url || has_nested_link {
        return None;
    }
    let link = format!("[{}](<{}>)", convert_inline(label), escape_punctuation(address));
    Some((link, remainder))
}

fn convert_script(text: &str) -> Option<Conversion<'_>> {
    SCRIPT_MARKERS.into_iter().find_map(|(marker, tag)| {
        let (content, remainder) = split_enclosed(text.strip_prefix(marker)?, '{', '}')?;
        let content = escape_punctuation(content);
        Some((format!("<{tag}>{content}</{tag}>"), remainder))
    })
}

/// Splits `text`, which follows an `opening` bracket, around the matching `closing` bracket.
/// Returns `None` if that bracket is missing or the enclosed text is blank.
fn split_enclosed(text: &str, opening: char, closing: char) -> Option<(&str, &str)> {
    let mut depth = 1;
    let (content, remainder) = text.split_once(|character| {
        if character == opening {
            depth += 1;
        } else if character == closing {
            depth -= 1;
        }
        depth == 0
    })?;
    (!content.trim().is_empty()).then_some((content, remainder))
}

fn escape_punctuation(text: &str) -> String {
    let mut output = String::new();
    for character in text.chars() {
        if character.is_ascii_punctuation() {
            output.push('\\');
        }
        output.push(character);
    }
    output
}
