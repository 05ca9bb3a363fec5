use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{list_titles, publish_numbered_sheets, publish_sheet, set_up_reader};
use crate::support::*;

async fn search_sheets(user: &TestUser, text: &str) -> TestResponse {
    send_request(user.build_request(Method::GET, "/sheets/search").query(&[("text", text)])).await
}

async fn search_titles(user: &TestUser, text: &str) -> Vec<Value> {
    search_sheets(user, text).await.expect_success().collect_field("items", "title")
}

/// Publishes one sheet, titled "Anticoagulants", and returns the `texts` that find it.
async fn select_matching_texts<'a>(pool: PgPool, body: &str, texts: &[&'a str]) -> Vec<&'a str> {
    let (server, learner) = set_up_reader(pool).await;
    publish_sheet(&server, 0, "Anticoagulants", body).await;
    let mut matching_texts = Vec::new();
    for &text in texts {
        if !search_titles(&learner, text).await.is_empty() {
            matching_texts.push(text);
        }
    }
    matching_texts
}

async fn find_excerpt(pool: PgPool, body: &str, text: &str) -> Value {
    let (server, learner) = set_up_reader(pool).await;
    publish_sheet(&server, 0, "Anticoagulants", body).await;
    search_sheets(&learner, text).await.expect_success()["items"][0]["excerpt"].take()
}

#[sqlx::test(migrations = false)]
async fn text_matches_the_start_of_a_word(pool: PgPool) {
    assert_eq!(select_matching_texts(pool, "Use apixaban.", &["apix", "xaban"]).await, ["apix"]);
}

#[sqlx::test(migrations = false)]
async fn case_and_accents_are_ignored(pool: PgPool) {
    let texts = ["heparine", "HÉPARINE", "he\u{301}par", "oedeme", "rénal"];
    assert_eq!(select_matching_texts(pool, "Héparine, œdème, renal", &texts).await, texts);
}

#[sqlx::test(migrations = false)]
async fn every_word_must_match_the_title_or_the_body(pool: PgPool) {
    let texts = ["apix antico", "apix warfarin"];
    assert_eq!(select_matching_texts(pool, "Use apixaban.", &texts).await, ["apix antico"]);
}

#[sqlx::test(migrations = false)]
async fn words_within_clinical_notation_are_found(pool: PgPool) {
    let body = "Amoxicillin/clavulanate, co-trimoxazole; CrCl <thirty or age >75; 2.5 mg";
    let texts = ["clav", "trimox", "co-trimox", "thirty", "2.5"];
    assert_eq!(select_matching_texts(pool, body, &texts).await, texts);
}

#[sqlx::test(migrations = false)]
async fn query_operators_are_punctuation(pool: PgPool) {
    let texts = ["!apix", "apix:* & (", "'apix\\", "\"apix\" <-> |", "-apix%"];
    assert_eq!(select_matching_texts(pool, "Use apixaban.", &texts).await, texts);
}

#[sqlx::test(migrations = false)]
async fn text_without_a_word_matches_nothing(pool: PgPool) {
    assert!(select_matching_texts(pool, "50% & more", &["%", "_", "&", "💊"]).await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn blank_overlong_or_nul_text_is_rejected(pool: PgPool) {
    let (_server, learner) = set_up_reader(pool).await;

    for text in [" ", "a".repeat(101).as_str(), "a\0"] {
        search_sheets(&learner, text).await.assert_error(422, "validation_failed");
    }
}

#[sqlx::test(migrations = false)]
async fn excerpt_is_the_unaltered_sentence_with_the_most_matches(pool: PgPool) {
    let body = "Héparine is injected. Stop héparine if platelets <100 × 10^{9}/L. Then review.";

    let excerpt = find_excerpt(pool, body, "hepar plate").await;

    let expected_segments = json!([
        { "text": "Stop ", "isMatch": false },
        { "text": "héparine", "isMatch": true },
        { "text": " if ", "isMatch": false },
        { "text": "platelets", "isMatch": true },
        { "text": " <100 × 10⁹/L.", "isMatch": false },
    ]);
    assert_eq!(excerpt, expected_segments);
}

#[sqlx::test(migrations = false)]
async fn excerpt_is_empty_if_only_the_title_matches(pool: PgPool) {
    assert_eq!(find_excerpt(pool, "Use apixaban.", "antico").await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn title_matches_precede_newer_body_matches(pool: PgPool) {
    let (server, learner) = set_up_reader(pool).await;
    publish_sheet(&server, 0, "Macrolides", "They interact with statins.").await;
    publish_sheet(&server, -1, "Statins", "Dosing").await;

    assert_eq!(search_titles(&learner, "statin").await, ["Statins", "Macrolides"]);
}

#[sqlx::test(migrations = false)]
async fn second_page_does_not_repeat_an_older_title_match(pool: PgPool) {
    let (server, learner) = set_up_reader(pool).await;
    publish_numbered_sheets(&server, 20).await;
    publish_sheet(&server, -30, "Dosing errors", "Methotrexate").await;
    let first_page = search_sheets(&learner, "dosing").await.expect_success();

    let path = format!("/sheets/search?text=dosing&cursor={}", first_page.get_string("nextCursor"));

    assert_eq!(list_titles(&learner, &path).await, ["Week 19"]);
}

#[sqlx::test(migrations = false)]
async fn search_follows_an_edited_title(pool: PgPool) {
    let (server, learner) = set_up_reader(pool).await;
    publish_sheet(&server, 0, "Statins", "Dosing").await;

    server.execute_sql("UPDATE themes SET title = 'Fibrates'").await;

    assert_eq!(search_titles(&learner, "fibr").await, ["Fibrates"]);
    assert!(search_titles(&learner, "statin").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn search_follows_a_revised_body(pool: PgPool) {
    let (server, learner) = set_up_reader(pool).await;
    let theme = publish_sheet(&server, 0, "Statins", "Simvastatin").await;

    let revision = ThemeFixture { sheet_markdown: "Atorvastatin".to_owned(), ..Default::default() };
    server.revise_theme(&theme, revision, "New first choice").await;

    assert_eq!(search_titles(&learner, "atorva").await, ["Statins"]);
    assert!(search_titles(&learner, "simva").await.is_empty());
}
