use serde_json::Value;

use super::*;

async fn update_profile(pool: PgPool, kind: AccountKind, body: Value) -> TestResponse {
    let server = spawn_test_server(pool).await;
    server.create_user(kind).await.put("/profile", body).await
}

#[sqlx::test(migrations = false)]
async fn learner_changes_the_display_name_only(pool: PgPool) {
    let body = json!({ "displayName": " Aïcha S. " });

    let account = update_profile(pool, AccountKind::Unsubscribed, body).await.expect_success();

    assert_eq!([&account["displayName"], &account["profession"]], ["Aïcha S.", "pharmacist"]);
}

#[sqlx::test(migrations = false)]
async fn learner_cannot_change_the_verified_profession(pool: PgPool) {
    let body = json!({ "displayName": "Aïcha S.", "profession": "physician" });

    let response = update_profile(pool, AccountKind::Subscriber, body).await;

    assert_eq!(response.body.collect_field("fieldErrors", "field"), ["profession"]);
}

#[sqlx::test(migrations = false)]
async fn staff_set_their_own_profession(pool: PgPool) {
    let body = json!({ "displayName": "Alex M.", "profession": "physician" });

    let account = update_profile(pool, AccountKind::Trainer, body).await.expect_success();

    assert_eq!(account["profession"], "physician");
}

#[sqlx::test(migrations = false)]
async fn name_under_review_cannot_change(pool: PgPool) {
    let body = json!({ "displayName": "Aïcha S." });

    update_profile(pool, AccountKind::Pending, body)
        .await
        .assert_error(403, "verification_required");
}

#[sqlx::test(migrations = false)]
async fn display_name_is_one_line_of_2_to_40_characters(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let user = server.create_user(AccountKind::Subscriber).await;
    let cases =
        [("é", 422), ("éé", 200), (&"é".repeat(40), 200), (&"é".repeat(41), 422), ("a\nb", 422)];

    for (name, expected_status) in cases {
        let response = user.put("/profile", json!({ "displayName": name })).await;
        assert_eq!(response.status, expected_status, "display name {name:?}");
    }
}
