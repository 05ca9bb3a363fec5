//! Wording of the mail about a user's own account.

use std::time::Duration;

use sqlx::PgConnection;

use super::Mail;
use crate::jobs::{Job, queue::enqueue_job};

pub enum AccountNotice<'a> {
    ProofApproved,
    ProofRejected {
        reason: &'a str,
    },
    PasswordChanged,
    /// Sent to the previous address. That may be a typing error, so it omits the new one.
    EmailChanged,
    AccountDeleted,
}

pub async fn enqueue_notice(
    transaction: &mut PgConnection,
    recipient: &str,
    notice: AccountNotice<'_>,
) -> anyhow::Result<()> {
    let mail = match notice {
        AccountNotice::ProofApproved => build_mail(
            recipient,
            "Your Posolo account is approved",
            "We have confirmed your professional status. Open Posolo to see this week’s theme.",
        ),
        AccountNotice::ProofRejected { reason } => build_mail(
            recipient,
            "We need another proof of your status",
            &format!(
                "We couldn’t confirm your professional status. Our verification team wrote:\n\n\
                 {reason}\n\n\
                 Open Posolo to send a new proof."
            ),
        ),
        AccountNotice::PasswordChanged => build_mail(
            recipient,
            "Your Posolo password was changed",
            "Your password was changed, and your other devices were signed out.\n\n\
             If this wasn’t you, choose “Forgot your password?” on the sign-in screen.",
        ),
        AccountNotice::EmailChanged => build_mail(
            recipient,
            "Your Posolo email address was changed",
            "Your Posolo account no longer uses this email address.\n\n\
             If this wasn’t you, reply to this message.",
        ),
        AccountNotice::AccountDeleted => build_mail(
            recipient,
            "Your Posolo account was deleted",
            "We have deleted your profile, proof, scores and messages. Your posts now appear \
             under “Former member”.\n\n\
             If you have a subscription, the App Store or Google Play keeps billing it until you \
             cancel it there.",
        ),
    };
    enqueue_job(transaction, Job::SendMail(mail)).await
}

/// `action` completes the sentence "Enter this code in Posolo to …".
pub fn build_code_mail(recipient: &str, action: &str, code: &str, lifetime: Duration) -> Mail {
    let lifetime_minutes = lifetime.as_secs() / 60;
    build_mail(
        recipient,
        &format!("Your Posolo code to {action}"),
        &format!(
            "Enter this code in Posolo to {action}:\n\n\
             {code}\n\n\
             It works once and expires in {lifetime_minutes} minutes. \
             If you didn’t ask for it, you can ignore this message."
        ),
    )
}

fn build_mail(recipient: &str, subject: &str, text: &str) -> Mail {
    Mail {
        recipient: recipient.to_owned(),
        subject: subject.to_owned(),
        body: format!("Hello,\n\n{text}\n\nThe Posolo team\n"),
        attachment: None,
    }
}
