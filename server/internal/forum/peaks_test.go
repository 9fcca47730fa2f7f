package forum

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
)

func TestFindPeaks(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		counts   []int
		expected []api.ReplyPeak
	}{
		"one interval":          {[]int{60}, nil},
		"steady with noise":     {[]int{5, 7, 4, 9, 6, 3, 8, 5, 10, 6}, nil},
		"a few replies at once": {[]int{0, 0, 3, 0, 0, 1, 0}, nil},
		"two bursts": {
			[]int{1, 9, 1, 0, 1, 2, 12, 1},
			[]api.ReplyPeak{{FirstIndex: 1, LastIndex: 1, BusiestIndex: 1, ReplyCount: 9}, {FirstIndex: 6, LastIndex: 6, BusiestIndex: 6, ReplyCount: 12}},
		},
		"a burst across intervals": {
			[]int{1, 1, 8, 20, 6, 1, 0, 1, 1},
			[]api.ReplyPeak{{FirstIndex: 2, LastIndex: 4, BusiestIndex: 3, ReplyCount: 34}},
		},
		"a burst in a busy topic": {
			[]int{90, 110, 100, 150, 300, 95},
			[]api.ReplyPeak{{FirstIndex: 4, LastIndex: 4, BusiestIndex: 4, ReplyCount: 300}},
		},
	}
	for name, testCase := range cases {
		assert.Equal(t, testCase.expected, findPeaks(testCase.counts), name)
	}
}

func TestFindPeaksKeepsTheTenLargestInTimeOrder(t *testing.T) {
	t.Parallel()
	var counts []int
	for size := 11; size <= 22; size++ {
		counts = append(counts, 0, 0, size)
	}

	var actual []int
	for _, found := range findPeaks(counts) {
		actual = append(actual, found.ReplyCount)
	}

	assert.Equal(t, []int{13, 14, 15, 16, 17, 18, 19, 20, 21, 22}, actual)
}

func buildTimes(start time.Time, step time.Duration, count int) []time.Time {
	times := make([]time.Time, count)
	for index := range times {
		times[index] = start.Add(time.Duration(index) * step)
	}
	return times
}

func TestBuildHistogramIgnoresRepliesLongBeforeAndAfterTheMatch(t *testing.T) {
	t.Parallel()
	kickOff := time.Date(2027, time.March, 13, 15, 0, 0, 0, time.UTC)
	times := slices.Concat([]time.Time{kickOff.AddDate(0, 0, -2)}, buildTimes(kickOff, time.Minute, 110), []time.Time{kickOff.AddDate(0, 0, 7)})

	actual := buildHistogram(times)

	assert.Equal(t, histogram{start: kickOff, interval: time.Minute, counts: slices.Repeat([]int{1}, 110)}, actual)
}

func TestBuildHistogramBoundsTheIntervalCount(t *testing.T) {
	t.Parallel()
	start := time.Date(2027, time.March, 13, 15, 0, 30, 0, time.UTC)
	for _, step := range []time.Duration{0, time.Second, 7 * time.Minute, 5 * time.Hour, 200 * time.Hour} {
		actual := buildHistogram(buildTimes(start, step, 500))

		assert.LessOrEqual(t, len(actual.counts), maxIntervalCount, "step %s", step)
	}
}
