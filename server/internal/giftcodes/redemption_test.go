package giftcodes_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/giftcodes"
	"floodlight/internal/testserver"
)

const (
	redemptionsPath = "/gift-code-redemptions"
	validCode       = "KICKOFF50"
	codeLifetime    = 24 * time.Hour
)

func TestPointsCodeRaisesPointsAndRank(t *testing.T) {
	t.Parallel()
	user := startWithCode(t, 1).CreateUser()

	actual := testserver.Decode[api.GiftReward](redeemCode(user, validCode))

	assert.Equal(t, api.GiftReward{Type: api.GiftRewardTypePoints, Points: new(50)}, actual)
	assert.Equal(t, 50, user.GetAccount().Points)
	assert.Equal(t, 2, user.GetAccount().RankTier)
}

func TestTrophyCodeAwardsTrophy(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()

	reward := testserver.Decode[api.GiftReward](redeemCode(user, createTrophyCode(t, server)))

	actual := testserver.Decode[api.TrophyList](user.Get("/users/" + user.ID.String() + "/trophies")).Items[0]
	assert.Equal(t, "Golden ticket", actual.Name)
	assert.Equal(t, &actual, reward.Trophy)
}

func TestOwnedTrophyKeepsCodeForSomeoneElse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	redeemCode(owner, createTrophyCode(t, server)).RequireSuccess()
	singleUseCode := createTrophyCode(t, server)

	redeemCode(owner, singleUseCode).RequireError(http.StatusConflict, api.ErrorCodeGiftCodeTrophyOwned)

	redeemCode(server.CreateUser(), singleUseCode).RequireSuccess()
}

func TestCaseSpacesAndHyphensAreIgnored(t *testing.T) {
	t.Parallel()
	server := startWithCode(t, 100)
	for _, input := range []string{"kickoff50", " Kick-Off 50\n", "KICK–OFF\u00a050", "\u202dKICKOFF50\u202c", "ＫＩＣＫＯＦＦ５０", "KİCKOFF50", "kıckoff50"} {
		assert.NoError(t, redeemCode(server.CreateUser(), input).CheckSuccess(), input)
	}
}

func TestUnknownCodeIsRefused(t *testing.T) {
	t.Parallel()
	user := startWithCode(t, 1).CreateUser()
	for _, input := range []string{"KICKOFF51", "KICK%", "---", "⚽"} {
		redeemCode(user, input).RequireError(http.StatusNotFound, api.ErrorCodeGiftCodeUnknown)
	}
}

func TestCodeExpiresOnTime(t *testing.T) {
	t.Parallel()
	server := startWithCode(t, 2)
	server.Clock.Advance(codeLifetime - time.Second)
	redeemCode(server.CreateUser(), validCode).RequireSuccess()

	server.Clock.Advance(time.Second)

	redeemCode(server.CreateUser(), validCode).RequireError(http.StatusConflict, api.ErrorCodeGiftCodeExpired)
}

func TestRevokedCodeIsExpired(t *testing.T) {
	t.Parallel()
	server := startWithCode(t, 1)

	require.NoError(t, giftcodes.RevokeCode(t.Context(), server.DB, "kick-off-50"))

	redeemCode(server.CreateUser(), validCode).RequireError(http.StatusConflict, api.ErrorCodeGiftCodeExpired)
}

func TestSecondRedemptionIsAlreadyRedeemed(t *testing.T) {
	t.Parallel()
	user := startWithCode(t, 1).CreateUser()
	redeemCode(user, validCode).RequireSuccess()

	redeemCode(user, validCode).RequireError(http.StatusConflict, api.ErrorCodeGiftCodeAlreadyRedeemed)
}

