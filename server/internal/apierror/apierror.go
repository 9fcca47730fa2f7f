// Package apierror defines the one error type that reaches API clients.
package apierror

import (
	"fmt"
	"math"
	"net/http"
	"time"

	"floodlight/internal/api"
)

// Error is a refusal with a stable code. Clients switch on Body.Code and word the message.
type Error struct {
	Status int
	Body   api.Error
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Body.Code, e.Body.Message)
}

// New returns an error with the given HTTP status and code.
func New(status int, code api.ErrorCode, message string) *Error {
	return &Error{Status: status, Body: api.Error{Code: code, Message: message}}
}

// BadRequest returns a 400.
func BadRequest(code api.ErrorCode, message string) *Error {
	return New(http.StatusBadRequest, code, message)
}

// InvalidField returns a 400 that names the field or parameter.
func InvalidField(field, problem string) *Error {
	err := BadRequest(api.ErrorCodeInvalidRequest, field+" "+problem)
	err.Body.Field = &field
	return err
}

// Unauthenticated returns the 401 that makes a client discard its token.
func Unauthenticated() *Error {
	return New(http.StatusUnauthorized, api.ErrorCodeUnauthenticated, "the token is missing or revoked")
}

// Forbidden returns a 403.
func Forbidden(message string) *Error {
	return New(http.StatusForbidden, api.ErrorCodeForbidden, message)
}

// NotFound returns the 404 for a resource that is missing, removed or hidden by a block.
func NotFound(resource string) *Error {
	return New(http.StatusNotFound, api.ErrorCodeNotFound, resource+" not found")
}

// Conflict returns a 409.
func Conflict(code api.ErrorCode, message string) *Error {
	return New(http.StatusConflict, code, message)
}

// IDConflict returns the 409 for a client-generated id that another resource already has.
func IDConflict(id api.ID) *Error {
	return Conflict(api.ErrorCodeIDConflict, fmt.Sprintf("id %s is already in use", id))
}

// TooManyRequests returns a 429 with the time after which a retry can succeed.
func TooManyRequests(code api.ErrorCode, message string, retryAfter time.Duration) *Error {
	err := New(http.StatusTooManyRequests, code, message)
	err.Body.RetryAfterSeconds = new(RoundUpToSeconds(retryAfter))
	return err
}

// RoundUpToSeconds converts a delay to the whole, non-negative seconds that the contract uses.
func RoundUpToSeconds(delay time.Duration) int {
	return max(0, int(math.Ceil(delay.Seconds())))
}
