package sfu

import (
	"sync"
	"sync/atomic"
	"time"

	"github.com/pion/rtp"
)

// activityHoldTime keeps a slot active between words.
const activityHoldTime = 500 * time.Millisecond

// slot forwards the packets of its current publisher to the track with its index in every listener.
type slot struct {
	index     int
	listeners *atomic.Pointer[[]*listener]

	// mutex is held for a whole fan-out, so nothing of a publisher is sent after it is detached.
	mutex         sync.Mutex
	publisher     *publisher
	deadline      time.Time
	rewriter      rewriter
	lastAudibleAt time.Time
	// header is reused for every write, because one that is passed to Pion escapes to the heap.
	header rtp.Header
}

// attachPublisher makes source the slot's publisher, or only updates its deadline if it already is.
func (s *slot) attachPublisher(source *publisher, deadline time.Time) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.publisher != source {
		s.endSource()
	}
	s.publisher, s.deadline = source, deadline
}

func (s *slot) detachPublisher(source *publisher) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.publisher == source {
		s.endSource()
		s.publisher = nil
	}
}

// forwardPacket drops the packet unless source is attached and permitTime is before its deadline.
func (s *slot) forwardPacket(source *publisher, input inputPacket, permitTime time.Time) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.publisher != source {
		return
	}
	if !s.deadline.IsZero() && !permitTime.Before(s.deadline) {
		s.endSource()
		return
	}
	now := time.Now()
	if input.isAudible {
		s.lastAudibleAt = now
	}
	if output, hasOutput := s.rewriter.rewritePacket(input, now); hasOutput {
		s.writeToListeners(output)
	}
}

func (s *slot) isActive() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return time.Since(s.lastAudibleAt) < activityHoldTime
}

func (s *slot) endSource() {
	s.lastAudibleAt = time.Time{}
	if output, hasOutput := s.rewriter.endSource(time.Now()); hasOutput {
		s.writeToListeners(output)
	}
}

func (s *slot) writeToListeners(output outputPacket) {
	s.header = rtp.Header{Version: 2, Marker: output.startsSpeech, Timestamp: output.timestamp}
	for _, recipient := range *s.listeners.Load() {
		if recipient.peerID != s.publisher.peerID {
			recipient.tracks[s.index].writePacket(&s.header, output)
		}
	}
}
