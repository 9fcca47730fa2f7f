package games

import (
	cryptorand "crypto/rand"
	"encoding/binary"
	"encoding/json"
	"fmt"
	"math/rand/v2"

	"floodlight/internal/api"
	"floodlight/internal/games/backgammon"
	"floodlight/internal/games/fourinarow"
	"floodlight/internal/games/shootout"
)

// board adapts one rule package to the turn, clock and result logic that all games share. It is
// stored as JSON.
type board interface {
	// listSeatsToMove returns the seats that the turn waits for. None means a forced pass.
	listSeatsToMove() []int
	// playMove applies the move of a seat that is to move. An error means that it is illegal.
	playMove(seat int, move api.GameMoveRequest) error
	// skipTurn ends the turn without the missing moves.
	skipTurn()
	// describe returns what seat may see. A game that is not active has no legal moves.
	describe(seat int, isActive bool) api.GameBoard
	GetResult() (winnerSeat *int, isOver bool)
}

// gameKind is what differs between the game types.
type gameKind struct {
	// name is the game's name in notifications.
	name string
	// createBoard returns the board of a new game.
	createBoard func() board
	decodeBoard func(encoded []byte) (board, error)
}

var gameKinds = map[api.GameType]gameKind{
	api.GameTypeBackgammon: {
		name:        "backgammon",
		createBoard: func() board { return backgammonBoard{new(backgammon.NewGame(secureRandom))} },
		decodeBoard: decodeBoard[backgammonBoard],
	},
	api.GameTypePenaltyShootout: {
		name:        "penalties",
		createBoard: func() board { return shootoutBoard{new(shootout.NewGame(secureRandom))} },
		decodeBoard: decodeBoard[shootoutBoard],
	},
	api.GameTypeFourInARow: {
		name:        "four in a row",
		createBoard: func() board { return fourInARowBoard{new(fourinarow.NewGame(secureRandom))} },
		decodeBoard: decodeBoard[fourInARowBoard],
	},
}

func decodeBoard[Board board](encoded []byte) (board, error) {
	var decoded Board
	if err := json.Unmarshal(encoded, &decoded); err != nil {
		return nil, fmt.Errorf("decode a %T: %w", decoded, err)
	}
	return decoded, nil
}

// secureRandom is safe for concurrent use, because its source has no state.
var secureRandom = rand.New(cryptoSource{})

type cryptoSource struct{}

func (cryptoSource) Uint64() uint64 {
	var value [8]byte
	_, _ = cryptorand.Read(value[:]) // It never returns an error.
	return binary.LittleEndian.Uint64(value[:])
}
