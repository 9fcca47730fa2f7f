package app

type giftCodesHandler struct{}

func (a *App) buildGiftCodes() *giftCodesHandler {
	return &giftCodesHandler{}
}
