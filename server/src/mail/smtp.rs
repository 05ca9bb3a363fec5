use std::{ops::RangeInclusive, time::Duration};

use anyhow::{Context, bail};
use async_trait::async_trait;
use clap::Args;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Attachment, Mailbox, MultiPart, SinglePart},
};
use secrecy::{ExposeSecret, SecretString};
use tokio::time::timeout;

use super::{Mail, MailTransport};

/// lettre's own timeout covers only the TCP connect.
const SEND_TIMEOUT: Duration = Duration::from_secs(30);
/// Replies that refuse one address or message for good. Other 5xx replies, such as a failed
/// authentication, are retried, because the operator can correct their cause.
const REJECTION_CODES: RangeInclusive<u16> = 550..=553;

#[derive(Args)]
pub struct SmtpConfig {
    /// Mail server, such as `smtps://user:password@host` or `smtp://host:587?tls=required`.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: SecretString,
    /// Sender of every mail, such as `Posolo <hello@example.org>`.
    #[arg(long, env)]
    pub mail_sender: Mailbox,
}

pub struct SmtpMailTransport {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailTransport {
    pub fn new(config: &SmtpConfig) -> anyhow::Result<Self> {
        let builder =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.expose_secret())
                .context("SMTP_URL is not a valid SMTP URL")?;
        Ok(Self { transport: builder.build(), sender: config.mail_sender.clone() })
    }

    fn build_message(&self, mail: &Mail) -> anyhow::Result<Message> {
        let builder = Message::builder()
            .message_id(None)
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.recipient.parse()?))
            .subject(&mail.subject);
        let text_part = SinglePart::plain(mail.body.clone());
        let Some(attachment) = &mail.attachment else {
            return Ok(builder.singlepart(text_part)?);
        };
        let file_part = Attachment::new(attachment.file_name.clone())
            .body(attachment.content.clone().into_bytes(), attachment.content_type.parse()?);
        Ok(builder.multipart(MultiPart::mixed().singlepart(text_part).singlepart(file_part))?)
    }
}

#[async_trait]
impl MailTransport for SmtpMailTransport {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()> {
        let result = timeout(SEND_TIMEOUT, self.transport.send(self.build_message(mail)?))
            .await
            .with_context(|| format!("SMTP server did not reply within {SEND_TIMEOUT:?}"))?;
        let Err(error) = result else {
            return Ok(());
        };
        // The text of a reply usually repeats the recipient's address, so only its code is logged.
        match error.status().map(u16::from) {
            Some(reply_code) if REJECTION_CODES.contains(&reply_code) => {
                tracing::error!(reply_code, "SMTP server rejected a mail; it is discarded");
                Ok(())
            }
            Some(reply_code) => bail!("SMTP server replied with code {reply_code}"),
            None => Err(error.into()),
        }
    }
}
