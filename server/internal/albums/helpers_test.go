package albums_test

import (
	"fmt"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func createAlbum(owner *testserver.Client, title string) api.Album {
	return testserver.Decode[api.Album](owner.Post("/albums", api.CreateAlbumRequest{ID: uuid.New(), Title: title}))
}

func getAlbumPath(album api.Album) string {
	return "/albums/" + album.ID.String()
}

func getPhotoPath(album api.Album, photo api.Image) string {
	return getAlbumPath(album) + "/photos/" + photo.ID.String()
}

func addPhoto(owner *testserver.Client, album api.Album) api.Image {
	photo := owner.UploadImage()
	owner.Put(getPhotoPath(album, photo), nil).RequireSuccess()
	return photo
}

func getAlbum(viewer *testserver.Client, album api.Album) api.Album {
	return testserver.Decode[api.Album](viewer.Get(getAlbumPath(album)))
}

func listAlbums(viewer, owner *testserver.Client) []api.AlbumSummary {
	return testserver.Decode[api.AlbumPage](viewer.Get("/users/" + owner.ID.String() + "/albums")).Items
}

// waitUntilImageCount waits for the deletion job. Each image is stored with a thumbnail.
func waitUntilImageCount(t *testing.T, server *testserver.Server, expected int) {
	t.Helper()
	testserver.WaitUntil(t, fmt.Sprintf("the files of %d images remain", expected), func() bool {
		files, err := os.ReadDir(server.Config.MediaDirectory)
		require.NoError(t, err)
		return len(files) == 2*expected
	})
}
