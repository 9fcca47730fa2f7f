package demo

func seedFriends(*community) {}
