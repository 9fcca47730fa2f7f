package auth_test

import (
	"testing"

	"floodlight/internal/api"
	"floodlight/internal/config"
	"floodlight/internal/testserver"
)

const phone = "+447400123456"

// fixture is a server and a signed-out client that owns phone.
type fixture struct {
	*testserver.Server
	client *testserver.Client
	t      *testing.T
}

func startFixture(t *testing.T, options ...func(*config.Config)) fixture {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t, options...)
	return fixture{Server: server, client: server.CreateAnonymousClient(), t: t}
}

func (f fixture) requestCode() testserver.Response {
	return f.client.Post("/auth/request-code", api.RequestCodeRequest{Phone: phone})
}

// receiveCode requests a code and returns its digits.
func (f fixture) receiveCode(purpose api.CodePurpose) string {
	f.client.Post("/auth/request-code", api.RequestCodeRequest{Phone: phone, Purpose: &purpose}).RequireSuccess()
	sent := f.Sms.ListSent(phone)
	return sent[len(sent)-1].Code
}

func (f fixture) verifyCode(code string) testserver.Response {
	return f.client.Post("/auth/verify", api.VerifyCodeRequest{Phone: phone, Code: code})
}

func (f fixture) attemptSignIn() testserver.Response {
	return f.verifyCode(f.receiveCode(api.CodePurposeSignIn))
}

func (f fixture) signIn() *testserver.Client {
	return testserver.NewClient(f.t, f.URL, testserver.Decode[api.Session](f.attemptSignIn()))
}

func (f fixture) deleteAccount() testserver.Response {
	code := f.receiveCode(api.CodePurposeAccountDeletion)
	return f.client.Post("/auth/verify", api.VerifyCodeRequest{Phone: phone, Code: code, Purpose: new(api.CodePurposeAccountDeletion)})
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}
