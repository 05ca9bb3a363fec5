use async_trait::async_trait;
use posolo_server::notifications::{Device, PushNotification, PushOutcome, PushSender};

/// Logs each notification instead of delivering it.
pub struct FakePushSender;

#[async_trait]
impl PushSender for FakePushSender {
    async fn send_push(
        &self,
        device: &Device,
        notification: &PushNotification,
    ) -> anyhow::Result<PushOutcome> {
        tracing::info!(
            user_id = %device.user_id,
            platform = ?device.platform,
            theme_id = %notification.theme_id,
            title = notification.title,
            "push accepted",
        );
        Ok(PushOutcome::Accepted)
    }
}
