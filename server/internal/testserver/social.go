package testserver

import "floodlight/internal/api"

// AddFriend makes the two users friends, through a request and its acceptance.
func (c *Client) AddFriend(other *Client) {
	c.t.Helper()
	c.Put("/friend-requests/"+other.ID.String(), nil).RequireSuccess()
	other.Put("/friends/"+c.ID.String(), nil).RequireSuccess()
}

// GetPopularity returns the user's all-time standing on the leaderboard.
func (c *Client) GetPopularity() api.LeaderboardStanding {
	c.t.Helper()
	return Decode[api.Leaderboard](c.Get("/leaderboard?period=allTime")).Own
}

// ListTrophyCodes returns the codes of the trophies that user has earned.
func (s *Server) ListTrophyCodes(user *Client) []string {
	s.t.Helper()
	return QueryValue[[]string](s, `SELECT ARRAY(SELECT code FROM trophies WHERE awarded_to = $1 ORDER BY code)`, user.ID)
}
