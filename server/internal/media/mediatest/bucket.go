// Package mediatest runs an S3 server on loopback that a test can stop, fill or make hang.
package mediatest

import (
	"io"
	"math"
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync/atomic"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"floodlight/internal/config"
)

// UnlimitedFileCount is the initial value of Bucket.MaxFileCount.
const UnlimitedFileCount = math.MaxInt64

const (
	bucketName = "images"
	// storageFullBody is MinIO's error code for a full disk.
	storageFullBody = `<Error><Code>XMinioStorageFull</Code><Message>The storage is full.</Message></Error>`
)

// Bucket is an S3 server with one bucket, which it keeps in memory.
type Bucket struct {
	Settings config.S3
	// MaxFileCount is the number of files at which a write fails with 507.
	MaxFileCount atomic.Int64
	// IsHanging makes every request wait until its client disconnects.
	IsHanging atomic.Bool

	t       testing.TB
	backend *s3mem.Backend
	handler http.Handler
	server  *httptest.Server
}

// StartBucket runs an empty bucket until the test ends.
func StartBucket(t testing.TB) *Bucket {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(bucketName))
	bucket := &Bucket{t: t, backend: backend, handler: gofakes3.New(backend).Server()}
	bucket.MaxFileCount.Store(UnlimitedFileCount)
	bucket.listen("127.0.0.1:0")
	t.Cleanup(bucket.Stop)
	endpoint := url.URL{Scheme: "http", Host: bucket.server.Listener.Addr().String()}
	bucket.Settings = config.S3{Endpoint: endpoint, Bucket: bucketName, Region: "us-east-1", AccessKey: "key", SecretKey: "secret"}
	return bucket
}

// Stop closes the port and keeps the files.
func (b *Bucket) Stop() {
	b.server.Close()
}

// Restart opens the port of a stopped bucket again.
func (b *Bucket) Restart() {
	b.listen(b.Settings.Endpoint.Host)
}

// CountFiles returns the number of stored files.
func (b *Bucket) CountFiles() int64 {
	listing, err := b.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	if err != nil {
		// A request's goroutine also calls this, and must not stop the test.
		b.t.Errorf("list bucket %s: %v", bucketName, err)
		return 0
	}
	return int64(len(listing.Contents))
}

func (b *Bucket) listen(address string) {
	listener, err := net.Listen("tcp", address)
	require.NoError(b.t, err)
	b.server = &httptest.Server{Listener: listener, Config: &http.Server{Handler: http.HandlerFunc(b.serveRequest)}}
	b.server.Start()
}

func (b *Bucket) serveRequest(w http.ResponseWriter, r *http.Request) {
	switch {
	case b.IsHanging.Load():
		// The server notices a disconnect only after the body is read.
		_, _ = io.Copy(io.Discard, r.Body)
		<-r.Context().Done()
	case r.Method == http.MethodPut && b.CountFiles() >= b.MaxFileCount.Load():
		http.Error(w, storageFullBody, http.StatusInsufficientStorage)
	default:
		b.handler.ServeHTTP(w, r)
	}
}
