package main

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/dev/logins"
	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func createMember(t *testing.T, username string) *testserver.Client {
	server := testserver.Start(t)
	t.Setenv("DATABASE_URL", server.Config.DatabaseURL)
	return server.CreateUserWith(logins.Profile{Username: username})
}

func runModeratorsCommand(t *testing.T, arguments ...string) (string, error) {
	var output strings.Builder
	command := newModeratorsCommand()
	command.SetArgs(arguments)
	command.SetOut(&output)
	command.SetErr(&output)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func TestModeratorsGrantAndRevokeApplyToOpenSessions(t *testing.T) {
	member := createMember(t, "ines_d")

	_, err := runModeratorsCommand(t, "grant", "ines_d")
	require.NoError(t, err)
	member.Get("/moderation/reports").RequireSuccess()

	_, err = runModeratorsCommand(t, "revoke", "ines_d")
	require.NoError(t, err)
	member.Get("/moderation/reports").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestModeratorsListShowsGrantedUsername(t *testing.T) {
	createMember(t, "ines_d")
	_, err := runModeratorsCommand(t, "grant", "Ines_D")
	require.NoError(t, err)

	actual, err := runModeratorsCommand(t, "list")

	require.NoError(t, err)
	assert.Equal(t, "ines_d\n", actual)
}

func TestModeratorsGrantNamesAnUnknownUsername(t *testing.T) {
	createMember(t, "ines_d")

	_, err := runModeratorsCommand(t, "grant", "nobody")

	require.EqualError(t, err, `no user has the username "nobody"`)
}
