//! Storage of a theme's three parts. A part without a `drafts` row reads as its published version.
//!
//! A write locks the trainer's `users` row before the `drafts` row, as account deletion does.

use anyhow::Context;
use aws_lc_rs::digest::{SHA256, digest};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use serde_json::{Value, json};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::contents::{QuizDraft, SheetDraft};
use crate::{content::model::QuizKind, error::ApiResult};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "draft_part", rename_all = "camelCase")]
pub enum DraftPart {
    Synthesis,
    Practical,
    Sheet,
}

impl From<QuizKind> for DraftPart {
    fn from(kind: QuizKind) -> Self {
        match kind {
            QuizKind::Synthesis => Self::Synthesis,
            QuizKind::Practical => Self::Practical,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct DraftContents {
    pub synthesis: QuizDraft,
    pub practical: QuizDraft,
    pub sheet: SheetDraft,
}

#[derive(Serialize, ToSchema)]
pub struct DraftPartStates {
    pub synthesis: DraftPartState,
    pub practical: DraftPartState,
    pub sheet: DraftPartState,
}

impl DraftPartStates {
    pub fn get(&self, part: DraftPart) -> &DraftPartState {
        match part {
            DraftPart::Synthesis => &self.synthesis,
            DraftPart::Practical => &self.practical,
            DraftPart::Sheet => &self.sheet,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DraftPartState {
    /// Identifies the part's content.
    pub digest: String,
    #[serde(skip)]
    pub published_digest: Option<String>,
    /// Whether the content is that of the current published version.
    pub is_published: bool,
    #[schema(required)]
    pub approval: Option<DraftAttribution>,
    #[schema(required)]
    pub last_edit: Option<DraftAttribution>,
}

/// Who edited or approved a part, and when.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DraftAttribution {
    #[serde(skip)]
    pub user_id: Option<Uuid>,
    /// Null if the account is deleted or has no display name.
    #[schema(required)]
    pub display_name: Option<String>,
    pub timestamp: DateTime<Utc>,
}

struct PartRow {
    part: DraftPart,
    content: Value,
    is_published: bool,
    approved_by: Option<Uuid>,
    approver_name: Option<String>,
    approved_at: Option<DateTime<Utc>>,
    edited_by: Option<Uuid>,
    editor_name: Option<String>,
    edited_at: Option<DateTime<Utc>>,
}

impl PartRow {
    fn parse_content<Content: DeserializeOwned>(&self) -> anyhow::Result<Content> {
        Content::deserialize(&self.content)
            .with_context(|| format!("stored content of part {:?} is malformed", self.part))
    }

    fn get_approval(&self) -> Option<DraftAttribution> {
        let display_name = self.approver_name.clone();
        Some(DraftAttribution {
            user_id: self.approved_by,
            display_name,
            timestamp: self.approved_at?,
        })
    }

    fn get_last_edit(&self) -> Option<DraftAttribution> {
        let display_name = self.editor_name.clone();
        Some(DraftAttribution { user_id: self.edited_by, display_name, timestamp: self.edited_at? })
    }
}

pub fn calculate_digest(value: &impl Serialize) -> String {
    BASE64_URL_SAFE_NO_PAD.encode(digest(&SHA256, json!(value).to_string().as_bytes()))
}

pub async fn load_parts(
    connection: &mut PgConnection,
    theme_id: Uuid,
) -> ApiResult<(DraftContents, DraftPartStates)> {
    let rows = sqlx::query_as!(
        PartRow,
        r#"SELECT part AS "part!: _", content AS "content!", is_published AS "is_published!",
                  approved_by, approver.display_name AS "approver_name?", parts.approved_at,
                  edited_by, editor.display_name AS "editor_name?", edited_at
           FROM (
               SELECT part, content, false AS is_published, approved_by, approved_at,
                      edited_by, edited_at
               FROM drafts WHERE theme_id = $1
               UNION ALL
               SELECT part, content, true, approved_by, approved_at, NULL, NULL
               FROM published_parts WHERE theme_id = $1
           ) AS parts
           LEFT JOIN users AS approver ON approver.id = approved_by
           LEFT JOIN users AS editor ON editor.id = edited_by"#,
        theme_id,
    )
    .fetch_all(connection)
    .await?;

    let (synthesis, synthesis_state) = read_part(&rows, DraftPart::Synthesis)?;
    let (practical, practical_state) = read_part(&rows, DraftPart::Practical)?;
    let (sheet, sheet_state) = read_part(&rows, DraftPart::Sheet)?;
    Ok((
        DraftContents { synthesis, practical, sheet },
        DraftPartStates {
            synthesis: synthesis_state,
            practical: practical_state,
            sheet: sheet_state,
        },
    ))
}

fn read_part<Content: Default + Serialize + DeserializeOwned>(
    rows: &[PartRow],
    part: DraftPart,
) -> anyhow::Result<(Content, DraftPartState)> {
    let draft_row = rows.iter().find(|row| row.part == part && !row.is_published);
    let published_row = rows.iter().find(|row| row.part == part && row.is_published);
    let current_row = draft_row.or(published_row);

    let content: Content = current_row.map(PartRow::parse_content).transpose()?.unwrap_or_default();
    let published_content = published_row.map(PartRow::parse_content::<Content>).transpose()?;
    let state = DraftPartState {
        digest: calculate_digest(&content),
        published_digest: published_content.as_ref().map(calculate_digest),
        is_published: current_row.is_some_and(|row| row.is_published),
        approval: current_row.and_then(PartRow::get_approval),
        last_edit: current_row.and_then(PartRow::get_last_edit),
    };
    Ok((content, state))
}

/// Replaces a part's draft and clears its approval.
pub async fn store_content(
    connection: &mut PgConnection,
    theme_id: Uuid,
    part: DraftPart,
    content: &impl Serialize,
    trainer_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO drafts (theme_id, part, content, edited_by)
         VALUES ($1, $2, $3, (SELECT id FROM users WHERE id = $4 FOR KEY SHARE))
         ON CONFLICT (theme_id, part) DO UPDATE
         SET content = $3, edited_by = excluded.edited_by, edited_at = now(),
             approved_by = NULL, approved_at = NULL",
        theme_id,
        part as DraftPart,
        json!(content),
        trainer_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Records the approval of a part's draft, or clears it if `approved_by` is `None`.
pub async fn store_approval(
    connection: &mut PgConnection,
    theme_id: Uuid,
    part: DraftPart,
    approved_by: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE drafts
         SET approved_by = (SELECT id FROM users WHERE id = $3 FOR KEY SHARE), approved_at = $4
         WHERE theme_id = $1 AND part = $2",
        theme_id,
        part as DraftPart,
        approved_by,
        approved_by.map(|_| Utc::now()),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_drafts(connection: &mut PgConnection, theme_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM drafts WHERE theme_id = $1", theme_id).execute(connection).await?;
    Ok(())
}
