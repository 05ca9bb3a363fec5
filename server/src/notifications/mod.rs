//! Announcement of a new theme, by push or by mail.

mod announcement;
mod devices;
mod push;
mod settings;

pub use announcement::{NotifyLearners, announce_visible_themes};
pub use push::{Device, DevicePlatform, PushNotification, PushOutcome, PushSender};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(devices::register_device, devices::unregister_device))
        .routes(routes!(
            settings::get_notification_settings,
            settings::update_notification_settings
        ))
}
