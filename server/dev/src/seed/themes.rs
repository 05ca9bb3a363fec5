use std::path::{Path, PathBuf};

use chrono_tz::Tz;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{read_json, read_text, resolve_seed_path};
use crate::themes::{ThemeFixture, insert_theme};

/// Publishes the numbered theme directories, one a week, going back from the current week.
pub async fn seed_themes(
    transaction: &mut PgConnection,
    time_zone: Tz,
) -> anyhow::Result<Vec<Uuid>> {
    let mut theme_ids = Vec::new();
    for directory in list_numbered_directories()? {
        theme_ids.push(insert_theme(transaction, read_theme(&directory)?, time_zone).await?);
    }
    Ok(theme_ids)
}

pub fn read_theme(directory: &Path) -> anyhow::Result<ThemeFixture> {
    let sheet = read_text(&directory.join("sheet.md"))?;
    Ok(ThemeFixture { sheet, ..read_json(&directory.join("theme.json"))? })
}

fn list_numbered_directories() -> anyhow::Result<Vec<PathBuf>> {
    let mut directories = Vec::new();
    for entry in resolve_seed_path("themes").read_dir()? {
        let entry = entry?;
        if entry.file_name().to_string_lossy().starts_with(char::is_numeric) {
            directories.push(entry.path());
        }
    }
    directories.sort();
    Ok(directories)
}
