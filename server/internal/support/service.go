// Package support holds the use cases for messages to the support team.
package support

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/input"
	"tagtill/server/internal/mail"
)

// Service implements the support use cases. A user reaches only their own messages.
type Service struct {
	db           *database.DB
	outbox       *mail.Outbox
	supportEmail string
}

// NewService returns a Service that mails messages to supportEmail.
func NewService(db *database.DB, outbox *mail.Outbox, supportEmail string) *Service {
	return &Service{db: db, outbox: outbox, supportEmail: supportEmail}
}

// Draft is the input of SendMessage.
type Draft struct {
	ID         uuid.UUID
	Subject    string
	Body       string
	AppVersion string
}

// SendMessage stores a message and mails it with the user as Reply-To. Repeating the call sends no
// mail, and returns the stored message with isCreated false.
func (s *Service) SendMessage(
	ctx context.Context, actor authz.Actor, draft Draft,
) (message dbgen.SupportMessage, isCreated bool, err error) {
	params, err := normalizeDraft(actor, draft)
	if err != nil {
		return message, false, err
	}
	err = s.db.WithTransaction(ctx, func(tx *database.Tx) error {
		message, err = tx.InsertSupportMessage(ctx, params)
		if database.IsNoRows(err) {
			return database.ErrUnchanged
		}
		if err != nil {
			return err
		}
		isCreated = true
		return s.mailMessage(ctx, tx, message)
	})
	if err != nil || isCreated {
		return message, isCreated, err
	}
	message, err = s.db.GetSupportMessage(ctx, dbgen.GetSupportMessageParams{ID: draft.ID, UserID: actor.UserID})
	if database.IsNoRows(err) {
		return message, false, apperror.Unprocessable(apperror.CodeIDReused, "id %s belongs to another support message", draft.ID)
	}
	return message, false, err
}

// ListMessages lists the actor's messages, newest first.
func (s *Service) ListMessages(
	ctx context.Context, actor authz.Actor, page database.PageRequest[database.TimeKey],
) (database.Page[dbgen.SupportMessage, database.TimeKey], error) {
	params := dbgen.ListSupportMessagesParams{UserID: actor.UserID, RowLimit: page.RowLimit()}
	if page.After != nil {
		params.AfterTime, params.AfterID = &page.After.Time, &page.After.ID
	}
	messages, err := s.db.ListSupportMessages(ctx, params)
	return database.NewPage(page, messages, func(message dbgen.SupportMessage) database.TimeKey {
		return database.TimeKey{Time: message.SentAt, ID: message.ID}
	}), err
}

// DeleteMessage deletes the stored copy of a message. Its mail is still delivered.
func (s *Service) DeleteMessage(ctx context.Context, actor authz.Actor, messageID uuid.UUID) error {
	_, err := s.db.DeleteSupportMessage(ctx, dbgen.DeleteSupportMessageParams{ID: messageID, UserID: actor.UserID})
	return database.MapNotFound(err, "support message", messageID)
}

func normalizeDraft(actor authz.Actor, draft Draft) (params dbgen.InsertSupportMessageParams, err error) {
	params = dbgen.InsertSupportMessageParams{ID: draft.ID, UserID: actor.UserID}
	if params.Subject, err = input.RequireLine("subject", draft.Subject); err != nil {
		return params, err
	}
	if params.Body, err = input.RequireText("body", draft.Body); err != nil {
		return params, err
	}
	params.AppVersion, err = input.RequireLine("appVersion", draft.AppVersion)
	return params, err
}

func (s *Service) mailMessage(ctx context.Context, tx *database.Tx, message dbgen.SupportMessage) error {
	if err := mail.SenderLimit.RecordHit(ctx, tx.Queries, message.UserID.String()); err != nil {
		return err
	}
	user, err := tx.GetUser(ctx, message.UserID)
	if err != nil {
		return err
	}
	return s.outbox.AddMessages(ctx, tx, mail.Message{
		Recipient: s.supportEmail,
		ReplyTo:   user.Email,
		Subject:   "[Tagtill] " + message.Subject,
		Body: fmt.Sprintf("%s\n\n---\nFrom: %s <%s> (address not verified)\nUser id: %s\nApp version: %s\n",
			message.Body, user.DisplayName, user.Email, user.ID, message.AppVersion),
	})
}
