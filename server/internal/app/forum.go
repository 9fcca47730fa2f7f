package app

type forumHandler struct{}

func (a *App) buildForum() *forumHandler {
	return &forumHandler{}
}
