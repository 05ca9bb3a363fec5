-- Every question of every quiz version, with its options as arrays in the author's order.
CREATE VIEW published_questions AS
SELECT questions.id, theme_id, quiz_id, quiz_version_id, version, question_key, position, stem,
       multiple, explanation, quiz_version_id = current_version_id AS is_current,
       ARRAY(SELECT text FROM options WHERE question_id = questions.id
             ORDER BY options.position) AS option_texts,
       ARRAY(SELECT text FROM options WHERE question_id = questions.id AND correct
             ORDER BY options.position) AS correct_texts
FROM quizzes
JOIN quiz_versions ON quiz_versions.quiz_id = quizzes.id
JOIN questions ON questions.quiz_version_id = quiz_versions.id;

-- Revision notices

-- Questions of earlier versions that the current version answers differently or no longer holds.
-- Each publication rewrites its theme's rows.
CREATE TABLE outdated_questions (
    question_id uuid PRIMARY KEY REFERENCES questions,
    quiz_version_id uuid NOT NULL REFERENCES quiz_versions,
    -- NULL for a removed question, as is current_answer.
    current_question_id uuid REFERENCES questions,
    -- A `revisions::CurrentAnswer`.
    current_answer jsonb,
    changed_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((current_question_id IS NULL) = (current_answer IS NULL))
);
CREATE INDEX ON outdated_questions (quiz_version_id);

CREATE TABLE revision_reads (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    revision_id uuid NOT NULL REFERENCES theme_revisions,
    -- The questions whose answers the notice presented as current.
    question_ids uuid[] NOT NULL,
    PRIMARY KEY (user_id, revision_id)
);

-- Peer answer rates

-- origin_id is the earliest version of the question with the same stem and option texts. Versions
-- that share an origin share their selection counts.
CREATE TABLE question_origins (
    question_id uuid PRIMARY KEY REFERENCES questions,
    origin_id uuid NOT NULL REFERENCES questions
);

-- Number of learners (never staff) who selected exactly these options on their first attempt.
CREATE TABLE selection_counts (
    origin_id uuid NOT NULL REFERENCES questions,
    option_positions integer[] NOT NULL,
    learner_count integer NOT NULL,
    PRIMARY KEY (origin_id, option_positions)
);

-- What can change about a question after its publication.
CREATE VIEW question_annotations AS
SELECT question_id,
       (SELECT json_build_object('currentAnswer', current_answer)
        FROM outdated_questions WHERE question_id = origins.question_id) AS answer_change,
       (SELECT coalesce(json_agg(json_build_object(
                   'option_positions', option_positions, 'learner_count', learner_count)), '[]')
        FROM selection_counts WHERE origin_id = origins.origin_id) AS selection_counts
FROM question_origins origins;

-- Spaced repetition

CREATE TABLE repetition_items (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    quiz_id uuid NOT NULL REFERENCES quizzes,
    question_key uuid NOT NULL,
    -- The version of the question that the user answered last.
    question_id uuid NOT NULL REFERENCES questions,
    -- That answer, unless it was given in an attempt.
    option_ids uuid[],
    -- NULL after a correct answer at the last interval, as is due_at.
    interval_days integer CHECK (interval_days > 0),
    due_at timestamptz,
    PRIMARY KEY (user_id, quiz_id, question_key),
    CHECK ((interval_days IS NULL) = (due_at IS NULL))
);

-- The current version of each question that will return to a user. A question whose answer changed
-- since the user last answered it is due immediately, at an interval of 0 days. Deriving that here
-- means that a publication writes no row per learner and that a reverted change needs no undoing.
CREATE VIEW repetition_queue AS
SELECT user_id, quiz_id, kind AS quiz_kind, title AS theme_title,
       (SELECT id FROM questions WHERE quiz_version_id = current_version_id
            AND question_key = answered.question_key) AS question_id,
       CASE WHEN outdated.question_id IS NULL THEN interval_days ELSE 0 END AS interval_days,
       CASE WHEN outdated.question_id IS NULL THEN due_at ELSE '-infinity' END AS due_at
FROM (
    SELECT user_id, quiz_id, question_key, question_id, interval_days, due_at FROM repetition_items
    UNION ALL
    SELECT user_id, quiz_id, question_key, question_id, NULL, NULL
    FROM quiz_results results
    JOIN outdated_questions ON outdated_questions.quiz_version_id = last_version_id
    JOIN questions ON questions.id = question_id
    WHERE NOT EXISTS (
        SELECT FROM repetition_items
        WHERE user_id = results.user_id AND quiz_id = results.quiz_id
          AND question_key = questions.question_key
    )
) AS answered
LEFT JOIN outdated_questions outdated ON outdated.question_id = answered.question_id
JOIN quizzes ON quizzes.id = quiz_id
JOIN visible_themes ON visible_themes.id = theme_id
WHERE outdated.question_id IS NULL OR outdated.current_question_id IS NOT NULL;
