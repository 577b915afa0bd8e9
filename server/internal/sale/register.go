package sale

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/input"
)

// Heartbeat is the state that a register reports.
type Heartbeat = dbgen.UpsertRegisterParams

// RegisterDetail is a register with its voids and its cash count.
type RegisterDetail struct {
	dbgen.Register
	// Voids omits the voids that removed no amount.
	Voids       []dbgen.ListVoidsRow
	VoidedCents int
	// ExpectedCents is the float plus the revenue: the cash in the drawer if every void was refunded.
	ExpectedCents int
	// DifferenceCents is the counted minus the expected cash, or nil without a count.
	DifferenceCents *int
}

// RecordHeartbeat stores a heartbeat whose sequence is above the last one, and returns the stored
// register. It takes no bazaar lock, so it never waits for a settlement or an import.
func (s *Service) RecordHeartbeat(ctx context.Context, actor authz.Actor, heartbeat Heartbeat) (dbgen.Register, error) {
	if _, err := s.db.Authorize(ctx, actor, heartbeat.BazaarID, authz.UseRegister); err != nil {
		return dbgen.Register{}, err
	}
	deviceName, err := input.RequireLine("deviceName", heartbeat.DeviceName)
	if err != nil {
		return dbgen.Register{}, err
	}
	heartbeat.DeviceName = deviceName
	register, err := s.db.UpsertRegister(ctx, heartbeat)
	if database.IsNoRows(err) {
		return s.db.GetRegister(ctx, dbgen.GetRegisterParams{BazaarID: heartbeat.BazaarID, ID: heartbeat.ID})
	}
	return register, err
}

// ListRegisters returns the registers in the order in which they first contacted the server.
func (s *Service) ListRegisters(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, request database.PageRequest[database.TimeKey],
) (page database.Page[RegisterDetail, database.TimeKey], err error) {
	params := dbgen.ListRegistersParams{BazaarID: bazaarID, RowLimit: request.RowLimit()}
	if request.After != nil {
		params.AfterCreatedAt, params.AfterID = request.After.Time, request.After.ID
	}
	err = s.db.WithBazaarSnapshot(ctx, actor, bazaarID, authz.ViewAllSales, func(tx *database.BazaarTx) error {
		registers, err := tx.ListRegisters(ctx, params)
		if err != nil {
			return err
		}
		voids, err := tx.ListVoids(ctx, bazaarID)
		if err != nil {
			return err
		}
		details := make([]RegisterDetail, len(registers))
		for index, register := range registers {
			details[index] = buildRegisterDetail(register, voids)
		}
		page = database.NewPage(request, details, func(detail RegisterDetail) database.TimeKey {
			return database.TimeKey{Time: detail.CreatedAt, ID: detail.ID}
		})
		return nil
	})
	return page, err
}

func buildRegisterDetail(register dbgen.Register, bazaarVoids []dbgen.ListVoidsRow) RegisterDetail {
	detail := RegisterDetail{Register: register, ExpectedCents: register.RevenueCents}
	for _, void := range bazaarVoids {
		if void.RegisterID == register.ID {
			detail.Voids = append(detail.Voids, void)
			detail.VoidedCents += void.VoidedCents
		}
	}
	if register.FloatCents != nil {
		detail.ExpectedCents += *register.FloatCents
	}
	if register.CountedCents != nil {
		detail.DifferenceCents = new(*register.CountedCents - detail.ExpectedCents)
	}
	return detail
}
