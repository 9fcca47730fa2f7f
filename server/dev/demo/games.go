package demo

func seedGames(*community) {}
