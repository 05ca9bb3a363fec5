use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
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
