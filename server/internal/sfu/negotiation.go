package sfu

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/pion/sdp/v3"
	"github.com/pion/webrtc/v4"
)

// ErrInvalidOffer wraps every error that the content of an offer causes.
var ErrInvalidOffer = errors.New("invalid SDP offer")

var opusCodec = sdp.Codec{Name: "opus"}

// applyOffer accepts only an offer of exactly sectionCount audio sections with the given direction.
// It drops the offer's candidates, so that the relay sends only to addresses that passed an ICE check.
func (c *connection) applyOffer(offer string, sectionCount int, direction webrtc.RTPTransceiverDirection) error {
	var description sdp.SessionDescription
	if err := description.UnmarshalString(offer); err != nil {
		return fmt.Errorf("%w: %w", ErrInvalidOffer, err)
	}
	if actualCount := len(description.MediaDescriptions); actualCount != sectionCount {
		return fmt.Errorf("%w: it has %d media sections, expected %d", ErrInvalidOffer, actualCount, sectionCount)
	}
	if _, err := description.GetPayloadTypeForCodec(opusCodec); err != nil {
		return fmt.Errorf("%w: it has no Opus codec", ErrInvalidOffer)
	}
	for index, section := range description.MediaDescriptions {
		if _, hasDirection := section.Attribute(direction.String()); !hasDirection || section.MediaName.Media != "audio" {
			return fmt.Errorf("%w: media section %d is not %s audio", ErrInvalidOffer, index, direction)
		}
		section.Attributes = slices.DeleteFunc(section.Attributes, sdp.Attribute.IsICECandidate)
	}
	filteredOffer, err := description.Marshal()
	if err == nil {
		err = c.SetRemoteDescription(webrtc.SessionDescription{Type: webrtc.SDPTypeOffer, SDP: string(filteredOffer)})
	}
	if err != nil {
		return fmt.Errorf("%w: %w", ErrInvalidOffer, err)
	}
	return nil
}

// createAnswer returns the answer with its candidates. Gathering them needs no network traffic.
func (c *connection) createAnswer() (string, error) {
	answer, err := c.CreateAnswer(nil)
	if err != nil {
		return "", fmt.Errorf("%w: %w", ErrInvalidOffer, err)
	}
	gathered := webrtc.GatheringCompletePromise(c.PeerConnection)
	if err := c.SetLocalDescription(answer); err != nil {
		return "", fmt.Errorf("%w: %w", ErrInvalidOffer, err)
	}
	<-gathered
	return c.LocalDescription().SDP, nil
}

// addEncoderSettings asks a publisher for 40 ms packets, which halves the packet rate, with
// discontinuous transmission and forward error correction. It edits the copy of the answer that is
// sent, because Pion repeats the offer's format parameters whatever codec is registered.
func addEncoderSettings(answer string) (string, error) {
	var description sdp.SessionDescription
	if err := description.UnmarshalString(answer); err != nil {
		return "", fmt.Errorf("parse answer: %w", err)
	}
	payloadType, err := description.GetPayloadTypeForCodec(opusCodec)
	if err != nil {
		return "", fmt.Errorf("%w: its Opus parameters are not supported", ErrInvalidOffer)
	}
	formatPrefix := fmt.Sprintf("%d ", payloadType)
	section := description.MediaDescriptions[0]
	section.Attributes = slices.DeleteFunc(section.Attributes, func(attribute sdp.Attribute) bool {
		return attribute.Key == "fmtp" && strings.HasPrefix(attribute.Value, formatPrefix)
	})
	section.WithValueAttribute("fmtp", formatPrefix+"usedtx=1;useinbandfec=1").WithValueAttribute("ptime", "40")
	editedAnswer, err := description.Marshal()
	return string(editedAnswer), err
}
