package sfu

import (
	"net/netip"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"floodlight/internal/sfu/sfutest"
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

func TestAnswerIsICELiteWithOneUDPAndOneTCPAddress(t *testing.T) {
	answer := startRoom(t).startRecorder(carol).Answer

	var actual []string
	for _, match := range regexp.MustCompile(`a=candidate:\S+ 1 (\S+) \d+ (\S+)`).FindAllStringSubmatch(answer, -1) {
		actual = append(actual, match[1]+" "+match[2])
	}
	assert.ElementsMatch(t, []string{"udp 127.0.0.1", "tcp 127.0.0.1"}, actual)
	assert.Contains(t, answer, "a=ice-lite")
	assert.Contains(t, answer, "a=setup:passive")
}

func TestRelayBehindNATAdvertisesOnlyItsPublicAddress(t *testing.T) {
	const publicIP = "203.0.113.7"
	room := startRoomWithPublicIP(t, netip.MustParseAddr(publicIP))
	// The client sends to loopback, which stands for the translation that a NAT does.
	translateAddress := func(signal sfutest.Signaller) sfutest.Signaller {
		return func(offer string) (string, error) {
			answer, err := signal(offer)
			assert.NotContains(t, answer, loopback.String())
			return strings.ReplaceAll(answer, publicIP, loopback.String()), err
		}
	}

	udpRecorder := sfutest.StartRecorder(t, translateAddress(room.signalListener(bob)), sfutest.Transport{})
	tcpRecorder := sfutest.StartRecorder(t, translateAddress(room.signalListener(carol)), sfutest.Transport{UseTCP: true})

	sfutest.StartPublisher(t, translateAddress(room.signalPublisher(alice))).SendUntilReceived(t, "speech", udpRecorder, tcpRecorder)
}

func TestNewRelayRefusesUnspecifiedPublicAddress(t *testing.T) {
	_, err := NewRelay(Config{PublicIP: netip.IPv4Unspecified()})

	assert.ErrorContains(t, err, "public address 0.0.0.0")
}

func TestInvalidOfferIsRefusedAndLeavesNoConnection(t *testing.T) {
	edits := map[string]func(offer string) string{
		"not SDP":         func(string) string { return "hello" },
		"empty":           func(string) string { return "" },
		"missing section": func(offer string) string { return offer[:strings.LastIndex(offer, "m=audio")] },
		"sendrecv":        strings.NewReplacer("a=recvonly", "a=sendrecv").Replace,
		"video":           strings.NewReplacer("m=audio", "m=video").Replace,
		"no Opus":         strings.NewReplacer("opus/48000/2", "PCMU/8000").Replace,
		"no fingerprint":  strings.NewReplacer("a=fingerprint", "a=other").Replace,
	}
	for name, editOffer := range edits {
		t.Run(name, func(t *testing.T) {
			room := startRoom(t)
			signal := func(offer string) (string, error) { return room.AddListener(carol, editOffer(offer)) }

			_, err := sfutest.ConnectListener(signal, sfutest.Transport{}, nil)

			require.ErrorIs(t, err, ErrInvalidOffer)
			sfutest.WaitForConnectionCount(t, 0)
		})
	}
}

func TestConnectionThatTheClientClosesIsReleased(t *testing.T) {
	room := startRoom(t)

	room.startRecorder(carol).Close()
	room.startPublisher(alice).Close()

	sfutest.WaitForConnectionCount(t, 0)
}

func TestClosedRoomLeavesNoGoroutineOrConnection(t *testing.T) {
	room := startRoom(t)
	idleGoroutines := goleak.IgnoreCurrent()
	permits := createPermits()
	for range 10 {
		permits[uuid.New()] = Permit{}
	}
	room.SetPermits(permits)
	speaker := room.startPublisher(alice)
	clients := []*sfutest.Connection{speaker.Connection}
	for peerID := range permits {
		recorder := room.startRecorder(peerID)
		clients = append(clients, recorder.Connection)
		if peerID != alice {
			speaker.SendUntilReceived(t, "speech", recorder)
		}
	}

	room.Close()

	sfutest.WaitForConnectionCount(t, 0)
	for _, client := range clients {
		client.Close()
	}
	goleak.VerifyNone(t, idleGoroutines)
}

func TestNewRelayNamesThePortThatIsInUse(t *testing.T) {
	socket, err := listenUDP(netip.AddrPortFrom(loopback, 0), loopback)
	require.NoError(t, err)
	defer socket.Close()

	_, err = NewRelay(Config{PublicIP: loopback, UDPPort: socket.publicAddress.Port(), Clock: clockwork.NewRealClock()})

	assert.ErrorContains(t, err, "bind UDP "+socket.publicAddress.String())
}
