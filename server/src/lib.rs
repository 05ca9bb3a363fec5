//! The Posolo API. Each domain module owns its routes, payload types, SQL and rules.

#![cfg_attr(not(test), warn(clippy::expect_used, clippy::unwrap_used))]

pub mod accounts;
pub mod attempts;
pub mod auth;
pub mod config;
pub mod content;
pub mod database;
pub mod error;
pub mod http;
pub mod jobs;
pub mod mail;
pub mod rate_limit;
pub mod runtime;
pub mod state;
