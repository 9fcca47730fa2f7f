package app

import "floodlight/internal/trophies"

type trophiesHandler = trophies.Handler

func (a *App) buildTrophies() *trophiesHandler {
	return trophies.NewHandler(a.DB)
}
