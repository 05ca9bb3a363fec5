use anyhow::Context;
use posolo_server::content::model::QuizKind;
use serde::Deserialize;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{SeedIds, read_json, resolve_seed_path};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ConversationFixture {
    /// A login of `accounts.json`.
    learner: String,
    /// 0 is the newest theme.
    theme_index: usize,
    quiz_kind: QuizKind,
    /// In the author's order. Absent for a conversation about the whole quiz.
    question_index: Option<i64>,
    /// Oldest first.
    messages: Vec<MessageFixture>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct MessageFixture {
    #[serde(default)]
    from_staff: bool,
    #[serde(default)]
    unread: bool,
    age_minutes: i32,
    body: String,
}

pub async fn seed_conversations(
    transaction: &mut PgConnection,
    ids: &SeedIds,
) -> anyhow::Result<()> {
    let fixtures: Vec<ConversationFixture> = read_json(&resolve_seed_path("conversations.json"))?;
    let trainer_id = ids.get_login("trainer")?;
    for fixture in fixtures {
        let conversation_id = insert_conversation(transaction, ids, &fixture).await?;
        for message in fixture.messages {
            sqlx::query!(
                "INSERT INTO trainer_messages (id, conversation_id, from_staff, trainer_id, body, created_at, read_at)
                 VALUES (gen_random_uuid(), $1, $2, $3, $4, now() - make_interval(mins => $5),
                         CASE WHEN NOT $6 THEN now() END)",
                conversation_id,
                message.from_staff,
                message.from_staff.then_some(trainer_id),
                message.body,
                message.age_minutes,
                message.unread,
            )
            .execute(&mut *transaction)
            .await?;
        }
    }
    Ok(())
}

async fn insert_conversation(
    transaction: &mut PgConnection,
    ids: &SeedIds,
    fixture: &ConversationFixture,
) -> anyhow::Result<Uuid> {
    let theme_id = ids.themes.get(fixture.theme_index).context("themeIndex is out of range")?;
    let last_message = fixture.messages.last().context("messages is empty")?;
    let conversation_id = sqlx::query_scalar!(
        "INSERT INTO conversations (learner_id, quiz_id, question_id, awaiting_reply, last_message_at)
         SELECT $1, quizzes.id,
                (SELECT id FROM questions
                 WHERE quiz_version_id = current_version_id AND $4::bigint IS NOT NULL
                 ORDER BY position OFFSET $4 LIMIT 1),
                $5, now() - make_interval(mins => $6)
         FROM quizzes WHERE theme_id = $2 AND kind = $3
         RETURNING id",
        ids.get_login(&fixture.learner)?,
        theme_id,
        fixture.quiz_kind as QuizKind,
        fixture.question_index,
        !last_message.from_staff,
        last_message.age_minutes,
    )
    .fetch_one(transaction)
    .await?;
    Ok(conversation_id)
}
