CREATE TABLE rooms (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  host_id uuid NOT NULL REFERENCES users,
  title varchar(80) NOT NULL,
  category_id uuid NOT NULL REFERENCES categories,
  topic_id uuid REFERENCES topics,
  state text NOT NULL CHECK (state IN ('scheduled', 'live', 'ended', 'deleted')),
  removed boolean NOT NULL DEFAULT false,
  scheduled_at timestamptz,
  started_at timestamptz,
  ended_at timestamptz,
  -- Set while a live room has no host or co-host inside.
  ends_at timestamptz,
  -- When the chat and the participants of an ended room are deleted. NULL once they are.
  purge_at timestamptz,
  -- NULL while timed call-ins are off.
  call_in_seconds smallint CHECK (call_in_seconds IN (60, 90, 120)),
  last_call_in_request_id uuid,
  participant_count smallint NOT NULL DEFAULT 0 CHECK (participant_count <= 500),
  speaker_count smallint NOT NULL DEFAULT 0,
  -- Each change takes the next value under the room's lock, and stamps it on the rows it writes.
  version bigint NOT NULL DEFAULT 0,
  chat_version bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX rooms_live_topic_index ON rooms (topic_id) WHERE state = 'live';
CREATE INDEX rooms_live_index ON rooms (participant_count, position) WHERE state = 'live';
CREATE INDEX rooms_scheduled_index ON rooms (scheduled_at, position) WHERE state = 'scheduled';
CREATE INDEX rooms_host_index ON rooms (host_id, state);
CREATE INDEX rooms_purge_index ON rooms (purge_at) WHERE purge_at IS NOT NULL;

-- A row stays after its user leaves, so that a mute, a removal and the co-host role survive.
CREATE TABLE room_participants (
  room_id uuid NOT NULL REFERENCES rooms,
  user_id uuid NOT NULL REFERENCES users,
  -- The session that joined last. Only it receives the room and its audio.
  session_id uuid NOT NULL,
  role text NOT NULL CHECK (role IN ('host', 'cohost', 'speaker', 'listener')),
  invited_role text CHECK (invited_role IN ('cohost', 'speaker')),
  speaker_slot smallint CHECK (speaker_slot BETWEEN 0 AND 9),
  -- The end of a timed call-in.
  speaking_until timestamptz,
  has_spoken boolean NOT NULL,
  muted_by_host boolean NOT NULL,
  is_microphone_on boolean NOT NULL,
  -- The room version at which the hand was raised.
  hand_order bigint,
  hand_subject varchar(80) NOT NULL,
  hand_raised boolean GENERATED ALWAYS AS (hand_order IS NOT NULL) STORED,
  leave_reason text
    CHECK (leave_reason IN ('left', 'timedOut', 'replaced', 'removed', 'ended', 'unavailable')),
  is_present boolean GENERATED ALWAYS AS (leave_reason IS NULL) STORED,
  removed boolean GENERATED ALWAYS AS (leave_reason IS NOT DISTINCT FROM 'removed') STORED,
  -- A lease on database time, which the instance with the user's socket renews.
  presence_expires_at timestamptz NOT NULL,
  -- The room version at which the user entered.
  arrival_order bigint NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (room_id, user_id),
  CHECK (NOT is_microphone_on OR (speaker_slot IS NOT NULL AND NOT muted_by_host))
) WITH (fillfactor = 70);
CREATE UNIQUE INDEX room_participants_present_index ON room_participants (user_id) WHERE is_present;
CREATE UNIQUE INDEX room_participants_slot_index ON room_participants (room_id, speaker_slot)
  WHERE speaker_slot IS NOT NULL;
CREATE INDEX room_participants_version_index ON room_participants (room_id, version);

CREATE TABLE room_reminders (
  room_id uuid NOT NULL REFERENCES rooms,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (room_id, user_id)
);
CREATE INDEX room_reminders_user_index ON room_reminders (user_id);

CREATE TABLE room_chat_messages (
  id uuid PRIMARY KEY,
  room_id uuid NOT NULL REFERENCES rooms,
  author_id uuid NOT NULL REFERENCES users,
  -- Empty once the message is removed.
  text varchar(300) NOT NULL,
  removed boolean NOT NULL DEFAULT false,
  -- The room's chat_version at creation, and at the last change.
  sequence bigint NOT NULL,
  version bigint NOT NULL,
  created_at timestamptz NOT NULL
);
-- A message that is not removed has version = sequence, so this index also serves the history.
CREATE INDEX room_chat_messages_version_index ON room_chat_messages (room_id, version);
CREATE INDEX room_chat_messages_author_index ON room_chat_messages (author_id, created_at);

-- The instance that relays a room's audio. expires_at is on database time.
CREATE TABLE room_audio_leases (
  room_id uuid PRIMARY KEY REFERENCES rooms,
  instance_id uuid NOT NULL,
  expires_at timestamptz NOT NULL
);
