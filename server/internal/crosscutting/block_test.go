package crosscutting_test

import (
	"bytes"
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func containsMarker(content []byte) bool {
	return bytes.Contains(bytes.ToLower(content), []byte(marker))
}

// findOperationsWithMarker calls every GET operation as the viewer, with every combination of
// arguments, and returns the ids of those whose response holds the marker.
func (f *fixture) findOperationsWithMarker() []string {
	var ids []string
	for _, o := range listOperations() {
		showsMarker := func(values arguments) bool { return containsMarker(f.viewer.Get(o.formatURL(values)).Body) }
		if o.method == http.MethodGet && slices.ContainsFunc(f.listArgumentCombinations(o), showsMarker) {
			ids = append(ids, o.id)
		}
	}
	return ids
}

func TestFixtureShowsTheMarkerOnEverySurfaceWithoutABlock(t *testing.T) {
	f := startFixture(t)

	assert.Subset(t, f.findOperationsWithMarker(), []string{
		"getAlbum", "getGame", "getGameLobby", "getLeaderboard", "getPhotoPost", "getProfile", "getRoom",
		"getThread", "getTopic", "listAlbums", "listCategories", "listComments", "listConversations",
		"listFeed", "listFriends", "listMessages", "listNotifications", "listProfileVisits", "listReplies",
		"listRoomChatMessages", "listRooms", "listTimeline", "listTopics", "searchPosts", "searchUsers",
	})
}

func TestBlockerFindsTheMarkerOnlyInTheBlockedList(t *testing.T) {
	f := startFixture(t)

	f.viewer.Block(f.author)

	assert.Equal(t, []string{"listBlockedUsers"}, f.findOperationsWithMarker())
}

func TestBlockedUserFindsTheMarkerNowhere(t *testing.T) {
	f := startFixture(t)

	f.author.Block(f.viewer)

	assert.Empty(t, f.findOperationsWithMarker())
}

func TestResumedStreamHoldsNoMarker(t *testing.T) {
	f := startFixture(t)

	f.viewer.Block(f.author)

	socket := f.viewer.Resume(0)
	require.False(t, socket.Ready.IsReloadRequired)
	for isBlockRead := false; !isBlockRead; {
		_, frame := socket.ReadFrame()
		assert.False(t, containsMarker(frame), "frame: %s", frame)
		isBlockRead = bytes.Contains(frame, []byte(api.BlockChangedEventTypeBlockChanged))
	}
}

func TestThirdUsersRosterStillListsTheBlockedUser(t *testing.T) {
	f := startFixture(t)
	f.viewer.Block(f.author)
	socket := f.viewer.Connect()

	socket.Subscribe(api.ChannelKindRoom, f.hostRoomID)

	snapshot := testserver.ReadMessage[map[string]any](socket, api.RoomSnapshotMessageTypeRoomSnapshot)
	assert.Contains(t, fmt.Sprint(snapshot["participants"]), f.author.DisplayName)
	assert.NotContains(t, fmt.Sprint(snapshot), personalText)
}
