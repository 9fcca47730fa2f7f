package app

import "floodlight/internal/forum"

type forumHandler = forum.Handler

func (a *App) buildForum() *forumHandler {
	a.addBackgroundTask(forum.NewTopicChannel(a.DB, a.hub, a.bus).Run)
	return forum.NewHandler(forum.NewService(a.DB))
}
