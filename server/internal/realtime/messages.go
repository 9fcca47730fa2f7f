package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"runtime/debug"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/httpserver"
)

// maxEchoedLength bounds the client's text that a failure repeats, and so the size of a full queue.
const maxEchoedLength = 200

type messageHandler func(ctx context.Context, connection *Connection, encoded []byte) error

// messageHeader holds the fields by which a message is dispatched and a failure is attributed.
type messageHeader struct {
	Type    string       `json:"type"`
	Channel *api.Channel `json:"channel"`
}

// HandleMessage registers the handler of one member of the contract's ClientMessage. The message
// has passed httpserver.CheckInput. An error is sent to the client as a failure message.
func HandleMessage[Message any](hub *Hub, messageType string, handle func(ctx context.Context, connection *Connection, message Message) error) {
	hub.messageHandlers[messageType] = func(ctx context.Context, connection *Connection, encoded []byte) error {
		var message Message
		if err := json.Unmarshal(encoded, &message); err != nil {
			return newDecodingError(err)
		}
		if err := httpserver.CheckInput(&message); err != nil {
			return err
		}
		return handle(ctx, connection, message)
	}
}

func (h *Hub) dispatchMessage(connection *Connection, encoded []byte) {
	ctx, cancel := context.WithTimeout(h.ctx, handlerTimeout)
	defer cancel()

	var header messageHeader
	if err := h.runHandler(ctx, connection, encoded, &header); err != nil {
		failure := api.FailureMessage{
			Type:        api.FailureMessageTypeFailure,
			MessageType: fmt.Sprintf("%.*s", maxEchoedLength, header.Type),
			Error:       httpserver.ClassifyError(ctx, "socket message "+header.Type, err).Body,
		}
		if header.Channel != nil && header.Channel.Kind.Valid() {
			failure.Channel = header.Channel
		}
		connection.Send(failure)
	}
}

func (h *Hub) runHandler(ctx context.Context, connection *Connection, encoded []byte, header *messageHeader) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	if err := json.Unmarshal(encoded, header); err != nil {
		return newDecodingError(err)
	}
	handle, isKnown := h.messageHandlers[header.Type]
	if !isKnown {
		return apierror.InvalidField("type", "is not a client message type")
	}
	return handle(ctx, connection, encoded)
}

func newDecodingError(cause error) *apierror.Error {
	return apierror.BadRequest(api.ErrorCodeInvalidRequest, fmt.Sprintf("%.*s", maxEchoedLength, cause.Error()))
}

func answerPing(_ context.Context, connection *Connection, _ api.PingMessage) error {
	connection.Send(api.PongMessage{Type: api.PongMessageTypePong})
	return nil
}
