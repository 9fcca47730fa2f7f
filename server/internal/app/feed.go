package app

type feedHandler struct{}

func (a *App) buildFeed() *feedHandler {
	return &feedHandler{}
}
