//! Writes approved content to the tables that learners read.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    markdown::render_markdown,
    model::{BibEntry, QuizKind},
};
use crate::revisions::compare_versions;

/// A first publication holds both quizzes and the sheet; a revision holds what changed.
pub struct Publication {
    pub theme_id: Uuid,
    pub quizzes: Vec<QuizContent>,
    pub sheet: Option<SheetContent>,
    /// Present for a revision.
    pub change_note: Option<String>,
}

/// Who recorded the committee's approval, and when. `approved_by` is `None` once that account is
/// deleted.
#[derive(Clone, Copy)]
pub struct Approval {
    pub approved_by: Option<Uuid>,
    pub approved_at: DateTime<Utc>,
}

#[derive(Clone)]
pub struct QuizContent {
    pub kind: QuizKind,
    pub questions: Vec<QuestionContent>,
    pub approval: Approval,
}

#[derive(Clone)]
pub struct QuestionContent {
    pub question_key: Uuid,
    pub stem: String,
    pub multiple: bool,
    pub explanation: String,
    pub points: i32,
    pub options: Vec<OptionContent>,
}

#[derive(Clone)]
pub struct OptionContent {
    pub option_key: Uuid,
    pub text: String,
    pub correct: bool,
}

#[derive(Clone)]
pub struct SheetContent {
    pub body_markdown: String,
    pub bibliography: Vec<BibEntry>,
    pub approval: Approval,
}

/// Publishes within the caller's transaction, and ends a withdrawal.
pub async fn publish_content(
    transaction: &mut PgConnection,
    publication: &Publication,
    time_zone: Tz,
) -> sqlx::Result<()> {
    let theme_id = publication.theme_id;
    sqlx::query!(
        "UPDATE themes
         SET published_at = coalesce(published_at, now()),
             visible_at =
                 greatest(coalesce(published_at, now()), week_start::timestamp AT TIME ZONE $2),
             withdrawn_at = NULL
         WHERE id = $1",
        theme_id,
        time_zone.name(),
    )
    .execute(&mut *transaction)
    .await?;

    let revision_id = match &publication.change_note {
        Some(change_note) => Some(insert_revision(transaction, theme_id, change_note).await?),
        None => None,
    };
    for quiz in &publication.quizzes {
        insert_quiz_version(transaction, theme_id, revision_id, quiz).await?;
    }
    compare_versions(transaction, theme_id).await?;
    if let Some(sheet) = &publication.sheet {
        replace_sheet(transaction, theme_id, sheet).await?;
    }
    Ok(())
}

async fn insert_revision(
    transaction: &mut PgConnection,
    theme_id: Uuid,
    change_note: &str,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO theme_revisions (theme_id, change_note) VALUES ($1, $2) RETURNING id",
        theme_id,
        change_note,
    )
    .fetch_one(transaction)
    .await
}

async fn insert_quiz_version(
    transaction: &mut PgConnection,
    theme_id: Uuid,
    revision_id: Option<Uuid>,
    quiz: &QuizContent,
) -> sqlx::Result<()> {
    let version_id = Uuid::new_v4();
    let quiz_id = sqlx::query_scalar!(
        "INSERT INTO quizzes (theme_id, kind, current_version_id) VALUES ($1, $2, $3)
         ON CONFLICT (theme_id, kind) DO UPDATE SET current_version_id = $3
         RETURNING id",
        theme_id,
        quiz.kind as QuizKind,
        version_id,
    )
    .fetch_one(&mut *transaction)
    .await?;

    sqlx::query!(
        "INSERT INTO quiz_versions
             (id, quiz_id, version, revision_id, question_count, approved_by, approved_at)
         SELECT $1, $2, coalesce(max(version), 0) + 1, $3, $4, $5, $6
         FROM quiz_versions WHERE quiz_id = $2",
        version_id,
        quiz_id,
        revision_id,
        quiz.questions.len() as i32,
        quiz.approval.approved_by,
        quiz.approval.approved_at,
    )
    .execute(&mut *transaction)
    .await?;

    for (position, question) in (0..).zip(&quiz.questions) {
        insert_question(transaction, version_id, position, question).await?;
    }
    Ok(())
}

async fn insert_question(
    transaction: &mut PgConnection,
    quiz_version_id: Uuid,
    position: i32,
    question: &QuestionContent,
) -> sqlx::Result<()> {
    let question_id = sqlx::query_scalar!(
        "INSERT INTO questions
             (quiz_version_id, question_key, position, stem, multiple, explanation, points)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         RETURNING id",
        quiz_version_id,
        question.question_key,
        position,
        question.stem,
        question.multiple,
        question.explanation,
        question.points,
    )
    .fetch_one(&mut *transaction)
    .await?;

    for (position, option) in (0_i32..).zip(&question.options) {
        sqlx::query!(
            "INSERT INTO options (question_id, option_key, position, text, correct)
             VALUES ($1, $2, $3, $4, $5)",
            question_id,
            option.option_key,
            position,
            option.text,
            option.correct,
        )
        .execute(&mut *transaction)
        .await?;
    }
    Ok(())
}

async fn replace_sheet(
    transaction: &mut PgConnection,
    theme_id: Uuid,
    sheet: &SheetContent,
) -> sqlx::Result<()> {
    let rendered = render_markdown(&sheet.body_markdown);
    sqlx::query!(
        "INSERT INTO sheets (theme_id, body_markdown, body_html, body_text, approved_by, approved_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (theme_id) DO UPDATE
         SET body_markdown = $2, body_html = $3, body_text = $4, approved_by = $5, approved_at = $6,
             version = sheets.version + 1, revised_at = now()",
        theme_id,
        sheet.body_markdown,
        rendered.html,
        rendered.plain_text,
        sheet.approval.approved_by,
        sheet.approval.approved_at,
    )
    .execute(&mut *transaction)
    .await?;

    sqlx::query!("DELETE FROM bib_entries WHERE theme_id = $1", theme_id)
        .execute(&mut *transaction)
        .await?;
    for (position, entry) in (0_i32..).zip(&sheet.bibliography) {
        sqlx::query!(
            "INSERT INTO bib_entries (theme_id, position, citation, source_label, url)
             VALUES ($1, $2, $3, $4, $5)",
            theme_id,
            position,
            entry.citation,
            entry.source_label,
            entry.url,
        )
        .execute(&mut *transaction)
        .await?;
    }
    Ok(())
}
