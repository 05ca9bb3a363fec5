//! Role assignment, which is an operator's subcommand and has no route.

use anyhow::Context;
use sqlx::PgPool;

use super::model::Role;
use crate::{attempts::counters::adjust_user_counts, auth::credentials::EmailAddress};

pub async fn assign_role(pool: &PgPool, email: &EmailAddress, role: Role) -> anyhow::Result<()> {
    let email = email.as_str();
    let mut transaction = pool.begin().await?;
    let user = sqlx::query!(
        r#"SELECT id, role AS "role: Role" FROM users WHERE email = $1 FOR UPDATE"#,
        email,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .with_context(|| format!("no account has email {email}; create it in the app first"))?;
    sqlx::query!("UPDATE users SET role = $2 WHERE id = $1", user.id, role as Role)
        .execute(&mut *transaction)
        .await?;

    // Only learners count in statistics.
    if user.role == Role::Learner && role != Role::Learner {
        adjust_user_counts(&mut transaction, user.id, -1).await?;
    } else if user.role != Role::Learner && role == Role::Learner {
        adjust_user_counts(&mut transaction, user.id, 1).await?;
    }
    Ok(transaction.commit().await?)
}
