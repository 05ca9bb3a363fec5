//! The multipart body of a proof submission.

use axum::extract::{FromRequest, Multipart, Request, multipart::MultipartError};
use garde::Validate;
use serde::de::DeserializeOwned;
use utoipa::ToSchema;

use super::proof_image::MAX_PROOF_BYTES;
use crate::{
    accounts::model::{DisplayName, Profession, reject_control_characters},
    error::{ApiError, ApiResult, ErrorCode},
    http::extract::convert_rejection,
};

/// Leaves room for the text fields and the multipart framing around a file of the maximum size.
pub const MAX_FORM_BYTES: usize = MAX_PROOF_BYTES + 16 * 1024;

#[derive(Validate, ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct ProofForm {
    #[garde(dive, custom(reject_control_characters))]
    pub display_name: DisplayName,
    #[garde(skip)]
    pub profession: Profession,
    /// A JPEG or PNG image of at most 2 MiB and 25 megapixels.
    #[garde(skip)]
    #[schema(value_type = String, format = Binary)]
    pub proof: Vec<u8>,
}

impl<S: Send + Sync> FromRequest<S> for ProofForm {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let mut multipart = Multipart::from_request(request, state)
            .await
            .map_err(|rejection| convert_rejection(rejection.status(), rejection.body_text()))?;
        let (mut display_name, mut profession, mut proof) = (None, None, None);
        while let Some(field) = multipart.next_field().await? {
            match field.name() {
                Some("displayName") => display_name = Some(field.text().await?),
                Some("profession") => profession = Some(field.text().await?),
                Some("proof") => proof = Some(field.bytes().await?),
                _ => {}
            }
        }

        let form = Self {
            display_name: parse_text_field("displayName", display_name)?,
            profession: parse_text_field("profession", profession)?,
            proof: require_field("proof", proof)?.into(),
        };
        form.validate()?;
        if form.proof.len() > MAX_PROOF_BYTES {
            let message =
                format!("proof has {} bytes; the maximum is {MAX_PROOF_BYTES}", form.proof.len());
            return Err(ApiError::new(ErrorCode::PayloadTooLarge, message));
        }
        Ok(form)
    }
}

fn require_field<T>(name: &str, value: Option<T>) -> ApiResult<T> {
    value.ok_or_else(|| ApiError::invalid_field(name, "is missing"))
}

fn parse_text_field<T: DeserializeOwned>(name: &str, text: Option<String>) -> ApiResult<T> {
    serde_json::from_value(require_field(name, text)?.into())
        .map_err(|error| ApiError::invalid_field(name, error.to_string()))
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        convert_rejection(error.status(), error.body_text())
    }
}
