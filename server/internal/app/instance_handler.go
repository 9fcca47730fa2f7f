package app

import (
	"context"
	"time"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

const healthCheckTimeout = 2 * time.Second

// instanceHandler implements the operations that describe the deployment itself.
type instanceHandler struct {
	db           *database.DB
	contactEmail string
}

func (h *instanceHandler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, h.checkHealth(ctx)
}

func (h *instanceHandler) HeadHealth(ctx context.Context, _ api.HeadHealthRequestObject) (api.HeadHealthResponseObject, error) {
	return api.HeadHealth204Response{}, h.checkHealth(ctx)
}

func (h *instanceHandler) GetOperator(context.Context, api.GetOperatorRequestObject) (api.GetOperatorResponseObject, error) {
	return api.GetOperator200JSONResponse{ContactEmail: h.contactEmail}, nil
}

// checkHealth ignores Redis: without it, an instance still serves reads and writes.
func (h *instanceHandler) checkHealth(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()
	return h.db.Ping(ctx)
}
