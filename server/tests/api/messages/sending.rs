use futures_util::future::join_all;

use super::*;

#[sqlx::test(migrations = false)]
async fn messages_about_one_question_share_a_conversation(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;

    let (first, second) = tokio::join!(fixture.send_message("One"), fixture.send_message("Two"));

    assert_eq!(first["conversationId"], second["conversationId"]);
}

#[sqlx::test(migrations = false)]
async fn messages_without_a_question_form_their_own_conversation(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    fixture.send_message("About the question").await;

    for body in ["One", "Two"] {
        let request =
            json!({ "id": Uuid::new_v4(), "quizId": fixture.theme.quiz_id, "body": body });
        fixture.learner.post("/messages", request).await.expect_success();
    }

    assert_eq!(fixture.list_inbox_field("unreadCount").await, [2, 1]);
}

#[sqlx::test(migrations = false)]
async fn clinical_text_is_stored_unchanged(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let body = "CrCl <30 mL/min, ≥ 80, 10⁹/L\n>75 years: 5*2 mg then 3*4 µg <b>β</b>";

    assert_eq!(fixture.send_message(body).await["body"], body);
}

#[sqlx::test(migrations = false)]
async fn body_must_have_1_to_2000_characters(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;

    for (character, count, expected_status) in
        [(" ", 3, 422), ("a", 1, 201), ("💊", 2000, 201), ("a", 2001, 422)]
    {
        let request = fixture.build_request(&character.repeat(count));
        let response = fixture.learner.post("/messages", request).await;
        assert_eq!(response.status, expected_status, "{count} × {character:?}");
    }
}

#[sqlx::test(migrations = false)]
async fn concurrent_retries_store_one_message(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let request = fixture.build_request("Why?");

    let responses =
        join_all((0..4).map(|_| fixture.learner.post("/messages", request.clone()))).await;

    assert!(responses.iter().all(|response| response.status == 201), "{responses:?}");
    assert_eq!(fixture.list_inbox_field("unreadCount").await, [1]);
}

#[sqlx::test(migrations = false)]
async fn reusing_an_id_with_another_body_is_a_conflict(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let mut request = fixture.build_request("Second");
    request["id"] = fixture.send_message("First").await["id"].clone();

    fixture.learner.post("/messages", request).await.assert_error(409, "state_conflict");
}

#[sqlx::test(migrations = false)]
async fn reusing_the_id_of_another_learner_is_a_conflict(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let mut request = fixture.build_request("Why?");
    request["id"] = fixture.send_peer_message("Why?").await["id"].clone();

    fixture.learner.post("/messages", request).await.assert_error(409, "state_conflict");
}

#[sqlx::test(migrations = false)]
async fn only_20_concurrent_messages_are_accepted(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    for _ in 0..18 {
        fixture.send_message("Why?").await;
    }

    let requests = (0..4).map(|_| fixture.learner.post("/messages", fixture.build_request("Why?")));
    let mut statuses: Vec<_> =
        join_all(requests).await.iter().map(|response| response.status).collect();

    statuses.sort();
    assert_eq!(statuses, [201, 201, 429, 429]);
}

#[sqlx::test(migrations = false)]
async fn retry_succeeds_when_the_quota_is_exhausted(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let mut request = fixture.build_request("Why?");
    for _ in 0..20 {
        request["id"] = fixture.send_message("Why?").await["id"].clone();
    }

    assert_eq!(fixture.learner.post("/messages", request).await.status, 201);
}

#[sqlx::test(migrations = false)]
async fn question_of_another_quiz_is_not_found(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let mut request = fixture.build_request("Why?");
    request["quizId"] = json!(fixture.theme.practical_quiz_id);

    fixture.learner.post("/messages", request).await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn withdrawn_theme_accepts_no_new_conversation(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    fixture.server.withdraw_themes().await;

    let response = fixture.learner.post("/messages", fixture.build_request("Why?")).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn conversation_continues_after_its_theme_is_withdrawn(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let message = fixture.send_message("This dose is wrong.").await;
    fixture.server.withdraw_themes().await;

    let follow_up = fixture.send_message("Thank you.").await;

    assert_eq!(follow_up["conversationId"], message["conversationId"]);
}

#[sqlx::test(migrations = false)]
async fn messages_are_paginated_newest_first(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let message = fixture.send_message("0").await;
    for number in 1..=22 {
        fixture.send_reply(&message, &number.to_string()).await;
    }

    let path = build_learner_path(&message, "/messages");
    let bodies = collect_two_pages(&fixture.learner, &path, "body").await;

    assert_eq!(bodies, (0..=22).rev().map(|number| number.to_string()).collect::<Vec<_>>());
}
