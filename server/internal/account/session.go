package account

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/input"
	"tagtill/server/internal/ratelimit"
)

const sessionLifetime = 90 * 24 * time.Hour

var (
	signInLimit           = ratelimit.Limit{Name: "failed sign-ins", MaxCount: 10, Window: 15 * time.Minute}
	errInvalidCredentials = apperror.New(http.StatusUnauthorized, apperror.CodeInvalidCredentials, "email or password is incorrect")
)

// Session is a bearer token and its user.
type Session struct {
	Token string
	User  dbgen.User
}

// LogIn creates a session. Failures are limited per email and clientIP together, because all
// registers in a hall share one IP address.
func (s *Service) LogIn(ctx context.Context, email, password, clientIP string) (Session, error) {
	email, err := input.RequireEmail("email", email)
	if err != nil {
		return Session{}, err
	}
	user, err := s.db.GetUserByEmail(ctx, email)
	if err != nil && !database.IsNoRows(err) {
		return Session{}, err
	}
	err = signInLimit.GuardAttempt(ctx, s.db, email+" "+clientIP, func() error {
		return s.verifyPassword(ctx, user, password, errInvalidCredentials)
	})
	if err != nil {
		return Session{}, err
	}
	return s.createSession(ctx, user)
}

// LogOut revokes the actor's session.
func (s *Service) LogOut(ctx context.Context, actor authz.Actor) error {
	if err := s.db.DeleteSession(ctx, actor.SessionID); err != nil {
		return err
	}
	s.broker.Publish(actor.UserID)
	return nil
}

// Authenticate returns the actor of a session token. A database failure is returned as it is,
// never as Unauthenticated, which would sign the user out.
func (s *Service) Authenticate(ctx context.Context, token string) (authz.Actor, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return authz.Actor{}, apperror.Unauthenticated("bearer token is missing, invalid or expired")
	}
	userID, err := s.db.GetSessionUserID(ctx, sessionID)
	if database.IsNoRows(err) {
		return authz.Actor{}, apperror.Unauthenticated("session is revoked or expired")
	}
	if err != nil {
		return authz.Actor{}, err
	}
	return authz.NewUserActor(userID, sessionID), nil
}

func (s *Service) verifyPassword(ctx context.Context, user dbgen.User, password string, mismatchError error) error {
	isMatch, err := s.hasher.comparePassword(ctx, user.PasswordHash, password)
	if err == nil && !isMatch {
		return mismatchError
	}
	return err
}

func (s *Service) createSession(ctx context.Context, user dbgen.User) (Session, error) {
	session, err := s.db.InsertSession(ctx, dbgen.InsertSessionParams{
		UserID:       user.ID,
		PasswordHash: user.PasswordHash,
		ExpiresAt:    time.Now().Add(sessionLifetime),
	})
	if database.IsNoRows(err) {
		return Session{}, errInvalidCredentials
	}
	if err != nil {
		return Session{}, err
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   user.ID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.jwtSecret)
	if err != nil {
		return Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return Session{Token: token, User: user}, nil
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.jwtSecret, nil }
	_, err = jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired())
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

// revokeSessions ends every session of a user, and signals their open sockets.
func (s *Service) revokeSessions(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	tx.AfterCommit(func() { s.broker.Publish(userID) })
	return tx.DeleteUserSessions(ctx, userID)
}
