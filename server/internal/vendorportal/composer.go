package vendorportal

import (
	"time"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/i18n"
	"tagtill/server/internal/mail"
	"tagtill/server/internal/money"
)

// composer writes the mail to a bazaar's vendors, in the bazaar's language.
type composer struct {
	service    *Service
	bazaar     dbgen.Bazaar
	translator i18n.Translator
	formatter  money.Formatter
	location   *time.Location
}

func (s *Service) newComposer(bazaar dbgen.Bazaar) (composer, error) {
	location, err := time.LoadLocation(bazaar.TimeZone)
	return composer{
		service:    s,
		bazaar:     bazaar,
		translator: i18n.NewTranslator(bazaar.Locale),
		formatter:  money.NewFormatter(bazaar.Locale, bazaar.Currency),
		location:   location,
	}, err
}

// composeConfirmationMail quotes nothing from the form, which anyone can send to any address.
func (c composer) composeConfirmationMail(email, token string) mail.Message {
	return c.composeMail("confirmation", email, i18n.Values{"Link": c.service.buildURL(ConfirmationPath, token)})
}

func (c composer) composeLinkMail(vendor dbgen.Vendor) mail.Message {
	values := c.buildVendorValues(vendor)
	values["Purpose"] = c.translator.Translate("vendorMail.link.followPurpose", nil)
	if catalog.CheckItemEntry(c.bazaar, authz.NewVendorActor(c.bazaar.ID, vendor.ID)) == nil {
		deadline := c.translator.FormatDateTime(catalog.GetItemEntryDeadline(c.bazaar).In(c.location))
		values["Purpose"] = c.translator.Translate("vendorMail.link.entryPurpose", i18n.Values{"Deadline": deadline})
	}
	return c.composeMail("link", vendor.Email, values)
}

func (c composer) composeResultMail(vendor dbgen.Vendor, payoutCents int) mail.Message {
	values := c.buildVendorValues(vendor)
	values["Payout"] = c.formatter.FormatAmount(payoutCents)
	return c.composeMail("result", vendor.Email, values)
}

func (c composer) buildVendorValues(vendor dbgen.Vendor) i18n.Values {
	return i18n.Values{"Name": vendor.Name, "Number": vendor.Number, "Link": c.service.buildVendorURL(vendor)}
}

func (c composer) composeMail(name, recipient string, values i18n.Values) mail.Message {
	values["BazaarName"] = c.bazaar.Name
	return mail.Message{
		Recipient: recipient,
		Subject:   c.translator.Translate("vendorMail."+name+".subject", values),
		Body:      c.translator.Translate("vendorMail."+name+".body", values),
	}
}
