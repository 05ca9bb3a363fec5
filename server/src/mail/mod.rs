//! Outgoing mail. Handlers enqueue `Job::SendMail`; only jobs call the transport.

pub mod notices;
pub mod smtp;

use async_trait::async_trait;
use serde::{Deserialize, Serialize};

/// A plain-text message to one recipient.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
    pub attachment: Option<MailAttachment>,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct MailAttachment {
    pub file_name: String,
    pub content_type: String,
    pub content: String,
}

#[async_trait]
pub trait MailTransport: Send + Sync {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()>;
}
