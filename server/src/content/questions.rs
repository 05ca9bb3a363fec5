//! Questions of published quiz versions.

use std::{
    num::NonZero,
    sync::{Arc, LazyLock},
};

use lru::LruCache;
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use tokio::sync::Mutex;
use utoipa::ToSchema;
use uuid::Uuid;

/// A question with its answer key. It does not implement `Serialize`, so that no response can
/// include it; learners receive a [`QuestionPrompt`].
#[derive(Clone, Debug)]
pub struct Question {
    pub id: Uuid,
    pub question_key: Uuid,
    pub stem: String,
    pub multiple: bool,
    pub explanation: String,
    pub points: i32,
    pub options: Vec<QuestionOption>,
}

#[derive(Clone, Debug)]
pub struct QuestionOption {
    pub id: Uuid,
    pub option_key: Uuid,
    pub text: String,
    pub correct: bool,
}

/// What a learner sees before answering.
#[derive(Serialize, ToSchema)]
pub struct QuestionPrompt {
    id: Uuid,
    stem: String,
    multiple: bool,
    options: Vec<OptionPrompt>,
}

#[derive(Serialize, ToSchema)]
pub struct OptionPrompt {
    id: Uuid,
    text: String,
}

impl From<&Question> for QuestionPrompt {
    fn from(question: &Question) -> Self {
        let options = question
            .options
            .iter()
            .map(|option| OptionPrompt { id: option.id, text: option.text.clone() });
        Self {
            id: question.id,
            stem: question.stem.clone(),
            multiple: question.multiple,
            options: options.collect(),
        }
    }
}

/// One option joined with its question.
struct OptionRow {
    id: Uuid,
    question_key: Uuid,
    stem: String,
    multiple: bool,
    explanation: String,
    points: i32,
    option_id: Uuid,
    option_key: Uuid,
    text: String,
    correct: bool,
}

const MAX_CACHED_QUESTIONS: NonZero<usize> = NonZero::new(4096).unwrap();

/// Maps a question id to the questions of its quiz version, which is immutable and so never stale.
static QUESTION_CACHE: LazyLock<Mutex<LruCache<Uuid, Arc<[Question]>>>> =
    LazyLock::new(|| Mutex::new(LruCache::new(MAX_CACHED_QUESTIONS)));

/// Loads, in the author's order, the questions of the quiz version that has `question_id`. The
/// result is empty for an unknown id.
pub async fn load_quiz_questions(
    executor: impl PgExecutor<'_>,
    question_id: Uuid,
) -> sqlx::Result<Arc<[Question]>> {
    if let Some(questions) = QUESTION_CACHE.lock().await.get(&question_id) {
        return Ok(questions.clone());
    }
    let rows = sqlx::query_as!(
        OptionRow,
        "SELECT questions.id, question_key, stem, multiple, explanation, points,
                options.id AS option_id, option_key, options.text, correct
         FROM questions JOIN options ON options.question_id = questions.id
         WHERE quiz_version_id = (SELECT quiz_version_id FROM questions WHERE id = $1)
         ORDER BY questions.position, options.position",
        question_id,
    )
    .fetch_all(executor)
    .await?;

    let questions: Arc<[Question]> = group_options(&rows).into();
    let mut cache = QUESTION_CACHE.lock().await;
    for question in questions.iter() {
        cache.put(question.id, questions.clone());
    }
    Ok(questions)
}

/// Loads questions of any quiz versions, in the order of `question_ids`.
pub async fn load_questions_by_id(
    connection: &mut PgConnection,
    question_ids: &[Uuid],
) -> sqlx::Result<Vec<Question>> {
    let rows = sqlx::query_as!(
        OptionRow,
        "SELECT questions.id, question_key, stem, multiple, explanation, points,
                options.id AS option_id, option_key, options.text, correct
         FROM questions JOIN options ON options.question_id = questions.id
         WHERE questions.id = ANY($1)
         ORDER BY array_position($1, questions.id), options.position",
        question_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(group_options(&rows))
}

fn group_options(rows: &[OptionRow]) -> Vec<Question> {
    let questions = rows.chunk_by(|left, right| left.id == right.id).map(|option_rows| {
        let question = &option_rows[0];
        let options = option_rows.iter().map(|row| QuestionOption {
            id: row.option_id,
            option_key: row.option_key,
            text: row.text.clone(),
            correct: row.correct,
        });
        Question {
            id: question.id,
            question_key: question.question_key,
            stem: question.stem.clone(),
            multiple: question.multiple,
            explanation: question.explanation.clone(),
            points: question.points,
            options: options.collect(),
        }
    });
    questions.collect()
}
