package sfu

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"time"

	"github.com/pion/transport/v5"
	"github.com/pion/transport/v5/stdnet"
)

const acceptRetryDelay = 500 * time.Millisecond

// Pion derives its candidates from the host's interfaces and the sockets' local addresses, which are
// private behind NAT. The types in this file show it the public address instead, so that an answer
// holds exactly one UDP and one TCP candidate on any host.

// getBindIP keeps a loopback relay off the network, and otherwise selects all interfaces.
func getBindIP(publicIP netip.Addr) netip.Addr {
	switch {
	case publicIP.IsLoopback():
		return publicIP
	case publicIP.Is4():
		return netip.IPv4Unspecified()
	default:
		return netip.IPv6Unspecified()
	}
}

// publicNetwork has one interface, with the public address.
type publicNetwork struct {
	stdnet.Net
	publicIP netip.Addr
}

func (n *publicNetwork) Interfaces() ([]*transport.Interface, error) {
	publicInterface := transport.NewInterface(net.Interface{Name: "public", Flags: net.FlagUp})
	publicInterface.AddAddress(&net.IPAddr{IP: n.publicIP.AsSlice()})
	return []*transport.Interface{publicInterface}, nil
}

// publicListener and its connections report the public address as their local address.
type publicListener struct {
	net.Listener
	publicAddress net.Addr
}

func listenTCP(bindAddress netip.AddrPort, publicIP netip.Addr) (*publicListener, error) {
	listener, err := net.ListenTCP("tcp", net.TCPAddrFromAddrPort(bindAddress))
	if err != nil {
		return nil, fmt.Errorf("bind TCP %s: %w", bindAddress, err)
	}
	publicAddress := &net.TCPAddr{IP: publicIP.AsSlice(), Port: listener.Addr().(*net.TCPAddr).Port}
	return &publicListener{Listener: listener, publicAddress: publicAddress}, nil
}

func (l *publicListener) Addr() net.Addr { return l.publicAddress }

// Accept fails only once the listener is closed. Pion stops accepting after any error, even a
// temporary one such as EMFILE.
func (l *publicListener) Accept() (net.Conn, error) {
	for {
		connection, err := l.Listener.Accept()
		if err == nil {
			return &publicConn{Conn: connection, publicAddress: l.publicAddress}, nil
		}
		if errors.Is(err, net.ErrClosed) {
			return nil, err
		}
		slog.Warn("accepting an audio connection failed", "error", err)
		time.Sleep(acceptRetryDelay)
	}
}

type publicConn struct {
	net.Conn
	publicAddress net.Addr
}

func (c *publicConn) LocalAddr() net.Addr { return c.publicAddress }
