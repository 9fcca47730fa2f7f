package feed_test

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/feed"
	"floodlight/internal/testserver"
)

func TestPostKeepsOrderOfImages(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	expected := []api.Image{author.UploadImage(), author.UploadImage(), author.UploadImage()}
	request := api.CreatePhotoPostRequest{ID: uuid.New(), ImageIds: []uuid.UUID{expected[0].ID, expected[1].ID, expected[2].ID}}

	actual := testserver.Decode[api.FeedItem](author.Post("/posts", request))

	assert.Equal(t, expected, actual.Images)
}

func TestPostInputIsChecked(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	imageIDs := []uuid.UUID{author.UploadImage().ID}
	cases := []struct {
		request  api.CreatePhotoPostRequest
		expected api.ErrorCode
	}{
		{api.CreatePhotoPostRequest{Caption: "no photo"}, api.ErrorCodeInvalidRequest},
		{api.CreatePhotoPostRequest{ImageIds: slices.Repeat(imageIDs, 5)}, api.ErrorCodeInvalidRequest},
		{api.CreatePhotoPostRequest{ImageIds: imageIDs, Caption: strings.Repeat("⚽", 1001)}, api.ErrorCodeInvalidRequest},
		{api.CreatePhotoPostRequest{ImageIds: []uuid.UUID{server.CreateUser().UploadImage().ID}}, api.ErrorCodeImageUnavailable},
	}

	for _, refused := range cases {
		refused.request.ID = uuid.New()
		author.Post("/posts", refused.request).RequireError(http.StatusBadRequest, refused.expected)
	}

	assert.Empty(t, listFeed(author))
}

func TestRepeatedPostIsStoredOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	request := buildPostRequest(author, strings.Repeat("🔥", 1000))

	responses := testserver.RunConcurrently(2, func(int) testserver.Response { return author.Post("/posts", request) })

	assert.Equal(t, map[int]int{http.StatusOK: 2}, testserver.CountStatuses(responses))
	assert.Equal(t, []string{request.Caption}, getTexts(listFeed(author)))
}

func TestPostWithAnotherUsersIDIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	other := server.CreateUser()
	request := buildPostRequest(other, "second")
	request.ID = createPost(server.CreateUser(), "first").ID

	other.Post("/posts", request).RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestReplayCannotRecreateDeletedPost(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	request := buildPostRequest(author, "post")
	author.Delete(getPostPath(testserver.Decode[api.FeedItem](author.Post("/posts", request)))).RequireSuccess()

	author.Post("/posts", request).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Empty(t, listFeed(author))
}

func TestFirstPostAwardsTrophy(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()

	createPost(author, "post")

	assert.Equal(t, []string{"firstPhotoPost"}, server.ListTrophyCodes(author))
}

func TestOnlyAuthorCanDeletePost(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	post := createPost(server.CreateUser(), "post")

	server.CreateUser().Delete(getPostPath(post)).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestRemovePhotoPostRemovesImagesAndNotifications(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, fan := server.CreateUser(), server.CreateUser()
	post := createPost(author, "post")
	addLike(fan, post)
	createComment(fan, post, "comment")

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return feed.RemovePhotoPost(ctx, tx, post.ID) })

	fan.Get(getPostPath(post)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	fan.Get(post.Images[0].URL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, listPostNotifications(author))
}

func TestRepeatedDeletionRemovesPopularityOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, fan := server.CreateUser(), server.CreateUser()
	post := createPost(author, "deleted")
	addLike(fan, post)
	addLike(fan, createPost(author, "kept"))

	author.Delete(getPostPath(post)).RequireSuccess()
	author.Delete(getPostPath(post)).RequireSuccess()

	assert.Equal(t, 1, author.GetPopularity().LikeCount)
}
