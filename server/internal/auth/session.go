package auth

import (
	"context"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/httpserver"
	"floodlight/internal/realtime"
	"floodlight/internal/users"
)

var tokenParser = jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))

// Authenticate returns the session that token names. A token has no expiry: it works exactly as
// long as its row in sessions exists and its user is active.
func (s *Service) Authenticate(ctx context.Context, token string) (httpserver.Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.options.Secret), nil }
	if _, err := tokenParser.ParseWithClaims(token, &claims, getKey); err != nil {
		return httpserver.Session{}, apierror.Unauthenticated()
	}
	session, err := database.FindRow[httpserver.Session](ctx, s.db, `
		SELECT sessions.id, user_id, role, username IS NOT NULL AS is_profile_complete
		FROM sessions JOIN users ON users.id = user_id
		WHERE sessions.id = $1 AND status = 'active'`, claims.ID)
	if err != nil {
		return httpserver.Session{}, fmt.Errorf("load the session: %w", err)
	}
	if session == nil {
		return httpserver.Session{}, apierror.Unauthenticated()
	}
	return *session, nil
}

// CreateSession opens a session for a user whose identity the caller has established.
func (s *Service) CreateSession(ctx context.Context, tx *database.Tx, userID uuid.UUID) (api.Session, error) {
	sessionID := uuid.New()
	if err := insertSession(ctx, tx, sessionID, userID); err != nil {
		return api.Session{}, err
	}
	return s.describeSession(ctx, tx, sessionID, userID)
}

// SignOut revokes one session and closes its sockets.
func (s *Service) SignOut(ctx context.Context, session httpserver.Session) error {
	return database.RunTransaction(ctx, s.db, func(tx *database.Tx) error {
		realtime.NotifyAccessChanged(tx, session.UserID)
		_, err := tx.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, session.ID)
		return err
	})
}

// RevokeSessions signs a user out on every device and closes their sockets.
func RevokeSessions(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	realtime.NotifyAccessChanged(tx, userID)
	_, err := tx.Exec(ctx, `DELETE FROM sessions WHERE user_id = $1`, userID)
	return err
}

func insertSession(ctx context.Context, tx *database.Tx, sessionID, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `INSERT INTO sessions (id, user_id, created_at) VALUES ($1, $2, $3)`, sessionID, userID, tx.Now)
	return err
}

func (s *Service) describeSession(ctx context.Context, tx *database.Tx, sessionID, userID uuid.UUID) (api.Session, error) {
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: userID.String()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.options.Secret))
	if err != nil {
		return api.Session{}, fmt.Errorf("sign the token: %w", err)
	}
	account, err := users.GetAccount(ctx, tx, userID)
	return api.Session{Token: token, User: account}, err
}
