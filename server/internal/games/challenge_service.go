package games

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/users"
)

// CreateChallenge challenges the opponent, unless the two already have an open game of the type.
func (s *Service) CreateChallenge(ctx context.Context, actorID uuid.UUID, request api.CreateGameChallengeRequest) (api.Game, error) {
	if request.OpponentID == actorID {
		return api.Game{}, apierror.InvalidField("opponentId", "must be another user")
	}
	var gameID uuid.UUID
	err := users.RunWithVisibleUser(ctx, s.db, actorID, request.OpponentID, func(tx *database.Tx) (err error) {
		gameID, err = openChallenge(ctx, tx, actorID, request)
		return err
	})
	if err != nil {
		return api.Game{}, err
	}
	return s.GetGame(ctx, actorID, gameID)
}

func openChallenge(ctx context.Context, tx *database.Tx, actorID uuid.UUID, request api.CreateGameChallengeRequest) (uuid.UUID, error) {
	repeated, err := findGame(ctx, tx, `id = $1 AND first_player_id = $2`, request.ID, actorID)
	if err != nil || repeated != nil {
		return request.ID, err
	}

	existing, err := findGame(ctx, tx, isPlayedBetween+` AND `+isOpen+` AND type = $3 AND (state = 'active' OR deadline > $4)`+lockGames,
		actorID, request.OpponentID, request.Type, tx.Now)
	if err != nil {
		return uuid.Nil, err
	}
	if existing != nil {
		return existing.ID, acceptCrossedChallenge(ctx, tx, existing.game, actorID)
	}

	if err := checkChallengeAllowed(ctx, tx, actorID, request); err != nil {
		return uuid.Nil, err
	}
	challenge := newChallenge(request.ID, request.Type, [2]uuid.UUID{actorID, request.OpponentID}, tx.Now)
	challenge.RematchOfID = request.RematchOfID
	if err := insertGame(ctx, tx, challenge); err != nil {
		return uuid.Nil, err
	}
	notifyPlayer(tx, challenge, challengedSeat, api.NotificationTypeGameChallenge)
	return challenge.ID, nil
}

// acceptCrossedChallenge starts g if it is a challenge to the actor, as when both ask for a rematch.
func acceptCrossedChallenge(ctx context.Context, tx *database.Tx, g *game, actorID uuid.UUID) error {
	if g.State != api.GameStateWaiting || g.getSeat(actorID) != challengedSeat {
		return nil
	}
	if err := startChallenge(ctx, tx, g); err != nil {
		return err
	}
	return saveGame(ctx, tx, g)
}

// checkChallengeAllowed admits a friend, and a former opponent until they decline the rematch.
func checkChallengeAllowed(ctx context.Context, tx *database.Tx, actorID uuid.UUID, request api.CreateGameChallengeRequest) error {
	var isFriend, isRematch, isRematchDeclined bool
	err := tx.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM friend_pairs WHERE user_id = $1 AND friend_id = $2),
			EXISTS (SELECT FROM games WHERE id = $3 AND ended_at IS NOT NULL AND board IS NOT NULL AND `+isPlayedBetween+`),
			EXISTS (SELECT FROM games WHERE rematch_of_id = $3 AND first_player_id = $1 AND end_reason = 'declined')`,
		actorID, request.OpponentID, request.RematchOfID).Scan(&isFriend, &isRematch, &isRematchDeclined)
	switch {
	case err != nil:
		return fmt.Errorf("check a challenge to user %s: %w", request.OpponentID, err)
	case request.RematchOfID != nil && !isRematch:
		return apierror.NotFound("the ended game that rematchOfId names")
	case isFriend:
		return nil
	case !isRematch:
		return apierror.New(http.StatusForbidden, api.ErrorCodeOpponentNotFriend, "opponentId must be a friend")
	case isRematchDeclined:
		return apierror.Conflict(api.ErrorCodeRematchDeclined, "the opponent has declined this rematch")
	}
	return nil
}

// AcceptChallenge starts the game.
func (s *Service) AcceptChallenge(ctx context.Context, actorID, gameID uuid.UUID, version int) (api.Game, error) {
	return s.runCommand(ctx, command{actorID, gameID, api.GameStateWaiting, version}, func(tx *database.Tx, g *game, seat int) error {
		if seat != challengedSeat {
			return apierror.Forbidden("only the challenged user can accept")
		}
		return startChallenge(ctx, tx, g)
	})
}

// DeclineChallenge ends a challenge to the actor.
func (s *Service) DeclineChallenge(ctx context.Context, actorID, gameID uuid.UUID, version int) (api.Game, error) {
	return s.runCommand(ctx, command{actorID, gameID, api.GameStateWaiting, version}, func(tx *database.Tx, g *game, seat int) error {
		if seat != challengedSeat {
			return apierror.Forbidden("only the challenged user can decline")
		}
		g.abandon(api.GameEndReasonDeclined, tx.Now)
		return nil
	})
}

// CancelChallenge ends the actor's own challenge.
func (s *Service) CancelChallenge(ctx context.Context, actorID, gameID uuid.UUID, version int) (api.Game, error) {
	return s.runCommand(ctx, command{actorID, gameID, api.GameStateWaiting, version}, func(tx *database.Tx, g *game, seat int) error {
		if seat != challengerSeat {
			return apierror.Forbidden("only the challenger can cancel")
		}
		g.abandon(api.GameEndReasonCancelled, tx.Now)
		return nil
	})
}

func startChallenge(ctx context.Context, tx *database.Tx, g *game) error {
	g.start(tx.Now)
	if err := withdrawNotifications(ctx, tx, g); err != nil {
		return err
	}
	notifyPlayer(tx, g, challengerSeat, api.NotificationTypeGameStarted)
	return nil
}
