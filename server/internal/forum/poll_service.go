package forum

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/trophies"
	"floodlight/internal/users"
)

// Vote sets or replaces the voter's vote in a topic's poll. Repeating the stored vote succeeds even
// after the poll has closed, because a request is replayed when its response was lost.
func (s *Service) Vote(ctx context.Context, voterID, topicID uuid.UUID, optionIDs []uuid.UUID) (api.Poll, error) {
	return users.RunAsUserForResult(ctx, s.db, voterID, func(tx *database.Tx) (api.Poll, error) {
		if _, err := lockTopic(ctx, tx, voterID, topicID); err != nil {
			return api.Poll{}, err
		}
		poll, err := getPoll(ctx, tx, voterID, topicID)
		if err != nil || isSameVote(poll.OwnOptionIds, optionIDs) {
			return poll, err
		}
		if err := checkVote(poll, optionIDs, tx.Now); err != nil {
			return api.Poll{}, err
		}
		if err := replaceVote(ctx, tx, poll, voterID, optionIDs); err != nil {
			return api.Poll{}, err
		}
		return getPoll(ctx, tx, voterID, topicID)
	})
}

func isSameVote(firstIDs, secondIDs []uuid.UUID) bool {
	return len(firstIDs) == len(secondIDs) &&
		!slices.ContainsFunc(firstIDs, func(id uuid.UUID) bool { return !slices.Contains(secondIDs, id) })
}

func checkVote(poll api.Poll, optionIDs []uuid.UUID, now time.Time) error {
	if hasPassed(poll.ClosesAt, now) {
		return apierror.Conflict(api.ErrorCodePollClosed, "the poll is closed")
	}
	for _, id := range optionIDs {
		if !slices.ContainsFunc(poll.Options, func(option api.PollOption) bool { return option.ID == id }) {
			return apierror.Conflict(api.ErrorCodePollChanged, "optionIds holds an id that is not an option of the poll")
		}
	}
	if poll.Mode == api.PollModeSingle && len(optionIDs) > 1 {
		return apierror.InvalidField("optionIds", "must hold one id for a single-choice poll")
	}
	return nil
}

func createPoll(ctx context.Context, tx *database.Tx, authorID, topicID uuid.UUID, definition api.PollDefinition) error {
	if err := checkClosingTime(definition.ClosesAt, tx.Now); err != nil {
		return err
	}
	if err := insertPoll(ctx, tx, topicID, definition); err != nil {
		return err
	}
	trophies.Award(tx, authorID, trophies.FirstPoll)
	return nil
}

// editPoll applies the poll part of an edit to a locked topic.
func editPoll(ctx context.Context, tx *database.Tx, topic api.Topic, request api.UpdateTopicRequest) (hasChanged bool, err error) {
	poll, definition := topic.Poll, request.Poll
	removesPoll := request.RemovesPoll != nil && *request.RemovesPoll
	switch {
	case removesPoll && definition != nil:
		return false, apierror.InvalidField("removesPoll", "cannot be combined with poll")
	case definition == nil && (poll == nil || !removesPoll):
		return false, nil
	case poll == nil:
		return true, createPoll(ctx, tx, topic.Author.ID, topic.ID, *definition)
	case definition != nil && hasSameChoices(*poll, *definition):
		return changeClosingTime(ctx, tx, *poll, definition.ClosesAt)
	case poll.VoterCount > 0:
		return false, apierror.Conflict(api.ErrorCodePollLocked, "the options and mode of a poll with votes cannot change")
	}
	if err := deletePoll(ctx, tx, topic.ID); err != nil || removesPoll {
		return true, err
	}
	return true, createPoll(ctx, tx, topic.Author.ID, topic.ID, *definition)
}

func hasSameChoices(poll api.Poll, definition api.PollDefinition) bool {
	return poll.Mode == definition.Mode &&
		slices.EqualFunc(poll.Options, definition.Options, func(option api.PollOption, text string) bool { return option.Text == text })
}

// changeClosingTime refuses to reopen a closed poll, whose result is final.
func changeClosingTime(ctx context.Context, tx *database.Tx, poll api.Poll, closesAt *time.Time) (hasChanged bool, err error) {
	if isSameTime(poll.ClosesAt, closesAt) {
		return false, nil
	}
	if hasPassed(poll.ClosesAt, tx.Now) {
		return false, apierror.Conflict(api.ErrorCodePollClosed, "closesAt of a closed poll cannot change")
	}
	if err := checkClosingTime(closesAt, tx.Now); err != nil {
		return false, err
	}
	return true, updateClosingTime(ctx, tx, poll.ID, closesAt)
}

// maxPollDuration keeps closesAt within the years that RFC 3339 can express in every time zone.
const maxPollDuration = 10 * 365 * 24 * time.Hour

func checkClosingTime(closesAt *time.Time, now time.Time) error {
	if hasPassed(closesAt, now) {
		return apierror.BadRequest(api.ErrorCodePollClosingTimePassed, "closesAt must be in the future")
	}
	if closesAt != nil && closesAt.Sub(now) > maxPollDuration {
		return apierror.InvalidField("closesAt", "must be within 10 years")
	}
	return nil
}

func hasPassed(closesAt *time.Time, now time.Time) bool {
	return closesAt != nil && !closesAt.After(now)
}

// isSameTime compares at the precision of a JavaScript Date.
func isSameTime(first, second *time.Time) bool {
	if first == nil || second == nil {
		return first == second
	}
	return first.UnixMilli() == second.UnixMilli()
}
