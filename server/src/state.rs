use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::{
    attempts::answer_store::StoreAnswers,
    auth::{authenticator::Authenticator, tokens::TokenKeys},
    batching::Batcher,
    config::Config,
    connection_cache::ConnectionCache,
    mail::MailTransport,
    notifications::PushSender,
    realtime::RoomRegistry,
    subscriptions::Stores,
};

/// Clients of external systems. Each entry point supplies its own.
pub struct Services {
    pub mail_transport: Arc<dyn MailTransport>,
    pub stores: Stores,
    /// Without one, new themes are announced by mail.
    pub push_sender: Option<Arc<dyn PushSender>>,
}

#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    /// Connections of `pool` for the quiz routes.
    pub quiz_connections: ConnectionCache,
    pub config: Arc<Config>,
    pub token_keys: Arc<TokenKeys>,
    pub authenticator: Arc<Authenticator>,
    pub answer_batcher: Arc<Batcher<StoreAnswers>>,
    pub services: Arc<Services>,
    /// The sockets connected to this instance.
    pub rooms: Arc<RoomRegistry>,
    /// Cancelled when the process starts to shut down.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(pool: PgPool, config: Config, services: Services) -> anyhow::Result<Self> {
        Ok(Self {
            authenticator: Arc::new(Authenticator::new(pool.clone())),
            answer_batcher: Arc::new(Batcher::new(pool.clone())),
            quiz_connections: ConnectionCache::new(pool.clone()),
            pool,
            token_keys: Arc::new(TokenKeys::new(&config.token_secret)?),
            config: Arc::new(config),
            services: Arc::new(services),
            rooms: Arc::default(),
            shutdown: CancellationToken::new(),
        })
    }
}
