CREATE TABLE categories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name varchar(40) NOT NULL UNIQUE,
  description varchar(80) NOT NULL DEFAULT '',
  icon text NOT NULL DEFAULT 'general',
  sort_order integer NOT NULL
);

INSERT INTO categories (name, description, icon, sort_order) VALUES
  ('Match day', 'Line-ups, live threads, ratings', 'matchDay', 1),
  ('Transfers', 'Rumours and done deals', 'transfers', 2),
  ('Tactics', 'Shapes, stats and arguments', 'tactics', 3),
  ('Away days', 'Travel, tickets and pubs', 'awayDays', 4),
  ('Kits and history', 'Shirts, chants, old photos', 'kits', 5);

CREATE TABLE topics (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  category_id uuid NOT NULL REFERENCES categories,
  author_id uuid NOT NULL REFERENCES users,
  title varchar(120) NOT NULL,
  body varchar(10000) NOT NULL,
  reply_count integer NOT NULL DEFAULT 0,
  last_reply_at timestamptz NOT NULL,
  edited_at timestamptz,
  removed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
