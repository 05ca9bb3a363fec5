use posolo_server::jobs::Job;
use wiremock::ResponseTemplate;

use super::{mock_app_store::*, *};

async fn set_up_due_subscription(pool: PgPool) -> (TestServer, MockAppStore, TestUser) {
    let (server, store, learner) = set_up_app_store(pool).await;
    store.send_receipt(&learner).await.expect_success();
    server.execute_sql("UPDATE subscriptions SET expires_at = now(), next_check_at = now()").await;
    (server, store, learner)
}

async fn run_recheck(server: &TestServer) {
    Job::RecheckSubscriptions.run(&server.state).await.unwrap();
}

async fn run_next_scheduled_recheck(server: &TestServer) {
    let statement =
        "UPDATE subscriptions SET next_check_at = next_check_at - interval '15 minutes'";
    server.execute_sql(statement).await;
    run_recheck(server).await;
}

#[sqlx::test(migrations = false)]
async fn recheck_finds_a_renewal_whose_notification_was_lost(pool: PgPool) {
    let (server, _store, learner) = set_up_due_subscription(pool).await;

    run_recheck(&server).await;

    learner.assert_subscription("active", "full").await;
}

#[sqlx::test(migrations = false)]
async fn only_a_subscription_near_expiry_is_rechecked(pool: PgPool) {
    let (server, store, learner) = set_up_app_store(pool).await;
    for (remaining_hours, expected_state) in [(48, "active"), (1, "expired")] {
        let expires_at = Utc::now() + TimeDelta::hours(remaining_hours);
        let transaction = json!({ "expiresDate": expires_at.timestamp_millis() });
        store.report_subscription(ACTIVE, transaction, json!({})).await;
        store.send_receipt(&learner).await.expect_success();
        store.report_status(EXPIRED).await;

        run_next_scheduled_recheck(&server).await;

        assert_eq!(learner.get_subscription().await["state"], expected_state);
    }
}

#[sqlx::test(migrations = false)]
async fn recheck_repeats_after_a_store_outage(pool: PgPool) {
    let (server, store, learner) = set_up_due_subscription(pool).await;
    store.set_response(ResponseTemplate::new(500)).await;
    run_recheck(&server).await;
    store.report_status(ACTIVE).await;

    run_next_scheduled_recheck(&server).await;

    learner.assert_subscription("active", "full").await;
}

#[sqlx::test(migrations = false)]
async fn recheck_stops_once_the_store_no_longer_knows_the_purchase(pool: PgPool) {
    let (server, store, _learner) = set_up_due_subscription(pool).await;
    let body = json!({ "errorCode": 4040005 });
    store.set_response(ResponseTemplate::new(404).set_body_json(body)).await;

    run_recheck(&server).await;
    run_next_scheduled_recheck(&server).await;

    assert_eq!(store.count_requests().await, 1);
}

#[sqlx::test(migrations = false)]
async fn concurrent_rechecks_read_a_subscription_once(pool: PgPool) {
    let (server, store, _learner) = set_up_due_subscription(pool).await;
    store.report_status(EXPIRED).await;

    tokio::join!(run_recheck(&server), run_recheck(&server));

    assert_eq!(store.count_requests().await, 1);
}
