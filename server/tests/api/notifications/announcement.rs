use std::collections::HashSet;

use posolo_server::jobs::queue::QueuedJob;

use super::*;

async fn insert_60_opted_in_learners(server: &TestServer) {
    server
        .execute_sql(
            "INSERT INTO users (email, password_hash, display_name, profession, verification)
             SELECT number || '@example.org', '', 'Test User', 'nurse', 'approved'
             FROM generate_series(1, 60) number;
             INSERT INTO notification_opt_ins (user_id) SELECT id FROM users",
        )
        .await;
}

/// Publishes a theme and returns the job of its first batch, without running it.
async fn start_announcement(server: &TestServer) -> QueuedJob {
    server.publish_theme(ThemeFixture::default()).await;
    announce_visible_themes(&server.state).await.unwrap();
    let payload: Vec<u8> =
        sqlx::query_scalar("SELECT job FROM apalis.jobs WHERE job LIKE '%NotifyLearners%'")
            .fetch_one(&server.state.pool)
            .await
            .unwrap();
    serde_json::from_slice(&payload).unwrap()
}

#[sqlx::test(migrations = false)]
async fn theme_is_announced_by_mail_without_a_push_sender(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let learner = create_opted_in_user(&server, AccountKind::Unsubscribed).await;
    register_device(&learner, "phone").await;

    publish_and_announce(&server, 0).await;

    assert_eq!(list_mail_recipients(&server), [learner.email]);
    assert_eq!(server.mail.list_sent_mails()[0].subject, "New theme: Anticoagulants");
}

#[sqlx::test(migrations = false)]
async fn staff_and_unapproved_accounts_are_not_notified(pool: PgPool) {
    let (server, _, _) = set_up_push(pool).await;
    create_opted_in_user(&server, AccountKind::Trainer).await;
    server
        .execute_sql(
            "UPDATE users SET verification = 'none' WHERE role = 'learner';
             UPDATE users SET verification = 'approved' WHERE role = 'trainer'",
        )
        .await;

    publish_and_announce(&server, 0).await;

    assert_eq!(list_mail_recipients(&server).len(), 0);
}

#[sqlx::test(migrations = false)]
async fn future_theme_is_announced_when_it_becomes_visible(pool: PgPool) {
    let (server, _, _) = set_up_push(pool).await;
    publish_and_announce(&server, 1).await;
    let count_before = list_mail_recipients(&server).len();

    server.execute_sql("UPDATE themes SET visible_at = now()").await;
    run_announcements(&server).await;

    assert_eq!((count_before, list_mail_recipients(&server).len()), (0, 1));
}

#[sqlx::test(migrations = false)]
async fn theme_that_was_visible_before_the_opt_in_is_not_announced(pool: PgPool) {
    let (server, _, learner) = set_up_quiz(pool, build_questions(1)).await;
    set_opt_in(&learner, true).await.expect_success();

    run_announcements(&server).await;

    assert_eq!(list_mail_recipients(&server).len(), 0);
}

#[sqlx::test(migrations = false)]
async fn revision_is_not_announced(pool: PgPool) {
    let (server, _, _) = set_up_push(pool).await;
    let theme = publish_and_announce(&server, 0).await;

    server.revise_theme(&theme, ThemeFixture::default(), "Corrected a dose").await;
    run_announcements(&server).await;

    assert_eq!(list_mail_recipients(&server).len(), 1);
}

#[sqlx::test(migrations = false)]
async fn withdrawal_stops_an_announcement(pool: PgPool) {
    let (server, _, _) = set_up_push(pool).await;
    start_announcement(&server).await;

    server.withdraw_themes().await;
    server.run_pending_jobs().await;

    assert_eq!(list_mail_recipients(&server).len(), 0);
}

#[sqlx::test(migrations = false)]
async fn one_batch_queues_at_most_25_mails(pool: PgPool) {
    let server = spawn_test_server(pool.clone()).await;
    insert_60_opted_in_learners(&server).await;

    start_announcement(&server).await.job.run(&server.state).await.unwrap();

    let query = sqlx::query("SELECT FROM apalis.jobs WHERE job LIKE '%SendMail%'");
    assert_eq!(query.fetch_all(&pool).await.unwrap().len(), 25);
}

#[sqlx::test(migrations = false)]
async fn each_learner_is_notified_once_although_a_batch_runs_repeatedly(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    insert_60_opted_in_learners(&server).await;
    let job = start_announcement(&server).await.job;

    tokio::try_join!(job.run(&server.state), job.run(&server.state)).unwrap();
    run_announcements(&server).await;

    let recipients = list_mail_recipients(&server);
    assert_eq!((recipients.len(), HashSet::<&String>::from_iter(&recipients).len()), (60, 60));
}
