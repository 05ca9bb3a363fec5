//! Reads the current role, verification and subscription of a session's account.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::access::{AccessLevel, AuthenticatedUser};
use crate::{
    accounts::model::Role,
    batching::{BatchOutputs, BatchStatement, Batcher},
    error::{ApiError, ApiResult, ErrorCode},
};

/// Caches nothing, so that a revocation applies to the next request on every instance.
pub struct Authenticator {
    batcher: Batcher<LoadUsers>,
}

impl Authenticator {
    pub fn new(pool: PgPool) -> Self {
        Self { batcher: Batcher::new(pool) }
    }

    pub async fn load_user(&self, session_id: Uuid) -> ApiResult<AuthenticatedUser> {
        let user = self.batcher.submit(session_id).await?;
        user.ok_or_else(|| ApiError::new(ErrorCode::Unauthenticated, "session is revoked"))
    }
}

struct LoadUsers;

impl BatchStatement for LoadUsers {
    type Input = Uuid;
    type Output = AuthenticatedUser;

    async fn execute_batch(
        connection: &mut PgConnection,
        session_ids: &[Uuid],
    ) -> sqlx::Result<BatchOutputs<AuthenticatedUser>> {
        // `(SELECT $1)` hides the array's length, for which PostgreSQL would plan each execution anew.
        let rows = sqlx::query!(
            r#"SELECT position AS "position!", session_id AS "session_id!", user_id AS "id!",
                      role AS "role!: Role", access AS "access!: AccessLevel"
               FROM unnest((SELECT $1::uuid[])) WITH ORDINALITY AS requests (session_id, position)
               JOIN session_access USING (session_id)"#,
            session_ids,
        )
        .fetch_all(connection)
        .await?;

        let users = rows.into_iter().map(|row| {
            let user = AuthenticatedUser {
                id: row.id,
                session_id: row.session_id,
                role: row.role,
                access: row.access,
            };
            (row.position, user)
        });
        Ok(users.collect())
    }
}
