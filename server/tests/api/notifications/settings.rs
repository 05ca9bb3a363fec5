use super::*;

#[sqlx::test(migrations = false)]
async fn notifications_are_off_by_default(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let learner = server.create_user(AccountKind::Subscriber).await;

    let settings = learner.get("/notification-settings").await.expect_success();

    assert_eq!(settings, json!({ "newThemes": false }));
}

#[sqlx::test(migrations = false)]
async fn repeated_opt_in_stays_on(pool: PgPool) {
    let (_server, _, learner) = set_up_push(pool).await;

    set_opt_in(&learner, true).await.expect_success();

    assert_eq!(learner.get("/notification-settings").await.body, json!({ "newThemes": true }));
}

#[sqlx::test(migrations = false)]
async fn opt_in_requires_an_approved_account(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let user = server.create_user(AccountKind::Pending).await;

    set_opt_in(&user, true).await.assert_error(403, "verification_required");
}

#[sqlx::test(migrations = false)]
async fn opting_out_stops_push_and_mail(pool: PgPool) {
    let (server, push, learner) = set_up_push(pool).await;
    register_device(&learner, "phone").await;
    set_opt_in(&learner, false).await.expect_success();

    publish_and_announce(&server, 0).await;

    assert_eq!((push.list_tokens().len(), list_mail_recipients(&server).len()), (0, 0));
}
