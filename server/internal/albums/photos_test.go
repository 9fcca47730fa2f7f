package albums_test

import (
	"context"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"floodlight/internal/albums"
	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/testserver"
)

func TestPhotosKeepOrderOfAddition(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	album := createAlbum(owner, "Away days")

	expected := []api.Image{addPhoto(owner, album), addPhoto(owner, album), addPhoto(owner, album)}

	assert.Equal(t, expected, getAlbum(server.CreateUser(), album).Photos)
}

func TestConcurrentAdditionsStopAt100Photos(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	album := createAlbum(owner, "Away days")
	for range 99 {
		addPhoto(owner, album)
	}
	photos := []api.Image{owner.UploadImage(), owner.UploadImage()}

	responses := testserver.RunConcurrently(2, func(index int) testserver.Response { return owner.Put(getPhotoPath(album, photos[index]), nil) })

	slices.SortFunc(responses, func(first, second testserver.Response) int { return first.Status - second.Status })
	responses[0].RequireSuccess()
	responses[1].RequireError(http.StatusConflict, api.ErrorCodeAlbumFull)
	assert.Len(t, getAlbum(owner, album).Photos, 100)
}

func TestRepeatedAdditionStoresPhotoOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	album := createAlbum(owner, "Away days")
	photo := addPhoto(owner, album)

	owner.Put(getPhotoPath(album, photo), nil).RequireSuccess()

	assert.Equal(t, []api.Image{photo}, getAlbum(owner, album).Photos)
}

func TestAnotherUsersUploadCannotBeAdded(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	path := getPhotoPath(createAlbum(owner, "Away days"), server.CreateUser().UploadImage())

	owner.Put(path, nil).RequireError(http.StatusBadRequest, api.ErrorCodeImageUnavailable)
}

func TestPhotoCannotBeDeletedThroughAnotherAlbum(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner, other := server.CreateUser(), server.CreateUser()
	photo := addPhoto(owner, createAlbum(owner, "Away days"))

	other.Delete(getPhotoPath(createAlbum(other, "Mine"), photo)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletingPhotoDeletesItsFiles(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	album := createAlbum(owner, "Away days")
	deleted, kept := addPhoto(owner, album), addPhoto(owner, album)

	owner.Delete(getPhotoPath(album, deleted)).RequireSuccess()

	assert.Equal(t, []api.AlbumSummary{{ID: album.ID, Title: album.Title, PhotoCount: 1, Cover: &kept}}, listAlbums(owner, owner))
	server.Clock.Advance(time.Second)
	waitUntilImageCount(t, server, 1)
}

func TestReplayCannotRestoreRemovedPhoto(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	album := createAlbum(owner, "Away days")
	photo := addPhoto(owner, album)
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return albums.RemovePhoto(ctx, tx, photo.ID) })

	owner.Put(getPhotoPath(album, photo), nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Empty(t, getAlbum(owner, album).Photos)
}
