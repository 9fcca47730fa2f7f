package app

type blockingHandler struct{}

func (a *App) buildBlocking() *blockingHandler {
	return &blockingHandler{}
}
