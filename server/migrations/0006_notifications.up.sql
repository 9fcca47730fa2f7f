-- A notification groups the occurrences for one target until the user reads it.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  target_id uuid NOT NULL,
  read boolean NOT NULL DEFAULT false,
  -- Increases with each occurrence.
  version integer NOT NULL DEFAULT 1,
  -- NULL when no push is pending.
  push_due_at timestamptz,
  updated_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX notifications_unread_index ON notifications (user_id, target_id) WHERE NOT read;
CREATE INDEX notifications_user_index ON notifications (user_id, updated_at, position);
CREATE INDEX notifications_push_index ON notifications (push_due_at) WHERE push_due_at IS NOT NULL;

CREATE TABLE notification_occurrences (
  notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
  version integer NOT NULL,
  type text NOT NULL,
  actor_id uuid,
  source_id uuid NOT NULL,
  target_route text NOT NULL,
  subject text NOT NULL,
  preview text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (notification_id, version)
);
CREATE INDEX notification_occurrences_source_index ON notification_occurrences (source_id);
CREATE INDEX notification_occurrences_actor_index ON notification_occurrences (actor_id);

CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES users,
  muted_categories text[] NOT NULL
);
