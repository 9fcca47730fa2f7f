package httpserver_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/config"
	"floodlight/internal/testserver"
)

func TestHealthCheckAnswersGetAndHeadWithoutToken(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).CreateAnonymousClient()

	for _, method := range []string{http.MethodGet, http.MethodHead} {
		assert.Equal(t, http.StatusNoContent, client.Send(method, "/healthz", nil).Status)
	}
}

func TestMalformedQueryGets400(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()

	for _, path := range []string{"/users", "/users?query=a%00", "/users?query=%ff", "/users?query=a&limit=101", "/notifications?cursor=abc"} {
		user.Get(path).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestMalformedBodyGets400(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).CreateAnonymousClient()

	for _, body := range []string{``, `null`, `{`, `{"phone":7}`, `{"phone":"+44\u00007400123456"}`} {
		client.Post("/auth/request-code", []byte(body)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestOversizedBodyGets413(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).CreateAnonymousClient()

	response := client.Post("/auth/request-code", api.RequestCodeRequest{Phone: strings.Repeat("1", 300_000)})

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge)
}

func TestUserRateLimitSparesOtherUsers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(settings *config.Config) { settings.UserRequestsPerMinute = 2 })
	busyUser := server.CreateUser()

	responses := testserver.RunConcurrently(8, func(int) testserver.Response { return busyUser.Get("/me") })

	assert.Positive(t, testserver.CountStatuses(responses)[http.StatusTooManyRequests])
	server.CreateUser().Get("/me").RequireSuccess()
}

func TestInternalErrorTextStaysOnServer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	_, err := server.DB.Exec(t.Context(), `DROP TABLE notification_settings CASCADE`)
	require.NoError(t, err)

	refusal := user.Get("/me/notification-settings").RequireError(http.StatusInternalServerError, api.ErrorCodeInternal)

	assert.Equal(t, "internal server error", refusal.Message)
}
