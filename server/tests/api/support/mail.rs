use std::sync::{
    Mutex,
    atomic::{AtomicBool, Ordering},
};

use anyhow::ensure;
use async_trait::async_trait;
use posolo_server::mail::{Mail, MailTransport};

#[derive(Default)]
pub struct FakeMailTransport {
    sent_mails: Mutex<Vec<Mail>>,
    failing: AtomicBool,
}

impl FakeMailTransport {
    pub fn list_sent_mails(&self) -> Vec<Mail> {
        self.sent_mails.lock().unwrap().clone()
    }

    pub fn set_failing(&self, failing: bool) {
        self.failing.store(failing, Ordering::SeqCst);
    }
}

#[async_trait]
impl MailTransport for FakeMailTransport {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()> {
        ensure!(!self.failing.load(Ordering::SeqCst), "simulated SMTP outage");
        self.sent_mails.lock().unwrap().push(mail.clone());
        Ok(())
    }
}
