//! The multipart form and the stored file.

use posolo_server::verification::storage::prepare_proof_directory;
use tempfile::NamedTempFile;

use super::*;

const MAX_FILE_BYTES: usize = 2 * 1024 * 1024;

fn build_padded_jpeg(byte_count: usize) -> Vec<u8> {
    let mut file = build_jpeg();
    file.resize(byte_count, 0);
    file
}

#[sqlx::test(migrations = false)]
async fn upload_requires_a_session(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    submit_proof(&server.anonymous, build_jpeg()).await.assert_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn file_of_exactly_2_mb_is_accepted(pool: PgPool) {
    let (_server, applicant) = set_up_applicant(pool).await;

    assert_eq!(submit_proof(&applicant, build_padded_jpeg(MAX_FILE_BYTES)).await.status, 200);
}

#[sqlx::test(migrations = false)]
async fn file_one_byte_over_2_mb_returns_413(pool: PgPool) {
    let (_server, applicant) = set_up_applicant(pool).await;

    submit_proof(&applicant, build_padded_jpeg(MAX_FILE_BYTES + 1))
        .await
        .assert_error(413, "payload_too_large");
}

#[sqlx::test(migrations = false)]
async fn invalid_field_is_named(pool: PgPool) {
    let (_server, applicant) = set_up_applicant(pool).await;
    let cases = [
        (build_form("I", "student", build_jpeg()), "displayName"),
        (build_form("Idris B.", "astronaut", build_jpeg()), "profession"),
        (Form::new().text("displayName", "Idris B.").text("profession", "student"), "proof"),
    ];

    for (form, expected_field) in cases {
        let response = post_form(&applicant, form).await;
        assert_eq!(response.body.collect_field("fieldErrors", "field"), [expected_field]);
    }
}

#[sqlx::test(migrations = false)]
async fn json_body_returns_400(pool: PgPool) {
    let (_server, applicant) = set_up_applicant(pool).await;

    applicant.post("/profile/proof", json!({})).await.assert_error(400, "invalid_request");
}

#[sqlx::test(migrations = false)]
async fn file_is_named_after_the_submission(pool: PgPool) {
    let (server, submission) = set_up_submission(pool).await;

    let expected_path = server.state.config.proof_directory.join(format!("{}.jpg", submission.id));
    assert_eq!(list_proof_files(&server), [expected_path]);
}

#[sqlx::test(migrations = false)]
async fn replaced_file_is_deleted(pool: PgPool) {
    let (server, submission) = set_up_submission(pool).await;
    let first_files = list_proof_files(&server);

    submission.replace_proof().await;
    server.run_pending_jobs().await;

    let remaining_files = list_proof_files(&server);
    assert_eq!(remaining_files.len(), 1);
    assert_ne!(remaining_files, first_files);
}

#[sqlx::test(migrations = false)]
async fn file_of_a_failed_commit_is_deleted(pool: PgPool) {
    let (server, applicant) = set_up_applicant(pool).await;
    let fail_at_commit =
        "CREATE CONSTRAINT TRIGGER fail_at_commit AFTER INSERT ON proof_submissions
                          INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION reject_change()";
    server.execute_sql(fail_at_commit).await;
    submit_proof(&applicant, build_jpeg()).await.assert_error(500, "internal");
    let count_before_cleanup = list_proof_files(&server).len();

    server.run_delayed_jobs().await;

    assert_eq!((count_before_cleanup, list_proof_files(&server).len()), (1, 0));
}

#[sqlx::test(migrations = false)]
async fn file_of_a_committed_submission_survives_the_cleanup_job(pool: PgPool) {
    let (server, _submission) = set_up_submission(pool).await;

    server.run_delayed_jobs().await;

    assert_eq!(list_proof_files(&server).len(), 1);
}

#[sqlx::test(migrations = false)]
async fn concurrent_submissions_store_one_file(pool: PgPool) {
    let (server, applicant) = set_up_applicant(pool).await;

    tokio::join!(submit_proof(&applicant, build_jpeg()), submit_proof(&applicant, build_jpeg()));

    assert_eq!(list_proof_files(&server).len(), 1);
}

#[sqlx::test(migrations = false)]
async fn unwritable_directory_returns_503_and_changes_nothing(pool: PgPool) {
    // A regular file is unwritable as a directory even for root, which ignores permission bits.
    let regular_file = NamedTempFile::new().unwrap();
    let server = spawn_configured_server(pool, |config, _| {
        config.proof_directory = regular_file.path().to_owned()
    })
    .await;
    let applicant = server.create_user(AccountKind::New).await;
    let account_before = applicant.get("/account").await.body;

    let response = submit_proof(&applicant, build_jpeg()).await;

    response.assert_error(503, "service_unavailable");
    assert!(response.body.get_string("message").contains("PROOF_DIRECTORY"));
    assert_eq!(applicant.get("/account").await.body, account_before);
}

#[tokio::test]
async fn startup_check_names_an_unwritable_directory() {
    let regular_file = NamedTempFile::new().unwrap();

    let error = prepare_proof_directory(regular_file.path()).await.unwrap_err();

    assert!(error.to_string().starts_with("cannot write to PROOF_DIRECTORY"), "{error}");
}
