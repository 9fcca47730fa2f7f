package sfutest

import (
	"context"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/pion/rtp"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 30 * time.Second
	sendInterval = 20 * time.Millisecond
)

// Recorder is a listener that keeps the packets that it receives.
type Recorder struct {
	*Connection

	mutex   sync.Mutex
	packets []*rtp.Packet
}

// StartRecorder connects a listener that closes with the test.
func StartRecorder(t testing.TB, signal Signaller, transport Transport) *Recorder {
	t.Helper()
	recorder := &Recorder{}
	var err error
	recorder.Connection, err = ConnectListener(signal, transport, func(packet *rtp.Packet) {
		recorder.mutex.Lock()
		defer recorder.mutex.Unlock()
		recorder.packets = append(recorder.packets, packet)
	})
	require.NoError(t, err)
	t.Cleanup(recorder.Close)
	return recorder
}

// StartPublisher connects a publisher over UDP that closes with the test.
func StartPublisher(t testing.TB, signal Signaller) *Publisher {
	t.Helper()
	publisher, err := ConnectPublisher(signal, Transport{})
	require.NoError(t, err)
	t.Cleanup(publisher.Close)
	return publisher
}

// ListPackets returns the received packets of all tracks, in order of arrival.
func (r *Recorder) ListPackets() []*rtp.Packet {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.packets)
}

// HasPayload reports whether a packet with this payload has arrived.
func (r *Recorder) HasPayload(payload string) bool {
	return slices.ContainsFunc(r.ListPackets(), func(packet *rtp.Packet) bool { return string(packet.Payload) == payload })
}

// WaitForPayload blocks until a packet with this payload has arrived.
func (r *Recorder) WaitForPayload(t testing.TB, payload string) {
	t.Helper()
	require.Eventually(t, func() bool { return r.HasPayload(payload) }, waitTimeout, sendInterval,
		"payload %q did not arrive", payload)
}

// SendUntilReceived repeats payload as speech until it has arrived at every recorder.
func (p *Publisher) SendUntilReceived(t testing.TB, payload string, recorders ...*Recorder) {
	t.Helper()
	for _, recorder := range recorders {
		require.Eventually(t, func() bool {
			return recorder.HasPayload(payload) || (p.SendVoice([]byte(payload)) == nil && recorder.HasPayload(payload))
		}, waitTimeout, sendInterval, "payload %q did not arrive", payload)
	}
}

// StartTalking repeats payload as speech in the background, until stop is called or the test ends.
func (p *Publisher) StartTalking(t testing.TB, payload string) (stop func()) {
	ctx, cancel := context.WithCancel(t.Context())
	var sender sync.WaitGroup
	sender.Go(func() {
		for ticks := time.Tick(p.PacketDuration); ctx.Err() == nil; <-ticks {
			// The relay may close the connection, which a test observes with WaitUntilClosed.
			_ = p.SendVoice([]byte(payload))
		}
	})
	stop = func() {
		cancel()
		sender.Wait()
	}
	t.Cleanup(stop)
	return stop
}

// WaitUntilClosed blocks until the relay has closed the connection.
func (c *Connection) WaitUntilClosed(t testing.TB) {
	t.Helper()
	require.Eventually(t, c.IsClosed, waitTimeout, sendInterval, "the connection is still open")
}

// WaitForConnectionCount blocks until the relays of this process hold the expected number of
// connections. A test that calls it cannot be parallel.
func WaitForConnectionCount(t testing.TB, expected int) {
	t.Helper()
	require.Eventually(t, func() bool {
		families, _ := prometheus.DefaultGatherer.Gather()
		for _, family := range families {
			if family.GetName() == "floodlight_audio_connections" {
				return int(family.GetMetric()[0].GetGauge().GetValue()) == expected
			}
		}
		return false
	}, waitTimeout, sendInterval, "the connection count is not %d", expected)
}
