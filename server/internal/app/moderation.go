package app

import "floodlight/internal/moderation"

type moderationHandler = moderation.Handler

func (a *App) buildModeration() *moderationHandler {
	return moderation.NewHandler(moderation.NewService(a.DB))
}
