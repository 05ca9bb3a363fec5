//! The editable content of quizzes and sheets, and its conversion to the published types.

use std::collections::HashSet;

use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::limits::{
    BibCitation, BibSourceLabel, BibUrl, MAX_BIB_ENTRY_COUNT, MAX_OPTION_COUNT, MAX_POINTS,
    MAX_QUESTION_COUNT, OptionText, QuestionExplanation, QuestionStem, SheetMarkdown,
};
use crate::content::{
    model::BibEntry,
    publication::{OptionContent, QuestionContent},
    questions::{Question, QuestionOption},
};

#[derive(Default, Serialize, Deserialize, Validate, ToSchema)]
pub struct QuizDraft {
    #[garde(length(max = MAX_QUESTION_COUNT), custom(reject_duplicate_keys), dive)]
    pub questions: Vec<QuestionDraft>,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuestionDraft {
    /// Chosen when the question is created, and kept through every revision.
    #[garde(skip)]
    pub question_key: Uuid,
    #[garde(dive)]
    pub stem: QuestionStem,
    #[garde(skip)]
    pub multiple: bool,
    #[garde(length(max = MAX_OPTION_COUNT), dive)]
    pub options: Vec<OptionDraft>,
    #[garde(dive)]
    pub explanation: QuestionExplanation,
    #[garde(range(min = 0, max = MAX_POINTS))]
    pub points: i32,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OptionDraft {
    /// Chosen when the option is created, and kept through every revision.
    #[garde(skip)]
    pub option_key: Uuid,
    #[garde(dive)]
    pub text: OptionText,
    #[garde(skip)]
    pub correct: bool,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SheetDraft {
    #[garde(dive)]
    pub body_markdown: SheetMarkdown,
    #[garde(length(max = MAX_BIB_ENTRY_COUNT), dive)]
    pub bibliography: Vec<BibEntryDraft>,
}

impl Default for SheetDraft {
    fn default() -> Self {
        Self { body_markdown: String::new().into(), bibliography: Vec::new() }
    }
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BibEntryDraft {
    #[garde(dive)]
    pub citation: BibCitation,
    #[garde(dive)]
    pub source_label: BibSourceLabel,
    /// Empty for an entry without a link.
    #[garde(dive)]
    pub url: BibUrl,
}

fn reject_duplicate_keys(questions: &[QuestionDraft], _context: &()) -> garde::Result {
    let mut question_keys = HashSet::new();
    for QuestionDraft { question_key, options, .. } in questions {
        if !question_keys.insert(question_key) {
            return Err(garde::Error::new(format!("question_key {question_key} is repeated")));
        }
        let mut option_keys = HashSet::new();
        for OptionDraft { option_key, .. } in options {
            if !option_keys.insert(option_key) {
                return Err(garde::Error::new(format!("option_key {option_key} is repeated")));
            }
        }
    }
    Ok(())
}

/// For scoring a draft. The keys serve as the ids that publication would assign.
impl From<&QuestionDraft> for Question {
    fn from(draft: &QuestionDraft) -> Self {
        let QuestionContent { question_key, stem, multiple, explanation, points, options } =
            draft.into();
        let options = options
            .into_iter()
            .map(|OptionContent { option_key, text, correct }| QuestionOption {
                id: option_key,
                option_key,
                text,
                correct,
            })
            .collect();
        Self { id: question_key, question_key, stem, multiple, explanation, points, options }
    }
}

impl From<&QuestionDraft> for QuestionContent {
    fn from(draft: &QuestionDraft) -> Self {
        let options = draft.options.iter().map(|option| OptionContent {
            option_key: option.option_key,
            text: option.text.as_str().to_owned(),
            correct: option.correct,
        });
        Self {
            question_key: draft.question_key,
            stem: draft.stem.as_str().to_owned(),
            multiple: draft.multiple,
            explanation: draft.explanation.as_str().to_owned(),
            points: draft.points,
            options: options.collect(),
        }
    }
}

impl From<&BibEntryDraft> for BibEntry {
    fn from(draft: &BibEntryDraft) -> Self {
        let url = draft.url.as_str();
        Self {
            citation: draft.citation.as_str().to_owned(),
            source_label: draft.source_label.as_str().to_owned(),
            url: (!url.is_empty()).then(|| url.to_owned()),
        }
    }
}
