use std::time::Duration;

use axum::{extract::State, http::StatusCode};
use chrono::{NaiveDate, Utc};
use chrono_tz::Tz;
use sqlx::PgConnection;
use uuid::Uuid;

use super::record_csv::{RecordRow, write_record_csv};
use crate::{
    attempts::scoring::{VALIDATION_THRESHOLD, is_validated},
    auth::access::ApprovedUser,
    error::{ApiError, ApiResult, ErrorCode},
    jobs::{Job, queue::enqueue_job},
    mail::{Mail, MailAttachment},
    rate_limit::RateLimit,
    state::AppState,
};

const RECORD_RATE_LIMIT: RateLimit =
    RateLimit { name: "learning_record", max_count: 3, window: Duration::from_hours(1) };

/// Email the user a CSV file of their best score at each quiz. Fails with 409 if there is none.
#[utoipa::path(
    post, path = "/progress/record", tag = "progress",
    responses((status = ACCEPTED))
)]
pub async fn send_learning_record(
    State(state): State<AppState>,
    ApprovedUser(user): ApprovedUser,
) -> ApiResult<StatusCode> {
    let time_zone = state.config.time_zone;
    let mut transaction = state.pool.begin().await?;
    RECORD_RATE_LIMIT.consume_quota(&mut transaction, user.id).await?;

    let rows = load_record_rows(&mut transaction, user.id, time_zone).await?;
    if rows.is_empty() {
        let message = format!("user_id {} has no finished attempt", user.id);
        return Err(ApiError::new(ErrorCode::StateConflict, message));
    }
    let recipient = sqlx::query_scalar!("SELECT email FROM users WHERE id = $1", user.id)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("user_id", user.id))?;

    let issue_date = Utc::now().with_timezone(&time_zone).date_naive();
    let mail = build_record_mail(recipient, &rows, issue_date)?;
    enqueue_job(&mut transaction, Job::SendMail(mail)).await?;
    transaction.commit().await?;
    Ok(StatusCode::ACCEPTED)
}

/// One row per quiz, dated by the attempt that first reached the best score, oldest first.
async fn load_record_rows(
    connection: &mut PgConnection,
    user_id: Uuid,
    time_zone: Tz,
) -> sqlx::Result<Vec<RecordRow>> {
    sqlx::query_as!(
        RecordRow,
        r#"WITH best AS (
               SELECT DISTINCT ON (quiz_id) quiz_id, score, finished_at
               FROM attempts
               WHERE user_id = $1 AND finished_at IS NOT NULL
               ORDER BY quiz_id, score DESC, finished_at
           )
           SELECT (best.finished_at AT TIME ZONE $2)::date AS "date!", themes.title AS theme_title,
                  quizzes.kind AS "quiz_kind: _", best.score AS "best_score!"
           FROM best
           JOIN quizzes ON quizzes.id = best.quiz_id
           JOIN themes ON themes.id = quizzes.theme_id
           ORDER BY best.finished_at"#,
        user_id,
        time_zone.name(),
    )
    .fetch_all(connection)
    .await
}

fn build_record_mail(
    recipient: String,
    rows: &[RecordRow],
    issue_date: NaiveDate,
) -> anyhow::Result<Mail> {
    let body = format!(
        "Hello,\n\n\
         Your Posolo learning record as of {date} is attached. It lists each quiz you have \
         finished, your best score and the date you reached it.\n\n\
         Quizzes finished: {quiz_count}\n\
         Quizzes validated (best score above {VALIDATION_THRESHOLD}): {validated_count}\n\n\
         This is a record of self-directed learning, for your appraisal or portfolio. \
         It is not an accredited certificate.\n\n\
         If Excel shows everything in one column, open the file with Data > From Text/CSV and \
         choose Comma as the delimiter.\n\n\
         The Posolo team\n",
        date = issue_date.format("%-d %B %Y"),
        quiz_count = rows.len(),
        validated_count = rows.iter().filter(|row| is_validated(row.best_score)).count(),
    );
    let attachment = MailAttachment {
        file_name: format!("posolo-learning-record-{issue_date}.csv"),
        content_type: "text/csv; charset=utf-8".to_owned(),
        content: write_record_csv(rows)?,
    };
    let subject = "Your Posolo learning record".to_owned();
    Ok(Mail { recipient, subject, body, attachment: Some(attachment) })
}
