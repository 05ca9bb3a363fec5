//! Checks a selection of options and grades it.

use num_rational::Rational64;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{peer_rates::PeerRates, scoring::calculate_credit};
use crate::{
    content::questions::Question,
    error::{ApiError, ApiResult},
    revisions::AnswerChange,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Outcome {
    Correct,
    Partial,
    Incorrect,
}

/// What a learner sees after answering.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Feedback {
    pub outcome: Outcome,
    pub selected_option_ids: Vec<Uuid>,
    pub correct_option_ids: Vec<Uuid>,
    pub explanation: String,
    /// Null under 5 learners.
    #[schema(required)]
    pub peer_rates: Option<PeerRates>,
    /// Null unless `correctOptionIds` is outdated.
    #[schema(required)]
    pub answer_change: Option<AnswerChange>,
}

/// Those of `option_ids` that belong to `question`, in its option order.
pub fn filter_selection(question: &Question, option_ids: &[Uuid]) -> Vec<Uuid> {
    question.options.iter().map(|option| option.id).filter(|id| option_ids.contains(id)).collect()
}

/// Checks that `option_ids` is a possible answer to `question`, and returns it in the question's
/// option order so that equal selections compare equal.
pub fn normalize_selection(question: &Question, option_ids: &[Uuid]) -> ApiResult<Vec<Uuid>> {
    let selection = filter_selection(question, option_ids);
    let message = if let Some(foreign_id) = option_ids.iter().find(|id| !selection.contains(id)) {
        format!("option_id {foreign_id} does not belong to question_id {}", question.id)
    } else if selection.len() != option_ids.len() {
        "option_ids contains a duplicate".to_owned()
    } else if selection.is_empty() {
        "option_ids is empty".to_owned()
    } else if selection.len() > 1 && !question.multiple {
        format!("question_id {} accepts exactly one option", question.id)
    } else {
        return Ok(selection);
    };
    Err(ApiError::invalid_field("optionIds", message))
}

pub fn grade_selection(question: &Question, selected_option_ids: &[Uuid]) -> Feedback {
    let credit = calculate_credit(question, selected_option_ids);
    let outcome = if credit == Rational64::ONE {
        Outcome::Correct
    } else if credit == Rational64::ZERO {
        Outcome::Incorrect
    } else {
        Outcome::Partial
    };
    let correct_options = question.options.iter().filter(|option| option.correct);
    Feedback {
        outcome,
        selected_option_ids: selected_option_ids.to_vec(),
        correct_option_ids: correct_options.map(|option| option.id).collect(),
        explanation: question.explanation.clone(),
        peer_rates: None,
        answer_change: None,
    }
}
