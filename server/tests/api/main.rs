//! API tests. Each starts the production router on its own port and its own database.

mod access;
mod accounts;
mod attempts;
mod auth;
mod authoring;
mod batching;
mod connection_cache;
mod content;
mod discussions;
mod http;
mod jobs;
mod messages;
mod notifications;
mod progress;
mod realtime;
mod repetition;
mod revisions;
mod route_guards;
mod sheets;
mod subscriptions;
mod support;
mod verification;
