package demo

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

// demoCase is content that breaks or tests the rules, with its reports and the decision on them.
type demoCase struct {
	author string
	age    time.Duration
	create createTarget
	// reports follow the content at intervals of one minute.
	reports []demoReport
	// decision is nil for a case that is still in the queue.
	decision *api.ReportDecisionRequest
}

type demoReport struct {
	reporter string
	reason   api.ReportReason
	note     string
}

var demoCases = []demoCase{
	{
		author: "gus_w", age: 21 * day,
		create: createTopic("Cup final tickets, half price, pay by bank transfer", "Forty left. No questions, no refunds."),
		reports: []demoReport{
			{"sam_r", api.ReportReasonSpam, "He took money from a friend of mine."},
			{"eva_l", api.ReportReasonSpam, ""},
		},
		decision: &api.ReportDecisionRequest{RemoveContent: true, SuspensionLength: new(api.SuspensionLengthPermanent)},
	},
	{
		author: "dan_c", age: 9 * day,
		create:   createTopic("Anyone who rates our keeper is an idiot", "You know who you are."),
		reports:  []demoReport{{"noor_h", api.ReportReasonHarassment, ""}},
		decision: &api.ReportDecisionRequest{RemoveContent: true},
	},
	{
		author: "joe_p", age: 6 * day, create: selectProfile,
		reports:  []demoReport{{"dan_c", api.ReportReasonOther, "It was not offside."}},
		decision: &api.ReportDecisionRequest{},
	},
	{
		author: "vic_t", age: 2 * day,
		create:   createMessages("kai_b", "Saw your post.", "Say it to my face.", "I know which turnstile you use."),
		reports:  []demoReport{{"kai_b", api.ReportReasonViolence, ""}},
		decision: &api.ReportDecisionRequest{RemoveContent: true, SuspensionLength: new(api.SuspensionLengthThirtyDays)},
	},
	{
		author: "raj_n", age: 5 * time.Hour,
		create: createTopic("Every match in HD, free, no sign-up", "Message me for the link. Tell your mates before it gets taken down."),
		reports: []demoReport{
			{"tom_v", api.ReportReasonSpam, "He has sent the same thing to half the forum."},
			{"uma_r", api.ReportReasonSpam, ""},
		},
	},
	{
		author: "dan_c", age: 2 * time.Hour,
		create: createComment("tom_v", "You know nothing about football and everyone here laughs at you. Delete your account."),
		reports: []demoReport{
			{"tom_v", api.ReportReasonHarassment, "Third time this week. He follows me from post to post."},
			{"noor_h", api.ReportReasonHarassment, ""},
			{"zoe_h", api.ReportReasonOther, "No need for this."},
		},
	},
	{
		author: "joe_p", age: 40 * time.Minute,
		create:  createMessages("eva_l", "That drum is doing my head in.", "Are you ignoring me?", "Bring it on Saturday and I'll put my foot through it."),
		reports: []demoReport{{"eva_l", api.ReportReasonViolence, "He sits two rows behind me."}},
	},
	{
		author: "raj_n", age: 6 * time.Minute, create: selectLiveRoom,
		reports: []demoReport{{"bo_c", api.ReportReasonSpam, "The host keeps reading out betting codes."}},
	},
}

func seedReports(c *community) {
	for _, demo := range demoCases {
		c.setAge(demo.age)
		targetType, targetID := demo.create(c, c.members[demo.author])
		var reportID uuid.UUID
		for _, report := range demo.reports {
			c.clock.Advance(time.Minute)
			reportID = uuid.New()
			c.members[report.reporter].sendRequest(http.MethodPost, "/reports", api.CreateReportRequest{
				ID: reportID, TargetType: targetType, TargetID: targetID, Reason: report.reason, Note: &report.note,
			})
		}
		if demo.decision != nil {
			c.clock.Advance(20 * time.Minute)
			decision := *demo.decision
			decision.ID = uuid.New()
			c.members["ines_d"].sendRequest(http.MethodPost, "/moderation/reports/"+reportID.String()+"/decision", decision)
		}
	}
}

// createTarget creates or finds the content of a case.
type createTarget func(c *community, author *member) (api.ReportTargetType, uuid.UUID)

func createTopic(title, body string) createTarget {
	return func(c *community, author *member) (api.ReportTargetType, uuid.UUID) {
		request := api.CreateTopicRequest{ID: uuid.New(), CategoryID: findRoomCategoryID(c, "Away days"), Title: title, Body: body}
		author.sendRequest(http.MethodPost, "/topics", request)
		return api.ReportTargetTypeTopic, request.ID
	}
}

func createComment(postAuthor, text string) createTarget {
	return func(c *community, author *member) (api.ReportTargetType, uuid.UUID) {
		postID := requireValue(database.QueryValue[uuid.UUID](c.ctx, c.db,
			`SELECT id FROM feed_items WHERE type = 'photo' AND author_id = $1 LIMIT 1`, c.members[postAuthor].ID))
		request := api.CreateCommentRequest{ID: uuid.New(), Text: text}
		author.sendRequest(http.MethodPost, "/posts/"+postID.String()+"/comments", request)
		return api.ReportTargetTypeComment, request.ID
	}
}

// createMessages makes the last of texts the target.
func createMessages(recipient string, texts ...string) createTarget {
	return func(c *community, author *member) (api.ReportTargetType, uuid.UUID) {
		var messageID uuid.UUID
		for _, text := range texts {
			messageID = uuid.New()
			path := "/conversations/" + c.members[recipient].ID.String() + "/messages"
			author.sendRequest(http.MethodPost, path, api.SendMessageRequest{ID: messageID, Text: text})
		}
		return api.ReportTargetTypeMessage, messageID
	}
}

func selectProfile(_ *community, author *member) (api.ReportTargetType, uuid.UUID) {
	return api.ReportTargetTypeUser, author.ID
}

func selectLiveRoom(c *community, host *member) (api.ReportTargetType, uuid.UUID) {
	return api.ReportTargetTypeRoom, requireValue(database.QueryValue[uuid.UUID](c.ctx, c.db,
		`SELECT id FROM rooms WHERE host_id = $1 AND state = 'live'`, host.ID))
}
