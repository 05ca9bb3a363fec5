//! The part of a question's feedback that can change after the question is published.

use serde::Deserialize;
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use super::{feedback::Feedback, peer_rates::SelectionCounts};
use crate::{content::questions::Question, revisions::AnswerChange};

/// A row of `question_annotations`.
#[derive(Debug, Deserialize)]
pub struct QuestionAnnotation {
    pub question_id: Uuid,
    answer_change: Option<AnswerChange>,
    selection_counts: SelectionCounts,
}

impl QuestionAnnotation {
    pub fn annotate_feedback(&self, question: &Question, feedback: Feedback) -> Feedback {
        Feedback {
            peer_rates: self.selection_counts.calculate_peer_rates(question),
            answer_change: self.answer_change.clone(),
            ..feedback
        }
    }
}

pub async fn load_annotation(
    connection: &mut PgConnection,
    question_id: Uuid,
) -> sqlx::Result<QuestionAnnotation> {
    let Json(annotation) = sqlx::query_scalar!(
        r#"SELECT to_json(question_annotations) AS "annotation!: Json<QuestionAnnotation>"
           FROM question_annotations WHERE question_id = $1"#,
        question_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(annotation)
}
