CREATE TABLE reports (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  reporter_id uuid NOT NULL REFERENCES users,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL CHECK (reason IN ('spam', 'harassment', 'hate', 'sexual', 'violence', 'other')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'dismissed', 'actioned')),
  -- The next four columns hold users' text. They are NULL once the report is decided.
  note varchar(500),
  snapshot_title text,
  snapshot_text text,
  context jsonb,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX reports_open_index ON reports (target_id, target_type, reporter_id) WHERE status = 'open';
CREATE INDEX reports_reporter_index ON reports (reporter_id, created_at);

-- The audit log. Append-only, and without any user's text.
CREATE TABLE moderation_actions (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL CHECK (type IN ('dismiss', 'remove', 'suspend', 'removeAndSuspend', 'liftSuspension')),
  moderator_id uuid NOT NULL REFERENCES users,
  user_id uuid NOT NULL REFERENCES users,
  report_id uuid REFERENCES reports,
  reason text,
  suspension_length text,
  created_at timestamptz NOT NULL
);
CREATE INDEX moderation_actions_time_index ON moderation_actions (created_at, position);
CREATE INDEX moderation_actions_user_index ON moderation_actions (user_id, position);
CREATE INDEX users_suspended_index ON users (id) WHERE status = 'suspended';
