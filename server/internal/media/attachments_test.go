package media_test

import (
	"context"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/media"
	"floodlight/internal/testserver"
)

func TestAttachedImageIsPublicAndCacheable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	image, _ := createAttachedImage(t, server, server.CreateUser())

	response := server.CreateAnonymousClient().Get(image.URL)

	response.RequireSuccess()
	assert.Equal(t, "public, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestPrivateImageIsServedOnlyToItsViewers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner, viewer := server.CreateUser(), server.CreateUser()
	image, _ := createAttachedImage(t, server, owner, owner.ID, viewer.ID)

	assert.Equal(t, "private, max-age=31536000, immutable", viewer.Get(image.URL).Header.Get("Cache-Control"))
	for _, other := range []*testserver.Client{server.CreateAnonymousClient(), server.CreateUser(), server.CreateModerator()} {
		other.Get(image.ThumbnailURL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestUserCannotAttachAnotherUsersUpload(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	image := server.CreateUser().UploadImage()

	assert.ErrorContains(t, setImages(t, server, server.CreateUser(), newTopicContent(), image.ID), "imageUnavailable")
}

func TestImageCannotBeAttachedToSecondContent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	image, _ := createAttachedImage(t, server, owner)

	assert.ErrorContains(t, setImages(t, server, owner, newTopicContent(), image.ID), "imageUnavailable")
}

func TestSetImagesDetachesOnlyOmittedImages(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner, content := server.CreateUser(), newTopicContent()
	kept, omitted := owner.UploadImage(), owner.UploadImage()
	require.NoError(t, setImages(t, server, owner, content, kept.ID, omitted.ID))

	require.NoError(t, setImages(t, server, owner, content, kept.ID))

	owner.Get(kept.URL).RequireSuccess()
	owner.Get(omitted.URL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReportKeepsDetachedImageForModerators(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	image, content := createAttachedImage(t, server, owner)
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		return media.CopyToReport(ctx, tx, content, uuid.New())
	})

	require.NoError(t, setImages(t, server, owner, content))

	server.CreateModerator().Get(image.URL).RequireSuccess()
	owner.Get(image.URL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestJobDeletesOnlyUploadsThatWereNeverAttached(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	attached, _ := createAttachedImage(t, server, owner)
	owner.UploadImage()

	server.Clock.Advance(24 * time.Hour)

	testserver.WaitUntil(t, "only the attached image and its thumbnail remain", func() bool {
		files, err := os.ReadDir(server.Config.MediaDirectory)
		require.NoError(t, err)
		return len(files) == 2
	})
	owner.Get(attached.URL).RequireSuccess()
}

func createAttachedImage(t *testing.T, server *testserver.Server, owner *testserver.Client, viewerIDs ...uuid.UUID) (api.Image, media.Content) {
	image, content := owner.UploadImage(), newTopicContent()
	content.ViewerIDs = viewerIDs
	require.NoError(t, setImages(t, server, owner, content, image.ID))
	return image, content
}

func newTopicContent() media.Content {
	return media.Content{Type: media.ContentTopic, ID: uuid.New()}
}

func setImages(t *testing.T, server *testserver.Server, owner *testserver.Client, content media.Content, imageIDs ...uuid.UUID) error {
	return database.RunTransaction(t.Context(), server.DB, func(tx *database.Tx) error {
		return media.SetImages(t.Context(), tx, owner.ID, content, imageIDs)
	})
}
