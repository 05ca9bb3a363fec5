//! Compares a theme's quiz versions once, at publication, so that no request has to.

use sqlx::PgConnection;
use uuid::Uuid;

/// Call it in the transaction that publishes a quiz version of `theme_id`.
pub async fn compare_versions(transaction: &mut PgConnection, theme_id: Uuid) -> sqlx::Result<()> {
    insert_question_origins(transaction, theme_id).await?;
    replace_outdated_questions(transaction, theme_id).await
}

async fn insert_question_origins(
    transaction: &mut PgConnection,
    theme_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO question_origins (question_id, origin_id)
         SELECT id, first_value(id) OVER (
             PARTITION BY quiz_id, question_key, stem, multiple, option_texts ORDER BY version)
         FROM published_questions WHERE theme_id = $1
         ON CONFLICT DO NOTHING",
        theme_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Two versions of a question have the same answer if their correct options have the same texts, in
/// any order.
async fn replace_outdated_questions(
    transaction: &mut PgConnection,
    theme_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH theme_questions AS (
             SELECT * FROM published_questions WHERE theme_id = $1
         ), current_questions AS (
             SELECT *, jsonb_build_object(
                 'stem', stem, 'optionTexts', correct_texts, 'explanation', explanation) AS answer
             FROM theme_questions WHERE is_current
         ), outdated AS (
             SELECT earlier.id, earlier.quiz_version_id, current.id AS current_id, current.answer
             FROM theme_questions earlier
             LEFT JOIN current_questions current USING (quiz_id, question_key)
             WHERE current.id IS NULL
                OR NOT earlier.correct_texts @> current.correct_texts
                OR NOT earlier.correct_texts <@ current.correct_texts
         ), reverted AS (
             DELETE FROM outdated_questions
             WHERE question_id IN (SELECT id FROM theme_questions EXCEPT SELECT id FROM outdated)
         )
         INSERT INTO outdated_questions AS stored
             (question_id, quiz_version_id, current_question_id, current_answer)
         SELECT * FROM outdated
         ON CONFLICT (question_id) DO UPDATE
         SET current_question_id = excluded.current_question_id,
             current_answer = excluded.current_answer,
             changed_at = CASE
                 WHEN stored.current_answer -> 'optionTexts'
                     IS DISTINCT FROM excluded.current_answer -> 'optionTexts'
                 THEN now() ELSE stored.changed_at END",
        theme_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
