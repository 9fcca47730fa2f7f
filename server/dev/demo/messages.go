package demo

func seedMessages(*community) {}
