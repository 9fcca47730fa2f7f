package testserver

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
)

// CreateTopic opens a topic with an image and a poll. text is in its title, body and options.
func (c *Client) CreateTopic(text string) api.Topic {
	c.t.Helper()
	return Decode[api.Topic](c.Post("/topics", api.CreateTopicRequest{
		ID:         uuid.New(),
		CategoryID: c.getFirstCategoryID(),
		Title:      "On " + text,
		Body:       text,
		ImageIds:   []api.ID{c.UploadImage().ID},
		Poll:       &api.PollDefinition{Mode: api.PollModeSingle, Options: []string{"For " + text, "Against " + text}},
	}))
}

// CreateReply replies in a topic.
func (c *Client) CreateReply(topicID api.ID, text string) api.Reply {
	c.t.Helper()
	return Decode[api.Reply](c.Post(fmt.Sprintf("/topics/%s/replies", topicID), api.CreateReplyRequest{ID: uuid.New(), Body: text}))
}

// CreatePhotoPost posts one photo to the feed.
func (c *Client) CreatePhotoPost(caption string) api.FeedItem {
	c.t.Helper()
	return Decode[api.FeedItem](c.Post("/posts", api.CreatePhotoPostRequest{ID: uuid.New(), Caption: caption, ImageIds: []api.ID{c.UploadImage().ID}}))
}

// CreateComment comments on a photo post.
func (c *Client) CreateComment(postID api.ID, text string) api.Comment {
	c.t.Helper()
	return Decode[api.CreatedComment](c.Post(fmt.Sprintf("/posts/%s/comments", postID), api.CreateCommentRequest{ID: uuid.New(), Text: text})).Comment
}

// CreateAlbum creates an album with one photo.
func (c *Client) CreateAlbum(title string) api.Album {
	c.t.Helper()
	id := uuid.New()
	c.Post("/albums", api.CreateAlbumRequest{ID: id, Title: title}).RequireSuccess()
	c.Put(fmt.Sprintf("/albums/%s/photos/%s", id, c.UploadImage().ID), nil).RequireSuccess()
	return Decode[api.Album](c.Get("/albums/" + id.String()))
}

// FillProfile sets an avatar, which it returns, and makes text the mood and the about.
func (c *Client) FillProfile(text string) api.Image {
	c.t.Helper()
	avatar := c.UploadImage()
	c.Put("/me/profile", api.ProfileUpdateRequest{DisplayName: c.DisplayName, Mood: text, About: text, AvatarID: &avatar.ID}).RequireSuccess()
	return avatar
}

// SendMessage sends a private message without an image.
func (c *Client) SendMessage(recipient *Client, text string) api.Message {
	c.t.Helper()
	return c.postMessage(recipient, api.SendMessageRequest{ID: uuid.New(), Text: text})
}

// SendImageMessage sends a private message with an image.
func (c *Client) SendImageMessage(recipient *Client, text string) api.Message {
	c.t.Helper()
	return c.postMessage(recipient, api.SendMessageRequest{ID: uuid.New(), Text: text, ImageID: new(c.UploadImage().ID)})
}

// OpenRoom starts a live room and joins it.
func (c *Client) OpenRoom(title string) api.Room {
	c.t.Helper()
	room := Decode[api.Room](c.Post("/rooms", api.CreateRoomRequest{ID: uuid.New(), Title: title, CategoryID: c.getFirstCategoryID()}))
	c.JoinRoom(room.ID)
	return room
}

// ScheduleRoom creates a room that is due a day after StartTime.
func (c *Client) ScheduleRoom(title string) api.Room {
	c.t.Helper()
	return Decode[api.Room](c.Post("/rooms", api.CreateRoomRequest{
		ID: uuid.New(), Title: title, CategoryID: c.getFirstCategoryID(), ScheduledAt: new(StartTime.Add(24 * time.Hour)),
	}))
}

// JoinRoom enters a live room.
func (c *Client) JoinRoom(roomID api.ID) {
	c.t.Helper()
	c.Put(fmt.Sprintf("/rooms/%s/me", roomID), nil).RequireSuccess()
}

// SendRoomChatMessage writes in the chat of a room that the user has joined.
func (c *Client) SendRoomChatMessage(roomID api.ID, text string) api.RoomChatMessage {
	c.t.Helper()
	return Decode[api.RoomChatMessage](c.Post(fmt.Sprintf("/rooms/%s/chat", roomID), api.SendRoomChatMessageRequest{ID: uuid.New(), Text: text}))
}

// JoinGameQueue queues for four in a row.
func (c *Client) JoinGameQueue() api.GameQueueStatus {
	c.t.Helper()
	return Decode[api.GameQueueStatus](c.Put("/game-queue", api.JoinGameQueueRequest{ID: uuid.New(), Type: api.GameTypeFourInARow}))
}

// StartGame pairs the user with opponent through the queue, and returns the game's id.
func (c *Client) StartGame(opponent *Client) api.ID {
	c.t.Helper()
	c.JoinGameQueue()
	return *opponent.JoinGameQueue().GameID
}

func (c *Client) postMessage(recipient *Client, request api.SendMessageRequest) api.Message {
	c.t.Helper()
	return Decode[api.Message](c.Post(fmt.Sprintf("/conversations/%s/messages", recipient.ID), request))
}

func (c *Client) getFirstCategoryID() api.ID {
	c.t.Helper()
	return Decode[api.CategoryList](c.Get("/categories")).Items[0].ID
}
