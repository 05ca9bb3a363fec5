//! Writes approved content to the tables that learners read.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use serde::Serialize;
use serde_json::json;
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

#[derive(Clone, Serialize)]
pub struct QuestionContent {
    pub question_key: Uuid,
    pub stem: String,
    pub multiple: bool,
    pub explanation: String,
    pub points: i32,
    pub options: Vec<OptionContent>,
}

#[derive(Clone, Serialize)]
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

    insert_questions(transaction, version_id, &quiz.questions).await
}

async fn insert_questions(
    transaction: &mut PgConnection,
    quiz_version_id: Uuid,
    questions: &[QuestionContent],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH question_rows AS (
             SELECT * FROM ROWS FROM (
                 jsonb_to_recordset($2) AS (question_key uuid, stem text, multiple boolean,
                                            explanation text, points integer, options jsonb)
             ) WITH ORDINALITY
         ), new_questions AS (
             INSERT INTO questions
                 (quiz_version_id, question_key, position, stem, multiple, explanation, points)
             SELECT $1, question_key, ordinality - 1, stem, multiple, explanation, points
             FROM question_rows
             RETURNING id, question_key
         )
         INSERT INTO options (question_id, option_key, position, text, correct)
         SELECT new_questions.id, option_key, option_rows.ordinality - 1, text, correct
         FROM new_questions JOIN question_rows USING (question_key),
              ROWS FROM (
                  jsonb_to_recordset(options) AS (option_key uuid, text text, correct boolean)
              ) WITH ORDINALITY AS option_rows",
        quiz_version_id,
        json!(questions),
    )
    .execute(transaction)
    .await?;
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
    sqlx::query!(
        r#"INSERT INTO bib_entries (theme_id, position, citation, source_label, url)
           SELECT $1, ordinality - 1, citation, "sourceLabel", url
           FROM ROWS FROM (jsonb_to_recordset($2) AS (citation text, "sourceLabel" text, url text))
                WITH ORDINALITY"#,
        theme_id,
        json!(sheet.bibliography),
    )
    .execute(transaction)
    .await?;
    Ok(())
}
