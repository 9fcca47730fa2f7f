package faults_test

import (
	"context"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/dev/consistency"
	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/testserver"
)

const (
	writerCount   = 2
	writeInterval = 40 * time.Millisecond
	// messagesPerReply keeps the writers under the forum's posting limit.
	messagesPerReply = 20
)

// writeLoad posts messages, replies and upvotes, and repeats each write until it is acknowledged, as
// the app's queue does.
type writeLoad struct {
	*cluster
	recipient  *testserver.Client
	topicPath  string
	stopWrites context.CancelFunc
	writers    sync.WaitGroup

	mutex      sync.Mutex
	messageIDs []uuid.UUID
	replyIDs   []uuid.UUID
	// failureCounts holds the failed attempts by HTTP status, with 0 for no response.
	failureCounts map[int]int
}

func (i *instance) startWriteLoad() *writeLoad {
	recipient, topicID := i.createUser(), uuid.New()
	recipient.Post("/topics", api.CreateTopicRequest{ID: topicID, CategoryID: getCategoryID(recipient), Title: "Live thread", Body: "Kick-off."}).RequireSuccess()

	ctx, stopWrites := context.WithCancel(i.t.Context())
	load := &writeLoad{cluster: i.cluster, recipient: recipient, topicPath: "/topics/" + topicID.String(), stopWrites: stopWrites, failureCounts: map[int]int{}}
	for range writerCount {
		writer := i.createUser()
		load.writers.Go(func() { load.runWriter(ctx, writer) })
	}
	i.t.Cleanup(load.writers.Wait)
	load.waitForMoreWrites()
	return load
}

func (l *writeLoad) runWriter(ctx context.Context, writer *testserver.Client) {
	for index := 0; ctx.Err() == nil; index++ {
		message := api.SendMessageRequest{ID: uuid.New(), Text: "Did you see that?"}
		l.repeatUntilAcknowledged(writer, http.MethodPost, "/conversations/"+l.recipient.ID.String()+"/messages", message)
		l.recordID(&l.messageIDs, message.ID)
		l.repeatUntilAcknowledged(writer, []string{http.MethodPut, http.MethodDelete}[index%2], l.topicPath+"/upvote", nil)
		if index%messagesPerReply == 0 {
			reply := api.CreateReplyRequest{ID: uuid.New(), Body: "What a finish."}
			l.repeatUntilAcknowledged(writer, http.MethodPost, l.topicPath+"/replies", reply)
			l.recordID(&l.replyIDs, reply.ID)
		}
		time.Sleep(writeInterval)
	}
}

func (l *writeLoad) repeatUntilAcknowledged(writer *testserver.Client, method, path string, body any) {
	for l.t.Context().Err() == nil {
		response, err := writer.API.Send(l.t.Context(), method, path, body)
		if err == nil && response.CheckSuccess() == nil {
			return
		}
		l.mutex.Lock()
		l.failureCounts[response.Status]++
		l.mutex.Unlock()
		time.Sleep(writeInterval)
	}
}

func (l *writeLoad) recordID(ids *[]uuid.UUID, id uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	*ids = append(*ids, id)
}

func (l *writeLoad) listMessageIDs() []uuid.UUID {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.Clone(l.messageIDs)
}

func (l *writeLoad) waitForMoreWrites() {
	expectedCount := len(l.listMessageIDs()) + 10
	testserver.WaitUntil(l.t, "ten more messages are acknowledged", func() bool { return len(l.listMessageIDs()) >= expectedCount })
}

// finishAndVerify stops the writers, then checks that every acknowledged write exists exactly once
// and that every counter and point total equals its rows.
func (l *writeLoad) finishAndVerify() {
	l.waitForMoreWrites()
	l.stopWrites()
	l.writers.Wait()

	l.db.Reset()
	for table, expected := range map[string][]uuid.UUID{"messages": l.messageIDs, "replies": l.replyIDs} {
		actual, err := database.QueryValues[uuid.UUID](l.t.Context(), l.db, `SELECT id FROM `+table)
		require.NoError(l.t, err)
		assert.ElementsMatch(l.t, expected, actual, table)
	}
	violations, err := consistency.FindViolations(l.t.Context(), l.db)
	require.NoError(l.t, err)
	assert.Empty(l.t, violations)
}

// readMessageIDs reads count message events.
func readMessageIDs(socket *testserver.Socket, count int) []uuid.UUID {
	var ids []uuid.UUID
	for range count {
		ids = append(ids, testserver.ReadEvent[api.MessageChangedEvent](socket, api.MessageChangedEventTypeMessageChanged).Message.ID)
	}
	return ids
}
