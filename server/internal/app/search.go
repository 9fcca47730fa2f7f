package app

import "floodlight/internal/search"

type searchHandler = search.Handler

func (a *App) buildSearch() *searchHandler {
	return search.NewHandler(a.DB)
}
