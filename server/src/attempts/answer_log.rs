//! The answers of one attempt, and the running score after each.

use std::sync::Arc;

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    annotations::QuestionAnnotation,
    feedback::{Feedback, filter_selection, grade_selection},
    scoring::calculate_score,
};
use crate::content::questions::Question;

pub struct AnswerLog {
    /// Every question of the attempt, in the author's order.
    questions: Arc<[Question]>,
    /// An index into `questions` and the selected option ids, in order of arrival.
    answers: Vec<(usize, Vec<Uuid>)>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttemptAnswer {
    question_id: Uuid,
    pub feedback: Feedback,
    /// Score out of 100 after this answer.
    running_score: i32,
    /// Increase of the running score due to this answer.
    score_gain: i32,
}

impl AnswerLog {
    /// Takes the `attempts` columns of the same names.
    pub fn new(
        questions: Arc<[Question]>,
        answered_question_ids: &[Uuid],
        selected_option_ids: &[Uuid],
    ) -> Self {
        let answers = answered_question_ids
            .iter()
            .filter_map(|&id| questions.iter().position(|question| question.id == id))
            .map(|index| (index, filter_selection(&questions[index], selected_option_ids)))
            .collect();
        Self { questions, answers }
    }

    pub fn find_question(&self, question_id: Uuid) -> Option<&Question> {
        self.questions.iter().find(|question| question.id == question_id)
    }

    pub fn count_unanswered(&self) -> usize {
        self.questions.len() - self.answers.len()
    }

    /// Each answered question with its selected option ids, in order of arrival.
    pub fn iter(&self) -> impl Iterator<Item = (&Question, &[Uuid])> {
        self.answers
            .iter()
            .map(|(index, option_ids)| (&self.questions[*index], option_ids.as_slice()))
    }

    pub fn calculate_total_score(&self) -> i32 {
        self.calculate_running_score(self.answers.len())
    }

    /// Grades the answer to the annotated question, if it has one.
    pub fn grade_answer(&self, annotation: &QuestionAnnotation) -> Option<AttemptAnswer> {
        let (index, (question, option_ids)) = self
            .iter()
            .enumerate()
            .find(|(_, (question, _))| question.id == annotation.question_id)?;
        let running_score = self.calculate_running_score(index + 1);
        Some(AttemptAnswer {
            question_id: question.id,
            feedback: annotation.annotate_feedback(question, grade_selection(question, option_ids)),
            running_score,
            score_gain: running_score - self.calculate_running_score(index),
        })
    }

    fn calculate_running_score(&self, answer_count: usize) -> i32 {
        calculate_score(&self.questions, self.iter().take(answer_count))
    }
}
