package demo

import (
	"context"
	"log/slog"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/google/uuid"

	"floodlight/dev/logins"
	"floodlight/internal/api"
	"floodlight/internal/database"
)

const (
	activityInterval = 4 * time.Second
	// chatProbability is the share of activity that is a chat message instead of a reaction.
	chatProbability = 0.25
)

var reactionKinds = []api.RoomReactionKind{
	api.RoomReactionKindFootball, api.RoomReactionKindFire, api.RoomReactionKindApplause, api.RoomReactionKindHeart,
}

// RunLiveActivity brings the demo rooms on the server at baseURL up to date. Then, until ctx is
// cancelled, their audiences react and chat whenever a developer is inside. They send no audio.
func RunLiveActivity(ctx context.Context, baseURL string, issuer logins.Issuer) {
	c := &community{ctx: ctx, db: issuer.DB, issuer: issuer, baseURL: baseURL, members: map[string]*member{}}
	for _, script := range roomScripts {
		runActivity(c, func() { restoreLiveRoom(c, script) })
	}
	for _, script := range scheduledRoomScripts {
		runActivity(c, func() { postponeOverdueRoom(c, script) })
	}
	for ticks := time.Tick(activityInterval); ; {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			for _, script := range roomScripts {
				runActivity(c, func() { simulateAudience(c, script) })
			}
		}
	}
}

// runActivity logs the panic of a failed step. A developer may have removed or suspended its actors.
func runActivity(c *community, step func()) {
	defer func() {
		if recovered := recover(); recovered != nil && c.ctx.Err() == nil {
			slog.Warn("a demo room activity failed", "error", recovered)
		}
	}()
	step()
}

// restoreLiveRoom resets the age of a room from an earlier run, or opens it again if it has ended.
func restoreLiveRoom(c *community, script roomScript) {
	result := requireValue(c.db.Exec(c.ctx,
		`UPDATE rooms SET started_at = $2 WHERE title = $1 AND state = 'live'`, script.title, c.db.Now().Add(-script.age)))
	if result.RowsAffected() == 0 {
		openRoom(c, script)
	}
}

func postponeOverdueRoom(c *community, script scheduledRoomScript) {
	now := c.db.Now()
	requireValue(c.db.Exec(c.ctx,
		`UPDATE rooms SET scheduled_at = $3 WHERE title = $1 AND state = 'scheduled' AND scheduled_at < $2`,
		script.title, now, script.getStartTime(now)))
}

func simulateAudience(c *community, script roomScript) {
	username := convertToUsername(script.audienceNames[rand.IntN(len(script.audienceNames))])
	// A presence that expires belongs to a real client.
	roomID := requireValue(database.FindValue[uuid.UUID](c.ctx, c.db, `
		SELECT room_id FROM room_participants own JOIN users ON users.id = user_id
		WHERE username = $1 AND is_present AND NOT isfinite(presence_expires_at) AND EXISTS (
			SELECT FROM room_participants WHERE room_id = own.room_id AND is_present AND isfinite(presence_expires_at))`,
		username))
	if roomID == nil {
		return
	}
	actor := c.getMember(username)
	joinRoom(c, actor, *roomID)
	if rand.Float64() < chatProbability {
		message := api.SendRoomChatMessageRequest{ID: uuid.New(), Text: script.chatLines[rand.IntN(len(script.chatLines))]}
		actor.sendRequest(http.MethodPost, "/rooms/"+roomID.String()+"/chat", message)
	} else {
		sendReaction(actor, *roomID)
	}
}

func sendReaction(actor *member, roomID uuid.UUID) {
	socket := requireValue(actor.client.Dial(actor.ctx, nil))
	defer socket.Close()
	requireSuccess(socket.SetReadDeadline(time.Now().Add(activityInterval)))
	channel := api.Channel{Kind: api.ChannelKindRoom, ID: roomID}
	requireSuccess(socket.WriteJSON(api.SubscribeMessage{Type: api.SubscribeMessageTypeSubscribe, Channel: channel}))
	var received struct{ Type api.RoomSnapshotMessageType }
	for !received.Type.Valid() {
		requireSuccess(socket.ReadJSON(&received))
	}
	kind := reactionKinds[rand.IntN(len(reactionKinds))]
	requireSuccess(socket.WriteJSON(api.RoomReactMessage{Type: api.RoomReactMessageTypeRoomReact, RoomID: roomID, Kind: kind}))
}
