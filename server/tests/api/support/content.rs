use chrono::{TimeDelta, Utc};
use posolo_server::content::{
    calendar::calculate_week_start,
    model::{BibEntry, QuizKind},
    publication::{
        Approval, OptionContent, Publication, QuestionContent, QuizContent, SheetContent,
        publish_content,
    },
};
use uuid::Uuid;

use super::TestServer;

/// A question whose options are correct if their text starts with "correct".
pub fn build_question(stem: &str, option_texts: &[&str]) -> QuestionContent {
    let options: Vec<_> = option_texts
        .iter()
        .map(|&text| OptionContent {
            option_key: Uuid::new_v4(),
            text: text.to_owned(),
            correct: text.starts_with("correct"),
        })
        .collect();
    QuestionContent {
        question_key: Uuid::new_v4(),
        stem: stem.to_owned(),
        multiple: options.iter().filter(|option| option.correct).count() > 1,
        explanation: format!("Explanation of {stem}"),
        points: 1,
        options,
    }
}

/// Single-choice questions with the options "correct" and "wrong".
pub fn build_questions(count: usize) -> Vec<QuestionContent> {
    (1..=count).map(|number| build_question(&format!("Q{number}"), &["correct", "wrong"])).collect()
}

#[derive(Clone)]
pub struct ThemeFixture {
    pub title: String,
    /// Weeks from the current one; negative for the past.
    pub week_offset: i64,
    /// Questions of the synthesis quiz.
    pub questions: Vec<QuestionContent>,
    pub sheet_markdown: String,
}

impl Default for ThemeFixture {
    fn default() -> Self {
        Self {
            title: "Anticoagulants".to_owned(),
            week_offset: 0,
            questions: build_questions(2),
            sheet_markdown: "Check renal function.".to_owned(),
        }
    }
}

pub struct TestTheme {
    pub id: Uuid,
    /// The synthesis quiz.
    pub quiz_id: Uuid,
    /// A quiz of one question.
    pub practical_quiz_id: Uuid,
}

impl TestServer {
    pub async fn publish_theme(&self, fixture: ThemeFixture) -> TestTheme {
        let current_week_start = calculate_week_start(Utc::now(), self.state.config.time_zone);
        let id = sqlx::query_scalar(
            "INSERT INTO themes (title, category, week_start) VALUES ($1, 'drugClass', $2) RETURNING id",
        )
        .bind(&fixture.title)
        .bind(current_week_start + TimeDelta::weeks(fixture.week_offset))
        .fetch_one(&self.state.pool)
        .await
        .unwrap();

        let mut publication = build_publication(id, fixture);
        publication.quizzes.push(build_quiz(QuizKind::Practical, build_questions(1)));
        self.commit_publication(&publication).await;

        let quiz_ids: Vec<Uuid> =
            sqlx::query_scalar("SELECT id FROM quizzes WHERE theme_id = $1 ORDER BY kind")
                .bind(id)
                .fetch_all(&self.state.pool)
                .await
                .unwrap();
        TestTheme { id, quiz_id: quiz_ids[0], practical_quiz_id: quiz_ids[1] }
    }

    /// Publishes the fixture's questions and sheet as the next version.
    pub async fn revise_theme(&self, theme: &TestTheme, fixture: ThemeFixture, change_note: &str) {
        let change_note = Some(change_note.to_owned());
        self.commit_publication(&Publication {
            change_note,
            ..build_publication(theme.id, fixture)
        })
        .await;
    }

    pub async fn withdraw_themes(&self) {
        self.execute_sql("UPDATE themes SET withdrawn_at = now()").await;
    }

    async fn commit_publication(&self, publication: &Publication) {
        let mut transaction = self.state.pool.begin().await.unwrap();
        publish_content(&mut transaction, publication, self.state.config.time_zone).await.unwrap();
        transaction.commit().await.unwrap();
    }
}

fn build_approval() -> Approval {
    Approval { approved_by: None, approved_at: Utc::now() }
}

fn build_quiz(kind: QuizKind, questions: Vec<QuestionContent>) -> QuizContent {
    QuizContent { kind, questions, approval: build_approval() }
}

fn build_publication(theme_id: Uuid, fixture: ThemeFixture) -> Publication {
    let entry = BibEntry {
        citation: "Product information".to_owned(),
        source_label: "Drug database".to_owned(),
        url: Some("https://example.org/product".to_owned()),
    };
    Publication {
        theme_id,
        quizzes: vec![build_quiz(QuizKind::Synthesis, fixture.questions)],
        sheet: Some(SheetContent {
            body_markdown: fixture.sheet_markdown,
            bibliography: vec![entry],
            approval: build_approval(),
        }),
        change_note: None,
    }
}
