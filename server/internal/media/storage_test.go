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
	"floodlight/internal/config"
	"floodlight/internal/media"
	"floodlight/internal/media/mediatest"
	"floodlight/internal/testserver"
)

// cancellingStorage cancels the request at each write, as a client that disconnects does.
type cancellingStorage struct {
	media.Storage
	cancelRequest context.CancelFunc
}

func (s cancellingStorage) WriteFile(ctx context.Context, name string, content []byte) error {
	s.cancelRequest()
	return s.Storage.WriteFile(ctx, name, content)
}

func TestJobDeletesExpiredImageFromBucket(t *testing.T) {
	t.Parallel()
	server, bucket := startServerWithBucket(t)
	server.CreateUser().UploadImage()
	require.EqualValues(t, 2, bucket.CountFiles())

	server.Clock.Advance(24 * time.Hour)

	testserver.WaitUntil(t, "the bucket is empty", func() bool { return bucket.CountFiles() == 0 })
}

func TestHangingBucketFailsUploadWithoutRow(t *testing.T) {
	t.Parallel()
	server, bucket := startServerWithBucket(t)
	bucket.IsHanging.Store(true)
	ctx, cancel := context.WithTimeout(t.Context(), testserver.Timeout)
	defer cancel()

	response, err := server.CreateUser().API.Upload(ctx, "/media", encodeRotatedPhotoWithLocation(t))

	require.NoError(t, err)
	assert.Equal(t, http.StatusServiceUnavailable, response.Status)
	assert.Zero(t, countImages(server))
}

func TestUnwritableDirectoryFailsUploadWithoutRow(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.NoError(t, os.Remove(server.Config.MediaDirectory))

	response := server.CreateUser().Upload("/media", encodeRotatedPhotoWithLocation(t))

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	assert.Zero(t, countImages(server))
}

func TestFailedThumbnailWriteLeavesNoFile(t *testing.T) {
	t.Parallel()
	server, bucket := startServerWithBucket(t)
	bucket.MaxFileCount.Store(1)

	response := server.CreateUser().Upload("/media", encodeRotatedPhotoWithLocation(t))

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	assert.Zero(t, bucket.CountFiles())
}

func TestDisconnectDuringUploadLeavesNoFileWithoutRow(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	storage, err := media.OpenStorage(server.Config)
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	service := media.NewService(server.DB, cancellingStorage{Storage: storage, cancelRequest: cancel})

	_, err = service.StoreImage(ctx, server.CreateUser().ID, uuid.New(), encodeRotatedPhotoWithLocation(t))

	require.ErrorIs(t, err, context.Canceled)
	files, err := os.ReadDir(server.Config.MediaDirectory)
	require.NoError(t, err)
	assert.Len(t, files, 2*countImages(server))
}

func startServerWithBucket(t *testing.T) (*testserver.Server, *mediatest.Bucket) {
	bucket := mediatest.StartBucket(t)
	return testserver.Start(t, func(settings *config.Config) { settings.S3 = bucket.Settings }), bucket
}

func countImages(server *testserver.Server) int {
	return testserver.QueryValue[int](server, `SELECT count(*) FROM images`)
}
