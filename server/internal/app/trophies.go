package app

type trophiesHandler struct{}

func (a *App) buildTrophies() *trophiesHandler {
	return &trophiesHandler{}
}
