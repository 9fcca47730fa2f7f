package users_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/dev/logins"
	"floodlight/internal/api"
	"floodlight/internal/testserver"
	"floodlight/internal/users"
)

func TestNormalizeUsernameAcceptsTypedForms(t *testing.T) {
	for _, input := range []string{"ilker_9", "ILKER_9", "İLKER_9", "ılker_9", " @ilker_9 ", "\u202dilker_9\u202c", "ｉｌｋｅｒ＿９"} {
		actual, err := users.NormalizeUsername(input)

		require.NoError(t, err, input)
		assert.Equal(t, "ilker_9", actual, input)
	}
}

func TestNormalizeUsernameRefusesOtherCharactersAndLengths(t *testing.T) {
	for _, input := range []string{"ab", "twenty_one_characters", "two words", "josé", "a.b.c"} {
		_, err := users.NormalizeUsername(input)

		assert.ErrorContains(t, err, "usernameInvalid", input)
	}
}

func TestUsernameAvailabilityReportsTakenName(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateUserWith(logins.Profile{Username: "maya"})

	actual := testserver.Decode[api.UsernameAvailability](server.CreateUser().Get("/username-availability?username=MAYA"))

	assert.Equal(t, api.UsernameAvailability{Username: "maya", IsAvailable: false}, actual)
}

func TestSetupCannotChangeUsername(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()

	response := user.Put("/me/setup", api.ProfileSetupRequest{Username: "another", DisplayName: "Another"})

	response.RequireError(http.StatusConflict, api.ErrorCodeProfileAlreadyComplete)
}

func TestSearchIgnoresCaseAndDiacritics(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateUserWith(logins.Profile{Username: "number_nine", DisplayName: "İlker Yıldız"})

	assert.Equal(t, []string{"number_nine"}, searchUsernames(server.CreateUser(), "ilker  YILDIZ"))
}

func TestSearchListsExactUsernameFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateUserWith(logins.Profile{Username: "leon", DisplayName: "L"})
	server.CreateUserWith(logins.Profile{Username: "leo", DisplayName: "Leonard Brandt"})

	assert.Equal(t, []string{"leo", "leon"}, searchUsernames(server.CreateUser(), "@leo"))
}

func TestSearchFindsExactUsernameAmongHundredsOfMatches(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, err := server.DB.Exec(t.Context(), `
		WITH created AS (
			INSERT INTO users (id, username, created_at)
			SELECT gen_random_uuid(), 'leo' || index, now() FROM generate_series(1, 300) AS index RETURNING id
		)
		INSERT INTO user_points (user_id) SELECT id FROM created`)
	require.NoError(t, err)
	server.CreateUserWith(logins.Profile{Username: "leo"})

	assert.Equal(t, "leo", searchUsernames(server.CreateUser(), "leo")[0])
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateUser()
	server.CreateUserWith(logins.Profile{Username: "loyal", DisplayName: "100% Harbour"})

	assert.Equal(t, []string{"loyal"}, searchUsernames(server.CreateUser(), "%"))
}

func TestSearchForLoneAtSignFindsNobody(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateUser()

	assert.Empty(t, searchUsernames(server.CreateUser(), "@"))
}

func TestSearchHidesUserWhoBlockedViewer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer, blocker := server.CreateUser(), server.CreateUser()
	server.InsertBlock(blocker, viewer)

	assert.Empty(t, searchUsernames(viewer, blocker.Username))
}

func searchUsernames(viewer *testserver.Client, query string) []string {
	var usernames []string
	for _, user := range testserver.Decode[api.UserList](viewer.Get("/users?query=" + url.QueryEscape(query))).Items {
		usernames = append(usernames, user.Username)
	}
	return usernames
}
