//! Submits and decides the sample proofs of `dev/seed/proofs`.

use std::fs;

use anyhow::Context;
use posolo_server::{
    accounts::model::{DisplayName, Profession, Role, VerificationStatus},
    state::AppState,
    verification::{
        decision::{Decision, store_decision},
        submission::{NewSubmission, store_submission},
    },
};
use serde::Deserialize;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{SeedIds, read_json, resolve_seed_path};
use crate::accounts::{AccountFixture, insert_account};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SampleSubmission {
    email: String,
    display_name: DisplayName,
    profession: Profession,
    image_file: String,
    age_hours: i32,
    reject_reason: Option<String>,
}

pub async fn seed_proofs(
    transaction: &mut PgConnection,
    state: &AppState,
    ids: &SeedIds,
) -> anyhow::Result<()> {
    let verifier_id = ids.get_login("verifier")?;
    let samples: Vec<SampleSubmission> = read_json(&resolve_seed_path("proofs/submissions.json"))?;
    for sample in samples {
        let image_path = resolve_seed_path("proofs").join(&sample.image_file);
        let submission = NewSubmission {
            id: Uuid::new_v4(),
            user_id: prepare_applicant(transaction, &sample.email).await?,
            display_name: sample.display_name,
            profession: sample.profession,
            jpeg: fs::read(&image_path)
                .with_context(|| format!("cannot read {}", image_path.display()))?,
        };
        store_submission(transaction, &state.config.proof_directory, &submission).await?;
        if let Some(reason) = &sample.reject_reason {
            store_decision(transaction, submission.id, verifier_id, Decision::Reject { reason })
                .await?;
        }
        sqlx::query!(
            "UPDATE proof_submissions
             SET submitted_at = submitted_at - make_interval(hours => $2),
                 decided_at = decided_at - make_interval(hours => $2)
             WHERE id = $1",
            submission.id,
            sample.age_hours,
        )
        .execute(&mut *transaction)
        .await?;
    }
    Ok(())
}

/// Returns the account at `email`, created if it is not a test login, in a state that can submit.
async fn prepare_applicant(transaction: &mut PgConnection, email: &str) -> anyhow::Result<Uuid> {
    let existing_id = sqlx::query_scalar!(
        "UPDATE users SET verification = 'none' WHERE email = $1 RETURNING id",
        email
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(user_id) = existing_id {
        return Ok(user_id);
    }
    let fixture = AccountFixture {
        email: email.to_owned(),
        display_name: None,
        profession: None,
        role: Role::Learner,
        verification: VerificationStatus::None,
        subscription: None,
    };
    insert_account(transaction, &fixture).await
}
