package sfu

import (
	"fmt"
	"strconv"
	"strings"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"
)

// initialSequenceNumber is far from the rollover in both directions, so SRTP's rollover count stays
// right even if the first packets of a track are lost or late.
const initialSequenceNumber = 1000

// listener is a connection that receives every slot.
type listener struct {
	*connection
	peerID uuid.UUID
	tracks [SlotCount]slotTrack
}

func (l *listener) negotiate(offer string) (answer string, err error) {
	if err := l.applyOffer(offer, SlotCount, webrtc.RTPTransceiverDirectionRecvonly); err != nil {
		return "", err
	}
	for index := range l.tracks {
		track := &l.tracks[index]
		track.id, track.highestSequenceNumber = "slot"+strconv.Itoa(index), initialSequenceNumber
		if _, err := l.AddTrack(track); err != nil {
			return "", fmt.Errorf("add track %d: %w", index, err)
		}
	}
	return l.createAnswer()
}

// slotTrack is one slot on one listener's connection. It numbers its own packets, so those that the
// listener does not get, such as its own voice, leave no gap. A gap of 32,768 would break SRTP.
type slotTrack struct {
	id      string
	binding atomic.Pointer[trackBinding]
	// highestSequenceNumber is guarded by the slot's mutex.
	highestSequenceNumber uint16
}

type trackBinding struct {
	writer      webrtc.TrackLocalWriter
	ssrc        uint32
	payloadType uint8
}

func (t *slotTrack) writePacket(header *rtp.Header, output outputPacket) {
	binding := t.binding.Load()
	if binding == nil {
		return
	}
	header.SSRC, header.PayloadType = binding.ssrc, binding.payloadType
	header.SequenceNumber = t.highestSequenceNumber + uint16(output.sequenceStep)
	if output.sequenceStep > 0 {
		t.highestSequenceNumber = header.SequenceNumber
	}
	// A failed write is packet loss for this listener. ICE closes a connection that stays broken.
	_, _ = binding.writer.WriteRTP(header, output.payload)
}

// Bind implements webrtc.TrackLocal.
func (t *slotTrack) Bind(context webrtc.TrackLocalContext) (webrtc.RTPCodecParameters, error) {
	for _, codec := range context.CodecParameters() {
		if strings.EqualFold(codec.MimeType, webrtc.MimeTypeOpus) {
			t.binding.Store(&trackBinding{
				writer:      context.WriteStream(),
				ssrc:        uint32(context.SSRC()),
				payloadType: uint8(codec.PayloadType),
			})
			return codec, nil
		}
	}
	return webrtc.RTPCodecParameters{}, webrtc.ErrUnsupportedCodec
}

func (t *slotTrack) Unbind(webrtc.TrackLocalContext) error {
	t.binding.Store(nil)
	return nil
}

func (t *slotTrack) ID() string              { return t.id }
func (t *slotTrack) StreamID() string        { return t.id }
func (*slotTrack) RID() string               { return "" }
func (*slotTrack) Kind() webrtc.RTPCodecType { return webrtc.RTPCodecTypeAudio }
