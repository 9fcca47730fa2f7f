package app

type profilesHandler struct{}

func (a *App) buildProfiles() *profilesHandler {
	return &profilesHandler{}
}
