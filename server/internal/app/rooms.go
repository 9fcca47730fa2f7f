package app

import "floodlight/internal/api"

type roomsHandler struct{ api.StrictServerInterface }

func (a *App) buildRooms() (*roomsHandler, error) {
	return &roomsHandler{}, nil
}
