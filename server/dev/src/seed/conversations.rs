use sqlx::PgConnection;

use super::SeedIds;

pub async fn seed_conversations(
    _transaction: &mut PgConnection,
    _ids: &SeedIds,
) -> anyhow::Result<()> {
    Ok(())
}
