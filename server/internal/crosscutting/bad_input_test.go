package crosscutting_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/testserver"
)

var badParameterValues = []string{
	" ", "\x00", "a\x00b", "\xff\xfe", "%", "_", `\`, "'", `"`, "a & !b | (c:*", "..", "⚽", strings.Repeat("x", 5_000),
	"null", "-1", "0", "1.5", "2147483648", "9223372036854775807", "99999999999999999999",
	"not-a-uuid", uuid.Nil.String(), uuid.NewString(),
	// Cursors that decode to the lowest and highest times and positions.
	"AAAAAAAAAAAAAAAAAAAAAA", "_____________________w", "f_________9__________w", "AAAAAAAAAAB__________w", "AAAAAAAAAACAAAAAAAAAAA",
}

// badFieldValues are JSON texts.
var badFieldValues = []string{
	`null`, `true`, `{}`, `[]`, `[null]`, `[[]]`,
	`-1`, `0`, `1.5`, `2147483648`, `9223372036854775807`, `1e400`,
	`""`, `" "`, `"\u0000"`, `"before\u0000after"`, `"lone \ud800 surrogate"`, "\"invalid \xff UTF-8\"", `"'; %_\\ --"`,
	`"` + strings.Repeat("x", 20_000) + `"`,
	`"not-a-uuid"`, `"` + uuid.Nil.String() + `"`, `"` + uuid.NewString() + `"`,
	`"0000-01-01T00:00:00+23:59"`, `"9999-12-31T23:59:59-23:59"`, `"2027-02-30T00:00:00Z"`,
	`[` + strings.Repeat(`"x",`, 5_000) + `"x"]`,
	strings.Repeat(`[`, 1_000) + strings.Repeat(`]`, 1_000),
}

// badBodies are not JSON, or exceed a limit of the decoder.
var badBodies = []string{
	``, `{`, `{"id":`, "\x00", `{} trailing`,
	strings.Repeat(`{"id":`, 20_000),
	`{"text":"` + strings.Repeat("x", 300_000) + `"}`,
}

// listBadValues returns variants of a valid value in which one part, at any depth, is bad or missing.
func (f *fixture) listBadValues(name string, schema *openapi3.Schema) []any {
	if len(schema.AllOf) > 0 {
		return f.listBadValues(name, schema.AllOf[0].Value)
	}
	var variants []any
	for _, text := range badFieldValues {
		variants = append(variants, json.RawMessage(text))
	}
	if schema.Items != nil {
		for _, item := range f.listBadValues(name, schema.Items.Value) {
			variants = append(variants, []any{item}, []any{item, f.buildValue(name, schema.Items.Value)})
		}
	}
	for propertyName, property := range schema.Properties {
		incomplete := f.buildObject(schema)
		delete(incomplete, propertyName)
		variants = append(variants, incomplete)
		for _, value := range f.listBadValues(propertyName, property.Value) {
			object := f.buildObject(schema)
			object[propertyName] = value
			variants = append(variants, object)
		}
	}
	return variants
}

// getEntitledCaller returns a user whom the operation's access checks let through to its rules.
func (f *fixture) getEntitledCaller(o operation) *testserver.Client {
	switch {
	case strings.HasPrefix(o.path, "/moderation/"):
		return f.moderator
	case strings.HasPrefix(o.path, "/rooms/"):
		return f.host
	default:
		return f.author
	}
}

func (f *fixture) assertNoServerError(t *testing.T, o operation, values arguments, body any) {
	t.Helper()
	// The client of the test server would refuse a URL that matches no operation.
	response, err := f.getEntitledCaller(o).API.Send(t.Context(), o.method, o.formatURL(values), body)
	require.NoError(t, err)
	require.NotEqual(t, http.StatusUnauthorized, response.Status, "%s: the caller has lost their session", o.id)
	assert.Less(t, response.Status, http.StatusInternalServerError, "%s with arguments %.200q and body %.200s", o.id, values, body)
}

func TestBadParametersCauseNoServerError(t *testing.T) {
	f := startFixture(t)

	for _, o := range listOperations() {
		for _, parameter := range o.parameters {
			for _, value := range badParameterValues {
				f.assertNoServerError(t, o, f.buildArguments(o).withValue(parameter.Name, value), f.buildBody(o))
			}
		}
	}
}

func TestBadFieldsCauseNoServerError(t *testing.T) {
	f := startFixture(t)

	for _, o := range listOperations() {
		if o.body == nil {
			continue
		}
		for _, body := range f.listBadValues("", o.body) {
			f.assertNoServerError(t, o, f.buildArguments(o), body)
		}
	}
	f.AssertConsistency()
}

func TestMalformedBodiesCauseNoServerError(t *testing.T) {
	f := startFixture(t)

	for _, o := range listOperations() {
		if o.body == nil && o.id != "uploadImage" {
			continue
		}
		for _, body := range badBodies {
			f.assertNoServerError(t, o, f.buildArguments(o), []byte(body))
		}
	}
}
