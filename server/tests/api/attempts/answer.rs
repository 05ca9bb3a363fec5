use futures_util::future::join_all;
use posolo_server::content::publication::QuestionContent;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

fn build_multiple_choice() -> Vec<QuestionContent> {
    vec![build_question("Q1", &["correct A", "correct B", "correct C", "wrong"])]
}

async fn set_up_attempt(
    pool: PgPool,
    questions: Vec<QuestionContent>,
) -> (TestServer, TestUser, Value) {
    let (server, theme, learner) = set_up_quiz(pool, questions).await;
    let attempt = learner.start_attempt(theme.quiz_id).await;
    (server, learner, attempt)
}

#[sqlx::test(migrations = false)]
async fn wrong_answer_reveals_the_correct_option_and_explanation(pool: PgPool) {
    let (_server, learner, attempt) = set_up_attempt(pool, build_questions(1)).await;

    let answer = learner.answer_question(&attempt, 0, &["wrong"]).await.expect_success();

    let feedback = &answer["feedback"];
    assert_eq!(feedback["outcome"], "incorrect");
    assert_eq!(
        feedback["correctOptionIds"],
        json!(find_option_ids(&attempt["questions"][0], &["correct"]))
    );
    assert_eq!(feedback["explanation"], "Explanation of Q1");
}

#[sqlx::test(migrations = false)]
async fn incomplete_selection_is_partly_right(pool: PgPool) {
    let (_server, learner, attempt) = set_up_attempt(pool, build_multiple_choice()).await;

    let response = learner.answer_question(&attempt, 0, &["correct A", "correct B", "wrong"]).await;

    assert_eq!(response.body["feedback"]["outcome"], "partial");
    assert_eq!(response.body["scoreGain"], 33);
}

#[sqlx::test(migrations = false)]
async fn running_score_is_relative_to_the_whole_quiz(pool: PgPool) {
    let (_server, learner, attempt) = set_up_attempt(pool, build_questions(4)).await;

    let answer = learner.answer_question(&attempt, 0, &["correct"]).await.expect_success();

    assert_eq!(answer["runningScore"], 25);
}

#[sqlx::test(migrations = false)]
async fn repeated_answer_returns_the_original_response(pool: PgPool) {
    let (_server, learner, attempt) = set_up_attempt(pool, build_questions(2)).await;
    let original = learner.answer_question(&attempt, 0, &["correct"]).await.expect_success();
    learner.answer_question(&attempt, 1, &["correct"]).await.expect_success();

    assert_eq!(learner.answer_question(&attempt, 0, &["correct"]).await.body, original);
}

#[sqlx::test(migrations = false)]
async fn option_order_does_not_make_an_answer_different(pool: PgPool) {
    let (_server, learner, attempt) = set_up_attempt(pool, build_multiple_choice()).await;
    learner.answer_question(&attempt, 0, &["correct A", "wrong"]).await.expect_success();

    assert_eq!(learner.answer_question(&attempt, 0, &["wrong", "correct A"]).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn first_answer_is_final(pool: PgPool) {
    let (_server, learner, attempt) = set_up_attempt(pool, build_questions(1)).await;
    let first_answer = learner.answer_question(&attempt, 0, &["wrong"]).await.expect_success();

    learner.answer_question(&attempt, 0, &["correct"]).await.assert_error(409, "answer_conflict");

    assert_eq!(learner.get_attempt(&attempt).await.body["answers"], json!([first_answer]));
}

#[sqlx::test(migrations = false)]
async fn only_one_of_two_concurrent_different_answers_is_stored(pool: PgPool) {
    let (_server, learner, attempt) = set_up_attempt(pool, build_questions(1)).await;

    let (left, right) = tokio::join!(
        learner.answer_question(&attempt, 0, &["correct"]),
        learner.answer_question(&attempt, 0, &["wrong"]),
    );

    let mut statuses = [left.status, right.status];
    statuses.sort();
    assert_eq!(statuses, [200, 409]);
}

#[sqlx::test(migrations = false)]
async fn concurrent_answers_to_different_questions_all_count(pool: PgPool) {
    let (_server, learner, attempt) = set_up_attempt(pool, build_questions(4)).await;

    let responses =
        join_all((0..4).map(|index| learner.answer_question(&attempt, index, &["correct"]))).await;

    let mut scores: Vec<_> =
        responses.iter().map(|response| response.body["runningScore"].as_i64()).collect();
    scores.sort();
    assert_eq!(scores, [25, 50, 75, 100].map(Some));
}

#[sqlx::test(migrations = false)]
async fn duplicate_option_ids_are_rejected(pool: PgPool) {
    let (_server, learner, attempt) = set_up_attempt(pool, build_multiple_choice()).await;

    learner
        .answer_question(&attempt, 0, &["correct A"; 3])
        .await
        .assert_error(422, "validation_failed");
}

#[sqlx::test(migrations = false)]
async fn empty_selection_is_rejected(pool: PgPool) {
    let (_server, learner, attempt) = set_up_attempt(pool, build_multiple_choice()).await;

    learner.answer_question(&attempt, 0, &[]).await.assert_error(422, "validation_failed");
}

#[sqlx::test(migrations = false)]
async fn single_choice_rejects_two_options(pool: PgPool) {
    let (_server, learner, attempt) = set_up_attempt(pool, build_questions(1)).await;

    learner
        .answer_question(&attempt, 0, &["correct", "wrong"])
        .await
        .assert_error(422, "validation_failed");
}

#[sqlx::test(migrations = false)]
async fn option_of_another_question_is_rejected(pool: PgPool) {
    let (_server, learner, attempt) = set_up_attempt(pool, build_questions(2)).await;
    let foreign_ids = find_option_ids(&attempt["questions"][1], &["correct"]);

    let body = json!({ "questionId": attempt["questions"][0]["id"], "optionIds": foreign_ids });

    learner.post_answer(&attempt, body).await.assert_error(422, "validation_failed");
}

#[sqlx::test(migrations = false)]
async fn question_of_another_quiz_is_rejected(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    let mut attempt = learner.start_attempt(theme.quiz_id).await;
    attempt["questions"] = learner.start_attempt(theme.practical_quiz_id).await["questions"].take();

    learner.answer_question(&attempt, 0, &["correct"]).await.assert_error(422, "validation_failed");
}

#[sqlx::test(migrations = false)]
async fn withdrawn_theme_accepts_no_answer(pool: PgPool) {
    let (server, learner, attempt) = set_up_attempt(pool, build_questions(1)).await;

    server.withdraw_themes().await;

    learner.answer_question(&attempt, 0, &["correct"]).await.assert_error(404, "not_found");
}
