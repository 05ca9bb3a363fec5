use sqlx::PgPool;

use super::*;

const REPLY_BODY: &str = "Check the dose first.";

async fn set_up_reply(pool: PgPool) -> (MessagingFixture, Value) {
    let fixture = set_up_messaging(pool).await;
    let message = fixture.send_message("Why?").await;
    let reply = fixture.send_reply(&message, REPLY_BODY).await;
    (fixture, reply)
}

fn list_recipients(server: &TestServer) -> Vec<String> {
    server.mail.list_sent_mails().into_iter().map(|mail| mail.recipient).collect()
}

#[sqlx::test(migrations = false)]
async fn consecutive_unread_replies_send_the_learner_one_mail(pool: PgPool) {
    let (fixture, reply) = set_up_reply(pool).await;
    fixture.send_reply(&reply, "Also the weight.").await;

    fixture.server.run_delayed_jobs().await;

    assert_eq!(list_recipients(&fixture.server), [fixture.learner.email.as_str()]);
}

#[sqlx::test(migrations = false)]
async fn mail_is_not_sent_before_its_delay(pool: PgPool) {
    let (fixture, _) = set_up_reply(pool).await;

    fixture.server.run_pending_jobs().await;

    assert!(list_recipients(&fixture.server).is_empty());
}

#[sqlx::test(migrations = false)]
async fn reply_read_in_the_app_sends_no_mail(pool: PgPool) {
    let (fixture, reply) = set_up_reply(pool).await;
    let path = build_learner_path(&reply, "/read");
    fixture.learner.post(path, build_read_position(&reply)).await.expect_success();

    fixture.server.run_delayed_jobs().await;

    assert!(list_recipients(&fixture.server).is_empty());
}

#[sqlx::test(migrations = false)]
async fn mail_omits_the_text_of_the_reply(pool: PgPool) {
    let (fixture, _) = set_up_reply(pool).await;

    fixture.server.run_delayed_jobs().await;

    assert!(!fixture.server.mail.list_sent_mails()[0].body.contains(REPLY_BODY));
}
