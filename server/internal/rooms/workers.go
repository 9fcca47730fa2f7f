package rooms

import (
	"context"
	"sync"

	"github.com/google/uuid"
)

// worker is the state of one goroutine that serves one room.
type worker interface {
	// run returns when the worker is idle or ctx ends. It is called again if work arrived meanwhile.
	run(ctx context.Context)
	hasWork() bool
}

// workerSet runs at most one worker per room, and only while it has work.
type workerSet[Worker worker] struct {
	createWorker func(roomID uuid.UUID) Worker

	ctx        context.Context
	cancel     context.CancelFunc
	goroutines sync.WaitGroup

	mutex   sync.Mutex
	workers map[uuid.UUID]Worker
}

func newWorkerSet[Worker worker](createWorker func(roomID uuid.UUID) Worker) *workerSet[Worker] {
	set := &workerSet[Worker]{createWorker: createWorker, workers: map[uuid.UUID]Worker{}}
	set.ctx, set.cancel = context.WithCancel(context.Background())
	return set
}

// addWork calls add with the room's worker, which it starts if necessary. The worker cannot exit
// during the call, so add must not block. After stopWorkers, it does nothing.
func (s *workerSet[Worker]) addWork(roomID uuid.UUID, add func(Worker)) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.ctx.Err() != nil {
		return
	}
	current, isRunning := s.workers[roomID]
	if !isRunning {
		current = s.createWorker(roomID)
		s.workers[roomID] = current
	}
	add(current)
	if !isRunning {
		s.goroutines.Go(func() { s.runWorker(roomID, current) })
	}
}

func (s *workerSet[Worker]) findWorker(roomID uuid.UUID) (Worker, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	current, isRunning := s.workers[roomID]
	return current, isRunning
}

// stopWorkers cancels every worker and waits for it.
func (s *workerSet[Worker]) stopWorkers() {
	s.mutex.Lock()
	s.cancel()
	s.mutex.Unlock()
	s.goroutines.Wait()
}

func (s *workerSet[Worker]) runWorker(roomID uuid.UUID, current Worker) {
	for isRunning := true; isRunning; {
		current.run(s.ctx)
		s.mutex.Lock()
		if isRunning = s.ctx.Err() == nil && current.hasWork(); !isRunning {
			delete(s.workers, roomID)
		}
		s.mutex.Unlock()
	}
}

// wakeUp signals a worker. Its capacity of one merges the signals that arrive while the worker is busy.
type wakeUp chan struct{}

func newWakeUp() wakeUp {
	return make(wakeUp, 1)
}

func (w wakeUp) sendSignal() {
	select {
	case w <- struct{}{}:
	default:
	}
}
