package notifications_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/dev/logins"
	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/notifications"
	"floodlight/internal/testserver"
)

type fixture struct {
	*testserver.Server
	actor, recipient *testserver.Client
	topicID          uuid.UUID
	t                *testing.T
}

func TestRepeatsForOneTargetFormOneNotification(t *testing.T) {
	f := startFixture(t)
	f.notify(f.topicID, "first")
	f.notify(f.topicID, "second")

	actual := f.listNotifications()

	require.Len(t, actual, 1)
	assert.Equal(t, 2, actual[0].Count)
	assert.Equal(t, "Leo replied in Derby day", actual[0].Title)
	assert.Equal(t, "second", actual[0].Body)
}

func TestOccurrenceAfterReadingStartsNewNotification(t *testing.T) {
	f := startFixture(t)
	f.notify(f.topicID, "first")
	f.recipient.Put("/notifications/"+f.listNotifications()[0].ID.String()+"/read", nil).RequireSuccess()

	f.notify(f.topicID, "second")

	assert.Len(t, f.listNotifications(), 2)
	assert.Equal(t, 1, f.getUnreadCount())
}

func TestUnreadCountStopsAtOneHundred(t *testing.T) {
	f := startFixture(t)
	for range 101 {
		f.notify(uuid.New(), "Goal")
	}

	assert.Equal(t, 100, f.getUnreadCount())
}

func TestMarkAllReadClearsCount(t *testing.T) {
	f := startFixture(t)
	f.notify(uuid.New(), "first")
	f.notify(uuid.New(), "second")

	f.recipient.Put("/notifications/read", nil).RequireSuccess()

	assert.Zero(t, f.getUnreadCount())
}

func TestUserCannotMarkAnotherUsersNotification(t *testing.T) {
	f := startFixture(t)
	f.notify(f.topicID, "first")

	response := f.actor.Put("/notifications/"+f.listNotifications()[0].ID.String()+"/read", nil)

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletedSourceLeavesEarlierOccurrence(t *testing.T) {
	f := startFixture(t)
	f.notify(f.topicID, "kept")
	source := f.notify(f.topicID, "deleted")

	f.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return notifications.DeleteBySource(ctx, tx, source) })

	assert.Equal(t, "kept", f.listNotifications()[0].Body)
}

func TestPlaceholderInUsersTextStaysText(t *testing.T) {
	f := startFixture(t)

	f.notify(f.topicID, "{actor} 100%s")

	assert.Equal(t, "{actor} 100%s", f.listNotifications()[0].Body)
}

func TestBlockHidesEarlierNotification(t *testing.T) {
	f := startFixture(t)
	f.notify(f.topicID, "first")

	f.InsertBlock(f.recipient, f.actor)

	assert.Empty(t, f.listNotifications())
	assert.Zero(t, f.getUnreadCount())
}

func TestBlockWithdrawsThirdUsersQuoteInBlockedUsersTopic(t *testing.T) {
	f := startFixture(t)
	blocked := f.CreateUser()
	for _, topic := range []api.Topic{blocked.CreateTopic("hidden"), f.recipient.CreateTopic("visible")} {
		quoted := f.recipient.CreateReply(topic.ID, "Offside")
		quote := api.CreateReplyRequest{ID: uuid.New(), Body: "It was not", QuotedReplyID: &quoted.ID}
		f.actor.Post("/topics/"+topic.ID.String()+"/replies", quote).RequireSuccess()
	}

	f.recipient.Block(blocked)

	actual := f.recipient.ListNotifications(api.NotificationTypeQuote)
	require.Len(t, actual, 1)
	assert.Equal(t, "Leo quoted you in On visible", actual[0].Title)
}

