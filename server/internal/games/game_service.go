package games

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/notifications"
	"floodlight/internal/realtime"
	"floodlight/internal/users"
)

// Service implements the game operations.
type Service struct {
	db    *database.DB
	clock clockwork.Clock
	// duePasses carries the ids of games whose forced pass is due to RunPassTimers.
	duePasses chan uuid.UUID
}

// NewService returns a Service. The caller runs RunPassTimers.
func NewService(db *database.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock, duePasses: make(chan uuid.UUID, maxDuePassCount)}
}

// RegisterEvents registers the loaders of game.changed and gameQueue.changed.
func (s *Service) RegisterEvents(hub *realtime.Hub) {
	realtime.HandleEvent(hub, string(api.GameChangedEventTypeGameChanged), s.loadGameEvent)
	realtime.HandleEvent(hub, string(api.GameQueueChangedEventTypeGameQueueChanged), s.loadQueueEvent)
}

func (s *Service) loadGameEvent(ctx context.Context, viewerID, gameID uuid.UUID) (*api.GameChangedEvent, error) {
	event := &api.GameChangedEvent{Type: api.GameChangedEventTypeGameChanged, GameID: gameID}
	view, err := findGame(ctx, s.db, isVisibleGame, viewerID, gameID)
	if view != nil {
		event.Game = new(view.describe(viewerID))
	}
	return event, err
}

// GetGame returns one of the viewer's games.
func (s *Service) GetGame(ctx context.Context, viewerID, gameID uuid.UUID) (api.Game, error) {
	view, err := getGame(ctx, s.db, isVisibleGame, viewerID, gameID)
	if err != nil {
		return api.Game{}, err
	}
	return view.describe(viewerID), nil
}

// GetLobby returns the viewer's queue entry, challenges, active games and latest results.
func (s *Service) GetLobby(ctx context.Context, viewerID uuid.UUID) (api.GameLobby, error) {
	now := s.db.Now()
	entry, err := loadQueueEntry(ctx, s.db, viewerID)
	if err != nil {
		return api.GameLobby{}, err
	}
	views, err := listLobbyGames(ctx, s.db, viewerID)

	lobby := api.GameLobby{
		QueueEntry: entry.describe(now).Entry,
		Challenges: []api.Game{}, ActiveGames: []api.Game{}, RecentResults: []api.Game{},
	}
	for _, view := range views {
		switch summary := view.summarize(viewerID); {
		case view.EndedAt != nil:
			lobby.RecentResults = append(lobby.RecentResults, summary)
		case view.State == api.GameStateActive:
			lobby.ActiveGames = append(lobby.ActiveGames, summary)
		case !view.isOverdue(now):
			lobby.Challenges = append(lobby.Challenges, summary)
		}
	}
	return lobby, err
}

// PlayMove plays the actor's turn.
func (s *Service) PlayMove(ctx context.Context, actorID, gameID uuid.UUID, move api.GameMoveRequest) (api.Game, error) {
	return s.runCommand(ctx, command{actorID, gameID, api.GameStateActive, move.Version}, func(tx *database.Tx, g *game, seat int) error {
		isFirstTurn := !g.HasHadTurn[seat]
		if err := g.playMove(seat, move, tx.Now); err != nil || !isFirstTurn {
			return err
		}
		return notifications.MarkTargetRead(ctx, tx, actorID, gameID)
	})
}

// Resign ends an active game.
func (s *Service) Resign(ctx context.Context, actorID, gameID uuid.UUID, version int) (api.Game, error) {
	return s.runCommand(ctx, command{actorID, gameID, api.GameStateActive, version}, func(tx *database.Tx, g *game, seat int) error {
		g.resign(seat, tx.Now)
		return nil
	})
}

// command names a player, a game, and the state and version in which the player acts on it.
type command struct {
	actorID, gameID uuid.UUID
	state           api.GameState
	version         int
}

// runCommand applies change to the locked game and saves it. A command that arrives after the deadline
// applies the deadline instead, and is refused.
func (s *Service) runCommand(ctx context.Context, c command, change func(tx *database.Tx, g *game, seat int) error) (api.Game, error) {
	var view *gameView
	var isLate bool
	err := users.RunAsUser(ctx, s.db, c.actorID, func(tx *database.Tx) (err error) {
		if view, err = getGame(ctx, tx, isVisibleGame+lockGames, c.actorID, c.gameID); err != nil {
			return err
		}
		if err := view.checkVersion(c.state, c.version); err != nil {
			return err
		}
		if isLate = view.isOverdue(tx.Now); isLate {
			view.applyDeadline(tx.Now)
		} else if err := change(tx, view.game, view.getSeat(c.actorID)); err != nil {
			return err
		}
		return saveGame(ctx, tx, view.game)
	})
	if err != nil {
		return api.Game{}, err
	}

	s.scheduleForcedPass(view.game)
	if isLate {
		return api.Game{}, apierror.Conflict(api.ErrorCodeGameChanged, "the deadline has passed")
	}
	return view.describe(c.actorID), nil
}
