package auth_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"floodlight/dev/logins"
	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/testserver"
	"floodlight/internal/users"
)

const day = 24 * time.Hour

func TestNewUserCanOnlySetUpProfile(t *testing.T) {
	user := startFixture(t).signIn()
	assert.False(t, user.IsProfileComplete)
	user.Get("/notifications").RequireError(http.StatusForbidden, api.ErrorCodeProfileIncomplete)

	user.Put("/me/setup", api.ProfileSetupRequest{Username: "ILKER_9", DisplayName: "İlker"}).RequireSuccess()

	user.Get("/notifications").RequireSuccess()
}

func TestSetupStoresUploadedAvatar(t *testing.T) {
	user := startFixture(t).signIn()
	avatar := user.UploadImage()

	account := testserver.Decode[api.Account](user.Put("/me/setup", api.ProfileSetupRequest{Username: "maya", DisplayName: "Maya", AvatarID: &avatar.ID}))

	assert.Equal(t, &avatar.ThumbnailURL, account.AvatarURL)
}

func TestSetupRefusesTakenUsername(t *testing.T) {
	f := startFixture(t)
	f.CreateUserWith(logins.Profile{Username: "maya"})

	response := f.signIn().Put("/me/setup", api.ProfileSetupRequest{Username: "Maya", DisplayName: "Maya"})

	response.RequireError(http.StatusConflict, api.ErrorCodeUsernameTaken)
}

func TestReturningUserGetsSameAccount(t *testing.T) {
	f := startFixture(t)
	expected := f.CreateUserWith(logins.Profile{Phone: phone})

	assert.Equal(t, expected.Account, f.signIn().Account)
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	f := startFixture(t)
	firstDevice := f.CreateUser()
	secondDevice := f.SignIn(firstDevice)

	firstDevice.Post("/auth/sign-out", nil).RequireSuccess()

	firstDevice.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	secondDevice.Get("/me").RequireSuccess()
}

func TestSessionDoesNotExpire(t *testing.T) {
	f := startFixture(t)
	user := f.CreateUser()

	f.Clock.Advance(1000 * day)

	user.Get("/me").RequireSuccess()
}

func TestTokenWithAlteredSignatureIsRefused(t *testing.T) {
	user := startFixture(t).CreateUser()
	user.API.Token = user.API.Token[:len(user.API.Token)-8] + "AAAAAAAA"

	user.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestSuspendedUserSeesEndDate(t *testing.T) {
	f := startFixture(t)
	until := testserver.StartTime.Add(7 * day)
	f.createSuspendedUser(&until)

	refusal := f.attemptSignIn().RequireError(http.StatusForbidden, api.ErrorCodeSuspended)

	assert.Equal(t, &until, refusal.SuspendedUntil)
	assert.Equal(t, new(false), refusal.Permanent)
}

func TestPermanentSuspensionStopsSignIn(t *testing.T) {
	f := startFixture(t)
	f.createSuspendedUser(nil)

	refusal := f.attemptSignIn().RequireError(http.StatusForbidden, api.ErrorCodeSuspended)

	assert.Equal(t, new(true), refusal.Permanent)
}

func TestWrongCodeDoesNotRevealSuspension(t *testing.T) {
	f := startFixture(t)
	f.createSuspendedUser(nil)

	f.verifyCode(getWrongCode(f.receiveCode(api.CodePurposeSignIn))).RequireError(http.StatusBadRequest, api.ErrorCodeCodeIncorrect)
}

func TestSuspensionEndsOnTime(t *testing.T) {
	f := startFixture(t)
	f.createSuspendedUser(new(testserver.StartTime.Add(7 * day)))

	f.Clock.Advance(7 * day)

	assert.Equal(t, api.UserStatusActive, f.signIn().GetAccount().Status)
}

func TestDeletedAccountsNumberShowsDateOfRelease(t *testing.T) {
	f := startFixture(t)
	f.CreateUserWith(logins.Profile{Phone: phone})
	f.deleteAccount().RequireSuccess()
	f.Clock.Advance(29 * day)

	refusal := f.attemptSignIn().RequireError(http.StatusForbidden, api.ErrorCodePhoneOnHold)

	assert.Equal(t, new(testserver.StartTime.Add(30*day)), refusal.AvailableAt)
}

func TestDeletedAccountsNumberIsFreeAfterThirtyDays(t *testing.T) {
	f := startFixture(t)
	deleted := f.CreateUserWith(logins.Profile{Phone: phone})
	f.deleteAccount().RequireSuccess()

	f.Clock.Advance(30 * day)

	assert.NotEqual(t, deleted.ID, f.signIn().ID)
}

func TestSuspensionStaysOnNumberAfterDeletion(t *testing.T) {
	f := startFixture(t)
	f.createSuspendedUser(nil)
	f.deleteAccount().RequireSuccess()

	f.Clock.Advance(365 * day)

	f.attemptSignIn().RequireError(http.StatusForbidden, api.ErrorCodeSuspended)
}

func (f fixture) createSuspendedUser(until *time.Time) {
	user := f.CreateUserWith(logins.Profile{Phone: phone})
	f.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return users.Suspend(ctx, tx, user.ID, until) })
}
