//! Generated attempts, scored by the server's own code.

use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use posolo_server::{
    attempts::finish::score_attempt,
    content::questions::{Question, load_quiz_questions},
};
use rand::{RngExt, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use sqlx::PgConnection;
use uuid::Uuid;

use super::SeedIds;

/// Every peer takes the quizzes of this many newest themes.
const POPULAR_THEME_COUNT: usize = 2;
const OLDER_THEME_PEER_COUNT: usize = 8;
/// Keeps the oldest theme under the five learners that a peer chart needs.
const OLDEST_THEME_PEER_COUNT: usize = 3;
/// The `learner` and `lapsed` logins have taken the quizzes of these themes.
const LOGIN_THEME_INDEXES: std::ops::Range<usize> = 1..8;

struct SeedQuiz {
    id: Uuid,
    version_id: Uuid,
    visible_at: DateTime<Utc>,
    questions: Vec<Question>,
}

pub async fn seed_attempts(transaction: &mut PgConnection, ids: &SeedIds) -> anyhow::Result<()> {
    let mut rng = StdRng::seed_from_u64(1);
    for (theme_index, &theme_id) in ids.themes.iter().enumerate() {
        for quiz in load_quizzes(transaction, theme_id).await? {
            let participants = select_participants(&mut rng, ids, theme_index)?;
            let period =
                (Utc::now() - quiz.visible_at).min(TimeDelta::days(rng.random_range(2..7)));
            let interval = period / (participants.len() as i32 + 1);
            for (number, (user_id, success_rate)) in (1..).zip(participants) {
                let option_ids = quiz
                    .questions
                    .iter()
                    .flat_map(|question| select_options(&mut rng, question, success_rate))
                    .collect();
                let finished_at = quiz.visible_at + interval * number;
                insert_attempt(transaction, user_id, &quiz, option_ids, finished_at).await?;
            }
        }
    }
    Ok(())
}

/// One `(user id, probability of knowing an answer)` per attempt, in chronological order.
fn select_participants(
    rng: &mut StdRng,
    ids: &SeedIds,
    theme_index: usize,
) -> anyhow::Result<Vec<(Uuid, f64)>> {
    let peer_count = if theme_index < POPULAR_THEME_COUNT {
        ids.peers.len()
    } else if theme_index + 1 < ids.themes.len() {
        OLDER_THEME_PEER_COUNT
    } else {
        OLDEST_THEME_PEER_COUNT
    };
    let peers = ids.peers.iter().take(peer_count);
    let mut participants: Vec<_> = peers.map(|&id| (id, rng.random_range(0.2..0.9))).collect();

    if LOGIN_THEME_INDEXES.contains(&theme_index) {
        let learner_id = ids.get_login("learner")?;
        participants.insert(peer_count / 2, (learner_id, 0.6));
        participants.push((ids.get_login("lapsed")?, 0.6));
        if rng.random_bool(0.35) {
            participants.push((learner_id, 0.85));
        }
    }
    Ok(participants)
}

fn select_options(rng: &mut StdRng, question: &Question, success_rate: f64) -> Vec<Uuid> {
    let options = question.options.iter();
    if rng.random_bool(success_rate) {
        return options.filter(|option| option.correct).map(|option| option.id).collect();
    }
    let guess_count = if question.multiple { rng.random_range(1..=3) } else { 1 };
    let guesses: Vec<Uuid> =
        question.options.sample(rng, guess_count).map(|option| option.id).collect();
    options.map(|option| option.id).filter(|id| guesses.contains(id)).collect()
}

async fn load_quizzes(
    transaction: &mut PgConnection,
    theme_id: Uuid,
) -> anyhow::Result<Vec<SeedQuiz>> {
    let rows = sqlx::query!(
        "SELECT quizzes.id, current_version_id, visible_at, questions.id AS first_question_id
         FROM quizzes
         JOIN themes ON themes.id = theme_id
         JOIN questions ON quiz_version_id = current_version_id AND position = 0
         WHERE theme_id = $1 ORDER BY kind",
        theme_id,
    )
    .fetch_all(&mut *transaction)
    .await?;

    let mut quizzes = Vec::new();
    for row in rows {
        quizzes.push(SeedQuiz {
            id: row.id,
            version_id: row.current_version_id,
            visible_at: row
                .visible_at
                .with_context(|| format!("theme_id {theme_id} is not published"))?,
            questions: load_quiz_questions(&mut *transaction, row.first_question_id)
                .await?
                .to_vec(),
        });
    }
    Ok(quizzes)
}

async fn insert_attempt(
    transaction: &mut PgConnection,
    user_id: Uuid,
    quiz: &SeedQuiz,
    option_ids: Vec<Uuid>,
    finished_at: DateTime<Utc>,
) -> anyhow::Result<()> {
    let attempt_id = Uuid::now_v7();
    let question_ids: Vec<Uuid> = quiz.questions.iter().map(|question| question.id).collect();
    sqlx::query!(
        "INSERT INTO attempts (id, user_id, quiz_id, quiz_version_id, question_ids,
                               answered_question_ids, selected_option_ids)
         VALUES ($1, $2, $3, $4, $5, $5, $6)",
        attempt_id,
        user_id,
        quiz.id,
        quiz.version_id,
        &question_ids,
        &option_ids,
    )
    .execute(&mut *transaction)
    .await?;

    score_attempt(transaction, user_id, attempt_id).await?;
    sqlx::query!(
        "WITH attempt AS (
             UPDATE attempts SET started_at = $2, last_activity_at = $3, finished_at = $3
             WHERE id = $1
             RETURNING user_id, quiz_id
         )
         UPDATE repetition_items SET due_at = $3 + make_interval(days => interval_days)
         WHERE (user_id, quiz_id) IN (SELECT * FROM attempt)",
        attempt_id,
        finished_at - TimeDelta::minutes(3),
        finished_at,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
