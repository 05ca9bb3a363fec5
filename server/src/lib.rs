//! The Posolo API. Each domain module owns its routes, payload types, SQL and rules.

#![cfg_attr(not(test), warn(clippy::expect_used, clippy::unwrap_used))]

pub mod accounts;
pub mod attempts;
pub mod auth;
pub mod authoring;
mod badge_count;
pub mod batching;
pub mod config;
pub mod connection_cache;
pub mod content;
pub mod database;
pub mod discussions;
pub mod error;
pub mod http;
pub mod jobs;
pub mod mail;
pub mod messages;
pub mod notifications;
pub mod progress;
#[cfg(test)]
mod property_testing;
pub mod rate_limit;
pub mod realtime;
pub mod repetition;
pub mod revisions;
pub mod runtime;
pub mod sheets;
pub mod state;
pub mod subscriptions;
pub mod verification;
