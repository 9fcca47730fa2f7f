package app

type messagesHandler struct{}

func (a *App) buildMessages() *messagesHandler {
	return &messagesHandler{}
}
