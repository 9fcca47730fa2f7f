// Package httpserver routes HTTP requests to the generated server and enforces what the contract
// declares but the generated code does not: authentication, body sizes and input limits.
package httpserver

import (
	"fmt"
	"net/http"
	"net/netip"
	"runtime/debug"
	"strconv"
	"sync"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
)

var loadContract = sync.OnceValues(api.GetSpec)

var requestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
	Name:    "floodlight_request_duration_seconds",
	Help:    "Duration of HTTP requests by operation and status.",
	Buckets: []float64{0.001, 0.005, 0.025, 0.1, 0.5, 2.5},
}, []string{"operation", "status"})

// Options configures NewRouter.
type Options struct {
	Authenticate            AuthenticateFunc
	WebSocket               http.Handler
	TrustedProxies          []netip.Prefix
	SignInRequestsPerMinute int
	UserRequestsPerMinute   int
}

// NewRouter serves the contract's operations and the WebSocket at /realtime.
func NewRouter(handlers api.StrictServerInterface, options Options) (http.Handler, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, fmt.Errorf("load the API contract: %w", err)
	}
	operations := newOperationTable(contract)

	router := chi.NewRouter()
	router.Use(recoverPanic, newClientIPMiddleware(options.TrustedProxies))
	router.Use(middleware.SetHeader("X-Content-Type-Options", "nosniff"))
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		WriteError(w, r, apierror.NotFound("route"))
	})
	router.Handle("GET /realtime", options.WebSocket)

	server := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{checkRequest}, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		ResponseErrorHandlerFunc: WriteError,
	})
	api.HandlerWithOptions(server, api.ChiServerOptions{
		BaseRouter:       router.With(operations.measureRequest, newGuard(operations, options).wrapHandler),
		ErrorHandlerFunc: writeDecodingError,
	})
	return router, nil
}

// NewServer returns an HTTP server whose timeouts allow an upload on a slow network.
func NewServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       uploadTimeout,
		WriteTimeout:      uploadTimeout + requestTimeout,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
	}
}

func newClientIPMiddleware(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	var prefixes []string
	for _, prefix := range trustedProxies {
		prefixes = append(prefixes, prefix.String())
	}
	return middleware.ClientIPFromXFF(prefixes...)
}

func recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if recovered := recover(); recovered != nil {
				WriteError(w, r, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

func (t operationTable) measureRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		start := time.Now()
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(recorder, r)
		requestDuration.WithLabelValues(t.getOperation(r).id, strconv.Itoa(recorder.Status())).Observe(time.Since(start).Seconds())
	})
}
