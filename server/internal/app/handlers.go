package app

import (
	"floodlight/internal/auth"
	"floodlight/internal/media"
	"floodlight/internal/notifications"
	"floodlight/internal/users"
)

// Embedded types need distinct names, and every package calls its own Handler.
type (
	authHandler          = auth.Handler
	usersHandler         = users.Handler
	mediaHandler         = media.Handler
	notificationsHandler = notifications.Handler
)

// handlers implements api.StrictServerInterface with the methods of every feature's handler.
type handlers struct {
	*instanceHandler
	*authHandler
	*usersHandler
	*mediaHandler
	*notificationsHandler
	*forumHandler
	*searchHandler
	*messagesHandler
	*roomsHandler
	*friendsHandler
	*feedHandler
	*albumsHandler
	*profilesHandler
	*trophiesHandler
	*leaderboardHandler
	*giftCodesHandler
	*gamesHandler
	*blockingHandler
	*moderationHandler
}

func (a *App) buildHandlers() (*handlers, error) {
	mediaHandler, err := a.buildMedia()
	if err != nil {
		return nil, err
	}
	roomsHandler, err := a.buildRooms()
	if err != nil {
		return nil, err
	}
	return &handlers{
		instanceHandler:      &instanceHandler{db: a.DB, contactEmail: a.config.ContactEmail},
		authHandler:          auth.NewHandler(a.Auth),
		usersHandler:         a.buildUsers(),
		mediaHandler:         mediaHandler,
		notificationsHandler: a.buildNotifications(),
		forumHandler:         a.buildForum(),
		searchHandler:        a.buildSearch(),
		messagesHandler:      a.buildMessages(),
		roomsHandler:         roomsHandler,
		friendsHandler:       a.buildFriends(),
		feedHandler:          a.buildFeed(),
		albumsHandler:        a.buildAlbums(),
		profilesHandler:      a.buildProfiles(),
		trophiesHandler:      a.buildTrophies(),
		leaderboardHandler:   a.buildLeaderboard(),
		giftCodesHandler:     a.buildGiftCodes(),
		gamesHandler:         a.buildGames(),
		blockingHandler:      a.buildBlocking(),
		moderationHandler:    a.buildModeration(),
	}, nil
}

func (a *App) buildUsers() *usersHandler {
	service := users.NewService(a.DB)
	service.RegisterEvents(a.hub)
	return users.NewHandler(service)
}

func (a *App) buildMedia() (*mediaHandler, error) {
	storage, err := media.OpenStorage(a.config)
	if err != nil {
		return nil, err
	}
	service := media.NewService(a.DB, storage)
	service.RegisterJobs(a.jobs)
	return media.NewHandler(service), nil
}

func (a *App) buildNotifications() *notificationsHandler {
	service := notifications.NewService(a.DB, a.dependencies.PushSender)
	service.RegisterEvents(a.hub)
	service.RegisterJobs(a.jobs)
	return notifications.NewHandler(service)
}
