package app

type albumsHandler struct{}

func (a *App) buildAlbums() *albumsHandler {
	return &albumsHandler{}
}
