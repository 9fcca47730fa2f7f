-- Punctuation only separates words. Otherwise the parser keeps "home/away" or "goal.What" as one token.
CREATE FUNCTION to_search_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
  RETURN regexp_replace(fold_text(value), '[[:punct:]]+', ' ', 'g');

-- Every word is required, and the last one is a prefix. NULL if value has no word.
CREATE FUNCTION to_search_query(value text) RETURNS tsquery
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
  RETURN (nullif(plainto_tsquery('simple', to_search_text(value))::text, '') || ':*')::tsquery;

-- One row per post that is not removed, kept by the triggers below. An index on topics itself would
-- be rewritten by every reply, which updates the topic's row.
CREATE TABLE search_documents (
  topic_id uuid NOT NULL,
  -- 0 for the opening post.
  sequence integer NOT NULL,
  is_topic boolean GENERATED ALWAYS AS (sequence = 0) STORED,
  position bigint GENERATED ALWAYS AS IDENTITY,
  author_id uuid NOT NULL,
  words tsvector NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (topic_id, sequence)
);
CREATE INDEX search_documents_words_index ON search_documents USING gin (words);
CREATE INDEX search_documents_time_index ON search_documents (is_topic, created_at, position);

CREATE FUNCTION index_post() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  post_topic_id uuid;
  post_sequence integer;
  post_text text;
BEGIN
  IF TG_TABLE_NAME = 'topics' THEN
    post_topic_id := NEW.id;
    post_sequence := 0;
    post_text := NEW.title || ' ' || NEW.body;
  ELSE
    post_topic_id := NEW.topic_id;
    post_sequence := NEW.sequence;
    post_text := NEW.body;
  END IF;

  IF NEW.removed THEN
    DELETE FROM search_documents WHERE topic_id = post_topic_id AND sequence = post_sequence;
  ELSE
    INSERT INTO search_documents (topic_id, sequence, author_id, words, created_at)
    VALUES (post_topic_id, post_sequence, NEW.author_id,
      strip(to_tsvector('simple', to_search_text(post_text))), NEW.created_at)
    ON CONFLICT (topic_id, sequence) DO UPDATE SET words = excluded.words;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER topics_search_trigger AFTER INSERT OR UPDATE OF title, body, removed ON topics
  FOR EACH ROW EXECUTE FUNCTION index_post();
CREATE TRIGGER replies_search_trigger AFTER INSERT OR UPDATE OF body, removed ON replies
  FOR EACH ROW EXECUTE FUNCTION index_post();
