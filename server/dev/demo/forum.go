package demo

func seedForum(*community) {}
