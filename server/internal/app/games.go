package app

type gamesHandler struct{}

func (a *App) buildGames() *gamesHandler {
	return &gamesHandler{}
}
