package app

import "floodlight/internal/albums"

type albumsHandler = albums.Handler

func (a *App) buildAlbums() *albumsHandler {
	return albums.NewHandler(albums.NewService(a.DB))
}
