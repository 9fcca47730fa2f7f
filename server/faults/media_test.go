package faults_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/media/mediatest"
	"floodlight/internal/testserver"
)

func TestUploadFailsUntilMediaStoreRecovers(t *testing.T) {
	t.Parallel()
	for name, fault := range map[string]struct{ start, end func(*mediatest.Bucket) }{
		"unreachable": {start: (*mediatest.Bucket).Stop, end: (*mediatest.Bucket).Restart},
		"full": {
			start: func(bucket *mediatest.Bucket) { bucket.MaxFileCount.Store(0) },
			end:   func(bucket *mediatest.Bucket) { bucket.MaxFileCount.Store(mediatest.UnlimitedFileCount) },
		},
	} {
		t.Run(name, func(t *testing.T) {
			server := createCluster(t).startInstance()
			load, user, imageID := server.startWriteLoad(), server.createUser(), uuid.New()
			path, content := "/media?id="+imageID.String(), testserver.EncodeSmallJPEG(t)

			fault.start(server.bucket)
			user.Upload(path, content).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
			load.waitForMoreWrites()
			fault.end(server.bucket)

			user.Upload(path, content).RequireSuccess()
			load.recordID(&load.imageIDs, imageID)
			load.finishAndVerify()
			delete(load.failureCounts, http.StatusServiceUnavailable)
			assert.Empty(t, load.failureCounts)
		})
	}
}
