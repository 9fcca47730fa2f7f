// Package forum implements categories, topics, replies, polls, upvotes and highlights.
//
// A topic's row lock guards its counters, its poll and the sequence numbers of its replies. A post's
// row lock guards its upvotes and points. In every query that has a viewer, the viewer's id is $1,
// unless the query is paged.
package forum

import "floodlight/internal/database"

// hiddenUserIDs selects the users whom a block hides from the viewer $1.
const hiddenUserIDs = `(SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $1)`

// Service implements the forum's rules.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
