//! API tests. Each starts the production router on its own port and its own database.

mod access;
mod attempts;
mod auth;
mod content;
mod http;
mod jobs;
mod support;
