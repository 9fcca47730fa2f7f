package gateway_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/gateway"
)

func TestPostJSONSendsPayloadWithToken(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		body, err := io.ReadAll(r.Body)
		assert.NoError(t, err)
		assert.JSONEq(t, `{"code":"123456"}`, string(body))
		assert.Equal(t, "Bearer secret", r.Header.Get("Authorization"))
	}))
	defer server.Close()

	require.NoError(t, gateway.Client{URL: server.URL, Token: "secret"}.PostJSON(t.Context(), map[string]string{"code": "123456"}))
}

func TestPostJSONFailsOnErrorStatus(t *testing.T) {
	server := httptest.NewServer(http.NotFoundHandler())
	defer server.Close()

	assert.ErrorContains(t, gateway.Client{URL: server.URL}.PostJSON(t.Context(), nil), "status 404")
}

func TestPostJSONFailsOnRedirect(t *testing.T) {
	routes := http.NewServeMux()
	routes.Handle("/old", http.RedirectHandler("/new", http.StatusMovedPermanently))
	routes.HandleFunc("/new", func(http.ResponseWriter, *http.Request) {})
	server := httptest.NewServer(routes)
	defer server.Close()

	assert.ErrorContains(t, gateway.Client{URL: server.URL + "/old"}.PostJSON(t.Context(), nil), "status 301")
}

func TestPostJSONErrorOmitsURL(t *testing.T) {
	server := httptest.NewServer(http.NotFoundHandler())
	server.Close()

	err := gateway.Client{URL: server.URL + "?key=secret"}.PostJSON(t.Context(), nil)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret")
}
