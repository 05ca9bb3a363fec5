-- Returns one row for each statistic that differs from a recount of the attempts.

SELECT 'score_counts', quiz_id, score::text, sum(learner_count)
FROM (
    SELECT quiz_id, score, learner_count FROM score_counts
    UNION ALL
    SELECT quiz_id, max(score), -1 FROM attempts WHERE finished_at IS NOT NULL
    GROUP BY user_id, quiz_id
) AS counts
GROUP BY 2, 3 HAVING sum(learner_count) <> 0;

SELECT 'selection_counts', origin_id, option_positions::text, sum(learner_count)
FROM (
    SELECT origin_id, option_positions, learner_count FROM selection_counts
    UNION ALL
    SELECT question_id, ARRAY(SELECT position FROM options WHERE id = ANY(option_ids) ORDER BY 1), -1
    FROM attempt_answers JOIN attempts ON attempts.id = attempt_id WHERE attempt_number = 1
) AS counts
GROUP BY 2, 3 HAVING sum(learner_count) <> 0;

SELECT 'quiz_results', user_id, quiz_id, max(score), count(*)
FROM attempts WHERE finished_at IS NOT NULL GROUP BY user_id, quiz_id
EXCEPT
SELECT 'quiz_results', user_id, quiz_id, best_score, attempt_count FROM quiz_results;
