CREATE TYPE subscription_plan AS ENUM ('monthly', 'yearly');
CREATE TYPE store AS ENUM ('apple', 'google');
CREATE TYPE subscription_state AS ENUM ('active', 'grace', 'expired', 'revoked');

CREATE TABLE subscriptions (
    store store NOT NULL,
    -- For Google Play, the purchase token.
    original_transaction_id text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    plan subscription_plan NOT NULL,
    state subscription_state NOT NULL,
    -- End of access: the end of the paid period or, in state 'grace', of the grace period.
    expires_at timestamptz NOT NULL,
    auto_renews boolean NOT NULL DEFAULT true,
    product_id text,
    -- App Store: selects the API host.
    is_sandbox boolean NOT NULL DEFAULT false,
    -- Google Play: the latest paid order, and the purchase token that this one replaced.
    order_id text,
    replaced_transaction_id text,
    -- NULL if the store no longer needs to be asked about this subscription.
    next_check_at timestamptz,
    -- Start of the store request that produced this row. The result of an earlier one is ignored.
    updated_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (store, original_transaction_id)
);
CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (replaced_transaction_id) WHERE replaced_transaction_id IS NOT NULL;
CREATE INDEX ON subscriptions (next_check_at) WHERE next_check_at IS NOT NULL;
