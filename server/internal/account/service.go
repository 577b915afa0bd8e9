// Package account holds the use cases for users, their passwords and their sessions.
package account

import (
	"context"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/events"
	"tagtill/server/internal/input"
	"tagtill/server/internal/mail"
)

// Service implements the account use cases.
type Service struct {
	db        *database.DB
	outbox    *mail.Outbox
	broker    *events.Broker
	jwtSecret []byte
	hasher    *passwordHasher
}

// NewService returns a Service that signs session tokens with jwtSecret.
func NewService(db *database.DB, outbox *mail.Outbox, broker *events.Broker, jwtSecret string, bcryptCost int) *Service {
	return &Service{db: db, outbox: outbox, broker: broker, jwtSecret: []byte(jwtSecret), hasher: newPasswordHasher(bcryptCost)}
}

// Registration is the input of RegisterAccount.
type Registration struct {
	Email       string
	Password    string
	DisplayName string
}

// RegisterAccount creates a user and signs them in.
func (s *Service) RegisterAccount(ctx context.Context, registration Registration) (Session, error) {
	email, err := input.RequireEmail("email", registration.Email)
	if err != nil {
		return Session{}, err
	}
	displayName, err := input.RequireLine("displayName", registration.DisplayName)
	if err != nil {
		return Session{}, err
	}
	passwordHash, err := s.hasher.hashPassword(ctx, registration.Password)
	if err != nil {
		return Session{}, err
	}
	user, err := s.db.InsertUser(ctx, dbgen.InsertUserParams{Email: email, DisplayName: displayName, PasswordHash: passwordHash})
	if database.IsUniqueViolation(err) {
		return Session{}, apperror.Conflict(apperror.CodeEmailDuplicate, "an account with this email exists")
	}
	if err != nil {
		return Session{}, err
	}
	return s.createSession(ctx, user)
}

// GetUser returns the actor's user.
func (s *Service) GetUser(ctx context.Context, actor authz.Actor) (dbgen.User, error) {
	user, err := s.db.GetUser(ctx, actor.UserID)
	return user, database.MapNotFound(err, "user", actor.UserID)
}

// RenameUser changes the actor's display name.
func (s *Service) RenameUser(ctx context.Context, actor authz.Actor, displayName string) (dbgen.User, error) {
	displayName, err := input.RequireLine("displayName", displayName)
	if err != nil {
		return dbgen.User{}, err
	}
	user, err := s.db.UpdateUserDisplayName(ctx, dbgen.UpdateUserDisplayNameParams{ID: actor.UserID, DisplayName: displayName})
	return user, database.MapNotFound(err, "user", actor.UserID)
}
