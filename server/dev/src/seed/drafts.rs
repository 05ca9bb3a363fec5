use posolo_server::state::AppState;
use sqlx::PgConnection;

use super::SeedIds;

pub async fn seed_drafts(
    _transaction: &mut PgConnection,
    _state: &AppState,
    _ids: &SeedIds,
) -> anyhow::Result<()> {
    Ok(())
}
