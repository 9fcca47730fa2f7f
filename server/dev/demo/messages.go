package demo

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
)

// demoMessage is a message between Maya and one peer.
type demoMessage struct {
	age        time.Duration
	isFromMaya bool
	text       string
	photo      string
	editedText string
	isUnread   bool
}

// demoThreads are Maya's conversations, keyed by the peer's username.
var demoThreads = map[string][]demoMessage{
	"leo_b": {
		{age: day + 3*time.Hour, text: "Did you see the draw? Northgate away. Of course it is."},
		{age: day + 170*time.Minute, isFromMaya: true, text: "Third year running. I'm starting to think it's rigged 😅"},
		{age: 31 * time.Minute, text: "Got two spare seats on the coach for the cup tie. In?"},
		{age: 29 * time.Minute, isFromMaya: true, text: "Obviously. Where are we sitting?"},
		{age: 28 * time.Minute, text: "Right about here", photo: "stadium.jpg"},
		{age: 26 * time.Minute, isFromMaya: true, text: "Perfect. Meet at the station at 11", editedText: "Perfect. Meet at the station at 11:30"},
	},
	"noor_h": {
		{age: 5 * time.Hour, isFromMaya: true, text: "Want to co-host the half-time room on Saturday?"},
		{age: 9 * time.Minute, text: "Count me in", isUnread: true},
		{age: 8 * time.Minute, text: "I have opinions about that back three", isUnread: true},
	},
	"sam_r": {
		{age: 3 * time.Hour, isFromMaya: true, text: "That double six was daylight robbery"},
		{age: 2 * time.Hour, text: "Skill. Rematch tonight?", isUnread: true},
	},
	"ines_d": {
		{age: day + 2*time.Hour, text: "Your corner thread is the best thing on the forum this week"},
		{age: day + time.Hour, isFromMaya: true, text: "Thanks! Took me the whole second half to draw"},
	},
	"tom_v": {
		{age: 3 * day, isFromMaya: true, text: "Any luck finding the '94 away shirt?"},
		{age: 3*day - time.Hour, photo: "shirts.jpg"},
	},
	"max_featherstonhaugh": {
		{age: 6 * day, text: "Found your scarf on the coach. I'll bring it to the Redcliffe game, unless we win without you wearing it."},
	},
}

func seedMessages(c *community) {
	for username, thread := range demoThreads {
		for _, message := range thread {
			c.setAge(message.age)
			if message.isFromMaya {
				sendDemoMessage(c.members["maya_o"], c.members[username], message)
			} else {
				sendDemoMessage(c.members[username], c.members["maya_o"], message)
			}
		}
	}
}

func sendDemoMessage(sender, recipient *member, message demoMessage) {
	request := api.SendMessageRequest{ID: uuid.New(), Text: message.text}
	if message.photo != "" {
		request.ImageID = new(sender.uploadPhoto(message.photo))
	}
	sent := decodeBody[api.Message](sender.sendRequest(http.MethodPost, fmt.Sprintf("/conversations/%s/messages", recipient.ID), request))
	if message.editedText != "" {
		sender.sendRequest(http.MethodPatch, fmt.Sprintf("/messages/%s", sent.ID), api.EditMessageRequest{Text: message.editedText})
	}
	if !message.isUnread {
		recipient.sendRequest(http.MethodPut, fmt.Sprintf("/conversations/%s/read", sender.ID), api.MarkConversationReadRequest{SequenceNumber: sent.SequenceNumber})
	}
}
