// Package sfutest is a Pion client of the audio relay, for tests and load generators. It connects
// over loopback only and uses no ICE server.
package sfutest

import (
	"errors"
	"fmt"
	"io"
	"net"
	"sync"
	"time"

	"github.com/pion/ice/v4"
	"github.com/pion/interceptor"
	"github.com/pion/logging"
	"github.com/pion/sdp/v3"
	"github.com/pion/webrtc/v4"
)

const connectTimeout = 30 * time.Second

// Opus is the codec that clients offer, with the parameters that Chromium uses.
var Opus = webrtc.RTPCodecCapability{
	MimeType:    webrtc.MimeTypeOpus,
	ClockRate:   48000,
	Channels:    2,
	SDPFmtpLine: "minptime=10;useinbandfec=1",
}

// Signaller delivers an SDP offer to the relay and returns its answer.
type Signaller func(offer string) (answer string, err error)

// Transport selects how a client reaches the relay. The zero value is plain UDP.
type Transport struct {
	UseTCP bool
	// FilterPacket, if set, sees each received UDP packet before Pion, which gets it only on true.
	FilterPacket func(packet []byte) bool
}

// Connection is the peer connection of a Listener or a Publisher.
type Connection struct {
	// Answer is the relay's SDP answer.
	Answer string

	peerConnection *webrtc.PeerConnection
	udpMux         ice.UDPMux
	connected      chan struct{}
}

func newConnection(transport Transport) (*Connection, error) {
	var media webrtc.MediaEngine
	err := errors.Join(
		media.RegisterCodec(webrtc.RTPCodecParameters{RTPCodecCapability: Opus, PayloadType: 111}, webrtc.RTPCodecTypeAudio),
		media.RegisterHeaderExtension(webrtc.RTPHeaderExtensionCapability{URI: sdp.AudioLevelURI}, webrtc.RTPCodecTypeAudio),
	)
	if err != nil {
		return nil, err
	}
	connection := &Connection{connected: make(chan struct{})}
	loggers := &logging.DefaultLoggerFactory{Writer: io.Discard}
	settings := webrtc.SettingEngine{LoggerFactory: loggers}
	settings.SetICEMulticastDNSMode(ice.MulticastDNSModeDisabled)
	settings.SetIncludeLoopbackCandidate(true)
	settings.SetIPFilter(net.IP.IsLoopback)
	settings.SetRemoteIPFilter(net.IP.IsLoopback)
	if transport.UseTCP {
		settings.SetNetworkTypes([]webrtc.NetworkType{webrtc.NetworkTypeTCP4})
	} else {
		socket, err := net.ListenUDP("udp4", &net.UDPAddr{IP: net.IPv4(127, 0, 0, 1)})
		if err != nil {
			return nil, err
		}
		connection.udpMux = webrtc.NewICEUDPMux(loggers.NewLogger(""), newFilteredSocket(socket, transport.FilterPacket))
		settings.SetICEUDPMux(connection.udpMux)
		settings.SetNetworkTypes([]webrtc.NetworkType{webrtc.NetworkTypeUDP4})
	}
	api := webrtc.NewAPI(
		webrtc.WithSettingEngine(settings),
		webrtc.WithMediaEngine(&media),
		webrtc.WithInterceptorRegistry(&interceptor.Registry{}),
	)
	connection.peerConnection, err = api.NewPeerConnection(webrtc.Configuration{BundlePolicy: webrtc.BundlePolicyMaxBundle})
	if err != nil {
		return nil, errors.Join(err, connection.closeSocket())
	}
	markConnected := sync.OnceFunc(func() { close(connection.connected) })
	connection.peerConnection.OnConnectionStateChange(func(state webrtc.PeerConnectionState) {
		if state == webrtc.PeerConnectionStateConnected {
			markConnected()
		}
	})
	return connection, nil
}

// connect negotiates and waits for the DTLS handshake.
func (c *Connection) connect(signal Signaller) error {
	offer, err := c.peerConnection.CreateOffer(nil)
	if err != nil {
		return err
	}
	if err := c.peerConnection.SetLocalDescription(offer); err != nil {
		return err
	}
	if c.Answer, err = signal(offer.SDP); err != nil {
		return err
	}
	answer := webrtc.SessionDescription{Type: webrtc.SDPTypeAnswer, SDP: c.Answer}
	if err := c.peerConnection.SetRemoteDescription(answer); err != nil {
		return err
	}
	select {
	case <-c.connected:
		return nil
	case <-time.After(connectTimeout):
		return fmt.Errorf("connection state is %s after %s", c.peerConnection.ConnectionState(), connectTimeout)
	}
}

// IsClosed reports whether the established connection has ended. The relay sends no DTLS alert if it
// closes while finishing its side of the handshake, so unanswered ICE checks count too.
func (c *Connection) IsClosed() bool {
	return c.peerConnection.ConnectionState() != webrtc.PeerConnectionStateConnected
}

// Close ends the connection and waits for its goroutines.
func (c *Connection) Close() {
	// An error means that the relay has closed its side first.
	_ = c.peerConnection.GracefulClose()
	_ = c.closeSocket()
}

func (c *Connection) closeSocket() error {
	if c.udpMux == nil {
		return nil
	}
	return c.udpMux.Close()
}
