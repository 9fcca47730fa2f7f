package sfutest

import (
	"net"
	"net/netip"
)

// filteredSocket hides the packets that its filter refuses from Pion.
type filteredSocket struct {
	*net.UDPConn
	filterPacket func(packet []byte) bool
}

func newFilteredSocket(socket *net.UDPConn, filterPacket func([]byte) bool) net.PacketConn {
	if filterPacket == nil {
		return socket
	}
	return &filteredSocket{UDPConn: socket, filterPacket: filterPacket}
}

// ReadFromAddrPort implements ice.AddrPortReaderWriter.
func (s *filteredSocket) ReadFromAddrPort(buffer []byte) (int, netip.AddrPort, error) {
	for {
		byteCount, sender, err := s.ReadFromUDPAddrPort(buffer)
		if err != nil || s.filterPacket(buffer[:byteCount]) {
			return byteCount, sender, err
		}
	}
}

// WriteToAddrPort implements ice.AddrPortReaderWriter.
func (s *filteredSocket) WriteToAddrPort(packet []byte, recipient netip.AddrPort) (int, error) {
	return s.WriteToUDPAddrPort(packet, recipient)
}
