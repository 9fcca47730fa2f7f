package feed

// The list queries take the arguments of pagination.QueryNewestFirst, then the viewer as $4.

// buildItemColumns returns the columns of api.FeedItem, for the viewer in the given SQL parameter.
func buildItemColumns(viewerParameter string) string {
	return `
		id, type, caption, like_count, comment_count, created_at,
		(SELECT summary FROM user_summaries WHERE id = author_id) AS author,
		coalesce((
			SELECT images FROM content_images
			WHERE type = 'photo' AND content_type = 'feedItem' AND content_id = feed_items.id
		), '[]') AS images,
		coalesce((SELECT true FROM likes WHERE feed_item_id = feed_items.id AND user_id = ` + viewerParameter + `), false) AS is_liked,
		(
			SELECT json_build_object(
				'topicId', topics.id,
				'topicTitle', title,
				'replySequence', sequence,
				'excerpt', left(coalesce(replies.body, topics.body), 200))
			FROM topics LEFT JOIN replies ON replies.id = feed_items.reply_id
			WHERE topics.id = feed_items.topic_id
		) AS forum_activity`
}

// authorItems selects the visible items of author.id after the cursor, newest first. It reads only
// feed_items_timeline_index. Activity in a blocked user's topic is hidden.
const authorItems = `
	SELECT id, created_at, position FROM feed_items
	WHERE author_id = author.id AND NOT removed AND (created_at, position) < ($1, $2)
		AND coalesce(topic_author_id, author_id) NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $4)
	ORDER BY created_at DESC, position DESC`

// pageItems loads the rows that the query's page selects, by primary key.
var pageItems = `
	SELECT ` + buildItemColumns("$4") + `, created_at, position
	FROM feed_items WHERE id = ANY (ARRAY(SELECT id FROM page))
	ORDER BY created_at DESC, position DESC`

// feedQuery costs one index lookup per friend, however many items exist: the newest $3 items can only
// come from the $3 friends whose latest item is newest, so only those friends' items are merged.
var feedQuery = `
	WITH latest_authors AS (
		SELECT author.id
		FROM (SELECT friend_id AS id FROM friend_pairs WHERE user_id = $4) AS author,
			LATERAL (` + authorItems + ` LIMIT 1) AS latest
		WHERE author.id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $4)
		ORDER BY latest.created_at DESC, latest.position DESC LIMIT $3
	), page AS (
		SELECT item.* FROM latest_authors AS author, LATERAL (` + authorItems + ` LIMIT $3) AS item
		UNION ALL (
			SELECT id, created_at, position FROM feed_items
			WHERE author_id = $4 AND type = 'photo' AND NOT removed AND (created_at, position) < ($1, $2)
			ORDER BY created_at DESC, position DESC LIMIT $3
		)
		ORDER BY created_at DESC, position DESC LIMIT $3
	)` + pageItems

// timelineQuery takes the author as $5.
var timelineQuery = `
	WITH page AS (
		SELECT item.id FROM (SELECT $5::uuid AS id) AS author, LATERAL (` + authorItems + ` LIMIT $3) AS item
	)` + pageItems
