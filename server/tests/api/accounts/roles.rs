use std::process::{Command, Output};

use sqlx::ConnectOptions;
use tokio::task::spawn_blocking;

use super::*;

async fn run_assign_role(server: &TestServer, email: &str, role: &str) -> Output {
    let database_url = server.state.pool.connect_options().to_url_lossy();
    let mut command = Command::new(env!("CARGO_BIN_EXE_posolo-server"));
    command.args(["assign-role", email, role]).env("DATABASE_URL", database_url.as_str());
    spawn_blocking(move || command.output().unwrap()).await.unwrap()
}

#[sqlx::test(migrations = false)]
async fn assigned_role_applies_to_an_open_session(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;

    run_assign_role(&server, &user.email.to_uppercase(), "verifier").await;

    assert_eq!(user.get("/staff/verifications").await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn unknown_email_fails_with_a_message(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    let output = run_assign_role(&server, NEW_EMAIL, "trainer").await;

    assert!(!output.status.success());
    assert!(
        String::from_utf8_lossy(&output.stderr).contains("no account has email new@example.org")
    );
}

#[sqlx::test(migrations = false)]
async fn results_count_in_statistics_only_while_the_role_is_learner(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    learner.complete_quiz(theme.quiz_id, 1).await;

    for (role, expected_count) in [("trainer", 0), ("verifier", 0), ("learner", 1), ("learner", 1)]
    {
        run_assign_role(&server, &learner.email, role).await;
        assert_eq!(count_learners(&server, theme.quiz_id).await, expected_count, "role {role}");
    }
}
