//! Extracts the text that is indexed for search and quoted in excerpts.

use pulldown_cmark::{Event, Tag, TagEnd};

const BASELINE_CHARACTERS: &str = "0123456789+-−";
const SUPERSCRIPT_CHARACTERS: &str = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻";

pub(super) fn extract_plain_text(events: &[Event]) -> String {
    let mut output = String::new();
    // The next item number of each open list; `None` for a bulleted list.
    let mut item_numbers: Vec<Option<u64>> = Vec::new();
    let mut is_superscript = false;
    for event in events {
        match event {
            Event::Text(text) if is_superscript => output.push_str(&format_superscript(text)),
            Event::Text(text) => output.push_str(text),
            Event::InlineHtml(tag) => is_superscript = tag.as_ref() == "<sup>",
            Event::Start(Tag::List(first_number)) => item_numbers.push(*first_number),
            Event::End(TagEnd::List(_)) => {
                item_numbers.pop();
            }
            Event::Start(Tag::Item) => {
                output.push('\n');
                if let Some(Some(number)) = item_numbers.last_mut() {
                    output.push_str(&format!("{number}. "));
                    *number += 1;
                }
            }
            Event::End(TagEnd::Link) => {}
            Event::End(TagEnd::TableCell) => output.push(' '),
            Event::End(_) | Event::SoftBreak => output.push('\n'),
            _ => {}
        }
    }
    let lines: Vec<&str> = output.lines().map(str::trim).filter(|line| !line.is_empty()).collect();
    lines.join("\n")
}

/// Keeps `text` distinct from its base, so that `10^{9}` is never quoted as `109`.
fn format_superscript(text: &str) -> String {
    text.chars()
        .map(find_superscript_character)
        .collect::<Option<String>>()
        .unwrap_or_else(|| format!("^({text})"))
}

fn find_superscript_character(character: char) -> Option<char> {
    let index = BASELINE_CHARACTERS.chars().position(|baseline| baseline == character)?;
    SUPERSCRIPT_CHARACTERS.chars().nth(index)
}
