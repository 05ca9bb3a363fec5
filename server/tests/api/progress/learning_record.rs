use chrono_tz::Tz;
use futures_util::future::join_all;
use posolo_server::mail::Mail;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

async fn request_record(learner: &TestUser) -> TestResponse {
    learner.post("/progress/record", json!({})).await
}

async fn receive_record(server: &TestServer, learner: &TestUser) -> Mail {
    request_record(learner).await.expect_success();
    server.run_pending_jobs().await;
    server.mail.list_sent_mails().pop().unwrap()
}

async fn receive_csv(server: &TestServer, learner: &TestUser) -> String {
    receive_record(server, learner).await.attachment.unwrap().content
}

/// A server in the Paris time zone, and a learner who scored 100 at a theme with this `title`.
async fn set_up_result(pool: PgPool, title: &str) -> (TestServer, TestUser) {
    let server =
        spawn_configured_server(pool, |config, _| config.time_zone = Tz::Europe__Paris).await;
    let fixture = ThemeFixture { title: title.to_owned(), ..Default::default() };
    let theme = server.publish_theme(fixture).await;
    let learner = server.create_user(AccountKind::Subscriber).await;
    learner.complete_quiz(theme.quiz_id, 2).await;
    (server, learner)
}

#[sqlx::test(migrations = false)]
async fn record_is_sent_to_the_accounts_address(pool: PgPool) {
    let (server, learner) = set_up_result(pool, "Statins").await;

    assert_eq!(receive_record(&server, &learner).await.recipient, learner.email);
}

#[sqlx::test(migrations = false)]
async fn mail_says_that_the_record_is_not_a_certificate(pool: PgPool) {
    let (server, learner) = set_up_result(pool, "Statins").await;

    assert!(receive_record(&server, &learner).await.body.contains("not an accredited certificate"));
}

#[sqlx::test(migrations = false)]
async fn each_quiz_has_one_row_dated_by_its_first_best_score(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(4)).await;
    learner.complete_quiz(theme.practical_quiz_id, 0).await;
    for correct_count in [2, 3, 3, 1] {
        learner.complete_quiz(theme.quiz_id, correct_count).await;
    }
    server
        .execute_sql(
            "UPDATE attempts SET finished_at = make_timestamptz(2026, 3, attempt_number, 12, 0, 0, 'UTC')",
        )
        .await;

    let expected_csv = "\u{feff}Date,Theme,Quiz,Best score,Validated\r\n\
                        2026-03-01,Anticoagulants,Practical,0,No\r\n\
                        2026-03-02,Anticoagulants,Synthesis,75,Yes\r\n";
    assert_eq!(receive_csv(&server, &learner).await, expected_csv);
}

#[sqlx::test(migrations = false)]
async fn dates_are_in_the_configured_time_zone(pool: PgPool) {
    let (server, learner) = set_up_result(pool, "Statins").await;

    server.execute_sql("UPDATE attempts SET finished_at = '2026-03-01T23:30:00Z'").await;

    assert!(receive_csv(&server, &learner).await.contains("2026-03-02,Statins"));
}

#[sqlx::test(migrations = false)]
async fn title_keeps_its_accents_commas_and_quotes(pool: PgPool) {
    let (server, learner) = set_up_result(pool, r#"Héparines, "β" ≥ 5 µg"#).await;

    assert!(receive_csv(&server, &learner).await.contains(r#","Héparines, ""β"" ≥ 5 µg","#));
}

#[sqlx::test(migrations = false)]
async fn title_cannot_run_as_a_formula(pool: PgPool) {
    let (server, learner) = set_up_result(pool, "=1+1").await;

    assert!(receive_csv(&server, &learner).await.contains(",'=1+1,"));
}

#[sqlx::test(migrations = false)]
async fn lapsed_subscriber_receives_the_record(pool: PgPool) {
    let (server, learner) = set_up_result(pool, "Statins").await;

    server.execute_sql("UPDATE subscriptions SET state = 'expired'").await;

    assert!(receive_csv(&server, &learner).await.contains("Statins,Synthesis,100,Yes"));
}

#[sqlx::test(migrations = false)]
async fn record_without_a_result_is_refused(pool: PgPool) {
    let (server, _) = set_up_result(pool, "Statins").await;

    let new_learner = server.create_user(AccountKind::Subscriber).await;

    request_record(&new_learner).await.assert_error(409, "state_conflict");
}

#[sqlx::test(migrations = false)]
async fn concurrent_requests_are_limited_to_three_an_hour(pool: PgPool) {
    let (server, learner) = set_up_result(pool, "Statins").await;

    let responses = join_all((0..5).map(|_| request_record(&learner))).await;
    server.run_pending_jobs().await;

    assert_eq!(responses.iter().filter(|response| response.status == 429).count(), 2);
    assert_eq!(server.mail.list_sent_mails().len(), 3);
}
