CREATE TABLE gift_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Upper case, without spaces and hyphens.
  code text NOT NULL UNIQUE,
  reward_type text NOT NULL CHECK (reward_type IN ('points', 'trophy')),
  -- A number of points or a trophy's code.
  reward_value text NOT NULL,
  max_uses integer NOT NULL,
  used_count integer NOT NULL DEFAULT 0 CHECK (used_count <= max_uses),
  expires_at timestamptz NOT NULL,
  revoked boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);

CREATE TABLE gift_code_redemptions (
  id uuid PRIMARY KEY,
  gift_code_id uuid NOT NULL REFERENCES gift_codes,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  UNIQUE (gift_code_id, user_id)
);

-- The unknown codes that a user entered recently. The same one twice is one guess.
CREATE TABLE gift_code_guesses (
  user_id uuid NOT NULL REFERENCES users,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, code_hash)
);
