use super::*;
use crate::auth::register_account;

#[sqlx::test(migrations = false)]
async fn code_goes_to_the_new_address(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;

    request_email_change(&user, NEW_EMAIL, PASSWORD).await.expect_success();

    assert_eq!(receive_mail(&server).await.recipient, NEW_EMAIL);
}

#[sqlx::test(migrations = false)]
async fn request_requires_the_password(pool: PgPool) {
    let (_server, user) = set_up_account(pool).await;

    request_email_change(&user, NEW_EMAIL, "wrong").await.assert_error(422, "incorrect_password");
}

#[sqlx::test(migrations = false)]
async fn request_rejects_the_address_of_another_account(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;
    let other_user = server.create_user(AccountKind::New).await;

    request_email_change(&user, &other_user.email, PASSWORD).await.assert_error(409, "email_taken");
}

#[sqlx::test(migrations = false)]
async fn wrong_code_keeps_the_address(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;
    obtain_email_change_code(&server, &user).await;

    confirm_email_change(&user, WRONG_CODE).await.assert_error(422, "invalid_code");

    assert_eq!(user.get("/account").await.body["email"], user.email);
}

#[sqlx::test(migrations = false)]
async fn confirmed_address_signs_in(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;
    let code = obtain_email_change_code(&server, &user).await;

    confirm_email_change(&user, &code).await.expect_success();

    assert_eq!(log_in(&server, NEW_EMAIL, PASSWORD).await.body["userId"], json!(user.id));
}

#[sqlx::test(migrations = false)]
async fn previous_address_is_notified(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;
    let code = obtain_email_change_code(&server, &user).await;

    confirm_email_change(&user, &code).await.expect_success();

    assert_eq!(receive_mail(&server).await.recipient, user.email);
}

#[sqlx::test(migrations = false)]
async fn confirmation_rejects_an_address_registered_meanwhile(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;
    let code = obtain_email_change_code(&server, &user).await;
    register_account(&server, NEW_EMAIL, PASSWORD).await.expect_success();

    confirm_email_change(&user, &code).await.assert_error(409, "email_taken");
}

#[sqlx::test(migrations = false)]
async fn reset_code_sent_to_the_previous_address_stops_working(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;
    let reset_code = obtain_reset_code(&server, &user.email).await;
    let code = obtain_email_change_code(&server, &user).await;

    confirm_email_change(&user, &code).await.expect_success();

    confirm_reset(&server, NEW_EMAIL, &reset_code).await.assert_error(422, "invalid_code");
}

#[sqlx::test(migrations = false)]
async fn code_cannot_reset_the_password(pool: PgPool) {
    let (server, user) = set_up_account(pool).await;
    let code = obtain_email_change_code(&server, &user).await;

    confirm_reset(&server, &user.email, &code).await.assert_error(422, "invalid_code");
}
