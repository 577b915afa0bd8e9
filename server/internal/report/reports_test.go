package report_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

type fixture struct {
	t         *testing.T
	organizer *apitest.Client
	bazaarID  uuid.UUID
}

func newFixture(t *testing.T, settings apitest.JSON) fixture {
	t.Parallel()
	organizer := apitest.NewServer(t).CreateUser("Olga")
	return fixture{t: t, organizer: organizer, bazaarID: organizer.OpenBazaar(organizer.CreateBazaar(settings).ID).ID}
}

func (f fixture) parseTime(value string) time.Time {
	parsed, err := time.Parse(time.RFC3339, value)
	require.NoError(f.t, err)
	return parsed.UTC()
}

func (f fixture) uploadSale(cashier *apitest.Client, createdAt time.Time, lines ...api.SaleLineCreate) api.Sale {
	sale := cashier.NewRegister(f.bazaarID).BuildSale(lines...)
	sale.CreatedAt = createdAt
	return apitest.Decode[api.Sale](cashier.Post("/sales", sale), http.StatusCreated)
}

func (f fixture) uploadManualSales(creationTimes ...string) {
	for _, createdAt := range creationTimes {
		f.uploadSale(f.organizer, f.parseTime(createdAt), apitest.BuildManualLine(1, 100))
	}
}

func (f fixture) getReports(query string) api.Reports {
	return apitest.Decode[api.Reports](f.organizer.Get(apitest.BuildPath(f.bazaarID, "reports?"+query)), http.StatusOK)
}

func (f fixture) getSummary() api.Summary {
	return apitest.Decode[api.Summary](f.organizer.Get(apitest.BuildPath(f.bazaarID, "summary")), http.StatusOK)
}

type twoDayFixture struct {
	fixture
	cashier *apitest.Client
	vendors []api.Vendor
}

// newTwoDayFixture has two sales on March 6 and one on March 7. It also has a voided sale, a withdrawn
// item, a deleted item and a deleted vendor, none of which counts.
func newTwoDayFixture(t *testing.T) twoDayFixture {
	f := twoDayFixture{fixture: newFixture(t, apitest.JSON{"timeZone": "Europe/Berlin", "locale": "de-DE"})}
	f.cashier = f.organizer.AddMember(f.bazaarID, api.RoleCashier)
	for _, name := range []string{"Anna", "=1+1", "Carl", "Deleted"} {
		f.vendors = append(f.vendors, f.organizer.CreateVendor(f.bazaarID, apitest.JSON{"name": name}))
	}
	items := f.organizer.CreateItems(f.vendors[1], 5)
	f.organizer.Post(apitest.BuildPath(f.bazaarID, "items", items[3].ID, "withdraw"), nil).RequireStatus(http.StatusOK)
	f.organizer.Delete(apitest.BuildPath(f.bazaarID, "items", items[4].ID)).RequireStatus(http.StatusNoContent)
	f.organizer.Delete(apitest.BuildPath(f.bazaarID, "vendors", f.vendors[3].ID)).RequireStatus(http.StatusNoContent)

	f.uploadSale(f.cashier, f.parseTime("2021-03-06T10:05:00+01:00"), apitest.BuildItemLine(items[0]), apitest.BuildManualLine(1, 300))
	f.uploadSale(f.cashier, f.parseTime("2021-03-06T10:59:59+01:00"), apitest.BuildManualLine(2, 200))
	f.uploadSale(f.organizer, f.parseTime("2021-03-07T00:00:00+01:00"), apitest.BuildItemLine(items[1]))
	f.organizer.VoidSale(f.uploadSale(f.cashier, f.parseTime("2021-03-06T12:00:00+01:00"), apitest.BuildItemLine(items[2])).ID)
	return f
}

func (f twoDayFixture) buildVendorSales(index, soldCount, revenueCents int) api.VendorSales {
	vendor := f.vendors[index]
	return api.VendorSales{VendorID: vendor.ID, VendorNumber: vendor.Number, VendorName: vendor.Name, SoldCount: soldCount, RevenueCents: revenueCents}
}

