package auth_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/config"
	"floodlight/internal/testserver"
)

func TestRequestCodeAllowsResendAfterExactlySixtySeconds(t *testing.T) {
	f := startFixture(t)
	f.requestCode().RequireSuccess()

	f.Clock.Advance(59 * time.Second)
	refusal := f.requestCode().RequireError(http.StatusTooManyRequests, api.ErrorCodeCodeResendTooSoon)
	assert.Equal(t, new(1), refusal.RetryAfterSeconds)

	f.Clock.Advance(time.Second)
	f.requestCode().RequireSuccess()
}

func TestRequestCodeAllowsFiveCodesInAnyHour(t *testing.T) {
	f := startFixture(t)
	for range 5 {
		f.requestCode().RequireSuccess()
		f.Clock.Advance(10 * time.Minute)
	}

	refusal := f.requestCode().RequireError(http.StatusTooManyRequests, api.ErrorCodeCodeHourlyLimit)
	assert.Equal(t, new(600), refusal.RetryAfterSeconds)

	f.Clock.Advance(10 * time.Minute)
	f.requestCode().RequireSuccess()
}

func TestRequestCodeHasNoDelayAfterAUsedCode(t *testing.T) {
	f := startFixture(t)
	f.signIn()

	f.deleteAccount().RequireSuccess()
}

func TestRequestCodeLimitSurvivesRestart(t *testing.T) {
	f := startFixture(t)
	f.requestCode().RequireSuccess()
	f.Stop()

	response := f.StartInstance().CreateAnonymousClient().Post("/auth/request-code", api.RequestCodeRequest{Phone: phone})

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeCodeResendTooSoon)
}

func TestRequestCodeSharesLimitBetweenSpellingsOfOneNumber(t *testing.T) {
	f := startFixture(t)
	f.client.Post("/auth/request-code", api.RequestCodeRequest{Phone: "+90 0501 234 56 78"}).RequireSuccess()

	response := f.client.Post("/auth/request-code", api.RequestCodeRequest{Phone: "0090 501 234 56 78"})

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeCodeResendTooSoon)
}

func TestConcurrentCodeRequestsSendOneSms(t *testing.T) {
	f := startFixture(t)

	responses := testserver.RunConcurrently(10, func(int) testserver.Response { return f.requestCode() })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusTooManyRequests: 9}, testserver.CountStatuses(responses))
	assert.Len(t, f.Sms.ListSent(phone), 1)
}

func TestRepeatedCodeRequestGetsSameAnswerWithoutSecondSms(t *testing.T) {
	f := startFixture(t)
	request := api.RequestCodeRequest{Phone: phone, RequestID: new(uuid.New())}
	expected := testserver.Decode[api.CodeDelivery](f.client.Post("/auth/request-code", request))
	f.Clock.Advance(2 * time.Second)

	actual := testserver.Decode[api.CodeDelivery](f.client.Post("/auth/request-code", request))

	assert.Equal(t, expected, actual)
	assert.Len(t, f.Sms.ListSent(phone), 1)
}

func TestFailedSmsGivesAllowanceBack(t *testing.T) {
	f := startFixture(t, func(settings *config.Config) { settings.SmsDailyLimit = 1 })
	f.Sms.SetFailure(errors.New("gateway error"))
	for range 6 {
		f.requestCode().RequireError(http.StatusServiceUnavailable, api.ErrorCodeSmsUnavailable)
	}

	f.Sms.SetFailure(nil)

	f.requestCode().RequireSuccess()
}

func TestDailySmsLimitAppliesToAllNumbersUntilMidnight(t *testing.T) {
	f := startFixture(t, func(settings *config.Config) { settings.SmsDailyLimit = 1 })
	f.client.Post("/auth/request-code", api.RequestCodeRequest{Phone: "+905012345678"}).RequireSuccess()

	f.requestCode().RequireError(http.StatusServiceUnavailable, api.ErrorCodeSmsUnavailable)

	f.Clock.Advance(12 * time.Hour)
	f.requestCode().RequireSuccess()
}

func TestSignInRoutesAreRateLimitedPerAddress(t *testing.T) {
	f := startFixture(t, func(settings *config.Config) { settings.SignInRequestsPerMinute = 2 })

	responses := testserver.RunConcurrently(8, func(int) testserver.Response { return f.verifyCode("123456") })

	assert.Positive(t, testserver.CountStatuses(responses)[http.StatusTooManyRequests])
}

func TestStoredCodeRevealsNeitherNumberNorDigits(t *testing.T) {
	f := startFixture(t)
	code := f.receiveCode(api.CodePurposeSignIn)

	stored := testserver.QueryValue[[]byte](f.Server, `SELECT phone_hash || code_hash FROM sms_codes`)

	assert.NotContains(t, string(stored), code)
	assert.NotContains(t, string(stored), phone[1:])
}

func TestJobDeletesCodesOnceTheyLeaveLimitWindow(t *testing.T) {
	f := startFixture(t)
	f.requestCode().RequireSuccess()

	f.Clock.Advance(time.Hour)

	testserver.WaitUntil(t, "sms_codes is empty", func() bool {
		return testserver.QueryValue[int](f.Server, `SELECT count(*) FROM sms_codes`) == 0
	})
}
