//! The peer chart, derived from at most 101 `score_counts` rows.

use axum::{Json, extract::State};
use num_rational::Rational64;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::scoring::round_percentage;
use crate::{
    accounts::model::Role,
    auth::access::ApprovedUser,
    error::{ApiError, ApiResult},
    http::extract::Path,
    state::AppState,
};

/// Below this many learners, peer figures could identify an individual and are withheld.
pub const MIN_LEARNER_COUNT: i64 = 5;
const BUCKET_COUNT: usize = 10;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuizStatistics {
    learner_count: i64,
    /// Learners per best score 0–9, 10–19 … 90–100. Null under 5 learners.
    #[schema(required)]
    buckets: Option<Vec<i64>>,
    /// The caller's rank. Null under 5 learners, or before the caller has finished the quiz.
    #[schema(required)]
    rank: Option<PeerRank>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PeerRank {
    best_score: i32,
    bucket_index: usize,
    /// Percentage of the other learners whose best score is equal or lower.
    percentile: i32,
}

struct ScoreCount {
    score: i32,
    learner_count: i64,
}

/// Compare the caller's best score with all learners' best scores.
#[utoipa::path(
    get, path = "/quizzes/{id}/stats", tag = "attempts",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = QuizStatistics))
)]
pub async fn get_quiz_statistics(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<QuizStatistics>> {
    let mut connection = state.quiz_connections.acquire().await?;
    // One statement, so that the best score and the counts come from the same snapshot.
    let rows = sqlx::query!(
        r#"SELECT best_score AS "best_score?", score AS "score?", learner_count AS "learner_count?"
           FROM quizzes
           JOIN visible_themes ON visible_themes.id = theme_id
           LEFT JOIN quiz_results ON quiz_results.quiz_id = quizzes.id AND user_id = $2
           LEFT JOIN score_counts ON score_counts.quiz_id = quizzes.id
           WHERE quizzes.id = $1"#,
        id,
        user.id,
    )
    .fetch_all(&mut *connection)
    .await?;
    state.quiz_connections.release(connection);

    let best_score = rows.first().ok_or_else(|| ApiError::not_found("quiz_id", id))?.best_score;
    let counts: Vec<ScoreCount> = rows
        .iter()
        .filter_map(|row| {
            Some(ScoreCount { score: row.score?, learner_count: row.learner_count?.into() })
        })
        .collect();
    Ok(Json(summarize_counts(&counts, best_score, user.role)))
}

fn summarize_counts(counts: &[ScoreCount], best_score: Option<i32>, role: Role) -> QuizStatistics {
    let learner_count = counts.iter().map(|count| count.learner_count).sum();
    if learner_count < MIN_LEARNER_COUNT {
        return QuizStatistics { learner_count, buckets: None, rank: None };
    }

    let mut buckets = vec![0; BUCKET_COUNT];
    for count in counts {
        buckets[calculate_bucket_index(count.score)] += count.learner_count;
    }
    let rank = best_score.map(|best_score| {
        // Staff are not in the counts, so there is nothing to subtract for them.
        let own_count = i64::from(role == Role::Learner);
        let equal_or_lower_count: i64 = counts
            .iter()
            .filter(|count| count.score <= best_score)
            .map(|count| count.learner_count)
            .sum();
        let share = Rational64::new(equal_or_lower_count - own_count, learner_count - own_count);
        PeerRank {
            best_score,
            bucket_index: calculate_bucket_index(best_score),
            percentile: round_percentage(share),
        }
    });
    QuizStatistics { learner_count, buckets: Some(buckets), rank }
}

fn calculate_bucket_index(score: i32) -> usize {
    (score as usize / 10).min(BUCKET_COUNT - 1)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn bucket_boundaries_fall_on_multiples_of_ten() {
        assert_eq!([0, 9, 10, 89, 90].map(calculate_bucket_index), [0, 0, 1, 8, 9]);
    }

    #[test]
    fn last_bucket_includes_100() {
        assert_eq!(calculate_bucket_index(100), 9);
    }
}
