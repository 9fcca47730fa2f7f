package games

import (
	"context"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/users"
)

// queueTimeout keeps a user who closed the app long ago from being paired.
const queueTimeout = 10 * time.Minute

// JoinQueue starts a game with the user who has waited longest, or makes the actor wait.
func (s *Service) JoinQueue(ctx context.Context, actorID uuid.UUID, request api.JoinGameQueueRequest) (api.GameQueueStatus, error) {
	var entry queueEntry
	err := users.RunAsUser(ctx, s.db, actorID, func(tx *database.Tx) (err error) {
		if err := lockQueue(ctx, tx); err != nil {
			return err
		}
		if entry, err = loadQueueEntry(ctx, tx, actorID); err != nil || entry.RequestID == request.ID {
			return err
		}

		entry = queueEntry{RequestID: request.ID, Type: request.Type, JoinedAt: tx.Now}
		if entry.GameID, err = pairWithWaitingUser(ctx, tx, actorID, request.Type); err != nil {
			return err
		}
		if entry.GameID == nil {
			entry.ExpiresAt = new(tx.Now.Add(queueTimeout))
		}
		return saveQueueEntry(ctx, tx, actorID, entry)
	})
	return entry.describe(s.db.Now()), err
}

// pairWithWaitingUser returns the id of the new game, or nil if nobody suitable waits.
func pairWithWaitingUser(ctx context.Context, tx *database.Tx, actorID uuid.UUID, gameType api.GameType) (*uuid.UUID, error) {
	waitingID, err := lockLongestWaiting(ctx, tx, actorID, gameType)
	if waitingID == nil {
		return nil, err
	}
	g := newChallenge(uuid.New(), gameType, [2]uuid.UUID{*waitingID, actorID}, tx.Now)
	g.start(tx.Now)
	if err := insertGame(ctx, tx, g); err != nil {
		return nil, err
	}
	if err := endWait(ctx, tx, *waitingID, &g.ID); err != nil {
		return nil, err
	}
	notifyPlayer(tx, g, g.getSeat(*waitingID), api.NotificationTypeGameStarted)
	return &g.ID, nil
}

// LeaveQueue ends the actor's wait, if any.
func (s *Service) LeaveQueue(ctx context.Context, actorID uuid.UUID) error {
	return users.RunAsUser(ctx, s.db, actorID, func(tx *database.Tx) error { return endWait(ctx, tx, actorID, nil) })
}

func (s *Service) expireQueueEntry(ctx context.Context, userID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *database.Tx) error {
		result, err := tx.Exec(ctx,
			`UPDATE game_queue_entries SET expires_at = NULL WHERE user_id = $1 AND expires_at <= $2`, userID, tx.Now)
		if result.RowsAffected() > 0 {
			announceQueueEntry(tx, userID)
		}
		return err
	})
}

func (s *Service) loadQueueEvent(ctx context.Context, viewerID, _ uuid.UUID) (*api.GameQueueChangedEvent, error) {
	entry, err := loadQueueEntry(ctx, s.db, viewerID)
	return &api.GameQueueChangedEvent{Type: api.GameQueueChangedEventTypeGameQueueChanged, Status: entry.describe(s.db.Now())}, err
}
