// Package forum implements categories, topics, replies, polls, upvotes and highlights.
//
// A topic's row lock guards its counters, its poll and the sequence numbers of its replies. A post's
// row lock guards its upvotes and points.
package forum

import "floodlight/internal/database"

// Service implements the forum's rules.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
