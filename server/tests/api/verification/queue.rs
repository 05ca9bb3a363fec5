use base64::{Engine, prelude::BASE64_STANDARD};

use super::*;

async fn get_count(submission: &TestSubmission) -> Value {
    let response = submission.verifier.get("/staff/verifications/count").await;
    response.expect_success()["pendingCount"].clone()
}

/// Adds submissions by "Applicant 1" to "Applicant 120", submitted that many hours ago.
async fn insert_backlog(server: &TestServer) {
    let statement = "
        WITH applicants AS (
            INSERT INTO users (email, password_hash, display_name, profession, created_at)
            SELECT age || '@example.org', '', 'Applicant ' || age, 'nurse',
                   now() - make_interval(hours => age)
            FROM generate_series(1, 120) AS age
            RETURNING id, created_at
        )
        INSERT INTO proof_submissions (id, user_id, submission_number, submitted_at)
        SELECT gen_random_uuid(), id, 1, created_at FROM applicants";
    server.execute_sql(statement).await;
}

#[sqlx::test(migrations = false)]
async fn every_route_is_reserved_for_verifiers(pool: PgPool) {
    let (server, submission) = set_up_submission(pool).await;
    let subscriber = server.create_user(AccountKind::Subscriber).await;
    let trainer = server.create_user(AccountKind::Trainer).await;
    let cases: [(&TestClient, u16); 4] = [
        (&server.anonymous, 401),
        (&submission.applicant, 403),
        (&subscriber, 403),
        (&trainer, 403),
    ];

    for (client, expected_status) in cases {
        let responses = [
            client.get("/staff/verifications").await,
            client.get("/staff/verifications/count").await,
            client.get(submission.build_path("proof")).await,
            client.post(submission.build_path("approve"), json!({})).await,
            client.post(submission.build_path("reject"), json!({ "reason": REASON })).await,
        ];
        assert_eq!(responses.map(|response| response.status), [expected_status; 5]);
    }
}

#[sqlx::test(migrations = false)]
async fn entry_shows_the_submitted_profile(pool: PgPool) {
    let (_server, submission) = set_up_submission(pool).await;

    let entry = &submission.get_queue().await["items"][0];

    assert_eq!([&entry["displayName"], &entry["profession"]], ["Idris B.", "student"]);
}

#[sqlx::test(migrations = false)]
async fn resubmission_shows_the_earlier_rejection(pool: PgPool) {
    let (_server, submission) = set_up_submission(pool).await;

    submission.replace_proof().await;

    let entry = &submission.get_queue().await["items"][0];
    assert_eq!(entry["submissionNumber"], 2);
    assert_eq!(entry["previousRejection"]["reason"], REASON);
}

#[sqlx::test(migrations = false)]
async fn pages_run_from_the_oldest_submission(pool: PgPool) {
    let (server, submission) = set_up_submission(pool).await;
    insert_backlog(&server).await;

    let first_page = submission.get_queue().await;
    let path = format!("/staff/verifications?cursor={}", first_page.get_string("nextCursor"));
    let second_page = submission.verifier.get(path).await.expect_success();

    let first_names = [first_page, second_page].map(|page| page["items"][0]["displayName"].clone());
    assert_eq!(first_names, ["Applicant 120", "Applicant 100"]);
}

#[sqlx::test(migrations = false)]
async fn count_is_capped_at_100(pool: PgPool) {
    let (server, submission) = set_up_submission(pool).await;

    insert_backlog(&server).await;

    assert_eq!(get_count(&submission).await, 100);
}

#[sqlx::test(migrations = false)]
async fn decided_submission_leaves_the_queue(pool: PgPool) {
    let (_server, submission) = set_up_submission(pool).await;

    submission.post_approval().await.expect_success();

    assert_eq!(submission.get_queue().await["items"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn applicant_given_a_staff_role_is_not_counted(pool: PgPool) {
    let (server, submission) = set_up_submission(pool).await;

    server.execute_sql("UPDATE users SET role = 'trainer' WHERE role = 'learner'").await;

    assert_eq!(get_count(&submission).await, 0);
}

#[sqlx::test(migrations = false)]
async fn verifier_reads_the_stored_image(pool: PgPool) {
    let (server, submission) = set_up_submission(pool).await;

    let proof = submission.verifier.get(submission.build_path("proof")).await.expect_success();

    let stored_base64 = BASE64_STANDARD.encode(fs::read(&list_proof_files(&server)[0]).unwrap());
    assert_eq!(proof["dataUri"], format!("data:image/jpeg;base64,{stored_base64}"));
}

#[sqlx::test(migrations = false)]
async fn image_response_forbids_caching(pool: PgPool) {
    let (_server, submission) = set_up_submission(pool).await;

    let response = submission.verifier.get(submission.build_path("proof")).await;

    assert_eq!(response.headers["cache-control"], "no-store");
}

#[sqlx::test(migrations = false)]
async fn image_is_unreadable_after_the_decision(pool: PgPool) {
    let (_server, submission) = set_up_submission(pool).await;

    submission.post_approval().await.expect_success();

    submission.verifier.get(submission.build_path("proof")).await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn missing_image_file_returns_404(pool: PgPool) {
    let (server, submission) = set_up_submission(pool).await;

    fs::remove_file(&list_proof_files(&server)[0]).unwrap();

    submission.verifier.get(submission.build_path("proof")).await.assert_error(404, "not_found");
}
