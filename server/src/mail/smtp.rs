use anyhow::Context;
use async_trait::async_trait;
use clap::Args;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Attachment, Mailbox, MultiPart, SinglePart},
};
use secrecy::{ExposeSecret, SecretString};

use super::{Mail, MailTransport};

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
        self.transport.send(self.build_message(mail)?).await?;
        Ok(())
    }
}
