package account

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/i18n"
	"tagtill/server/internal/input"
	"tagtill/server/internal/mail"
	"tagtill/server/internal/onetimecode"
	"tagtill/server/internal/ratelimit"
)

const resetCodeLifetime = time.Hour

var (
	resetCodeLimit      = ratelimit.Limit{Name: "incorrect reset codes", MaxCount: 10, Window: 15 * time.Minute}
	errInvalidResetCode = apperror.Unprocessable(apperror.CodeInvalidCode, "code is incorrect, used or expired")
)

// RequestPasswordReset mails a reset code in the language of locale. The result is the same for an
// address without an account, also at the rate limit.
func (s *Service) RequestPasswordReset(ctx context.Context, email, locale string) error {
	email, err := input.RequireEmail("email", email)
	if err != nil {
		return err
	}
	return s.db.WithTransaction(ctx, func(tx *database.Tx) error {
		if err := mail.RecipientLimit.RecordHit(ctx, tx.Queries, email); err != nil {
			return err
		}
		user, err := tx.GetUserByEmail(ctx, email)
		if database.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return err
		}
		// Earlier codes stay valid, or anyone could invalidate the code that a user is typing.
		code := onetimecode.Generate()
		err = tx.InsertPasswordReset(ctx, dbgen.InsertPasswordResetParams{
			UserID:    user.ID,
			CodeHash:  onetimecode.Hash(code),
			ExpiresAt: time.Now().Add(resetCodeLifetime),
		})
		if err != nil {
			return err
		}
		translator := i18n.NewTranslator(locale)
		return s.outbox.AddMessages(ctx, tx, mail.Message{
			Recipient: email,
			Subject:   translator.Translate("passwordReset.subject", nil),
			Body:      translator.Translate("passwordReset.body", i18n.Values{"Code": code}),
		})
	})
}

// PasswordReset is the input of ConfirmPasswordReset.
type PasswordReset struct {
	Email    string
	Code     string
	Password string
}

// ConfirmPasswordReset sets the password, and revokes every session and reset code of the user.
func (s *Service) ConfirmPasswordReset(ctx context.Context, reset PasswordReset) error {
	userID, err := s.verifyResetCode(ctx, reset.Email, reset.Code)
	if err != nil {
		return err
	}
	passwordHash, err := s.hasher.hashPassword(ctx, reset.Password)
	if err != nil {
		return err
	}
	return s.db.WithTransaction(ctx, func(tx *database.Tx) error {
		err := tx.UpdateUserPasswordHash(ctx, dbgen.UpdateUserPasswordHashParams{ID: userID, PasswordHash: passwordHash})
		if err != nil {
			return err
		}
		deletedCount, err := tx.DeleteUserPasswordResets(ctx, userID)
		if err != nil {
			return err
		}
		// A concurrent request has used the code since it was verified.
		if deletedCount == 0 {
			return errInvalidResetCode
		}
		return s.revokeSessions(ctx, tx, userID)
	})
}

func (s *Service) verifyResetCode(ctx context.Context, email, code string) (userID uuid.UUID, err error) {
	email, err = input.RequireEmail("email", email)
	if err != nil {
		return uuid.Nil, err
	}
	err = resetCodeLimit.GuardAttempt(ctx, s.db, email, func() error {
		userID, err = s.db.GetPasswordResetUserID(ctx, dbgen.GetPasswordResetUserIDParams{Email: email, CodeHash: onetimecode.Hash(code)})
		if database.IsNoRows(err) {
			return errInvalidResetCode
		}
		return err
	})
	return userID, err
}
