CREATE TYPE profession AS ENUM
    ('physician', 'pharmacist', 'nurse', 'midwife', 'dentist', 'student', 'other');
CREATE TYPE user_role AS ENUM ('learner', 'trainer', 'verifier');
CREATE TYPE verification_status AS ENUM ('none', 'pending', 'approved', 'rejected');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Trimmed and lower-cased before it is stored.
    email text NOT NULL CONSTRAINT users_email_key UNIQUE,
    password_hash text NOT NULL,
    display_name text CHECK (char_length(display_name) BETWEEN 2 AND 40),
    profession profession,
    role user_role NOT NULL DEFAULT 'learner',
    verification verification_status NOT NULL DEFAULT 'none',
    terms_accepted_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- One row per sign-in, which is one family of rotating refresh tokens.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    refresh_token_id uuid NOT NULL DEFAULT gen_random_uuid(),
    previous_refresh_token_id uuid,
    rotated_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TYPE email_code_purpose AS ENUM ('passwordReset', 'emailChange');

-- A new request replaces the user's earlier code of the same purpose.
CREATE TABLE email_codes (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose email_code_purpose NOT NULL,
    recipient text NOT NULL,
    -- The job that generates and mails the code sets code_hash and advances expires_at.
    code_hash bytea,
    expires_at timestamptz NOT NULL DEFAULT now(),
    failed_attempt_count integer NOT NULL DEFAULT 0,
    UNIQUE (user_id, purpose)
);
