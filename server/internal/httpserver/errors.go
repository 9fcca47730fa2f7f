package httpserver

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"strconv"

	"github.com/go-chi/chi/v5"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
)

// WriteError answers a request with the contract's Error body.
func WriteError(w http.ResponseWriter, r *http.Request, err error) {
	refusal := ClassifyError(r.Context(), r.Method+" "+chi.RouteContext(r.Context()).RoutePattern(), err)
	if seconds := refusal.Body.RetryAfterSeconds; seconds != nil {
		w.Header().Set("Retry-After", strconv.Itoa(*seconds))
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(refusal.Status)
	if err := json.NewEncoder(w).Encode(refusal.Body); err != nil {
		slog.DebugContext(r.Context(), "writing an error response failed", "error", err)
	}
}

// ClassifyError returns what a client may learn about err. It logs an unexpected error, whose text
// stays on the server.
func ClassifyError(ctx context.Context, operationName string, err error) *apierror.Error {
	if refusal, ok := errors.AsType[*apierror.Error](err); ok {
		return refusal
	}
	unavailable := apierror.New(http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "the service is temporarily unavailable")
	if errors.Is(err, context.Canceled) {
		return unavailable
	}
	slog.ErrorContext(ctx, "operation failed", "operation", operationName, "error", err)
	if database.IsUnavailable(err) {
		return unavailable
	}
	return apierror.New(http.StatusInternalServerError, api.ErrorCodeInternal, "internal server error")
}

// writeDecodingError reports a body or parameter that the generated server could not decode.
func writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("the request body exceeds %d bytes", tooLarge.Limit)
		WriteError(w, r, apierror.New(http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge, message))
		return
	}
	WriteError(w, r, apierror.BadRequest(api.ErrorCodeInvalidRequest, err.Error()))
}
