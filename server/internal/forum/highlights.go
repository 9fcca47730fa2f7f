package forum

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

// replyStatistic is what highlights need of every reply.
type replyStatistic struct {
	sequence  int
	upvotes   int
	createdAt time.Time
}

// highlight is a selected reply. peak is nil in a topic without peaks.
type highlight struct {
	sequence int
	peak     *api.ReplyPeak
}

// GetHighlights charts the replies that the viewer can see, and selects the ones worth reading.
func (s *Service) GetHighlights(ctx context.Context, viewerID, topicID uuid.UUID) (api.TopicHighlights, error) {
	result := api.TopicHighlights{StartsAt: s.db.Now(), ReplyCounts: []int{}, Entries: []api.HighlightEntry{}}
	if _, err := getTopicHeader(ctx, s.db, viewerID, topicID); err != nil {
		return result, err
	}
	statistics, err := listReplyStatistics(ctx, s.db, viewerID, topicID)
	if err != nil || len(statistics) == 0 {
		return result, err
	}

	times := make([]time.Time, len(statistics))
	for index, statistic := range statistics {
		times[index] = statistic.createdAt
	}
	slices.SortFunc(times, time.Time.Compare)
	chart := buildHistogram(times)
	result.StartsAt, result.IntervalSeconds, result.ReplyCounts = chart.start, int(chart.interval.Seconds()), chart.counts

	highlights := selectPeakReplies(statistics, chart)
	if len(highlights) == 0 {
		highlights = selectMostUpvotedReplies(statistics)
	}
	result.Entries, err = loadEntries(ctx, s.db, viewerID, topicID, highlights)
	return result, err
}

// compareByUpvotes sorts the most upvoted reply first, and the earlier of two equals.
func compareByUpvotes(a, b replyStatistic) int {
	return cmp.Or(cmp.Compare(b.upvotes, a.upvotes), cmp.Compare(a.sequence, b.sequence))
}

func selectPeakReplies(statistics []replyStatistic, chart histogram) []highlight {
	var highlights []highlight
	for _, peak := range findPeaks(chart.counts) {
		var candidates []replyStatistic
		for _, statistic := range statistics {
			if index := chart.getIndex(statistic.createdAt); peak.FirstIndex <= index && index <= peak.LastIndex {
				candidates = append(candidates, statistic)
			}
		}
		highlights = append(highlights, highlight{
			sequence: slices.MinFunc(candidates, compareByUpvotes).sequence,
			peak:     &peak,
		})
	}
	return highlights
}

func selectMostUpvotedReplies(statistics []replyStatistic) []highlight {
	upvoted := slices.DeleteFunc(slices.Clone(statistics), func(statistic replyStatistic) bool { return statistic.upvotes == 0 })
	slices.SortFunc(upvoted, compareByUpvotes)
	highlights := make([]highlight, min(len(upvoted), maxHighlights))
	for index := range highlights {
		highlights[index].sequence = upvoted[index].sequence
	}
	return highlights
}

// loadEntries leaves out a reply that was removed or hidden since it was selected.
func loadEntries(ctx context.Context, q database.Querier, viewerID, topicID uuid.UUID, highlights []highlight) ([]api.HighlightEntry, error) {
	sequences := make([]int, len(highlights))
	for index, highlight := range highlights {
		sequences[index] = highlight.sequence
	}
	replies, err := listRepliesBySequence(ctx, q, viewerID, topicID, sequences)
	entries := []api.HighlightEntry{}
	for _, highlight := range highlights {
		if index := slices.IndexFunc(replies, func(reply api.Reply) bool { return reply.Sequence == highlight.sequence }); index >= 0 {
			entries = append(entries, api.HighlightEntry{Reply: replies[index], Peak: highlight.peak})
		}
	}
	return entries, err
}

// listReplyStatistics reads three arrays, which costs less than a row per reply.
func listReplyStatistics(ctx context.Context, q database.Querier, viewerID, topicID uuid.UUID) ([]replyStatistic, error) {
	var sequences, upvotes []int32
	var times []time.Time
	err := q.QueryRow(ctx, `
		SELECT array_agg(sequence), array_agg(upvotes), array_agg(created_at) FROM replies WHERE topic_id = $2 AND `+isReplyVisible,
		viewerID, topicID).Scan(&sequences, &upvotes, &times)
	statistics := make([]replyStatistic, len(times))
	for index := range statistics {
		statistics[index] = replyStatistic{sequence: int(sequences[index]), upvotes: int(upvotes[index]), createdAt: times[index]}
	}
	return statistics, err
}
