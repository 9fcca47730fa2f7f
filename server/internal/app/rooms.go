package app

import (
	"fmt"

	"floodlight/internal/rooms"
	"floodlight/internal/sfu"
)

type roomsHandler = rooms.Handler

func (a *App) buildRooms() (*roomsHandler, error) {
	relay, err := sfu.NewRelay(sfu.Config{
		PublicIP: a.config.AudioPublicAddress,
		UDPPort:  a.config.AudioUDPPort,
		TCPPort:  a.config.AudioTCPPort,
		Clock:    a.dependencies.Clock,
	})
	if err != nil {
		return nil, fmt.Errorf("start the audio relay with AUDIO_PUBLIC_ADDRESS, AUDIO_UDP_PORT and AUDIO_TCP_PORT: %w", err)
	}
	a.addBackgroundTask(rooms.NewLive(a.DB, a.bus, a.hub, relay).Run)

	service := rooms.NewService(a.DB)
	service.RegisterJobs(a.jobs)
	return rooms.NewHandler(service), nil
}
