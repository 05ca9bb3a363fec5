use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::define_text;

define_text!(DisplayName, 2..=40);

/// Validation rule: a name is shown on one line.
pub fn reject_control_characters(name: &DisplayName, _context: &()) -> garde::Result {
    if name.as_str().contains(char::is_control) {
        return Err(garde::Error::new("contains a control character"));
    }
    Ok(())
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type, clap::ValueEnum,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "user_role", rename_all = "camelCase")]
pub enum Role {
    Learner,
    Trainer,
    Verifier,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "profession", rename_all = "camelCase")]
pub enum Profession {
    Physician,
    Pharmacist,
    Nurse,
    Midwife,
    Dentist,
    Student,
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "verification_status", rename_all = "camelCase")]
pub enum VerificationStatus {
    None,
    Pending,
    Approved,
    Rejected,
}
