use posolo_server::auth::sessions::create_session;

use super::*;

#[sqlx::test(migrations = false)]
async fn registered_device_gets_a_push_instead_of_a_mail(pool: PgPool) {
    let (server, push, learner) = set_up_push(pool).await;
    register_device(&learner, "phone").await;

    let theme = publish_and_announce(&server, 0).await;

    assert_eq!(push.list_attempts(), [("phone".to_owned(), theme.id)]);
    assert_eq!(list_mail_recipients(&server).len(), 0);
}

#[sqlx::test(migrations = false)]
async fn new_token_replaces_the_previous_token_of_its_session(pool: PgPool) {
    let (server, push, learner) = set_up_push(pool).await;
    tokio::join!(register_device(&learner, "first"), register_device(&learner, "second"));
    register_device(&learner, "newest").await;

    publish_and_announce(&server, 0).await;

    assert_eq!(push.list_tokens(), ["newest"]);
}

#[sqlx::test(migrations = false)]
async fn token_moves_to_the_account_that_registered_it_last(pool: PgPool) {
    let (server, push, learner) = set_up_push(pool).await;
    register_device(&learner, "shared").await;
    let opted_out_user = server.create_user(AccountKind::Subscriber).await;
    register_device(&opted_out_user, "shared").await;

    publish_and_announce(&server, 0).await;

    assert_eq!(push.list_tokens().len(), 0);
}

#[sqlx::test(migrations = false)]
async fn sign_out_unregisters_only_the_token_of_its_session(pool: PgPool) {
    let (server, push, learner) = set_up_push(pool).await;
    let tablet_tokens = create_session(&server.state, learner.id).await.unwrap();
    register_device(&learner, "phone").await;
    register_device(&learner.with_token(&tablet_tokens.access_token), "tablet").await;

    let request = json!({ "refreshToken": tablet_tokens.refresh_token });
    server.anonymous.post("/auth/logout", request).await.expect_success();
    publish_and_announce(&server, 0).await;

    assert_eq!(push.list_tokens(), ["phone"]);
}

#[sqlx::test(migrations = false)]
async fn learner_whom_push_cannot_reach_gets_a_mail(pool: PgPool) {
    let (server, _, _learner_without_device) = set_up_push(pool).await;
    for token in [INVALID_TOKEN, FAILING_TOKEN] {
        let learner = create_opted_in_user(&server, AccountKind::Subscriber).await;
        register_device(&learner, token).await;
    }

    publish_and_announce(&server, 0).await;

    assert_eq!(list_mail_recipients(&server).len(), 3);
}

#[sqlx::test(migrations = false)]
async fn invalid_token_is_not_used_again(pool: PgPool) {
    let (server, push, learner) = set_up_push(pool).await;
    register_device(&learner, INVALID_TOKEN).await;

    publish_and_announce(&server, -1).await;
    publish_and_announce(&server, 0).await;

    assert_eq!(push.list_tokens(), [INVALID_TOKEN]);
}
