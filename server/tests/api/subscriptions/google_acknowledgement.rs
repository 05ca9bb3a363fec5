use super::{mock_google_play::*, *};

async fn set_up_purchase(pool: PgPool, play_state: &str) -> (TestServer, MockGooglePlay) {
    let (server, store, learner) = set_up_google_play(pool).await;
    let overrides = json!({ "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING" });
    store.report_subscription(play_state, overrides).await;
    send_purchase_token(&learner).await.expect_success();
    (server, store)
}

/// Runs the queue for long enough to include two retries, and counts the acknowledgement requests.
async fn count_acknowledgements(server: &TestServer, store: &MockGooglePlay) -> usize {
    for _ in 0..3 {
        server.run_delayed_jobs().await;
    }
    list_requests(&store.api, ":acknowledge").await.len()
}

#[sqlx::test(migrations = false)]
async fn new_purchase_is_acknowledged_once(pool: PgPool) {
    let (server, store) = set_up_purchase(pool, "ACTIVE").await;
    store.answer_next_acknowledgement(200).await;

    assert_eq!(count_acknowledgements(&server, &store).await, 1);
}

#[sqlx::test(migrations = false)]
async fn failed_acknowledgement_is_retried(pool: PgPool) {
    let (server, store) = set_up_purchase(pool, "ACTIVE").await;
    store.answer_next_acknowledgement(503).await;
    store.answer_next_acknowledgement(200).await;

    assert_eq!(count_acknowledgements(&server, &store).await, 2);
}

#[sqlx::test(migrations = false)]
async fn purchase_acknowledged_in_the_meantime_is_skipped(pool: PgPool) {
    let (server, store) = set_up_purchase(pool, "ACTIVE").await;
    store.report_state("ACTIVE").await;

    assert_eq!(count_acknowledgements(&server, &store).await, 0);
}

#[sqlx::test(migrations = false)]
async fn pending_payment_is_not_acknowledged(pool: PgPool) {
    let (server, store) = set_up_purchase(pool, "PENDING").await;

    assert_eq!(count_acknowledgements(&server, &store).await, 0);
}
