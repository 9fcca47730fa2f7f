package consistency_test

import (
	"flag"
	"fmt"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"floodlight/dev/consistency"
	"floodlight/internal/testserver"
)

// TestMain sets a fixed seed and a run that fits CI. The -rapid flags override them.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "5", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	os.Exit(m.Run())
}

func TestRandomSequenceKeepsTotalsEqualToRows(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(random *rapid.T) {
		server := testserver.Start(t)
		defer server.Stop()
		community := newCommunity(server)

		for range 12 {
			community.runRandomRound(random)
			violations, err := consistency.FindViolations(t.Context(), server.DB)
			require.NoError(random, err)
			require.Empty(random, violations)
		}
	})
}

func TestFindViolationsReportsChangedTotal(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	_, err := server.DB.Exec(t.Context(), `UPDATE user_points SET points = 7`)
	require.NoError(t, err)

	actual, err := consistency.FindViolations(t.Context(), server.DB)

	require.NoError(t, err)
	assert.Equal(t, []string{fmt.Sprintf("user_points.points of %s is 7, expected 0", user.ID)}, actual)
}