func TestTwentyConcurrentUsersGetFiveRewards(t *testing.T) {
	t.Parallel()
	server := startWithCode(t, 5)
	members := testserver.RunConcurrently(20, func(int) *testserver.Client { return server.CreateUser() })

	responses := testserver.RunConcurrently(20, func(index int) testserver.Response { return redeemCode(members[index], validCode) })

	for _, response := range responses {
		if response.Status != http.StatusCreated {
			response.RequireError(http.StatusConflict, api.ErrorCodeGiftCodeUsedUp)
		}
	}
	assert.Equal(t, 5, testserver.CountStatuses(responses)[http.StatusCreated])
	assert.Equal(t, 5*50, testserver.QueryValue[int](server, `SELECT sum(points) FROM user_points`))
}

func TestRepeatedRequestShowsRewardAndGrantsItOnce(t *testing.T) {
	t.Parallel()
	user := startWithCode(t, 1).CreateUser()
	request := api.GiftCodeRedemptionRequest{ID: uuid.New(), Code: validCode}

	responses := testserver.RunConcurrently(3, func(int) testserver.Response { return user.Post(redemptionsPath, request) })

	for _, response := range responses {
		assert.Equal(t, new(50), testserver.Decode[api.GiftReward](response).Points)
	}
	assert.Equal(t, 50, user.GetAccount().Points)
}

func TestAnotherUsersRequestIDIsConflict(t *testing.T) {
	t.Parallel()
	server := startWithCode(t, 2)
	request := api.GiftCodeRedemptionRequest{ID: uuid.New(), Code: validCode}
	server.CreateUser().Post(redemptionsPath, request).RequireSuccess()

	server.CreateUser().Post(redemptionsPath, request).RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestConcurrentGuessesStopAtTen(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()

	actual := testserver.CountStatuses(guessCodes(user, 14))

	assert.Equal(t, map[int]int{http.StatusNotFound: 10, http.StatusTooManyRequests: 4}, actual)
}

func TestGuessLimitRefusesValidCodeUntilRetryTime(t *testing.T) {
	t.Parallel()
	server := startWithCode(t, 1)
	user := server.CreateUser()
	guessCodes(user, 10)

	refusal := redeemCode(user, validCode).RequireError(http.StatusTooManyRequests, api.ErrorCodeGiftCodeLocked)
	server.Clock.Advance(time.Duration(*refusal.RetryAfterSeconds) * time.Second)

	redeemCode(user, validCode).RequireSuccess()
}

func TestSameUnknownCodeIsOneGuess(t *testing.T) {
	t.Parallel()
	user := startWithCode(t, 1).CreateUser()

	for range 10 {
		redeemCode(user, "MISTYPED")
	}

	redeemCode(user, validCode).RequireSuccess()
}

// startWithCode starts a server on which validCode gives 50 points.
func startWithCode(t *testing.T, maxUses int) *testserver.Server {
	server := testserver.Start(t)
	draft := buildDraft()
	draft.MaxUses = maxUses
	_, err := giftcodes.CreateCode(t.Context(), server.DB, draft)
	require.NoError(t, err)
	return server
}

func buildDraft() giftcodes.GiftCode {
	return giftcodes.GiftCode{
		Code: validCode, RewardType: api.GiftRewardTypePoints, RewardValue: "50",
		MaxUses: 1, ExpiresAt: testserver.StartTime.Add(codeLifetime),
	}
}

func createTrophyCode(t *testing.T, server *testserver.Server) string {
	draft := buildDraft()
	draft.Code, draft.RewardType, draft.RewardValue = "", api.GiftRewardTypeTrophy, "goldenTicket"
	created, err := giftcodes.CreateCode(t.Context(), server.DB, draft)
	require.NoError(t, err)
	return created.Code
}

func redeemCode(user *testserver.Client, code string) testserver.Response {
	return user.Post(redemptionsPath, api.GiftCodeRedemptionRequest{ID: uuid.New(), Code: code})
}

func guessCodes(user *testserver.Client, count int) []testserver.Response {
	return testserver.RunConcurrently(count, func(index int) testserver.Response { return redeemCode(user, fmt.Sprint("GUESS", index)) })
}
