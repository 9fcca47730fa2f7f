// Package blocking owns the blocks table. Every feature applies blocks through the blocked_pairs
// view; this package ends what two users share when one blocks the other.
package blocking

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/friends"
	"floodlight/internal/games"
	"floodlight/internal/notifications"
	"floodlight/internal/pagination"
	"floodlight/internal/realtime"
	"floodlight/internal/rooms"
	"floodlight/internal/users"
)

// separationSteps run when a block is created.
var separationSteps = []func(ctx context.Context, tx *database.Tx, blockerID, blockedID uuid.UUID) error{
	rooms.SeparateUsers,
	games.ApplyBlock,
	friends.EndFriendship,
	// The steps above can create notifications.
	notifications.DeleteBetweenUsers,
}

// Service implements blocking and unblocking.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// RegisterEvents registers the loader of block.changed.
func (s *Service) RegisterEvents(hub *realtime.Hub) {
	realtime.HandleEvent(hub, string(api.BlockChangedEventTypeBlockChanged), s.loadChangedEvent)
}

// BlockUser also succeeds if blockedID has blocked blockerID: a refusal would reveal that block.
func (s *Service) BlockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if blockerID == blockedID {
		return apierror.InvalidField("userId", "must not be the caller's id")
	}
	return database.RunTransaction(ctx, s.db, func(tx *database.Tx) error {
		if err := users.LockUsers(ctx, tx, blockerID, blockedID); err != nil {
			return err
		}
		if err := insertBlock(ctx, tx, blockerID, blockedID); err != nil {
			return err
		}
		for _, step := range separationSteps {
			if err := step(ctx, tx, blockerID, blockedID); err != nil {
				return err
			}
		}
		announceChange(tx, blockerID, blockedID)
		return nil
	})
}

// UnblockUser lifts the caller's own block, if there is one.
func (s *Service) UnblockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	return users.RunAsUser(ctx, s.db, blockerID, func(tx *database.Tx) error {
		result, err := tx.Exec(ctx, `DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2`, blockerID, blockedID)
		if result.RowsAffected() > 0 {
			announceChange(tx, blockerID, blockedID)
		}
		return err
	})
}

// ListBlockedUsers leaves out deleted users. Their blocks stay, to keep their posts hidden.
func (s *Service) ListBlockedUsers(ctx context.Context, blockerID uuid.UUID, request pagination.Request) (pagination.Page[api.BlockedUser], error) {
	return pagination.QueryNewestFirst[api.BlockedUser](ctx, s.db, request, `
		SELECT (SELECT summary FROM user_summaries WHERE id = blocked_id) AS "user", created_at, created_at AS sort_time, position
		FROM blocks
		WHERE (created_at, position) < ($1, $2) AND blocker_id = $4
			AND (SELECT status FROM users WHERE id = blocked_id) <> 'deleted'
		ORDER BY sort_time DESC, position DESC LIMIT $3`, blockerID)
}

func (s *Service) loadChangedEvent(ctx context.Context, blockerID, blockedID uuid.UUID) (*api.BlockChangedEvent, error) {
	isBlocked, err := database.QueryValue[bool](ctx, s.db,
		`SELECT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $2)`, blockerID, blockedID)
	return &api.BlockChangedEvent{Type: api.BlockChangedEventTypeBlockChanged, UserID: blockedID, IsBlocked: isBlocked}, err
}

func insertBlock(ctx context.Context, tx *database.Tx, blockerID, blockedID uuid.UUID) error {
	hasProfile, err := database.QueryValue[bool](ctx, tx,
		`SELECT EXISTS (SELECT FROM users WHERE id = $1 AND username IS NOT NULL)`, blockedID)
	if err != nil {
		return err
	}
	if !hasProfile {
		return apierror.NotFound("user")
	}
	_, err = tx.Exec(ctx, `INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
		blockerID, blockedID, tx.Now)
	return err
}

func announceChange(tx *database.Tx, blockerID, blockedID uuid.UUID) {
	tx.AppendEvent(blockerID, string(api.BlockChangedEventTypeBlockChanged), blockedID)
	realtime.NotifyAccessChanged(tx, blockerID)
	realtime.NotifyAccessChanged(tx, blockedID)
}
