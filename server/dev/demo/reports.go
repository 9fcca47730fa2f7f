package demo

func seedReports(*community) {}
