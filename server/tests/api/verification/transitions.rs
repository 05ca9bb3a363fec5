//! One test per transition between verification states, allowed or not.

use super::*;
use crate::accounts::receive_mail;

#[track_caller]
fn assert_outdated(response: &TestResponse) {
    response.assert_error(409, "submission_outdated");
}

#[sqlx::test(migrations = false)]
async fn none_becomes_pending_on_submission(pool: PgPool) {
    let (_server, applicant) = set_up_applicant(pool).await;

    let account = submit_proof(&applicant, build_jpeg()).await.expect_success();

    assert_eq!(account["verification"], "pending");
}

#[sqlx::test(migrations = false)]
async fn none_has_no_submission_to_decide(pool: PgPool) {
    let (server, applicant) = set_up_applicant(pool).await;
    let verifier = server.create_user(AccountKind::Verifier).await;
    let submission = TestSubmission { id: applicant.id.to_string(), applicant, verifier };

    submission.post_approval().await.assert_error(404, "not_found");
    submission.post_rejection(REASON).await.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn pending_becomes_approved(pool: PgPool) {
    let (_server, submission) = set_up_submission(pool).await;

    submission.post_approval().await.expect_success();

    assert_eq!(get_verification(&submission.applicant).await, "approved");
}

#[sqlx::test(migrations = false)]
async fn pending_becomes_rejected_with_a_reason(pool: PgPool) {
    let (_server, submission) = set_up_submission(pool).await;

    submission.post_rejection(REASON).await.expect_success();

    let account = submission.applicant.get("/account").await.expect_success();
    assert_eq!([&account["verification"], &account["rejectReason"]], ["rejected", REASON]);
}

#[sqlx::test(migrations = false)]
async fn pending_cannot_be_rejected_without_a_reason(pool: PgPool) {
    let (_server, submission) = set_up_submission(pool).await;

    submission.post_rejection("      ").await.assert_error(422, "validation_failed");
}

#[sqlx::test(migrations = false)]
async fn pending_cannot_submit_again(pool: PgPool) {
    let (_server, submission) = set_up_submission(pool).await;

    submit_proof(&submission.applicant, build_jpeg()).await.assert_error(409, "state_conflict");
}

#[sqlx::test(migrations = false)]
async fn rejected_becomes_pending_on_resubmission(pool: PgPool) {
    let (_server, submission) = set_up_submission(pool).await;

    let account = submission.replace_proof().await;

    assert_eq!(
        [&account["verification"], &account["rejectReason"]],
        [&json!("pending"), &Value::Null]
    );
}

#[sqlx::test(migrations = false)]
async fn rejected_cannot_be_decided_again(pool: PgPool) {
    let (_server, submission) = set_up_submission(pool).await;
    submission.post_rejection(REASON).await.expect_success();

    assert_outdated(&submission.post_approval().await);
    assert_outdated(&submission.post_rejection(REASON).await);
}

#[sqlx::test(migrations = false)]
async fn approved_cannot_be_decided_again(pool: PgPool) {
    let (_server, submission) = set_up_submission(pool).await;
    submission.post_approval().await.expect_success();

    assert_outdated(&submission.post_approval().await);
    assert_outdated(&submission.post_rejection(REASON).await);
}

#[sqlx::test(migrations = false)]
async fn approved_learners_and_staff_cannot_submit(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    for kind in [AccountKind::Unsubscribed, AccountKind::Trainer, AccountKind::Verifier] {
        let user = server.create_user(kind).await;
        submit_proof(&user, build_jpeg()).await.assert_error(409, "state_conflict");
    }
}

#[sqlx::test(migrations = false)]
async fn approval_of_a_replaced_submission_leaves_the_new_one_pending(pool: PgPool) {
    let (_server, submission) = set_up_submission(pool).await;
    submission.replace_proof().await;

    assert_outdated(&submission.post_approval().await);

    assert_eq!(get_verification(&submission.applicant).await, "pending");
}

#[sqlx::test(migrations = false)]
async fn one_of_two_concurrent_decisions_applies(pool: PgPool) {
    let (_server, submission) = set_up_submission(pool).await;

    let (approval, rejection) =
        tokio::join!(submission.post_approval(), submission.post_rejection(REASON));

    let verification = get_verification(&submission.applicant).await;
    let outcome = (approval.status, rejection.status, verification.as_str().unwrap());
    assert!(matches!(outcome, (204, 409, "approved") | (409, 204, "rejected")), "{outcome:?}");
}

#[sqlx::test(migrations = false)]
async fn approval_is_mailed_to_the_applicant(pool: PgPool) {
    let (server, submission) = set_up_submission(pool).await;

    submission.post_approval().await.expect_success();

    let mail = receive_mail(&server).await;
    assert_eq!(
        [mail.recipient, mail.subject],
        [&submission.applicant.email, "Your Posolo account is approved"]
    );
}

#[sqlx::test(migrations = false)]
async fn rejection_reason_is_mailed_after_a_mail_outage(pool: PgPool) {
    let (server, submission) = set_up_submission(pool).await;
    server.mail.set_failing(true);
    submission.post_rejection(REASON).await.expect_success();
    server.run_pending_jobs().await;

    server.mail.set_failing(false);
    server.run_delayed_jobs().await;

    assert!(receive_mail(&server).await.body.contains(REASON));
}
