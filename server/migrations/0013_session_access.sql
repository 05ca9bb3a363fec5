CREATE TYPE access_level AS ENUM ('unverified', 'unsubscribed', 'lapsed', 'full');

-- What each session's account may use at this moment.
CREATE VIEW session_access AS
SELECT sessions.id AS session_id, user_id, role,
       CASE
           WHEN role IN ('trainer', 'verifier') THEN 'full'
           WHEN verification <> 'approved' THEN 'unverified'
           -- NULL for an account that has never had a subscription.
           ELSE CASE (SELECT bool_or(state IN ('active', 'grace') AND expires_at > now())
                      FROM subscriptions WHERE user_id = users.id)
               WHEN true THEN 'full'::access_level
               WHEN false THEN 'lapsed'
               ELSE 'unsubscribed'
           END
       END AS access
FROM sessions JOIN users ON users.id = user_id;
