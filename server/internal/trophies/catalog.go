package trophies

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
