package sfu

import (
	"slices"
	"testing"
	"time"

	"github.com/pion/rtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var startTime = time.Date(2027, 3, 27, 15, 0, 0, 0, time.UTC)

// createVoice returns the packet with the given index in a stream without pauses.
func createVoice(index int) inputPacket {
	return inputPacket{
		sequenceNumber: uint16(index),
		timestamp:      uint32(index) * convertToSamples(packetDuration),
		payload:        []byte("speech"),
		hasVoice:       true,
	}
}

func createSilence(index int) inputPacket {
	packet := createVoice(index)
	packet.hasVoice = false
	return packet
}

func TestRewriterSequenceSteps(t *testing.T) {
	cases := map[string]struct {
		inputs   []inputPacket
		expected []int
	}{
		"rollover":          {[]inputPacket{createVoice(65535), createVoice(65536)}, []int{1, 1}},
		"reordering":        {[]inputPacket{createVoice(1), createVoice(3), createVoice(2), createVoice(4)}, []int{1, 2, -1, 1}},
		"duplicate":         {[]inputPacket{createVoice(1), createVoice(2), createVoice(2), createVoice(1)}, []int{1, 1}},
		"older than first":  {[]inputPacket{createVoice(5), createVoice(4)}, []int{1}},
		"jump":              {[]inputPacket{createVoice(1), createVoice(30_000), createVoice(29_999)}, []int{1, 1}},
		"leading silence":   {[]inputPacket{createSilence(1), createSilence(2), createVoice(3)}, []int{1}},
		"loss in silence":   {[]inputPacket{createVoice(1), createSilence(2), createSilence(9), createVoice(10)}, []int{1, 1, 1}},
		"late from silence": {[]inputPacket{createVoice(1), createSilence(2), createSilence(4), createVoice(5), createVoice(3)}, []int{1, 1, 1}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			var subject rewriter
			var actual []int

			for _, input := range testCase.inputs {
				if output, hasOutput := subject.rewritePacket(input, startTime); hasOutput {
					actual = append(actual, output.sequenceStep)
				}
			}

			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestNewSourceAdvancesTheTimestampByElapsedTime(t *testing.T) {
	var subject rewriter
	first, _ := subject.rewritePacket(createVoice(500), startTime)
	subject.endSource(startTime.Add(100 * time.Millisecond))

	second, _ := subject.rewritePacket(createVoice(7), startTime.Add(600*time.Millisecond))

	assert.Equal(t, convertToSamples(600*time.Millisecond), second.timestamp-first.timestamp)
}

func TestEndOfSourceSendsDTXOnlyDuringSpeech(t *testing.T) {
	var subject rewriter
	subject.rewritePacket(createVoice(1), startTime)

	output, hasFirstOutput := subject.endSource(startTime)
	_, hasSecondOutput := subject.endSource(startTime)

	assert.True(t, hasFirstOutput)
	assert.Len(t, output.payload, 1)
	assert.False(t, hasSecondOutput)
}

func TestOnlyTheFirstPacketOfSpeechHasTheMarker(t *testing.T) {
	var subject rewriter
	var actual []bool

	for _, input := range []inputPacket{createVoice(1), createVoice(2), createSilence(3), createVoice(4)} {
		output, _ := subject.rewritePacket(input, startTime)
		actual = append(actual, output.startsSpeech)
	}

	assert.Equal(t, []bool{true, false, false, true}, actual)
}

// FuzzRTPHandling reads its input as records of a delay byte, a length byte and an RTP packet.
// An empty packet ends the source. Whatever arrives, the output must be a valid stream.
func FuzzRTPHandling(f *testing.F) {
	var seed []byte
	for index, sequenceNumber := range []uint16{65534, 65535, 2, 0, 3, 4, 900, 901} {
		header := rtp.Header{Version: 2, SequenceNumber: sequenceNumber, Timestamp: uint32(sequenceNumber+2) * 1920}
		require.NoError(f, header.SetExtension(1, []byte{byte(index%3) << 7}))
		packet, err := rtp.Packet{Header: header, Payload: []byte("speech")}.Marshal()
		require.NoError(f, err)
		seed = append(append(seed, 4, byte(len(packet))), packet...)
	}
	f.Add(seed)
	f.Add(slices.Concat(seed, []byte{200, 0}, seed))

	f.Fuzz(func(t *testing.T, records []byte) {
		parser, subject, now := packetParser{audioLevelID: 1}, rewriter{}, startTime
		highestSequenceNumber, lastTimestamp, isSent := 0, uint32(0), map[int]bool{}
		for len(records) >= 2 {
			now = now.Add(time.Duration(records[0]) * 10 * time.Millisecond)
			packet := records[2:min(len(records), 2+int(records[1]))]
			records = records[2+len(packet):]

			var output outputPacket
			var hasOutput bool
			if len(packet) == 0 {
				output, hasOutput = subject.endSource(now)
			} else if input, isValid := parser.parsePacket(packet); isValid {
				output, hasOutput = subject.rewritePacket(input, now)
			}
			if !hasOutput {
				continue
			}

			sequenceNumber := highestSequenceNumber + output.sequenceStep
			require.False(t, isSent[sequenceNumber], "sequence number %d is sent twice", sequenceNumber)
			require.LessOrEqual(t, max(output.sequenceStep, -output.sequenceStep), maxSequenceStep)
			require.NotEmpty(t, output.payload)
			require.Equal(t, output.sequenceStep > 0, int32(output.timestamp-lastTimestamp) > 0, "timestamp order")
			isSent[sequenceNumber] = true
			if output.sequenceStep > 0 {
				highestSequenceNumber, lastTimestamp = sequenceNumber, output.timestamp
			}
		}
	})
}
