use super::*;
use crate::{
    auth::register_account,
    verification::{list_proof_files, set_up_submission},
};

async fn set_password_and_delete(server: &TestServer, user: &TestUser) {
    set_password(server, user).await;
    delete_account(user, PASSWORD).await.expect_success();
}

#[sqlx::test(migrations = false)]
async fn wrong_password_keeps_the_account(pool: PgPool) {
    let (_server, user) = set_up_account(pool).await;

    delete_account(&user, "wrong password").await.assert_error(422, "incorrect_password");

    assert_eq!(user.get("/account").await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn access_token_stops_working_immediately(pool: PgPool) {
    let (_server, user) = set_up_account(pool).await;

    delete_account(&user, PASSWORD).await.expect_success();

    user.get("/account").await.assert_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn email_address_can_register_again(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;

    delete_account(&user, PASSWORD).await.expect_success();

    assert_eq!(register_account(&server, &user.email, PASSWORD).await.status, 201);
}

#[sqlx::test(migrations = false)]
async fn deletion_is_confirmed_by_mail(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;

    delete_account(&user, PASSWORD).await.expect_success();

    let mail = receive_mail(&server).await;
    assert_eq!([mail.recipient, mail.subject], [&user.email, "Your Posolo account was deleted"]);
}

#[sqlx::test(migrations = false)]
async fn proof_file_is_deleted(pool: PgPool) {
    let (server, submission) = set_up_submission(pool).await;

    set_password_and_delete(&server, &submission.applicant).await;
    server.run_pending_jobs().await;

    assert_eq!(list_proof_files(&server).len(), 0);
}

#[sqlx::test(migrations = false)]
async fn attempts_are_deleted(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool.clone(), build_questions(1)).await;
    learner.complete_quiz(theme.quiz_id, 1).await;

    set_password_and_delete(&server, &learner).await;

    assert_eq!(sqlx::query("SELECT FROM attempts").fetch_all(&pool).await.unwrap().len(), 0);
}

#[sqlx::test(migrations = false)]
async fn every_reference_to_a_user_is_deleted_or_cleared(pool: PgPool) {
    spawn_test_server(pool.clone()).await;

    let blocking_constraints: Vec<String> = sqlx::query_scalar(
        "SELECT conname::text FROM pg_constraint
         WHERE confrelid = 'users'::regclass AND confdeltype NOT IN ('c', 'n')",
    )
    .fetch_all(&pool)
    .await
    .unwrap();

    assert_eq!(blocking_constraints, Vec::<String>::new());
}

#[sqlx::test(migrations = false)]
async fn concurrent_deletions_remove_a_learner_from_statistics_once(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    learner.complete_quiz(theme.quiz_id, 1).await;
    server.create_user(AccountKind::Subscriber).await.complete_quiz(theme.quiz_id, 1).await;
    set_password(&server, &learner).await;

    tokio::join!(delete_account(&learner, PASSWORD), delete_account(&learner, PASSWORD));

    assert_eq!(count_learners(&server, theme.quiz_id).await, 1);
}

#[sqlx::test(migrations = false)]
async fn staff_deletion_leaves_statistics_unchanged(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    learner.complete_quiz(theme.quiz_id, 1).await;
    let trainer = server.create_user(AccountKind::Trainer).await;
    trainer.complete_quiz(theme.quiz_id, 1).await;

    set_password_and_delete(&server, &trainer).await;

    assert_eq!(count_learners(&server, theme.quiz_id).await, 1);
}
