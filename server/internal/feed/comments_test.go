package feed_test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/feed"
	"floodlight/internal/testserver"
)

func TestCommentsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	post := createPost(author, "post")
	first, second, third := createComment(author, post, "1"), createComment(author, post, "2"), createComment(author, post, "3")

	firstPage := listComments(author, post, "?limit=2")
	secondPage := listComments(author, post, "?limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []api.Comment{third, second}, firstPage.Items)
	assert.Equal(t, []api.Comment{first}, secondPage.Items)
}

func TestRepeatedCommentCountsAndNotifiesOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, fan := server.CreateUser(), server.CreateUser()
	post, commentID := createPost(author, "post"), uuid.New()

	expected := testserver.Decode[api.CreatedComment](postComment(fan, post, commentID, "Great view"))
	actual := testserver.Decode[api.CreatedComment](postComment(fan, post, commentID, "Great view"))

	assert.Equal(t, expected, actual)
	assert.Equal(t, 1, getPost(author, post).CommentCount)
	notifications := listPostNotifications(author)
	require.Len(t, notifications, 1)
	assert.Equal(t, 1, notifications[0].Count)
	assert.Equal(t, "Great view", notifications[0].Body)
}

func TestCommentHoldsOneTo500Characters(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	post := createPost(author, "post")

	postComment(author, post, uuid.New(), strings.Repeat("🔥", 500)).RequireSuccess()
	for _, text := range []string{" \n ", strings.Repeat("🔥", 501)} {
		postComment(author, post, uuid.New(), text).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestCommentWithAnotherUsersIDIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	post := createPost(author, "post")
	comment := createComment(author, post, "first")

	postComment(server.CreateUser(), post, comment.ID, "second").RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestOnlyAuthorCanDeleteComment(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	post := createPost(author, "post")
	comment := createComment(server.CreateUser(), post, "comment")

	author.Delete(getCommentPath(post, comment)).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestReplayCannotRecreateDeletedComment(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	post := createPost(author, "post")
	comment := createComment(author, post, "comment")
	author.Delete(getCommentPath(post, comment)).RequireSuccess()

	postComment(author, post, comment.ID, "comment").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Empty(t, listComments(author, post, "").Items)
}

func TestRepeatedRemoveCommentLowersCountOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, fan := server.CreateUser(), server.CreateUser()
	post := createPost(author, "post")
	createComment(author, post, "kept")
	comment := createComment(fan, post, "removed")

	for range 2 {
		server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return feed.RemoveComment(ctx, tx, comment.ID) })
	}

	assert.Equal(t, 1, getPost(author, post).CommentCount)
	assert.Empty(t, listPostNotifications(author))
}
