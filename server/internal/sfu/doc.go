// Package sfu is the audio relay: it forwards each publisher's Opus packets to the listeners of a
// room, and neither decodes nor stores them.
//
// It knows nothing of users or roles. A caller names peers by id and gives each a [Permit]. A peer
// has at most two connections: a listener connection with one track per slot, which is negotiated
// once, and a publisher connection that feeds one slot.
//
// A [Relay] owns the two ports. A [Room] owns its connections, and each publisher's read goroutine
// writes to all listeners itself. Close every room before the relay.
package sfu
