package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/testserver"
)

func TestGiftCodesListShowsCreatedCode(t *testing.T) {
	t.Setenv("DATABASE_URL", testserver.CreateDatabase(t))
	_, err := runGiftCodesCommand(t, "create --code derby-day --points 50 --max-uses 500")
	require.NoError(t, err)

	actual, err := runGiftCodesCommand(t, "list")

	require.NoError(t, err)
	assert.Regexp(t, `DERBYDAY +50 points +0/500 +\S+ +active`, actual)
}

func TestGiftCodesCreateGeneratesCode(t *testing.T) {
	t.Setenv("DATABASE_URL", testserver.CreateDatabase(t))

	actual, err := runGiftCodesCommand(t, "create --trophy superfan")

	require.NoError(t, err)
	assert.Regexp(t, `[A-Z2-7]{12} +superfan trophy +0/1 `, actual)
}

func TestGiftCodesRevokeChangesStatus(t *testing.T) {
	t.Setenv("DATABASE_URL", testserver.CreateDatabase(t))
	_, err := runGiftCodesCommand(t, "create --code DERBYDAY --points 50")
	require.NoError(t, err)

	_, err = runGiftCodesCommand(t, "revoke derby-day")

	require.NoError(t, err)
	actual, err := runGiftCodesCommand(t, "list")
	require.NoError(t, err)
	assert.Contains(t, actual, "revoked")
}

func TestGiftCodesErrorsNameTheirCause(t *testing.T) {
	t.Setenv("DATABASE_URL", testserver.CreateDatabase(t))
	_, err := runGiftCodesCommand(t, "create --code DERBYDAY --points 50")
	require.NoError(t, err)

	for commandLine, expected := range map[string]string{
		"create":                              "at least one of the flags",
		"create --points 5 --trophy superfan": "none of the others can be",
		"create --points -5":                  "points must be from 1",
		"create --trophy firstTopic":          "trophy must be one of",
		"create --points 5 --code ABC":        "code must be 6 to 32",
		"create --points 5 --code derby-day":  "code DERBYDAY already exists",
		"create --points 5 --max-uses 0":      "max uses must be from 1",
		"create --points 5 --valid-days 0":    "must be in the future",
		"revoke MISSING":                      "does not exist",
	} {
		_, err := runGiftCodesCommand(t, commandLine)

		assert.ErrorContains(t, err, expected, commandLine)
	}
}

func runGiftCodesCommand(t *testing.T, commandLine string) (string, error) {
	var output strings.Builder
	command := newGiftCodesCommand()
	command.SetArgs(strings.Fields(commandLine))
	command.SetOut(&output)
	command.SetErr(&output)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}
