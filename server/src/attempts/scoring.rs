//! Scoring in exact rational arithmetic. A score is rounded once, at the end.

use num_rational::Rational64;
use uuid::Uuid;

use crate::content::questions::Question;

/// A quiz is validated by a score strictly above this value.
pub const VALIDATION_THRESHOLD: i32 = 70;

pub fn is_validated(score: i32) -> bool {
    score > VALIDATION_THRESHOLD
}

/// Share of a question's points that a selection earns: `max(0, (correct picked − wrong picked) /
/// correct total)`. With one option selected and one correct, that is 1 or 0.
pub fn calculate_credit(question: &Question, selected_option_ids: &[Uuid]) -> Rational64 {
    let net_correct_count: i64 = question
        .options
        .iter()
        .filter(|option| selected_option_ids.contains(&option.id))
        .map(|option| if option.correct { 1 } else { -1 })
        .sum();
    if net_correct_count <= 0 {
        return Rational64::ZERO;
    }
    let correct_count = question.options.iter().filter(|option| option.correct).count();
    Rational64::new(net_correct_count, correct_count as i64)
}

pub fn earns_full_credit(question: &Question, selected_option_ids: &[Uuid]) -> bool {
    calculate_credit(question, selected_option_ids) == Rational64::ONE
}

/// Score out of 100 for `answers`, with the points of all `questions` as the denominator.
pub fn calculate_score<'a>(
    questions: &[Question],
    answers: impl IntoIterator<Item = (&'a Question, &'a [Uuid])>,
) -> i32 {
    let total_points: i64 = questions.iter().map(|question| i64::from(question.points)).sum();
    let earned_points: Rational64 = answers
        .into_iter()
        .map(|(question, option_ids)| {
            calculate_credit(question, option_ids) * i64::from(question.points)
        })
        .sum();
    round_percentage(earned_points / total_points)
}

/// Converts a non-negative share to a whole percentage, rounding half up.
pub fn round_percentage(share: Rational64) -> i32 {
    (share * 100).round().to_integer() as i32
}

#[cfg(test)]
mod tests {
    use proptest::{collection::vec, prelude::*};

    use super::*;
    use crate::{content::questions::QuestionOption, property_testing::create_seeded_config};

    /// A question with `correct_count` correct options followed by five wrong ones.
    fn build_question(correct_count: usize, points: i32) -> Question {
        let options = (0..correct_count + 5).map(|index| QuestionOption {
            id: Uuid::new_v4(),
            option_key: Uuid::new_v4(),
            text: String::new(),
            correct: index < correct_count,
        });
        Question {
            id: Uuid::new_v4(),
            question_key: Uuid::new_v4(),
            stem: String::new(),
            multiple: correct_count > 1,
            explanation: String::new(),
            points,
            options: options.collect(),
        }
    }

    fn select_options(question: &Question, correct_count: usize, wrong_count: usize) -> Vec<Uuid> {
        let (correct, wrong): (Vec<_>, Vec<_>) =
            question.options.iter().partition(|option| option.correct);
        let selected = correct.iter().take(correct_count).chain(wrong.iter().take(wrong_count));
        selected.map(|option| option.id).collect()
    }

    /// Scores a quiz given as `(correct picked, correct total, points)` per question.
    fn score_quiz(specifications: &[(usize, usize, i32)]) -> i32 {
        let (questions, selections): (Vec<_>, Vec<_>) = specifications
            .iter()
            .map(|&(picked_count, correct_count, points)| {
                let question = build_question(correct_count, points);
                let selection = select_options(&question, picked_count, 0);
                (question, selection)
            })
            .unzip();
        calculate_score(&questions, questions.iter().zip(selections.iter().map(Vec::as_slice)))
    }

    #[test]
    fn correct_single_choice_earns_full_credit() {
        let question = build_question(1, 1);
        assert_eq!(calculate_credit(&question, &select_options(&question, 1, 0)), Rational64::ONE);
    }

    #[test]
    fn wrong_single_choice_earns_no_credit() {
        let question = build_question(1, 1);
        assert_eq!(calculate_credit(&question, &select_options(&question, 0, 1)), Rational64::ZERO);
    }

    #[test]
    fn wrong_option_cancels_one_correct_option() {
        let question = build_question(3, 1);
        let credit = calculate_credit(&question, &select_options(&question, 2, 1));
        assert_eq!(credit, Rational64::new(1, 3));
    }

    #[test]
    fn score_weights_questions_by_points() {
        assert_eq!(score_quiz(&[(1, 1, 3), (0, 1, 1)]), 75);
    }

    #[test]
    fn exact_total_of_70_5_rounds_to_71() {
        let credits =
            [(2, 5), (1, 1), (1, 2), (2, 3), (2, 3), (2, 3), (1, 1), (3, 5), (3, 4), (4, 5)];
        assert_eq!(score_quiz(&credits.map(|(picked, total)| (picked, total, 1))), 71);
    }

    #[test]
    fn validation_starts_above_70() {
        assert_eq!([70, 71].map(is_validated), [false, true]);
    }

    fn generate_quiz() -> impl Strategy<Value = Vec<(usize, usize, i32)>> {
        vec((0..=10_usize, 1..=10_usize, 1..=100), 1..=30)
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn score_is_between_0_and_100(quiz in generate_quiz()) {
            prop_assert!((0..=100).contains(&score_quiz(&quiz)));
        }

        #[test]
        fn score_does_not_depend_on_question_order(mut quiz in generate_quiz()) {
            let expected_score = score_quiz(&quiz);
            quiz.reverse();
            prop_assert_eq!(score_quiz(&quiz), expected_score);
        }

        #[test]
        fn extra_wrong_option_lowers_credit_but_not_below_zero(
            correct_count in 1..=10_usize, picked_count in 0..=10_usize, wrong_count in 0..5_usize,
        ) {
            let question = build_question(correct_count, 1);
            let [before, after] = [wrong_count, wrong_count + 1].map(|count| {
                calculate_credit(&question, &select_options(&question, picked_count, count))
            });
            prop_assert!((Rational64::ZERO..=before).contains(&after));
        }
    }
}
