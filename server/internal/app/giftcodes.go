package app

import "floodlight/internal/giftcodes"

type giftCodesHandler = giftcodes.Handler

func (a *App) buildGiftCodes() *giftCodesHandler {
	service := giftcodes.NewService(a.DB)
	service.RegisterJobs(a.jobs)
	return giftcodes.NewHandler(service)
}
