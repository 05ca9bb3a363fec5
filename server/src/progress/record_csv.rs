//! The learning record as a CSV file for Excel.

use chrono::NaiveDate;
use csv::{Terminator, WriterBuilder};

use crate::{attempts::scoring::is_validated, content::model::QuizKind};

/// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK: &str = "\u{feff}";
const FORMULA_PREFIXES: [char; 8] = ['=', '+', '-', '@', '＝', '＋', '－', '＠'];
/// A spreadsheet whose list separator is not a comma starts a new cell after these.
const CELL_SEPARATORS: [char; 4] = [';', '\t', '\r', '\n'];

pub struct RecordRow {
    pub date: NaiveDate,
    pub theme_title: String,
    pub quiz_kind: QuizKind,
    pub best_score: i32,
}

pub fn write_record_csv(rows: &[RecordRow]) -> anyhow::Result<String> {
    let mut writer =
        WriterBuilder::new().terminator(Terminator::CRLF).from_writer(Vec::from(BYTE_ORDER_MARK));
    writer.write_record(["Date", "Theme", "Quiz", "Best score", "Validated"])?;
    for row in rows {
        let quiz_name = match row.quiz_kind {
            QuizKind::Synthesis => "Synthesis",
            QuizKind::Practical => "Practical",
        };
        let validated = if is_validated(row.best_score) { "Yes" } else { "No" };
        let theme_title = escape_formulas(&row.theme_title);
        writer.serialize((row.date, theme_title, quiz_name, row.best_score, validated))?;
    }
    Ok(String::from_utf8(writer.into_inner()?)?)
}

/// Inserts an apostrophe before each part of `text` that a spreadsheet could read as a formula.
fn escape_formulas(text: &str) -> String {
    let mut output = String::new();
    for part in text.split_inclusive(CELL_SEPARATORS) {
        if part.trim_start_matches([' ', '"']).starts_with(FORMULA_PREFIXES) {
            output.push('\'');
        }
        output.push_str(part);
    }
    output
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn leading_formula_is_escaped() {
        for text in ["=1+1", "+1", "-1", "@SUM(A1)", " =1+1", "＝1+1"] {
            assert_eq!(escape_formulas(text), format!("'{text}"));
        }
    }

    #[test]
    fn formula_after_another_locales_separator_is_escaped() {
        assert_eq!(escape_formulas("Statins;=1+1\t@A1"), "Statins;'=1+1\t'@A1");
    }

    #[test]
    fn clinical_text_is_unchanged() {
        let text = "β-blockers; Na+ ≥ 135 mmol/L, CrCl <30";
        assert_eq!(escape_formulas(text), text);
    }
}
