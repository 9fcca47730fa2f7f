package demo

func seedAlbums(*community) {}
