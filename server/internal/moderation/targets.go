package moderation

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"floodlight/internal/albums"
	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/feed"
	"floodlight/internal/forum"
	"floodlight/internal/media"
	"floodlight/internal/messages"
	"floodlight/internal/profiles"
	"floodlight/internal/rooms"
)

// targetKind says how to read and remove one type of reportable content.
type targetKind struct {
	// noun completes "A moderator removed your …".
	noun string
	// contentQuery selects the columns of content for id $1, unless the content is deleted.
	contentQuery string
	// earlierQuery, if set, selects what precedes id $1, latest first, for the author $2.
	earlierQuery string
	// imageType is empty for content without images.
	imageType media.ContentType
	remove    func(ctx context.Context, tx *database.Tx, id uuid.UUID) error
}

// content is a target as it is now.
type content struct {
	AuthorID uuid.UUID
	Title    string
	Text     string
	Location string
	// ParentAuthorID owns the topic, post or room. A block with that user hides the content too.
	ParentAuthorID *uuid.UUID
	// AudienceIDs, unless nil, are the only users who can see the content.
	AudienceIDs []uuid.UUID
}

var targetKinds = map[api.ReportTargetType]targetKind{
	api.ReportTargetTypeTopic: {
		noun: "topic",
		contentQuery: `
			SELECT author_id, title, concat_ws(E'\n\n', nullif(body, ''), (
				SELECT string_agg('• ' || text, E'\n' ORDER BY poll_options.position)
				FROM polls JOIN poll_options ON poll_id = polls.id WHERE topic_id = topics.id)) AS text
			FROM topics WHERE id = $1 AND NOT removed`,
		imageType: media.ContentTopic,
		remove:    forum.RemoveTopic,
	},
	api.ReportTargetTypeReply: {
		noun: "reply",
		contentQuery: `
			SELECT replies.author_id, replies.body AS text, title AS location, topics.author_id AS parent_author_id
			FROM replies JOIN topics ON topics.id = topic_id WHERE replies.id = $1 AND NOT replies.removed`,
		earlierQuery: buildEarlierQuery("replies", `
			SELECT author_id, body AS text FROM replies
			WHERE topic_id = reported.topic_id AND sequence < reported.sequence AND NOT removed
			ORDER BY sequence DESC`),
		remove: forum.RemoveReply,
	},
	api.ReportTargetTypeFeedItem: {
		noun:         "photo post",
		contentQuery: `SELECT author_id, caption AS text FROM feed_items WHERE id = $1 AND type = 'photo' AND NOT removed`,
		imageType:    media.ContentFeedItem,
		remove:       feed.RemovePhotoPost,
	},
	api.ReportTargetTypeComment: {
		noun: "comment",
		contentQuery: `
			SELECT comments.author_id, text, caption AS location, feed_items.author_id AS parent_author_id
			FROM comments JOIN feed_items ON feed_items.id = feed_item_id WHERE comments.id = $1 AND NOT comments.removed`,
		earlierQuery: buildEarlierQuery("comments", `
			SELECT author_id, text FROM comments
			WHERE feed_item_id = reported.feed_item_id AND (created_at, position) < (reported.created_at, reported.position) AND NOT removed
			ORDER BY created_at DESC, position DESC`),
		remove: feed.RemoveComment,
	},
	api.ReportTargetTypeMessage: {
		noun: "message",
		contentQuery: `
			SELECT sender_id AS author_id, text, member_ids AS audience_ids
			FROM messages JOIN conversations ON conversations.id = conversation_id WHERE messages.id = $1 AND deleted_at IS NULL`,
		earlierQuery: buildEarlierQuery("messages", `
			SELECT sender_id AS author_id, text FROM messages
			WHERE conversation_id = reported.conversation_id AND sequence_number < reported.sequence_number AND text <> ''
			ORDER BY sequence_number DESC`),
		imageType: media.ContentMessage,
		remove:    messages.RemoveMessage,
	},
	api.ReportTargetTypeUser: {
		noun: "profile photo, mood and about",
		contentQuery: `
			SELECT id AS author_id, display_name || ' (@' || username || ')' AS title,
				concat_ws(E'\n\n', nullif(mood, ''), nullif(about, '')) AS text
			FROM users WHERE id = $1 AND username IS NOT NULL`,
		imageType: media.ContentAvatar,
		remove:    profiles.ClearProfile,
	},
	api.ReportTargetTypeRoom: {
		noun:         "room",
		contentQuery: `SELECT host_id AS author_id, title FROM rooms WHERE id = $1 AND state <> 'deleted' AND NOT removed`,
		remove:       rooms.RemoveRoom,
	},
	api.ReportTargetTypeAlbumPhoto: {
		noun: "album photo",
		contentQuery: `
			SELECT owner_id AS author_id, title AS location
			FROM album_photos JOIN albums ON albums.id = album_id WHERE album_photos.id = $1 AND NOT album_photos.removed`,
		imageType: media.ContentAlbumPhoto,
		remove:    albums.RemovePhoto,
	},
	api.ReportTargetTypeRoomChatMessage: {
		noun: "room chat message",
		contentQuery: `
			SELECT author_id, text, title AS location, host_id AS parent_author_id,
				array(SELECT user_id FROM room_participants WHERE room_id = rooms.id) AS audience_ids
			FROM room_chat_messages JOIN rooms ON rooms.id = room_id
			WHERE room_chat_messages.id = $1 AND NOT room_chat_messages.removed`,
		earlierQuery: buildEarlierQuery("room_chat_messages", `
			SELECT author_id, text FROM room_chat_messages
			WHERE room_id = reported.room_id AND version < reported.sequence AND NOT removed
			ORDER BY version DESC`),
		remove: rooms.RemoveChatMessage,
	},
}

// buildEarlierQuery completes a query for the author_id and text of what precedes the row "reported".
func buildEarlierQuery(table, query string) string {
	return `SELECT earlier.author_id = $2 AS is_by_author, earlier.text
		FROM ` + table + ` AS reported, LATERAL (` + query + ` LIMIT 3) AS earlier WHERE reported.id = $1`
}

// findContent returns nil if the content does not exist or was deleted.
func (k targetKind) findContent(ctx context.Context, q database.Querier, id uuid.UUID) (*content, error) {
	return database.FindRow[content](ctx, q, k.contentQuery, id)
}

// listEarlierLines returns the few lines before the content, which is all that a report reveals of
// a private conversation.
func (k targetKind) listEarlierLines(ctx context.Context, q database.Querier, id, authorID uuid.UUID) ([]api.ReportContextLine, error) {
	if k.earlierQuery == "" {
		return []api.ReportContextLine{}, nil
	}
	lines, err := database.QueryRows[api.ReportContextLine](ctx, q, k.earlierQuery, id, authorID)
	slices.Reverse(lines)
	return lines, err
}

func (k targetKind) listImages(ctx context.Context, q database.Querier, id uuid.UUID) ([]api.Image, error) {
	return database.QueryValue[[]api.Image](ctx, q,
		`SELECT coalesce((SELECT images FROM content_images WHERE content_type = $1 AND content_id = $2), '[]')`, k.imageType, id)
}
