//! The question that a conversation is about, in the quiz version that the learner saw.

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Participant;
use crate::{
    attempts::feedback::{Feedback, grade_selection},
    content::questions::{QuestionPrompt, load_quiz_questions},
};

#[derive(Serialize, ToSchema)]
pub struct AttachedQuestion {
    prompt: QuestionPrompt,
    /// Whether the learner has answered the question.
    answered: bool,
    /// The learner's graded answer. Until there is one, it is null for the learner and grades an
    /// empty selection for a trainer, who needs the answer key.
    #[schema(required)]
    feedback: Option<Feedback>,
    /// Whether the quiz has a newer version.
    outdated: bool,
}

pub(super) async fn load_attached_question(
    connection: &mut PgConnection,
    viewer: Participant,
    conversation_id: Uuid,
) -> sqlx::Result<Option<AttachedQuestion>> {
    // The answer that prompted the conversation takes precedence over those of later retakes.
    let Some(row) = sqlx::query!(
        r#"SELECT questions.id, questions.quiz_version_id, current_version_id,
                  (SELECT option_ids
                   FROM attempts JOIN attempt_answers ON attempt_id = attempts.id
                   WHERE attempts.user_id = learner_id AND attempts.quiz_id = quizzes.id
                     AND attempt_answers.question_id = questions.id
                   ORDER BY started_at > conversations.created_at, started_at DESC
                   LIMIT 1) AS selected_option_ids
           FROM conversations
           JOIN questions ON questions.id = question_id
           JOIN quizzes ON quizzes.id = conversations.quiz_id
           WHERE conversations.id = $1"#,
        conversation_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    else {
        return Ok(None);
    };

    let answered = row.selected_option_ids.is_some();
    let selection = row.selected_option_ids.unwrap_or_default();
    let questions = load_quiz_questions(connection, row.id).await?;
    Ok(questions.iter().find(|question| question.id == row.id).map(|question| AttachedQuestion {
        prompt: question.into(),
        answered,
        feedback: (answered || viewer.is_staff()).then(|| grade_selection(question, &selection)),
        outdated: row.quiz_version_id != row.current_version_id,
    }))
}
