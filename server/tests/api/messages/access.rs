use super::*;

#[sqlx::test(migrations = false)]
async fn only_a_current_subscriber_can_write(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;

    for (kind, expected) in [
        (AccountKind::Pending, (403, Some("verification_required"))),
        (AccountKind::Unsubscribed, (403, Some("subscription_required"))),
        (AccountKind::Expired, (403, Some("subscription_required"))),
        (AccountKind::Revoked, (403, Some("subscription_required"))),
        (AccountKind::InGrace, (201, None)),
        (AccountKind::Subscriber, (201, None)),
    ] {
        let user = fixture.server.create_user(kind).await;
        let response = user.post("/messages", fixture.build_request("Why?")).await;
        assert_eq!((response.status, response.body["code"].as_str()), expected, "{kind:?}");
    }
}

#[sqlx::test(migrations = false)]
async fn only_an_approved_account_can_list_its_conversations(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    for (kind, expected_status) in
        [(AccountKind::Pending, 403), (AccountKind::Unsubscribed, 200), (AccountKind::Revoked, 200)]
    {
        let response = server.create_user(kind).await.get("/conversations").await;
        assert_eq!(response.status, expected_status, "{kind:?}");
    }
}

#[sqlx::test(migrations = false)]
async fn lapsed_learner_reads_a_reply(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let message = fixture.send_message("Why?").await;
    fixture.server.execute_sql("UPDATE subscriptions SET state = 'expired'").await;
    fixture.send_reply(&message, "Because.").await;

    let page = fixture.learner.get(build_learner_path(&message, "/messages")).await;

    assert_eq!(page.expect_success().collect_field("items", "body"), ["Because.", "Why?"]);
}

#[sqlx::test(migrations = false)]
async fn conversation_of_another_learner_is_not_found(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let message = fixture.send_peer_message("Why?").await;
    let learner = &fixture.learner;

    for response in [
        learner.get(build_learner_path(&message, "")).await,
        learner.get(build_learner_path(&message, "/messages")).await,
        learner.post(build_learner_path(&message, "/read"), build_read_position(&message)).await,
    ] {
        response.assert_error(404, "not_found");
    }
}

#[sqlx::test(migrations = false)]
async fn list_omits_the_conversations_of_other_learners(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    fixture.send_message("Own").await;
    fixture.send_peer_message("Peer").await;

    let page = fixture.learner.get("/conversations").await.expect_success();

    assert_eq!(page.collect_field("items", "lastMessageExcerpt"), ["Own"]);
}

#[sqlx::test(migrations = false)]
async fn inbox_requires_the_trainer_role(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    for kind in [AccountKind::Subscriber, AccountKind::Verifier] {
        let response = server.create_user(kind).await.get("/staff/conversations").await;
        response.assert_error(403, "role_required");
    }
}

#[sqlx::test(migrations = false)]
async fn deleting_a_learner_deletes_their_conversations(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let message = fixture.send_message("Why?").await;

    fixture.server.execute_sql("DELETE FROM users WHERE role = 'learner'").await;

    fixture
        .trainer
        .get(build_staff_path(&message, "/messages"))
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn reply_outlives_its_trainer_without_a_name(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let reply = fixture.send_reply(&fixture.send_message("Why?").await, "Because.").await;

    fixture.server.execute_sql("DELETE FROM users WHERE role = 'trainer'").await;

    let page = fixture.learner.get(build_learner_path(&reply, "/messages")).await.expect_success();
    assert_eq!(page["items"][0]["body"], "Because.");
    assert_eq!(page["items"][0]["trainerName"], Value::Null);
}
