package app

type friendsHandler struct{}

func (a *App) buildFriends() *friendsHandler {
	return &friendsHandler{}
}
