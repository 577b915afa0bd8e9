package settlement

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/audit"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// RecordPayment marks a final settlement as paid. paidCents is the total handed over so far, so
// repeating the call has no effect.
func (s *Service) RecordPayment(
	ctx context.Context, actor authz.Actor, bazaarID, settlementID uuid.UUID, paidCents int,
) (Settlement, error) {
	return s.updatePayment(ctx, actor, bazaarID, dbgen.UpdatePaymentParams{
		ID: settlementID, Status: dbgen.SettlementStatusPaid, PaidCents: paidCents,
	})
}

// UndoPayment returns a paid settlement to status final, with nothing paid.
func (s *Service) UndoPayment(
	ctx context.Context, actor authz.Actor, bazaarID, settlementID uuid.UUID,
) (Settlement, error) {
	return s.updatePayment(ctx, actor, bazaarID, dbgen.UpdatePaymentParams{
		ID: settlementID, Status: dbgen.SettlementStatusFinal,
	})
}

func (s *Service) updatePayment(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, payment dbgen.UpdatePaymentParams,
) (settlement Settlement, err error) {
	err = s.db.WithBazaarLock(ctx, actor, bazaarID, authz.ManageSettlements, func(tx *database.BazaarTx) error {
		if settlement, err = loadSettlement(ctx, tx, payment.ID); err != nil {
			return err
		}
		if settlement.Status == dbgen.SettlementStatusDraft {
			return apperror.Conflict(apperror.CodeSettlementNotFinal, "settlement %s is a draft", payment.ID)
		}
		if settlement.Status == payment.Status && settlement.PaidCents == payment.PaidCents {
			return database.ErrUnchanged
		}
		action, amountCents := audit.PaymentRecorded, payment.PaidCents
		if payment.Status == dbgen.SettlementStatusFinal {
			action, amountCents = audit.PaymentUndone, settlement.PaidCents
		}
		if settlement.Settlement, err = tx.UpdatePayment(ctx, payment); err != nil {
			return err
		}
		return audit.RecordEvent(ctx, tx, action, audit.Details{
			VendorNumber: &settlement.VendorNumber, AmountCents: &amountCents,
		})
	})
	return settlement, err
}
