package sfutest

import (
	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"
)

const receiveTrackCount = 10

// ConnectListener opens a receive-only connection, as the app does, and calls handlePacket from one
// goroutine per track.
func ConnectListener(signal Signaller, transport Transport, handlePacket func(*rtp.Packet)) (*Connection, error) {
	connection, err := newConnection(transport)
	if err != nil {
		return nil, err
	}
	connection.peerConnection.OnTrack(func(track *webrtc.TrackRemote, _ *webrtc.RTPReceiver) {
		for {
			packet, _, err := track.ReadRTP()
			if err != nil {
				return
			}
			handlePacket(packet)
		}
	})
	if err = connection.addReceivers(receiveTrackCount); err == nil {
		err = connection.connect(signal)
	}
	if err != nil {
		connection.Close()
		return nil, err
	}
	return connection, nil
}

func (c *Connection) addReceivers(count int) error {
	for range count {
		receiveOnly := webrtc.RTPTransceiverInit{Direction: webrtc.RTPTransceiverDirectionRecvonly}
		if _, err := c.peerConnection.AddTransceiverFromKind(webrtc.RTPCodecTypeAudio, receiveOnly); err != nil {
			return err
		}
	}
	return nil
}
