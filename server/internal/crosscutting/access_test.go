package crosscutting_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

// The access matrix. Every operation of the contract must be in exactly one list.
var (
	// publicOperations need no token.
	publicOperations = []string{"getHealth", "headHealth", "getOperator", "requestCode", "verifyCode", "getImageFile"}

	moderatorOperations = []string{
		"listModerationQueue", "getReportDetail", "decideReport", "listModerationActions", "listSuspensions", "liftSuspension",
	}

	// ownerOperations address a resource that only its owner, its host or its players may use.
	ownerOperations = []string{
		"renameAlbum", "deleteAlbum", "addAlbumPhoto", "deleteAlbumPhoto",
		"deletePhotoPost", "deleteComment",
		"updateTopic", "deleteTopic", "updateReply", "deleteReply",
		"editMessage", "deleteMessage",
		"deleteRoom", "startRoom", "endRoom", "openMicrophone", "removeRoomParticipant", "setRoomParticipantRole",
		"muteRoomParticipant", "clearRoomParticipantMute", "dismissRaisedHand", "listRaisedHands",
		"enableCallIns", "disableCallIns", "startNextCallIn", "extendCallIn", "deleteRoomChatMessage",
		"getGame", "acceptGameChallenge", "declineGameChallenge", "cancelGameChallenge", "playGameMove", "resignGame",
	}

	// memberOperations use what every member can see, or the caller's own data.
	memberOperations = []string{
		"getAccount", "completeProfileSetup", "getUsernameAvailability", "searchUsers", "signOut", "uploadImage",
		"listAlbums", "createAlbum", "getAlbum",
		"listBlockedUsers", "blockUser", "unblockUser", "createReport",
		"listFeed", "listTimeline", "createPhotoPost", "getPhotoPost", "addLike", "removeLike", "listComments", "createComment",
		"listCategories", "listTopics", "createTopic", "getTopic", "upvoteTopic", "withdrawTopicUpvote", "voteInPoll",
		"muteTopic", "unmuteTopic", "markTopicRead", "getTopicHighlights", "listReplies", "createReply", "countNewReplies",
		"upvoteReply", "withdrawReplyUpvote", "searchPosts",
		"listFriendships", "listFriendRequests", "getFriendRequestCount", "sendFriendRequest", "deleteFriendRequest",
		"acceptFriendRequest", "removeFriend", "listFriendSuggestions", "listFriends",
		"listConversations", "getUnreadMessageCount", "getThread", "listMessages", "sendMessage", "markConversationRead",
		"listNotifications", "getUnreadNotificationCount", "markAllNotificationsRead", "markNotificationRead",
		"getNotificationSettings", "updateNotificationSettings",
		"getProfile", "recordProfileVisit", "updateProfile", "listProfileVisits", "markProfileVisitsSeen",
		"listPointEntries", "getRankRules", "listTrophies", "getLeaderboard", "redeemGiftCode",
		"listRooms", "createRoom", "getRoom", "setRoomReminder", "deleteRoomReminder", "joinRoom", "leaveRoom",
		"raiseHand", "lowerHand", "acceptRoomInvitation", "declineRoomInvitation", "releaseSpeakerSlot", "closeMicrophone",
		"listRoomChatMessages", "sendRoomChatMessage",
		"getGameLobby", "joinGameQueue", "leaveGameQueue", "createGameChallenge",
	}
)

func selectOperations(idLists ...[]string) []operation {
	ids := slices.Concat(idLists...)
	return slices.DeleteFunc(listOperations(), func(o operation) bool { return !slices.Contains(ids, o.id) })
}

func TestEveryOperationIsInTheAccessMatrix(t *testing.T) {
	t.Parallel()
	var expected []string
	for _, o := range listOperations() {
		expected = append(expected, o.id)
	}

	assert.ElementsMatch(t, expected, slices.Concat(publicOperations, moderatorOperations, ownerOperations, memberOperations))
}

func TestOnlyPublicOperationsWorkWithoutAToken(t *testing.T) {
	f := startFixture(t)

	for _, o := range listOperations() {
		isRefused := f.sendSample(f.CreateAnonymousClient(), o).Status == http.StatusUnauthorized

		assert.Equal(t, !slices.Contains(publicOperations, o.id), isRefused, o.id)
	}
}

func TestSuspendedUsersTokenIsRefused(t *testing.T) {
	f := startFixture(t)
	f.SuspendUser(f.author, api.SuspensionLengthSevenDays)

	for _, o := range selectOperations(moderatorOperations, ownerOperations, memberOperations, []string{"getImageFile"}) {
		assert.Equal(t, http.StatusUnauthorized, f.sendSample(f.author, o).Status, o.id)
	}
}

func TestModeratorOperationsRefuseAMember(t *testing.T) {
	f := startFixture(t)

	for _, o := range selectOperations(moderatorOperations) {
		assert.Equal(t, http.StatusForbidden, f.sendSample(f.host, o).Status, o.id)
	}
}

// A moderator is the caller, because that role gives no access outside the moderation operations.
func TestOwnerOperationsRefuseAnotherUser(t *testing.T) {
	f := startFixture(t)
	f.moderator.JoinRoom(f.hostRoomID)

	for _, o := range selectOperations(ownerOperations, []string{"getImageFile"}) {
		response := f.sendSample(f.moderator, o)

		assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, response.Status, "%s: %s", o.id, response.Body)
	}
}

func TestMemberOperationsRevealNoOtherUsersMessages(t *testing.T) {
	f := startFixture(t)
	const secret = "between the two of us"
	f.author.SendMessage(f.viewer, secret)
	stranger := f.CreateUser()

	for _, o := range selectOperations(memberOperations) {
		if o.method != http.MethodGet {
			continue
		}
		for _, values := range f.listArgumentCombinations(o) {
			assert.NotContains(t, string(stranger.Get(o.formatURL(values)).Body), secret, o.id)
		}
	}
}

func TestAnotherUsersNotificationStaysUnread(t *testing.T) {
	f := startFixture(t)
	notificationID := f.values["notificationId"][0]

	f.viewer.Put("/notifications/"+notificationID+"/read", nil)

	assert.False(t, testserver.QueryValue[bool](f.Server, `SELECT read FROM notifications WHERE id = $1`, notificationID))
}
