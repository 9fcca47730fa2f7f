// Package moderation takes members' reports and carries out moderators' decisions.
//
// A report and a decision both lock the author of their target, which orders them against each other
// and against the author's edits.
package moderation

import "floodlight/internal/database"

// Service implements reporting, the moderation queue and suspensions.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
