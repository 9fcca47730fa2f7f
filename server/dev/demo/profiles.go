package demo

import (
	"net/http"
	"strconv"
	"time"

	"floodlight/internal/api"
)

// profileDetails leave some members without a mood, an about or points.
var profileDetails = []struct {
	username       string
	startingPoints int
	mood           string
	about          string
	avatarFileName string
}{
	{"maya_o", 3450, "Nervous about Saturday 😬", "Harbour since I was six, North Stand row F. I have not missed a derby in eleven years and I still can't watch penalties.\n\nCollector of away shirts and bad motorway coffee.", ""},
	{"leo_b", 1850, "Back three or nothing", "Sunday league centre-half who talks like a coach. Ask me about pressing triggers at your own risk.", ""},
	{"ines_d", 11_400, "Keeping it friendly", "I help moderate Floodlight. Northgate season ticket, Redcliffe in-laws.", ""},
	{"sam_r", 820, "On the coach to Millbrook 🚌", "Sixty-one grounds and counting.", "sunset.jpg"},
	{"tom_v", 6100, "It's the hope that kills you", "Match day room host. Usually wrong, always loud.", ""},
	{"noor_h", 5050, "xG says we're fine", "Numbers by day, terraces by night.", ""},
	{"kai_b", 1280, "New kit day 👕", "Shirts from 1988 to 1998, mostly too small for me now.", "shirts.jpg"},
	{"ana_s", 8500, "Top of the league!", "Millbrook Athletic, home and away.", ""},
	{"joe_p", 210, "Still not over that offside", "", ""},
	{"eva_l", 2480, "Singing section, block C", "I carry the drum.", "crowd.jpg"},
	{"raj_n", 55, "", "", ""},
	{"bo_c", 470, "Watching at 3 a.m. again", "Following Harbour from eight time zones away.", ""},
	{"uma_r", 4100, "", "Grassroots coach, under-11s.", ""},
	{"dan_c", 60, "", "", ""},
	{"ilker_9", 1300, "Derbi günü!", "", ""},
	{"layla_m", 900, "متحمسة للمباراة", "أشجع هاربور منذ عشر سنوات.", ""},
	{"max_featherstonhaugh", 9900, "Wholeheartedly, unreasonably optimistic!", "", ""},
}

// visitsToMaya is in the order of time. She has seen those before seenVisitAge.
var visitsToMaya = []struct {
	username string
	age      time.Duration
}{
	{"uma_r", 12 * day},
	{"max_featherstonhaugh", 5 * day},
	{"eva_l", 3 * day},
	{"tom_v", 2 * day},
	{"zoe_h", 20 * time.Hour},
	{"noor_h", 6 * time.Hour},
	{"kai_b", 2 * time.Hour},
	{"sam_r", 40 * time.Minute},
	{"leo_b", 8 * time.Minute},
}

const seenVisitAge = day

func seedProfiles(c *community) {
	c.setAge(110 * day)
	for _, details := range profileDetails {
		user := c.members[details.username]
		request := api.ProfileUpdateRequest{DisplayName: user.DisplayName, Mood: details.mood, About: details.about}
		if details.avatarFileName != "" {
			request.AvatarID = new(user.uploadPhoto(details.avatarFileName))
		}
		user.sendRequest(http.MethodPut, "/me/profile", request)
		user.redeemGiftCode(c.createGiftCode("", api.GiftRewardTypePoints, strconv.Itoa(details.startingPoints), 1, day))
	}

	maya := c.members["maya_o"]
	for _, visit := range visitsToMaya {
		c.setAge(visit.age)
		c.members[visit.username].sendRequest(http.MethodPut, "/users/"+maya.ID.String()+"/visit", nil)
	}
	maya.sendRequest(http.MethodPut, "/me/visits/seen", api.VisitsSeenRequest{SeenUntil: c.startedAt.Add(-seenVisitAge)})
}
