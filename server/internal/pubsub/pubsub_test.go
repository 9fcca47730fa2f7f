package pubsub_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/pubsub"
)

func TestOpenRedisErrorOmitsPassword(t *testing.T) {
	_, err := pubsub.OpenRedis("redis://:hunter2/x@127.0.0.1:6379")

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}
