package demo

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
)

type photoPost struct {
	author    string
	age       time.Duration
	photos    []string
	caption   string
	likeCount int
	comments  []postComment
}

type postComment struct{ author, text string }

var photoPosts = []photoPost{
	{"noor_h", 6 * time.Hour, []string{"sunset.jpg"}, "Midweek at Millbrook. Lost 1–0, would still do it again for this sky.", 7, []postComment{
		{"maya_o", "Frame it. The sky, not the result."},
	}},
	{"tom_v", 100 * time.Minute, []string{"tactics.jpg"}, "Drew this on the train home. If the full-back tucks in, the whole left side opens up. I am available, gaffer.", 5, []postComment{
		{"leo_b", "You had us in a 2-3-5 last week."},
		{"tom_v", "And I stand by it."},
	}},
	{"maya_o", 35 * time.Minute, []string{"shirts.jpg", "corner.jpg"}, "Lucky shirt picked, usual spot by the corner flag. Nothing left to do but worry.", 9, []postComment{
		{"ines_d", "The red one. It has never lost a derby."},
		{"sam_r", "Save me a seat, I’m bringing the flask."},
	}},
	{"leo_b", 4 * time.Minute, []string{"crowd.jpg", "stadium.jpg", "corner.jpg"}, "Away end was bouncing from the first minute. No voice left, no regrets.", 14, []postComment{
		{"kai_b", "Could hear you lot from the car park."},
		{"ana_s", "That second goal! I ended up three rows down and hugging a steward."},
		{"maya_o", "Best away day in years. Same again at Redcliffe?"},
		{"leo_b", "Already booked the train 🚆"},
	}},
}

func seedFeed(c *community) {
	for _, post := range photoPosts {
		c.setAge(post.age)
		author := c.members[post.author]
		request := api.CreatePhotoPostRequest{ID: uuid.New(), Caption: post.caption}
		for _, fileName := range post.photos {
			request.ImageIds = append(request.ImageIds, author.uploadPhoto(fileName))
		}
		author.sendRequest(http.MethodPost, "/posts", request)

		path := "/posts/" + request.ID.String()
		for _, profile := range activeProfiles[:post.likeCount] {
			c.members[profile.Username].sendRequest(http.MethodPut, path+"/like", nil)
		}
		for index, comment := range post.comments {
			c.setAge(post.age / time.Duration(index+2))
			c.members[comment.author].sendRequest(http.MethodPost, path+"/comments", api.CreateCommentRequest{ID: uuid.New(), Text: comment.text})
		}
	}
}
