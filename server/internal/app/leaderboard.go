package app

type leaderboardHandler struct{}

func (a *App) buildLeaderboard() *leaderboardHandler {
	return &leaderboardHandler{}
}
