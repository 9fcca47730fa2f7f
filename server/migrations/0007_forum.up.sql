CREATE TABLE categories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name varchar(40) NOT NULL,
  description varchar(80) NOT NULL DEFAULT '',
  icon text NOT NULL DEFAULT 'general',
  sort_order integer NOT NULL,
  topic_count integer NOT NULL DEFAULT 0
);
CREATE UNIQUE INDEX categories_name_index ON categories (fold_text(name));

INSERT INTO categories (name, description, icon, sort_order) VALUES
  ('Match day', 'Line-ups, live threads, ratings', 'matchDay', 1),
  ('Transfers', 'Rumours and done deals', 'transfers', 2),
  ('Tactics', 'Shapes, stats and arguments', 'tactics', 3),
  ('Away days', 'Travel, tickets and pubs', 'awayDays', 4),
  ('Kits and history', 'Shirts, chants, old photos', 'kits', 5);

-- A removed topic or reply loses its text and keeps its id, so that a replay cannot recreate it.
CREATE TABLE topics (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  category_id uuid NOT NULL REFERENCES categories,
  author_id uuid NOT NULL REFERENCES users,
  title varchar(120) NOT NULL,
  body varchar(10000) NOT NULL,
  has_poll boolean NOT NULL DEFAULT false,
  has_images boolean NOT NULL DEFAULT false,
  upvotes integer NOT NULL DEFAULT 0,
  reply_count integer NOT NULL DEFAULT 0,
  -- The sequence number of the newest reply, removed or not.
  last_sequence integer NOT NULL DEFAULT 0,
  -- created_at while the topic has no replies.
  last_reply_at timestamptz NOT NULL,
  last_replier_id uuid,
  edited_at timestamptz,
  removed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX topics_category_index ON topics (category_id, last_reply_at, position) WHERE NOT removed;

-- The replies of a removed topic are removed too.
CREATE TABLE replies (
  id uuid PRIMARY KEY,
  topic_id uuid NOT NULL REFERENCES topics,
  -- Counts from 1 within the topic. 0 stands for the opening post.
  sequence integer NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  body varchar(10000) NOT NULL,
  quoted_reply_id uuid REFERENCES replies,
  quotes_topic boolean NOT NULL DEFAULT false CHECK (NOT quotes_topic OR quoted_reply_id IS NULL),
  upvotes integer NOT NULL DEFAULT 0,
  edited_at timestamptz,
  removed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  -- The included columns let Highlights and new-reply counts read the index alone. The rows of a
  -- long topic are spread over as many pages as it has replies.
  UNIQUE (topic_id, sequence) INCLUDE (author_id, upvotes, removed, created_at)
);
CREATE INDEX replies_author_index ON replies (author_id, topic_id);

CREATE TABLE upvotes (
  post_id uuid NOT NULL,
  post_type text NOT NULL CHECK (post_type IN ('topic', 'reply')),
  user_id uuid NOT NULL REFERENCES users,
  -- The author of the post.
  recipient_id uuid NOT NULL CHECK (recipient_id <> user_id),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (post_id, post_type, user_id)
);
CREATE INDEX upvotes_user_index ON upvotes (user_id);

CREATE TABLE polls (
  id uuid PRIMARY KEY,
  topic_id uuid NOT NULL UNIQUE REFERENCES topics,
  mode text NOT NULL CHECK (mode IN ('single', 'multi')),
  closes_at timestamptz,
  voter_count integer NOT NULL DEFAULT 0
);

CREATE TABLE poll_options (
  poll_id uuid NOT NULL REFERENCES polls ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  position smallint NOT NULL,
  text varchar(80) NOT NULL,
  vote_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (poll_id, id)
);

CREATE TABLE poll_votes (
  poll_id uuid NOT NULL REFERENCES polls ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  option_ids uuid[] NOT NULL,
  PRIMARY KEY (poll_id, user_id)
);

-- A row exists once the user has opened the topic.
CREATE TABLE topic_readers (
  user_id uuid NOT NULL REFERENCES users,
  topic_id uuid NOT NULL REFERENCES topics,
  last_read_sequence integer NOT NULL,
  is_muted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, topic_id)
);

CREATE TABLE posting_counters (
  user_id uuid NOT NULL REFERENCES users,
  post_type text NOT NULL CHECK (post_type IN ('topic', 'reply')),
  -- The user's posts that are not removed.
  post_count integer NOT NULL,
  -- The current window of the posting limit, and the posts created in it.
  window_ends_at timestamptz NOT NULL,
  window_count integer NOT NULL,
  PRIMARY KEY (user_id, post_type)
);
