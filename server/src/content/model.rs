use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "theme_category", rename_all = "camelCase")]
pub enum ThemeCategory {
    DrugClass,
    DrugNews,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "quiz_kind", rename_all = "camelCase")]
pub enum QuizKind {
    Synthesis,
    Practical,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BibEntry {
    pub citation: String,
    pub source_label: String,
    #[schema(required)]
    pub url: Option<String>,
}
