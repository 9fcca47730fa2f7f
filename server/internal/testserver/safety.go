package testserver

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/dev/consistency"
	"floodlight/internal/api"
)

// Block blocks the other user, with every effect of the operation.
func (c *Client) Block(other *Client) {
	c.t.Helper()
	c.Put("/blocks/"+other.ID.String(), nil).RequireSuccess()
}

// Report reports a target as harassment and returns the report's id.
func (c *Client) Report(targetType api.ReportTargetType, targetID api.ID) api.ID {
	c.t.Helper()
	request := api.CreateReportRequest{ID: uuid.New(), TargetType: targetType, TargetID: targetID, Reason: api.ReportReasonHarassment}
	c.Post("/reports", request).RequireSuccess()
	return request.ID
}

// DecideReport sends a moderator's decision, under a new id unless it has one.
func (c *Client) DecideReport(reportID api.ID, decision api.ReportDecisionRequest) Response {
	c.t.Helper()
	if decision.ID == uuid.Nil {
		decision.ID = uuid.New()
	}
	return c.Post(fmt.Sprintf("/moderation/reports/%s/decision", reportID), decision)
}

// SuspendUser has a new moderator report and suspend the user.
func (s *Server) SuspendUser(user *Client, length api.SuspensionLength) {
	s.t.Helper()
	moderator := s.CreateModerator()
	reportID := moderator.Report(api.ReportTargetTypeUser, user.ID)
	moderator.DecideReport(reportID, api.ReportDecisionRequest{SuspensionLength: &length}).RequireSuccess()
}

// VerifyPhone requests a code for the user's number and submits it, without a token.
func (s *Server) VerifyPhone(user *Client, purpose api.CodePurpose) Response {
	s.t.Helper()
	anonymous := s.CreateAnonymousClient()
	anonymous.Post("/auth/request-code", api.RequestCodeRequest{Phone: user.Phone, Purpose: &purpose}).RequireSuccess()
	sent := s.Sms.ListSent(user.Phone)
	return anonymous.Post("/auth/verify", api.VerifyCodeRequest{Phone: user.Phone, Code: sent[len(sent)-1].Code, Purpose: &purpose})
}

// DeleteAccount deletes the user's account with a fresh code.
func (s *Server) DeleteAccount(user *Client) {
	s.t.Helper()
	s.VerifyPhone(user, api.CodePurposeAccountDeletion).RequireSuccess()
}

// AssertConsistency checks every stored total against the rows that it summarizes.
func (s *Server) AssertConsistency() {
	s.t.Helper()
	violations, err := consistency.FindViolations(s.t.Context(), s.DB)
	require.NoError(s.t, err)
	assert.Empty(s.t, violations)
}
