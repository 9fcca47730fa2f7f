package consistency

// check is a query that selects an id, the stored value and the expected value. It can read the
// current time from the table "parameters".
type check struct {
	name  string
	query string
}

// The queries restate the product's rules, and so use none of the server's constants or views.
var checks = []check{
	{"user_points.points", `
		SELECT user_id, points, (SELECT coalesce(sum(amount), 0) FROM point_entries WHERE user_id = totals.user_id)
		FROM user_points AS totals`},
	{"user_points.rank_tier", `
		SELECT user_id, rank_tier, least(16, 1 + floor(sqrt(points / 50))) FROM user_points`},
	{"the forum points in point_entries", `
		SELECT user_id, sum(recorded), sum(earned) FROM (
			SELECT user_id, amount, 0 FROM point_entries WHERE source_type IN ('topic', 'reply')
			UNION ALL SELECT author_id, 0, 10 + 2 * upvotes FROM topics WHERE NOT removed
			UNION ALL SELECT author_id, 0, 5 + 2 * upvotes FROM replies WHERE NOT removed
		) AS amounts (user_id, recorded, earned) GROUP BY user_id`},
	{"categories.topic_count", `
		SELECT id, topic_count, (SELECT count(*) FROM topics WHERE category_id = categories.id AND NOT removed)
		FROM categories`},
	{"topics.reply_count", `
		SELECT id, reply_count, (SELECT count(*) FROM replies WHERE topic_id = topics.id AND NOT removed) FROM topics`},
	{"topics.last_sequence", `
		SELECT id, last_sequence, (SELECT count(*) FROM replies WHERE topic_id = topics.id) FROM topics`},
	{"topics.upvotes", `
		SELECT id, upvotes, (SELECT count(*) FROM upvotes WHERE post_type = 'topic' AND post_id = topics.id) FROM topics`},
	{"replies.upvotes", `
		SELECT id, upvotes, (SELECT count(*) FROM upvotes WHERE post_type = 'reply' AND post_id = replies.id) FROM replies`},
	{"posting_counters.post_count", `
		SELECT (user_id, post_type), sum(stored), sum(counted) FROM (
			SELECT user_id, post_type, post_count, 0 FROM posting_counters
			UNION ALL SELECT author_id, 'topic', 0, 1 FROM topics WHERE NOT removed
			UNION ALL SELECT author_id, 'reply', 0, 1 FROM replies WHERE NOT removed
		) AS counts (user_id, post_type, stored, counted)
		JOIN users ON users.id = user_id AND status <> 'deleted'
		GROUP BY user_id, post_type`},
	{"polls.voter_count", `
		SELECT id, voter_count, (SELECT count(*) FROM poll_votes WHERE poll_id = polls.id) FROM polls`},
	{"poll_options.vote_count", `
		SELECT id, vote_count, (SELECT count(*) FROM poll_votes WHERE poll_id = options.poll_id AND options.id = ANY(option_ids))
		FROM poll_options AS options`},
	{"feed_items.like_count", `
		SELECT id, like_count, (SELECT count(*) FROM likes WHERE feed_item_id = feed_items.id) FROM feed_items`},
	{"feed_items.comment_count", `
		SELECT id, comment_count, (SELECT count(*) FROM comments WHERE feed_item_id = feed_items.id AND NOT removed)
		FROM feed_items`},
	{"conversation_members.unread_count", `
		SELECT (user_id, peer_id), unread_count, (
			SELECT count(*) FROM messages
			WHERE conversation_id = members.conversation_id AND sender_id = peer_id
				AND sequence_number > read_sequence_number AND deleted_at IS NULL)
		FROM conversation_members AS members`},
	{"rooms.participant_count", `
		SELECT id, participant_count, (SELECT count(*) FROM room_participants WHERE room_id = rooms.id AND is_present)
		FROM rooms`},
	{"rooms.speaker_count", `
		SELECT id, speaker_count, (SELECT count(speaker_slot) FROM room_participants WHERE room_id = rooms.id AND is_present)
		FROM rooms`},
	{"gift_codes.used_count", `
		SELECT id, used_count, (SELECT count(*) FROM gift_code_redemptions WHERE gift_code_id = gift_codes.id)
		FROM gift_codes`},
	{"popularity_histogram.user_count", `
		SELECT (week, score), sum(stored), sum(counted) FROM (
			SELECT week, score, user_count, 0 FROM popularity_histogram
			UNION ALL SELECT week, score, 0, 1 FROM popularity_scores WHERE score > 0
		) AS counts (week, score, stored, counted) GROUP BY week, score`},
	{"popularity_scores (upvotes, likes, friends, score)", popularityQuery},
}

const popularityQuery = `
	WITH periods AS (
		SELECT '-infinity'::date AS week, '-infinity'::timestamptz AS starts_at
		UNION ALL
		SELECT date_trunc('week', now AT TIME ZONE time_zone)::date, date_trunc('week', now, time_zone)
		FROM parameters, leaderboard_settings
	), eligible AS (
		SELECT id FROM users, parameters WHERE status = 'active' OR suspended_until <= now
	), credits (recipient_id, giver_id, given_at, upvotes, likes, friends) AS (
		SELECT recipient_id, user_id, created_at, 1, 0, 0 FROM upvotes
		UNION ALL
		SELECT author_id, user_id, likes.created_at, 0, 1, 0
		FROM likes JOIN feed_items ON id = feed_item_id WHERE NOT removed AND author_id <> user_id
		UNION ALL SELECT user_a, user_b, updated_at, 0, 0, 1 FROM friendships WHERE status = 'accepted'
		UNION ALL SELECT user_b, user_a, updated_at, 0, 0, 1 FROM friendships WHERE status = 'accepted'
	), counted AS (
		SELECT recipient_id AS user_id, week,
			ARRAY[sum(upvotes), sum(likes), sum(friends), sum(upvotes + likes + 3 * friends)]::integer[] AS counts
		FROM credits JOIN periods ON given_at >= starts_at
		WHERE recipient_id IN (TABLE eligible) AND giver_id IN (TABLE eligible)
		GROUP BY recipient_id, week
	), stored AS (
		SELECT user_id, week, ARRAY[upvote_count, like_count, friend_count, score] AS counts
		FROM popularity_scores JOIN periods USING (week)
	)
	SELECT (user_id, week), coalesce(stored.counts, '{0,0,0,0}'), coalesce(counted.counts, '{0,0,0,0}')
	FROM stored FULL JOIN counted USING (user_id, week)`
