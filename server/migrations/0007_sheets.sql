CREATE TABLE bookmarks (
    user_id uuid NOT NULL CONSTRAINT bookmarks_user_id_fkey REFERENCES users ON DELETE CASCADE,
    theme_id uuid NOT NULL REFERENCES themes ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, theme_id)
);

-- A trusted extension: the database owner can create it without being a superuser.
CREATE EXTENSION IF NOT EXISTS unaccent;

-- The words and decimal numbers of `content`, without case or accents. to_tsvector is unsuitable:
-- it reads "amoxicillin/clavulanate" as one file path and skips text between < and > as a tag.
CREATE FUNCTION extract_search_words(content text) RETURNS tsvector LANGUAGE sql STABLE AS $$
    SELECT array_to_tsvector(ARRAY(
        SELECT left(word[1], 100)
        FROM regexp_matches(
            lower(unaccent(normalize(content, NFKC))), '[[:alnum:]]+(?:\.\d+)?', 'g'
        ) AS word
    ))
$$;

-- Joins the words of `search_text`, as prefixes, with `connective` ('&' or '|').
-- Returns NULL, which matches nothing, if `search_text` has no word.
CREATE FUNCTION build_prefix_query(search_text text, connective text) RETURNS tsquery
LANGUAGE sql STABLE AS $$
    SELECT string_agg(quote_literal(word) || ':*', connective)::tsquery
    FROM unnest(tsvector_to_array(extract_search_words(search_text))) AS word
$$;

-- The search index. Only the triggers below write to it.
CREATE TABLE sheet_search_words (
    theme_id uuid PRIMARY KEY REFERENCES sheets ON DELETE CASCADE,
    title_words tsvector NOT NULL,
    -- Title and body.
    all_words tsvector NOT NULL
);
CREATE INDEX ON sheet_search_words USING gin (all_words) WITH (fastupdate = off);

-- Each sentence or table row of a sheet, split into words and the text between them.
CREATE TABLE sheet_sentences (
    theme_id uuid NOT NULL REFERENCES sheets ON DELETE CASCADE,
    sentence_number integer NOT NULL,
    words tsvector NOT NULL,
    tokens text[] NOT NULL,
    -- The search words of each element of tokens.
    token_words tsvector[] NOT NULL,
    PRIMARY KEY (theme_id, sentence_number)
);

-- The sheet's sentence that best matches `query`, as an array of {"text", "isMatch"} tokens, or
-- NULL. It is quoted whole, because a cut could alter a dose.
CREATE FUNCTION find_excerpt(sheet_theme_id uuid, query tsquery) RETURNS jsonb
LANGUAGE sql STABLE AS $$
    WITH best AS (
        SELECT tokens, token_words FROM sheet_sentences
        WHERE theme_id = sheet_theme_id AND words @@ query
        ORDER BY ts_rank(words, query) DESC, sentence_number
        LIMIT 1
    )
    SELECT jsonb_agg(
        jsonb_build_object('text', token.text, 'isMatch', token.words @@ query) ORDER BY token_number
    )
    FROM best, unnest(tokens, token_words) WITH ORDINALITY AS token (text, words, token_number)
$$;

CREATE FUNCTION index_sentences() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM sheet_sentences WHERE theme_id = NEW.theme_id;
    INSERT INTO sheet_sentences (theme_id, sentence_number, words, tokens, token_words)
    SELECT NEW.theme_id, sentence_number, extract_search_words(sentence),
           array_agg(token[1] ORDER BY token_number),
           array_agg(extract_search_words(token[1]) ORDER BY token_number)
    FROM regexp_split_to_table(NEW.body_text, '\n|(?<=\S{3}[.!?]) (?=[[:upper:]])')
             WITH ORDINALITY AS sentences (sentence, sentence_number),
         regexp_matches(normalize(sentence, NFC), '[[:alnum:]]+(?:\.\d+)?|[^[:alnum:]]+', 'g')
             WITH ORDINALITY AS matches (token, token_number)
    GROUP BY sentence_number, sentence;
    RETURN NULL;
END
$$;
CREATE TRIGGER index_sentences AFTER INSERT OR UPDATE OF body_text ON sheets
    FOR EACH ROW EXECUTE FUNCTION index_sentences();

-- The trigger's argument names the column that holds the theme's id.
CREATE FUNCTION index_sheet() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO sheet_search_words (theme_id, title_words, all_words)
    SELECT themes.id, extract_search_words(themes.title),
           extract_search_words(themes.title || ' ' || sheets.body_text)
    FROM themes JOIN sheets ON sheets.theme_id = themes.id
    WHERE themes.id = (to_jsonb(NEW) ->> TG_ARGV[0])::uuid
    ON CONFLICT (theme_id) DO UPDATE
    SET title_words = excluded.title_words, all_words = excluded.all_words;
    RETURN NULL;
END
$$;
CREATE TRIGGER index_sheet AFTER INSERT OR UPDATE OF body_text ON sheets
    FOR EACH ROW EXECUTE FUNCTION index_sheet('theme_id');
CREATE TRIGGER index_sheet AFTER UPDATE OF title ON themes
    FOR EACH ROW EXECUTE FUNCTION index_sheet('id');
