-- One learner's exchange with the trainers about one question, or about a quiz as a whole.
CREATE TABLE conversations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    learner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    quiz_id uuid NOT NULL REFERENCES quizzes,
    question_id uuid REFERENCES questions,
    -- Set by a learner's message; cleared when a trainer replies or marks it as answered.
    awaiting_reply boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_message_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE NULLS NOT DISTINCT (learner_id, quiz_id, question_id)
);
CREATE INDEX ON conversations (learner_id, last_message_at, id);
CREATE INDEX ON conversations (awaiting_reply, last_message_at, id);
CREATE INDEX ON conversations (question_id);

CREATE TABLE trainer_messages (
    -- Chosen by the sender, so that a retried request stores one message.
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    from_staff boolean NOT NULL,
    trainer_id uuid REFERENCES users ON DELETE SET NULL CHECK (from_staff OR trainer_id IS NULL),
    body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
    created_at timestamptz NOT NULL,
    -- When the other side read it. The trainers share one read state.
    read_at timestamptz
);
CREATE INDEX ON trainer_messages (conversation_id, created_at, id);
CREATE INDEX ON trainer_messages (conversation_id, from_staff) WHERE read_at IS NULL;
CREATE INDEX ON trainer_messages (trainer_id) WHERE trainer_id IS NOT NULL;

-- Every message event is addressed to the trainers.
CREATE INDEX users_trainers ON users (id) WHERE role = 'trainer';

-- Tells every instance to close the session's sockets. The payload is a `realtime::RoomEvent`.
CREATE FUNCTION notify_session_ended() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('room_events', json_build_object(
        'userId', OLD.user_id,
        'event', json_build_object('sessionEnded', OLD.id)
    )::text);
    RETURN NULL;
END
$$;
CREATE TRIGGER session_ended AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_session_ended();
