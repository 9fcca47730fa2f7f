// Package gateway posts JSON to the SMS and push gateways that the operator configures.
package gateway

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"
)

// timeout is shorter than the app's request timeout, so that the app sees the server's error.
const timeout = 8 * time.Second

// httpClient follows no redirect: a 301 or 302 would repeat the POST as a GET without its body, and a
// success would then hide that nothing was sent.
var httpClient = &http.Client{
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Client calls one gateway. Token, if set, is sent as a bearer token.
type Client struct {
	URL   string
	Token string
}

// PostJSON sends payload and fails unless the gateway answers with a 2xx status.
func (c Client) PostJSON(ctx context.Context, payload any) error {
	body, err := json.Marshal(payload)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.URL, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	response, err := httpClient.Do(request)
	if err != nil {
		// The text of a url.Error holds the URL, which can hold a secret.
		if urlError, ok := errors.AsType[*url.Error](err); ok {
			err = urlError.Err
		}
		return fmt.Errorf("call the gateway: %w", err)
	}
	defer response.Body.Close()
	// Draining the body lets the client reuse the connection; only the status matters.
	_, _ = io.Copy(io.Discard, response.Body)
	if response.StatusCode/100 != 2 {
		return fmt.Errorf("the gateway answered with status %d", response.StatusCode)
	}
	return nil
}
