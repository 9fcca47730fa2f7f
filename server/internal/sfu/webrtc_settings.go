package sfu

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"errors"
	"io"
	"net/netip"
	"sync"
	"time"

	"github.com/pion/dtls/v3"
	"github.com/pion/ice/v4"
	"github.com/pion/interceptor"
	"github.com/pion/interceptor/pkg/report"
	"github.com/pion/logging"
	"github.com/pion/sdp/v3"
	"github.com/pion/transport/v5/packetio"
	"github.com/pion/webrtc/v4"
)

const (
	opusClockRate   = 48000
	opusPayloadType = 111

	// A connection fails after both timeouts, which together equal the client's 30 s of retries.
	iceDisconnectedTimeout = 10 * time.Second
	iceFailedTimeout       = 20 * time.Second
	iceCheckInterval       = 5 * time.Second
)

// disabledLogger replaces Pion's loggers, which any client could flood with malformed packets.
var disabledLogger = logging.NewDefaultLeveledLoggerForScope("", logging.LogLevelDisabled, io.Discard)

type disabledLoggerFactory struct{}

func (disabledLoggerFactory) NewLogger(string) logging.LeveledLogger { return disabledLogger }

// createAPIs configures Pion for the two kinds of connection. Neither has the default interceptors.
func createAPIs(publicIP netip.Addr, udpMux ice.UDPMux, tcpMux ice.TCPMux) (listenerAPI, publisherAPI *webrtc.API, err error) {
	settings := webrtc.SettingEngine{LoggerFactory: disabledLoggerFactory{}}
	settings.SetLite(true)
	settings.SetNet(&publicNetwork{publicIP: publicIP})
	settings.SetIncludeLoopbackCandidate(true)
	settings.SetICEUDPMux(udpMux)
	settings.SetICETCPMux(tcpMux)
	settings.SetNetworkTypes([]webrtc.NetworkType{
		webrtc.NetworkTypeUDP4, webrtc.NetworkTypeUDP6, webrtc.NetworkTypeTCP4, webrtc.NetworkTypeTCP6,
	})
	settings.DisableActiveTCP(true)
	settings.SetICEMulticastDNSMode(ice.MulticastDNSModeDisabled)
	settings.SetICETimeouts(iceDisconnectedTimeout, iceFailedTimeout, iceCheckInterval)
	// The DTLS server selects the SRTP profile, and AES-GCM is the cheapest per packet.
	settings.SetSRTPProtectionProfiles(dtls.SRTP_AEAD_AES_128_GCM, dtls.SRTP_AES128_CM_HMAC_SHA1_80)
	// ICE has already verified the client's address, so the cookie round trip adds only latency.
	settings.SetDTLSInsecureSkipHelloVerify(true)
	if err := settings.SetAnsweringDTLSRole(webrtc.DTLSRoleServer); err != nil {
		return nil, nil, err
	}

	opus := webrtc.RTPCodecParameters{
		RTPCodecCapability: webrtc.RTPCodecCapability{MimeType: webrtc.MimeTypeOpus, ClockRate: opusClockRate, Channels: 2},
		PayloadType:        opusPayloadType,
	}
	var listenerMedia, publisherMedia webrtc.MediaEngine
	// A publisher's encoder adds forward error correction according to the loss in receiver reports.
	receiverReports, err := report.NewReceiverInterceptor(report.ReceiverLog(disabledLogger))
	err = errors.Join(err,
		listenerMedia.RegisterCodec(opus, webrtc.RTPCodecTypeAudio),
		publisherMedia.RegisterCodec(opus, webrtc.RTPCodecTypeAudio),
		publisherMedia.RegisterHeaderExtension(
			webrtc.RTPHeaderExtensionCapability{URI: sdp.AudioLevelURI}, webrtc.RTPCodecTypeAudio),
	)
	if err != nil {
		return nil, nil, err
	}
	var publisherInterceptors interceptor.Registry
	publisherInterceptors.Add(receiverReports)

	listenerSettings := settings
	listenerSettings.BufferFactory = newDiscardBuffer
	listenerAPI = webrtc.NewAPI(
		webrtc.WithSettingEngine(listenerSettings),
		webrtc.WithMediaEngine(&listenerMedia),
		webrtc.WithInterceptorRegistry(&interceptor.Registry{}),
	)
	publisherAPI = webrtc.NewAPI(
		webrtc.WithSettingEngine(settings),
		webrtc.WithMediaEngine(&publisherMedia),
		webrtc.WithInterceptorRegistry(&publisherInterceptors),
	)
	return listenerAPI, publisherAPI, nil
}

// createCertificate returns a certificate that outlives the process. One from
// webrtc.GenerateCertificate expires after a month, and every new connection would then fail.
func createCertificate() (*webrtc.Certificate, error) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, err
	}
	now := time.Now()
	return webrtc.NewCertificate(key, x509.Certificate{NotBefore: now.AddDate(0, 0, -1), NotAfter: now.AddDate(10, 0, 0)})
}

// discardBuffer drops the RTCP and RTP that a listener sends. Pion's own buffer grows to 100 KB
// per track unless a goroutine reads it.
type discardBuffer struct {
	closed    chan struct{}
	closeOnce sync.Once
}

func newDiscardBuffer(packetio.BufferPacketType, uint32) io.ReadWriteCloser {
	return &discardBuffer{closed: make(chan struct{})}
}

func (*discardBuffer) Write(packet []byte) (int, error) { return len(packet), nil }

func (b *discardBuffer) Read([]byte) (int, error) {
	<-b.closed
	return 0, io.EOF
}

func (b *discardBuffer) Close() error {
	b.closeOnce.Do(func() { close(b.closed) })
	return nil
}
