package sfu

import (
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/pion/rtp"
	"github.com/pion/sdp/v3"
	"github.com/pion/webrtc/v4"
	"golang.org/x/time/rate"
)

const (
	maxPacketBytes = 1500
	// audibleLevel is the quietest level, in -dBov, that marks a slot as active. It never decides
	// what is forwarded: a quiet speaker and a noisy room's silence have the same level.
	audibleLevel = 55

	// The fan-out multiplies whatever a publisher sends. These limits allow 128 kbit/s and 80 packets
	// a second, four and three times what speech needs, and a 3 s burst after a network stall.
	maxBytesPerSecond = 16_000
	maxBurstBytes     = 3 * maxBytesPerSecond
	minPacketCost     = 200
)

// publisher is a connection that feeds one slot.
type publisher struct {
	*connection
	peerID   uuid.UUID
	slot     *slot
	hasTrack atomic.Bool
}

func (p *publisher) negotiate(offer string) (answer string, err error) {
	p.OnTrack(p.forwardTrack)
	if err := p.applyOffer(offer, 1, webrtc.RTPTransceiverDirectionSendonly); err != nil {
		return "", err
	}
	if answer, err = p.createAnswer(); err != nil {
		return "", err
	}
	return addEncoderSettings(answer)
}

// forwardTrack runs until the connection closes. It ignores every track after the first.
func (p *publisher) forwardTrack(track *webrtc.TrackRemote, receiver *webrtc.RTPReceiver) {
	if p.hasTrack.Swap(true) {
		return
	}
	go readSenderReports(receiver)

	parser := packetParser{audioLevelID: findAudioLevelID(receiver)}
	limiter := rate.NewLimiter(maxBytesPerSecond, maxBurstBytes)
	buffer := make([]byte, maxPacketBytes)
	for {
		byteCount, _, err := track.Read(buffer)
		if err != nil {
			// A publisher without a readable track must reconnect.
			p.closeInBackground()
			return
		}
		input, isValid := parser.parsePacket(buffer[:byteCount])
		if isValid && limiter.AllowN(time.Now(), max(byteCount, minPacketCost)) {
			p.slot.forwardPacket(p, input, p.relay.clock.Now())
		}
	}
}

// readSenderReports passes RTCP through the interceptor that writes the receiver reports.
func readSenderReports(receiver *webrtc.RTPReceiver) {
	buffer := make([]byte, maxPacketBytes)
	for {
		if _, _, err := receiver.Read(buffer); err != nil {
			return
		}
	}
}

// findAudioLevelID returns the negotiated id of the audio level extension, or 0.
func findAudioLevelID(receiver *webrtc.RTPReceiver) uint8 {
	for _, extension := range receiver.GetParameters().HeaderExtensions {
		if extension.URI == sdp.AudioLevelURI {
			return uint8(extension.ID)
		}
	}
	return 0
}

type packetParser struct {
	audioLevelID uint8
	packet       rtp.Packet
}

// parsePacket returns false for a malformed or empty packet. The result refers to data.
// The voice bit is the encoder's own decision and includes its hold time. A packet without the
// extension counts as voice.
func (p *packetParser) parsePacket(data []byte) (inputPacket, bool) {
	if err := p.packet.Unmarshal(data); err != nil || len(p.packet.Payload) == 0 {
		return inputPacket{}, false
	}
	input := inputPacket{
		sequenceNumber: p.packet.SequenceNumber,
		timestamp:      p.packet.Timestamp,
		payload:        p.packet.Payload,
		hasVoice:       true,
		isAudible:      true,
	}
	var level rtp.AudioLevelExtension
	if p.audioLevelID != 0 && level.Unmarshal(p.packet.GetExtension(p.audioLevelID)) == nil {
		input.hasVoice, input.isAudible = level.Voice, level.Voice && level.Level <= audibleLevel
	}
	return input, true
}
