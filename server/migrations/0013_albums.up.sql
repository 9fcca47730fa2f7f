CREATE TABLE albums (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users,
  title varchar(60) NOT NULL,
  removed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX albums_owner_index ON albums (owner_id, created_at, position) WHERE NOT removed;

CREATE TABLE album_photos (
  -- The id of the uploaded image.
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  album_id uuid NOT NULL REFERENCES albums,
  removed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX album_photos_album_index ON album_photos (album_id, position) WHERE NOT removed;
