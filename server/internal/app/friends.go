package app

import "floodlight/internal/friends"

type friendsHandler = friends.Handler

func (a *App) buildFriends() *friendsHandler {
	service := friends.NewService(a.DB)
	service.RegisterEvents(a.hub)
	return friends.NewHandler(service)
}
