//! A suspended member can read, report, block and delete, but not post or edit.

use axum::{Json, extract::State, http::StatusCode};
use sqlx::PgTransaction;
use uuid::Uuid;

use super::{
    members::{MemberPage, load_member_page, lock_restrictable_member},
    sort_key::{SortKey, decode_sort_key},
};
use crate::{
    auth::access::Trainer,
    error::{ApiError, ApiResult, ErrorCode},
    http::{
        extract::{Path, ValidQuery},
        pagination::{PAGE_QUERY_LIMIT, PageQuery},
    },
    state::AppState,
};

/// List the members whose posting is suspended, latest first.
#[utoipa::path(
    get, path = "/staff/suspensions", tag = "moderation",
    params(PageQuery),
    responses((status = OK, body = MemberPage))
)]
pub async fn list_suspended_members(
    State(state): State<AppState>,
    _trainer: Trainer,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<MemberPage>> {
    let (cursor_time, cursor_id) = decode_sort_key(&page)?;
    let keys = sqlx::query_as!(
        SortKey,
        "SELECT created_at, user_id AS id FROM posting_suspensions
         WHERE (created_at, user_id) < (coalesce($1, 'infinity'::timestamptz), $2)
         ORDER BY created_at DESC, user_id DESC LIMIT $3",
        cursor_time,
        cursor_id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(load_member_page(&state.pool, keys).await?))
}

/// Suspend a member's posting until a trainer restores it.
#[utoipa::path(
    put, path = "/staff/suspensions/{id}", tag = "moderation",
    params(("id" = Uuid, Path, description = "Id of the member.")),
    responses((status = NO_CONTENT))
)]
pub async fn suspend_posting(
    State(state): State<AppState>,
    Trainer(trainer): Trainer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    lock_restrictable_member(&mut transaction, id).await?;
    sqlx::query!(
        "INSERT INTO posting_suspensions (user_id) VALUES ($1) ON CONFLICT DO NOTHING",
        id
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    tracing::info!(trainer_id = %trainer.id, member_id = %id, "posting suspended");
    Ok(StatusCode::NO_CONTENT)
}

/// Let a suspended member post again.
#[utoipa::path(
    delete, path = "/staff/suspensions/{id}", tag = "moderation",
    params(("id" = Uuid, Path, description = "Id of the member.")),
    responses((status = NO_CONTENT))
)]
pub async fn restore_posting(
    State(state): State<AppState>,
    Trainer(trainer): Trainer,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM posting_suspensions WHERE user_id = $1", id)
        .execute(&state.pool)
        .await?;
    tracing::info!(trainer_id = %trainer.id, member_id = %id, "posting restored");
    Ok(StatusCode::NO_CONTENT)
}

/// Fails with 403 if the author is suspended. Also locks the author's account against deletion.
pub async fn require_posting_allowed(
    transaction: &mut PgTransaction<'_>,
    author_id: Uuid,
) -> ApiResult<()> {
    let is_suspended = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM posting_suspensions WHERE user_id = $1) AS "is_suspended!"
           FROM users WHERE id = $1 FOR KEY SHARE"#,
        author_id,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or_else(|| ApiError::new(ErrorCode::Unauthenticated, "account is deleted"))?;

    if is_suspended {
        let message = format!("posting is suspended for user_id {author_id}");
        return Err(ApiError::new(ErrorCode::PostingSuspended, message));
    }
    Ok(())
}
