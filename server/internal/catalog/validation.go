package catalog

import (
	"cmp"
	"errors"
	"strings"
	"unicode/utf8"

	"github.com/almerlucke/go-iban/iban"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/input"
	"tagtill/server/internal/money"
)

// The lengths of texts in characters. The OpenAPI file states the same.
const (
	MaxDescriptionLength = 60
	MaxSizeLength        = 20
	MaxNameLength        = 100
	MaxPhoneLength       = 40
	maxEmailLength       = 254
	maxPayoutNoteLength  = 500
)

// ItemFields are the values that a user enters for an item.
type ItemFields struct {
	Description string
	Size        string
	PriceCents  int
}

// VendorFields are the values that a user enters for a vendor. Only Name is required.
type VendorFields struct {
	Name       string
	Phone      string
	Email      string
	PayoutNote string
	IBAN       string
}

// normalize normalizes every field, and returns the error of the first invalid one.
func (f *ItemFields) normalize(priceStepCents int) error {
	f.Description = input.NormalizeLine(f.Description)
	f.Size = input.NormalizeLine(f.Size)
	return cmp.Or(
		checkRequired("description", f.Description),
		checkLength("description", f.Description, MaxDescriptionLength),
		checkLength("size", f.Size, MaxSizeLength),
		checkPrice(f.PriceCents, priceStepCents),
	)
}

// Normalize normalizes every field, and returns the error of the first invalid one.
func (f *VendorFields) Normalize() error {
	f.Name = input.NormalizeLine(f.Name)
	return cmp.Or(checkRequired("name", f.Name), checkLength("name", f.Name, MaxNameLength), f.normalizeContact())
}

func (f *VendorFields) normalizeContact() error {
	f.Phone = input.NormalizeLine(f.Phone)
	f.PayoutNote = normalizeLines(f.PayoutNote)
	var emailErr, ibanErr error
	if f.Email = input.NormalizeLine(f.Email); f.Email != "" {
		f.Email, emailErr = input.RequireEmail("email", f.Email)
	}
	if f.IBAN = input.NormalizeLine(f.IBAN); f.IBAN != "" {
		f.IBAN, ibanErr = parseIBAN(f.IBAN)
	}
	return cmp.Or(
		checkLength("phone", f.Phone, MaxPhoneLength),
		emailErr,
		checkLength("email", f.Email, maxEmailLength),
		checkLength("payoutNote", f.PayoutNote, maxPayoutNoteLength),
		ibanErr,
	)
}

func normalizeLines(text string) string {
	lines := strings.Split(text, "\n")
	for index, line := range lines {
		lines[index] = input.NormalizeLine(line)
	}
	return strings.TrimSpace(strings.Join(lines, "\n"))
}

// parseIBAN returns the electronic format. Its error omits the value, which is a bank detail.
func parseIBAN(text string) (string, error) {
	parsed, err := iban.NewIBAN(text)
	if err != nil {
		return "", apperror.Invalid("iban", apperror.FieldInvalid, "iban must have a valid length and check digits")
	}
	return parsed.Code, nil
}

func checkRequired(field, value string) error {
	_, err := input.RequireText(field, value)
	return err
}

func checkLength(field, value string, maxLength int) error {
	if length := utf8.RuneCountInString(value); length > maxLength {
		return apperror.Invalid(field, apperror.FieldTooLong,
			"%s must have at most %d characters, received %d", field, maxLength, length)
	}
	return nil
}

func checkPrice(priceCents, stepCents int) error {
	switch err := money.ValidatePrice(priceCents, stepCents); {
	case errors.Is(err, money.ErrPriceStep):
		return apperror.Invalid("priceCents", apperror.FieldInvalidStep,
			"priceCents must be a multiple of %d, received %d", stepCents, priceCents)
	case err != nil:
		return apperror.Invalid("priceCents", apperror.FieldOutOfRange,
			"priceCents must be between %d and %d, received %d", money.MinPriceCents, money.MaxPriceCents, priceCents)
	default:
		return nil
	}
}
