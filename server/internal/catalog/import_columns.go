package catalog

import (
	"slices"

	"tagtill/server/internal/spreadsheet"
)

// The parts of English and German column titles, as spreadsheet.Column normalizes them.
const (
	numberTitle   = `(number|num|no|nr|nummer)`
	vendorTitle   = `(vendors?|sellers?|consignors?|verkae?ufer(s|in|innen)?|anbieter(in)?|teilnehmer(in)?|kunden?)`
	itemTitle     = `(items?|article|product|artikel|waren?|produkt)`
	priceTitle    = `(price|preis)(in)?(eur|euro|chf|fr|gbp|usd)?`
	sizeTitle     = `(size|groe?sse)`
	vendorNoTitle = `(` + vendorTitle + `|vk|verk|listen)(` + numberTitle + `|id)|` + numberTitle + `(of|des)?` + vendorTitle
)

var vendorColumns = []spreadsheet.Column{
	{Name: "firstName", TitlePatterns: spreadsheet.CompileTitlePatterns(`(first|given|fore|vor)name`)},
	{Name: "name", IsRequired: true, TitlePatterns: spreadsheet.CompileTitlePatterns(
		`(last|family|sur|nach|familien)name`,
		`(`+vendorTitle+`|full|vollstandiger|vorundnach|vorname(und)?(nach)?)?name|(nach)?name(und)?vorname|name(of|des)?`+vendorTitle,
		vendorTitle,
	)},
	{Name: "number", TitlePatterns: spreadsheet.CompileTitlePatterns(vendorNoTitle, numberTitle, vendorTitle)},
	{Name: "phone", TitlePatterns: spreadsheet.CompileTitlePatterns(
		`(phone|telephone|telefon|tel|ruf)`+numberTitle+`?`,
		`(mobile?|cell|handy|natel)(phone|telefon)?`+numberTitle+`?`,
	)},
	{Name: "email", TitlePatterns: spreadsheet.CompileTitlePatterns(`e?mail(address|adresse)?`)},
	{Name: "payoutNote", TitlePatterns: spreadsheet.CompileTitlePatterns(
		`payoutnotes?|auszahlungs(hinweis|notiz|vermerk)|(hinweis|notiz)zurauszahlung`,
	)},
	{Name: "iban", TitlePatterns: spreadsheet.CompileTitlePatterns(`iban` + numberTitle + `?`)},
}

var itemVendorColumn = spreadsheet.Column{
	Name: "vendorNumber", TitlePatterns: spreadsheet.CompileTitlePatterns(vendorNoTitle, vendorTitle),
}

var itemFieldColumns = []spreadsheet.Column{
	{Name: "description", IsRequired: true, TitlePatterns: spreadsheet.CompileTitlePatterns(
		itemTitle+`?(description|desc|bezeichnung)`,
		itemTitle+`?beschreibung`,
		itemTitle+`(name)?|gegenstand|title|titel`,
		`(kurz|short|genaue|artikel)?(description|bezeichnung|beschreibung).{0,20}`,
		`name`,
	)},
	{Name: "priceCents", IsRequired: true, TitlePatterns: spreadsheet.CompileTitlePatterns(
		`(asking|selling|sales?|verkaufs|vk)`+priceTitle,
		itemTitle+`?`+priceTitle,
		`(unit|einzel|stue?ck|wunsch)`+priceTitle+`|vk|eur|euro|chf`,
		`betrag`,
	)},
	{Name: "size", TitlePatterns: spreadsheet.CompileTitlePatterns(
		sizeTitle+`|gr`,
		`(item|clothing|shoe|frame|kleider|konfektions|schuh|rahmen)`+sizeTitle+`|`+sizeTitle+`.{0,12}`,
	)},
	{Name: "itemNo", TitlePatterns: spreadsheet.CompileTitlePatterns(
		`(`+itemTitle+`|art|tag|label|etikett(en)?)`+numberTitle,
		`(lfde?|laufende|pos|positions)?`+numberTitle+`|pos|position`,
		itemTitle+`?code`,
	)},
}

func buildItemColumns(isVendorRequired bool) []spreadsheet.Column {
	vendorColumn := itemVendorColumn
	vendorColumn.IsRequired = isVendorRequired
	return append(slices.Clone(itemFieldColumns), vendorColumn)
}
