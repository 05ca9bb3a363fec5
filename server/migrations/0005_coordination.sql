-- One row per counted request. A row stops counting at expires_at.
CREATE TABLE rate_limit_events (
    key text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_events (key, expires_at);

-- The instance that advances next_run_at enqueues the job.
CREATE TABLE job_schedules (
    name text PRIMARY KEY,
    next_run_at timestamptz NOT NULL
);
