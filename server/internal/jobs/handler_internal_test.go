package jobs

import (
	"bytes"
	"context"
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// The test replaces the default logger, so it is not parallel.
func TestPanicInHandlerIsLogged(t *testing.T) {
	var log bytes.Buffer
	defer slog.SetDefault(slog.Default())
	slog.SetDefault(slog.New(slog.NewTextHandler(&log, nil)))
	runner := NewRunner(nil, nil, "", 0)
	runner.HandleDue("failing", "", func(context.Context, uuid.UUID) error { panic("corrupt board") })

	require.NoError(t, runner.handlers.ProcessTask(t.Context(), asynq.NewTask("failing", uuid.Nil[:])))

	assert.Contains(t, log.String(), "panic: corrupt board")
}
