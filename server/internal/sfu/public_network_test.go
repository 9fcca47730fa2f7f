package sfu

import (
	"net"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
)

// scriptedListener returns its errors in order, one per Accept.
type scriptedListener struct {
	net.Listener
	acceptErrors []error
}

func (l *scriptedListener) Accept() (net.Conn, error) {
	err := l.acceptErrors[0]
	l.acceptErrors = l.acceptErrors[1:]
	return nil, err
}

func TestTCPListenerRetriesAcceptUntilClosed(t *testing.T) {
	listener := publicListener{Listener: &scriptedListener{acceptErrors: []error{syscall.EMFILE, net.ErrClosed}}}

	_, err := listener.Accept()

	assert.ErrorIs(t, err, net.ErrClosed)
}
