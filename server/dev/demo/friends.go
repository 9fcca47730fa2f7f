package demo

import (
	"net/http"
	"time"
)

// friendCircles lists who accepted a request from each member, oldest circle first.
var friendCircles = []struct {
	requester string
	friends   []string
}{
	{"leo_b", []string{"ines_d", "sam_r", "tom_v", "kai_b", "bo_c", "uma_r", "zoe_h", "ilker_9"}},
	{"ines_d", []string{"noor_h", "ana_s", "eva_l", "uma_r", "layla_m", "zoe_h", "raj_n"}},
	{"tom_v", []string{"joe_p", "dan_c", "uma_r", "max_featherstonhaugh"}},
	{"noor_h", []string{"layla_m", "ilker_9", "bo_c"}},
	{"maya_o", []string{"max_featherstonhaugh", "eva_l", "joe_p", "ana_s", "kai_b", "noor_h", "tom_v", "sam_r", "ines_d", "leo_b"}},
}

func seedFriends(c *community) {
	for index, circle := range friendCircles {
		c.setAge(time.Duration(100-10*index) * day)
		for _, friend := range circle.friends {
			c.sendFriendRequest(circle.requester, friend)
			c.sendFriendRequest(friend, circle.requester)
		}
	}
	for _, profile := range activeProfiles {
		c.members[profile.Username].sendRequest(http.MethodPut, "/notifications/read", nil)
	}

	c.setAge(2 * day)
	c.sendFriendRequest("ilker_9", "maya_o")
	c.sendFriendRequest("maya_o", "bo_c")
	c.setAge(3 * time.Hour)
	c.sendFriendRequest("zoe_h", "maya_o")
}

func (c *community) sendFriendRequest(requester, recipient string) {
	c.members[requester].sendRequest(http.MethodPut, "/friend-requests/"+c.members[recipient].ID.String(), nil)
}
