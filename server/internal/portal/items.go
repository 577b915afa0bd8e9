package portal

import (
	"errors"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/money"
)

type itemView struct {
	*Page
	Item          catalog.Item
	ChangeRefusal error
}

func (h *handler) submitNewItem(r *request) error {
	item, err := h.createItem(r)
	if err != nil {
		return r.refuseForm(err, h.showOverview)
	}
	// The fragment scrolls to the form and focuses it, ready for the next item.
	r.redirectTo(r.page.HomePath + "?added=" + item.Code + "#description")
	return nil
}

func (h *handler) createItem(r *request) (catalog.Item, error) {
	if err := h.acceptItemForm(r); err != nil {
		return catalog.Item{}, err
	}
	fields, err := r.page.parseItemFields()
	if err != nil {
		return catalog.Item{}, err
	}
	item, _, err := h.Catalog.CreateItem(r.Context(), r.session.Actor, r.session.Bazaar.ID, catalog.NewItem{
		ID:         r.deriveRecordID(fields.Description, fields.Size, r.page.Values.Get("price")),
		VendorID:   r.session.Actor.VendorID,
		ItemFields: fields,
	})
	return item, err
}

func (h *handler) showItem(r *request) error {
	item, err := h.Catalog.GetItem(r.Context(), r.session.Actor, r.session.Bazaar.ID, r.getRecordID())
	if err != nil {
		return err
	}
	if !r.page.Values.Has("description") {
		r.page.Values.Set("description", item.Description)
		r.page.Values.Set("size", item.Size)
		r.page.Values.Set("price", r.page.formatPriceInput(item.PriceCents))
	}
	return r.renderPage("item", itemView{Page: r.page, Item: item, ChangeRefusal: catalog.CheckItemChange(r.session.Bazaar, r.session.Actor)})
}

func (h *handler) submitItem(r *request) error {
	notice, err := h.changeItem(r)
	if err != nil {
		return r.refuseForm(err, h.showItem)
	}
	r.redirectTo(r.page.HomePath + "?notice=" + notice)
	return nil
}

func (h *handler) changeItem(r *request) (notice string, err error) {
	ctx, actor, bazaarID, itemID := r.Context(), r.session.Actor, r.session.Bazaar.ID, r.getRecordID()
	if err := h.acceptItemForm(r); err != nil {
		return "", err
	}
	if r.page.Values.Has("delete") {
		return "deleted", h.Catalog.DeleteItem(ctx, actor, bazaarID, itemID)
	}
	fields, err := r.page.parseItemFields()
	if err != nil {
		return "", err
	}
	previous, err := h.Catalog.GetItem(ctx, actor, bazaarID, itemID)
	if err != nil {
		return "", err
	}
	change := catalog.ItemChange{Description: &fields.Description, Size: &fields.Size, PriceCents: &fields.PriceCents}
	updated, err := h.Catalog.UpdateItem(ctx, actor, bazaarID, itemID, change)
	if updated.Status != previous.Status {
		return "repriced", err
	}
	return "saved", err
}

func (h *handler) acceptItemForm(r *request) error {
	if err := r.parseForm(maxFormBytes); err != nil {
		return err
	}
	return h.VendorPortal.LimitItemForm(r.Context(), r.session)
}

// getRecordID returns the path's id. A malformed one becomes an id that no record has.
func (r *request) getRecordID() uuid.UUID {
	id, err := uuid.Parse(chi.URLParam(r.Request, "id"))
	if err != nil {
		return uuid.New()
	}
	return id
}

func (p *Page) parseItemFields() (catalog.ItemFields, error) {
	price := p.Values.Get("price")
	priceCents, err := money.ParseAmount(price)
	switch {
	case strings.TrimSpace(price) == "":
		err = apperror.Invalid("priceCents", apperror.FieldRequired, "price is required")
	case errors.Is(err, money.ErrAmountAmbiguous):
		err = apperror.Invalid("priceCents", "ambiguous", "price %q is ambiguous", price)
	case err != nil:
		err = apperror.Invalid("priceCents", apperror.FieldInvalid, "price %q is not an amount", price)
	}
	return catalog.ItemFields{Description: p.Values.Get("description"), Size: p.Values.Get("size"), PriceCents: priceCents}, err
}

func (p *Page) formatPriceInput(cents int) string {
	return money.FormatDecimal(cents, money.GetDecimalMark(p.Bazaar.Locale))
}
