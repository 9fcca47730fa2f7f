package demo

import (
	"fmt"
	"slices"

	"floodlight/dev/apiclient"
	"floodlight/dev/logins"
	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/users"
)

// activeProfiles are the members in good standing. Phone numbers count up from +447400100001
// through this list and then suspendedProfiles.
var activeProfiles = []logins.Profile{
	{Username: "maya_o", DisplayName: "Maya Okafor"},
	{Username: "leo_b", DisplayName: "Leo Brandt"},
	{Username: "ines_d", DisplayName: "Ines Duarte"},
	{Username: "sam_r", DisplayName: "Sam Reyes"},
	{Username: "tom_v", DisplayName: "Tom Vale"},
	{Username: "noor_h", DisplayName: "Noor Haddad"},
	{Username: "kai_b", DisplayName: "Kai Berg"},
	{Username: "ana_s", DisplayName: "Ana Silva"},
	{Username: "joe_p", DisplayName: "Joe Park"},
	{Username: "eva_l", DisplayName: "Eva Lund"},
	{Username: "raj_n", DisplayName: "Raj Nair"},
	{Username: "bo_c", DisplayName: "Bo Chen"},
	{Username: "uma_r", DisplayName: "Uma Rao"},
	{Username: "dan_c", DisplayName: "Dan Cole"},
	{Username: "zoe_h", DisplayName: "Zoe Hart"},
	{Username: "ilker_9", DisplayName: "İlker Yıldız"},
	{Username: "layla_m", DisplayName: "ليلى منصور"},
	{Username: "max_featherstonhaugh", DisplayName: "Maximilian Featherstonhaugh-Worthing ⚽🏆🔥"},
}

var suspendedProfiles = []logins.Profile{
	{Username: "vic_t", DisplayName: "Vic Turner"},
	{Username: "gus_w", DisplayName: "Gus Ward"},
}

func seedMembers(c *community) {
	c.setAge(120 * day)
	for index, profile := range slices.Concat(activeProfiles, suspendedProfiles) {
		profile.Phone = fmt.Sprintf("+4474001%05d", index+1)
		session := requireValue(c.issuer.CreateUser(c.ctx, profile))
		c.members[profile.Username] = &member{
			Account: session.User,
			ctx:     c.ctx,
			client:  apiclient.Client{BaseURL: c.baseURL, Token: session.Token},
		}
	}
	c.runTransaction(func(tx *database.Tx) error {
		return users.SetRole(c.ctx, tx, c.members["ines_d"].ID, api.UserRoleModerator)
	})
}
