package demo

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"floodlight/dev/apiclient"
	"floodlight/internal/api"
)

// seedGames plays a few games to their end. An open game would time out within minutes.
func seedGames(c *community) {
	c.setAge(6 * day)
	c.playFourInARow("sam_r", "maya_o", "3324450")
	c.setAge(2 * day)
	c.playShootout("leo_b", "tom_v")
	c.playShootout("noor_h", "maya_o")
	c.setAge(26 * time.Hour)
	c.playBackgammon("maya_o", "leo_b")
	c.setAge(5 * time.Hour)
	c.playShootout("maya_o", "tom_v")
}

// player is a member in one game.
type player struct {
	*member
	gamePath string
}

func (p player) getGame() api.Game {
	return decodeBody[api.Game](p.sendRequest(http.MethodGet, p.gamePath, nil))
}

func (p player) sendMove(move api.GameMoveRequest) {
	move.Version = p.getGame().Version
	p.sendRequest(http.MethodPost, p.gamePath+"/moves", move)
}

func (p player) sendCommand(command string) {
	p.sendRequest(http.MethodPost, p.gamePath+"/"+command, api.GameCommand{Version: p.getGame().Version})
}

func (c *community) startGame(gameType api.GameType, winnerName, loserName string) (winner, loser player) {
	id := uuid.New()
	winner, loser = player{c.members[winnerName], "/games/" + id.String()}, player{c.members[loserName], "/games/" + id.String()}
	winner.sendRequest(http.MethodPost, "/games", api.CreateGameChallengeRequest{ID: id, Type: gameType, OpponentID: loser.ID})
	loser.sendCommand("accept")
	return winner, loser
}

func findPlayerToMove(first, second player) player {
	if first.getGame().Viewer.IsToMove {
		return first
	}
	return second
}

// playFourInARow drops one disc per digit of columns, and then the loser resigns.
func (c *community) playFourInARow(winnerName, loserName, columns string) {
	winner, loser := c.startGame(api.GameTypeFourInARow, winnerName, loserName)
	for _, digit := range columns {
		findPlayerToMove(winner, loser).sendMove(api.GameMoveRequest{Column: new(int(digit - '0'))})
	}
	loser.sendCommand("resign")
}

// playBackgammon plays one turn each, and then the loser resigns. An opening play hits no checker,
// so the second player cannot be forced to pass.
func (c *community) playBackgammon(winnerName, loserName string) {
	winner, loser := c.startGame(api.GameTypeBackgammon, winnerName, loserName)
	for range 2 {
		mover := findPlayerToMove(winner, loser)
		mover.sendMove(apiclient.ChooseFirstBackgammonPlay(mover.getGame()))
	}
	loser.sendCommand("resign")
}

// playShootout lets the winner score and save every kick.
func (c *community) playShootout(winnerName, loserName string) {
	winner, loser := c.startGame(api.GameTypePenaltyShootout, winnerName, loserName)
	for game := winner.getGame(); game.Result == nil; game = winner.getGame() {
		direction := api.ShootoutDirectionLeft
		if game.Board.PenaltyShootout.IsViewerShooter {
			direction = api.ShootoutDirectionRight
		}
		winner.sendMove(api.GameMoveRequest{Direction: &direction})
		loser.sendMove(api.GameMoveRequest{Direction: new(api.ShootoutDirectionLeft)})
	}
}
