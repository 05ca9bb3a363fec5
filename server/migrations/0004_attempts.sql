CREATE TABLE attempts (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    quiz_id uuid NOT NULL REFERENCES quizzes,
    quiz_version_id uuid NOT NULL REFERENCES quiz_versions,
    -- The shuffled order in which this attempt presents its questions.
    question_ids uuid[] NOT NULL,
    -- Answers are columns, not rows, so that storing one is a single update with no foreign-key
    -- check. Their order of arrival fixes the running score that each reports.
    answered_question_ids uuid[] NOT NULL DEFAULT '{}' CHECK (answered_question_ids <@ question_ids),
    selected_option_ids uuid[] NOT NULL DEFAULT '{}',
    answer_count integer NOT NULL GENERATED ALWAYS AS (cardinality(answered_question_ids)) STORED,
    started_at timestamptz NOT NULL DEFAULT now(),
    last_activity_at timestamptz NOT NULL DEFAULT now(),
    -- The remaining columns are set when the attempt finishes.
    finished_at timestamptz,
    attempt_number integer,
    score integer CHECK (score BETWEEN 0 AND 100),
    previous_best_score integer,
    CHECK (num_nulls(finished_at, attempt_number, score) IN (0, 3)),
    CHECK (finished_at IS NULL OR answer_count = cardinality(question_ids))
);
CREATE UNIQUE INDEX attempts_one_open_per_quiz ON attempts (user_id, quiz_id)
    WHERE finished_at IS NULL;
CREATE INDEX ON attempts (user_id, finished_at, id);
CREATE INDEX ON attempts (user_id, quiz_id);

CREATE VIEW attempt_answers AS
SELECT attempts.id AS attempt_id, answered.question_id,
       ARRAY(SELECT id FROM options
             WHERE question_id = answered.question_id AND id = ANY(selected_option_ids)
             ORDER BY position) AS option_ids
FROM attempts, unnest(answered_question_ids) AS answered (question_id);

-- Summary of one user's finished attempts at one quiz, across its versions.
CREATE TABLE quiz_results (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    quiz_id uuid NOT NULL REFERENCES quizzes,
    first_score integer NOT NULL,
    best_score integer NOT NULL CHECK (best_score BETWEEN first_score AND 100),
    attempt_count integer NOT NULL CHECK (attempt_count > 0),
    -- The version of the latest attempt.
    last_version_id uuid NOT NULL REFERENCES quiz_versions,
    PRIMARY KEY (user_id, quiz_id)
);

-- Number of learners (never staff) whose best score at a quiz is `score`.
CREATE TABLE score_counts (
    quiz_id uuid NOT NULL REFERENCES quizzes,
    score integer NOT NULL CHECK (score BETWEEN 0 AND 100),
    learner_count integer NOT NULL,
    PRIMARY KEY (quiz_id, score)
);
