package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func newUser(t *testing.T) *apitest.Client {
	t.Parallel()
	return apitest.NewServer(t).CreateUser("Olga")
}

func TestValidationNamesEveryInvalidField(t *testing.T) {
	response := newUser(t).Post("/bazaars", apitest.JSON{
		"name": strings.Repeat("x", 101), "type": "boats", "commissionPct": 51, "priceStepCents": 25, "useLabels": "yes",
	})

	actual := response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed).Errors
	expected := []api.FieldError{
		{Field: "id", Code: api.FieldErrorCodeRequired},
		{Field: "name", Code: api.FieldErrorCodeTooLong},
		{Field: "type", Code: api.FieldErrorCodeInvalid},
		{Field: "commissionPct", Code: api.FieldErrorCodeOutOfRange},
		{Field: "priceStepCents", Code: api.FieldErrorCodeInvalidStep},
		{Field: "useLabels", Code: api.FieldErrorCodeInvalid},
	}
	assert.ElementsMatch(t, expected, *actual)
}

func TestValidationNamesThePathAndValueOfANestedNumber(t *testing.T) {
	item := apitest.JSON{"id": uuid.New(), "vendorId": uuid.New(), "description": "Jacket", "priceCents": 455}

	response := newUser(t).Post(apitest.BuildPath(uuid.New(), "items/batch"), apitest.JSON{"items": []any{item}})

	actual := response.RequireFieldError("items.0.priceCents", api.FieldErrorCodeInvalidStep).Detail
	assert.Equal(t, "items.0.priceCents must be a multiple of 10, received 455", actual)
}

func TestValidationDoesNotQuoteARejectedPassword(t *testing.T) {
	response := newUser(t).Post("/auth/register", apitest.JSON{"email": "a@example.org", "displayName": "A", "password": "hunter2"})

	response.RequireFieldError("password", api.FieldErrorCodeTooShort)
	assert.NotContains(t, string(response.Body), "hunter2")
}

func TestInvalidParametersAreFieldErrors(t *testing.T) {
	user := newUser(t)
	bazaarPath := apitest.BuildPath(uuid.New())

	user.Get("/bazaars?limit=201").RequireFieldError("limit", api.FieldErrorCodeOutOfRange)
	user.Get("/bazaars?limit=many").RequireFieldError("limit", api.FieldErrorCodeInvalid)
	user.Get("/bazaars?cursor=abc").RequireFieldError("cursor", api.FieldErrorCodeInvalid)
	user.Get("/bazaars/42").RequireFieldError("bazaarId", api.FieldErrorCodeInvalid)
	user.Get(bazaarPath+"/reports?date=2027-02-30").RequireFieldError("date", api.FieldErrorCodeInvalid)
	user.Post(bazaarPath+"/items/import", []byte("x")).RequireFieldError("importId", api.FieldErrorCodeRequired)
}

func TestIntegerWithADecimalPointIsAFieldError(t *testing.T) {
	response := newUser(t).Patch(apitest.BuildPath(uuid.New()), `{"labelFeeCents": 20.0}`)

	response.RequireFieldError("labelFeeCents", api.FieldErrorCodeInvalid)
}

func TestEmptyParameterCountsAsAbsent(t *testing.T) {
	newUser(t).Get("/bazaars?cursor=&limit=").RequireStatus(http.StatusOK)
}

func TestTextThatPostgreSQLCannotStoreIsRefused(t *testing.T) {
	user := newUser(t)
	vendorsPath := apitest.BuildPath(uuid.New(), "vendors")

	user.Patch("/me", apitest.JSON{"displayName": "Ol\x00ga"}).RequireFieldError("displayName", api.FieldErrorCodeInvalid)
	user.Patch("/me", "{\"displayName\": \"J\xfcrgen\"}").RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
	user.Get(vendorsPath+"?search=%00").RequireFieldError("search", api.FieldErrorCodeInvalid)
	user.Get(vendorsPath+"?search=%FC").RequireFieldError("search", api.FieldErrorCodeInvalid)
}

func TestTimeOutsideTheEncodableYearsIsRefused(t *testing.T) {
	body := apitest.JSON{"id": uuid.New(), "name": "Sale", "endsAt": "9999-12-31T23:00:00-10:00"}

	newUser(t).Post("/bazaars", body).RequireFieldError("endsAt", api.FieldErrorCodeInvalid)
}

func TestKeyInAnotherLetterCaseDoesNotBypassValidation(t *testing.T) {
	actual := newUser(t).CreateBazaar(apitest.JSON{"MAXITEMSPERVENDOR": -5})

	assert.Nil(t, actual.MaxItemsPerVendor)
}

func TestBodyThatIsNotJSONIsMalformed(t *testing.T) {
	user := newUser(t)

	for _, body := range []any{`{"displayName": `, []byte("displayName=Olga"), nil} {
		user.Patch("/me", body).RequireProblem(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
	}
}

func TestJSONBodyIsLimitedTo1MiB(t *testing.T) {
	response := newUser(t).Patch("/me", apitest.JSON{"displayName": "Olga", "padding": strings.Repeat("x", 1<<20)})

	actual := response.RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
	assert.Contains(t, actual.Detail, "1 MiB")
}

func TestImportFileIsLimitedTo5MiB(t *testing.T) {
	path := apitest.BuildPath(uuid.New(), "items/import?importId="+uuid.NewString())

	response := newUser(t).Post(path, make([]byte, 5<<20+1))

	actual := response.RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
	assert.Contains(t, actual.Detail, "5 MiB")
}

func TestLargeInvalidBodyGetsOneError(t *testing.T) {
	body := `{"items": [{}` + strings.Repeat(",{}", 300_000) + "]}"

	response := newUser(t).Post(apitest.BuildPath(uuid.New(), "items/batch"), body)

	actual := response.RequireFieldError("items", api.FieldErrorCodeTooLong)
	assert.Len(t, *actual.Errors, 1)
}
