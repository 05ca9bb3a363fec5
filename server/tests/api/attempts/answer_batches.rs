//! Answers that arrive together share one statement.

use futures_util::future::join_all;
use posolo_server::{
    attempts::answer_store::{AnswerSubmission, StoreAnswers},
    batching::BatchStatement,
};
use serde_json::{Value, from_value, json};
use sqlx::{PgPool, PgTransaction};

use crate::support::*;

async fn lock_attempt(server: &TestServer, attempt: &Value) -> PgTransaction<'static> {
    let mut transaction = server.state.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM attempts WHERE id = $1::uuid FOR UPDATE")
        .bind(attempt.get_string("id"))
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction
}

#[sqlx::test(migrations = false)]
async fn concurrent_learners_each_receive_their_own_grade(pool: PgPool) {
    let (server, theme, _) = set_up_quiz(pool, build_questions(3)).await;
    let mut submissions = Vec::new();
    for option_text in ["correct", "wrong", "correct", "correct"] {
        let learner = server.create_user(AccountKind::Subscriber).await;
        let attempt = learner.start_attempt(theme.quiz_id).await;
        submissions.push(async move { learner.answer_question(&attempt, 0, &[option_text]).await });
    }

    let responses = join_all(submissions).await;

    let gains: Vec<_> = responses.iter().map(|response| &response.body["scoreGain"]).collect();
    assert_eq!(gains, [33, 0, 33, 33]);
}

/// Executes one batch of each user's answer to the attempt's first question, and returns the
/// positions that have an output.
async fn execute_batch(pool: &PgPool, submissions: &[(&TestUser, &Value)]) -> Vec<i64> {
    let mut inputs = Vec::new();
    for (user, attempt) in submissions {
        let question = &attempt["questions"][0];
        let session =
            sqlx::query_scalar("SELECT id FROM sessions WHERE user_id = $1").bind(user.id);
        inputs.push(AnswerSubmission {
            session_id: session.fetch_one(pool).await.unwrap(),
            attempt_id: attempt.get_string("id").parse().unwrap(),
            question_id: question.get_string("id").parse().unwrap(),
            option_ids: from_value(json!(find_option_ids(question, &["correct"]))).unwrap(),
        });
    }
    let outputs = StoreAnswers::execute_batch(&mut pool.acquire().await.unwrap(), &inputs).await;
    let mut positions: Vec<_> = outputs.unwrap().into_keys().collect();
    positions.sort();
    positions
}

#[sqlx::test(migrations = false)]
async fn batch_has_outputs_for_attempt_owners_only(pool: PgPool) {
    let (server, theme, owner) = set_up_quiz(pool.clone(), build_questions(1)).await;
    let other_user = server.create_user(AccountKind::Subscriber).await;
    let attempt = owner.start_attempt(theme.quiz_id).await;
    let other_attempt = other_user.start_attempt(theme.quiz_id).await;

    let submissions = [(&other_user, &attempt), (&owner, &attempt), (&other_user, &other_attempt)];

    assert_eq!(execute_batch(&pool, &submissions).await, [2, 3]);
}

#[sqlx::test(migrations = false)]
async fn batch_applies_one_submission_per_attempt(pool: PgPool) {
    let (_server, theme, learner) = set_up_quiz(pool.clone(), build_questions(1)).await;
    let attempt = learner.start_attempt(theme.quiz_id).await;

    assert_eq!(execute_batch(&pool, &[(&learner, &attempt); 2]).await.len(), 1);
}

#[sqlx::test(migrations = false)]
async fn answer_to_a_locked_attempt_is_stored_once_it_is_unlocked(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    let attempt = learner.start_attempt(theme.quiz_id).await;
    let lock = lock_attempt(&server, &attempt).await;

    let (response, ()) = tokio::join!(learner.answer_question(&attempt, 0, &["correct"]), async {
        wait_for_blocked_statement(&server.state.pool).await;
        lock.rollback().await.unwrap();
    });

    assert_eq!(response.expect_success()["runningScore"], 100);
}

#[sqlx::test(migrations = false)]
async fn locked_attempt_does_not_block_another_learners_answer(pool: PgPool) {
    let (server, theme, blocked_learner) = set_up_quiz(pool, build_questions(1)).await;
    let learner = server.create_user(AccountKind::Subscriber).await;
    let locked_attempt = blocked_learner.start_attempt(theme.quiz_id).await;
    let attempt = learner.start_attempt(theme.quiz_id).await;
    let lock = lock_attempt(&server, &locked_attempt).await;

    let (_, response) =
        tokio::join!(blocked_learner.answer_question(&locked_attempt, 0, &["correct"]), async {
            let response = learner.answer_question(&attempt, 0, &["correct"]).await;
            lock.rollback().await.unwrap();
            response
        });

    assert_eq!(response.status, 200);
}

/// Answers after `statement` has ended the learner's access, and asserts that nothing is stored.
async fn answer_without_access(pool: PgPool, statement: &'static str) -> TestResponse {
    let (server, theme, learner) = set_up_quiz(pool.clone(), build_questions(1)).await;
    let attempt = learner.start_attempt(theme.quiz_id).await;
    server.execute_sql(statement).await;

    let response = learner.answer_question(&attempt, 0, &["correct"]).await;

    let answers = sqlx::query("SELECT FROM attempt_answers").fetch_all(&pool).await.unwrap();
    assert!(answers.is_empty());
    response
}

#[sqlx::test(migrations = false)]
async fn revoked_session_stores_no_answer(pool: PgPool) {
    answer_without_access(pool, "DELETE FROM sessions").await.assert_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn lapsed_subscriber_stores_no_answer(pool: PgPool) {
    let response = answer_without_access(pool, "UPDATE subscriptions SET state = 'revoked'").await;

    response.assert_error(403, "subscription_required");
}

#[sqlx::test(migrations = false)]
async fn unapproved_account_stores_no_answer(pool: PgPool) {
    let response = answer_without_access(pool, "UPDATE users SET verification = 'pending'").await;

    response.assert_error(403, "verification_required");
}
