use sqlx::PgPool;
use uuid::Uuid;

use super::fixture::*;
use crate::support::*;

/// Locks the account as `DELETE /account` does, and deletes it once `request` waits for that lock.
async fn send_during_deletion(
    pool: &PgPool,
    user_id: Uuid,
    request: impl Future<Output = TestResponse>,
) -> TestResponse {
    let mut transaction = pool.begin().await.unwrap();
    let backend_pid: i32 =
        sqlx::query_scalar("SELECT pg_backend_pid() FROM users WHERE id = $1 FOR UPDATE")
            .bind(user_id)
            .fetch_one(&mut *transaction)
            .await
            .unwrap();
    let deletion = async {
        wait_until(async || is_blocking_another_backend(pool, backend_pid).await).await;
        let statement = sqlx::query("DELETE FROM users WHERE id = $1").bind(user_id);
        statement.execute(&mut *transaction).await.unwrap();
        transaction.commit().await.unwrap();
    };
    tokio::join!(request, deletion).0
}

async fn is_blocking_another_backend(pool: &PgPool, backend_pid: i32) -> bool {
    sqlx::query_scalar(
        "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid)))",
    )
    .bind(backend_pid)
    .fetch_one(pool)
    .await
    .unwrap()
}

#[sqlx::test(migrations = false)]
async fn reply_to_an_own_thread_does_not_deadlock_with_account_deletion(pool: PgPool) {
    let (_server, Discussion { author, thread, .. }) = set_up_discussion(pool.clone()).await;

    let request = author.reply_to_thread(&thread, "Reply");
    let response = send_during_deletion(&pool, author.id, request).await;

    response.assert_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn thread_deletion_waits_for_the_account_deletion_of_a_reply_author(pool: PgPool) {
    let (_server, Discussion { author, reader, thread, .. }) =
        set_up_discussion(pool.clone()).await;
    reader.reply_to_thread(&thread, "Reply").await.expect_success();

    let request = author.delete(get_post_path(&thread));
    let response = send_during_deletion(&pool, reader.id, request).await;

    assert_eq!(response.status, 204);
}
