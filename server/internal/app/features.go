package app

import (
	"fmt"

	"floodlight/internal/albums"
	"floodlight/internal/auth"
	"floodlight/internal/blocking"
	"floodlight/internal/feed"
	"floodlight/internal/forum"
	"floodlight/internal/friends"
	"floodlight/internal/games"
	"floodlight/internal/giftcodes"
	"floodlight/internal/leaderboard"
	"floodlight/internal/media"
	"floodlight/internal/messages"
	"floodlight/internal/moderation"
	"floodlight/internal/notifications"
	"floodlight/internal/profiles"
	"floodlight/internal/rooms"
	"floodlight/internal/search"
	"floodlight/internal/sfu"
	"floodlight/internal/trophies"
	"floodlight/internal/users"
)

// buildHandlers builds every feature and registers its events, jobs and background tasks.
func (a *App) buildHandlers() (*handlers, error) {
	storage, err := media.OpenStorage(a.config)
	if err != nil {
		return nil, err
	}
	relay, err := sfu.NewRelay(sfu.Config{
		PublicIP: a.config.AudioPublicAddress,
		UDPPort:  a.config.AudioUDPPort,
		TCPPort:  a.config.AudioTCPPort,
		Clock:    a.dependencies.Clock,
	})
	if err != nil {
		return nil, fmt.Errorf("start the audio relay on AUDIO_UDP_PORT and AUDIO_TCP_PORT: %w", err)
	}

	var (
		blockingService      = blocking.NewService(a.DB)
		friendsService       = friends.NewService(a.DB)
		gamesService         = games.NewService(a.DB, a.dependencies.Clock)
		giftCodesService     = giftcodes.NewService(a.DB)
		leaderboardService   = leaderboard.NewService(a.DB, a.config.LeaderboardTimeZone)
		mediaService         = media.NewService(a.DB, storage)
		messagesService      = messages.NewService(a.DB)
		notificationsService = notifications.NewService(a.DB, a.dependencies.PushSender)
		roomsService         = rooms.NewService(a.DB)
		usersService         = users.NewService(a.DB)
	)

	blockingService.RegisterEvents(a.hub)
	friendsService.RegisterEvents(a.hub)
	gamesService.RegisterEvents(a.hub)
	messagesService.RegisterEvents(a.hub)
	notificationsService.RegisterEvents(a.hub)
	usersService.RegisterEvents(a.hub)

	a.Auth.RegisterJobs(a.jobs)
	a.hub.RegisterJobs(a.jobs)
	gamesService.RegisterJobs(a.jobs)
	giftCodesService.RegisterJobs(a.jobs)
	leaderboardService.RegisterJobs(a.jobs)
	roomsService.RegisterJobs(a.jobs)
	mediaService.RegisterJobs(a.outboundJobs)
	notificationsService.RegisterJobs(a.outboundJobs)

	a.addBackgroundTask(forum.NewTopicChannel(a.DB, a.hub, a.bus).Run)
	a.addBackgroundTask(gamesService.RunPassTimers)
	a.addBackgroundTask(rooms.NewLive(a.DB, a.bus, a.hub, relay).Run)

	return &handlers{
		instanceHandler:      &instanceHandler{db: a.DB, contactEmail: a.config.ContactEmail},
		albumsHandler:        albums.NewHandler(albums.NewService(a.DB)),
		authHandler:          auth.NewHandler(a.Auth),
		blockingHandler:      blocking.NewHandler(blockingService),
		feedHandler:          feed.NewHandler(feed.NewService(a.DB)),
		forumHandler:         forum.NewHandler(forum.NewService(a.DB)),
		friendsHandler:       friends.NewHandler(friendsService),
		gamesHandler:         games.NewHandler(gamesService),
		giftCodesHandler:     giftcodes.NewHandler(giftCodesService),
		leaderboardHandler:   leaderboard.NewHandler(leaderboardService),
		mediaHandler:         media.NewHandler(mediaService),
		messagesHandler:      messages.NewHandler(messagesService),
		moderationHandler:    moderation.NewHandler(moderation.NewService(a.DB)),
		notificationsHandler: notifications.NewHandler(notificationsService),
		profilesHandler:      profiles.NewHandler(profiles.NewService(a.DB)),
		roomsHandler:         rooms.NewHandler(roomsService),
		searchHandler:        search.NewHandler(a.DB),
		trophiesHandler:      trophies.NewHandler(a.DB),
		usersHandler:         users.NewHandler(usersService),
	}, nil
}
