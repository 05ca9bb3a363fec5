//! The boundary to a push service.

use async_trait::async_trait;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "device_platform", rename_all = "camelCase")]
pub enum DevicePlatform {
    Ios,
    Android,
}

pub struct Device {
    pub user_id: Uuid,
    pub platform: DevicePlatform,
    pub token: String,
}

pub struct PushNotification {
    pub title: String,
    pub body: String,
    /// The theme that a tap opens. Use it as the collapse key too: a batch is sent again if the
    /// process stops before recording it.
    pub theme_id: Uuid,
}

pub enum PushOutcome {
    Accepted,
    /// The service will never accept this token again, for example after an uninstall.
    TokenInvalid,
}

#[async_trait]
pub trait PushSender: Send + Sync {
    async fn send_push(
        &self,
        device: &Device,
        notification: &PushNotification,
    ) -> anyhow::Result<PushOutcome>;
}
