// Package audit records and lists the actions that an organizer may have to account for.
package audit

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// Details holds the values that apply to an action. It is stored as JSON, so renaming a key takes
// a migration.
type Details struct {
	VendorNumber *int       `json:"vendorNumber,omitempty"`
	DeviceName   *string    `json:"deviceName,omitempty"`
	SaleID       *uuid.UUID `json:"saleId,omitempty"`
	AmountCents  *int       `json:"amountCents,omitempty"`
	// MembershipID is stored instead of a name, so that the log keeps no name of a deleted account.
	MembershipID *uuid.UUID `json:"membershipId,omitempty"`
	// Field is the API name of a changed fee. Its values are spelled as in JSON, without quotes.
	Field         *string `json:"field,omitempty"`
	PreviousValue *string `json:"previousValue,omitempty"`
	NewValue      *string `json:"newValue,omitempty"`
}

// RecordEvent adds an event to the log of the locked bazaar, in the name of the transaction's actor.
func RecordEvent(ctx context.Context, tx *database.BazaarTx, action Action, details Details) error {
	encodedDetails, err := json.Marshal(details)
	if err != nil {
		return fmt.Errorf("encode details of %s: %w", action, err)
	}
	params := dbgen.InsertAuditEventParams{BazaarID: tx.Bazaar.ID, Action: string(action), Details: encodedDetails}
	if tx.Actor.IsUser() {
		params.UserID = &tx.Actor.UserID
	}
	return tx.InsertAuditEvent(ctx, params)
}
