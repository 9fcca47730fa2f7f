CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- In ascending order, so that a pair of users has one conversation.
  member_ids uuid[] NOT NULL UNIQUE CHECK (cardinality(member_ids) = 2 AND member_ids[1] < member_ids[2]),
  last_sequence_number integer NOT NULL
);

-- One row for each side of a conversation.
CREATE TABLE conversation_members (
  user_id uuid NOT NULL REFERENCES users,
  peer_id uuid NOT NULL REFERENCES users,
  conversation_id uuid NOT NULL REFERENCES conversations,
  position bigint GENERATED ALWAYS AS IDENTITY,
  last_message_at timestamptz NOT NULL,
  read_sequence_number integer NOT NULL DEFAULT 0,
  -- The peer's messages after the read position that are not deleted.
  unread_count integer NOT NULL,
  PRIMARY KEY (user_id, peer_id),
  UNIQUE (conversation_id, user_id)
);
CREATE INDEX conversation_members_list_index ON conversation_members (user_id, last_message_at, position);
CREATE INDEX conversation_members_unread_index ON conversation_members (user_id) WHERE unread_count > 0;

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations,
  sender_id uuid NOT NULL REFERENCES users,
  sequence_number integer NOT NULL,
  -- Empty once the message is deleted.
  text varchar(2000) NOT NULL,
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  deleted_at timestamptz,
  UNIQUE (conversation_id, sequence_number)
);

-- message has the shape of the contract's Message.
CREATE VIEW message_details AS
SELECT id, conversation_id, sequence_number, json_build_object(
  'id', id,
  'conversationId', conversation_id,
  'senderId', sender_id,
  'sequenceNumber', sequence_number,
  'text', text,
  'image', (SELECT images -> 0 FROM content_images WHERE content_type = 'message' AND content_id = messages.id),
  'createdAt', created_at,
  'editedAt', edited_at,
  'deletedAt', deleted_at
) AS message
FROM messages;

-- The sides of the conversations that no block hides.
CREATE VIEW visible_conversation_members AS
SELECT * FROM conversation_members
WHERE NOT EXISTS (SELECT FROM blocked_pairs WHERE viewer_id = user_id AND hidden_id = peer_id);
