package notifications

import (
	"strings"

	"floodlight/internal/api"
)

// template holds the text of one notification type for the list, the local alert and the push alike.
type template struct {
	// category is empty for a type that cannot be muted.
	category    api.NotificationCategory
	title, body string
}

var templates = map[api.NotificationType]template{
	api.NotificationTypeMessage:        {api.NotificationCategoryMessages, "{actor}", "{preview}"},
	api.NotificationTypeTopicReply:     {api.NotificationCategoryForum, "{actor} replied in {subject}", "{preview}"},
	api.NotificationTypeQuote:          {api.NotificationCategoryForum, "{actor} quoted you in {subject}", "{preview}"},
	api.NotificationTypeRoomStarted:    {api.NotificationCategoryRooms, "{subject} is live", "{actor} started the room. Tap to listen."},
	api.NotificationTypeRoomDeleted:    {api.NotificationCategoryRooms, "{subject} is off", "{actor} cancelled the room."},
	api.NotificationTypeFriendRequest:  {api.NotificationCategoryFriends, "{actor} sent you a friend request", "Tap to answer."},
	api.NotificationTypeFriendAccepted: {api.NotificationCategoryFriends, "{actor} accepted your friend request", "Their posts now show in your feed."},
	api.NotificationTypeLike:           {api.NotificationCategoryFeed, "{actor} liked your post", "{preview}"},
	api.NotificationTypeComment:        {api.NotificationCategoryFeed, "{actor} commented on your post", "{preview}"},
	api.NotificationTypeTrophy:         {api.NotificationCategoryTrophies, "New trophy: {subject}", "{preview}"},
	api.NotificationTypeGameChallenge:  {api.NotificationCategoryGames, "{actor} challenged you to {subject}", "Tap to answer."},
	api.NotificationTypeGameStarted:    {api.NotificationCategoryGames, "Your game of {subject} has started", "You're playing {actor}."},
	api.NotificationTypeContentRemoved: {"", "A moderator removed your {subject}", "{preview}"},
}

func (n storedNotification) renderNotification() api.Notification {
	actorName := ""
	if n.Actor != nil {
		actorName = n.Actor.DisplayName
	}
	// One pass, so that a placeholder in a user's text stays text.
	replacer := strings.NewReplacer("{actor}", actorName, "{subject}", n.Subject, "{preview}", n.Preview)
	rendered := n.Notification
	rendered.Title = replacer.Replace(templates[n.Type].title)
	rendered.Body = replacer.Replace(templates[n.Type].body)
	return rendered
}
