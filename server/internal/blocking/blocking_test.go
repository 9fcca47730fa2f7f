package blocking_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func startServer(t *testing.T) (server *testserver.Server, blocker, blocked *testserver.Client) {
	t.Helper()
	t.Parallel()
	server = testserver.Start(t)
	return server, server.CreateUser(), server.CreateUser()
}

func listBlockedIDs(blocker *testserver.Client) []api.ID {
	var ids []api.ID
	for _, entry := range testserver.Decode[api.BlockedUserPage](blocker.Get("/blocks")).Items {
		ids = append(ids, entry.User.ID)
	}
	return ids
}

func getProfile(viewer, owner *testserver.Client) testserver.Response {
	return viewer.Get(fmt.Sprintf("/users/%s/profile", owner.ID))
}

func TestBlockHidesBothUsersUntilItIsLifted(t *testing.T) {
	_, blocker, blocked := startServer(t)

	blocker.Block(blocked)
	getProfile(blocker, blocked).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	getProfile(blocked, blocker).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	blocker.Delete("/blocks/" + blocked.ID.String()).RequireSuccess()
	getProfile(blocker, blocked).RequireSuccess()
	getProfile(blocked, blocker).RequireSuccess()
}

func TestListHoldsOnlyTheCallersBlocksLatestFirst(t *testing.T) {
	server, blocker, blocked := startServer(t)
	later := server.CreateUser()

	blocker.Block(blocked)
	blocker.Block(later)
	blocker.Block(blocked)

	assert.Equal(t, []api.ID{later.ID, blocked.ID}, listBlockedIDs(blocker))
	assert.Empty(t, listBlockedIDs(blocked))
}

func TestUnblockLeavesTheOtherUsersBlock(t *testing.T) {
	_, first, second := startServer(t)
	first.Block(second)
	second.Block(first)

	first.Delete("/blocks/" + second.ID.String()).RequireSuccess()

	getProfile(first, second).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOnlyAnotherExistingUserCanBeBlocked(t *testing.T) {
	_, blocker, _ := startServer(t)

	blocker.Put("/blocks/"+blocker.ID.String(), nil).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	blocker.Put("/blocks/"+uuid.NewString(), nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOnlyTheBlockersDevicesAreTold(t *testing.T) {
	server, blocker, blocked := startServer(t)
	blockerSocket, blockedSocket := blocker.Connect(), blocked.Connect()

	blocker.Block(blocked)

	event := testserver.ReadEvent[api.BlockChangedEvent](blockerSocket, api.BlockChangedEventTypeBlockChanged)
	assert.Equal(t, api.BlockChangedEvent{Type: api.BlockChangedEventTypeBlockChanged, UserID: blocked.ID, IsBlocked: true}, event)
	// The stream is ordered, so an event of the first block would precede this one.
	other := server.CreateUser()
	blocked.Block(other)
	assert.Equal(t, other.ID, testserver.ReadEvent[api.BlockChangedEvent](blockedSocket, api.BlockChangedEventTypeBlockChanged).UserID)
}

func TestListLeavesOutDeletedUsers(t *testing.T) {
	server, blocker, blocked := startServer(t)
	blocker.Block(blocked)

	server.DeleteAccount(blocked)

	require.Empty(t, listBlockedIDs(blocker))
}
