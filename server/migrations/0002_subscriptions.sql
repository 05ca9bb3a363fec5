CREATE TYPE subscription_plan AS ENUM ('monthly', 'yearly');
CREATE TYPE store AS ENUM ('apple', 'google');
CREATE TYPE subscription_state AS ENUM ('active', 'grace', 'expired', 'revoked');

CREATE TABLE subscriptions (
    store store NOT NULL,
    original_transaction_id text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    plan subscription_plan NOT NULL,
    state subscription_state NOT NULL,
    -- End of access: the end of the paid period or, in state 'grace', of the grace period.
    expires_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (store, original_transaction_id)
);
CREATE INDEX ON subscriptions (user_id);
