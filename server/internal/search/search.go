// Package search finds topics and replies with PostgreSQL's text search.
package search

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
)

const (
	excerptLength = 200
	// An excerpt starts excerptLead characters before a match that lies beyond maxUncutPosition.
	maxUncutPosition = 90
	excerptLead      = 40
)

// The two sources of matches. PostgreSQL estimates the frequency of a prefix too poorly to choose
// between them, and the wrong choice reads a million rows.
const (
	isMatch = `words @@ (SELECT to_search_query($5))`
	// recentMatches suits a common word: it reads the newest posts, up to a bound.
	recentMatches = `
		SELECT * FROM (
			SELECT * FROM search_documents WHERE is_topic = $6 AND (created_at, position) < ($1, $2)
			ORDER BY created_at DESC, position DESC LIMIT 2000
		) AS recent WHERE ` + isMatch
	// allMatches suits a rare word: it reads every match from the word index. OFFSET 0 keeps the
	// planner from choosing the time index.
	allMatches = `
		SELECT * FROM (SELECT * FROM search_documents WHERE ` + isMatch + ` OFFSET 0) AS indexed
		WHERE is_topic = $6 AND (created_at, position) < ($1, $2)
		ORDER BY created_at DESC, position DESC OFFSET 0`
)

func searchPosts(ctx context.Context, q database.Querier, viewerID uuid.UUID, parameters api.SearchPostsParams) (api.PostSearchPage, error) {
	page, err := queryMatches(ctx, q, recentMatches, viewerID, parameters)
	if err != nil || page.NextCursor != nil {
		return page, err
	}
	return queryMatches(ctx, q, allMatches, viewerID, parameters)
}

func queryMatches(ctx context.Context, q database.Querier, source string, viewerID uuid.UUID, parameters api.SearchPostsParams) (api.PostSearchPage, error) {
	request := pagination.Request{Cursor: parameters.Cursor, Limit: parameters.Limit}
	firstWord, _, _ := strings.Cut(parameters.Query, " ")
	page, err := pagination.QueryNewestFirst[api.PostSearchResult](ctx, q, request, `
		WITH hidden AS (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $4)
		SELECT matches.topic_id, topics.title AS topic_title, matches.sequence, topics.reply_count, matches.created_at,
			(SELECT summary FROM user_summaries WHERE id = matches.author_id) AS author,
			CASE WHEN excerpt.start > 1 THEN '…' || regexp_replace(excerpt.text, '^\S{0,20}\s+', '') ELSE excerpt.text END AS excerpt,
			matches.created_at, matches.position
		FROM (
			SELECT topic_id, sequence, author_id, created_at, position FROM (`+source+`) AS source
			WHERE author_id NOT IN (SELECT hidden_id FROM hidden)
				AND (SELECT author_id FROM topics WHERE id = topic_id) NOT IN (SELECT hidden_id FROM hidden)
			ORDER BY created_at DESC, position DESC LIMIT $3
		) AS matches
		JOIN topics ON topics.id = matches.topic_id
		LEFT JOIN replies ON replies.topic_id = matches.topic_id AND replies.sequence = matches.sequence,
		LATERAL (
			SELECT start, substr(body, start, $9) AS text
			FROM coalesce(replies.body, topics.body) AS body,
				strpos(fold_text(body), fold_text($7)) AS match_position,
				LATERAL (SELECT CASE WHEN match_position > $10 THEN match_position - $8 ELSE 1 END) AS cut (start)
		) AS excerpt
		ORDER BY matches.created_at DESC, matches.position DESC`,
		viewerID, parameters.Query, parameters.PostType == api.PostTypeTopic, firstWord, excerptLead, excerptLength, maxUncutPosition)
	return api.PostSearchPage(page), err
}
