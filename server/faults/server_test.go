package faults_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"syscall"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/dev/apiclient"
	"floodlight/dev/logins"
	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestKilledServerLosesNoWriteAndNoEvent(t *testing.T) {
	t.Parallel()
	server := createCluster(t).startInstance()
	load := server.startWriteLoad()
	socket := load.recipient.Resume(0)
	received := readMessageIDs(socket, 5)

	server.kill()
	server.start()

	load.finishAndVerify()
	expected := load.listMessageIDs()
	received = append(received, readMessageIDs(load.recipient.Resume(socket.LastEventID), len(expected)-len(received))...)
	assert.ElementsMatch(t, expected, received)
}

func TestRoomDeadlinePassesAcrossKill(t *testing.T) {
	t.Parallel()
	server := createCluster(t).startInstance()
	room := server.createRoom()
	room.abandon()

	server.kill()
	room.makeDeadlineDue()
	server.start()

	room.waitUntilEnded()
}

func TestTerminatedServerClosesSocketsAndLosesNoWrite(t *testing.T) {
	t.Parallel()
	server := createCluster(t).startInstance()
	load := server.startWriteLoad()
	socket := server.createUser().Connect()

	require.NoError(t, server.Stop(syscall.SIGTERM))

	assert.Equal(t, websocket.CloseServiceRestart, socket.ReadCloseCode())
	server.start()
	load.finishAndVerify()
}

func TestTerminatedServerFinishesRequestInProgress(t *testing.T) {
	t.Parallel()
	cluster := createCluster(t)
	requestArrived, mayAnswer := make(chan struct{}), make(chan struct{})
	cluster.useSmsGateway(func(http.ResponseWriter, *http.Request) {
		close(requestArrived)
		<-mayAnswer
	})
	server := cluster.startInstance()
	responses := make(chan testserver.Response, 1)
	go func() { responses <- server.requestCode(logins.GeneratePhone()) }()
	<-requestArrived

	require.NoError(t, syscall.Kill(server.PID, syscall.SIGTERM))
	testserver.WaitUntil(t, "the server refuses new connections", func() bool {
		_, err := apiclient.Client{BaseURL: server.URL}.Send(t.Context(), http.MethodGet, "/healthz", nil)
		return err != nil
	})
	close(mayAnswer)

	(<-responses).RequireSuccess()
}

func TestFailingSmsGatewaySpendsNoAllowance(t *testing.T) {
	t.Parallel()
	for name, fail := range map[string]http.HandlerFunc{
		"status 500": func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusInternalServerError) },
		"no answer": func(_ http.ResponseWriter, r *http.Request) {
			// The server notices a disconnect only after the body is read.
			_, _ = io.Copy(io.Discard, r.Body)
			<-r.Context().Done()
		},
	} {
		t.Run(name, func(t *testing.T) {
			cluster, phone := createCluster(t), logins.GeneratePhone()
			working := cluster.startInstance()
			cluster.useSmsGateway(fail)
			failing := cluster.startInstance()
			load := failing.startWriteLoad()

			failing.requestCode(phone).RequireError(http.StatusServiceUnavailable, api.ErrorCodeSmsUnavailable)

			working.requestCode(phone).RequireSuccess()
			assert.Len(t, cluster.sms.ListSent(phone), 1)
			load.finishAndVerify()
			assert.Empty(t, load.failureCounts)
		})
	}
}

// useSmsGateway gives instances that start later another SMS gateway.
func (c *cluster) useSmsGateway(handler http.HandlerFunc) {
	gateway := httptest.NewServer(handler)
	c.t.Cleanup(gateway.Close)
	c.variables["SMS_GATEWAY_URL"] = gateway.URL
}

func (i *instance) requestCode(phone string) testserver.Response {
	return testserver.NewClient(i.t, i.URL, api.Session{}).Post("/auth/request-code", api.RequestCodeRequest{Phone: phone})
}
