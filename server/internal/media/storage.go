package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"floodlight/internal/config"
)

// Storage holds image files. The server generates every name.
type Storage interface {
	// WriteFile returns once the file is durable.
	WriteFile(ctx context.Context, name string, content []byte) error
	OpenFile(ctx context.Context, name string) (file io.ReadCloser, size int64, err error)
	// DeleteFile succeeds if the file does not exist.
	DeleteFile(ctx context.Context, name string) error
}

// OpenStorage returns the bucket that settings name, or else the directory.
func OpenStorage(settings config.Config) (Storage, error) {
	if settings.S3.Bucket == "" {
		if err := os.MkdirAll(settings.MediaDirectory, 0o750); err != nil {
			return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
		}
		return directoryStorage{directory: settings.MediaDirectory}, nil
	}
	client, err := minio.New(settings.S3.Endpoint.Host, &minio.Options{
		Creds:  credentials.NewStaticV4(settings.S3.AccessKey, settings.S3.SecretKey, ""),
		Secure: settings.S3.Endpoint.Scheme == "https",
		Region: settings.S3.Region,
		// The app retries a failed upload.
		MaxRetries: 1,
	})
	if err != nil {
		return nil, fmt.Errorf("create the client for S3_ENDPOINT: %w", err)
	}
	return bucketStorage{client: client, bucket: settings.S3.Bucket}, nil
}

type directoryStorage struct {
	directory string
}

func (s directoryStorage) WriteFile(_ context.Context, name string, content []byte) error {
	file, err := os.OpenFile(filepath.Join(s.directory, name), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o640)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func (s directoryStorage) OpenFile(_ context.Context, name string) (io.ReadCloser, int64, error) {
	path := filepath.Join(s.directory, name)
	info, err := os.Stat(path)
	if err != nil {
		return nil, 0, err
	}
	file, err := os.Open(path)
	return file, info.Size(), err
}

func (s directoryStorage) DeleteFile(_ context.Context, name string) error {
	if err := os.Remove(filepath.Join(s.directory, name)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

type bucketStorage struct {
	client *minio.Client
	bucket string
}

func (s bucketStorage) WriteFile(ctx context.Context, name string, content []byte) error {
	_, err := s.client.PutObject(ctx, s.bucket, name, bytes.NewReader(content), int64(len(content)),
		minio.PutObjectOptions{ContentType: "image/jpeg"})
	return err
}

func (s bucketStorage) OpenFile(ctx context.Context, name string) (io.ReadCloser, int64, error) {
	file, info, _, err := minio.Core{Client: s.client}.GetObject(ctx, s.bucket, name, minio.GetObjectOptions{})
	return file, info.Size, err
}

func (s bucketStorage) DeleteFile(ctx context.Context, name string) error {
	return s.client.RemoveObject(ctx, s.bucket, name, minio.RemoveObjectOptions{})
}
