package forum

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/pubsub"
	"floodlight/internal/realtime"
)

const (
	subjectTopicChanged = "topic.changed"
	broadcastInterval   = 500 * time.Millisecond
)

// TopicChannel tells the readers of a topic that its replies changed. It sends no content: each
// reader fetches what they can see.
type TopicChannel struct {
	hub *realtime.Hub

	mutex           sync.Mutex
	changedTopicIDs map[uuid.UUID]struct{}
}

// NewTopicChannel registers the channel with hub and bus. The caller calls Run.
func NewTopicChannel(db *database.DB, hub *realtime.Hub, bus *pubsub.Bus) *TopicChannel {
	channel := &TopicChannel{hub: hub, changedTopicIDs: map[uuid.UUID]struct{}{}}
	bus.Subscribe(subjectTopicChanged, channel.recordChange)
	hub.HandleChannel(api.ChannelKindTopic, realtime.ChannelHandler{
		Authorize: func(ctx context.Context, connection *realtime.Connection, topicID uuid.UUID) error {
			_, err := getTopicHeader(ctx, db, connection.Session.UserID, topicID)
			return err
		},
	})
	return channel
}

// Run broadcasts one message per changed topic and broadcastInterval, until ctx is cancelled.
func (c *TopicChannel) Run(ctx context.Context) error {
	ticker := time.NewTicker(broadcastInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
			for topicID := range c.takeChanges() {
				message := api.TopicChangedMessage{Type: api.TopicChangedMessageTypeTopicChanged, TopicID: topicID}
				c.hub.Broadcast(api.Channel{Kind: api.ChannelKindTopic, ID: topicID}, realtime.EncodeFrame(message))
			}
		}
	}
}

func (c *TopicChannel) recordChange(message pubsub.Message) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.changedTopicIDs[message.ID] = struct{}{}
}

func (c *TopicChannel) takeChanges() map[uuid.UUID]struct{} {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	changed := c.changedTopicIDs
	c.changedTopicIDs = map[uuid.UUID]struct{}{}
	return changed
}
