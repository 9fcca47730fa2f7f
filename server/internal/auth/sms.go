package auth

import (
	"context"
	"fmt"

	"floodlight/internal/api"
	"floodlight/internal/gateway"
)

// Sms is a code on its way to a phone. It is the JSON body of a gateway request.
type Sms struct {
	Phone string `json:"phone"`
	Code  string `json:"code"`
	Text  string `json:"text"`
}

// SmsSender delivers codes.
type SmsSender interface {
	SendSms(ctx context.Context, sms Sms) error
}

// GatewaySmsSender posts each Sms to the operator's gateway.
type GatewaySmsSender struct {
	Gateway gateway.Client
}

// SendSms implements SmsSender.
func (s GatewaySmsSender) SendSms(ctx context.Context, sms Sms) error {
	return s.Gateway.PostJSON(ctx, sms)
}

func newSms(phone, code string, purpose api.CodePurpose) Sms {
	text := "%s is your Floodlight code. Never share it."
	if purpose == api.CodePurposeAccountDeletion {
		text = "%s is the code to delete your Floodlight account. Never share it."
	}
	return Sms{Phone: phone, Code: code, Text: fmt.Sprintf(text, code)}
}
