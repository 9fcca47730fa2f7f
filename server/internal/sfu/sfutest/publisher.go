package sfutest

import (
	"math/rand/v2"
	"strings"
	"time"

	"github.com/pion/rtp"
	"github.com/pion/sdp/v3"
	"github.com/pion/webrtc/v4"
)

// Audio levels in -dBov.
const (
	SpeechLevel  = 30
	SilenceLevel = 127
)

// Publisher sends RTP packets with chosen payloads. It is not safe for concurrent use.
type Publisher struct {
	*Connection
	// PacketDuration is the timestamp step between packets, 40 ms by default.
	PacketDuration time.Duration

	track          *webrtc.TrackLocalStaticRTP
	sender         *webrtc.RTPSender
	audioLevelID   uint8
	sequenceNumber uint16
	timestamp      uint32
}

// ConnectPublisher opens a send-only connection, as the app does on unmute.
func ConnectPublisher(signal Signaller, transport Transport) (*Publisher, error) {
	return connectPublisher(signal, transport, 0)
}

// ConnectSendingListener makes a listener's receive-only offer, but has a track that sends RTP.
func ConnectSendingListener(signal Signaller) (*Publisher, error) {
	return connectPublisher(func(offer string) (string, error) {
		answer, err := signal(strings.Replace(offer, "a=sendonly", "a=recvonly", 1))
		return strings.Replace(answer, "a=sendonly", "a=recvonly", 1), err
	}, Transport{}, receiveTrackCount-1)
}

func connectPublisher(signal Signaller, transport Transport, receiverCount int) (*Publisher, error) {
	connection, err := newConnection(transport)
	if err != nil {
		return nil, err
	}
	publisher := &Publisher{
		Connection:     connection,
		PacketDuration: 40 * time.Millisecond,
		sequenceNumber: uint16(rand.N(1 << 15)),
		timestamp:      rand.Uint32(),
	}
	if err := publisher.negotiate(signal, receiverCount); err != nil {
		connection.Close()
		return nil, err
	}
	return publisher, nil
}

func (p *Publisher) negotiate(signal Signaller, receiverCount int) (err error) {
	if p.track, err = webrtc.NewTrackLocalStaticRTP(Opus, "microphone", "microphone"); err != nil {
		return err
	}
	sendOnly := webrtc.RTPTransceiverInit{Direction: webrtc.RTPTransceiverDirectionSendonly}
	transceiver, err := p.peerConnection.AddTransceiverFromTrack(p.track, sendOnly)
	if err != nil {
		return err
	}
	p.sender = transceiver.Sender()
	if err := p.addReceivers(receiverCount); err != nil {
		return err
	}
	if err := p.connect(signal); err != nil {
		return err
	}
	for _, extension := range p.sender.GetParameters().HeaderExtensions {
		if extension.URI == sdp.AudioLevelURI {
			p.audioLevelID = uint8(extension.ID)
		}
	}
	return nil
}

// SendVoice sends payload as speech at an ordinary level.
func (p *Publisher) SendVoice(payload []byte) error {
	return p.SendPacket(payload, &rtp.AudioLevelExtension{Voice: true, Level: SpeechLevel})
}

// SendSilence sends payload without the voice bit.
func (p *Publisher) SendSilence(payload []byte) error {
	return p.SendPacket(payload, &rtp.AudioLevelExtension{Level: SilenceLevel})
}

// SendPacket sends the next packet. A nil level omits the audio level extension.
func (p *Publisher) SendPacket(payload []byte, level *rtp.AudioLevelExtension) error {
	p.SkipPacket()
	header := rtp.Header{Version: 2, SequenceNumber: p.sequenceNumber, Timestamp: p.timestamp}
	if level != nil && p.audioLevelID != 0 {
		extension, err := level.Marshal()
		if err != nil {
			return err
		}
		if err := header.SetExtension(p.audioLevelID, extension); err != nil {
			return err
		}
	}
	return p.track.WriteRTP(&rtp.Packet{Header: header, Payload: payload})
}

// SkipPacket advances the sequence number and timestamp as a lost packet does.
func (p *Publisher) SkipPacket() {
	p.sequenceNumber++
	p.timestamp += uint32(p.PacketDuration * time.Duration(Opus.ClockRate) / time.Second)
}

// GetSender returns the sender, from which the relay's RTCP can be read.
func (p *Publisher) GetSender() *webrtc.RTPSender {
	return p.sender
}
