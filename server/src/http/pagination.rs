//! Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::{DateTime, Datelike, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use serde_json::json;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

pub const PAGE_SIZE: usize = 20;
/// SQL `LIMIT` of a page query. The extra row reveals whether another page follows.
pub const PAGE_QUERY_LIMIT: i64 = PAGE_SIZE as i64 + 1;

/// A sort key, or a tuple of them, that a cursor can carry.
pub trait CursorKey: Serialize + DeserializeOwned {
    /// Whether PostgreSQL can represent the value.
    fn is_in_range(&self) -> bool {
        true
    }
}

impl CursorKey for bool {}
impl CursorKey for i64 {}
impl CursorKey for Uuid {}

impl CursorKey for NaiveDate {
    fn is_in_range(&self) -> bool {
        self.year() > 0
    }
}

impl CursorKey for DateTime<Utc> {
    fn is_in_range(&self) -> bool {
        self.date_naive().is_in_range()
    }
}

impl<A: CursorKey, B: CursorKey> CursorKey for (A, B) {
    fn is_in_range(&self) -> bool {
        self.0.is_in_range() && self.1.is_in_range()
    }
}

impl<A: CursorKey, B: CursorKey, C: CursorKey> CursorKey for (A, B, C) {
    fn is_in_range(&self) -> bool {
        self.0.is_in_range() && self.1.is_in_range() && self.2.is_in_range()
    }
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// `nextCursor` of the previous page. Omit it for the first page.
    #[garde(skip)]
    cursor: Option<String>,
}

impl PageQuery {
    pub fn decode_cursor<K: CursorKey>(&self) -> ApiResult<Option<K>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        BASE64_URL_SAFE_NO_PAD
            .decode(cursor)
            .ok()
            .and_then(|bytes| serde_json::from_slice(&bytes).ok())
            .filter(K::is_in_range)
            .map(Some)
            .ok_or_else(|| ApiError::invalid_field("cursor", "not a cursor issued by this list"))
    }
}

/// Cuts `rows`, fetched with [`PAGE_QUERY_LIMIT`], to one page and returns the next page's cursor.
pub fn truncate_page<T, K: CursorKey>(
    rows: &mut Vec<T>,
    get_key: impl FnOnce(&T) -> K,
) -> Option<String> {
    if rows.len() <= PAGE_SIZE {
        return None;
    }
    rows.truncate(PAGE_SIZE);
    let key = get_key(rows.last()?);
    Some(BASE64_URL_SAFE_NO_PAD.encode(json!(key).to_string()))
}

/// Defines the response type of a paginated list.
#[macro_export]
macro_rules! define_page {
    ($name:ident, $item:ident) => {
        #[derive(serde::Serialize, utoipa::ToSchema)]
        #[serde(rename_all = "camelCase")]
        pub struct $name {
            pub items: Vec<$item>,
            /// Null on the last page.
            #[schema(required)]
            pub next_cursor: Option<String>,
        }
    };
}
