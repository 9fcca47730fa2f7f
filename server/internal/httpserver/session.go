package httpserver

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
)

// Session identifies the caller of a request or the owner of a socket.
type Session struct {
	ID                uuid.UUID
	UserID            uuid.UUID
	Role              api.UserRole
	IsProfileComplete bool
}

// AuthenticateFunc returns the session that token names, or apierror.Unauthenticated.
type AuthenticateFunc func(ctx context.Context, token string) (Session, error)

type sessionKey struct{}

// GetSession returns the caller's session. It is the zero value in a public operation that was
// called without a token.
func GetSession(ctx context.Context) Session {
	session, _ := ctx.Value(sessionKey{}).(Session)
	return session
}

// GetUserID returns the caller's user id.
func GetUserID(ctx context.Context) uuid.UUID {
	return GetSession(ctx).UserID
}
