use posolo_server::content::publication::QuestionContent;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{
    AccountKind, JsonFields, TestResponse, TestServer, TestTheme, TestUser, ThemeFixture,
    spawn_test_server,
};

/// A server with one published theme and one subscriber.
pub async fn set_up_quiz(
    pool: PgPool,
    questions: Vec<QuestionContent>,
) -> (TestServer, TestTheme, TestUser) {
    let server = spawn_test_server(pool).await;
    let theme = server.publish_theme(ThemeFixture { questions, ..Default::default() }).await;
    let learner = server.create_user(AccountKind::Subscriber).await;
    (server, theme, learner)
}

impl TestUser {
    pub async fn start_attempt(&self, quiz_id: Uuid) -> Value {
        self.post("/attempts", json!({ "quizId": quiz_id })).await.expect_success()
    }

    pub async fn get_attempt(&self, attempt: &Value) -> TestResponse {
        self.get(format!("/attempts/{}", attempt.get_string("id"))).await
    }

    pub async fn post_answer(&self, attempt: &Value, body: Value) -> TestResponse {
        self.post(format!("/attempts/{}/answers", attempt.get_string("id")), body).await
    }

    /// Answers the attempt's question at `question_index` with the options that have these texts.
    pub async fn answer_question(
        &self,
        attempt: &Value,
        question_index: usize,
        option_texts: &[&str],
    ) -> TestResponse {
        let question = &attempt["questions"][question_index];
        let option_ids = find_option_ids(question, option_texts);
        self.post_answer(attempt, json!({ "questionId": question["id"], "optionIds": option_ids }))
            .await
    }

    pub async fn finish_attempt(&self, attempt: &Value) -> TestResponse {
        self.post(format!("/attempts/{}/finish", attempt.get_string("id")), json!({})).await
    }

    /// Starts an attempt and answers every question, the first `correct_count` correctly.
    pub async fn answer_quiz(&self, quiz_id: Uuid, correct_count: usize) -> Value {
        let attempt = self.start_attempt(quiz_id).await;
        for index in 0..attempt.get_array("questions").len() {
            let option_text = if index < correct_count { "correct" } else { "wrong" };
            self.answer_question(&attempt, index, &[option_text]).await.expect_success();
        }
        attempt
    }

    /// Answers as [`Self::answer_quiz`] does, and returns the finished attempt.
    pub async fn complete_quiz(&self, quiz_id: Uuid, correct_count: usize) -> Value {
        let attempt = self.answer_quiz(quiz_id, correct_count).await;
        self.finish_attempt(&attempt).await.expect_success()
    }
}

pub fn find_option_ids(question: &Value, option_texts: &[&str]) -> Vec<Value> {
    let options = question.get_array("options");
    option_texts
        .iter()
        .map(|&text| options.iter().find(|option| option["text"] == text).unwrap()["id"].clone())
        .collect()
}
