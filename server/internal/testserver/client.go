package testserver

import (
	"bytes"
	"context"
	"encoding/json"
	"image"
	"image/jpeg"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"floodlight/dev/apiclient"
	"floodlight/dev/logins"
	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/realtime"
	"floodlight/internal/users"
)

// Client calls a server. Its Account is the user as of sign-in, and is zero for an anonymous client.
type Client struct {
	api.Account
	API apiclient.Client
	t   testing.TB
}

// Response is a response that conforms to the contract.
type Response struct {
	apiclient.Response
	t testing.TB
}

// NewClient returns a client for any server, with a zero session for an anonymous one.
func NewClient(t testing.TB, serverURL string, session api.Session) *Client {
	return &Client{Account: session.User, API: apiclient.Client{BaseURL: serverURL, Token: session.Token}, t: t}
}

// CreateAnonymousClient returns a client without a token.
func (s *Server) CreateAnonymousClient() *Client {
	return NewClient(s.t, s.URL, api.Session{})
}

// CreateUser returns a new signed-in member with generated names.
func (s *Server) CreateUser() *Client {
	s.t.Helper()
	return s.CreateUserWith(logins.Profile{})
}

// CreateUserWith returns a new signed-in member.
func (s *Server) CreateUserWith(profile logins.Profile) *Client {
	s.t.Helper()
	session, err := s.issuer.CreateUser(s.t.Context(), profile)
	require.NoError(s.t, err)
	return NewClient(s.t, s.URL, session)
}

// CreateModerator returns a new signed-in moderator.
func (s *Server) CreateModerator() *Client {
	s.t.Helper()
	moderator := s.CreateUser()
	s.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		return users.SetRole(ctx, tx, moderator.ID, api.UserRoleModerator)
	})
	return moderator
}

// SignIn returns user on another device: a new session on this instance.
func (s *Server) SignIn(user *Client) *Client {
	s.t.Helper()
	session, err := s.issuer.SignIn(s.t.Context(), user.Username)
	require.NoError(s.t, err)
	return NewClient(s.t, s.URL, session)
}

// InsertBlock stores a block without the side effects of the block operation, so that a test shows
// that reads apply it.
func (s *Server) InsertBlock(blocker, blocked *Client) {
	s.t.Helper()
	s.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		realtime.NotifyAccessChanged(tx, blocker.ID)
		realtime.NotifyAccessChanged(tx, blocked.ID)
		_, err := tx.Exec(ctx, `INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)`, blocker.ID, blocked.ID, tx.Now)
		return err
	})
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Send sends body, unless it is nil, as JSON. A []byte body is sent as it is.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	return c.checkResponse(c.API.Send(c.t.Context(), method, path, body))
}

// Upload posts a file.
func (c *Client) Upload(path string, content []byte) Response {
	c.t.Helper()
	return c.checkResponse(c.API.Upload(c.t.Context(), path, content))
}

// UploadImage uploads a small JPEG.
func (c *Client) UploadImage() api.Image {
	c.t.Helper()
	return Decode[api.Image](c.Upload("/media", EncodeSmallJPEG(c.t)))
}

// EncodeSmallJPEG returns a valid upload.
func EncodeSmallJPEG(t testing.TB) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 16, 12)), nil))
	return content.Bytes()
}

// GetAccount returns the user's current account.
func (c *Client) GetAccount() api.Account {
	c.t.Helper()
	return Decode[api.Account](c.Get("/me"))
}

// ListNotifications returns the user's notifications of the given types, newest first.
func (c *Client) ListNotifications(types ...api.NotificationType) []api.Notification {
	c.t.Helper()
	all := Decode[api.NotificationPage](c.Get("/notifications?limit=100")).Items
	return slices.DeleteFunc(all, func(notification api.Notification) bool { return !slices.Contains(types, notification.Type) })
}

func (c *Client) checkResponse(response apiclient.Response, err error) Response {
	c.t.Helper()
	require.NoError(c.t, err)
	require.NoError(c.t, validateResponse(c.t.Context(), response), "%s %s", response.Request.Method, response.Request.URL)
	return Response{Response: response, t: c.t}
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.NoError(r.t, r.CheckSuccess())
}

// RequireError fails the test unless the response is the expected error, and returns its body.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	var actual api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &actual))
	require.Equal(r.t, expectedCode, actual.Code, "message: %s", actual.Message)
	return actual
}

// Decode returns the JSON body, and fails the test unless the status is 2xx.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	body, err := apiclient.Decode[Body](response.Response)
	require.NoError(response.t, err)
	return body
}

// CountStatuses returns how many responses have each status.
func CountStatuses(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
