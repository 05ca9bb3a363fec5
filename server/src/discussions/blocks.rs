//! A block removes one member's posts from what another member reads.

use axum::{Json, extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    members::{MemberPage, load_member_page, lock_restrictable_member},
    sort_key::{SortKey, decode_sort_key},
};
use crate::{
    auth::access::CurrentOrFormerSubscriber,
    error::{ApiError, ApiResult},
    http::{
        extract::{Path, ValidQuery},
        pagination::{PAGE_QUERY_LIMIT, PageQuery},
    },
    state::AppState,
};

/// List the members whom the caller has blocked, latest first.
#[utoipa::path(
    get, path = "/blocks", tag = "discussions",
    params(PageQuery),
    responses((status = OK, body = MemberPage))
)]
pub async fn list_blocked_members(
    State(state): State<AppState>,
    CurrentOrFormerSubscriber(user): CurrentOrFormerSubscriber,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<MemberPage>> {
    let (cursor_time, cursor_id) = decode_sort_key(&page)?;
    let keys = sqlx::query_as!(
        SortKey,
        "SELECT created_at, blocked_id AS id FROM blocks
         WHERE blocker_id = $1
           AND (created_at, blocked_id) < (coalesce($2, 'infinity'::timestamptz), $3)
         ORDER BY created_at DESC, blocked_id DESC LIMIT $4",
        user.id,
        cursor_time,
        cursor_id,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(load_member_page(&state.pool, keys).await?))
}

/// Block a member other than a trainer. The member is not told.
#[utoipa::path(
    put, path = "/blocks/{id}", tag = "discussions",
    params(("id" = Uuid, Path, description = "Id of the member.")),
    responses((status = NO_CONTENT))
)]
pub async fn block_member(
    State(state): State<AppState>,
    CurrentOrFormerSubscriber(user): CurrentOrFormerSubscriber,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if id == user.id {
        return Err(ApiError::invalid_field("id", "a member cannot block their own account"));
    }
    let mut transaction = state.pool.begin().await?;
    lock_restrictable_member(&mut transaction, id).await?;
    sqlx::query!(
        "INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        user.id,
        id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Unblock a member.
#[utoipa::path(
    delete, path = "/blocks/{id}", tag = "discussions",
    params(("id" = Uuid, Path, description = "Id of the member.")),
    responses((status = NO_CONTENT))
)]
pub async fn unblock_member(
    State(state): State<AppState>,
    CurrentOrFormerSubscriber(user): CurrentOrFormerSubscriber,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2", user.id, id)
        .execute(&state.pool)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}
