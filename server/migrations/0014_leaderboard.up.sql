-- One row: the zone in which the stored weeks start.
CREATE TABLE leaderboard_settings (time_zone text NOT NULL);
INSERT INTO leaderboard_settings VALUES ('UTC');

-- The Monday of the week that contains moment.
CREATE FUNCTION get_leaderboard_week(moment timestamptz, time_zone text) RETURNS date
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
  RETURN date_trunc('week', moment AT TIME ZONE time_zone)::date;

CREATE TABLE popularity_scores (
  user_id uuid NOT NULL REFERENCES users,
  -- The week's Monday, or '-infinity' for all time.
  week date NOT NULL,
  upvote_count integer NOT NULL,
  like_count integer NOT NULL,
  friend_count integer NOT NULL,
  score integer NOT NULL GENERATED ALWAYS AS (upvote_count + like_count + 3 * friend_count) STORED,
  PRIMARY KEY (user_id, week)
);
CREATE INDEX popularity_scores_rank_index ON popularity_scores (week, score, user_id);

-- How many users have each score, so that a rank is a sum over scores and not a count of users.
-- A change appends rows instead of updating a row that many users share; a job merges them.
CREATE TABLE popularity_histogram (
  week date NOT NULL,
  score integer NOT NULL,
  user_count integer NOT NULL
);
CREATE INDEX popularity_histogram_index ON popularity_histogram (week, score) INCLUDE (user_count);

CREATE FUNCTION append_to_popularity_histogram() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO popularity_histogram
  SELECT * FROM (VALUES (OLD.week, OLD.score, -1), (NEW.week, NEW.score, 1)) AS changes (week, score, user_count)
  WHERE score > 0;
  RETURN NULL;
END $$;

CREATE TRIGGER popularity_histogram_trigger AFTER INSERT OR UPDATE OR DELETE ON popularity_scores
FOR EACH ROW EXECUTE FUNCTION append_to_popularity_histogram();

-- Suspended and deleted users. They have no score, and what they gave counts for nobody.
CREATE TABLE leaderboard_exclusions (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- NULL means permanent.
  ends_at timestamptz
);
CREATE INDEX leaderboard_exclusions_end_index ON leaderboard_exclusions (ends_at);

CREATE INDEX upvotes_recipient_index ON upvotes (recipient_id);

-- What the scores count. It is read only to recount, never to rank.
CREATE VIEW popularity_credits AS
SELECT 'upvote'::text AS kind, recipient_id, user_id AS giver_id, created_at AS given_at FROM upvotes
UNION ALL
SELECT 'like', author_id, user_id, likes.created_at
FROM likes JOIN feed_items ON feed_items.id = feed_item_id WHERE NOT removed
UNION ALL
SELECT 'friendship', user_id, friend_id, accepted_at FROM friend_pairs;
