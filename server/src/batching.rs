//! Serves concurrent requests with one SQL statement. Most of a short statement's cost is its round
//! trip, executor start-up and commit, which a batch pays once.

use std::{collections::HashMap, mem, sync::Arc, time::Duration};

use sqlx::{PgConnection, PgPool};
use tokio::{
    sync::{mpsc, oneshot},
    time::timeout,
};
use tracing::{Instrument, Span};

use crate::{
    connection_cache::ConnectionCache,
    error::{ApiError, ApiResult, ErrorCode},
};

pub const MAX_BATCH_SIZE: usize = 128;
/// How long inputs wait for the running batch, so that a stalled statement delays no other batch.
const MAX_QUEUE_TIME: Duration = Duration::from_millis(10);
const BATCH_TIMEOUT: Duration = Duration::from_secs(30);

/// Outputs by the 1-based position of their input, as `WITH ORDINALITY` numbers it.
pub type BatchOutputs<Output> = HashMap<i64, Output>;

pub trait BatchStatement: 'static {
    type Input: Send + Sync;
    type Output: Send;

    fn execute_batch(
        connection: &mut PgConnection,
        inputs: &[Self::Input],
    ) -> impl Future<Output = sqlx::Result<BatchOutputs<Self::Output>>> + Send;
}

struct Call<Statement: BatchStatement> {
    input: Statement::Input,
    output_sender: oneshot::Sender<ApiResult<Option<Statement::Output>>>,
    span: Span,
}

/// An input runs at once if no batch is running; the inputs that arrive meanwhile form the next
/// batch. A batch starts after its inputs were submitted, so no caller reads stale data.
pub struct Batcher<Statement: BatchStatement> {
    call_sender: mpsc::UnboundedSender<Call<Statement>>,
}

impl<Statement: BatchStatement> Batcher<Statement> {
    /// Spawns a task that runs until the batcher is dropped.
    pub fn new(pool: PgPool) -> Self {
        let (call_sender, call_receiver) = mpsc::unbounded_channel();
        tokio::spawn(dispatch_batches(ConnectionCache::new(pool), call_receiver));
        Self { call_sender }
    }

    /// Returns `None` if the statement has no output for `input`.
    pub async fn submit(&self, input: Statement::Input) -> ApiResult<Option<Statement::Output>> {
        let (output_sender, output_receiver) = oneshot::channel();
        // A failed send drops `output_sender`, which is reported below.
        self.call_sender.send(Call { input, output_sender, span: Span::current() }).ok();
        output_receiver.await.map_err(|_| {
            ApiError::new(ErrorCode::ServiceUnavailable, "batched statement did not complete")
        })?
    }
}

async fn dispatch_batches<Statement: BatchStatement>(
    connections: ConnectionCache,
    mut call_receiver: mpsc::UnboundedReceiver<Call<Statement>>,
) {
    let mut calls = Vec::new();
    while call_receiver.recv_many(&mut calls, MAX_BATCH_SIZE).await > 0 {
        // SQLx's log lines carry the id of the batch's first request.
        let span = calls[0].span.clone();
        let batch = run_batch(connections.clone(), mem::take(&mut calls)).instrument(span);
        // After the timeout, the batch keeps running beside the next one.
        timeout(MAX_QUEUE_TIME, tokio::spawn(batch)).await.ok();
    }
}

async fn run_batch<Statement: BatchStatement>(
    connections: ConnectionCache,
    calls: Vec<Call<Statement>>,
) {
    let (inputs, output_senders): (Vec<_>, Vec<_>) =
        calls.into_iter().map(|call| (call.input, call.output_sender)).unzip();
    let execution = async {
        let mut connection = connections.acquire().await?;
        let outputs = Statement::execute_batch(&mut connection, &inputs).await?;
        connections.release(connection);
        Ok::<_, Arc<sqlx::Error>>(outputs)
    };
    let Ok(mut result) = timeout(BATCH_TIMEOUT, execution).await else {
        tracing::error!("batched statement did not complete within {BATCH_TIMEOUT:?}");
        return;
    };

    for (position, output_sender) in (1..).zip(output_senders) {
        let output = match &mut result {
            Ok(outputs) => Ok(outputs.remove(&position)),
            Err(error) => Err(ApiError::Database(error.clone())),
        };
        // The receiver is gone if its client has disconnected.
        output_sender.send(output).ok();
    }
}
