-- The image of a user's latest submission is the file <id>.jpg in PROOF_DIRECTORY. Earlier
-- submissions keep only their decision.
CREATE TABLE proof_submissions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    submission_number integer NOT NULL CHECK (submission_number > 0),
    submitted_at timestamptz NOT NULL DEFAULT now(),
    decided_at timestamptz,
    decided_by uuid REFERENCES users ON DELETE SET NULL,
    -- A decided submission without a reason is approved.
    reject_reason text CHECK (reject_reason IS NULL OR decided_at IS NOT NULL),
    UNIQUE (user_id, submission_number)
);
CREATE UNIQUE INDEX proof_submissions_one_pending_per_user ON proof_submissions (user_id)
    WHERE decided_at IS NULL;
CREATE INDEX ON proof_submissions (submitted_at, id) WHERE decided_at IS NULL;
CREATE INDEX ON proof_submissions (decided_by);

-- An applicant who has since been given a staff role needs no decision.
CREATE VIEW pending_submissions AS
SELECT proof_submissions.id, user_id, display_name, profession, submission_number, submitted_at
FROM proof_submissions JOIN users ON users.id = user_id
WHERE decided_at IS NULL AND role = 'learner';
