CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE sms_codes (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  phone_hash bytea NOT NULL,
  code_hash bytea NOT NULL,
  request_id uuid,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX sms_codes_phone_index ON sms_codes (phone_hash, created_at);

CREATE TABLE sms_code_attempts (
  code_id uuid NOT NULL REFERENCES sms_codes ON DELETE CASCADE,
  number smallint NOT NULL,
  request_id uuid,
  code_hash bytea NOT NULL,
  PRIMARY KEY (code_id, number)
);

CREATE TABLE sms_daily_totals (
  day date PRIMARY KEY,
  sent_count integer NOT NULL
);

-- What remains of a deleted account's number.
CREATE TABLE phone_holds (
  phone_hash bytea PRIMARY KEY,
  available_at timestamptz NOT NULL,
  is_suspended boolean NOT NULL,
  -- With is_suspended, NULL means permanent.
  suspended_until timestamptz
);
