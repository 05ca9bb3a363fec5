use super::*;

async fn count_unread_conversations(learner: &TestUser) -> Value {
    learner.get("/conversations/unread-count").await.expect_success()["count"].take()
}

async fn mark_read(learner: &TestUser, message: &Value) {
    let path = build_learner_path(message, "/read");
    learner.post(path, build_read_position(message)).await.expect_success();
}

#[sqlx::test(migrations = false)]
async fn reply_is_unread_until_the_learner_marks_it(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let reply = fixture.send_reply(&fixture.send_message("Why?").await, "Because.").await;
    assert_eq!(count_unread_conversations(&fixture.learner).await, 1);

    mark_read(&fixture.learner, &reply).await;

    assert_eq!(count_unread_conversations(&fixture.learner).await, 0);
}

#[sqlx::test(migrations = false)]
async fn reply_after_the_read_position_stays_unread(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let seen_reply = fixture.send_reply(&fixture.send_message("Why?").await, "Seen").await;
    fixture.send_reply(&seen_reply, "Not seen").await;

    mark_read(&fixture.learner, &seen_reply).await;

    let page = fixture.learner.get("/conversations").await.expect_success();
    assert_eq!(page.collect_field("items", "unreadCount"), [1]);
}

#[sqlx::test(migrations = false)]
async fn learner_cannot_mark_their_own_message_as_read(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;

    mark_read(&fixture.learner, &fixture.send_message("Why?").await).await;

    assert_eq!(fixture.list_inbox_field("unreadCount").await, [1]);
}

#[sqlx::test(migrations = false)]
async fn trainers_share_one_read_state(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let message = fixture.send_message("Why?").await;
    let colleague = fixture.server.create_user(AccountKind::Trainer).await;

    let path = build_staff_path(&message, "/read");
    colleague.post(path, build_read_position(&message)).await.expect_success();

    assert_eq!(fixture.list_inbox_field("unreadCount").await, [0]);
}

#[sqlx::test(migrations = false)]
async fn read_position_from_another_conversation_is_not_found(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let path = build_learner_path(&fixture.send_message("Own").await, "/read");
    let position = build_read_position(&fixture.send_peer_message("Peer").await);

    fixture.learner.post(path, position).await.assert_error(404, "not_found");
}
