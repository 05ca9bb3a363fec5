use axum::{Json, extract::State};
use num_rational::{BigRational, Rational64};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    attempts::scoring::{VALIDATION_THRESHOLD, is_validated},
    auth::access::ApprovedUser,
    error::ApiResult,
    state::AppState,
};

/// Means are exact until they are rounded half up.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Progress {
    /// Sum of the best score of each quiz.
    cumulative_score: i64,
    /// `cumulativeScore / quizCount`. Null until a quiz is finished.
    #[schema(required)]
    average_score: Option<i64>,
    /// Mean over retaken quizzes of `(best − first) / max(first, 1)`, as a percentage. Null until
    /// a quiz is retaken.
    #[schema(required)]
    improvement_rate: Option<i64>,
    /// Quizzes finished at least once.
    quiz_count: usize,
    /// Quizzes finished more than once.
    retaken_count: usize,
    /// Quizzes whose best score is above `validationThreshold`.
    validated_count: usize,
    validation_threshold: i32,
    /// Finished attempts.
    attempt_count: i32,
}

struct QuizResult {
    first_score: i32,
    best_score: i32,
    attempt_count: i32,
}

/// Get the user's totals over finished attempts.
#[utoipa::path(
    get, path = "/progress", tag = "progress",
    responses((status = OK, body = Progress))
)]
pub async fn get_progress(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
) -> ApiResult<Json<Progress>> {
    let results = sqlx::query_as!(
        QuizResult,
        "SELECT first_score, best_score, attempt_count FROM quiz_results WHERE user_id = $1",
        user.id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(calculate_progress(&results)))
}

fn calculate_progress(results: &[QuizResult]) -> Progress {
    let quiz_count = results.len();
    let cumulative_score = results.iter().map(|result| i64::from(result.best_score)).sum();
    let retaken: Vec<_> = results.iter().filter(|result| result.attempt_count > 1).collect();
    Progress {
        cumulative_score,
        average_score: (quiz_count > 0)
            .then(|| Rational64::new(cumulative_score, quiz_count as i64).round().to_integer()),
        improvement_rate: calculate_improvement_rate(&retaken),
        quiz_count,
        retaken_count: retaken.len(),
        validated_count: results.iter().filter(|result| is_validated(result.best_score)).count(),
        validation_threshold: VALIDATION_THRESHOLD,
        attempt_count: results.iter().map(|result| result.attempt_count).sum(),
    }
}

fn calculate_improvement_rate(retaken: &[&QuizResult]) -> Option<i64> {
    if retaken.is_empty() {
        return None;
    }
    // The common denominator of first scores from 1 to 100 exceeds 128 bits.
    let percentage_sum: BigRational = retaken
        .iter()
        .map(|result| {
            let gain = result.best_score - result.first_score;
            BigRational::new((100 * gain).into(), result.first_score.max(1).into())
        })
        .sum();
    let mean = percentage_sum / BigRational::from_integer(retaken.len().into());
    // The mean is at most 10,000, so the conversion always succeeds.
    mean.round().to_integer().try_into().ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_single_attempt(score: i32) -> QuizResult {
        QuizResult { first_score: score, best_score: score, attempt_count: 1 }
    }

    fn build_retake(first_score: i32, best_score: i32) -> QuizResult {
        QuizResult { first_score, best_score, attempt_count: 2 }
    }

    #[test]
    fn average_rounds_half_up() {
        let progress = calculate_progress(&[build_single_attempt(70), build_single_attempt(71)]);
        assert_eq!(progress.average_score, Some(71));
    }

    #[test]
    fn improvement_rate_is_absent_without_a_retake() {
        assert_eq!(calculate_progress(&[build_single_attempt(50)]).improvement_rate, None);
    }

    #[test]
    fn improvement_rate_ignores_quizzes_taken_once() {
        let progress = calculate_progress(&[build_retake(50, 75), build_single_attempt(10)]);
        assert_eq!(progress.improvement_rate, Some(50));
    }

    #[test]
    fn retake_without_a_gain_counts_as_zero() {
        let progress = calculate_progress(&[build_retake(50, 75), build_retake(80, 80)]);
        assert_eq!(progress.improvement_rate, Some(25));
    }

    #[test]
    fn first_score_of_zero_divides_by_one() {
        assert_eq!(calculate_progress(&[build_retake(0, 80)]).improvement_rate, Some(8000));
    }

    #[test]
    fn improvement_rate_is_rounded_once() {
        // 12.5% and 0% average 6.25%. Rounding each first would give 7%.
        let progress = calculate_progress(&[build_retake(80, 90), build_retake(60, 60)]);
        assert_eq!(progress.improvement_rate, Some(6));
    }

    #[test]
    fn improvement_rate_does_not_overflow_with_every_denominator() {
        let results: Vec<_> = (1..=100).map(|first_score| build_retake(first_score, 100)).collect();
        assert_eq!(calculate_progress(&results).improvement_rate, Some(419));
    }
}
