package vendorportal

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/mail"
	"tagtill/server/internal/ratelimit"
)

// mailingLimit applies instead of mail.SenderLimit, which one mailing of a large bazaar exceeds.
var mailingLimit = ratelimit.Limit{Name: "vendor mailings per user", MaxCount: 10, Window: 24 * time.Hour}

// CreateMailing mails every vendor their link or their result. It skips vendors without an address
// and recipients past their limit. Repeating the call returns the stored mailing with isCreated false.
func (s *Service) CreateMailing(
	ctx context.Context, actor authz.Actor, bazaarID, mailingID uuid.UUID, kind dbgen.VendorMailingKind,
) (mailing dbgen.VendorMailing, isCreated bool, err error) {
	access, err := s.authorize(ctx, actor, bazaarID, authz.MailVendors)
	if err != nil {
		return mailing, false, err
	}
	if kind == dbgen.VendorMailingKindResults && access.Bazaar.Status != dbgen.BazaarStatusSettled {
		return mailing, false, apperror.Conflict(apperror.CodeSettlementNotFinal, "kind results requires a settled bazaar, status is %s", access.Bazaar.Status)
	}
	vendors, err := s.db.ListAllVendors(ctx, bazaarID)
	if err != nil {
		return mailing, false, err
	}
	messages, err := s.composeMailing(ctx, access, kind, vendors)
	if err != nil {
		return mailing, false, err
	}
	key := dbgen.InsertVendorMailingParams{ID: mailingID, BazaarID: bazaarID, Kind: kind}
	err = s.db.WithTransaction(ctx, func(tx *database.Tx) error {
		insertedCount, err := tx.InsertVendorMailing(ctx, key)
		if isCreated = insertedCount > 0; !isCreated {
			return err
		}
		recipientCount, err := s.sendWithinLimits(ctx, tx, actor, messages)
		if err != nil {
			return err
		}
		return tx.UpdateVendorMailingCounts(ctx, dbgen.UpdateVendorMailingCountsParams{
			ID: mailingID, RecipientCount: recipientCount, SkippedCount: len(vendors) - recipientCount,
		})
	})
	if err != nil {
		return mailing, false, err
	}
	mailing, err = s.db.GetVendorMailing(ctx, dbgen.GetVendorMailingParams(key))
	if database.IsNoRows(err) {
		return mailing, false, apperror.Unprocessable(apperror.CodeIDReused, "id %s belongs to another mailing", mailingID)
	}
	return mailing, isCreated, err
}

func (s *Service) composeMailing(
	ctx context.Context, access database.Access, kind dbgen.VendorMailingKind, vendors []dbgen.Vendor,
) ([]mail.Message, error) {
	composer, err := s.newComposer(access.Bazaar)
	if err != nil {
		return nil, err
	}
	recipients := slices.DeleteFunc(slices.Clone(vendors), func(vendor dbgen.Vendor) bool { return vendor.Email == "" })
	if recipients, err = s.ensureLinks(ctx, access.Actor, access.Bazaar.ID, recipients); err != nil {
		return nil, err
	}
	var messages []mail.Message
	if kind == dbgen.VendorMailingKindLinks {
		for _, vendor := range recipients {
			messages = append(messages, composer.composeLinkMail(vendor))
		}
		return messages, nil
	}
	settlements, err := s.db.ListAllSettlements(ctx, access.Bazaar.ID)
	payoutsByVendorID := make(map[uuid.UUID]int, len(settlements))
	for _, settlement := range settlements {
		payoutsByVendorID[settlement.VendorID] = settlement.CurrentPayoutCents
	}
	for _, vendor := range recipients {
		if payoutCents, hasSettlement := payoutsByVendorID[vendor.ID]; hasSettlement {
			messages = append(messages, composer.composeResultMail(vendor, payoutCents))
		}
	}
	return messages, err
}

func (s *Service) sendWithinLimits(
	ctx context.Context, tx *database.Tx, actor authz.Actor, messages []mail.Message,
) (recipientCount int, err error) {
	if err := mailingLimit.RecordHit(ctx, tx.Queries, actor.UserID.String()); err != nil {
		return 0, err
	}
	// Concurrent mailings lock the counters of common recipients in the same order.
	slices.SortFunc(messages, func(a, b mail.Message) int { return cmp.Compare(a.Recipient, b.Recipient) })
	var admittedMessages []mail.Message
	for _, message := range messages {
		err := mail.RecipientLimit.RecordHit(ctx, tx.Queries, message.Recipient)
		if apperror.GetCode(err) == apperror.CodeRateLimited {
			continue
		}
		if err != nil {
			return 0, err
		}
		message.IsBulk = true
		admittedMessages = append(admittedMessages, message)
	}
	return len(admittedMessages), s.outbox.AddMessages(ctx, tx, admittedMessages...)
}
