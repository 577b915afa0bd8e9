package catalog_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database"
)

// vendorSession calls the use cases as vendor 42, who has ownItem. Vendor 7 has otherItem.
type vendorSession struct {
	fixture
	t                  *testing.T
	service            *catalog.Service
	actor              authz.Actor
	ownItem, otherItem api.Item
}

func newVendorSession(t *testing.T, settings JSON) vendorSession {
	t.Helper()
	f := newFixture(t, settings)
	return vendorSession{
		fixture: f, t: t, service: f.server.Services.Catalog, actor: authz.NewVendorActor(f.bazaar.ID, f.vendor.ID),
		ownItem: f.CreateItem(f.vendor, nil), otherItem: f.CreateItem(f.CreateVendor(f.bazaar.ID, JSON{"number": 7}), nil),
	}
}

func addDays(dayCount int) time.Time {
	return time.Now().AddDate(0, 0, dayCount)
}

// enterItems returns the error codes of creating and of importing an item of vendorID.
func (s vendorSession) enterItems(vendorID uuid.UUID) []apperror.Code {
	_, _, createErr := s.service.CreateItem(s.t.Context(), s.actor, s.bazaar.ID,
		catalog.NewItem{ID: uuid.New(), VendorID: vendorID, ItemFields: catalog.ItemFields{Description: "Hat", PriceCents: 100}})
	_, importErr := s.service.ImportItems(s.t.Context(), s.actor, s.bazaar.ID,
		catalog.ImportRequest{ID: uuid.New(), VendorID: &vendorID, Content: []byte("description;price\nCoat;2")})
	return s.listErrorCodes(createErr, importErr)
}

// changeItem returns the error codes of updating and of deleting item.
func (s vendorSession) changeItem(item api.Item) []apperror.Code {
	_, updateErr := s.service.UpdateItem(s.t.Context(), s.actor, s.bazaar.ID, item.ID, catalog.ItemChange{PriceCents: new(100)})
	return s.listErrorCodes(updateErr, s.service.DeleteItem(s.t.Context(), s.actor, s.bazaar.ID, item.ID))
}

func (s vendorSession) listErrorCodes(errs ...error) (codes []apperror.Code) {
	for _, err := range errs {
		if err != nil {
			require.NotEmpty(s.t, apperror.GetCode(err), err)
			codes = append(codes, apperror.GetCode(err))
		}
	}
	return codes
}

func TestVendorEditsOwnItemsBeforeDeadline(t *testing.T) {
	s := newVendorSession(t, JSON{"startsAt": addDays(1)})

	require.Empty(t, s.enterItems(s.vendor.ID))
	require.Empty(t, s.changeItem(s.ownItem))

	assert.Equal(t, []string{"0042003", "0042002", "0007001"}, s.listCodes(""))
}

func TestVendorCannotEditAfterDeadline(t *testing.T) {
	cases := map[string]JSON{
		"start time":      {"startsAt": addDays(-1)},
		"itemEntryEndsAt": {"startsAt": addDays(1), "itemEntryEndsAt": addDays(-1)},
	}
	for name, settings := range cases {
		t.Run(name, func(t *testing.T) {
			s := newVendorSession(t, settings)

			expected := []apperror.Code{apperror.CodeItemEntryEnded, apperror.CodeItemEntryEnded}
			assert.Equal(t, expected, s.enterItems(s.vendor.ID))
			assert.Equal(t, expected, s.changeItem(s.ownItem))
		})
	}
}

func TestVendorCanOnlyAddItemsOnceOpen(t *testing.T) {
	s := newVendorSession(t, JSON{"itemEntryEndsAt": addDays(1)})
	s.OpenBazaar(s.bazaar.ID)

	assert.Empty(t, s.enterItems(s.vendor.ID))
	assert.Equal(t, []apperror.Code{apperror.CodeBazaarNotInSetup, apperror.CodeBazaarNotInSetup}, s.changeItem(s.ownItem))
}

func TestVendorCannotEditItemsOfOtherVendor(t *testing.T) {
	s := newVendorSession(t, JSON{"startsAt": addDays(1)})

	assert.Equal(t, []apperror.Code{apperror.CodeValidationFailed, apperror.CodeNotFound}, s.enterItems(s.otherItem.VendorID))
	assert.Equal(t, []apperror.Code{apperror.CodeNotFound, apperror.CodeNotFound}, s.changeItem(s.otherItem))
}

func TestVendorCannotReadRecordsOfOtherVendor(t *testing.T) {
	s := newVendorSession(t, JSON{"startsAt": addDays(1)})
	ctx, otherVendorID := t.Context(), s.otherItem.VendorID

	_, vendorErr := s.service.GetVendor(ctx, s.actor, s.bazaar.ID, otherVendorID)
	_, itemErr := s.service.GetItem(ctx, s.actor, s.bazaar.ID, s.otherItem.ID)
	_, countErr := s.service.CountItems(ctx, s.actor, s.bazaar.ID, &otherVendorID)
	_, _, retryErr := s.service.CreateItem(ctx, s.actor, s.bazaar.ID, catalog.NewItem{ID: s.otherItem.ID, VendorID: otherVendorID})

	expected := []apperror.Code{apperror.CodeNotFound, apperror.CodeNotFound, apperror.CodeNotFound, apperror.CodeIDReused}
	assert.Equal(t, expected, s.listErrorCodes(vendorErr, itemErr, countErr, retryErr))
}

func TestVendorListsOnlyOwnItems(t *testing.T) {
	s := newVendorSession(t, nil)

	actual, err := s.service.ListItems(t.Context(), s.actor, s.bazaar.ID, catalog.ItemFilter{}, database.PageRequest[catalog.ItemKey]{Size: 10})

	require.NoError(t, err)
	require.Len(t, actual.Rows, 1)
	assert.Equal(t, s.ownItem.ID, actual.Rows[0].ID)
}

func TestVendorCannotImportRowOfOtherVendor(t *testing.T) {
	s := newVendorSession(t, JSON{"startsAt": addDays(1)})
	request := catalog.ImportRequest{ID: uuid.New(), Content: []byte("vendor;description;price\n7;Coat;2")}

	actual, err := s.service.ImportItems(t.Context(), s.actor, s.bazaar.ID, request)

	require.Equal(t, apperror.CodeImportRowsInvalid, apperror.GetCode(err))
	assert.Equal(t, catalog.ImportVendorMismatch, actual.Rows[0].ErrorCode)
}
