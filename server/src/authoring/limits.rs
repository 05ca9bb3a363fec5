//! Size limits of what trainers write. A draft may be incomplete, so its texts may be empty.

use serde::Serialize;
use utoipa::ToSchema;

use crate::define_text;

pub const MAX_QUESTION_COUNT: usize = 30;
pub const MAX_OPTION_COUNT: usize = 10;
pub const MAX_BIB_ENTRY_COUNT: usize = 30;
pub const MAX_POINTS: i32 = 100;
pub const MAX_STEM_LENGTH: usize = 1000;
pub const MAX_OPTION_LENGTH: usize = 300;
pub const MAX_EXPLANATION_LENGTH: usize = 2000;

define_text!(ThemeTitle, 2..=80);
define_text!(ChangeNote, 5..=300);
define_text!(QuestionStem, 0..=MAX_STEM_LENGTH);
define_text!(OptionText, 0..=MAX_OPTION_LENGTH);
define_text!(QuestionExplanation, 0..=MAX_EXPLANATION_LENGTH);
define_text!(BibCitation, 0..=500);
define_text!(BibSourceLabel, 0..=100);
define_text!(BibUrl, 0..=1000);
define_text!(
    /// The limit also bounds the rendering time, which is quadratic in unclosed brackets.
    SheetMarkdown,
    0..=20_000
);

/// The limits that are not text lengths, for the editor's controls.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DraftLimits {
    max_question_count: usize,
    max_option_count: usize,
    max_bib_entry_count: usize,
    max_points: i32,
}

pub const DRAFT_LIMITS: DraftLimits = DraftLimits {
    max_question_count: MAX_QUESTION_COUNT,
    max_option_count: MAX_OPTION_COUNT,
    max_bib_entry_count: MAX_BIB_ENTRY_COUNT,
    max_points: MAX_POINTS,
};
