//! Reading, searching and bookmarking summary sheets.

mod bookmarks;
mod listing;
mod model;
mod reading;
mod search;

use utoipa::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

/// `routes!` does not collect the schemas of query parameters.
#[derive(OpenApi)]
#[openapi(components(schemas(search::SheetSearchText)))]
struct ParameterSchemas;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ParameterSchemas::openapi())
        .routes(routes!(listing::list_sheets))
        .routes(routes!(listing::list_offline_sheets))
        .routes(routes!(search::search_sheets))
        .routes(routes!(reading::get_sheet))
        .routes(routes!(bookmarks::add_bookmark, bookmarks::remove_bookmark))
}
