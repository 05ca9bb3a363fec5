use posolo_server::notifications::PushSender;

pub struct FakePushSender;

impl PushSender for FakePushSender {}
