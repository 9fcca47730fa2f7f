package app

import "floodlight/internal/messages"

type messagesHandler = messages.Handler

func (a *App) buildMessages() *messagesHandler {
	service := messages.NewService(a.DB)
	service.RegisterRealtime(a.hub)
	return messages.NewHandler(service)
}
