package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

var textsToEscape = []string{
	"=1+1", "'=1+1", "+49 30 5550107", "-", "@home", "007", "6/9", `26" bike`, `"Lego" set`, "a;b,c|d", "Total", "Łódź 🧸",
}

func (f fixture) getExport(name string) string {
	return string(f.Get(f.buildPath("exports", name)).RequireStatus(http.StatusOK).Body)
}

func TestExportsGiveSameRecordsInAnotherBazaar(t *testing.T) {
	for _, locale := range []string{"en-US", "de-DE", "de-CH"} {
		t.Run(locale, func(t *testing.T) {
			source := newFixture(t, JSON{"locale": locale})
			source.updateVendor(JSON{"email": "vera@example.org", "iban": "DE89370400440532013000", "payoutNote": "Two\nlines"})
			source.deleteItem(source.CreateItem(source.vendor, nil))
			for _, text := range textsToEscape {
				source.CreateVendor(source.bazaar.ID, JSON{"name": text, "phone": text, "payoutNote": text})
				source.CreateItem(source.vendor, JSON{"description": text, "size": text, "priceCents": 120_000})
			}
			target := fixture{Client: source.Client, bazaar: source.CreateBazaar(nil)}

			target.importFile("vendors", source.getExport("vendors"), "")
			target.importFile("items", source.getExport("items"), "")

			assert.Equal(t, source.describeVendors(), target.describeVendors())
			assert.Equal(t, source.describeItems(), target.describeItems())
		})
	}
}

func TestPreSortedBazaarExportsItemsInCodeOrder(t *testing.T) {
	f := newFixture(t, JSON{"preSorted": true, "locale": "de-DE"})
	f.createMixedItems()

	expected := "\ufeffVerkäufernummer;Artikelnummer;Code;Beschreibung;Größe;Preis;Status;Abholung\r\n" +
		"7;1;\"\t0007001\";Jacke;98;4,50;Erfasst;\r\n" +
		"7;2;\"\t0007002\";Pullover, 100% Wolle;;4,50;Erfasst;\r\n" +
		"42;1;\"\t0042001\";Regenjacke grün;104;4,50;Erfasst;\r\n" +
		"42;2;\"\t0042002\";MÜTZE;;4,50;Zurückgezogen;\r\n" +
		"42;3;\"\t0042003\";Hose;104;4,50;Erfasst;\r\n"
	assert.Equal(t, expected, f.getExport("items"))
}

func TestImportRecognizesEveryColumnOfTemplates(t *testing.T) {
	for locale, row := range map[string]string{"en-US": "42,1,1", "de-DE": "42;1;1"} {
		t.Run(locale, func(t *testing.T) {
			f := newFixture(t, JSON{"locale": locale})

			assert.Empty(t, f.importFile("vendors", f.getExport("vendors-template")+row, "dryRun=true").IgnoredColumns)
			assert.Empty(t, f.importFile("items", f.getExport("items-template")+row, "dryRun=true").IgnoredColumns)
		})
	}
}
