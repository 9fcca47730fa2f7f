package profiles_test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/points"
	"floodlight/internal/profiles"
	"floodlight/internal/testserver"
	"floodlight/internal/users"
)

func TestOthersSeeUpdatedProfileText(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()

	updateProfile(owner, api.ProfileUpdateRequest{DisplayName: " Maya  Okafor ", Mood: "Nervous\n😬", About: "Row F\r\n<b>North</b> Stand"})

	actual := getProfile(server.CreateUser(), owner)
	assert.Equal(t, "Maya Okafor", actual.User.DisplayName)
	assert.Equal(t, "Nervous 😬", actual.Mood)
	assert.Equal(t, "Row F\n<b>North</b> Stand", actual.About)
}

func TestUpdateAcceptsLimitsInCodePoints(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()
	request := api.ProfileUpdateRequest{DisplayName: strings.Repeat("🏆", 40), Mood: strings.Repeat("🏆", 40), About: strings.Repeat("🏆", 500)}

	assert.Equal(t, request.About, updateProfile(user, request).About)
}

func TestUpdateNamesInvalidField(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()
	for expected, request := range map[string]api.ProfileUpdateRequest{
		"displayName":  {DisplayName: "  "},
		"mood":         {DisplayName: "Maya", Mood: strings.Repeat("a", 41)},
		"about":        {DisplayName: "Maya", About: strings.Repeat("a", 501)},
		"removeAvatar": {DisplayName: "Maya", AvatarID: new(uuid.New()), RemoveAvatar: true},
	} {
		actual := user.Put("/me/profile", request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

		assert.Equal(t, &expected, actual.Field)
	}
}

func TestTextUpdateKeepsAvatar(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()
	avatar := user.UploadImage()
	updateProfile(user, api.ProfileUpdateRequest{DisplayName: "Maya", AvatarID: &avatar.ID})

	actual := updateProfile(user, api.ProfileUpdateRequest{DisplayName: "Maya", Mood: "Hopeful"})

	assert.Equal(t, &avatar.ThumbnailURL, actual.AvatarURL)
}

func TestUpdateRemovesAvatar(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()
	updateProfile(user, api.ProfileUpdateRequest{DisplayName: "Maya", AvatarID: new(user.UploadImage().ID)})

	actual := updateProfile(user, api.ProfileUpdateRequest{DisplayName: "Maya", RemoveAvatar: true})

	assert.Nil(t, actual.AvatarURL)
}

func TestAnotherUsersImageAsAvatarChangesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()

	response := user.Put("/me/profile", api.ProfileUpdateRequest{DisplayName: "Changed", AvatarID: new(server.CreateUser().UploadImage().ID)})

	assert.Equal(t, http.StatusBadRequest, response.Status)
	assert.Equal(t, user.Account, user.GetAccount())
}

func TestProfileHasBoundsOfCurrentTier(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, expected := range []api.Profile{
		{Points: 3710, TierMinPoints: 3200, NextTierMinPoints: new(4050)},
		{Points: 12_000, TierMinPoints: 11_250},
	} {
		user := server.CreateUser()
		server.RunTransaction(func(_ context.Context, tx *database.Tx) error {
			points.Award(tx, points.Entry{
				UserID: user.ID, Amount: expected.Points, Reason: points.ReasonGiftCode, SourceType: points.SourceGiftCode,
			})
			return nil
		})

		actual := getProfile(user, user)

		assert.Equal(t, expected, api.Profile{Points: actual.Points, TierMinPoints: actual.TierMinPoints, NextTierMinPoints: actual.NextTierMinPoints})
	}
}

func TestBlockHidesProfileInBothDirections(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()
	server.InsertBlock(blocker, blocked)

	blocker.Get(getUserPath(blocked)+"/profile").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	blocked.Get(getUserPath(blocker)+"/profile").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletedUserHasNoProfile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	deleted := server.CreateUser()
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return users.Anonymize(ctx, tx, deleted.ID) })

	server.CreateUser().Get(getUserPath(deleted)+"/profile").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestClearProfileKeepsOnlyNames(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	updateProfile(user, api.ProfileUpdateRequest{DisplayName: user.DisplayName, Mood: "Rude", About: "Ruder", AvatarID: new(user.UploadImage().ID)})

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return profiles.ClearProfile(ctx, tx, user.ID) })

	assert.Equal(t, user.Account, user.GetAccount())
}

func getUserPath(user *testserver.Client) string {
	return "/users/" + user.ID.String()
}

func getProfile(viewer, owner *testserver.Client) api.Profile {
	return testserver.Decode[api.Profile](viewer.Get(getUserPath(owner) + "/profile"))
}

func updateProfile(user *testserver.Client, request api.ProfileUpdateRequest) api.Account {
	return testserver.Decode[api.Account](user.Put("/me/profile", request))
}
