package demo

func seedProfiles(*community) {}
