//! Email address and password as request fields.

use garde::Validate;
use serde::Deserialize;
use utoipa::{
    PartialSchema, ToSchema,
    openapi::{KnownFormat, RefOr, Schema, SchemaFormat},
};

use crate::{
    error::{ApiError, ErrorCode},
    http::text::{create_text_schema, reject_nul},
};

const MAX_EMAIL_LENGTH: usize = 254;
const MIN_PASSWORD_LENGTH: usize = 10;
const MAX_PASSWORD_LENGTH: usize = 128;

/// Trimmed and lower-cased, so that one mailbox has one spelling.
#[derive(Clone, Deserialize, Validate)]
#[serde(from = "String")]
#[garde(transparent)]
pub struct EmailAddress(
    #[garde(length(chars, max = MAX_EMAIL_LENGTH), custom(reject_nul), custom(check_email_syntax))]
    String,
);

impl From<String> for EmailAddress {
    fn from(value: String) -> Self {
        Self(value.trim().to_lowercase())
    }
}

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl PartialSchema for EmailAddress {
    fn schema() -> RefOr<Schema> {
        create_text_schema(1, MAX_EMAIL_LENGTH)
            .format(Some(SchemaFormat::KnownFormat(KnownFormat::Email)))
            .into()
    }
}

impl ToSchema for EmailAddress {}

/// Uses the mail library's parser, so that every stored address can be a recipient.
fn check_email_syntax(value: &str, _context: &()) -> garde::Result {
    value.parse::<lettre::Address>().map(drop).map_err(garde::Error::new)
}

pub fn create_email_taken_error() -> ApiError {
    ApiError::new(ErrorCode::EmailTaken, "email belongs to an existing account")
}

/// A password being chosen. It is hashed exactly as typed.
#[derive(Deserialize, Validate)]
#[garde(transparent)]
pub struct NewPassword(
    #[garde(length(chars, min = MIN_PASSWORD_LENGTH, max = MAX_PASSWORD_LENGTH))] pub String,
);

impl PartialSchema for NewPassword {
    fn schema() -> RefOr<Schema> {
        create_text_schema(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH).into()
    }
}

impl ToSchema for NewPassword {}

/// A password to check against the stored hash.
#[derive(Deserialize, Validate)]
#[garde(transparent)]
pub struct CurrentPassword(#[garde(length(chars, min = 1, max = MAX_PASSWORD_LENGTH))] pub String);

impl PartialSchema for CurrentPassword {
    fn schema() -> RefOr<Schema> {
        create_text_schema(1, MAX_PASSWORD_LENGTH).into()
    }
}

impl ToSchema for CurrentPassword {}
