use super::*;

async fn get_inbox_question(fixture: &MessagingFixture, message: &Value) -> Value {
    fixture.trainer.get(build_staff_path(message, "")).await.expect_success()["question"].take()
}

async fn get_learner_detail(fixture: &MessagingFixture, message: &Value) -> Value {
    fixture.learner.get(build_learner_path(message, "")).await.expect_success()
}

fn find_selection(fixture: &MessagingFixture, option_text: &str) -> Value {
    find_option_ids(&fixture.attempt["questions"][0], &[option_text]).into()
}

#[sqlx::test(migrations = false)]
async fn learner_gets_no_answer_key_before_answering(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    fixture.learner.answer_question(&fixture.attempt, 1, &["correct"]).await.expect_success();
    fixture.trainer.complete_quiz(fixture.theme.quiz_id, 2).await;

    let detail = get_learner_detail(&fixture, &fixture.send_message("Why?").await).await;

    let prompt = &fixture.attempt["questions"][0];
    let expected =
        json!({ "prompt": prompt, "answered": false, "feedback": null, "outdated": false });
    assert_eq!(detail["question"], expected);
}

#[sqlx::test(migrations = false)]
async fn learner_gets_the_answer_key_after_answering(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let message = fixture.send_message("Why?").await;
    fixture.learner.answer_question(&fixture.attempt, 0, &["wrong"]).await.expect_success();

    let detail = get_learner_detail(&fixture, &message).await;

    assert_eq!(
        detail["question"]["feedback"]["correctOptionIds"],
        find_selection(&fixture, "correct")
    );
}

#[sqlx::test(migrations = false)]
async fn trainer_gets_the_answer_key_of_an_unanswered_question(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;

    let question = get_inbox_question(&fixture, &fixture.send_message("Why?").await).await;

    assert_eq!(question["feedback"]["correctOptionIds"], find_selection(&fixture, "correct"));
}

#[sqlx::test(migrations = false)]
async fn retake_does_not_replace_the_answer_that_the_learner_wrote_about(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    fixture.learner.complete_quiz(fixture.theme.quiz_id, 0).await;
    let message = fixture.send_message("Why?").await;
    fixture.learner.complete_quiz(fixture.theme.quiz_id, 2).await;

    let question = get_inbox_question(&fixture, &message).await;

    assert_eq!(question["feedback"]["selectedOptionIds"], find_selection(&fixture, "wrong"));
}

#[sqlx::test(migrations = false)]
async fn question_keeps_its_version_after_a_revision(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let questions = vec![build_question("Reworded", &["correct", "wrong"])];
    let revision = ThemeFixture { questions, ..Default::default() };
    fixture.server.revise_theme(&fixture.theme, revision, "Reworded").await;

    let question = get_inbox_question(&fixture, &fixture.send_message("Why?").await).await;

    assert_eq!(question["prompt"], fixture.attempt["questions"][0]);
    assert_eq!(question["outdated"], true);
}

#[sqlx::test(migrations = false)]
async fn withdrawal_hides_the_question_from_the_learner_only(pool: PgPool) {
    let fixture = set_up_messaging(pool).await;
    let message = fixture.send_message("Why?").await;

    fixture.server.withdraw_themes().await;

    let detail = get_learner_detail(&fixture, &message).await;
    assert_eq!(detail["question"], Value::Null);
    assert_eq!(detail["conversation"]["questionStem"], Value::Null);
    assert!(get_inbox_question(&fixture, &message).await.is_object());
}
