package portal

import (
	"cmp"
	"strconv"

	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/money"
)

// term is one of a bazaar's dates, fees or rules.
type term struct{ Label, Value string }

// listTerms returns the terms of a vendor. The zero vendor has the bazaar's general ones.
func (p *Page) listTerms(vendor dbgen.Vendor) (terms []term) {
	bazaar := p.Bazaar
	addTerm := func(name, value string) { terms = append(terms, term{p.T("terms." + name), value}) }

	addTerm("deadline", p.FormatLocalTime(catalog.GetItemEntryDeadline(bazaar)))
	commissionPct := money.ConvertBasisPointsToPct(*cmp.Or(vendor.CommissionBasisPoints, &bazaar.CommissionBasisPoints))
	addTerm("commission", p.T("terms.percentage", "Percent", p.formatNumber(commissionPct)))
	if bazaar.LabelFeeCents > 0 {
		addTerm("labelFee", p.FormatAmount(bazaar.LabelFeeCents))
	}
	if bazaar.ParticipationFeeCents > 0 {
		status := cmp.Or(vendor.ParticipationFeeStatus, dbgen.ParticipationFeeStatusDue)
		addTerm("participationFee", p.T("terms.feeStatus."+string(status), "Amount", p.FormatAmount(bazaar.ParticipationFeeCents)))
	}
	if bazaar.PayoutRoundingCents > 0 {
		addTerm("rounding", p.FormatAmount(bazaar.PayoutRoundingCents))
	}
	addTerm("priceStep", p.FormatAmount(bazaar.PriceStepCents))
	if bazaar.MaxItemsPerVendor != nil {
		addTerm("maxItems", strconv.Itoa(*bazaar.MaxItemsPerVendor))
	}
	return terms
}
