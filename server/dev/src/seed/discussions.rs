use sqlx::PgConnection;

use super::SeedIds;

pub async fn seed_discussions(
    _transaction: &mut PgConnection,
    _ids: &SeedIds,
) -> anyhow::Result<()> {
    Ok(())
}
