package trophies

import (
	"slices"
	"time"

	"floodlight/internal/api"
)

// Trophy is something that a user earns once.
type Trophy struct {
	Code        string
	Name        string
	Description string
}

// The trophies that activity earns.
var (
	FirstTopic      = Trophy{"firstTopic", "Kick-off", "Open your first topic"}
	FirstReply      = Trophy{"firstReply", "First touch", "Post your first reply"}
	HundredReplies  = Trophy{"hundredReplies", "Centurion", "Post 100 replies"}
	TenUpvotes      = Trophy{"tenUpvotes", "Crowd favourite", "Get 10 upvotes on one post"}
	FirstPoll       = Trophy{"firstPoll", "Team selector", "Start a poll"}
	FirstHostedRoom = Trophy{"firstHostedRoom", "On the mic", "Host a live room"}
	FirstPhotoPost  = Trophy{"firstPhotoPost", "Pitchside snapper", "Share your first photo post"}
	FirstFriend     = Trophy{"firstFriend", "One-two", "Make your first friend"}
	TenFriends      = Trophy{"tenFriends", "Starting eleven", "Line up with 10 friends"}
	FirstAlbum      = Trophy{"firstAlbum", "Scrapbook", "Create a photo album"}
	FirstWin        = Trophy{"firstWin", "Off the mark", "Win a game"}
	TwentyFiveWins  = Trophy{"twentyFiveWins", "Serial winner", "Win 25 games"}
)

// activityTrophies is in the order in which locked trophies are listed.
var activityTrophies = []Trophy{
	FirstReply, FirstTopic, FirstFriend, FirstPhotoPost, FirstAlbum, FirstPoll,
	FirstHostedRoom, FirstWin, TenUpvotes, TenFriends, HundredReplies, TwentyFiveWins,
}

// GiftTrophies come only from gift codes, and are listed only once they are awarded.
var GiftTrophies = []Trophy{
	{"foundingMember", "Founding member", "Here from the very first whistle"},
	{"goldenTicket", "Golden ticket", "Found a very special gift code"},
	{"superfan", "Superfan", "A thank-you from the Floodlight team"},
}

// FindGiftTrophy returns the gift trophy with the given code.
func FindGiftTrophy(code string) (Trophy, bool) {
	index := slices.IndexFunc(GiftTrophies, func(trophy Trophy) bool { return trophy.Code == code })
	if index < 0 {
		return Trophy{}, false
	}
	return GiftTrophies[index], true
}

// ToAPI returns the trophy as the contract has it. A nil awardedAt means that it is locked.
func (t Trophy) ToAPI(awardedAt *time.Time) api.Trophy {
	return api.Trophy{Code: t.Code, Name: t.Name, Description: t.Description, AwardedAt: awardedAt}
}
