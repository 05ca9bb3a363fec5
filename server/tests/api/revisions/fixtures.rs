use posolo_server::content::publication::QuestionContent;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

/// A subscriber and a quiz of one question, with the options "correct" and "wrong".
pub struct QuizScenario {
    pub server: TestServer,
    pub theme: TestTheme,
    pub learner: TestUser,
    question: QuestionContent,
}

impl QuizScenario {
    pub async fn new(pool: PgPool) -> Self {
        let question = build_question("Q1", &["correct", "wrong"]);
        let (server, theme, learner) = set_up_quiz(pool, vec![question.clone()]).await;
        Self { server, theme, learner, question }
    }

    pub async fn with_correct_answer(pool: PgPool) -> Self {
        let scenario = Self::new(pool).await;
        scenario.complete_attempt("correct").await;
        scenario
    }

    pub async fn with_wrong_answer(pool: PgPool) -> Self {
        let scenario = Self::new(pool).await;
        scenario.complete_attempt("wrong").await;
        scenario
    }

    pub async fn complete_attempt(&self, option_text: &str) -> Value {
        let attempt = self.learner.start_attempt(self.theme.quiz_id).await;
        self.learner.answer_question(&attempt, 0, &[option_text]).await.expect_success();
        self.learner.finish_attempt(&attempt).await.expect_success()
    }

    /// Publishes the original question with `edit` applied.
    pub async fn revise_question(&self, edit: impl FnOnce(&mut QuestionContent)) {
        let mut question = self.question.clone();
        edit(&mut question);
        self.publish_revision(vec![question], "Question revised").await;
    }

    pub async fn revise_answer_text(&self, text: &str) {
        self.revise_question(|question| question.options[0].text = text.to_owned()).await;
    }

    pub async fn invert_answer_key(&self) {
        self.revise_question(|question| {
            question.options[0].correct = false;
            question.options[1].correct = true;
        })
        .await;
    }

    /// Removes the question and adds one that has another key.
    pub async fn replace_question(&self) {
        self.publish_revision(build_questions(1), "Question replaced").await;
    }

    pub async fn revise_sheet(&self, change_note: &str) {
        self.publish_revision(vec![self.question.clone()], change_note).await;
    }

    pub async fn get_notice(&self) -> TestResponse {
        self.learner.get(format!("/themes/{}/revisions", self.theme.id)).await
    }

    pub async fn mark_read(&self, notice: &Value) -> TestResponse {
        let revision_id = notice["revisions"][0].get_string("id");
        self.learner.put(format!("/revisions/{revision_id}/read"), json!({})).await
    }

    pub async fn read_notice(&self) {
        let notice = self.get_notice().await.expect_success();
        self.mark_read(&notice).await.expect_success();
    }

    async fn publish_revision(&self, questions: Vec<QuestionContent>, change_note: &str) {
        let fixture = ThemeFixture { questions, ..Default::default() };
        self.server.revise_theme(&self.theme, fixture, change_note).await;
    }
}
