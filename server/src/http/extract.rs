//! Request extractors that validate their input and reject with [`ApiError`].

use axum::{
    Json,
    extract::{
        FromRequest, FromRequestParts, Query, Request,
        rejection::{JsonRejection, PathRejection, QueryRejection},
    },
    http::{StatusCode, request::Parts},
};
use garde::Validate;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult, ErrorCode, FieldError};

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

pub struct ValidJson<T>(pub T);

impl<S, T> FromRequest<S> for ValidJson<T>
where
    S: Send + Sync,
    T: DeserializeOwned + Validate<Context = ()>,
{
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let Json(value) = Json::<T>::from_request(request, state).await?;
        value.validate()?;
        Ok(Self(value))
    }
}

pub struct ValidQuery<T>(pub T);

impl<S, T> FromRequestParts<S> for ValidQuery<T>
where
    S: Send + Sync,
    T: DeserializeOwned + Validate<Context = ()>,
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        let Query(value) = Query::<T>::try_from_uri(&parts.uri)?;
        value.validate()?;
        Ok(Self(value))
    }
}

/// Converts the status and text of one of axum's own rejections.
pub fn convert_rejection(status: StatusCode, message: String) -> ApiError {
    let code = match status {
        StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
        StatusCode::UNPROCESSABLE_ENTITY => ErrorCode::ValidationFailed,
        _ => ErrorCode::InvalidRequest,
    };
    ApiError::new(code, message)
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        convert_rejection(rejection.status(), rejection.body_text())
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        convert_rejection(rejection.status(), rejection.body_text())
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        convert_rejection(rejection.status(), rejection.body_text())
    }
}

impl From<garde::Report> for ApiError {
    fn from(report: garde::Report) -> Self {
        let field_errors = report.iter().map(|(path, error)| FieldError {
            field: convert_to_camel_case(&path.to_string()),
            message: error.to_string(),
        });
        Self::Validation(field_errors.collect())
    }
}

/// Spells a Rust field path as JSON does: `entries[0].source_label` as `entries[0].sourceLabel`.
fn convert_to_camel_case(path: &str) -> String {
    let mut words = path.split('_');
    let mut output = words.next().unwrap_or_default().to_owned();
    for word in words {
        let mut characters = word.chars();
        output.extend(characters.next().map(|first| first.to_ascii_uppercase()));
        output.extend(characters);
    }
    output
}
