use anyhow::Context;
use chrono::{TimeDelta, Utc};
use posolo_server::{
    authoring::{
        contents::{BibEntryDraft, OptionDraft, QuestionDraft, QuizDraft, SheetDraft},
        parts::{DraftPart, store_approval, store_content},
    },
    content::{
        calendar::calculate_week_start,
        model::{BibEntry, ThemeCategory},
    },
    state::AppState,
};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{SeedIds, resolve_seed_path, themes::read_theme};
use crate::themes::QuestionFixture;

const UNFINISHED_QUESTION_INDEX: usize = 3;

/// Creates next week's theme as a draft whose practical quiz still lacks one correct option.
pub async fn seed_drafts(
    transaction: &mut PgConnection,
    state: &AppState,
    ids: &SeedIds,
) -> anyhow::Result<()> {
    let fixture = read_theme(&resolve_seed_path("themes/draft-sglt2-inhibitors"))?;
    let trainer_id = ids.get_login("trainer")?;
    let theme_id = sqlx::query_scalar!(
        "INSERT INTO themes (id, title, category, week_start) VALUES (md5($1)::uuid, $1, $2, $3)
         RETURNING id",
        fixture.title,
        fixture.category as ThemeCategory,
        calculate_week_start(Utc::now(), state.config.time_zone) + TimeDelta::weeks(1),
    )
    .fetch_one(&mut *transaction)
    .await?;

    let synthesis = convert_quiz(fixture.synthesis);
    let sheet = convert_sheet(fixture.sheet, fixture.bibliography);
    let mut practical = convert_quiz(fixture.practical);
    let unfinished_question =
        practical.questions.get_mut(UNFINISHED_QUESTION_INDEX).with_context(|| {
            format!("practical has no question at index {UNFINISHED_QUESTION_INDEX}")
        })?;
    for option in &mut unfinished_question.options {
        option.correct = false;
    }

    store_content(transaction, theme_id, DraftPart::Synthesis, &synthesis, trainer_id).await?;
    store_content(transaction, theme_id, DraftPart::Practical, &practical, trainer_id).await?;
    store_content(transaction, theme_id, DraftPart::Sheet, &sheet, trainer_id).await?;
    for part in [DraftPart::Synthesis, DraftPart::Sheet] {
        store_approval(transaction, theme_id, part, Some(trainer_id)).await?;
    }
    Ok(())
}

fn convert_quiz(fixtures: Vec<QuestionFixture>) -> QuizDraft {
    let questions = fixtures.into_iter().map(|fixture| {
        let options = fixture.options.into_iter().map(|option| OptionDraft {
            option_key: Uuid::new_v4(),
            text: option.text.into(),
            correct: option.correct,
        });
        QuestionDraft {
            question_key: Uuid::new_v4(),
            stem: fixture.stem.into(),
            multiple: fixture.multiple,
            options: options.collect(),
            explanation: fixture.explanation.into(),
            points: fixture.points,
        }
    });
    QuizDraft { questions: questions.collect() }
}

fn convert_sheet(body_markdown: String, entries: Vec<BibEntry>) -> SheetDraft {
    let bibliography = entries.into_iter().map(|entry| BibEntryDraft {
        citation: entry.citation.into(),
        source_label: entry.source_label.into(),
        url: entry.url.unwrap_or_default().into(),
    });
    SheetDraft { body_markdown: body_markdown.into(), bibliography: bibliography.collect() }
}
