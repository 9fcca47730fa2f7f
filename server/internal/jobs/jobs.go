// Package jobs runs background work as asynq tasks.
//
// PostgreSQL, not Redis, records what is due: a deadline is a column and a pending push is a row. A
// poller enqueues what is due, again and again until it is done, so an emptied Redis delays work
// and loses none. Handlers therefore re-read their state and are idempotent.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"floodlight/internal/database"
)

const (
	// taskTimeout also bounds how long a task that died with its instance blocks a new one.
	taskTimeout     = 20 * time.Second
	shutdownTimeout = 3 * time.Second
	// maxTaskCheckInterval also bounds the shutdown, which waits for an idle worker's sleep.
	maxTaskCheckInterval = 250 * time.Millisecond
	workerCount          = 8
	maxTasksPerPoll      = 1000
)

// job lists the entities whose task is due.
type job struct {
	name    string
	findDue func(ctx context.Context, now time.Time) ([]uuid.UUID, error)
}

// Runner polls for due work and runs it. Register every job before Run.
type Runner struct {
	db           *database.DB
	redis        *redis.Client
	queue        string
	pollInterval time.Duration
	jobs         []job
	handlers     *asynq.ServeMux
}

// NewRunner returns a runner whose queue is shared by the instances with the same prefix.
func NewRunner(db *database.DB, client *redis.Client, prefix string, pollInterval time.Duration) *Runner {
	return &Runner{db: db, redis: client, queue: prefix, pollInterval: pollInterval, handlers: asynq.NewServeMux()}
}

// HandleDue runs handle for every id that dueQuery returns. The query takes the current time as $1
// and must stop returning an id once handle has succeeded.
func (r *Runner) HandleDue(name, dueQuery string, handle func(ctx context.Context, id uuid.UUID) error) {
	limitedQuery := fmt.Sprintf("%s LIMIT %d", dueQuery, maxTasksPerPoll)
	findDue := func(ctx context.Context, now time.Time) ([]uuid.UUID, error) {
		return database.QueryValues[uuid.UUID](ctx, r.db, limitedQuery, now)
	}
	r.addJob(job{name: name, findDue: findDue}, handle)
}

// HandlePeriodic runs handle at start and then once per interval, on each instance.
func (r *Runner) HandlePeriodic(name string, interval time.Duration, handle func(ctx context.Context) error) {
	var dueAt time.Time
	findDue := func(_ context.Context, now time.Time) ([]uuid.UUID, error) {
		if now.Before(dueAt) {
			return nil, nil
		}
		dueAt = now.Add(interval)
		// A new id each time: a run that is still queued must not suppress this one.
		return []uuid.UUID{uuid.New()}, nil
	}
	r.addJob(job{name: name, findDue: findDue}, func(ctx context.Context, _ uuid.UUID) error { return handle(ctx) })
}

func (r *Runner) addJob(added job, handle func(ctx context.Context, id uuid.UUID) error) {
	r.jobs = append(r.jobs, added)
	r.handlers.HandleFunc(added.name, func(ctx context.Context, task *asynq.Task) error {
		id, err := uuid.FromBytes(task.Payload())
		if err == nil {
			err = runHandler(ctx, handle, id)
		}
		if err != nil {
			slog.ErrorContext(ctx, "task failed", "job", added.name, "id", id, "error", err)
		}
		// Reporting success releases the uniqueness lock, so that the next poll retries.
		return nil
	})
}

// runHandler returns a panic as an error. asynq would recover it and log it only below FatalLevel.
func runHandler(ctx context.Context, handle func(ctx context.Context, id uuid.UUID) error, id uuid.UUID) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	return handle(ctx, id)
}

// Run works until ctx is cancelled. It starts without Redis and recovers when Redis returns.
func (r *Runner) Run(ctx context.Context) error {
	worker := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{r.queue: 1},
		TaskCheckInterval: min(r.pollInterval/4, maxTaskCheckInterval),
		ShutdownTimeout:   shutdownTimeout,
		// The poller reports an unreachable Redis once; asynq would repeat it every few seconds.
		LogLevel: asynq.FatalLevel,
	})
	if err := worker.Start(r.handlers); err != nil {
		return fmt.Errorf("start the task worker: %w", err)
	}
	defer worker.Shutdown()

	client := asynq.NewClientFromRedisClient(r.redis)
	ticker := time.NewTicker(r.pollInterval)
	defer ticker.Stop()
	wasFailing := false
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
			err := r.enqueueDueTasks(ctx, client)
			if err != nil && !wasFailing && ctx.Err() == nil {
				slog.WarnContext(ctx, "enqueueing due tasks failed", "error", err)
			}
			wasFailing = err != nil
		}
	}
}

func (r *Runner) enqueueDueTasks(ctx context.Context, client *asynq.Client) error {
	now := r.db.Now()
	for _, job := range r.jobs {
		ids, err := job.findDue(ctx, now)
		if err != nil {
			return fmt.Errorf("find due %s tasks: %w", job.name, err)
		}
		for _, id := range ids {
			_, err := client.EnqueueContext(ctx, asynq.NewTask(job.name, id[:]),
				asynq.Queue(r.queue), asynq.Unique(taskTimeout), asynq.Timeout(taskTimeout), asynq.MaxRetry(0))
			if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
				return fmt.Errorf("enqueue a %s task: %w", job.name, err)
			}
		}
	}
	return nil
}
