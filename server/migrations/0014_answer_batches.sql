-- An element of the array parameter with which one statement stores several learners' answers.
CREATE TYPE answer_submission AS (
    session_id uuid,
    attempt_id uuid,
    question_id uuid,
    option_ids uuid[]
);

-- Free space keeps an answer's update on its row's page, where it needs no new index entries.
ALTER TABLE attempts SET (fillfactor = 70);

-- PostgreSQL parses every CHECK and generated column of a table again for each statement that
-- writes it. The rules about the result move to a trigger that an answer does not fire.
ALTER TABLE attempts
    DROP CONSTRAINT attempts_check1,
    DROP CONSTRAINT attempts_check2,
    DROP CONSTRAINT attempts_score_check,
    DROP COLUMN answer_count;

CREATE FUNCTION check_attempt_result() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.score NOT BETWEEN 0 AND 100
        OR num_nulls(NEW.finished_at, NEW.attempt_number, NEW.score) NOT IN (0, 3)
        OR (NEW.finished_at IS NOT NULL
            AND cardinality(NEW.answered_question_ids) <> cardinality(NEW.question_ids))
    THEN
        RAISE check_violation USING MESSAGE = format('result of attempt_id %s is inconsistent', NEW.id);
    END IF;
    RETURN NULL;
END
$$;

CREATE CONSTRAINT TRIGGER attempt_result_is_consistent
AFTER INSERT OR UPDATE OF question_ids, finished_at, attempt_number, score ON attempts
FOR EACH ROW EXECUTE FUNCTION check_attempt_result();

CREATE TYPE selection_count AS (option_positions integer[], learner_count integer);

-- What can change about a question after its publication.
DROP VIEW question_annotations;
CREATE VIEW question_annotations AS
SELECT question_id,
       (SELECT json_build_object('currentAnswer', current_answer)
        FROM outdated_questions WHERE question_id = origins.question_id) AS answer_change,
       ARRAY(SELECT (option_positions, learner_count)::selection_count
             FROM selection_counts WHERE origin_id = origins.origin_id) AS selection_counts
FROM question_origins origins;
