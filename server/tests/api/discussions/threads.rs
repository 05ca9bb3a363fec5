use serde_json::json;
use sqlx::PgPool;

use super::fixture::*;
use crate::support::*;

#[sqlx::test(migrations = false)]
async fn thread_shows_its_author_without_private_fields(pool: PgPool) {
    let (_server, Discussion { author, reader, thread, .. }) = set_up_discussion(pool).await;

    let body = reader.get(get_post_path(&thread)).await.expect_success();

    assert_eq!(
        body["author"],
        json!({ "id": author.id, "displayName": "Test User", "profession": "pharmacist", "isTrainer": false }),
    );
}

#[sqlx::test(migrations = false)]
async fn thread_is_own_only_for_its_author(pool: PgPool) {
    let (_server, Discussion { author, reader, thread, .. }) = set_up_discussion(pool).await;

    assert_eq!(author.get(get_post_path(&thread)).await.body["isOwn"], true);
    assert_eq!(reader.get(get_post_path(&thread)).await.body["isOwn"], false);
}

#[sqlx::test(migrations = false)]
async fn trainer_without_a_profile_can_post(pool: PgPool) {
    let (server, Discussion { theme_id, trainer, .. }) = set_up_discussion(pool).await;
    server
        .execute_sql(
            "UPDATE users SET display_name = NULL, profession = NULL WHERE role = 'trainer'",
        )
        .await;

    let thread = trainer.create_thread(theme_id, json!({})).await.expect_success();

    assert_eq!(
        thread["author"],
        json!({ "id": trainer.id, "displayName": null, "profession": null, "isTrainer": true }),
    );
}

#[sqlx::test(migrations = false)]
async fn clinical_text_and_markup_are_stored_unchanged(pool: PgPool) {
    let (_server, Discussion { theme_id, author, .. }) = set_up_discussion(pool).await;
    let text = "CrCl <30 mL/min, ≥ 80, µg, β, 10⁹/L, 5*2 mg then 3*4 mg\n>75 years <b>&amp;</b>";

    let thread = author.create_thread(theme_id, json!({ "body": text })).await.expect_success();

    assert_eq!(thread["body"], text);
}

#[sqlx::test(migrations = false)]
async fn length_limits_count_code_points(pool: PgPool) {
    let (_server, Discussion { theme_id, author, .. }) = set_up_discussion(pool).await;
    let longest_text = json!({ "title": "💊".repeat(120), "body": "💊".repeat(5000) });

    assert_eq!(author.create_thread(theme_id, longest_text).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn invalid_text_names_its_field(pool: PgPool) {
    let (_server, Discussion { theme_id, author, .. }) = set_up_discussion(pool).await;

    for (field, text) in [
        ("title", " four ".to_owned()),
        ("title", "x".repeat(121)),
        ("body", " \n".to_owned()),
        ("body", "x".repeat(5001)),
        ("body", "a\0b".to_owned()),
    ] {
        let response = author.create_thread(theme_id, json!({ field: text })).await;
        response.assert_error(422, "validation_failed");
        assert_eq!(response.body.collect_field("fieldErrors", "field"), [field]);
    }
}

#[sqlx::test(migrations = false)]
async fn case_requires_the_patient_confirmation(pool: PgPool) {
    let (_server, Discussion { theme_id, author, .. }) = set_up_discussion(pool).await;

    let response = author.create_thread(theme_id, json!({ "kind": "case" })).await;

    assert_eq!(response.body.collect_field("fieldErrors", "field"), ["identifiesNoPatient"]);
}

#[sqlx::test(migrations = false)]
async fn list_filters_by_kind(pool: PgPool) {
    let (_server, Discussion { theme_id, author, .. }) = set_up_discussion(pool).await;
    let case = json!({ "kind": "case", "identifiesNoPatient": true });
    author.create_thread(theme_id, case).await.expect_success();

    for kind in ["case", "question"] {
        let path = format!("/threads?themeId={theme_id}&kind={kind}");
        assert_eq!(author.collect_listed_field(path, "kind").await, [kind]);
    }
}

#[sqlx::test(migrations = false)]
async fn pages_list_both_kinds_newest_first(pool: PgPool) {
    let (server, Discussion { theme_id, reader, .. }) = set_up_discussion(pool).await;
    server
        .execute_sql(
            "DELETE FROM posts;
             INSERT INTO posts (id, theme_id, kind, title, body, created_at)
             SELECT gen_random_uuid(), id, (enum_range(NULL::thread_kind))[number % 2 + 1],
                    number, 'Body', now() - number * interval '1 minute'
             FROM themes, generate_series(1, 45) AS number",
        )
        .await;

    let expected_titles: Vec<_> = (1..=45).map(|number| number.to_string()).collect();
    assert_eq!(reader.list_thread_titles(theme_id).await, expected_titles);
}

#[sqlx::test(migrations = false)]
async fn thread_count_follows_creation_and_deletion(pool: PgPool) {
    let (_server, Discussion { theme_id, author, reader, thread, .. }) =
        set_up_discussion(pool).await;
    reader.create_thread(theme_id, json!({})).await.expect_success();
    reader.reply_to_thread(&thread, "Reply").await.expect_success();
    assert_eq!(reader.collect_listed_field("/discussions", "threadCount").await, [2]);

    author.delete(get_post_path(&thread)).await.expect_success();

    assert_eq!(reader.collect_listed_field("/discussions", "threadCount").await, [1]);
}

#[sqlx::test(migrations = false)]
async fn edit_replaces_the_text_and_marks_the_thread_edited(pool: PgPool) {
    let (_server, Discussion { author, reader, thread, .. }) = set_up_discussion(pool).await;

    author.edit_post(&thread, "Corrected").await.expect_success();

    let body = reader.get(get_post_path(&thread)).await.expect_success();
    assert_eq!(body["body"], "Corrected");
    assert!(body["editedAt"].is_string());
}

#[sqlx::test(migrations = false)]
async fn another_member_cannot_edit_or_delete_a_thread(pool: PgPool) {
    let (_server, Discussion { reader, thread, .. }) = set_up_discussion(pool).await;

    reader.edit_post(&thread, "Edit").await.assert_error(404, "not_found");
    reader.delete(get_post_path(&thread)).await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn deleting_a_thread_deletes_its_replies(pool: PgPool) {
    let (_server, Discussion { author, reader, thread, .. }) = set_up_discussion(pool).await;
    let reply = reader.reply_to_thread(&thread, "Reply").await.expect_success();

    author.delete(get_post_path(&thread)).await.expect_success();

    reader.get(get_post_path(&thread)).await.assert_error(404, "not_found");
    reader.edit_post(&reply, "Edit").await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn thread_of_a_deleted_account_remains_without_an_author(pool: PgPool) {
    let (server, Discussion { reader, thread, .. }) = set_up_discussion(pool).await;

    server.execute_sql("DELETE FROM users WHERE id IN (SELECT author_id FROM posts)").await;

    let body = reader.get(get_post_path(&thread)).await.expect_success();
    assert_eq!(json!([body["author"], body["body"]]), json!([null, THREAD_BODY]));
}
