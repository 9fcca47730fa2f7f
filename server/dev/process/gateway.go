package process

import (
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"

	"floodlight/internal/auth"
	"floodlight/internal/notifications"
)

// StartGateway serves POST /sms and POST /push on loopback and passes each request to a sender.
func StartGateway(smsSender auth.SmsSender, pushSender notifications.PushSender) *httptest.Server {
	mux := http.NewServeMux()
	mux.Handle("POST /sms", newGatewayHandler(smsSender.SendSms))
	mux.Handle("POST /push", newGatewayHandler(pushSender.SendPush))
	return httptest.NewServer(mux)
}

func newGatewayHandler[Payload any](send func(context.Context, Payload) error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		var payload Payload
		if err := json.NewDecoder(r.Body).Decode(&payload); err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
		} else if err := send(r.Context(), payload); err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
		}
	}
}
