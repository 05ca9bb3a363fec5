use super::*;

async fn change_password(user: &TestUser, current_password: &str) -> TestResponse {
    let body = json!({ "currentPassword": current_password, "newPassword": NEW_PASSWORD });
    user.put("/account/password", body).await
}

#[sqlx::test(migrations = false)]
async fn only_the_new_password_signs_in(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;

    change_password(&user, PASSWORD).await.expect_success();

    assert_eq!(log_in(&server, &user.email, PASSWORD).await.status, 401);
    assert_eq!(log_in(&server, &user.email, NEW_PASSWORD).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn wrong_current_password_is_not_a_401(pool: PgPool) {
    let (_server, user) = set_up_account(pool).await;

    change_password(&user, "wrong password").await.assert_error(422, "incorrect_password");
}

#[sqlx::test(migrations = false)]
async fn other_sessions_are_revoked(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;
    let other_tokens = log_in(&server, &user.email, PASSWORD).await.expect_success();

    change_password(&user, PASSWORD).await.expect_success();

    server.anonymous.post("/auth/refresh", other_tokens).await.assert_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn current_session_continues(pool: PgPool) {
    let (_server, user) = set_up_account(pool).await;

    change_password(&user, PASSWORD).await.expect_success();

    assert_eq!(user.get("/account").await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn pending_email_change_is_cancelled(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;
    let code = obtain_email_change_code(&server, &user).await;

    change_password(&user, PASSWORD).await.expect_success();

    confirm_email_change(&user, &code).await.assert_error(422, "invalid_code");
}

#[sqlx::test(migrations = false)]
async fn change_is_confirmed_by_mail(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;

    change_password(&user, PASSWORD).await.expect_success();

    assert_eq!(receive_mail(&server).await.subject, "Your Posolo password was changed");
}

#[sqlx::test(migrations = false)]
async fn login_that_overlaps_a_password_change_returns_401(pool: PgPool) {
    let (server, user) = set_up_account(pool.clone()).await;
    let mut change = pool.begin().await.unwrap();
    sqlx::query("UPDATE users SET password_hash = 'new'").execute(&mut *change).await.unwrap();

    let (response, ()) = tokio::join!(log_in(&server, &user.email, PASSWORD), async {
        wait_for_blocked_statement(&pool).await;
        change.commit().await.unwrap();
    });

    response.assert_error(401, "invalid_credentials");
}
