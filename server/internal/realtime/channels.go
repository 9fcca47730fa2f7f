package realtime

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
)

const maxChannelsPerConnection = 32

// ChannelHandler connects a feature to the subscriptions of one channel kind.
type ChannelHandler struct {
	// Authorize refuses a subscription by returning an error.
	Authorize func(ctx context.Context, connection *Connection, id uuid.UUID) error
	// OnSubscribe, if set, runs once broadcasts reach the connection, and again for a repeated
	// subscribe message. An error cancels the subscription.
	OnSubscribe func(ctx context.Context, connection *Connection, id uuid.UUID) error
	// OnUnsubscribe, if set, runs once when the subscription ends for any reason.
	OnUnsubscribe func(connection *Connection, id uuid.UUID)
}

// HandleChannel registers the handler of a channel kind.
func (h *Hub) HandleChannel(kind api.ChannelKind, handler ChannelHandler) {
	h.channelHandlers[kind] = handler
}

// ListSubscribers returns this instance's subscribers of channel.
func (h *Hub) ListSubscribers(channel api.Channel) []*Connection {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return slices.Collect(maps.Keys(h.subscribers[channel]))
}

// Broadcast sends frame to this instance's subscribers of channel.
func (h *Hub) Broadcast(channel api.Channel, frame Frame) {
	for _, connection := range h.ListSubscribers(channel) {
		connection.SendFrame(frame)
	}
}

// Unsubscribe ends a subscription, if it exists, and calls the channel's OnUnsubscribe.
func (h *Hub) Unsubscribe(connection *Connection, channel api.Channel) {
	h.mutex.Lock()
	_, wasSubscribed := h.subscribers[channel][connection]
	removeFromSet(h.subscribers, channel, connection)
	connection.channels = slices.DeleteFunc(connection.channels, func(other api.Channel) bool { return other == channel })
	h.mutex.Unlock()

	if onUnsubscribe := h.channelHandlers[channel.Kind].OnUnsubscribe; wasSubscribed && onUnsubscribe != nil {
		onUnsubscribe(connection, channel.ID)
	}
}

func (c *Connection) listChannels() []api.Channel {
	c.hub.mutex.RLock()
	defer c.hub.mutex.RUnlock()
	return slices.Clone(c.channels)
}

func (h *Hub) handleSubscribe(ctx context.Context, connection *Connection, message api.SubscribeMessage) error {
	channel := message.Channel
	handler, isKnown := h.channelHandlers[channel.Kind]
	if !isKnown {
		return apierror.NotFound("channel")
	}
	if err := handler.Authorize(ctx, connection, channel.ID); err != nil {
		return err
	}
	if err := h.addSubscriber(connection, channel); err != nil || handler.OnSubscribe == nil {
		return err
	}
	if err := handler.OnSubscribe(ctx, connection, channel.ID); err != nil {
		h.Unsubscribe(connection, channel)
		return err
	}
	return nil
}

func (h *Hub) addSubscriber(connection *Connection, channel api.Channel) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if slices.Contains(connection.channels, channel) {
		return nil
	}
	if len(connection.channels) >= maxChannelsPerConnection {
		return apierror.InvalidField("channel", fmt.Sprintf("exceeds the limit of %d subscriptions", maxChannelsPerConnection))
	}
	connection.channels = append(connection.channels, channel)
	addToSet(h.subscribers, channel, connection)
	return nil
}

func (h *Hub) handleUnsubscribe(_ context.Context, connection *Connection, message api.UnsubscribeMessage) error {
	h.Unsubscribe(connection, message.Channel)
	return nil
}
