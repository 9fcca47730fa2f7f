package httpserver_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
)

type sampleRequest struct {
	Title   string           `json:"title" normalize:"singleLine"`
	Body    string           `json:"body" validate:"max=5"`
	Options []string         `json:"options"`
	Purpose *api.CodePurpose `json:"purpose"`
	ID      *uuid.UUID       `json:"id"`
}

func TestCheckInputNormalizesText(t *testing.T) {
	const englandFlag = "🏴\U000e0067\U000e0062\U000e0065\U000e006e\U000e0067\U000e007f"
	actual := sampleRequest{Title: " Two\n\tlines ", Body: "\u00a0a\r\nb\n", Options: []string{"\u200b \u3164", englandFlag}}

	require.NoError(t, httpserver.CheckInput(&actual))

	assert.Equal(t, sampleRequest{Title: "Two lines", Body: "a\nb", Options: []string{"", englandFlag}}, actual)
}

func TestCheckInputCountsCodePoints(t *testing.T) {
	require.NoError(t, httpserver.CheckInput(&sampleRequest{Body: strings.Repeat("😀", 5)}))
	assert.ErrorContains(t, httpserver.CheckInput(&sampleRequest{Body: strings.Repeat("😀", 6)}), "body violates the limit max=5")
}

func TestCheckInputNamesInvalidField(t *testing.T) {
	for expected, request := range map[string]sampleRequest{
		"title must be UTF-8 without U+0000":       {Title: "a\x00b"},
		"options must be UTF-8 without U+0000":     {Options: []string{"\xff"}},
		"purpose is not one of the allowed values": {Purpose: new(api.CodePurpose("other"))},
		"id must be a UUID":                        {ID: &uuid.Nil},
	} {
		assert.ErrorContains(t, httpserver.CheckInput(&request), expected)
	}
}