func (f twoDayFixture) listSaleDates() []api.Date {
	return []api.Date{{Time: f.parseTime("2021-03-06T00:00:00Z")}, {Time: f.parseTime("2021-03-07T00:00:00Z")}}
}

func TestReportsCountCompletedSales(t *testing.T) {
	f := newTwoDayFixture(t)

	expected := api.Reports{
		SaleDates: f.listSaleDates(), SaleCount: 3, LineCount: 4, RevenueCents: 1400, AverageBasketCents: 467,
		ItemCount: 3, SoldItemCount: 2, SellThroughPct: 66.67,
		RevenueByHour: []api.HourlyRevenue{
			{StartsAt: f.parseTime("2021-03-06T10:00:00+01:00"), SaleCount: 2, RevenueCents: 950},
			{StartsAt: f.parseTime("2021-03-07T00:00:00+01:00"), SaleCount: 1, RevenueCents: 450},
		},
		ItemsSoldByVendor: []api.VendorSales{f.buildVendorSales(1, 3, 1100), f.buildVendorSales(0, 1, 300), f.buildVendorSales(2, 0, 0)},
		RevenueByCashier: []api.CashierRevenue{
			{CashierID: f.cashier.User.ID, DisplayName: "cashier", SaleCount: 2, RevenueCents: 950},
			{CashierID: f.organizer.User.ID, DisplayName: "Olga", SaleCount: 1, RevenueCents: 450},
		},
	}
	assert.Equal(t, expected, f.getReports(""))
}

func TestDateSelectsADayInTheBazaarsTimeZone(t *testing.T) {
	f := newTwoDayFixture(t)

	expected := api.Reports{
		SaleDates: f.listSaleDates(), SaleCount: 1, LineCount: 1, RevenueCents: 450, AverageBasketCents: 450,
		ItemCount: 3, SoldItemCount: 1, SellThroughPct: 33.33,
		RevenueByHour:     []api.HourlyRevenue{{StartsAt: f.parseTime("2021-03-07T00:00:00+01:00"), SaleCount: 1, RevenueCents: 450}},
		ItemsSoldByVendor: []api.VendorSales{f.buildVendorSales(1, 1, 450), f.buildVendorSales(0, 0, 0), f.buildVendorSales(2, 0, 0)},
		RevenueByCashier:  []api.CashierRevenue{{CashierID: f.organizer.User.ID, DisplayName: "Olga", SaleCount: 1, RevenueCents: 450}},
	}
	assert.Equal(t, expected, f.getReports("date=2021-03-07"))
}

func TestEmptyBazaarHasEmptyReports(t *testing.T) {
	f := newFixture(t, nil)

	expected := api.Reports{
		SaleDates: []api.Date{}, RevenueByHour: []api.HourlyRevenue{}, ItemsSoldByVendor: []api.VendorSales{}, RevenueByCashier: []api.CashierRevenue{},
	}
	assert.Equal(t, expected, f.getReports(""))
}

func TestHoursFollowATimeZoneWithAFractionalOffset(t *testing.T) {
	f := newFixture(t, apitest.JSON{"timeZone": "Asia/Kathmandu"})

	f.uploadManualSales("2021-03-06T10:00:00+05:45", "2021-03-06T10:59:00+05:45", "2021-03-06T11:00:00+05:45")

	expected := []api.HourlyRevenue{
		{StartsAt: f.parseTime("2021-03-06T10:00:00+05:45"), SaleCount: 2, RevenueCents: 200},
		{StartsAt: f.parseTime("2021-03-06T11:00:00+05:45"), SaleCount: 1, RevenueCents: 100},
	}
	assert.Equal(t, expected, f.getReports("").RevenueByHour)
}

