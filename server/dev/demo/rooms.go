package demo

import (
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"floodlight/dev/apiclient"
	"floodlight/dev/logins"
	"floodlight/internal/api"
	"floodlight/internal/database"
)

func seedRooms(c *community) {
	c.setAge(30 * day)
	for _, script := range roomScripts {
		for _, name := range script.audienceNames {
			requireValue(c.issuer.CreateUser(c.ctx, logins.Profile{Username: convertToUsername(name), DisplayName: name}))
		}
	}
	for _, script := range roomScripts {
		c.setAge(script.age)
		openRoom(c, script)
	}
	c.setAge(0)
	for _, script := range scheduledRoomScripts {
		scheduleRoom(c, script)
	}
}

func openRoom(c *community, script roomScript) {
	host := c.getMember(script.hostUsername)
	request := api.CreateRoomRequest{ID: uuid.New(), Title: script.title, CategoryID: findRoomCategoryID(c, script.categoryName)}
	if script.isInTopic {
		request.TopicID = requireValue(database.FindValue[uuid.UUID](c.ctx, c.db,
			`SELECT id FROM topics WHERE category_id = $1 AND NOT removed ORDER BY last_reply_at DESC LIMIT 1`, request.CategoryID))
	}
	host.sendRequest(http.MethodPost, "/rooms", request)
	path := "/rooms/" + request.ID.String()
	joinRoom(c, host, request.ID)
	host.sendRequest(http.MethodPut, path+"/me/microphone", nil)

	addSpeaker := func(speaker *member, role api.AssignableRoomRole) {
		joinRoom(c, speaker, request.ID)
		speaker.sendRequest(http.MethodPut, path+"/me/hand", api.RaiseHandRequest{})
		host.sendRequest(http.MethodPut, path+"/participants/"+speaker.ID.String()+"/role", api.SetRoomRoleRequest{Role: role})
	}
	// The co-host keeps the room live while a developer uses the host's login elsewhere.
	addSpeaker(c.getMember(convertToUsername(script.audienceNames[0])), api.AssignableRoomRoleCohost)
	for index, username := range script.speakerUsernames {
		addSpeaker(c.getMember(username), api.AssignableRoomRoleSpeaker)
		if index%2 == 0 {
			c.getMember(username).sendRequest(http.MethodPut, path+"/me/microphone", nil)
		}
	}
	for index, name := range script.audienceNames[1:] {
		listener := c.getMember(convertToUsername(name))
		joinRoom(c, listener, request.ID)
		if index < len(script.handSubjects) {
			listener.sendRequest(http.MethodPut, path+"/me/hand", api.RaiseHandRequest{Subject: &script.handSubjects[index]})
		}
		if index < len(script.chatLines) {
			listener.sendRequest(http.MethodPost, path+"/chat", api.SendRoomChatMessageRequest{ID: uuid.New(), Text: script.chatLines[index]})
		}
	}
}

// joinRoom gives the member a presence that never expires, so they stay without a socket.
func joinRoom(c *community, joining *member, roomID uuid.UUID) {
	joining.sendRequest(http.MethodPut, "/rooms/"+roomID.String()+"/me", nil)
	requireValue(c.db.Exec(c.ctx,
		`UPDATE room_participants SET presence_expires_at = 'infinity' WHERE room_id = $1 AND user_id = $2`, roomID, joining.ID))
}

func scheduleRoom(c *community, script scheduledRoomScript) {
	request := api.CreateRoomRequest{
		ID:          uuid.New(),
		Title:       script.title,
		CategoryID:  findRoomCategoryID(c, script.categoryName),
		ScheduledAt: new(script.getStartTime(c.db.Now())),
	}
	c.getMember(script.hostUsername).sendRequest(http.MethodPost, "/rooms", request)
	for _, username := range script.remindedUsernames {
		c.getMember(username).sendRequest(http.MethodPut, "/rooms/"+request.ID.String()+"/reminder", nil)
	}
}

func (s scheduledRoomScript) getStartTime(now time.Time) time.Time {
	return now.Add(s.lead).Truncate(30 * time.Minute)
}

func findRoomCategoryID(c *community, name string) uuid.UUID {
	return requireValue(database.QueryValue[uuid.UUID](c.ctx, c.db, `SELECT id FROM categories WHERE name = $1`, name))
}

// getMember signs the user in on first use.
func (c *community) getMember(username string) *member {
	if c.members[username] == nil {
		session := requireValue(c.issuer.SignIn(c.ctx, username))
		c.members[username] = &member{Account: session.User, ctx: c.ctx, client: apiclient.Client{BaseURL: c.baseURL, Token: session.Token}}
	}
	return c.members[username]
}

func convertToUsername(displayName string) string {
	return strings.ReplaceAll(strings.ToLower(displayName), " ", "_")
}
