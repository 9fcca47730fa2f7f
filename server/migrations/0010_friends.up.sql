-- One row per pair of users, with the smaller id first.
CREATE TABLE friendships (
  -- The source and target of its notifications.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_a uuid NOT NULL REFERENCES users,
  user_b uuid NOT NULL REFERENCES users CHECK (user_a < user_b),
  position bigint GENERATED ALWAYS AS IDENTITY,
  status text NOT NULL CHECK (status IN ('pending', 'accepted')),
  requested_by uuid NOT NULL CHECK (requested_by IN (user_a, user_b)),
  -- The time of the request, then of its acceptance.
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_a, user_b)
);
CREATE INDEX friendships_user_a_index ON friendships (user_a, status, updated_at, position) INCLUDE (user_b);
CREATE INDEX friendships_user_b_index ON friendships (user_b, status, updated_at, position) INCLUDE (user_a);

-- Every friendship and request, once from each side.
CREATE VIEW friendship_sides AS
SELECT user_a AS user_id, user_b AS other_id, status, requested_by, updated_at, position FROM friendships
UNION ALL
SELECT user_b, user_a, status, requested_by, updated_at, position FROM friendships;

-- The friends of each user.
CREATE VIEW friend_pairs AS
SELECT user_id, other_id AS friend_id, updated_at AS accepted_at, position
FROM friendship_sides WHERE status = 'accepted';
