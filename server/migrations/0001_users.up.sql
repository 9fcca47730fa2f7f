CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- The form in which text is indexed and searched: no case and no diacritics.
CREATE FUNCTION fold_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
  RETURN lower(unaccent('unaccent'::regdictionary, value));

CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- NULL once the account is deleted.
  phone text UNIQUE,
  -- NULL before profile setup and once the account is deleted.
  username text UNIQUE CHECK (username ~ '^[a-z0-9_]{3,20}$'),
  display_name varchar(40) NOT NULL DEFAULT '',
  avatar_url text,
  about varchar(500) NOT NULL DEFAULT '',
  mood varchar(40) NOT NULL DEFAULT '',
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'deleted')),
  -- With status 'suspended', NULL means permanent. The status is reset at the next sign-in.
  suspended_until timestamptz,
  search_text text GENERATED ALWAYS AS (fold_text(username || ' ' || display_name)) STORED,
  created_at timestamptz NOT NULL
);
CREATE INDEX users_search_index ON users USING gin (search_text gin_trgm_ops);

-- Separate from users, so that awarding points does not wait for the recipient's own writes.
CREATE TABLE user_points (
  user_id uuid PRIMARY KEY REFERENCES users,
  points integer NOT NULL DEFAULT 0,
  rank_tier smallint NOT NULL DEFAULT 1 CHECK (rank_tier BETWEEN 1 AND 16)
);

-- summary has the shape of the contract's UserSummary.
CREATE VIEW user_summaries AS
SELECT users.id, json_build_object(
  'id', users.id,
  'username', coalesce(users.username, ''),
  'displayName', users.display_name,
  'avatarUrl', users.avatar_url,
  'rankTier', user_points.rank_tier,
  'isDeleted', users.status = 'deleted'
) AS summary
FROM users JOIN user_points ON user_points.user_id = users.id;

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users CHECK (blocked_id <> blocker_id),
  position bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id, blocker_id);

-- The users hidden from each viewer: a block applies in both directions.
CREATE VIEW blocked_pairs AS
SELECT blocker_id AS viewer_id, blocked_id AS hidden_id FROM blocks
UNION ALL
SELECT blocked_id, blocker_id FROM blocks;
