package settlement

import (
	"strings"

	"tagtill/server/internal/money"
)

// EPC069-12 limits these fields in characters. Applying the limits to bytes also keeps the payload
// within its 331 bytes.
const (
	maxEPCNameBytes       = 70
	maxEPCRemittanceBytes = 140
)

// buildEPCPayload returns the text of an EPC QR code in version 002, which needs no BIC.
func buildEPCPayload(beneficiaryName, iban string, amountCents int, remittance string) string {
	return strings.Join([]string{
		"BCD",
		"002",
		"1", // Character set: UTF-8.
		"SCT",
		"", // BIC.
		formatEPCField(beneficiaryName, maxEPCNameBytes),
		iban,
		"EUR" + money.FormatDecimal(amountCents, "."),
		"", // Purpose code.
		"", // Structured reference.
		formatEPCField(remittance, maxEPCRemittanceBytes),
	}, "\n")
}

// formatEPCField removes line breaks, which separate fields, and truncates text to maxBytes bytes.
func formatEPCField(text string, maxBytes int) string {
	line := strings.Join(strings.Fields(text), " ")
	return strings.ToValidUTF8(line[:min(len(line), maxBytes)], "")
}
