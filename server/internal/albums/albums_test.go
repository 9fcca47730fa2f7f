package albums_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/albums"
	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/testserver"
)

func TestAlbumsAreListedNewestFirstWithCoverAndCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	older, newer := createAlbum(owner, "Away days"), createAlbum(owner, "Shirts")
	cover := addPhoto(owner, older)
	addPhoto(owner, older)

	expected := []api.AlbumSummary{{ID: newer.ID, Title: "Shirts"}, {ID: older.ID, Title: "Away days", PhotoCount: 2, Cover: &cover}}
	assert.Equal(t, expected, listAlbums(server.CreateUser(), owner))
}

func TestTitleHoldsOneTo60Characters(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()

	createAlbum(owner, strings.Repeat("🔥", 60))
	for _, title := range []string{"  ", strings.Repeat("🔥", 61)} {
		owner.Post("/albums", api.CreateAlbumRequest{ID: uuid.New(), Title: title}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestRepeatedCreationReturnsFirstAlbum(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	expected := createAlbum(owner, "Away days")

	actual := testserver.Decode[api.Album](owner.Post("/albums", api.CreateAlbumRequest{ID: expected.ID, Title: "Other"}))

	assert.Equal(t, expected, actual)
}

func TestAlbumWithAnotherUsersIDIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	album := createAlbum(server.CreateUser(), "Away days")

	response := server.CreateUser().Post("/albums", api.CreateAlbumRequest{ID: album.ID, Title: "Other"})

	response.RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestFirstAlbumAwardsTrophy(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()

	createAlbum(owner, "Away days")

	assert.Equal(t, []string{"firstAlbum"}, server.ListTrophyCodes(owner))
}

func TestRenameChangesTitle(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	album := createAlbum(owner, "Away days")

	owner.Put(getAlbumPath(album), api.RenameAlbumRequest{Title: "Cup runs"}).RequireSuccess()

	assert.Equal(t, "Cup runs", getAlbum(owner, album).Title)
}

func TestOnlyOwnerCanChangeAlbum(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner, other := server.CreateUser(), server.CreateUser()
	album := createAlbum(owner, "Away days")

	for _, response := range []testserver.Response{
		other.Put(getAlbumPath(album), api.RenameAlbumRequest{Title: "Mine"}),
		other.Put(getPhotoPath(album, other.UploadImage()), nil),
		other.Delete(getPhotoPath(album, addPhoto(owner, album))),
		other.Delete(getAlbumPath(album)),
	} {
		response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestBlockHidesAlbumsInBothDirections(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()
	server.InsertBlock(blocker, blocked)

	for viewer, owner := range map[*testserver.Client]*testserver.Client{blocker: blocked, blocked: blocker} {
		viewer.Get(getAlbumPath(createAlbum(owner, "Away days"))).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		viewer.Get("/users/"+owner.ID.String()+"/albums").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestDeletingAlbumDeletesOnlyItsFiles(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	deleted, kept := createAlbum(owner, "Deleted"), createAlbum(owner, "Kept")
	addPhoto(owner, deleted)
	addPhoto(owner, deleted)
	keptPhoto := addPhoto(owner, kept)

	owner.Delete(getAlbumPath(deleted)).RequireSuccess()

	owner.Get(getAlbumPath(deleted)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	server.Clock.Advance(time.Second)
	waitUntilImageCount(t, server, 1)
	owner.Get(keptPhoto.URL).RequireSuccess()
}

func TestDeleteUserDataDeletesAlbumsAndFiles(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	addPhoto(owner, createAlbum(owner, "Away days"))

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return albums.DeleteUserData(ctx, tx, owner.ID) })

	assert.Empty(t, listAlbums(owner, owner))
	server.Clock.Advance(time.Second)
	waitUntilImageCount(t, server, 0)
}
