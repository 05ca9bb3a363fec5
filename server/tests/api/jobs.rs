use posolo_server::{
    jobs::{Job, queue::enqueue_job, schedule::enqueue_due_jobs, worker::run_worker},
    mail::Mail,
};
use sqlx::{PgPool, PgTransaction};

use crate::support::*;

async fn enqueue_mail(server: &TestServer) -> PgTransaction<'static> {
    let mail = Mail {
        recipient: "camille@example.org".to_owned(),
        subject: "Subject".to_owned(),
        body: "Body".to_owned(),
        attachment: None,
    };
    let mut transaction = server.state.pool.begin().await.unwrap();
    enqueue_job(&mut transaction, Job::SendMail(mail)).await.unwrap();
    transaction
}

async fn count_rows(server: &TestServer, query: &'static str) -> usize {
    sqlx::query(query).fetch_all(&server.state.pool).await.unwrap().len()
}

#[sqlx::test(migrations = false)]
async fn worker_runs_a_committed_job(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    enqueue_mail(&server).await.commit().await.unwrap();

    tokio::join!(run_worker(&server.state), async {
        wait_until(async || !server.mail.list_sent_mails().is_empty()).await;
        server.state.shutdown.cancel();
    });

    assert_eq!(server.mail.list_sent_mails().len(), 1);
}

#[sqlx::test(migrations = false)]
async fn job_of_a_rolled_back_transaction_does_not_run(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    enqueue_mail(&server).await.rollback().await.unwrap();

    server.run_pending_jobs().await;

    assert_eq!(server.mail.list_sent_mails().len(), 0);
}

#[sqlx::test(migrations = false)]
async fn failed_job_is_retried_only_after_a_delay(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    enqueue_mail(&server).await.commit().await.unwrap();
    server.mail.set_failing(true);
    server.run_pending_jobs().await;
    server.mail.set_failing(false);

    server.run_pending_jobs().await;
    let count_before_delay = server.mail.list_sent_mails().len();
    server.run_delayed_jobs().await;

    assert_eq!((count_before_delay, server.mail.list_sent_mails().len()), (0, 1));
}

#[sqlx::test(migrations = false)]
async fn concurrent_schedulers_enqueue_each_job_once(pool: PgPool) {
    let server = spawn_test_server(pool.clone()).await;

    tokio::try_join!(enqueue_due_jobs(&pool), enqueue_due_jobs(&pool)).unwrap();

    let query = "SELECT FROM apalis.jobs WHERE job LIKE '%ReconcileStatistics%'";
    assert_eq!(count_rows(&server, query).await, 1);
}

#[sqlx::test(migrations = false)]
async fn purge_deletes_finished_jobs_and_keeps_pending_ones(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    enqueue_mail(&server).await.commit().await.unwrap();
    server.run_pending_jobs().await;
    enqueue_mail(&server).await.commit().await.unwrap();

    Job::PurgeFinishedJobs.run(&server.state).await.unwrap();

    assert_eq!(count_rows(&server, "SELECT FROM apalis.jobs").await, 1);
}

#[sqlx::test(migrations = false)]
async fn purge_deletes_expired_sessions_only(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    server.create_user(AccountKind::New).await;
    server.execute_sql("UPDATE sessions SET expires_at = now()").await;
    server.create_user(AccountKind::New).await;

    Job::PurgeExpiredRecords.run(&server.state).await.unwrap();

    assert_eq!(count_rows(&server, "SELECT FROM sessions").await, 1);
}
