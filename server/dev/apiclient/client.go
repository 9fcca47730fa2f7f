// Package apiclient calls the API over HTTP and WebSocket, for demo data, tests and benchmarks.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"strings"

	"github.com/gorilla/websocket"

	"floodlight/internal/api"
)

// httpClient keeps enough idle connections for concurrent tests and load generators.
var httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 256}}

// Client calls one server, as the owner of Token if it is set.
type Client struct {
	BaseURL string
	Token   string
}

// Response is a complete HTTP response.
type Response struct {
	Request *http.Request
	Status  int
	Header  http.Header
	Body    []byte
}

// CloseIdleConnections lets a server shut down without waiting for unused connections.
func CloseIdleConnections() {
	httpClient.CloseIdleConnections()
}

// Send sends body, unless it is nil, as JSON. A []byte body is sent as it is.
func (c Client) Send(ctx context.Context, method, path string, body any) (Response, error) {
	encoded, isEncoded := body.([]byte)
	if body != nil && !isEncoded {
		var err error
		if encoded, err = json.Marshal(body); err != nil {
			return Response{}, err
		}
	}
	return c.sendRequest(ctx, method, path, "application/json", encoded)
}

// Upload posts content as the multipart field "file".
func (c Client) Upload(ctx context.Context, path string, content []byte) (Response, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "upload")
	if err != nil {
		return Response{}, err
	}
	if _, err := part.Write(content); err != nil {
		return Response{}, err
	}
	if err := form.Close(); err != nil {
		return Response{}, err
	}
	return c.sendRequest(ctx, http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}

// Dial opens the WebSocket and sends the authenticate message. The caller reads the answer.
func (c Client) Dial(ctx context.Context, lastEventID *int64) (*websocket.Conn, error) {
	socket, response, err := websocket.DefaultDialer.DialContext(ctx, strings.Replace(c.BaseURL, "http", "ws", 1)+"/realtime", nil)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	return socket, socket.WriteJSON(api.AuthenticateMessage{
		Type:        api.AuthenticateMessageTypeAuthenticate,
		Token:       c.Token,
		LastEventID: lastEventID,
	})
}

func (c Client) sendRequest(ctx context.Context, method, path, contentType string, body []byte) (Response, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(body))
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	return Response{Request: request, Status: response.StatusCode, Header: response.Header, Body: content}, err
}

// CheckSuccess returns an error unless the status is 2xx.
func (r Response) CheckSuccess() error {
	if r.Status/100 != 2 {
		return fmt.Errorf("%s %s answered %d: %s", r.Request.Method, r.Request.URL.Path, r.Status, r.Body)
	}
	return nil
}

// Decode returns the JSON body of a successful response.
func Decode[Body any](response Response) (Body, error) {
	var body Body
	if err := response.CheckSuccess(); err != nil {
		return body, err
	}
	err := json.Unmarshal(response.Body, &body)
	return body, err
}
