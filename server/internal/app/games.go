package app

import "floodlight/internal/games"

type gamesHandler = games.Handler

func (a *App) buildGames() *gamesHandler {
	service := games.NewService(a.DB, a.dependencies.Clock)
	service.RegisterEvents(a.hub)
	service.RegisterJobs(a.jobs)
	a.addBackgroundTask(service.RunPassTimers)
	return games.NewHandler(service)
}
