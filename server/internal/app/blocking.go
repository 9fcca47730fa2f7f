package app

import "floodlight/internal/blocking"

type blockingHandler = blocking.Handler

func (a *App) buildBlocking() *blockingHandler {
	service := blocking.NewService(a.DB)
	service.RegisterEvents(a.hub)
	return blocking.NewHandler(service)
}
