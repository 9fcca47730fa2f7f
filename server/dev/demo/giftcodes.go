package demo

func seedGiftCodes(*community) {}
