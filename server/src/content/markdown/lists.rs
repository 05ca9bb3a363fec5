//! Converts list items and text lines, whose indentation determines their nesting depth.

use super::inline::convert_inline;

/// CommonMark's idiom for ending a list or paragraph. The sanitiser removes comments.
const BLOCK_SEPARATOR: &str = "<!-- -->";
/// Nests under any marker up to `99. ` and never starts an indented code block.
const OUTPUT_INDENT: &str = "    ";
/// Word copies a bullet as `•`, or as its Symbol font's private-use character, which has no glyph.
const BULLET_MARKERS: [&str; 3] = ["-", "•", "\u{f0b7}"];
const MAX_ITEM_NUMBER: u8 = 99;
const MIN_NESTING_WIDTH: usize = 2;
const TAB_WIDTH: usize = 4;

#[derive(Clone, Copy, PartialEq)]
enum Marker {
    Bullet,
    Number(u8),
}

struct OpenItem {
    indent_width: usize,
    marker: Marker,
}

/// The list items that enclose the current line, outermost first.
#[derive(Default)]
pub(super) struct ListStack {
    items: Vec<OpenItem>,
}

impl ListStack {
    pub(super) fn clear(&mut self) {
        self.items.clear();
    }

    /// Converts a non-blank `line` that is a list item or text, inside or outside a list.
    pub(super) fn convert_line(&mut self, line: &str) -> String {
        let indent_width = measure_indent(line);
        let sibling_marker = self.close_items(indent_width);
        let indent = OUTPUT_INDENT.repeat(self.items.len());

        let (marker, text) = parse_item(line).unzip();
        if let Some(marker) = marker {
            self.items.push(OpenItem { indent_width, marker });
        }
        let (prefix, needs_separator) = match marker {
            Some(Marker::Bullet) => ("- ".to_owned(), false),
            // CommonMark renumbers items, so a number out of sequence starts a new list.
            Some(Marker::Number(number)) => {
                (format!("{number}. "), sibling_marker != Some(Marker::Number(number - 1)))
            }
            // CommonMark would append unindented text to the previous item.
            None => (String::new(), sibling_marker.is_some()),
        };

        let text = convert_inline(text.unwrap_or(line).trim());
        if needs_separator {
            format!("{indent}{BLOCK_SEPARATOR}\n{indent}{prefix}{text}")
        } else {
            format!("{indent}{prefix}{text}")
        }
    }

    /// Closes the items that do not enclose a line at `indent_width`, and returns the marker
    /// of the outermost one.
    fn close_items(&mut self, indent_width: usize) -> Option<Marker> {
        let depth = self
            .items
            .partition_point(|item| item.indent_width + MIN_NESTING_WIDTH <= indent_width);
        self.items.drain(depth..).next().map(|item| item.marker)
    }
}

fn measure_indent(line: &str) -> usize {
    line.chars()
        .take_while(|character| character.is_whitespace())
        .map(|character| if character == '\t' { TAB_WIDTH } else { 1 })
        .sum()
}

fn parse_item(line: &str) -> Option<(Marker, &str)> {
    let (marker, text) = line.trim().split_once(char::is_whitespace)?;
    if BULLET_MARKERS.contains(&marker) {
        return Some((Marker::Bullet, text));
    }
    let number: u8 = marker.strip_suffix('.')?.parse().ok()?;
    // `05.` and `+5.` also parse, but a list would display them as `5.`.
    let is_item = marker == format!("{number}.") && (1..=MAX_ITEM_NUMBER).contains(&number);
    is_item.then_some((Marker::Number(number), text))
}
