package app

type moderationHandler struct{}

func (a *App) buildModeration() *moderationHandler {
	return &moderationHandler{}
}
