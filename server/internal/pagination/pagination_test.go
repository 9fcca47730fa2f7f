package pagination

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzDecodeCursor(f *testing.F) {
	f.Add(encodeCursor(position{time: time.Unix(1_800_000_000, 1000), key: 42}))
	f.Add("")
	f.Add("_____________________w")
	f.Fuzz(func(t *testing.T, cursor string) {
		decoded, err := decodeCursor(cursor)
		if err != nil {
			assert.ErrorContains(t, err, "invalidRequest")
			return
		}
		assert.WithinRange(t, decoded.time, earliestTime, latestTime)
		actual, err := decodeCursor(encodeCursor(decoded))
		require.NoError(t, err)
		assert.Equal(t, decoded, actual)
	})
}
