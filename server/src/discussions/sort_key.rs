//! Pagination of lists that are ordered by creation time.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use crate::{
    error::ApiResult,
    http::pagination::{PageQuery, truncate_page},
};

pub struct SortKey {
    pub created_at: DateTime<Utc>,
    pub id: Uuid,
}

/// Returns the `created_at` and `id` of the previous page's last row. The first page has no time.
pub fn decode_sort_key(page: &PageQuery) -> ApiResult<(Option<DateTime<Utc>>, Uuid)> {
    let (created_at, id) = page.decode_cursor::<(DateTime<Utc>, Uuid)>()?.unzip();
    Ok((created_at, id.unwrap_or_default()))
}

/// Returns the ids of one page and the cursor of the next.
pub fn collect_page_ids(mut keys: Vec<SortKey>) -> (Vec<Uuid>, Option<String>) {
    let next_cursor = truncate_page(&mut keys, |key| (key.created_at, key.id));
    (keys.into_iter().map(|key| key.id).collect(), next_cursor)
}
