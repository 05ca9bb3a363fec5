//! The one error type of the request path and its JSON shape.

use std::sync::Arc;

use axum::{
    Json,
    http::{StatusCode, header::RETRY_AFTER},
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

pub type ApiResult<T> = Result<T, ApiError>;

/// Cause of a failed request. The app selects its wording and its next screen by this code.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    Unauthenticated,
    InvalidCredentials,
    VerificationRequired,
    SubscriptionRequired,
    RoleRequired,
    PostingSuspended,
    NotFound,
    MethodNotAllowed,
    RequestTimeout,
    EmailTaken,
    AnswerConflict,
    AttemptIncomplete,
    StateConflict,
    SubmissionOutdated,
    ReceiptOwnedByAnotherAccount,
    EditConflict,
    WeekTaken,
    PublishBlocked,
    PayloadTooLarge,
    ValidationFailed,
    IncorrectPassword,
    InvalidCode,
    InvalidImage,
    ReceiptInvalid,
    ReceiptWrongApp,
    ReceiptUnknownProduct,
    StoreNotConfigured,
    RateLimited,
    Internal,
    ServiceUnavailable,
    StoreUnavailable,
}

impl From<ErrorCode> for StatusCode {
    fn from(code: ErrorCode) -> Self {
        use ErrorCode::*;
        match code {
            InvalidRequest => Self::BAD_REQUEST,
            Unauthenticated | InvalidCredentials => Self::UNAUTHORIZED,
            VerificationRequired | SubscriptionRequired | RoleRequired | PostingSuspended => {
                Self::FORBIDDEN
            }
            NotFound => Self::NOT_FOUND,
            MethodNotAllowed => Self::METHOD_NOT_ALLOWED,
            RequestTimeout => Self::REQUEST_TIMEOUT,
            EmailTaken
            | AnswerConflict
            | AttemptIncomplete
            | StateConflict
            | SubmissionOutdated
            | ReceiptOwnedByAnotherAccount
            | EditConflict
            | WeekTaken
            | PublishBlocked => Self::CONFLICT,
            PayloadTooLarge => Self::PAYLOAD_TOO_LARGE,
            ValidationFailed
            | IncorrectPassword
            | InvalidCode
            | InvalidImage
            | ReceiptInvalid
            | ReceiptWrongApp
            | ReceiptUnknownProduct
            | StoreNotConfigured => Self::UNPROCESSABLE_ENTITY,
            RateLimited => Self::TOO_MANY_REQUESTS,
            Internal => Self::INTERNAL_SERVER_ERROR,
            ServiceUnavailable | StoreUnavailable => Self::SERVICE_UNAVAILABLE,
        }
    }
}

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{message}")]
    Rejected { code: ErrorCode, message: String },
    #[error("request fields are invalid")]
    Validation(Vec<FieldError>),
    #[error("rate limit exceeded; retry in {retry_after_seconds} s")]
    RateLimited { retry_after_seconds: i32 },
    /// Shared, because one batched statement fails several requests.
    #[error(transparent)]
    Database(Arc<sqlx::Error>),
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        Self::Database(Arc::new(error))
    }
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        let message = message.into();
        Self::Rejected { code, message }
    }

    /// `parameter` names the id, such as `quiz_id`.
    pub fn not_found(parameter: &str, id: Uuid) -> Self {
        Self::new(ErrorCode::NotFound, format!("{parameter} {id} not found"))
    }

    /// `field` is spelled as in the JSON request.
    pub fn invalid_field(field: &str, message: impl Into<String>) -> Self {
        Self::Validation(vec![FieldError { field: field.to_owned(), message: message.into() }])
    }
}

#[derive(Debug, Serialize, ToSchema)]
pub struct FieldError {
    pub field: String,
    pub message: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    code: ErrorCode,
    /// Technical description, not meant for display.
    message: String,
    #[serde(skip_serializing_if = "Vec::is_empty")]
    field_errors: Vec<FieldError>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    retry_after_seconds: Option<i32>,
}

impl ErrorBody {
    fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self { code, message: message.into(), field_errors: Vec::new(), retry_after_seconds: None }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let message = format!("{self:#}");
        let body = match self {
            Self::Rejected { code, .. } => ErrorBody::new(code, message),
            Self::Validation(field_errors) => {
                ErrorBody { field_errors, ..ErrorBody::new(ErrorCode::ValidationFailed, message) }
            }
            Self::RateLimited { retry_after_seconds } => ErrorBody {
                retry_after_seconds: Some(retry_after_seconds),
                ..ErrorBody::new(ErrorCode::RateLimited, message)
            },
            Self::Database(error) if is_database_unavailable(&error) => {
                tracing::error!(error = message, "database unavailable");
                ErrorBody::new(ErrorCode::ServiceUnavailable, "database unavailable")
            }
            // Handlers check the ids they receive, so the row was deleted during the request.
            Self::Database(error) if is_foreign_key_violation(&error) => {
                tracing::warn!(error = message, "request refers to a deleted row");
                ErrorBody::new(ErrorCode::StateConflict, "request refers to a deleted record")
            }
            Self::Database(_) | Self::Internal(_) => {
                tracing::error!(error = message, "request failed");
                ErrorBody::new(ErrorCode::Internal, "internal server error")
            }
        };
        let headers = body.retry_after_seconds.map(|seconds| [(RETRY_AFTER, seconds)]);
        (StatusCode::from(body.code), headers, Json(body)).into_response()
    }
}

fn is_database_unavailable(error: &sqlx::Error) -> bool {
    // SQLSTATE classes: connection exception, transaction rollback (deadlock), insufficient
    // resources, operator intervention.
    const TRANSIENT_CLASSES: [&str; 4] = ["08", "40", "53", "57"];
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error
            .code()
            .is_some_and(|code| TRANSIENT_CLASSES.iter().any(|class| code.starts_with(class))),
        _ => false,
    }
}

fn is_foreign_key_violation(error: &sqlx::Error) -> bool {
    error.as_database_error().is_some_and(|cause| cause.is_foreign_key_violation())
}

pub trait ConstraintResult<T> {
    /// Turns a violation of the named database constraint into a client error.
    fn map_violation(self, constraint: &str, error: ApiError) -> ApiResult<T>;
}

impl<T> ConstraintResult<T> for sqlx::Result<T> {
    fn map_violation(self, constraint: &str, error: ApiError) -> ApiResult<T> {
        self.map_err(|cause| match cause.as_database_error() {
            Some(violation) if violation.constraint() == Some(constraint) => error,
            _ => cause.into(),
        })
    }
}
