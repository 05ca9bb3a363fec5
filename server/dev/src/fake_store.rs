use axum::Router;
use posolo_server::{state::AppState, subscriptions::Stores};
use sqlx::PgPool;

pub fn create_stores(_pool: &PgPool) -> Stores {
    Stores::default()
}

pub fn create_router() -> Router<AppState> {
    Router::new()
}
