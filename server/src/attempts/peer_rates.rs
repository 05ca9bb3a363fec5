//! What learners selected on their first attempt, derived from a question's `selection_counts` rows.

use num_rational::Rational64;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    scoring::{earns_full_credit, round_percentage},
    statistics::MIN_LEARNER_COUNT,
};
use crate::content::questions::Question;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PeerRates {
    learner_count: i64,
    /// Percentage of learners who selected each option, in the question's option order.
    percentages: Vec<i32>,
}

/// One entry per distinct selection, so its size does not depend on the number of learners.
#[derive(Debug, Deserialize)]
pub struct SelectionCounts(Vec<SelectionCount>);

#[derive(Debug, Deserialize)]
struct SelectionCount {
    /// Indexes into the question's options.
    option_positions: Vec<usize>,
    learner_count: i64,
}

impl SelectionCounts {
    pub fn count_learners(&self) -> i64 {
        self.count_matches(|_| true)
    }

    pub fn count_option(&self, position: usize) -> i64 {
        self.count_matches(|positions| positions.contains(&position))
    }

    /// Grades against `question`'s own answer key, whichever version the learners answered.
    pub fn count_successes(&self, question: &Question) -> i64 {
        self.count_matches(|positions| {
            let options = positions.iter().filter_map(|&position| question.options.get(position));
            let option_ids: Vec<Uuid> = options.map(|option| option.id).collect();
            earns_full_credit(question, &option_ids)
        })
    }

    /// `count` as a percentage of all learners, or 0 if there is none.
    pub fn calculate_percentage(&self, count: i64) -> i32 {
        round_percentage(Rational64::new(count, self.count_learners().max(1)))
    }

    pub fn calculate_peer_rates(&self, question: &Question) -> Option<PeerRates> {
        let learner_count = self.count_learners();
        let percentages = (0..question.options.len())
            .map(|position| self.calculate_percentage(self.count_option(position)));
        (learner_count >= MIN_LEARNER_COUNT)
            .then(|| PeerRates { learner_count, percentages: percentages.collect() })
    }

    fn count_matches(&self, predicate: impl Fn(&[usize]) -> bool) -> i64 {
        let matches = self.0.iter().filter(|selection| predicate(&selection.option_positions));
        matches.map(|selection| selection.learner_count).sum()
    }
}
