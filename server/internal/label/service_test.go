package label_test

import (
	"maps"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/label"
	"tagtill/server/internal/pdf/pdftest"
)

type JSON = apitest.JSON

var codePattern = regexp.MustCompile(`\d{7}`)

// fixture is a bazaar with the items 0042001 to 0042003 and 0007001. Its requests are the organizer's.
type fixture struct {
	*apitest.Client
	t         *testing.T
	server    *apitest.Server
	bazaarID  uuid.UUID
	vendor    api.Vendor
	items     []api.Item
	otherItem api.Item
}

func newFixture(t *testing.T, settings JSON) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	f := fixture{Client: server.CreateUser("Olga"), t: t, server: server}
	f.bazaarID = f.CreateBazaar(settings).ID
	f.vendor = f.CreateVendor(f.bazaarID, JSON{"number": 42})
	f.items = f.CreateItems(f.vendor, 3)
	f.otherItem = f.CreateItem(f.CreateVendor(f.bazaarID, JSON{"number": 7}), nil)
	return f
}

func (f fixture) postRequest(route string, fields JSON) apitest.Response {
	body := JSON{"layoutId": "a4-70x36"}
	maps.Copy(body, fields)
	return f.Post(apitest.BuildPath(f.bazaarID, route), body)
}

// printLabels returns the codes in the PDF in reading order.
func (f fixture) printLabels(fields JSON) []string {
	document := f.postRequest("labels", fields).RequireStatus(http.StatusOK).Body
	return codePattern.FindAllString(strings.Join(pdftest.ExtractPages(f.t, document), "\n"), -1)
}

func (f fixture) previewLabels(fields JSON) api.LabelPreview {
	return apitest.Decode[api.LabelPreview](f.postRequest("labels/preview", fields), http.StatusOK)
}

func (f fixture) listLabeledCodes() []string {
	return apitest.ListCodes(f.ListItems(f.bazaarID, "status=labeled").Data)
}

// sellAndWithdraw sells 0042001 and withdraws 0042002.
func (f fixture) sellAndWithdraw() {
	f.OpenBazaar(f.bazaarID)
	f.NewRegister(f.bazaarID).UploadSale(apitest.BuildItemLine(f.items[0]))
	f.Post(apitest.BuildPath(f.bazaarID, "items", f.items[1].ID, "withdraw"), nil).RequireStatus(http.StatusOK)
}

func TestVendorGetsOneLabelPerItem(t *testing.T) {
	f := newFixture(t, nil)

	assert.Equal(t, []string{"0042001", "0042002", "0042003"}, f.printLabels(JSON{"vendorId": f.vendor.ID}))
}

func TestPrintedItemsBecomeLabeled(t *testing.T) {
	f := newFixture(t, nil)

	expected := f.printLabels(JSON{"vendorId": f.vendor.ID})

	assert.ElementsMatch(t, expected, f.listLabeledCodes())
}

func TestChosenItemsArePrintedOnceInCodeOrder(t *testing.T) {
	f := newFixture(t, nil)

	actual := f.printLabels(JSON{"itemIds": []uuid.UUID{f.items[2].ID, f.otherItem.ID, f.items[2].ID}})

	assert.Equal(t, []string{"0007001", "0042003"}, actual)
}

func TestOnlyUnlabeledOmitsPrintedItems(t *testing.T) {
	f := newFixture(t, nil)
	f.printLabels(JSON{"vendorId": f.vendor.ID})

	assert.Equal(t, []string{"0007001"}, f.printLabels(JSON{"onlyUnlabeled": true}))
}

func TestSoldAndWithdrawnItemsAreNotSelected(t *testing.T) {
	f := newFixture(t, nil)
	f.sellAndWithdraw()

	assert.Equal(t, []string{"0007001", "0042003"}, f.printLabels(nil))
}

func TestReprintKeepsSoldAndWithdrawnStatus(t *testing.T) {
	f := newFixture(t, nil)
	f.sellAndWithdraw()

	require.Len(t, f.printLabels(JSON{"itemIds": []uuid.UUID{f.items[0].ID, f.items[1].ID}}), 2)

	assert.Empty(t, f.listLabeledCodes())
}

