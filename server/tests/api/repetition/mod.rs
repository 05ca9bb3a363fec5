mod answer;
mod queue;

use serde_json::{Value, json};

use crate::support::*;

impl TestServer {
    /// Makes every schedule `day_count` days older.
    async fn advance_schedules(&self, day_count: i32) {
        sqlx::query("UPDATE repetition_items SET due_at = due_at - $1 * interval '24 hours'")
            .bind(day_count)
            .execute(&self.state.pool)
            .await
            .unwrap();
    }
}

impl TestUser {
    async fn count_due_questions(&self) -> Value {
        self.get("/repetition").await.expect_success()["dueCount"].take()
    }

    async fn list_due_questions(&self) -> Vec<Value> {
        self.get("/repetition/batch").await.expect_success().collect_field("items", "question")
    }

    async fn post_repetition_answer(&self, question: &Value, option_text: &str) -> TestResponse {
        let option_ids = find_option_ids(question, &[option_text]);
        let body = json!({ "questionId": question["id"], "optionIds": option_ids });
        self.post("/repetition/answers", body).await
    }

    async fn answer_due_question(&self, option_text: &str) -> Value {
        let questions = self.list_due_questions().await;
        self.post_repetition_answer(&questions[0], option_text).await.expect_success()
    }
}
