use super::*;
use crate::messages::{build_read_position, build_staff_path, set_up_messaging};

#[sqlx::test(migrations = false)]
async fn reply_reaches_a_learner_connected_to_another_instance(pool: PgPool) {
    let fixture = set_up_messaging(pool.clone()).await;
    let message = fixture.send_message("Why?").await;
    let other_instance = spawn_listening_server(pool).await;
    let mut socket = connect_socket(&other_instance, &fixture.learner).await;

    let reply = fixture.send_reply(&message, "Because.").await;

    assert_eq!(socket.receive_json("42").await, json!(["message:new", reply]));
}

#[sqlx::test(migrations = false)]
async fn message_larger_than_a_notify_payload_reaches_the_trainer(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    spawn_listener(&fixture.server).await;
    let mut socket = connect_socket(&fixture.server, &fixture.trainer).await;

    let message = fixture.send_message(&"💊".repeat(2000)).await;

    assert_eq!(socket.receive_json("42").await, json!(["message:new", message]));
}

#[sqlx::test(migrations = false)]
async fn learner_does_not_receive_the_message_of_another_learner(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    spawn_listener(&fixture.server).await;
    let mut socket = connect_socket(&fixture.server, &fixture.learner).await;

    fixture.send_peer_message("Peer").await;
    fixture.send_message("Own").await;

    assert_eq!(socket.receive_json("42").await[1]["body"], "Own");
}

#[sqlx::test(migrations = false)]
async fn retried_message_emits_no_second_event(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let request = fixture.build_request("Retried");
    fixture.learner.post("/messages", request.clone()).await.expect_success();
    spawn_listener(&fixture.server).await;
    let mut socket = connect_socket(&fixture.server, &fixture.trainer).await;

    fixture.learner.post("/messages", request).await.expect_success();
    fixture.send_message("Next").await;

    assert_eq!(socket.receive_json("42").await[1]["body"], "Next");
}

#[sqlx::test(migrations = false)]
async fn learner_is_told_when_a_trainer_reads_their_message(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let message = fixture.send_message("Why?").await;
    spawn_listener(&fixture.server).await;
    let mut socket = connect_socket(&fixture.server, &fixture.learner).await;

    let path = build_staff_path(&message, "/read");
    fixture.trainer.post(path, build_read_position(&message)).await.expect_success();

    let payload = json!({ "conversationId": message["conversationId"], "byStaff": true });
    assert_eq!(socket.receive_json("42").await, json!(["message:read", payload]));
}
