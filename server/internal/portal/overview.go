package portal

import (
	"slices"
	"strconv"

	"github.com/google/uuid"

	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/money"
	"tagtill/server/internal/vendorportal"
)

type overviewView struct {
	*Page
	Vendor catalog.Vendor
	Terms  []term
	Rows   []itemRow
	// OfferedCents sums the prices of the items that are not withdrawn.
	OfferedCents int
	SoldCount    int
	GrossCents   int
	// Result is that of the current bazaar, or nil until it is settled.
	Result         *resultView
	EarlierResults []resultView
	// EntryRefusal and ChangeRefusal say why items cannot be added, and why not changed.
	EntryRefusal  error
	ChangeRefusal error
	// Notice reports the previous request. AddedItem is set instead if that added an item.
	Notice    string
	AddedItem *catalog.Item
}

// itemRow is an item, or a sale line without one. PriceCents is the paid price once it is sold.
type itemRow struct {
	dbgen.Item
	StatusName string
}

type resultView struct {
	vendorportal.Result
	money.Formatter
}

func (h *handler) showOverview(r *request) error {
	actor, bazaar := r.session.Actor, r.session.Bazaar
	vendor, err := h.Catalog.GetVendor(r.Context(), actor, bazaar.ID, actor.VendorID)
	if err != nil {
		return err
	}
	items, err := h.listItems(r)
	if err != nil {
		return err
	}
	soldLines, err := h.VendorPortal.ListSoldLines(r.Context(), r.session)
	if err != nil {
		return err
	}
	results, err := h.VendorPortal.ListResults(r.Context(), r.session)
	if err != nil {
		return err
	}
	view := overviewView{
		Page:          r.page,
		Vendor:        vendor,
		Terms:         r.page.listTerms(vendor.Vendor),
		EntryRefusal:  catalog.CheckItemEntry(bazaar, actor),
		ChangeRefusal: catalog.CheckItemChange(bazaar, actor),
	}
	view.addRows(items, soldLines)
	view.addResults(results)
	view.setNotice(r, items)
	return r.renderPage("overview", view)
}

func (h *handler) listItems(r *request) ([]catalog.Item, error) {
	pageRequest := database.PageRequest[catalog.ItemKey]{Size: catalog.MaxItemNo}
	items, err := h.Catalog.ListItems(r.Context(), r.session.Actor, r.session.Bazaar.ID, catalog.ItemFilter{}, pageRequest)
	return items.Rows, err
}

func (v *overviewView) addRows(items []catalog.Item, soldLines []dbgen.ListCountedLinesRow) {
	var manualRows []itemRow
	paidCentsByItemID := map[uuid.UUID]int{}
	for _, line := range soldLines {
		v.SoldCount++
		v.GrossCents += line.PriceCents
		if line.ItemID != nil {
			paidCentsByItemID[*line.ItemID] = line.PriceCents
		} else {
			item := dbgen.Item{Description: v.T("overview.manualLine"), PriceCents: line.PriceCents}
			manualRows = append(manualRows, itemRow{Item: item, StatusName: string(dbgen.ItemStatusSold)})
		}
	}
	for _, item := range items {
		if item.Status != dbgen.ItemStatusWithdrawn {
			v.OfferedCents += item.PriceCents
		}
		row := itemRow{Item: item.Item, StatusName: v.getUncountedStatusName(item)}
		if paidCents, isCounted := paidCentsByItemID[item.ID]; isCounted {
			row.PriceCents, row.StatusName = paidCents, string(dbgen.ItemStatusSold)
		}
		v.Rows = append(v.Rows, row)
	}
	v.Rows = append(v.Rows, manualRows...)
}

// getUncountedStatusName names the status of an item that is on no counted sale line.
func (v *overviewView) getUncountedStatusName(item catalog.Item) string {
	switch {
	case item.PickupStatus != nil:
		return string(*item.PickupStatus)
	case item.Status == dbgen.ItemStatusWithdrawn:
		return "withdrawn"
	case item.Status == dbgen.ItemStatusSold:
		return "disputed"
	case v.Bazaar.ClosedAt != nil:
		return "unsold"
	case item.Status == dbgen.ItemStatusRegistered && v.Bazaar.UseLabels:
		return "unlabeled"
	case v.Bazaar.Status == dbgen.BazaarStatusOpen:
		return "offered"
	default:
		return string(item.Status)
	}
}

func (v *overviewView) addResults(results []vendorportal.Result) {
	for _, result := range results {
		view := resultView{Result: result, Formatter: money.NewFormatter(result.Bazaar.Locale, result.Bazaar.Currency)}
		if result.Bazaar.ID == v.Bazaar.ID {
			v.Result = &view
		} else {
			v.EarlierResults = append(v.EarlierResults, view)
		}
	}
}

// setNotice reads the query of a redirect. The query selects a message and supplies no text.
func (v *overviewView) setNotice(r *request, items []catalog.Item) {
	query := r.URL.Query()
	if index := slices.IndexFunc(items, func(item catalog.Item) bool { return item.Code == query.Get("added") }); index >= 0 {
		v.AddedItem = &items[index]
	}
	if importedCount, err := strconv.Atoi(query.Get("imported")); err == nil && importedCount >= 0 {
		v.Notice = v.TranslatePlural("portal.notice.imported", importedCount, nil)
	}
	if name := query.Get("notice"); slices.Contains([]string{"confirmed", "saved", "repriced", "deleted"}, name) {
		v.Notice = v.T("notice."+name, "Number", v.Vendor.Number)
	}
}
