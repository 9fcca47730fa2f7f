package httpserver

import (
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"
)

const (
	// maxJSONBytes holds 10,000 emoji, each escaped as a surrogate pair.
	maxJSONBytes = 256 << 10
	// maxUploadBytes is a 10 MB image and its multipart framing.
	maxUploadBytes = 10<<20 + 64<<10

	requestTimeout = 15 * time.Second
	uploadTimeout  = 2 * time.Minute
)

// operation holds what the contract declares about a route. The generated server enforces none of it.
type operation struct {
	id                      string
	acceptsToken            bool
	requiresToken           bool
	requiresModerator       bool
	allowsIncompleteProfile bool
	maxBodyBytes            int64
	timeout                 time.Duration
}

type route struct{ method, pattern string }

type operationTable map[route]operation

func newOperationTable(contract *openapi3.T) operationTable {
	table := operationTable{}
	for pattern, pathItem := range contract.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			table[route{method, pattern}] = newOperation(contract, declared)
		}
	}
	return table
}

func newOperation(contract *openapi3.T, declared *openapi3.Operation) operation {
	security := contract.Security
	if declared.Security != nil {
		security = *declared.Security
	}
	result := operation{
		id:                      declared.OperationID,
		acceptsToken:            len(security) > 0,
		requiresToken:           len(security) > 0 && len(security[0]) > 0,
		requiresModerator:       declared.Extensions["x-access"] == "moderator",
		allowsIncompleteProfile: declared.Extensions["x-access"] == "incompleteProfile",
		maxBodyBytes:            maxJSONBytes,
		timeout:                 requestTimeout,
	}
	if body := declared.RequestBody; body != nil && body.Value.Content["multipart/form-data"] != nil {
		result.maxBodyBytes, result.timeout = maxUploadBytes, uploadTimeout
	}
	return result
}

func (t operationTable) getOperation(request *http.Request) operation {
	return t[route{request.Method, chi.RouteContext(request.Context()).RoutePattern()}]
}
