CREATE TABLE attempts (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    quiz_id uuid NOT NULL REFERENCES quizzes,
    quiz_version_id uuid NOT NULL REFERENCES quiz_versions,
    -- The shuffled order in which this attempt presents its questions.
    question_ids uuid[] NOT NULL,
    answer_count integer NOT NULL DEFAULT 0,
    started_at timestamptz NOT NULL DEFAULT now(),
    last_activity_at timestamptz NOT NULL DEFAULT now(),
    -- The remaining columns are set when the attempt finishes.
    finished_at timestamptz,
    attempt_number integer CHECK (attempt_number > 0),
    score integer CHECK (score BETWEEN 0 AND 100),
    previous_best_score integer,
    CHECK (num_nulls(finished_at, attempt_number, score) IN (0, 3)),
    CHECK (finished_at IS NULL OR answer_count = cardinality(question_ids))
);
CREATE UNIQUE INDEX attempts_one_open_per_quiz ON attempts (user_id, quiz_id)
    WHERE finished_at IS NULL;
CREATE INDEX ON attempts (user_id, finished_at, id);
CREATE INDEX ON attempts (user_id, quiz_id);

CREATE TABLE attempt_answers (
    attempt_id uuid NOT NULL REFERENCES attempts ON DELETE CASCADE,
    question_id uuid NOT NULL REFERENCES questions,
    -- Order of arrival, from 1. It fixes the running score that each answer reports.
    answer_number integer NOT NULL,
    option_ids uuid[] NOT NULL CHECK (cardinality(option_ids) > 0),
    PRIMARY KEY (attempt_id, question_id)
);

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
