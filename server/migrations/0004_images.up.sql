CREATE TABLE images (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  storage_key text NOT NULL UNIQUE,
  url text GENERATED ALWAYS AS ('/media/' || storage_key || '.jpg') STORED,
  thumbnail_url text GENERATED ALWAYS AS ('/media/' || storage_key || '.thumbnail.jpg') STORED,
  width integer NOT NULL,
  height integer NOT NULL,
  -- NULL while the image has an attachment.
  expires_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX images_owner_index ON images (owner_id);
CREATE INDEX images_expiry_index ON images (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE image_attachments (
  -- The id of the topic, message, feed item, album photo, user or report that shows the image.
  content_id uuid NOT NULL,
  content_type text NOT NULL,
  image_id uuid NOT NULL REFERENCES images,
  position smallint NOT NULL,
  audience text NOT NULL CHECK (audience IN ('everyone', 'viewers', 'moderators')),
  viewer_ids uuid[],
  PRIMARY KEY (content_id, content_type, image_id)
);
CREATE INDEX image_attachments_image_index ON image_attachments (image_id);

-- images is an array of the contract's Image. Content without images has no row.
CREATE VIEW content_images AS
SELECT content_id, content_type, json_agg(json_build_object(
  'id', images.id,
  'url', url,
  'thumbnailUrl', thumbnail_url,
  'width', width,
  'height', height,
  'isPrivate', audience <> 'everyone'
) ORDER BY position) AS images
FROM image_attachments JOIN images ON images.id = image_attachments.image_id
GROUP BY content_id, content_type;
