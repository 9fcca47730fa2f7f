package demo

import (
	"context"

	"floodlight/dev/logins"
)

func seedRooms(*community) {}

// RunLiveActivity keeps the demo rooms live on the server at baseURL until ctx is cancelled.
func RunLiveActivity(context.Context, string, logins.Issuer) {}
