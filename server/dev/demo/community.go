package demo

import (
	"context"
	"embed"
	"time"

	"github.com/jonboulle/clockwork"

	"floodlight/dev/apiclient"
	"floodlight/dev/logins"
	"floodlight/internal/api"
	"floodlight/internal/database"
)

const day = 24 * time.Hour

//go:embed photos
var photos embed.FS

// community is the state that the seeding steps share. Its helpers panic on failure.
type community struct {
	ctx       context.Context
	db        *database.DB
	issuer    logins.Issuer
	baseURL   string
	clock     *clockwork.FakeClock
	startedAt time.Time
	// members is keyed by username.
	members map[string]*member
}

// member is a signed-in demo user.
type member struct {
	api.Account
	ctx    context.Context
	client apiclient.Client
}

// setAge dates what is created next at age before the start of seeding.
func (c *community) setAge(age time.Duration) {
	c.clock.Advance(c.startedAt.Add(-age).Sub(c.clock.Now()))
}

func (c *community) runTransaction(work func(tx *database.Tx) error) {
	requireSuccess(database.RunTransaction(c.ctx, c.db, work))
}

// sendRequest calls the API as the member and requires a 2xx status.
func (m *member) sendRequest(method, path string, body any) apiclient.Response {
	response := requireValue(m.client.Send(m.ctx, method, path, body))
	requireSuccess(response.CheckSuccess())
	return response
}

// uploadPhoto uploads a file of the photos directory and returns the image's id.
func (m *member) uploadPhoto(fileName string) api.ID {
	content := requireValue(photos.ReadFile("photos/" + fileName))
	return decodeBody[api.Image](requireValue(m.client.Upload(m.ctx, "/media", content))).ID
}

func decodeBody[Body any](response apiclient.Response) Body {
	return requireValue(apiclient.Decode[Body](response))
}

func requireValue[Value any](value Value, err error) Value {
	requireSuccess(err)
	return value
}

func requireSuccess(err error) {
	if err != nil {
		panic(err)
	}
}
