package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestVerifyCodeCountsDownAttempts(t *testing.T) {
	f := startFixture(t)
	wrongCode := getWrongCode(f.receiveCode(api.CodePurposeSignIn))

	for expected := 4; expected >= 0; expected-- {
		refusal := f.verifyCode(wrongCode).RequireError(http.StatusBadRequest, api.ErrorCodeCodeIncorrect)
		assert.Equal(t, &expected, refusal.AttemptsLeft)
	}
}

func TestVerifyCodeLocksAfterFifthWrongAttempt(t *testing.T) {
	f := startFixture(t)
	code := f.receiveCode(api.CodePurposeSignIn)
	for range 5 {
		f.verifyCode(getWrongCode(code))
	}
	f.Clock.Advance(20 * time.Second)

	refusal := f.verifyCode(code).RequireError(http.StatusTooManyRequests, api.ErrorCodeCodeLocked)

	assert.Equal(t, new(40), refusal.RetryAfterSeconds)
}

func TestConcurrentWrongCodesGetFiveAttempts(t *testing.T) {
	f := startFixture(t)
	wrongCode := getWrongCode(f.receiveCode(api.CodePurposeSignIn))

	responses := testserver.RunConcurrently(12, func(int) testserver.Response { return f.verifyCode(wrongCode) })

	assert.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 7}, testserver.CountStatuses(responses))
}

func TestCodeWorksUntilFiveMinutesHavePassed(t *testing.T) {
	f := startFixture(t)
	code := f.receiveCode(api.CodePurposeSignIn)

	f.Clock.Advance(5*time.Minute - time.Second)

	f.verifyCode(code).RequireSuccess()
}

func TestCodeExpiresAfterFiveMinutes(t *testing.T) {
	f := startFixture(t)
	code := f.receiveCode(api.CodePurposeSignIn)

	f.Clock.Advance(5 * time.Minute)

	f.verifyCode(code).RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestCodeWorksOnce(t *testing.T) {
	f := startFixture(t)
	code := f.receiveCode(api.CodePurposeSignIn)
	f.verifyCode(code).RequireSuccess()

	f.verifyCode(code).RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestOnlyNewestCodeWorks(t *testing.T) {
	f := startFixture(t)
	olderCode := f.receiveCode(api.CodePurposeSignIn)
	f.Clock.Advance(time.Minute)
	newerCode := f.receiveCode(api.CodePurposeSignIn)

	f.verifyCode(olderCode).RequireError(http.StatusBadRequest, api.ErrorCodeCodeIncorrect)
	f.verifyCode(newerCode).RequireSuccess()
}

func TestCodeIsBoundToItsPurpose(t *testing.T) {
	f := startFixture(t)
	code := f.receiveCode(api.CodePurposeSignIn)

	response := f.client.Post("/auth/verify", api.VerifyCodeRequest{Phone: phone, Code: code, Purpose: new(api.CodePurposeAccountDeletion)})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeCodeIncorrect)
}

func TestRepeatedVerificationReturnsSameSession(t *testing.T) {
	f := startFixture(t)
	request := api.VerifyCodeRequest{Phone: phone, Code: f.receiveCode(api.CodePurposeSignIn), RequestID: new(uuid.New())}
	expected := testserver.Decode[api.Session](f.client.Post("/auth/verify", request))

	actual := testserver.Decode[api.Session](f.client.Post("/auth/verify", request))

	assert.Equal(t, expected, actual)
}

func TestRepeatedVerificationIsRefusedAfterSignOut(t *testing.T) {
	f := startFixture(t)
	request := api.VerifyCodeRequest{Phone: phone, Code: f.receiveCode(api.CodePurposeSignIn), RequestID: new(uuid.New())}
	device := f.CreateAnonymousClient()
	device.API.Token = testserver.Decode[api.Session](f.client.Post("/auth/verify", request)).Token
	device.Post("/auth/sign-out", nil).RequireSuccess()

	response := f.client.Post("/auth/verify", request)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestRepeatedWrongCodeCostsNoExtraAttempt(t *testing.T) {
	f := startFixture(t)
	request := api.VerifyCodeRequest{Phone: phone, Code: getWrongCode(f.receiveCode(api.CodePurposeSignIn)), RequestID: new(uuid.New())}
	f.client.Post("/auth/verify", request)

	refusal := f.client.Post("/auth/verify", request).RequireError(http.StatusBadRequest, api.ErrorCodeCodeIncorrect)

	assert.Equal(t, new(4), refusal.AttemptsLeft)
}

func TestReusedRequestIDGivesNoFreeGuesses(t *testing.T) {
	f := startFixture(t)
	code, requestID := f.receiveCode(api.CodePurposeSignIn), uuid.New()
	for offset := range byte(5) {
		wrongCode := fmt.Sprintf("%s%d", code[:5], (code[5]-'0'+1+offset)%10)
		f.client.Post("/auth/verify", api.VerifyCodeRequest{Phone: phone, Code: wrongCode, RequestID: &requestID})
	}

	response := f.client.Post("/auth/verify", api.VerifyCodeRequest{Phone: phone, Code: code, RequestID: &requestID})

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeCodeLocked)
}
