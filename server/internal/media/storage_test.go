package media_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"os"
	"testing"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/config"
	"floodlight/internal/testserver"
)

const bucketName = "images"

type bucket struct {
	*httptest.Server
	backend  *s3mem.Backend
	settings config.S3
}

func TestInstancesShareImagesThroughBucket(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, startBucket(t).configureServer)
	image := server.CreateUser().UploadImage()
	other := server.StartInstance(func(settings *config.Config) { settings.MediaDirectory = t.TempDir() })

	assert.Equal(t, 16, downloadImage(t, other.CreateAnonymousClient(), image.URL).Bounds().Dx())
}

func TestJobDeletesExpiredImageFromBucket(t *testing.T) {
	t.Parallel()
	bucket := startBucket(t)
	server := testserver.Start(t, bucket.configureServer)
	server.CreateUser().UploadImage()

	server.Clock.Advance(24 * time.Hour)

	testserver.WaitUntil(t, "the bucket is empty", func() bool {
		listing, err := bucket.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
		require.NoError(t, err)
		return len(listing.Contents) == 0
	})
}

func TestUnreachableBucketFailsUploadWithoutRow(t *testing.T) {
	t.Parallel()
	bucket := startBucket(t)
	server := testserver.Start(t, bucket.configureServer)

	bucket.Close()

	requireUploadFailure(t, server)
}

func TestUnwritableDirectoryFailsUploadWithoutRow(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.NoError(t, os.Remove(server.Config.MediaDirectory))

	requireUploadFailure(t, server)
}

func requireUploadFailure(t *testing.T, server *testserver.Server) {
	t.Helper()
	server.CreateUser().Upload("/media", encodeRotatedPhotoWithLocation(t)).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	require.Zero(t, testserver.QueryValue[int](server, `SELECT count(*) FROM images`))
}

func startBucket(t *testing.T) bucket {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(bucketName))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	endpoint, err := url.Parse(server.URL)
	require.NoError(t, err)
	settings := config.S3{Endpoint: *endpoint, Bucket: bucketName, Region: "us-east-1", AccessKey: "key", SecretKey: "secret"}
	return bucket{Server: server, backend: backend, settings: settings}
}

func (b bucket) configureServer(settings *config.Config) {
	settings.S3 = b.settings
}
