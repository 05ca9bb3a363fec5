CREATE TYPE draft_part AS ENUM ('synthesis', 'practical', 'sheet');
CREATE TYPE theme_status AS ENUM ('draft', 'scheduled', 'published', 'revising', 'withdrawn');

-- One row per quiz or sheet that has unpublished content.
CREATE TABLE drafts (
    theme_id uuid NOT NULL REFERENCES themes ON DELETE CASCADE,
    part draft_part NOT NULL,
    -- The API's QuizDraft or SheetDraft.
    content jsonb NOT NULL,
    edited_by uuid REFERENCES users ON DELETE SET NULL,
    edited_at timestamptz NOT NULL DEFAULT now(),
    approved_by uuid REFERENCES users ON DELETE SET NULL,
    approved_at timestamptz,
    PRIMARY KEY (theme_id, part),
    CHECK (approved_by IS NULL OR approved_at IS NOT NULL)
);

-- The current version of each quiz and sheet, in the format of drafts.content.
CREATE VIEW published_parts AS
SELECT theme_id, kind::text::draft_part AS part, approved_by, approved_at,
       jsonb_build_object('questions', ARRAY(
           SELECT jsonb_build_object(
               'questionKey', question_key, 'stem', stem, 'multiple', multiple,
               'explanation', explanation, 'points', points,
               'options', ARRAY(
                   SELECT jsonb_build_object('optionKey', option_key, 'text', text, 'correct', correct)
                   FROM options WHERE question_id = questions.id ORDER BY position))
           FROM questions WHERE quiz_version_id = current_version_id ORDER BY position
       )) AS content
FROM quizzes JOIN quiz_versions ON quiz_versions.id = current_version_id
UNION ALL
SELECT theme_id, 'sheet', approved_by, approved_at,
       jsonb_build_object('bodyMarkdown', body_markdown, 'bibliography', ARRAY(
           SELECT jsonb_build_object(
               'citation', citation, 'sourceLabel', source_label, 'url', coalesce(url, ''))
           FROM bib_entries WHERE theme_id = sheets.theme_id ORDER BY position))
FROM sheets;

-- Every theme, as trainers see it.
CREATE VIEW editor_themes AS
SELECT id, title, category, week_start,
       coalesce(visible_at <= now(), false) AS is_released,
       CASE
           WHEN published_at IS NULL THEN 'draft'
           WHEN withdrawn_at IS NOT NULL THEN 'withdrawn'
           WHEN EXISTS (SELECT FROM drafts WHERE theme_id = themes.id) THEN 'revising'
           WHEN visible_at > now() THEN 'scheduled'
           ELSE 'published'
       END::theme_status AS status
FROM themes;
