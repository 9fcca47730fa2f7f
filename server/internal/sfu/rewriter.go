package sfu

import "time"

const (
	packetDuration = 40 * time.Millisecond
	// maxSequenceStep is the largest loss that listeners see as a gap. A longer one is closed, so
	// that a publisher cannot move their sequence numbers far enough to break SRTP's rollover count.
	maxSequenceStep = 63
	// maxTimestampLead is how far a timestamp may run ahead of elapsed time before it is replaced.
	maxTimestampLead = 5 * time.Second
	// maxTimestampStep keeps a long pause far below half the timestamp range, which reads as negative.
	maxTimestampStep = time.Hour
	// opusFrameCountBits are the bits of an Opus packet's first byte that are zero for a single frame.
	opusFrameCountBits = 0b11
)

// inputPacket is the part of a publisher's RTP packet that the relay uses. Its payload is not empty.
type inputPacket struct {
	sequenceNumber uint16
	timestamp      uint32
	payload        []byte
	hasVoice       bool
	isAudible      bool
}

// outputPacket is a packet for the listeners of a slot.
type outputPacket struct {
	// sequenceStep is relative to the highest sequence number sent so far: 1 for the next packet,
	// more after loss, and negative for a late packet that fills a gap.
	sequenceStep int
	timestamp    uint32
	startsSpeech bool
	payload      []byte
}

// rewriter joins the successive sources of one slot into one RTP stream without silence. Only real
// loss leaves a sequence gap, and the timestamp keeps pace with elapsed time: a receiver would
// otherwise count silence as loss, or a pause as jitter, and grow its buffer.
type rewriter struct {
	hasSource          bool
	lastSequenceNumber uint16
	timestampOffset    uint32
	// missingPackets has bit n set if the packet n before lastSequenceNumber is a gap in the output.
	missingPackets uint64

	isSpeaking    bool
	lastOpusTOC   byte
	lastTimestamp uint32
	lastOutputAt  time.Time
}

// rewritePacket returns the packet to forward, or false if there is none.
func (r *rewriter) rewritePacket(input inputPacket, now time.Time) (outputPacket, bool) {
	step := int(int16(input.sequenceNumber - r.lastSequenceNumber))
	if r.hasSource && step <= 0 {
		return r.rewriteLatePacket(input, step)
	}
	if !r.hasSource || !r.isTimestampPlausible(input.timestamp+r.timestampOffset, now) {
		r.timestampOffset = r.getElapsedTimestamp(now) - input.timestamp
		r.missingPackets = 0
	}
	if !r.hasSource || step > maxSequenceStep {
		step, r.missingPackets = 1, 0
	}
	r.hasSource, r.lastSequenceNumber = true, input.sequenceNumber
	if !input.hasVoice && !r.isSpeaking {
		r.missingPackets = 0
		return outputPacket{}, false
	}

	output := r.createOutput(input, step)
	output.startsSpeech = !r.isSpeaking
	r.missingPackets = r.missingPackets<<step | (1<<step - 2)
	r.isSpeaking, r.lastOpusTOC = input.hasVoice, input.payload[0]
	r.lastTimestamp, r.lastOutputAt = output.timestamp, now
	return output, true
}

// endSource prepares for another source. If speech was in progress, it returns the packet that ends it.
func (r *rewriter) endSource(now time.Time) (outputPacket, bool) {
	r.hasSource = false
	if !r.isSpeaking {
		return outputPacket{}, false
	}
	r.isSpeaking = false
	r.lastTimestamp, r.lastOutputAt = r.getElapsedTimestamp(now), now
	return outputPacket{sequenceStep: 1, timestamp: r.lastTimestamp, payload: createDTXPayload(r.lastOpusTOC)}, true
}

func (r *rewriter) rewriteLatePacket(input inputPacket, step int) (outputPacket, bool) {
	gapBit := uint64(1) << -step
	output := r.createOutput(input, step)
	if r.missingPackets&gapBit == 0 || int32(output.timestamp-r.lastTimestamp) >= 0 {
		return outputPacket{}, false
	}
	r.missingPackets &^= gapBit
	return output, true
}

func (r *rewriter) createOutput(input inputPacket, step int) outputPacket {
	output := outputPacket{sequenceStep: step, timestamp: input.timestamp + r.timestampOffset, payload: input.payload}
	if !input.hasVoice {
		output.payload = createDTXPayload(input.payload[0])
	}
	return output
}

func (r *rewriter) isTimestampPlausible(timestamp uint32, now time.Time) bool {
	isAfterLast := int32(timestamp-r.lastTimestamp) > 0
	return isAfterLast && timestamp-r.lastTimestamp <= r.getElapsedSamples(now)+convertToSamples(maxTimestampLead)
}

func (r *rewriter) getElapsedTimestamp(now time.Time) uint32 {
	return r.lastTimestamp + r.getElapsedSamples(now)
}

func (r *rewriter) getElapsedSamples(now time.Time) uint32 {
	return convertToSamples(min(max(now.Sub(r.lastOutputAt), packetDuration), maxTimestampStep))
}

func convertToSamples(duration time.Duration) uint32 {
	return uint32(duration * opusClockRate / time.Second)
}

// createDTXPayload returns one empty Opus frame, which tells a decoder that silence follows, not loss.
func createDTXPayload(opusTOC byte) []byte {
	return []byte{opusTOC &^ opusFrameCountBits}
}
