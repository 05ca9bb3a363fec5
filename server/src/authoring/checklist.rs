//! The rules that unpublished content must meet before it is published.

use std::collections::HashSet;

use num_rational::Rational64;
use serde::Serialize;
use url::Url;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    aiken::collapse_whitespace,
    contents::{BibEntryDraft, QuestionDraft, QuizDraft, SheetDraft},
    parts::{DraftContents, DraftPart, DraftPartStates},
};
use crate::attempts::scoring::calculate_credit;

const MIN_OPTION_COUNT: usize = 2;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ChecklistProblem {
    NotApproved,
    NoQuestions,
    MissingStem,
    TooFewOptions,
    EmptyOption,
    DuplicateOptions,
    NoCorrectOption,
    SeveralCorrectOptions,
    MissingExplanation,
    NoPoints,
    MissingBody,
    NoBibliography,
    MissingCitation,
    MissingSourceLabel,
    InvalidUrl,
    /// Warning: selecting every option earns more than half of the question's points.
    SelectAllRewarded,
    /// Warning only, because letter case can be the point of a question: mIU is not MIU.
    OptionsDifferByCase,
}

#[derive(Serialize, ToSchema)]
pub struct ChecklistItem {
    part: DraftPart,
    /// Index of the question or bibliography entry; null if the problem concerns the whole part.
    #[schema(required)]
    index: Option<usize>,
    problem: ChecklistProblem,
}

#[derive(Default, Serialize, ToSchema)]
pub struct PublishChecklist {
    pub blockers: Vec<ChecklistItem>,
    warnings: Vec<ChecklistItem>,
}

/// A problem, and whether the content has it.
type Check = (ChecklistProblem, bool);

impl PublishChecklist {
    /// Whether nothing but a missing approval blocks `part`.
    pub fn is_part_complete(&self, part: DraftPart) -> bool {
        let mut part_blockers = self.blockers.iter().filter(|item| item.part == part);
        part_blockers.all(|item| item.problem == ChecklistProblem::NotApproved)
    }

    fn add_problems(&mut self, part: DraftPart, index: Option<usize>, checks: &[Check]) {
        use ChecklistProblem::{OptionsDifferByCase, SelectAllRewarded};
        for &(problem, _) in checks.iter().filter(|(_, has_problem)| *has_problem) {
            let items = match problem {
                SelectAllRewarded | OptionsDifferByCase => &mut self.warnings,
                _ => &mut self.blockers,
            };
            items.push(ChecklistItem { part, index, problem });
        }
    }

    fn check_quiz(&mut self, part: DraftPart, quiz: &QuizDraft) {
        self.add_problems(
            part,
            None,
            &[(ChecklistProblem::NoQuestions, quiz.questions.is_empty())],
        );
        for (index, question) in quiz.questions.iter().enumerate() {
            self.add_problems(part, Some(index), &check_question(question));
        }
    }

    fn check_sheet(&mut self, sheet: &SheetDraft) {
        let checks = [
            (ChecklistProblem::MissingBody, sheet.body_markdown.as_str().is_empty()),
            (ChecklistProblem::NoBibliography, sheet.bibliography.is_empty()),
        ];
        self.add_problems(DraftPart::Sheet, None, &checks);
        for (index, entry) in sheet.bibliography.iter().enumerate() {
            self.add_problems(DraftPart::Sheet, Some(index), &check_bib_entry(entry));
        }
    }
}

pub fn build_checklist(contents: &DraftContents, states: &DraftPartStates) -> PublishChecklist {
    let mut checklist = PublishChecklist::default();
    for part in [DraftPart::Synthesis, DraftPart::Practical, DraftPart::Sheet] {
        let state = states.get(part);
        if state.is_published {
            continue;
        }
        match part {
            DraftPart::Synthesis => checklist.check_quiz(part, &contents.synthesis),
            DraftPart::Practical => checklist.check_quiz(part, &contents.practical),
            DraftPart::Sheet => checklist.check_sheet(&contents.sheet),
        }
        let approval_check = (ChecklistProblem::NotApproved, state.approval.is_none());
        checklist.add_problems(part, None, &[approval_check]);
    }
    checklist
}

fn check_question(question: &QuestionDraft) -> Vec<Check> {
    use ChecklistProblem::*;
    let option_count = question.options.len();
    let correct_count = question.options.iter().filter(|option| option.correct).count();
    let texts: Vec<String> = question
        .options
        .iter()
        .map(|option| collapse_whitespace(option.text.as_str()))
        .filter(|text| !text.is_empty())
        .collect();
    let distinct_texts: HashSet<_> = texts.iter().collect();
    let lowercase_texts: HashSet<_> = texts.iter().map(|text| text.to_lowercase()).collect();

    vec![
        (MissingStem, question.stem.as_str().is_empty()),
        (TooFewOptions, option_count < MIN_OPTION_COUNT),
        (EmptyOption, texts.len() < option_count),
        (DuplicateOptions, distinct_texts.len() < texts.len()),
        (NoCorrectOption, correct_count == 0),
        (SeveralCorrectOptions, !question.multiple && correct_count > 1),
        (MissingExplanation, question.explanation.as_str().is_empty()),
        (NoPoints, question.points == 0),
        (SelectAllRewarded, question.multiple && is_select_all_rewarded(question)),
        (OptionsDifferByCase, lowercase_texts.len() < distinct_texts.len()),
    ]
}

fn is_select_all_rewarded(question: &QuestionDraft) -> bool {
    let option_keys: Vec<Uuid> = question.options.iter().map(|option| option.option_key).collect();
    calculate_credit(&question.into(), &option_keys) > Rational64::new(1, 2)
}

fn check_bib_entry(entry: &BibEntryDraft) -> Vec<Check> {
    let url = entry.url.as_str();
    vec![
        (ChecklistProblem::MissingCitation, entry.citation.as_str().is_empty()),
        (ChecklistProblem::MissingSourceLabel, entry.source_label.as_str().is_empty()),
        (ChecklistProblem::InvalidUrl, !url.is_empty() && !is_https_url(url)),
    ]
}

/// Stricter than `Url::parse`, which repairs spaces and missing slashes: `text` is stored as typed.
fn is_https_url(text: &str) -> bool {
    text.starts_with("https://") && !text.contains(char::is_whitespace) && Url::parse(text).is_ok()
}