func TestHourThatRepeatsWhenDaylightSavingTimeEndsIsListedTwice(t *testing.T) {
	f := newFixture(t, apitest.JSON{"timeZone": "Europe/Berlin"})

	f.uploadManualSales("2021-10-31T02:30:00+02:00", "2021-10-31T02:30:00+01:00")

	expected := []api.HourlyRevenue{
		{StartsAt: f.parseTime("2021-10-31T02:00:00+02:00"), SaleCount: 1, RevenueCents: 100},
		{StartsAt: f.parseTime("2021-10-31T02:00:00+01:00"), SaleCount: 1, RevenueCents: 100},
	}
	assert.Equal(t, expected, f.getReports("date=2021-10-31").RevenueByHour)
}

func TestEachReportIsExportedInTheBazaarsLocale(t *testing.T) {
	f := newTwoDayFixture(t)

	for name, expected := range map[string]string{
		"revenue-by-hour":                 "Stunde;Verkäufe;Umsatz\r\n2021-03-06 10:00:00;2;9,50\r\n2021-03-07 00:00:00;1;4,50\r\n",
		"revenue-by-hour?date=2021-03-07": "Stunde;Verkäufe;Umsatz\r\n2021-03-07 00:00:00;1;4,50\r\n",
		"items-sold-by-vendor":            "Verkäufernummer;Name;Verkaufte Artikel;Umsatz\r\n2;'=1+1;3;11,00\r\n1;Anna;1;3,00\r\n3;Carl;0;0,00\r\n",
		"sell-through":                    "Angebotene Artikel;Verkaufte Artikel;Verkaufsquote %\r\n3;2;66,67\r\n",
		"revenue-by-cashier":              "Kassiert von;Verkäufe;Umsatz\r\ncashier;2;9,50\r\nOlga;1;4,50\r\n",
		"average-basket":                  "Verkäufe;Verkaufte Artikel;Umsatz;Durchschnittlicher Einkauf\r\n3;4;14,00;4,67\r\n",
	} {
		actual := f.organizer.Get(apitest.BuildPath(f.bazaarID, "exports", name)).RequireStatus(http.StatusOK).Body

		assert.Equal(t, "\ufeff"+expected, string(actual), name)
	}
}

func TestSummaryCountsTheBazaarsRecords(t *testing.T) {
	f := newTwoDayFixture(t)
	f.organizer.CreateItem(f.vendors[0], nil)
	f.organizer.InviteMember(f.bazaarID, "dora@example.org", api.RoleHelper)

	expected := api.Summary{
		VendorCount: 3, ItemCount: 4, SoldCount: 2, UnlabeledCount: 1, MemberCount: 3,
		TotalRevenueCents: 1400, TodayRevenueByHour: []api.HourlyRevenue{},
	}
	assert.Equal(t, expected, f.getSummary())
}

func TestSummaryCountsConflicts(t *testing.T) {
	f := newFixture(t, nil)
	item := f.organizer.CreateItem(f.organizer.CreateVendor(f.bazaarID, nil), nil)
	register := f.organizer.NewRegister(f.bazaarID)
	register.UploadSale(apitest.BuildItemLine(item))

	register.UploadConflict(api.ConflictReasonItemAlreadySold, apitest.BuildItemLine(item))

	assert.Equal(t, 1, f.getSummary().ConflictCount)
}

func TestTodayStartsAtMidnightInTheBazaarsTimeZone(t *testing.T) {
	// It is about noon in this zone, so the day does not change during the test.
	location, err := time.LoadLocation(fmt.Sprintf("Etc/GMT%+d", time.Now().UTC().Hour()-12))
	require.NoError(t, err)
	f := newFixture(t, apitest.JSON{"timeZone": location.String()})
	year, month, day := time.Now().In(location).Date()
	midnight := time.Date(year, month, day, 0, 0, 0, 0, location).UTC()

	f.uploadSale(f.organizer, midnight.Add(-time.Second), apitest.BuildManualLine(1, 100))
	f.uploadSale(f.organizer, midnight, apitest.BuildManualLine(1, 200))

	actual := f.getSummary()
	assert.Equal(t, 200, actual.TodayRevenueCents)
	assert.Equal(t, []api.HourlyRevenue{{StartsAt: midnight, SaleCount: 1, RevenueCents: 200}}, actual.TodayRevenueByHour)
}
