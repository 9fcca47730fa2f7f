package app

import "floodlight/internal/leaderboard"

type leaderboardHandler = leaderboard.Handler

func (a *App) buildLeaderboard() *leaderboardHandler {
	service := leaderboard.NewService(a.DB, a.config.LeaderboardTimeZone)
	service.RegisterJobs(a.jobs)
	return leaderboard.NewHandler(service)
}
