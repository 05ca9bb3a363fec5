use serde_json::json;
use sqlx::PgPool;

use crate::support::{AccountKind::*, *};

const READ_PATHS: [&str; 3] = ["/progress", "/progress/history", "/progress/timeline"];

#[sqlx::test(migrations = false)]
async fn every_approved_account_reads_its_progress(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    for kind in [Unsubscribed, Subscriber, InGrace, Expired, Revoked, Trainer, Verifier] {
        let user = server.create_user(kind).await;
        for path in READ_PATHS {
            assert_eq!(user.get(path).await.status, 200, "{kind:?} at {path}");
        }
    }
}

#[sqlx::test(migrations = false)]
async fn unapproved_accounts_have_no_progress(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    for kind in [New, Pending, Rejected] {
        let user = server.create_user(kind).await;
        for path in READ_PATHS {
            user.get(path).await.assert_error(403, "verification_required");
        }
        user.post("/progress/record", json!({})).await.assert_error(403, "verification_required");
    }
}

#[sqlx::test(migrations = false)]
async fn progress_excludes_other_users_attempts(pool: PgPool) {
    let (server, theme, learner) = set_up_quiz(pool, build_questions(1)).await;
    learner.complete_quiz(theme.quiz_id, 1).await;

    let other_learner = server.create_user(Subscriber).await;

    assert_eq!(other_learner.get("/progress").await.body["quizCount"], 0);
    assert_eq!(other_learner.get("/progress/history").await.body["items"], json!([]));
    assert_eq!(other_learner.get("/progress/timeline").await.body, json!([]));
}
