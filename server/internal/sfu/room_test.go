package sfu

import (
	"fmt"
	"net/netip"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/pion/rtcp"
	"github.com/pion/rtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/sfu/sfutest"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

var (
	alice, bob, carol = uuid.New(), uuid.New(), uuid.New()
	loopback          = netip.MustParseAddr("127.0.0.1")
)

// testRoom starts with Alice in slot 0, Bob in slot 1, and Carol as a listener.
type testRoom struct {
	*Room
	t     *testing.T
	clock *clockwork.FakeClock
}

func createPermits() map[uuid.UUID]Permit {
	return map[uuid.UUID]Permit{alice: {CanPublish: true}, bob: {CanPublish: true, SlotIndex: 1}, carol: {}}
}

func startRoom(t *testing.T) *testRoom {
	return startRoomWithPublicIP(t, loopback)
}

func startRoomWithPublicIP(t *testing.T, publicIP netip.Addr) *testRoom {
	clock := clockwork.NewFakeClock()
	relay, err := bindRelay(Config{PublicIP: publicIP, Clock: clock}, loopback)
	require.NoError(t, err)
	room := relay.NewRoom()
	room.SetPermits(createPermits())
	t.Cleanup(func() {
		room.Close()
		assert.NoError(t, relay.Close())
	})
	return &testRoom{Room: room, t: t, clock: clock}
}

func (r *testRoom) signalListener(peerID uuid.UUID) sfutest.Signaller {
	return func(offer string) (string, error) { return r.AddListener(peerID, offer) }
}

func (r *testRoom) signalPublisher(peerID uuid.UUID) sfutest.Signaller {
	return func(offer string) (string, error) { return r.AddPublisher(peerID, offer) }
}

func (r *testRoom) startRecorder(peerID uuid.UUID) *sfutest.Recorder {
	return sfutest.StartRecorder(r.t, r.signalListener(peerID), sfutest.Transport{})
}

func (r *testRoom) startPublisher(peerID uuid.UUID) *sfutest.Publisher {
	return sfutest.StartPublisher(r.t, r.signalPublisher(peerID))
}

// listPacketsFrom waits for lastPayload and returns the packets from firstPayload on.
func listPacketsFrom(t *testing.T, recorder *sfutest.Recorder, firstPayload, lastPayload string) []*rtp.Packet {
	recorder.WaitForPayload(t, lastPayload)
	packets := recorder.ListPackets()
	return packets[slices.IndexFunc(packets, func(packet *rtp.Packet) bool { return string(packet.Payload) == firstPayload }):]
}

func listSequenceSteps(packets []*rtp.Packet) []int {
	var steps []int
	for index := 1; index < len(packets); index++ {
		steps = append(steps, int(packets[index].SequenceNumber-packets[index-1].SequenceNumber))
	}
	return steps
}

func TestEachSpeakerHearsTheOther(t *testing.T) {
	room := startRoom(t)
	aliceRecorder, bobRecorder := room.startRecorder(alice), room.startRecorder(bob)

	room.startPublisher(alice).SendUntilReceived(t, "from alice", bobRecorder)
	room.startPublisher(bob).SendUntilReceived(t, "from bob", aliceRecorder)

	assert.False(t, aliceRecorder.HasPayload("from alice"))
	assert.False(t, bobRecorder.HasPayload("from bob"))
}

func TestListenerCannotOpenPublisherConnection(t *testing.T) {
	room := startRoom(t)

	_, err := sfutest.ConnectPublisher(room.signalPublisher(carol), sfutest.Transport{})

	assert.ErrorIs(t, err, ErrNotPermitted)
}

func TestPeerWithoutPermitCannotListen(t *testing.T) {
	room := startRoom(t)

	_, err := sfutest.ConnectListener(room.signalListener(uuid.New()), sfutest.Transport{}, nil)

	assert.ErrorIs(t, err, ErrNotPermitted)
}

func TestListenerRTPIsNeverForwarded(t *testing.T) {
	room := startRoom(t)
	recorder, speaker := room.startRecorder(bob), room.startPublisher(alice)
	sendingListener, err := sfutest.ConnectSendingListener(room.signalListener(carol))
	require.NoError(t, err)
	t.Cleanup(sendingListener.Close)

	for index := range 10 {
		require.NoError(t, sendingListener.SendVoice([]byte("from carol")))
		speaker.SendUntilReceived(t, fmt.Sprint("from alice ", index), recorder)
	}

	assert.False(t, recorder.HasPayload("from carol"))
}

func TestRevokedPublisherIsNotForwarded(t *testing.T) {
	room := startRoom(t)
	recorder, muted, speaker := room.startRecorder(carol), room.startPublisher(bob), room.startPublisher(alice)
	muted.SendUntilReceived(t, "before", recorder)
	permits := createPermits()
	permits[bob] = Permit{}

	room.SetPermits(permits)
	for range 10 {
		_ = muted.SendVoice([]byte("after"))
	}

	muted.WaitUntilClosed(t)
	speaker.SendUntilReceived(t, "from alice", recorder)
	assert.False(t, recorder.HasPayload("after"))
}

func TestRevokedListenerIsDisconnected(t *testing.T) {
	room := startRoom(t)
	recorder := room.startRecorder(carol)
	permits := createPermits()
	delete(permits, carol)

	room.SetPermits(permits)

	recorder.WaitUntilClosed(t)
	assert.False(t, room.HasConnections())
}

func TestNoPacketIsForwardedFromThePublishDeadlineOn(t *testing.T) {
	room := startRoom(t)
	permits := createPermits()
	permits[bob] = Permit{CanPublish: true, SlotIndex: 1, PublishDeadline: room.clock.Now().Add(time.Minute)}
	room.SetPermits(permits)
	recorder, caller := room.startRecorder(carol), room.startPublisher(bob)
	caller.SendUntilReceived(t, "before", recorder)

	room.clock.Advance(time.Minute)
	require.NoError(t, caller.SendVoice([]byte("after")))

	recorder.WaitForPayload(t, string(createDTXPayload('b')))
	assert.False(t, recorder.HasPayload("after"))
}

func TestSilenceBecomesOneDTXPacketWithoutSequenceGap(t *testing.T) {
	room := startRoom(t)
	recorder, speaker := room.startRecorder(carol), room.startPublisher(alice)
	speaker.SendUntilReceived(t, "warm-up", recorder)

	require.NoError(t, speaker.SendVoice([]byte("first")))
	for range 20 {
		require.NoError(t, speaker.SendSilence([]byte("noise")))
	}
	require.NoError(t, speaker.SendVoice([]byte("last")))

	packets := listPacketsFrom(t, recorder, "first", "last")
	require.Equal(t, []int{1, 1}, listSequenceSteps(packets))
	assert.Len(t, packets[1].Payload, 1)
	assert.Equal(t, 21*convertToSamples(packetDuration), packets[2].Timestamp-packets[0].Timestamp)
}

func TestLossKeepsItsSequenceGap(t *testing.T) {
	room := startRoom(t)
	recorder, speaker := room.startRecorder(carol), room.startPublisher(alice)
	speaker.SendUntilReceived(t, "warm-up", recorder)

	require.NoError(t, speaker.SendVoice([]byte("first")))
	speaker.SkipPacket()
	require.NoError(t, speaker.SendVoice([]byte("last")))

	assert.Equal(t, []int{2}, listSequenceSteps(listPacketsFrom(t, recorder, "first", "last")))
}

func TestQuietSpeechAndPacketsWithoutLevelAreForwarded(t *testing.T) {
	room := startRoom(t)
	recorder, speaker := room.startRecorder(carol), room.startPublisher(alice)
	speaker.SendUntilReceived(t, "warm-up", recorder)

	require.NoError(t, speaker.SendPacket([]byte("quiet"), &rtp.AudioLevelExtension{Voice: true, Level: 90}))
	require.NoError(t, speaker.SendPacket([]byte("no level"), nil))

	assert.Len(t, listPacketsFrom(t, recorder, "quiet", "no level"), 2)
}

func TestChangeOfSpeakerContinuesTheTrack(t *testing.T) {
	room := startRoom(t)
	recorder := room.startRecorder(carol)
	room.startPublisher(alice).SendUntilReceived(t, "from alice", recorder)

	room.SetPermits(map[uuid.UUID]Permit{bob: {CanPublish: true}, carol: {}})
	room.startPublisher(bob).SendUntilReceived(t, "from bob", recorder)

	packets := recorder.ListPackets()
	assert.Equal(t, slices.Repeat([]int{1}, len(packets)-1), listSequenceSteps(packets))
	assert.Equal(t, packets[0].SSRC, packets[len(packets)-1].SSRC)
}

func TestSpeakerHearsTheirSuccessorAfter40000Packets(t *testing.T) {
	room := startRoom(t)
	recorder := room.startRecorder(bob)
	room.startPublisher(alice).SendUntilReceived(t, "from alice", recorder)
	room.SetPermits(map[uuid.UUID]Permit{alice: {}, bob: {CanPublish: true}})
	room.startPublisher(bob)

	// The rate limit would spread these over minutes, so they enter at the slot.
	source := room.publishers[bob]
	for index := range 40_000 {
		source.slot.forwardPacket(source, createVoice(index), room.clock.Now())
	}
	room.SetPermits(map[uuid.UUID]Permit{alice: {CanPublish: true}, bob: {}})
	room.startPublisher(alice).SendUntilReceived(t, "from the successor", recorder)

	packets := recorder.ListPackets()
	assert.Equal(t, slices.Repeat([]int{1}, len(packets)-1), listSequenceSteps(packets))
}

func TestFloodingPublisherIsRateLimited(t *testing.T) {
	room := startRoom(t)
	recorder, speaker := room.startRecorder(carol), room.startPublisher(alice)
	speaker.SendUntilReceived(t, "warm-up", recorder)
	startedAt := time.Now()

	for range 200 {
		require.NoError(t, speaker.SendVoice(make([]byte, 1000)))
	}
	speaker.SendUntilReceived(t, "last", recorder)

	forwardedBytes := 0
	for _, packet := range recorder.ListPackets() {
		forwardedBytes += len(packet.Payload)
	}
	assert.Less(t, forwardedBytes, maxBurstBytes+int((time.Since(startedAt).Seconds()+1)*maxBytesPerSecond))
}

func TestSlotIsActiveOnlyWhileItsSpeakerIsAudible(t *testing.T) {
	room := startRoom(t)
	speaker := room.startPublisher(bob)

	require.Eventually(t, func() bool {
		return speaker.SendVoice([]byte("speech")) == nil && slices.Equal([]int{1}, room.ListActiveSlots())
	}, waitTimeout, 2*pollInterval)
	assert.Eventually(t, func() bool {
		return speaker.SendSilence([]byte("noise")) == nil && len(room.ListActiveSlots()) == 0
	}, waitTimeout, 2*pollInterval)
}

func TestNewListenerConnectionReplacesThePrevious(t *testing.T) {
	room := startRoom(t)
	previous := room.startRecorder(carol)

	current := room.startRecorder(carol)

	previous.WaitUntilClosed(t)
	room.startPublisher(alice).SendUntilReceived(t, "speech", current)
}

func TestAudioArrivesOverTCP(t *testing.T) {
	room := startRoom(t)
	recorder := sfutest.StartRecorder(t, room.signalListener(carol), sfutest.Transport{UseTCP: true})
	speaker, err := sfutest.ConnectPublisher(room.signalPublisher(alice), sfutest.Transport{UseTCP: true})
	require.NoError(t, err)
	t.Cleanup(speaker.Close)

	speaker.SendUntilReceived(t, "speech", recorder)
}

func TestPublisherAnswerSetsPacketDurationDTXAndFEC(t *testing.T) {
	answer := startRoom(t).startPublisher(alice).Answer

	assert.Contains(t, answer, "a=ptime:40\r\n")
	assert.Contains(t, answer, "a=fmtp:111 usedtx=1;useinbandfec=1\r\n")
	assert.Equal(t, 1, strings.Count(answer, "a=fmtp:"))
}

func TestPublisherGetsReceiverReports(t *testing.T) {
	room := startRoom(t)
	speaker := room.startPublisher(alice)
	speaker.SendUntilReceived(t, "speech", room.startRecorder(carol))
	require.NoError(t, speaker.GetSender().SetReadDeadline(time.Now().Add(waitTimeout)))

	packets, _, err := speaker.GetSender().ReadRTCP()

	require.NoError(t, err)
	assert.IsType(t, &rtcp.ReceiverReport{}, packets[0])
}
