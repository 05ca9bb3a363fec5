//! Loads the sample data of the repository's `dev/seed` directory into an empty database.

mod accounts;
mod attempts;
mod conversations;
mod discussions;
mod drafts;
mod proofs;
mod revisions;
mod themes;

use std::{
    collections::BTreeMap,
    fs,
    path::{Path, PathBuf},
};

use anyhow::Context;
use posolo_server::state::AppState;
use serde::de::DeserializeOwned;
use uuid::Uuid;

/// Ids of the rows that later seeding steps refer to.
struct SeedIds {
    /// Test logins, by the part of the email address before `@`.
    logins: BTreeMap<String, Uuid>,
    peers: Vec<Uuid>,
    /// Newest week first.
    themes: Vec<Uuid>,
}

impl SeedIds {
    fn get_login(&self, name: &str) -> anyhow::Result<Uuid> {
        self.logins.get(name).copied().with_context(|| format!("accounts.json has no login {name}"))
    }
}

/// Does nothing if the database has an account. One transaction, so a failure leaves it empty.
pub async fn seed_database(state: &AppState) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let any_user =
        sqlx::query!("SELECT id FROM users LIMIT 1").fetch_optional(&mut *transaction).await?;
    if any_user.is_some() {
        return Ok(());
    }

    tracing::info!("seeding sample data");
    let ids = SeedIds {
        logins: accounts::seed_logins(&mut transaction).await?,
        peers: accounts::seed_peers(&mut transaction).await?,
        themes: themes::seed_themes(&mut transaction, state.config.time_zone).await?,
    };
    attempts::seed_attempts(&mut transaction, &ids).await?;
    proofs::seed_proofs(&mut transaction, state, &ids).await?;
    revisions::seed_revisions(&mut transaction, state, &ids).await?;
    discussions::seed_discussions(&mut transaction, &ids).await?;
    conversations::seed_conversations(&mut transaction, &ids).await?;
    drafts::seed_drafts(&mut transaction, state, &ids).await?;
    Ok(transaction.commit().await?)
}

fn resolve_seed_path(relative_path: impl AsRef<Path>) -> PathBuf {
    Path::new(env!("CARGO_MANIFEST_DIR")).join("../../dev/seed").join(relative_path)
}

fn read_text(path: &Path) -> anyhow::Result<String> {
    fs::read_to_string(path).with_context(|| format!("cannot read {}", path.display()))
}

fn read_json<T: DeserializeOwned>(path: &Path) -> anyhow::Result<T> {
    serde_json::from_str(&read_text(path)?)
        .with_context(|| format!("cannot parse {}", path.display()))
}
