CREATE TABLE profile_visits (
  profile_id uuid NOT NULL REFERENCES users,
  visitor_id uuid NOT NULL REFERENCES users CHECK (visitor_id <> profile_id),
  position bigint GENERATED ALWAYS AS IDENTITY,
  last_visited_at timestamptz NOT NULL,
  -- True until the profile's owner has seen the visit in the list.
  is_new boolean NOT NULL DEFAULT true,
  PRIMARY KEY (visitor_id, profile_id)
);
CREATE INDEX profile_visits_profile_index ON profile_visits (profile_id, last_visited_at, position);
CREATE INDEX profile_visits_new_index ON profile_visits (profile_id) WHERE is_new;
