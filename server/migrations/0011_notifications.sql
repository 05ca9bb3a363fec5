CREATE TYPE device_platform AS ENUM ('ios', 'android');

-- One row per user who has turned new-theme notifications on.
CREATE TABLE notification_opt_ins (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    opted_in_at timestamptz NOT NULL DEFAULT now()
);

-- A push token belongs to a session, so whatever ends the session unregisters the token.
CREATE TABLE devices (
    token text PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    platform device_platform NOT NULL
);

-- One row per theme whose announcement has started.
CREATE TABLE theme_announcements (
    theme_id uuid PRIMARY KEY REFERENCES themes ON DELETE CASCADE,
    -- Learners are notified in id order; this is the last id of the last completed batch.
    last_user_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000'
);
