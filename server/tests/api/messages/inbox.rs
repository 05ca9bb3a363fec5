use super::*;

async fn mark_answered(fixture: &MessagingFixture, message: &Value) -> TestResponse {
    fixture.trainer.post(build_staff_path(message, "/answered"), build_read_position(message)).await
}

#[sqlx::test(migrations = false)]
async fn inbox_shows_a_message_with_its_quiz_and_question(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    fixture.send_message("Why?").await;

    let page = fixture.trainer.get("/staff/conversations").await.expect_success();

    let fields = ["lastMessageExcerpt", "themeTitle", "quizKind", "questionStem"];
    let stem = fixture.attempt["questions"][0].get_string("stem");
    assert_eq!(
        fields.map(|field| page["items"][0].get_string(field)),
        ["Why?", "Anticoagulants", "synthesis", stem]
    );
}

#[sqlx::test(migrations = false)]
async fn unanswered_conversations_come_first_across_pages(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    for number in 1..=21 {
        fixture.send_peer_message(&number.to_string()).await;
    }
    fixture.send_reply(&fixture.send_message("Why?").await, "0").await;

    let excerpts =
        collect_two_pages(&fixture.trainer, "/staff/conversations", "lastMessageExcerpt").await;

    assert_eq!(excerpts, (0..=21).rev().map(|number| number.to_string()).collect::<Vec<_>>());
}

#[sqlx::test(migrations = false)]
async fn unanswered_count_excludes_a_conversation_with_a_reply(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    fixture.send_peer_message("Unanswered").await;
    fixture.send_reply(&fixture.send_message("Why?").await, "Because.").await;

    let response = fixture.trainer.get("/staff/conversations/unanswered-count").await;

    assert_eq!(response.expect_success()["count"], 1);
}

#[sqlx::test(migrations = false)]
async fn follow_up_makes_a_conversation_unanswered_again(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    fixture.send_reply(&fixture.send_message("Why?").await, "Because.").await;

    fixture.send_message("And in children?").await;

    assert_eq!(fixture.list_inbox_field("awaitingReply").await, [true]);
}

#[sqlx::test(migrations = false)]
async fn trainer_marks_a_conversation_as_answered_without_replying(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;

    mark_answered(&fixture, &fixture.send_message("Thank you.").await).await.expect_success();

    assert_eq!(fixture.list_inbox_field("awaitingReply").await, [false]);
}

#[sqlx::test(migrations = false)]
async fn marking_as_answered_fails_after_a_newer_message(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let seen_message = fixture.send_message("Thank you.").await;
    fixture.send_message("One more question.").await;

    mark_answered(&fixture, &seen_message).await.assert_error(409, "state_conflict");
}
