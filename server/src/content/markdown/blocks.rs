//! Converts the dialect's block structure to CommonMark.

use super::inline::convert_inline;
use super::lists::ListStack;
use super::tables::{convert_table, count_table_lines};

const CALLOUT_MARKERS: [(&str, &str); 2] = [("[!WARNING]", "warning"), ("[!NOTE]", "note")];

pub(super) fn convert_document(source: &str) -> String {
    // PostgreSQL rejects NUL, and a byte order mark would hide the markup that follows it.
    let source = source
        .replace(['\0', '\u{feff}'], "")
        .replace("\r\n", "\n")
        .replace(['\r', '\u{b}', '\u{c}', '\u{2028}', '\u{2029}'], "\n");
    let lines: Vec<&str> = source.lines().collect();
    lines
        .chunk_by(|_, next_line| parse_callout_header(next_line).is_none())
        .map(convert_section)
        .collect()
}

/// Converts `lines`, of which only the first can be a callout header.
fn convert_section(lines: &[&str]) -> String {
    let Some((class, header_text)) = lines.first().and_then(|line| parse_callout_header(line))
    else {
        return convert_blocks(lines);
    };
    let mut callout_lines = vec![header_text];
    callout_lines.extend(lines[1..].iter().map_while(|line| strip_callout_prefix(line)));
    format!(
        "\n<aside class=\"{class}\">\n\n{}\n</aside>\n\n{}",
        convert_blocks(&callout_lines),
        convert_blocks(&lines[callout_lines.len()..]),
    )
}

/// Returns the callout's CSS class and the text that follows the marker on `line`.
fn parse_callout_header(line: &str) -> Option<(&'static str, &str)> {
    let content = line.trim_start().strip_prefix('>')?.trim_start();
    CALLOUT_MARKERS.into_iter().find_map(|(marker, class)| {
        let (prefix, text) = content.split_at_checked(marker.len())?;
        prefix.eq_ignore_ascii_case(marker).then_some((class, text))
    })
}

/// The prefix is `>` followed by white space. In `>75 years` the sign is part of the text.
fn strip_callout_prefix(line: &str) -> Option<&str> {
    let line = line.trim();
    match line.strip_prefix('>')? {
        "" => Some(""),
        content => Some(content.strip_prefix(char::is_whitespace).unwrap_or(line)),
    }
}

fn convert_blocks(mut lines: &[&str]) -> String {
    let mut output = String::new();
    let mut list_stack = ListStack::default();
    while let Some(line) = lines.first() {
        if let Some(line_count) = count_table_lines(lines) {
            list_stack.clear();
            output.push_str(&convert_table(line, &lines[2..line_count]));
            lines = &lines[line_count..];
            continue;
        }
        if let Some(heading) = convert_heading(line) {
            list_stack.clear();
            output.push_str(&heading);
        } else if !line.trim().is_empty() {
            output.push_str(&list_stack.convert_line(line));
        }
        output.push('\n');
        lines = &lines[1..];
    }
    output
}

fn convert_heading(line: &str) -> Option<String> {
    let (marker, text) = line.trim().split_once(char::is_whitespace)?;
    let marker = match marker {
        // The sheet's title is the only level 1 heading.
        "#" | "##" => "##",
        "###" => "###",
        _ => return None,
    };
    Some(format!("{marker} {}", convert_inline(text.trim_start())))
}