func TestItemChangedAfterRenderingStaysRegistered(t *testing.T) {
	f := newFixture(t, nil)
	f.server.ExecSQL(`UPDATE items SET version = (SELECT version + 1 FROM bazaars) WHERE id = $1`, f.otherItem.ID)

	f.printLabels(nil)

	assert.ElementsMatch(t, apitest.ListCodes(f.items), f.listLabeledCodes())
}

func TestPreviewChangesNoItem(t *testing.T) {
	f := newFixture(t, nil)

	f.previewLabels(nil)

	assert.Empty(t, f.listLabeledCodes())
}

func TestPreviewDescribesSheetsAndFirstLabel(t *testing.T) {
	f := newFixture(t, nil)

	actual := f.previewLabels(JSON{"vendorId": f.vendor.ID, "startIndex": 22})

	assert.Equal(t, []uuid.UUID{f.items[0].ID, f.items[1].ID, f.items[2].ID}, actual.ItemIds)
	assert.Equal(t, 2, actual.PageCount)
	assert.Equal(t, "0042001", actual.FirstLabel.Code)
}

func TestEmptySelectionCanOnlyBePreviewed(t *testing.T) {
	f := newFixture(t, nil)
	selection := JSON{"vendorId": f.CreateVendor(f.bazaarID, nil).ID}

	assert.Equal(t, api.LabelPreview{ItemIds: []uuid.UUID{}}, f.previewLabels(selection))
	f.postRequest("labels", selection).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeLabelSelectionEmpty)
}

func TestSelectionPastLimitCanOnlyBePreviewed(t *testing.T) {
	f := newFixture(t, nil)
	f.server.ExecSQL(`
		WITH added AS (
			INSERT INTO vendors (bazaar_id, number, name, version) SELECT $1, generate_series(1001, 1020), 'Vera', 1 RETURNING *
		)
		INSERT INTO items (bazaar_id, vendor_id, item_no, code, description, price_cents, version)
		SELECT bazaar_id, id, item_no, number * 1000 + item_no, 'Hat', 100, 1 FROM added, generate_series(1, 500) AS item_no`, f.bazaarID)

	assert.Equal(t, label.MaxLabelCount+4, f.previewLabels(nil).LabelCount)
	f.postRequest("labels", nil).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeTooManyLabels)
}

func TestLabelsAreRefusedWhenModuleIsOff(t *testing.T) {
	f := newFixture(t, JSON{"useLabels": false})

	f.postRequest("labels", nil).RequireProblem(http.StatusConflict, api.ErrorCodeLabelsDisabled)
}

func TestUnknownLayoutIsRefused(t *testing.T) {
	f := newFixture(t, nil)

	f.postRequest("labels", JSON{"layoutId": "a3"}).RequireFieldError("layoutId", api.FieldErrorCodeNotFound)
}

func TestStartIndexPastSheetIsRefused(t *testing.T) {
	f := newFixture(t, nil)

	f.postRequest("labels", JSON{"startIndex": 24}).RequireFieldError("startIndex", api.FieldErrorCodeOutOfRange)
}

func TestVendorSelectsOnlyOwnItems(t *testing.T) {
	f := newFixture(t, nil)
	actor := authz.NewVendorActor(f.bazaarID, f.otherItem.VendorID)

	actual, err := f.server.Services.Labels.PreviewLabels(t.Context(), actor, f.bazaarID, label.Request{LayoutID: "a4-70x36"})

	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{f.otherItem.ID}, actual.ItemIDs)
}

func TestVendorCannotChooseItemOfOtherVendor(t *testing.T) {
	f := newFixture(t, nil)
	request := label.Request{LayoutID: "a4-70x36", ItemIDs: []uuid.UUID{f.otherItem.ID}}

	_, err := f.server.Services.Labels.GenerateLabels(t.Context(), authz.NewVendorActor(f.bazaarID, f.vendor.ID), f.bazaarID, request)

	assert.Equal(t, apperror.CodeNotFound, apperror.GetCode(err))
}
