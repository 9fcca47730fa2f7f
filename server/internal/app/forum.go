package app

import "floodlight/internal/forum"

type forumHandler = forum.Handler

func (a *App) buildForum() *forumHandler {
	return forum.NewHandler(forum.NewService(a.DB))
}
