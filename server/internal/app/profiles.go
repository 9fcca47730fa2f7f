package app

import "floodlight/internal/profiles"

type profilesHandler = profiles.Handler

func (a *App) buildProfiles() *profilesHandler {
	return profiles.NewHandler(profiles.NewService(a.DB))
}
