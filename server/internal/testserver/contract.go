package testserver

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"floodlight/dev/apiclient"
	"floodlight/internal/api"
)

// GetContract returns the parsed OpenAPI document. Callers must not change it.
var GetContract = sync.OnceValue(func() *openapi3.T {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(`^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`))
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	contract, err := api.GetSpec()
	if err != nil {
		panic(fmt.Errorf("load the API contract: %w", err))
	}
	return contract
})

// getRouteMatcher matches paths as the server does.
var getRouteMatcher = sync.OnceValue(func() *chi.Mux {
	matcher := chi.NewMux()
	for pattern, pathItem := range GetContract().Paths.Map() {
		for method := range pathItem.Operations() {
			matcher.Method(method, pattern, http.NotFoundHandler())
		}
	}
	return matcher
})

func validateResponse(ctx context.Context, response apiclient.Response) error {
	request := response.Request
	pattern := getRouteMatcher().Find(chi.NewRouteContext(), request.Method, request.URL.EscapedPath())
	if pattern == "" {
		return fmt.Errorf("the contract has no operation for %s %s", request.Method, request.URL.Path)
	}
	pathItem := GetContract().Paths.Value(pattern)
	route := &routers.Route{Spec: GetContract(), Path: pattern, PathItem: pathItem, Method: request.Method, Operation: pathItem.GetOperation(request.Method)}
	return openapi3filter.ValidateResponse(ctx, &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}

func validateServerMessage(encoded []byte) error {
	var message any
	if err := json.Unmarshal(encoded, &message); err != nil {
		return err
	}
	return GetContract().Components.Schemas["ServerMessage"].Value.VisitJSON(message)
}
