CREATE TABLE feed_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  author_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('photo', 'forumActivity')),

  -- Photo posts.
  caption varchar(1000) NOT NULL DEFAULT '',
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  removed boolean NOT NULL DEFAULT false,

  -- Forum activity: one item per author, topic and UTC day.
  topic_id uuid REFERENCES topics CHECK ((topic_id IS NOT NULL) = (type = 'forumActivity')),
  -- A copy of the topic's author, so that blocks apply within feed_items_timeline_index.
  topic_author_id uuid,
  activity_day date,
  -- The latest reply of that day, or NULL if the author only opened the topic.
  reply_id uuid,

  -- For forum activity, the time of the reply or topic.
  created_at timestamptz NOT NULL
);
CREATE INDEX feed_items_timeline_index ON feed_items (author_id, created_at, position)
  INCLUDE (id, topic_author_id) WHERE NOT removed;
CREATE INDEX feed_items_photo_index ON feed_items (author_id, created_at, position)
  WHERE type = 'photo' AND NOT removed;
CREATE UNIQUE INDEX feed_items_activity_index ON feed_items (topic_id, author_id, activity_day);

CREATE TABLE likes (
  feed_item_id uuid NOT NULL REFERENCES feed_items,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (feed_item_id, user_id)
);
CREATE INDEX likes_user_index ON likes (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  feed_item_id uuid NOT NULL REFERENCES feed_items,
  author_id uuid NOT NULL REFERENCES users,
  text varchar(500) NOT NULL,
  removed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
-- Not partial: the foreign key check needs it whenever a feed item is deleted.
CREATE INDEX comments_feed_item_index ON comments (feed_item_id, created_at, position);
