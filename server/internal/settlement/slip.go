package settlement

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
)

// slipBatchSize bounds the number of vendors whose lines RenderAllSlips holds in memory.
const slipBatchSize = 100

// RenderSlip returns one settlement as a PDF. A vendor can read their own, once it is final.
func (s *Service) RenderSlip(
	ctx context.Context, actor authz.Actor, bazaarID, settlementID uuid.UUID,
) (document []byte, err error) {
	err = s.withCheckedSnapshot(ctx, actor, bazaarID, authz.ViewSlips, func(tx *database.BazaarTx) error {
		settlement, err := loadSettlement(ctx, tx, settlementID)
		if err != nil {
			return err
		}
		document, err = renderSlips(ctx, tx, []Settlement{settlement})
		return err
	})
	return document, err
}

// RenderAllSlips returns all settlements as one PDF, in which each vendor starts a page.
func (s *Service) RenderAllSlips(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID) (document []byte, err error) {
	if err := s.allSlipsSemaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer s.allSlipsSemaphore.Release(1)
	err = s.withCheckedSnapshot(ctx, actor, bazaarID, authz.ManageSettlements, func(tx *database.BazaarTx) error {
		settlements, err := loadAllSettlements(ctx, tx)
		if err != nil {
			return err
		}
		if len(settlements) == 0 {
			return apperror.Conflict(apperror.CodeSettlementsMissing, "bazaar %s has no settlements", bazaarID)
		}
		document, err = renderSlips(ctx, tx, settlements)
		return err
	})
	return document, err
}

func renderSlips(ctx context.Context, tx *database.BazaarTx, settlements []Settlement) ([]byte, error) {
	formatter, err := newSlipFormatter(tx.Bazaar)
	if err != nil {
		return nil, err
	}
	layout := newSlipLayout(tx.Bazaar.Locale, formatter.formatDocumentTitle())
	for batch := range slices.Chunk(settlements, slipBatchSize) {
		details, err := attachLines(ctx, tx, batch)
		if err != nil {
			return nil, err
		}
		for _, detail := range details {
			layout.drawSlip(formatter.formatSlip(detail))
		}
	}
	return layout.document.EncodeBytes()
}
