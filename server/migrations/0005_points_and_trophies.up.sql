-- Append-only: a reversal is a second entry with the opposite amount.
CREATE TABLE point_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  amount integer NOT NULL,
  reason text NOT NULL,
  source_type text NOT NULL,
  source_id uuid NOT NULL,
  -- The user whose action earned the points: the voter of an upvote, otherwise the recipient.
  actor_id uuid NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX point_entries_user_index ON point_entries (user_id, created_at, id);
CREATE INDEX point_entries_source_index ON point_entries (source_id, actor_id);

CREATE TABLE trophies (
  id uuid PRIMARY KEY,
  code text NOT NULL,
  name text NOT NULL,
  awarded_to uuid NOT NULL REFERENCES users,
  awarded_at timestamptz NOT NULL,
  UNIQUE (awarded_to, code)
);
