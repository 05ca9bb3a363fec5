//! Changing the email address, which takes the password and a code sent to the new address.

use axum::{Json, extract::State, http::StatusCode};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    codes::{CodePurpose, EmailCode, redeem_code, request_code},
    password::confirm_password,
    profile::{Account, load_account},
};
use crate::{
    auth::{
        access::AuthenticatedUser,
        credentials::{CurrentPassword, EmailAddress, create_email_taken_error},
        limits,
    },
    error::{ApiResult, ConstraintResult},
    http::extract::ValidJson,
    mail::notices::{AccountNotice, enqueue_notice},
    rate_limit::consume_quotas,
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EmailChangeRequest {
    #[garde(dive)]
    new_email: EmailAddress,
    #[garde(dive)]
    password: CurrentPassword,
}

/// Mail a confirmation code to a new address. The account keeps its address until then.
#[utoipa::path(
    post, path = "/account/email-change", tag = "accounts",
    request_body = EmailChangeRequest,
    responses((status = NO_CONTENT))
)]
pub async fn request_email_change(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    ValidJson(request): ValidJson<EmailChangeRequest>,
) -> ApiResult<StatusCode> {
    confirm_password(&state.pool, user.id, request.password).await?;
    let new_email = request.new_email.as_str();
    consume_quotas(&state.pool, &[(limits::EMAIL_CHANGES_PER_USER, user.id.to_string())]).await?;
    let owner_id = sqlx::query_scalar!("SELECT id FROM users WHERE email = $1", new_email)
        .fetch_optional(&state.pool)
        .await?;
    if owner_id.is_some() {
        return Err(create_email_taken_error());
    }

    consume_quotas(&state.pool, &[(limits::CODES_PER_RECIPIENT, new_email.to_owned())]).await?;
    let account = load_account(&state.pool, &user).await?;
    request_code(&state.pool, &account.email, CodePurpose::EmailChange, new_email).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct EmailChangeConfirmation {
    #[garde(dive)]
    code: EmailCode,
}

/// Move the account to the address that received the code.
#[utoipa::path(
    post, path = "/account/email-change/confirm", tag = "accounts",
    request_body = EmailChangeConfirmation,
    responses((status = OK, body = Account))
)]
pub async fn confirm_email_change(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    ValidJson(request): ValidJson<EmailChangeConfirmation>,
) -> ApiResult<Json<Account>> {
    let previous_email = load_account(&state.pool, &user).await?.email;
    let (mut transaction, code) =
        redeem_code(&state, &previous_email, CodePurpose::EmailChange, &request.code).await?;
    sqlx::query!("UPDATE users SET email = $2 WHERE id = $1", code.user_id, code.recipient)
        .execute(&mut *transaction)
        .await
        .map_violation("users_email_key", create_email_taken_error())?;
    // A reset code that was sent to the previous address must stop working.
    sqlx::query!("DELETE FROM email_codes WHERE user_id = $1", code.user_id)
        .execute(&mut *transaction)
        .await?;
    enqueue_notice(&mut transaction, &previous_email, AccountNotice::EmailChanged).await?;
    transaction.commit().await?;
    Ok(Json(load_account(&state.pool, &user).await?))
}
