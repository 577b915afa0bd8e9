package portal

import (
	"errors"
	"math"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/i18n"
	"tagtill/server/internal/money"
)

// inputNamesByField maps the fields that use cases report to the inputs of the forms.
var inputNamesByField = map[string]string{
	"description": "description",
	"size":        "size",
	"priceCents":  "price",
	"name":        "name",
	"email":       "email",
	"phone":       "phone",
	"startIndex":  "startPosition",
	"offsetXMm":   "offsetX",
	"offsetYMm":   "offsetY",
	"rows":        "rows",
}

func (p *Page) setError(appError *apperror.Error) {
	p.status = appError.Status
	p.errorsByField = map[string]string{}
	for _, fieldError := range appError.Fields {
		if name, isInput := inputNamesByField[fieldError.Field]; isInput && appError.Code == apperror.CodeValidationFailed {
			code := string(fieldError.Code)
			p.errorsByField[name] = p.translateFirstMessage(p.buildRuleValues(), "fieldError."+name+"_"+code, "fieldError."+code)
		}
	}
	if len(p.errorsByField) == 0 {
		p.FormError = p.DescribeError(appError)
	}
}

// DescribeError returns the message for a refusal.
func (p *Page) DescribeError(err error) string {
	values := p.buildRuleValues()
	if appError, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		values["Minutes"] = max(1, math.Ceil(appError.RetryAfter.Minutes()))
		for _, fieldError := range appError.Fields {
			values["Column"] = p.translateFirstMessage(nil, "import.column."+fieldError.Field+"Title")
		}
	}
	return p.translateFirstMessage(values, "error."+string(apperror.GetCode(err)))
}

// buildRuleValues returns the placeholders with which messages name the bazaar's rules.
func (p *Page) buildRuleValues() i18n.Values {
	if p.HomePath == "" {
		return i18n.Values{}
	}
	stepCents := p.Bazaar.PriceStepCents
	return i18n.Values{
		"Step":     p.FormatAmount(stepCents),
		"MaxPrice": p.FormatAmount(money.MaxPriceCents / stepCents * stepCents),
		"MaxItems": p.Bazaar.MaxItemsPerVendor,
		"Example":  p.formatPriceInput(max(stepCents, 450/stepCents*stepCents)),
	}
}

// translateFirstMessage renders the first of names that has a message, or else a general error.
func (p *Page) translateFirstMessage(values i18n.Values, names ...string) string {
	for _, name := range names {
		if p.HasMessage("portal." + name) {
			return p.Translate("portal."+name, values)
		}
	}
	return p.T("error.general")
}
