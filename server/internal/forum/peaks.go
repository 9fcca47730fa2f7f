package forum

import (
	"cmp"
	"math"
	"slices"
	"time"

	"floodlight/internal/api"
)

const (
	maxIntervalCount = 120
	maxHighlights    = 10

	// busyShare is the share of a topic's replies that defines its busy period.
	busyShare = 0.9
	// minBusyMargin keeps a whole match in view around the busy period.
	minBusyMargin = 90 * time.Minute

	minPeakReplyCount = 4
	// peakDeviations is how far above the median an interval must be, in standard deviations of a
	// Poisson process. With 4, a steady topic rarely shows a peak by chance.
	peakDeviations = 4
)

var intervalLengths = []time.Duration{
	time.Minute, 2 * time.Minute, 5 * time.Minute, 10 * time.Minute, 15 * time.Minute, 30 * time.Minute,
	time.Hour, 3 * time.Hour, 6 * time.Hour, 12 * time.Hour, 24 * time.Hour,
}

// histogram counts replies in consecutive intervals.
type histogram struct {
	start    time.Time
	interval time.Duration
	counts   []int
}

// getIndex returns the index of the interval that holds moment. It can be outside counts.
func (h histogram) getIndex(moment time.Time) int {
	return int(math.Floor(float64(moment.Sub(h.start)) / float64(h.interval)))
}

// buildHistogram counts the times of the busy period. times is sorted and not empty.
func buildHistogram(times []time.Time) histogram {
	times = selectBusyPeriod(times)
	last := times[len(times)-1]
	interval := chooseInterval(last.Sub(times[0]))
	result := histogram{start: times[0].Truncate(interval), interval: interval}
	result.counts = make([]int, result.getIndex(last)+1)
	for _, moment := range times {
		result.counts[result.getIndex(moment)]++
	}
	return result
}

// selectBusyPeriod drops the few replies that came long before or after the rest. Otherwise one reply
// on the next day would squeeze a whole match into a few intervals.
func selectBusyPeriod(times []time.Time) []time.Time {
	span := int(math.Ceil(busyShare*float64(len(times)))) - 1
	first := 0
	for index := range len(times) - span {
		if times[index+span].Sub(times[index]) < times[first+span].Sub(times[first]) {
			first = index
		}
	}
	start, end := times[first], times[first+span]
	margin := max(minBusyMargin, end.Sub(start)/4)
	startIndex, _ := slices.BinarySearchFunc(times, start.Add(-margin), time.Time.Compare)
	endIndex, _ := slices.BinarySearchFunc(times, end.Add(margin), time.Time.Compare)
	return times[startIndex:endIndex]
}

func chooseInterval(duration time.Duration) time.Duration {
	shortest := duration / (maxIntervalCount - 1)
	index, _ := slices.BinarySearch(intervalLengths, shortest)
	if index < len(intervalLengths) {
		return intervalLengths[index]
	}
	longest := intervalLengths[len(intervalLengths)-1]
	return shortest.Truncate(longest) + longest
}

// findPeaks returns the runs of intervals with far more replies than usual: the largest
// maxHighlights of them, in time order.
func findPeaks(counts []int) []api.ReplyPeak {
	median := float64(slices.Sorted(slices.Values(counts))[(len(counts)-1)/2])
	threshold := max(minPeakReplyCount, 2*median, median+peakDeviations*math.Sqrt(median))

	var peaks []api.ReplyPeak
	for index, count := range counts {
		if float64(count) < threshold {
			continue
		}
		if len(peaks) == 0 || peaks[len(peaks)-1].LastIndex < index-1 {
			peaks = append(peaks, api.ReplyPeak{FirstIndex: index, BusiestIndex: index})
		}
		current := &peaks[len(peaks)-1]
		current.LastIndex = index
		current.ReplyCount += count
		if count > counts[current.BusiestIndex] {
			current.BusiestIndex = index
		}
	}

	slices.SortStableFunc(peaks, func(a, b api.ReplyPeak) int { return cmp.Compare(b.ReplyCount, a.ReplyCount) })
	peaks = peaks[:min(len(peaks), maxHighlights)]
	slices.SortFunc(peaks, func(a, b api.ReplyPeak) int { return cmp.Compare(a.FirstIndex, b.FirstIndex) })
	return peaks
}
