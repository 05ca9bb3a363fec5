//! Shows trainers how each question performs.

use axum::{Json, extract::State};
use serde::Serialize;
use sqlx::types::Json as JsonColumn;
use utoipa::ToSchema;
use uuid::Uuid;

use super::peer_rates::SelectionCounts;
use crate::{
    auth::access::Trainer,
    badge_count::MAX_BADGE_COUNT,
    content::{
        model::QuizKind,
        questions::{Question, load_questions_by_id},
    },
    error::{ApiError, ApiResult},
    http::extract::Path,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThemeQuestionStatistics {
    theme_title: String,
    /// The current version of both quizzes, in the author's order. Empty before publication.
    questions: Vec<QuestionStatistics>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuestionStatistics {
    id: Uuid,
    quiz_kind: QuizKind,
    stem: String,
    /// Learners whose first attempt had this stem and these option texts.
    learner_count: i64,
    /// Percentage of them whose selection earns full points. Null if there is none.
    #[schema(required)]
    success_percentage: Option<i32>,
    options: Vec<OptionStatistics>,
    /// Learners' messages about any version of the question, capped at 100.
    message_count: i64,
    /// Whether a wrong option is selected more often than a correct one.
    flagged: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OptionStatistics {
    id: Uuid,
    text: String,
    correct: bool,
    learner_count: i64,
    percentage: i32,
}

/// Get first-attempt statistics for each question of a theme, withdrawn or not.
#[utoipa::path(
    get, path = "/staff/themes/{id}/question-statistics", tag = "attempts",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ThemeQuestionStatistics))
)]
pub async fn get_question_statistics(
    State(state): State<AppState>,
    _: Trainer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ThemeQuestionStatistics>> {
    let mut connection = state.pool.acquire().await?;
    let theme_title = sqlx::query_scalar!("SELECT title FROM themes WHERE id = $1", id)
        .fetch_optional(&mut *connection)
        .await?
        .ok_or_else(|| ApiError::not_found("theme_id", id))?;

    let rows = sqlx::query!(
        r#"SELECT questions.id, kind AS "quiz_kind: QuizKind",
                  to_json(selection_counts) AS "selection_counts!: JsonColumn<SelectionCounts>",
                  (SELECT count(*) FROM (
                       SELECT FROM questions versions
                       JOIN conversations ON conversations.question_id = versions.id
                       JOIN trainer_messages ON conversation_id = conversations.id
                       WHERE versions.question_key = questions.question_key
                         AND conversations.quiz_id = quizzes.id AND NOT from_staff
                       LIMIT $2) AS messages
                  ) AS "message_count!"
           FROM quizzes
           JOIN questions ON quiz_version_id = current_version_id
           JOIN question_annotations ON question_id = questions.id
           WHERE theme_id = $1
           ORDER BY kind, position"#,
        id,
        MAX_BADGE_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;

    let question_ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let questions = load_questions_by_id(&mut connection, &question_ids).await?;
    let statistics = rows.iter().zip(&questions).map(|(row, question)| {
        summarize_question(question, row.quiz_kind, &row.selection_counts, row.message_count)
    });
    Ok(Json(ThemeQuestionStatistics { theme_title, questions: statistics.collect() }))
}

fn summarize_question(
    question: &Question,
    quiz_kind: QuizKind,
    counts: &SelectionCounts,
    message_count: i64,
) -> QuestionStatistics {
    let options: Vec<OptionStatistics> = (0..)
        .zip(&question.options)
        .map(|(position, option)| OptionStatistics {
            id: option.id,
            text: option.text.clone(),
            correct: option.correct,
            learner_count: counts.count_option(position),
            percentage: counts.calculate_percentage(counts.count_option(position)),
        })
        .collect();
    let learner_count = counts.count_learners();
    QuestionStatistics {
        id: question.id,
        quiz_kind,
        stem: question.stem.clone(),
        learner_count,
        success_percentage: (learner_count > 0)
            .then(|| counts.calculate_percentage(counts.count_successes(question))),
        flagged: has_suspect_answer_key(&options),
        options,
        message_count,
    }
}

fn has_suspect_answer_key(options: &[OptionStatistics]) -> bool {
    options.iter().filter(|option| option.correct).any(|correct_option| {
        options
            .iter()
            .any(|option| !option.correct && option.learner_count > correct_option.learner_count)
    })
}
