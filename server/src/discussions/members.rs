use serde::{Deserialize, Serialize};
use sqlx::{PgPool, PgTransaction, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::sort_key::{SortKey, collect_page_ids};
use crate::{
    accounts::model::{Profession, Role},
    define_page,
    error::{ApiError, ApiResult},
};

/// What other members see of an account. Staff may have no display name or profession.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    id: Uuid,
    #[schema(required)]
    display_name: Option<String>,
    #[schema(required)]
    profession: Option<Profession>,
    is_trainer: bool,
}

define_page!(MemberPage, Member);

pub async fn load_member_page(pool: &PgPool, keys: Vec<SortKey>) -> sqlx::Result<MemberPage> {
    let (ids, next_cursor) = collect_page_ids(keys);
    let profiles = sqlx::query_scalar!(
        r#"SELECT profile AS "profile!: Json<Member>"
           FROM members WHERE id = ANY($1) ORDER BY array_position($1, id)"#,
        &ids,
    )
    .fetch_all(pool)
    .await?;
    Ok(MemberPage { items: profiles.into_iter().map(|Json(member)| member).collect(), next_cursor })
}

/// Locks the target of a block or a suspension against deletion. A trainer is not a valid target.
pub async fn lock_restrictable_member(
    transaction: &mut PgTransaction<'_>,
    member_id: Uuid,
) -> ApiResult<()> {
    let role = sqlx::query_scalar!(
        r#"SELECT role AS "role: Role" FROM users WHERE id = $1 FOR KEY SHARE"#,
        member_id,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("member_id", member_id))?;

    if role == Role::Trainer {
        return Err(ApiError::invalid_field("id", "a trainer cannot be blocked or suspended"));
    }
    Ok(())
}
