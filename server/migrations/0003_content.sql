CREATE TYPE theme_category AS ENUM ('drugClass', 'drugNews');
CREATE TYPE quiz_kind AS ENUM ('synthesis', 'practical');

CREATE TABLE themes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    title text NOT NULL CHECK (title <> ''),
    category theme_category NOT NULL,
    week_start date NOT NULL CONSTRAINT themes_week_start_key UNIQUE
        CHECK (extract(isodow FROM week_start) = 1),
    published_at timestamptz,
    -- The later of published_at and week_start 00:00 in the configured time zone.
    visible_at timestamptz,
    withdrawn_at timestamptz,
    CHECK ((published_at IS NULL) = (visible_at IS NULL))
);

-- The themes that learners can see.
CREATE VIEW visible_themes AS
SELECT id, title, category, week_start
FROM themes
WHERE visible_at <= now() AND withdrawn_at IS NULL;

-- One row per publication after a theme's first.
CREATE TABLE theme_revisions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    theme_id uuid NOT NULL REFERENCES themes,
    change_note text NOT NULL CHECK (change_note <> ''),
    published_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON theme_revisions (theme_id, published_at);

CREATE TABLE quizzes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    theme_id uuid NOT NULL REFERENCES themes,
    kind quiz_kind NOT NULL,
    current_version_id uuid NOT NULL,
    UNIQUE (theme_id, kind)
);

CREATE TABLE quiz_versions (
    id uuid PRIMARY KEY,
    quiz_id uuid NOT NULL REFERENCES quizzes,
    version integer NOT NULL CHECK (version > 0),
    revision_id uuid REFERENCES theme_revisions,
    question_count integer NOT NULL CHECK (question_count > 0),
    approved_by uuid REFERENCES users ON DELETE SET NULL,
    approved_at timestamptz NOT NULL,
    UNIQUE (quiz_id, version)
);

ALTER TABLE quizzes ADD FOREIGN KEY (current_version_id) REFERENCES quiz_versions
    DEFERRABLE INITIALLY DEFERRED;

-- question_key and option_key identify the same question or option across versions.
CREATE TABLE questions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    quiz_version_id uuid NOT NULL REFERENCES quiz_versions,
    question_key uuid NOT NULL,
    position integer NOT NULL,
    stem text NOT NULL CHECK (stem <> ''),
    multiple boolean NOT NULL,
    explanation text NOT NULL CHECK (explanation <> ''),
    points integer NOT NULL CHECK (points > 0),
    UNIQUE (quiz_version_id, position),
    UNIQUE (question_key, quiz_version_id)
);

CREATE TABLE options (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    question_id uuid NOT NULL REFERENCES questions,
    option_key uuid NOT NULL,
    position integer NOT NULL,
    text text NOT NULL CHECK (text <> ''),
    correct boolean NOT NULL,
    UNIQUE (question_id, position),
    UNIQUE (option_key, question_id)
);

CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'rows of % belong to a published quiz version and are immutable', TG_TABLE_NAME;
END
$$;
CREATE TRIGGER immutable_rows BEFORE UPDATE OR DELETE ON questions
    FOR EACH ROW EXECUTE FUNCTION reject_change();
CREATE TRIGGER immutable_rows BEFORE UPDATE OR DELETE ON options
    FOR EACH ROW EXECUTE FUNCTION reject_change();

CREATE TABLE sheets (
    theme_id uuid PRIMARY KEY REFERENCES themes,
    version integer NOT NULL DEFAULT 1,
    body_markdown text NOT NULL,
    body_html text NOT NULL,
    body_text text NOT NULL,
    approved_by uuid REFERENCES users ON DELETE SET NULL,
    approved_at timestamptz NOT NULL,
    revised_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE bib_entries (
    theme_id uuid NOT NULL REFERENCES sheets,
    position integer NOT NULL,
    citation text NOT NULL CHECK (citation <> ''),
    source_label text NOT NULL,
    url text CHECK (url ILIKE 'https://%'),
    PRIMARY KEY (theme_id, position)
);
