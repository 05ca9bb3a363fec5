use axum::{extract::State, http::StatusCode};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{model::Role, password::confirm_password};
use crate::{
    attempts::counters::adjust_user_counts,
    auth::{
        access::AuthenticatedUser, credentials::CurrentPassword,
        sessions::create_deleted_account_error,
    },
    error::ApiResult,
    http::extract::ValidJson,
    mail::notices::{AccountNotice, enqueue_notice},
    state::AppState,
    verification::storage::enqueue_proof_deletion,
};

#[derive(Deserialize, Validate, ToSchema)]
pub struct AccountDeletion {
    #[garde(dive)]
    password: CurrentPassword,
}

/// Delete the account and its data. Its posts remain, without an author.
#[utoipa::path(
    delete, path = "/account", tag = "accounts",
    request_body = AccountDeletion,
    responses((status = NO_CONTENT))
)]
pub async fn delete_account(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    ValidJson(request): ValidJson<AccountDeletion>,
) -> ApiResult<StatusCode> {
    confirm_password(&state.pool, user.id, request.password).await?;

    let mut transaction = state.pool.begin().await?;
    let account = sqlx::query!(
        r#"SELECT email, role AS "role: Role" FROM users WHERE id = $1 FOR UPDATE"#,
        user.id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_deleted_account_error)?;
    if account.role == Role::Learner {
        adjust_user_counts(&mut transaction, user.id, -1).await?;
    }
    enqueue_proof_deletion(&mut transaction, user.id).await?;
    // Foreign keys delete or anonymise every row that refers to the user, sessions included.
    sqlx::query!("DELETE FROM users WHERE id = $1", user.id).execute(&mut *transaction).await?;
    enqueue_notice(&mut transaction, &account.email, AccountNotice::AccountDeleted).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
