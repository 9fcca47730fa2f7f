package app

import "floodlight/internal/feed"

type feedHandler = feed.Handler

func (a *App) buildFeed() *feedHandler {
	return feed.NewHandler(feed.NewService(a.DB))
}