func TestPagesOfSimultaneousNotificationsNeitherRepeatNorSkip(t *testing.T) {
	f := startFixture(t)
	for _, preview := range []string{"1", "2", "3"} {
		f.notify(uuid.New(), preview)
	}

	first := testserver.Decode[api.NotificationPage](f.recipient.Get("/notifications?limit=2"))
	second := testserver.Decode[api.NotificationPage](f.recipient.Get("/notifications?limit=2&cursor=" + *first.NextCursor))

	assert.Equal(t, []string{"3", "2", "1"}, []string{first.Items[0].Body, first.Items[1].Body, second.Items[0].Body})
	assert.Nil(t, second.NextCursor)
}

func TestMutedCategoryIsMarkedInEvent(t *testing.T) {
	f := startFixture(t)
	f.muteForum()
	socket := f.recipient.Connect()

	f.notify(f.topicID, "first")

	assert.True(t, testserver.ReadEvent[api.NotificationReceivedEvent](socket, api.NotificationReceivedEventTypeNotificationReceived).IsMuted)
}

func TestMutedCategorySendsNoPush(t *testing.T) {
	f := startFixture(t)
	f.muteForum()

	f.notify(f.topicID, "first")

	f.waitUntilNoPushIsDue()
	assert.Empty(t, f.Push.ListSent(f.recipient.ID))
}

func TestPushCarriesTargetRoute(t *testing.T) {
	f := startFixture(t)

	f.notify(f.topicID, "first")

	f.waitUntilNoPushIsDue()
	sent := f.Push.ListSent(f.recipient.ID)
	require.Len(t, sent, 1)
	assert.Equal(t, "/topics/"+f.topicID.String(), sent[0].TargetRoute)
}

func TestFailedPushIsRetried(t *testing.T) {
	f := startFixture(t)
	f.createFailedPush()

	f.Clock.Advance(30 * time.Second)

	f.waitUntilNoPushIsDue()
	assert.Len(t, f.Push.ListSent(f.recipient.ID), 1)
}

func TestPendingPushIsDroppedAfterBlock(t *testing.T) {
	f := startFixture(t)
	f.createFailedPush()

	f.InsertBlock(f.recipient, f.actor)
	f.Clock.Advance(30 * time.Second)

	f.waitUntilNoPushIsDue()
	assert.Empty(t, f.Push.ListSent(f.recipient.ID))
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t)
	return fixture{Server: server, actor: server.CreateUserWith(logins.Profile{DisplayName: "Leo"}), recipient: server.CreateUser(), topicID: uuid.New(), t: t}
}

func (f fixture) notify(topicID uuid.UUID, preview string) notifications.Source {
	source := notifications.Source{ActorID: f.actor.ID, ID: uuid.New()}
	f.RunTransaction(func(_ context.Context, tx *database.Tx) error {
		notifications.Create(tx, notifications.Occurrence{
			Type:        api.NotificationTypeTopicReply,
			ActorID:     &source.ActorID,
			SourceID:    source.ID,
			TargetID:    topicID,
			TargetRoute: "/topics/" + topicID.String(),
			Subject:     "Derby day",
			Preview:     preview,
		}, f.recipient.ID)
		return nil
	})
	return source
}

// createFailedPush leaves a push that waits for its retry, and a sender that works again.
func (f fixture) createFailedPush() {
	f.Push.SetFailure(errors.New("gateway error"))
	f.notify(f.topicID, "first")
	f.waitUntilNoPushIsDue()
	f.Push.SetFailure(nil)
}

func (f fixture) waitUntilNoPushIsDue() {
	testserver.WaitUntil(f.t, "no push is due", func() bool {
		return testserver.QueryValue[int](f.Server, `SELECT count(*) FROM notifications WHERE push_due_at <= $1`, f.DB.Now()) == 0
	})
}

func (f fixture) muteForum() {
	settings := api.NotificationSettings{MutedCategories: []api.NotificationCategory{api.NotificationCategoryForum}}
	f.recipient.Put("/me/notification-settings", settings).RequireSuccess()
}

func (f fixture) listNotifications() []api.Notification {
	return f.recipient.ListNotifications(api.NotificationTypeTopicReply)
}

func (f fixture) getUnreadCount() int {
	return testserver.Decode[api.UnreadCount](f.recipient.Get("/notifications/unread-count")).Count
}
