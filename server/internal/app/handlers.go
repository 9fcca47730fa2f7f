package app

import (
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
	"floodlight/internal/trophies"
	"floodlight/internal/users"
)

// Embedded types need distinct names, and every package calls its own Handler.
type (
	albumsHandler        = albums.Handler
	authHandler          = auth.Handler
	blockingHandler      = blocking.Handler
	feedHandler          = feed.Handler
	forumHandler         = forum.Handler
	friendsHandler       = friends.Handler
	gamesHandler         = games.Handler
	giftCodesHandler     = giftcodes.Handler
	leaderboardHandler   = leaderboard.Handler
	mediaHandler         = media.Handler
	messagesHandler      = messages.Handler
	moderationHandler    = moderation.Handler
	notificationsHandler = notifications.Handler
	profilesHandler      = profiles.Handler
	roomsHandler         = rooms.Handler
	searchHandler        = search.Handler
	trophiesHandler      = trophies.Handler
	usersHandler         = users.Handler
)

// handlers implements api.StrictServerInterface with the methods of every feature's handler.
type handlers struct {
	*instanceHandler
	*albumsHandler
	*authHandler
	*blockingHandler
	*feedHandler
	*forumHandler
	*friendsHandler
	*gamesHandler
	*giftCodesHandler
	*leaderboardHandler
	*mediaHandler
	*messagesHandler
	*moderationHandler
	*notificationsHandler
	*profilesHandler
	*roomsHandler
	*searchHandler
	*trophiesHandler
	*usersHandler
}
