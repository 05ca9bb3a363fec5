use chrono::{NaiveDate, TimeDelta, Utc};
use chrono_tz::Tz;
use posolo_server::content::calendar::calculate_week_start;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

pub use crate::support::*;

pub fn get_week_start(week_offset: i64) -> NaiveDate {
    calculate_week_start(Utc::now(), Tz::UTC) + TimeDelta::weeks(week_offset)
}

pub fn build_details(week_offset: i64) -> Value {
    json!({ "title": "Statins", "category": "drugClass", "weekStart": get_week_start(week_offset) })
}

/// Options that are correct if their text starts with "correct". Keys derive from indexes.
pub fn build_option_drafts(texts: &[&str]) -> Value {
    let options = (0..).zip(texts).map(|(index, text)| {
        let correct = text.starts_with("correct");
        json!({ "optionKey": Uuid::from_u128(index), "text": text, "correct": correct })
    });
    options.collect()
}

/// Complete questions with the options "correct" and "wrong". Keys derive from indexes.
pub fn build_quiz_draft(stems: &[&str]) -> Value {
    let questions = (0..).zip(stems).map(|(index, stem)| {
        json!({
            "questionKey": Uuid::from_u128(index),
            "stem": stem,
            "multiple": false,
            "options": build_option_drafts(&["correct", "wrong"]),
            "explanation": "Explanation",
            "points": 1,
        })
    });
    json!({ "questions": questions.collect::<Value>() })
}

pub fn build_sheet_draft(body_markdown: &str) -> Value {
    let entry = json!({ "citation": "Product information", "sourceLabel": "Agency", "url": "" });
    json!({ "bodyMarkdown": body_markdown, "bibliography": [entry] })
}

/// One trainer's view of a theme. Like the app, it sends the digests of the last draft it received.
pub struct TestEditor {
    pub trainer: TestUser,
    pub path: String,
    pub draft: Value,
}

impl TestEditor {
    pub async fn create_theme(server: &TestServer, week_offset: i64) -> Self {
        let trainer = server.create_user(AccountKind::Trainer).await;
        let draft =
            trainer.post("/staff/themes", build_details(week_offset)).await.expect_success();
        let path = format!("/staff/themes/{}", draft["theme"].get_string("id"));
        Self { trainer, path, draft }
    }

    pub async fn open_as_other_trainer(&self, server: &TestServer) -> Self {
        let trainer = server.create_user(AccountKind::Trainer).await;
        Self { trainer, path: self.path.clone(), draft: self.fetch_draft().await }
    }

    pub async fn fetch_draft(&self) -> Value {
        self.trainer.get(&self.path).await.expect_success()
    }

    pub async fn save_part(&mut self, part: &str, content: Value) -> TestResponse {
        let prefix = if part == "sheet" { "" } else { "quizzes/" };
        let body =
            json!({ "baseDigest": self.draft["states"][part]["digest"], "content": content });
        let response = self.trainer.put(format!("{}/{prefix}{part}", self.path), body).await;
        self.track_draft(response)
    }

    pub async fn set_approval(&mut self, part: &str, approved: bool) -> TestResponse {
        let body = json!({ "digest": self.draft["states"][part]["digest"], "approved": approved });
        let response = self.trainer.put(format!("{}/approvals/{part}", self.path), body).await;
        self.track_draft(response)
    }

    pub async fn save_and_approve(&mut self, part: &str, content: Value) {
        self.save_part(part, content).await.expect_success();
        self.set_approval(part, true).await.expect_success();
    }

    pub async fn update_details(&mut self, details: Value) -> TestResponse {
        let body = json!({ "baseDetails": self.draft["theme"], "details": details });
        let response = self.trainer.put(&self.path, body).await;
        self.track_draft(response)
    }

    /// `action` is "publish", "withdraw" or "discard".
    pub async fn post_action(&mut self, action: &str) -> TestResponse {
        let body = json!({ "digest": self.draft["digest"], "changeNote": "Dose corrected" });
        let response = self.trainer.post(format!("{}/{action}", self.path), body).await;
        self.track_draft(response)
    }

    /// The theme's path in the learners' API.
    pub fn get_learner_path(&self) -> String {
        format!("/themes/{}", self.draft["theme"].get_string("id"))
    }

    pub async fn fetch_synthesis_id(&self) -> Uuid {
        let theme = self.trainer.get(self.get_learner_path()).await.expect_success();
        theme["quizzes"][0].get_string("id").parse().unwrap()
    }

    fn track_draft(&mut self, response: TestResponse) -> TestResponse {
        if response.status == 200 {
            self.draft = response.body.clone();
        }
        response
    }
}

pub async fn set_up_empty_draft(pool: PgPool) -> (TestServer, TestEditor) {
    let server = spawn_test_server(pool).await;
    let editor = TestEditor::create_theme(&server, 0).await;
    (server, editor)
}

pub async fn set_up_approved_draft(pool: PgPool, week_offset: i64) -> (TestServer, TestEditor) {
    let server = spawn_test_server(pool).await;
    let mut editor = TestEditor::create_theme(&server, week_offset).await;
    let mut practical = build_quiz_draft(&["Case"]);
    practical["questions"][0]["questionKey"] = json!(Uuid::new_v4());
    editor.save_and_approve("synthesis", build_quiz_draft(&["Original"])).await;
    editor.save_and_approve("practical", practical).await;
    editor.save_and_approve("sheet", build_sheet_draft("Original")).await;
    (server, editor)
}

pub async fn set_up_published_theme(pool: PgPool, week_offset: i64) -> (TestServer, TestEditor) {
    let (server, mut editor) = set_up_approved_draft(pool, week_offset).await;
    editor.post_action("publish").await.expect_success();
    (server, editor)
}

/// Versions of the only theme's synthesis quiz, practical quiz and sheet.
pub async fn list_part_versions(server: &TestServer) -> Vec<i32> {
    sqlx::query_scalar(
        "SELECT array_agg(version ORDER BY kind) || (SELECT version FROM sheets)
         FROM quizzes JOIN quiz_versions ON quiz_versions.id = current_version_id",
    )
    .fetch_one(&server.state.pool)
    .await
    .unwrap()
}

pub async fn assert_theme_is_hidden(server: &TestServer, editor: &TestEditor) {
    let learner = server.create_user(AccountKind::Subscriber).await;
    assert_eq!(learner.get("/themes").await.body["items"], json!([]));
    learner.get(editor.get_learner_path()).await.assert_error(404, "not_found");
}
