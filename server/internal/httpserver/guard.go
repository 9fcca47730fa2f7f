package httpserver

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
)

const rateLimitWindow = time.Minute

// guard applies an operation's access rule and limits before its body is read.
type guard struct {
	operations    operationTable
	authenticate  AuthenticateFunc
	signInLimiter *httprate.RateLimiter
	userLimiter   *httprate.RateLimiter
}

func newGuard(operations operationTable, options Options) *guard {
	noHeaders := httprate.WithResponseHeaders(httprate.ResponseHeaders{})
	return &guard{
		operations:    operations,
		authenticate:  options.Authenticate,
		signInLimiter: httprate.NewRateLimiter(options.SignInRequestsPerMinute, rateLimitWindow, noHeaders),
		userLimiter:   httprate.NewRateLimiter(options.UserRequestsPerMinute, rateLimitWindow, noHeaders),
	}
}

func (g *guard) wrapHandler(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		operation := g.operations.getOperation(r)
		ctx, cancel := context.WithTimeout(r.Context(), operation.timeout)
		defer cancel()

		session, err := g.authorizeRequest(ctx, r, operation)
		if err != nil {
			WriteError(w, r, err)
			return
		}
		if g.isRateLimited(w, r, session) {
			WriteError(w, r, apierror.TooManyRequests(api.ErrorCodeRateLimited, "too many requests", rateLimitWindow))
			return
		}
		r = r.WithContext(context.WithValue(ctx, sessionKey{}, session))
		r.Body = http.MaxBytesReader(w, r.Body, operation.maxBodyBytes)
		next.ServeHTTP(w, r)
	})
}

func (g *guard) authorizeRequest(ctx context.Context, r *http.Request, operation operation) (Session, error) {
	token, hasToken := strings.CutPrefix(r.Header.Get("Authorization"), "Bearer ")
	if !hasToken && operation.requiresToken {
		return Session{}, apierror.Unauthenticated()
	}
	if !hasToken || !operation.acceptsToken {
		return Session{}, nil
	}

	session, err := g.authenticate(ctx, token)
	switch {
	case err != nil:
		return Session{}, err
	case !session.IsProfileComplete && !operation.allowsIncompleteProfile:
		return Session{}, apierror.New(http.StatusForbidden, api.ErrorCodeProfileIncomplete, "profile setup is not complete")
	case operation.requiresModerator && session.Role != api.UserRoleModerator:
		return Session{}, apierror.Forbidden("the operation requires the moderator role")
	}
	return session, nil
}

func (g *guard) isRateLimited(w http.ResponseWriter, r *http.Request, session Session) bool {
	if session.UserID != uuid.Nil {
		return g.userLimiter.OnLimit(w, r, session.UserID.String())
	}
	if strings.HasPrefix(r.URL.Path, "/auth/") {
		return g.signInLimiter.OnLimit(w, r, httprate.CanonicalizeIP(middleware.GetClientIP(r.Context())))
	}
	return false
}
