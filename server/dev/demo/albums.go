package demo

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
)

var photoAlbums = []struct {
	owner  string
	age    time.Duration
	title  string
	photos []string
}{
	{"maya_o", 40 * day, "Shirt collection", []string{"shirts.jpg"}},
	{"leo_b", 20 * day, "Grounds I’ve ticked off", []string{"sunset.jpg", "stadium.jpg"}},
	{"maya_o", 9 * day, "Away days", []string{"crowd.jpg", "stadium.jpg", "sunset.jpg", "corner.jpg", "tactics.jpg"}},
}

func seedAlbums(c *community) {
	for _, album := range photoAlbums {
		c.setAge(album.age)
		owner, albumID := c.members[album.owner], uuid.New()
		owner.sendRequest(http.MethodPost, "/albums", api.CreateAlbumRequest{ID: albumID, Title: album.title})
		for _, fileName := range album.photos {
			owner.sendRequest(http.MethodPut, fmt.Sprintf("/albums/%s/photos/%s", albumID, owner.uploadPhoto(fileName)), nil)
		}
	}
}
