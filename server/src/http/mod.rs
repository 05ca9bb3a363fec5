//! HTTP code shared by every domain module.

pub mod extract;
mod health;
mod middleware;
mod openapi;
pub mod pagination;
pub mod router;
pub mod server;
pub mod text;
