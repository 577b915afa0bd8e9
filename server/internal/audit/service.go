package audit

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// Service reads the audit log.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// Event is one entry of the log.
type Event struct {
	ID        uuid.UUID
	Sequence  int
	Action    Action
	Details   Details
	CreatedAt time.Time
	// ActorName is empty for a background job or a deleted account.
	ActorName string
	// MemberName names the member of Details.MembershipID, unless their account is deleted.
	MemberName string
}

// ListEvents lists a bazaar's events, newest first. The sort key is Event.Sequence.
func (s *Service) ListEvents(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, page database.PageRequest[int],
) (database.Page[Event, int], error) {
	if _, err := s.db.Authorize(ctx, actor, bazaarID, authz.ViewAuditLog); err != nil {
		return database.Page[Event, int]{}, err
	}
	rows, err := s.db.ListAuditEvents(ctx, dbgen.ListAuditEventsParams{BazaarID: bazaarID, BeforeSequence: page.After, RowLimit: page.RowLimit()})
	if err != nil {
		return database.Page[Event, int]{}, err
	}
	events := make([]Event, len(rows))
	for index, row := range rows {
		events[index] = Event{
			ID:         row.AuditEvent.ID,
			Sequence:   row.AuditEvent.Sequence,
			Action:     Action(row.AuditEvent.Action),
			CreatedAt:  row.AuditEvent.CreatedAt,
			ActorName:  row.ActorName,
			MemberName: row.MemberName,
		}
		if err := json.Unmarshal(row.AuditEvent.Details, &events[index].Details); err != nil {
			return database.Page[Event, int]{}, fmt.Errorf("decode details of audit event %s: %w", row.AuditEvent.ID, err)
		}
	}
	return database.NewPage(page, events, func(event Event) int { return event.Sequence }), nil
}
