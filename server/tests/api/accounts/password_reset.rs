use posolo_server::jobs::Job;

use super::*;

async fn set_up_reset(pool: PgPool) -> (TestServer, TestUser, String) {
    let (server, user) = set_up_account(pool).await;
    let code = obtain_reset_code(&server, &user.email).await;
    (server, user, code)
}

async fn send_wrong_codes(server: &TestServer, email: &str, attempt_count: usize) {
    for _ in 0..attempt_count {
        confirm_reset(server, email, WRONG_CODE).await.assert_error(422, "invalid_code");
    }
}

#[sqlx::test(migrations = false)]
async fn code_sets_the_new_password(pool: PgPool) {
    let (server, user, code) = set_up_reset(pool).await;

    confirm_reset(&server, &user.email, &code).await.expect_success();

    assert_eq!(log_in(&server, &user.email, NEW_PASSWORD).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn reset_replaces_every_session_with_a_new_one(pool: PgPool) {
    let (server, user, code) = set_up_reset(pool).await;

    let tokens = confirm_reset(&server, &user.email, &code).await.expect_success();

    let new_client = server.anonymous.with_token(tokens.get_string("accessToken"));
    assert_eq!(user.get("/account").await.status, 401);
    assert_eq!(new_client.get("/account").await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn request_does_not_reveal_whether_the_email_exists(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;

    let known = request_reset(&server, &user.email).await;
    let unknown = request_reset(&server, NEW_EMAIL).await;

    assert_eq!((known.status, known.body), (unknown.status, unknown.body));
}

#[sqlx::test(migrations = false)]
async fn confirmation_does_not_reveal_whether_the_email_exists(pool: PgPool) {
    let (server, user, _) = set_up_reset(pool).await;

    let known = confirm_reset(&server, &user.email, WRONG_CODE).await;
    let unknown = confirm_reset(&server, NEW_EMAIL, WRONG_CODE).await;

    assert_eq!((known.status, known.body), (unknown.status, unknown.body));
}

#[sqlx::test(migrations = false)]
async fn unknown_email_receives_no_mail(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    request_reset(&server, NEW_EMAIL).await.expect_success();
    server.run_pending_jobs().await;

    assert_eq!(server.mail.list_sent_mails().len(), 0);
}

#[sqlx::test(migrations = false)]
async fn code_works_once_under_concurrent_use(pool: PgPool) {
    let (server, user, code) = set_up_reset(pool).await;

    let (first, second) = tokio::join!(
        confirm_reset(&server, &user.email, &code),
        confirm_reset(&server, &user.email, &code),
    );

    assert!(matches!((first.status, second.status), (200, 422) | (422, 200)));
}

#[sqlx::test(migrations = false)]
async fn code_expires_after_15_minutes(pool: PgPool) {
    let (server, user, code) = set_up_reset(pool).await;

    server.execute_sql("UPDATE email_codes SET expires_at = expires_at - interval '15 min'").await;

    confirm_reset(&server, &user.email, &code).await.assert_error(422, "invalid_code");
}

#[sqlx::test(migrations = false)]
async fn code_works_after_four_failed_attempts(pool: PgPool) {
    let (server, user, code) = set_up_reset(pool).await;

    send_wrong_codes(&server, &user.email, 4).await;

    assert_eq!(confirm_reset(&server, &user.email, &code).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn code_stops_working_after_five_failed_attempts(pool: PgPool) {
    let (server, user, code) = set_up_reset(pool).await;

    send_wrong_codes(&server, &user.email, 5).await;

    confirm_reset(&server, &user.email, &code).await.assert_error(422, "invalid_code");
}

#[sqlx::test(migrations = false)]
async fn new_request_invalidates_the_earlier_code(pool: PgPool) {
    let (server, user, earlier_code) = set_up_reset(pool).await;

    request_reset(&server, &user.email).await.expect_success();

    confirm_reset(&server, &user.email, &earlier_code).await.assert_error(422, "invalid_code");
}

#[sqlx::test(migrations = false)]
async fn code_does_not_work_for_another_account(pool: PgPool) {
    let (server, _, code) = set_up_reset(pool).await;
    let other_user = server.create_user(AccountKind::New).await;

    confirm_reset(&server, &other_user.email, &code).await.assert_error(422, "invalid_code");
}

#[sqlx::test(migrations = false)]
async fn code_is_stored_neither_in_its_row_nor_in_a_job(pool: PgPool) {
    let (_server, _, code) = set_up_reset(pool.clone()).await;

    let stored_values: Vec<String> = sqlx::query_scalar(
        "SELECT encode(job, 'escape') FROM apalis.jobs
         UNION ALL SELECT email_codes::text || encode(code_hash, 'escape') FROM email_codes",
    )
    .fetch_all(&pool)
    .await
    .unwrap();

    let matches: Vec<bool> = stored_values.iter().map(|value| value.contains(&code)).collect();
    assert_eq!(matches, [false, false]);
}

#[sqlx::test(migrations = false)]
async fn code_delayed_by_a_mail_outage_works_when_it_arrives(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;
    server.mail.set_failing(true);
    request_reset(&server, &user.email).await.expect_success();
    server.run_pending_jobs().await;
    server.execute_sql("UPDATE email_codes SET expires_at = now() - interval '30 min'").await;
    Job::PurgeExpiredRecords.run(&server.state).await.unwrap();

    server.mail.set_failing(false);
    server.run_delayed_jobs().await;

    let code = receive_code(&server).await;
    assert_eq!(confirm_reset(&server, &user.email, &code).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn purge_deletes_a_code_that_expired_over_a_day_ago(pool: PgPool) {
    let (server, _, _) = set_up_reset(pool.clone()).await;
    server.execute_sql("UPDATE email_codes SET expires_at = now() - interval '25 hours'").await;

    Job::PurgeExpiredRecords.run(&server.state).await.unwrap();

    assert_eq!(sqlx::query("SELECT FROM email_codes").fetch_all(&pool).await.unwrap().len(), 0);
}
