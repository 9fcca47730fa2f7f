package sfu

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"sync"
	"time"

	"golang.org/x/sys/unix"
)

const (
	// socketBufferBytes holds the bursts of a fan-out. The kernel may grant less.
	socketBufferBytes = 4 << 20
	// readTimeout bounds how long Close waits for the blocked reader.
	readTimeout = 100 * time.Millisecond
)

// udpSocket is a blocking UDP socket outside Go's netpoller. A net.UDPConn serializes writes under
// one lock, which delays a full room by seconds, and each of its writes also wakes the netpoller.
type udpSocket struct {
	publicAddress netip.AddrPort

	// mutex is held shared during system calls, so that none uses a closed, reused descriptor.
	mutex      sync.RWMutex
	descriptor int
	isClosed   bool
}

// listenUDP binds bindAddress and reports publicIP, with the bound port, as its local address.
func listenUDP(bindAddress netip.AddrPort, publicIP netip.Addr) (*udpSocket, error) {
	family := unix.AF_INET6
	if bindAddress.Addr().Is4() {
		family = unix.AF_INET
	}
	descriptor, err := unix.Socket(family, unix.SOCK_DGRAM, 0)
	if err != nil {
		return nil, fmt.Errorf("create UDP socket: %w", err)
	}
	unix.CloseOnExec(descriptor)
	timeout := unix.NsecToTimeval(readTimeout.Nanoseconds())
	err = errors.Join(
		unix.SetsockoptTimeval(descriptor, unix.SOL_SOCKET, unix.SO_RCVTIMEO, &timeout),
		unix.SetsockoptInt(descriptor, unix.SOL_SOCKET, unix.SO_RCVBUF, socketBufferBytes),
		unix.SetsockoptInt(descriptor, unix.SOL_SOCKET, unix.SO_SNDBUF, socketBufferBytes),
		unix.Bind(descriptor, convertToSockaddr(bindAddress)),
	)
	boundAddress, nameErr := unix.Getsockname(descriptor)
	if err != nil || nameErr != nil {
		return nil, fmt.Errorf("bind UDP %s: %w", bindAddress, errors.Join(err, nameErr, unix.Close(descriptor)))
	}
	publicAddress := netip.AddrPortFrom(publicIP, convertFromSockaddr(boundAddress).Port())
	return &udpSocket{publicAddress: publicAddress, descriptor: descriptor}, nil
}

// ReadFromAddrPort implements ice.AddrPortReaderWriter.
func (s *udpSocket) ReadFromAddrPort(buffer []byte) (int, netip.AddrPort, error) {
	for {
		byteCount, sender, err := s.receive(buffer)
		if errors.Is(err, unix.EAGAIN) || errors.Is(err, unix.EINTR) {
			continue
		}
		if err != nil {
			return 0, netip.AddrPort{}, err
		}
		return byteCount, convertFromSockaddr(sender), nil
	}
}

func (s *udpSocket) receive(buffer []byte) (int, unix.Sockaddr, error) {
	s.mutex.RLock()
	defer s.mutex.RUnlock()
	if s.isClosed {
		return 0, nil, net.ErrClosed
	}
	return unix.Recvfrom(s.descriptor, buffer, 0)
}

// WriteToAddrPort implements ice.AddrPortReaderWriter.
func (s *udpSocket) WriteToAddrPort(packet []byte, recipient netip.AddrPort) (int, error) {
	s.mutex.RLock()
	defer s.mutex.RUnlock()
	if s.isClosed {
		return 0, net.ErrClosed
	}
	if err := unix.Sendto(s.descriptor, packet, 0, convertToSockaddr(recipient)); err != nil {
		return 0, err
	}
	return len(packet), nil
}

func (s *udpSocket) ReadFrom(buffer []byte) (int, net.Addr, error) {
	byteCount, sender, err := s.ReadFromAddrPort(buffer)
	return byteCount, net.UDPAddrFromAddrPort(sender), err
}

func (s *udpSocket) WriteTo(packet []byte, recipient net.Addr) (int, error) {
	address, isUDP := recipient.(*net.UDPAddr)
	if !isUDP {
		return 0, fmt.Errorf("recipient %s is not a UDP address", recipient)
	}
	return s.WriteToAddrPort(packet, address.AddrPort())
}

func (s *udpSocket) Close() error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isClosed {
		return net.ErrClosed
	}
	s.isClosed = true
	return unix.Close(s.descriptor)
}

func (s *udpSocket) LocalAddr() net.Addr { return net.UDPAddrFromAddrPort(s.publicAddress) }

func (*udpSocket) SetDeadline(time.Time) error      { return errors.ErrUnsupported }
func (*udpSocket) SetReadDeadline(time.Time) error  { return errors.ErrUnsupported }
func (*udpSocket) SetWriteDeadline(time.Time) error { return errors.ErrUnsupported }

func convertToSockaddr(address netip.AddrPort) unix.Sockaddr {
	if ip := address.Addr().Unmap(); ip.Is4() {
		return &unix.SockaddrInet4{Addr: ip.As4(), Port: int(address.Port())}
	}
	return &unix.SockaddrInet6{Addr: address.Addr().As16(), Port: int(address.Port())}
}

func convertFromSockaddr(address unix.Sockaddr) netip.AddrPort {
	switch address := address.(type) {
	case *unix.SockaddrInet4:
		return netip.AddrPortFrom(netip.AddrFrom4(address.Addr), uint16(address.Port))
	case *unix.SockaddrInet6:
		return netip.AddrPortFrom(netip.AddrFrom16(address.Addr), uint16(address.Port))
	default:
		return netip.AddrPort{}
	}
}
