package app

type searchHandler struct{}

func (a *App) buildSearch() *searchHandler {
	return &searchHandler{}
}
