package sfu

import (
	"errors"
	"fmt"
	"net/netip"
	"sync"

	"github.com/jonboulle/clockwork"
	"github.com/pion/ice/v4"
	"github.com/pion/webrtc/v4"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const (
	tcpReadBufferPackets = 8
	// tcpWriteBufferBytes is about 1.5 s of ten voices. When it is full, that listener loses
	// packets instead of blocking the fan-out.
	tcpWriteBufferBytes = 64 << 10
)

var openConnectionCount = promauto.NewGauge(prometheus.GaugeOpts{
	Name: "floodlight_audio_connections",
	Help: "Number of WebRTC connections of listeners and speakers.",
})

// Config holds the settings of a Relay.
type Config struct {
	// PublicIP is the address that clients send to. A loopback address is also the only one bound.
	PublicIP netip.Addr
	// UDPPort and TCPPort are the media ports. Zero selects a free port.
	UDPPort, TCPPort uint16
	// Clock is compared with Permit.PublishDeadline. Packet timing uses the system clock.
	Clock clockwork.Clock
}

// Relay serves the connections of all rooms on one UDP and one TCP port.
type Relay struct {
	clock        clockwork.Clock
	udpMux       ice.UDPMux
	tcpMux       ice.TCPMux
	listenerAPI  *webrtc.API
	publisherAPI *webrtc.API
	certificate  *webrtc.Certificate

	closings sync.WaitGroup
}

// NewRelay binds both ports.
func NewRelay(config Config) (*Relay, error) {
	config.PublicIP = config.PublicIP.Unmap()
	if !config.PublicIP.IsGlobalUnicast() && !config.PublicIP.IsLoopback() {
		return nil, fmt.Errorf("public address %s is not a unicast address that clients can send to", config.PublicIP)
	}
	return bindRelay(config, getBindIP(config.PublicIP))
}

func bindRelay(config Config, bindIP netip.Addr) (*Relay, error) {
	certificate, err := createCertificate()
	if err != nil {
		return nil, fmt.Errorf("create DTLS certificate: %w", err)
	}
	socket, err := listenUDP(netip.AddrPortFrom(bindIP, config.UDPPort), config.PublicIP)
	if err != nil {
		return nil, err
	}
	listener, err := listenTCP(netip.AddrPortFrom(bindIP, config.TCPPort), config.PublicIP)
	if err != nil {
		return nil, errors.Join(err, socket.Close())
	}
	relay := &Relay{
		clock:       config.Clock,
		certificate: certificate,
		udpMux:      ice.NewUDPMuxDefault(ice.UDPMuxParams{UDPConn: socket, Logger: disabledLogger}),
		tcpMux: ice.NewTCPMuxDefault(ice.TCPMuxParams{
			Listener:        listener,
			Logger:          disabledLogger,
			ReadBufferSize:  tcpReadBufferPackets,
			WriteBufferSize: tcpWriteBufferBytes,
		}),
	}
	relay.listenerAPI, relay.publisherAPI, err = createAPIs(config.PublicIP, relay.udpMux, relay.tcpMux)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("configure WebRTC: %w", err), relay.Close())
	}
	return relay, nil
}

// Close waits for the connections of closed rooms, then releases both ports.
func (r *Relay) Close() error {
	r.closings.Wait()
	return errors.Join(r.udpMux.Close(), r.tcpMux.Close())
}

// connection is a peer connection that the relay counts until it is closed.
type connection struct {
	*webrtc.PeerConnection
	relay     *Relay
	closeOnce sync.Once
}

func (r *Relay) openConnection(api *webrtc.API) (*connection, error) {
	peerConnection, err := api.NewPeerConnection(webrtc.Configuration{
		Certificates: []webrtc.Certificate{*r.certificate},
	})
	if err != nil {
		return nil, fmt.Errorf("create peer connection: %w", err)
	}
	openConnectionCount.Inc()
	return &connection{PeerConnection: peerConnection, relay: r}, nil
}

// closeInBackground returns at once, so it is safe under a lock and in Pion's callbacks.
func (c *connection) closeInBackground() {
	c.closeOnce.Do(func() {
		c.relay.closings.Go(func() {
			// An error means that the peer was already unreachable. The resources are still released.
			_ = c.GracefulClose()
			openConnectionCount.Dec()
		})
	})
}

func isTerminalState(state webrtc.PeerConnectionState) bool {
	return state == webrtc.PeerConnectionStateFailed || state == webrtc.PeerConnectionStateClosed
}
