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

	"floodlight/dev/apiclient"
	"floodlight/dev/consistency"
	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/testserver"
)

const (
	writerCount    = 2
	writeInterval  = 40 * time.Millisecond
	uploadInterval = 250 * time.Millisecond
	// messagesPerReply keeps the writers under the forum's posting limit.
	messagesPerReply = 20
)

// writeLoad posts messages, images, replies and upvotes, and repeats each write until it is
// acknowledged, as the app's queue does.
type writeLoad struct {
	*cluster
	recipient  *testserver.Client
	topicPath  string
	stopWrites context.CancelFunc
	writers    sync.WaitGroup

	mutex      sync.Mutex
	messageIDs []uuid.UUID
	replyIDs   []uuid.UUID
	imageIDs   []uuid.UUID
	// failureCounts holds the failed attempts by HTTP status, with 0 for no response.
	failureCounts map[int]int
}

func (i *instance) startWriteLoad() *writeLoad {
	recipient := i.createUser()
	topic := recipient.CreateTopic("the derby")

	ctx, stopWrites := context.WithCancel(i.t.Context())
	load := &writeLoad{
		cluster: i.cluster, recipient: recipient, topicPath: "/topics/" + topic.ID.String(), stopWrites: stopWrites,
		imageIDs: []uuid.UUID{topic.Images[0].ID}, failureCounts: map[int]int{},
	}
	for range writerCount {
		writer := i.createUser()
		load.writers.Go(func() { load.runWriter(ctx, writer) })
	}
	uploader, content := i.createUser(), testserver.EncodeSmallJPEG(i.t)
	load.writers.Go(func() { load.runUploader(ctx, uploader, content) })
	i.t.Cleanup(load.writers.Wait)
	load.waitForMoreWrites()
	return load
}

func (l *writeLoad) runWriter(ctx context.Context, writer *testserver.Client) {
	for index := 0; ctx.Err() == nil; index++ {
		l.writeMessage(writer, api.SendMessageRequest{ID: uuid.New(), Text: "Did you see that?"})
		l.sendUntilAcknowledged(writer, []string{http.MethodPut, http.MethodDelete}[index%2], l.topicPath+"/upvote", nil)
		if index%messagesPerReply == 0 {
			reply := api.CreateReplyRequest{ID: uuid.New(), Body: "What a finish."}
			l.sendUntilAcknowledged(writer, http.MethodPost, l.topicPath+"/replies", reply)
			l.recordID(&l.replyIDs, reply.ID)
		}
		time.Sleep(writeInterval)
	}
}

func (l *writeLoad) runUploader(ctx context.Context, uploader *testserver.Client, content []byte) {
	for ctx.Err() == nil {
		imageID := uuid.New()
		l.repeatUntilAcknowledged(func() (apiclient.Response, error) {
			return uploader.API.Upload(l.t.Context(), "/media?id="+imageID.String(), content)
		})
		l.recordID(&l.imageIDs, imageID)
		l.writeMessage(uploader, api.SendMessageRequest{ID: uuid.New(), ImageID: &imageID})
		time.Sleep(uploadInterval)
	}
}

func (l *writeLoad) writeMessage(writer *testserver.Client, message api.SendMessageRequest) {
	l.sendUntilAcknowledged(writer, http.MethodPost, "/conversations/"+l.recipient.ID.String()+"/messages", message)
	l.recordID(&l.messageIDs, message.ID)
}

func (l *writeLoad) sendUntilAcknowledged(writer *testserver.Client, method, path string, body any) {
	l.repeatUntilAcknowledged(func() (apiclient.Response, error) { return writer.API.Send(l.t.Context(), method, path, body) })
}

func (l *writeLoad) repeatUntilAcknowledged(send func() (apiclient.Response, error)) {
	for l.t.Context().Err() == nil {
		response, err := send()
		if err == nil && response.CheckSuccess() == nil {
			return
		}
		l.mutex.Lock()
		l.failureCounts[response.Status]++
		l.mutex.Unlock()
		time.Sleep(writeInterval)
	}
}

// sendMessage sends a message of the test's own, which finishAndVerify then expects.
func (l *writeLoad) sendMessage(sender, recipient *testserver.Client, text string) uuid.UUID {
	id := sender.SendMessage(recipient, text).ID
	l.recordID(&l.messageIDs, id)
	return id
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

// finishAndVerify stops the writers, then checks that every acknowledged write exists exactly once,
// that every image has its files, and that every counter and point total equals its rows.
func (l *writeLoad) finishAndVerify() {
	l.waitForMoreWrites()
	l.stopWrites()
	l.writers.Wait()

	l.db.Reset()
	for table, expected := range map[string][]uuid.UUID{"messages": l.messageIDs, "replies": l.replyIDs, "images": l.imageIDs} {
		actual, err := database.QueryValues[uuid.UUID](l.t.Context(), l.db, `SELECT id FROM `+table)
		require.NoError(l.t, err)
		assert.ElementsMatch(l.t, expected, actual, table)
	}
	imageURLs, err := database.QueryValues[string](l.t.Context(), l.db, `SELECT unnest(ARRAY[url, thumbnail_url]) FROM images`)
	require.NoError(l.t, err)
	for _, imageURL := range imageURLs {
		l.recipient.Get(imageURL).RequireSuccess()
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
