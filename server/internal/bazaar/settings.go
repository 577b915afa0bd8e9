package bazaar

import (
	"context"
	"regexp"
	"strconv"
	"strings"
	"time"

	"golang.org/x/text/language"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/audit"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/input"
	"tagtill/server/internal/money"
)

// timeZonePattern excludes the host's other zone files, such as "posixrules". Go would load them,
// but Intl on a phone throws for them.
var timeZonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[\w+-]+)*$`)

// SettingsPatch overwrites some settings of a bazaar. A change to a column that is not a setting,
// such as Status, is ignored.
type SettingsPatch func(bazaar *dbgen.Bazaar)

func saveSettings(ctx context.Context, tx *database.Tx, bazaar dbgen.Bazaar) (dbgen.Bazaar, error) {
	name, err := input.RequireLine("name", bazaar.Name)
	if err != nil {
		return dbgen.Bazaar{}, err
	}
	locale, err := language.Parse(bazaar.Locale)
	if base, _, _ := locale.Raw(); err != nil || base == (language.Base{}) {
		return dbgen.Bazaar{}, apperror.Invalid("locale", apperror.FieldInvalid, "locale must be a BCP 47 tag with a language, received %q", bazaar.Locale)
	}
	if err := validateSettings(bazaar); err != nil {
		return dbgen.Bazaar{}, err
	}
	return tx.UpdateBazaarSettings(ctx, dbgen.UpdateBazaarSettingsParams{
		ID:                    bazaar.ID,
		Name:                  name,
		Type:                  bazaar.Type,
		StartsAt:              bazaar.StartsAt,
		EndsAt:                bazaar.EndsAt,
		TimeZone:              bazaar.TimeZone,
		Locale:                locale.String(),
		Currency:              bazaar.Currency,
		CommissionBasisPoints: bazaar.CommissionBasisPoints,
		LabelFeeCents:         bazaar.LabelFeeCents,
		ParticipationFeeCents: bazaar.ParticipationFeeCents,
		PayoutRoundingCents:   bazaar.PayoutRoundingCents,
		UseLabels:             bazaar.UseLabels,
		ScanMode:              bazaar.ScanMode,
		SettlementMode:        bazaar.SettlementMode,
		PreSorted:             bazaar.PreSorted,
		AllowPriceOverride:    bazaar.AllowPriceOverride,
		PriceStepCents:        bazaar.PriceStepCents,
		MaxItemsPerVendor:     bazaar.MaxItemsPerVendor,
		UseVendorPortal:       bazaar.UseVendorPortal,
		AllowVendorSignUp:     bazaar.AllowVendorSignUp,
		MaxVendorCount:        bazaar.MaxVendorCount,
		ItemEntryEndsAt:       bazaar.ItemEntryEndsAt,
		VendorNotes:           strings.TrimSpace(bazaar.VendorNotes),
	})
}

// validateSettings checks the rules that the OpenAPI file cannot express.
func validateSettings(bazaar dbgen.Bazaar) error {
	if !bazaar.EndsAt.After(bazaar.StartsAt) {
		return apperror.Invalid("endsAt", apperror.FieldOutOfRange, "endsAt must be after startsAt %s, received %s",
			bazaar.StartsAt.Format(time.RFC3339), bazaar.EndsAt.Format(time.RFC3339))
	}
	if _, err := time.LoadLocation(bazaar.TimeZone); err != nil || !timeZonePattern.MatchString(bazaar.TimeZone) || bazaar.TimeZone == "Local" {
		return apperror.Invalid("timeZone", apperror.FieldInvalid, "timeZone must be an IANA name, received %q", bazaar.TimeZone)
	}
	if !money.IsSupportedCurrency(bazaar.Currency) {
		return apperror.Invalid("currency", apperror.FieldInvalid, "currency must be an ISO 4217 code with two decimals, received %q", bazaar.Currency)
	}
	return nil
}

type fee struct{ field, value string }

func listFees(bazaar dbgen.Bazaar) []fee {
	return []fee{
		{"commissionPct", money.FormatPct(bazaar.CommissionBasisPoints)},
		{"labelFeeCents", strconv.Itoa(bazaar.LabelFeeCents)},
		{"participationFeeCents", strconv.Itoa(bazaar.ParticipationFeeCents)},
		{"payoutRoundingCents", strconv.Itoa(bazaar.PayoutRoundingCents)},
	}
}

// recordFeeChanges logs each fee that patched changes, and refuses it in a settled bazaar.
func recordFeeChanges(ctx context.Context, tx *database.BazaarTx, patched dbgen.Bazaar) error {
	previousFees := listFees(tx.Bazaar)
	for index, newFee := range listFees(patched) {
		previousFee := previousFees[index]
		if newFee == previousFee {
			continue
		}
		if tx.Bazaar.Status == dbgen.BazaarStatusSettled {
			return apperror.Conflict(apperror.CodeBazaarSettled, "%s cannot change in a settled bazaar", newFee.field)
		}
		details := audit.Details{Field: &newFee.field, PreviousValue: &previousFee.value, NewValue: &newFee.value}
		if err := audit.RecordEvent(ctx, tx, audit.FeeChanged, details); err != nil {
			return err
		}
	}
	return nil
}
