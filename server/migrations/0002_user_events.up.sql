-- One counter per user: the values of a global sequence commit out of order, so a client that
-- resumes after the highest id it has seen would miss events.
CREATE TABLE user_streams (
  user_id uuid PRIMARY KEY REFERENCES users,
  last_event_id bigint NOT NULL
);

-- An event holds no content. Content is read at delivery, under the visibility rules.
CREATE TABLE user_events (
  user_id uuid NOT NULL,
  id bigint NOT NULL,
  type text NOT NULL,
  entity_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX user_events_age_index ON user_events USING brin (created_at);
