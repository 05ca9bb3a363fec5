//! Revises one theme after the seeded attempts, so that its learners have a revision notice.

use std::collections::BTreeMap;

use posolo_server::{
    content::publication::{Publication, publish_content},
    state::AppState,
};
use serde::Deserialize;
use sqlx::PgConnection;

use super::{SeedIds, read_json, resolve_seed_path, themes::read_theme};
use crate::themes::QuestionFixture;

const THEME_DIRECTORY: &str = "themes/04-metformin-and-the-kidney";
const THEME_INDEX: usize = 3;

/// The format of a `revision.json`. Each question replaces the one at its index in `theme.json`.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct RevisionFixture {
    change_note: String,
    synthesis: BTreeMap<usize, QuestionFixture>,
    practical: BTreeMap<usize, QuestionFixture>,
}

pub async fn seed_revisions(
    transaction: &mut PgConnection,
    state: &AppState,
    ids: &SeedIds,
) -> anyhow::Result<()> {
    let directory = resolve_seed_path(THEME_DIRECTORY);
    let revision: RevisionFixture = read_json(&directory.join("revision.json"))?;
    let mut theme = read_theme(&directory)?;
    for (index, question) in revision.synthesis {
        theme.synthesis[index] = question;
    }
    for (index, question) in revision.practical {
        theme.practical[index] = question;
    }

    let publication = Publication {
        sheet: None,
        change_note: Some(revision.change_note),
        ..theme.into_publication(ids.themes[THEME_INDEX])
    };
    Ok(publish_content(transaction, &publication, state.config.time_zone).await?)
}
