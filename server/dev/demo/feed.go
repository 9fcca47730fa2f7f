package demo

func seedFeed(*community) {}
