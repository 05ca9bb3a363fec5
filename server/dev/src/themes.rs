//! Publishes themes without the editor, for the seed and for end-to-end tests.

use axum::{
    Json, Router,
    extract::{Path, State},
    routing::{post, put},
};
use chrono::Utc;
use chrono_tz::Tz;
use posolo_server::{
    content::{
        calendar::calculate_week_start,
        model::{BibEntry, QuizKind, ThemeCategory},
        publication::{
            Approval, OptionContent, Publication, QuestionContent, QuizContent, SheetContent,
            publish_content,
        },
    },
    error::ApiResult,
    state::AppState,
};
use rand::{RngExt, SeedableRng, rngs::StdRng};
use serde::Deserialize;
use sqlx::PgConnection;
use uuid::{Builder, Uuid};

/// The format of a `theme.json`.
#[derive(Clone, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ThemeFixture {
    pub title: String,
    pub category: ThemeCategory,
    pub synthesis: Vec<QuestionFixture>,
    pub practical: Vec<QuestionFixture>,
    pub bibliography: Vec<BibEntry>,
    /// Markdown.
    #[serde(default)]
    pub sheet: String,
    /// Present for a revision.
    pub change_note: Option<String>,
}

#[derive(Clone, Deserialize)]
pub struct QuestionFixture {
    pub stem: String,
    pub multiple: bool,
    pub points: i32,
    pub explanation: String,
    pub options: Vec<OptionFixture>,
}

#[derive(Clone, Deserialize)]
pub struct OptionFixture {
    pub text: String,
    pub correct: bool,
}

impl ThemeFixture {
    /// Keys derive from `theme_id` and indexes, so a revised fixture keeps those of the original.
    pub fn into_publication(self, theme_id: Uuid) -> Publication {
        let approval = Approval { approved_by: None, approved_at: Utc::now() };
        let quizzes =
            [(QuizKind::Synthesis, self.synthesis), (QuizKind::Practical, self.practical)].map(
                |(kind, fixtures)| {
                    let keys = derive_keys(theme_id, kind as u64);
                    let questions = fixtures
                        .into_iter()
                        .zip(keys)
                        .map(|(fixture, key)| fixture.into_content(key));
                    QuizContent { kind, questions: questions.collect(), approval }
                },
            );
        let sheet =
            SheetContent { body_markdown: self.sheet, bibliography: self.bibliography, approval };
        Publication {
            theme_id,
            quizzes: quizzes.into(),
            sheet: Some(sheet),
            change_note: self.change_note,
        }
    }
}

impl QuestionFixture {
    fn into_content(self, question_key: Uuid) -> QuestionContent {
        let Self { stem, multiple, points, explanation, options } = self;
        let options = options
            .into_iter()
            .zip(derive_keys(question_key, 0))
            .map(|(OptionFixture { text, correct }, option_key)| OptionContent {
                option_key,
                text,
                correct,
            })
            .collect();
        QuestionContent { question_key, stem, multiple, explanation, points, options }
    }
}

fn derive_keys(parent_id: Uuid, salt: u64) -> impl Iterator<Item = Uuid> {
    let rng = StdRng::seed_from_u64(parent_id.as_u64_pair().1 ^ salt);
    rng.random_iter().map(|bytes| Builder::from_random_bytes(bytes).into_uuid())
}

pub fn create_router() -> Router<AppState> {
    Router::new().route("/themes", post(create_theme)).route("/themes/{id}", put(revise_theme))
}

async fn create_theme(
    State(state): State<AppState>,
    Json(fixture): Json<ThemeFixture>,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    insert_theme(&mut transaction, fixture, state.config.time_zone).await?;
    Ok(transaction.commit().await?)
}

async fn revise_theme(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Json(fixture): Json<ThemeFixture>,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    publish_content(&mut transaction, &fixture.into_publication(id), state.config.time_zone)
        .await?;
    Ok(transaction.commit().await?)
}

/// Publishes a theme in the week before the oldest one, or else in the current week, and backdates
/// it to that week.
pub async fn insert_theme(
    transaction: &mut PgConnection,
    fixture: ThemeFixture,
    time_zone: Tz,
) -> sqlx::Result<Uuid> {
    // Concurrent tests would otherwise select the same week.
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtextextended('insert_theme', 0))")
        .execute(&mut *transaction)
        .await?;
    // The app derives a theme's badge from its id, so a stable id keeps screenshots comparable.
    let theme_id = sqlx::query_scalar!(
        "INSERT INTO themes (id, title, category, week_start)
         SELECT md5($1)::uuid, $1, $2, coalesce(min(week_start) - 7, $3) FROM themes
         RETURNING id",
        fixture.title,
        fixture.category as ThemeCategory,
        calculate_week_start(Utc::now(), time_zone),
    )
    .fetch_one(&mut *transaction)
    .await?;

    publish_content(transaction, &fixture.into_publication(theme_id), time_zone).await?;
    sqlx::query!(
        "WITH theme AS (
             UPDATE themes SET published_at = week_start, visible_at = week_start WHERE id = $1
             RETURNING visible_at
         )
         UPDATE sheets SET revised_at = theme.visible_at FROM theme WHERE theme_id = $1",
        theme_id,
    )
    .execute(transaction)
    .await?;
    Ok(theme_id)
}
