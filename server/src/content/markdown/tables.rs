//! Converts pipe tables.

use super::inline::convert_inline;

/// Bounds the cell count, which is the row count times the column count of the widest row.
const MAX_COLUMN_COUNT: usize = 20;

/// Returns the line count of the table that starts `lines`, including its header and
/// delimiter rows, or `None` if no table starts there.
pub(super) fn count_table_lines(lines: &[&str]) -> Option<usize> {
    let [header, delimiter, ..] = lines else {
        return None;
    };
    (is_row(header) && is_delimiter_row(delimiter))
        .then(|| lines.iter().take_while(|line| is_row(line)).count())
}

/// GFM drops the cells that exceed the header's width, so every row is padded to the widest.
pub(super) fn convert_table(header_line: &str, body_lines: &[&str]) -> String {
    let header = split_cells(header_line);
    let rows: Vec<Vec<&str>> = body_lines.iter().map(|line| split_cells(line)).collect();
    let column_count = rows.iter().map(Vec::len).fold(header.len(), usize::max);

    let header = convert_row(&header, column_count);
    let delimiter = "|---".repeat(column_count);
    let body: String = rows.iter().map(|row| convert_row(row, column_count)).collect();
    format!("\n{header}{delimiter}|\n{body}\n")
}

fn convert_row(cells: &[&str], column_count: usize) -> String {
    let mut cells: Vec<String> = cells.iter().map(|cell| convert_inline(cell)).collect();
    cells.resize(column_count, String::new());
    format!("| {} |\n", cells.join(" | "))
}

fn is_row(line: &str) -> bool {
    line.contains('|') && split_cells(line).len() <= MAX_COLUMN_COUNT
}

fn is_delimiter_row(line: &str) -> bool {
    is_row(line)
        && split_cells(line).iter().all(|cell| {
            let dashes = cell.trim_matches(':');
            !dashes.is_empty() && dashes.chars().all(|character| character == '-')
        })
}

fn split_cells(line: &str) -> Vec<&str> {
    let line = line.trim();
    let line = line.strip_prefix('|').unwrap_or(line);
    let line = line.strip_suffix('|').unwrap_or(line);
    line.split('|').map(str::trim).collect()
}
