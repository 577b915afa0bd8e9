package portal_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/internal/apitest"
)

const newEmail = "anna@example.org"

func TestVendorTakesANumberOnlyByConfirming(t *testing.T) {
	f := newFixture(t, nil)
	confirmation := openPage(t, f.requestSignUp(newEmail))
	require.Equal(t, 1, f.countVendors())

	confirmation.submitForm("Confirm", nil)

	actual := f.organizer.ListVendors(f.bazaarID, "").Data[0]
	assert.Equal(t, []any{1, "Anna Berg", newEmail, "+49 30 123"}, []any{actual.Number, actual.Name, *actual.Email, *actual.Phone})
}

func TestConfirmingOpensThePortal(t *testing.T) {
	f := newFixture(t, nil)

	actual := openPage(t, f.requestSignUp(newEmail)).submitForm("Confirm", nil)

	assert.Equal(t, "You’re in. Your vendor number is 1.", actual.readText("[role=status]"))
}

func TestConfirmingMailsThePortalLink(t *testing.T) {
	f := newFixture(t, nil)

	overview := openPage(t, f.requestSignUp(newEmail)).submitForm("Confirm", nil)

	assert.Equal(t, f.server.URL+overview.url.Path, f.server.WaitForMail(newEmail).FindLink())
}

func TestAddressTakesOneNumberHoweverOftenItConfirms(t *testing.T) {
	f := newFixture(t, nil)
	first, second := openPage(t, f.requestSignUp(newEmail)), openPage(t, f.requestSignUp(newEmail))
	expected := first.submitForm("Confirm", nil).url

	assert.Equal(t, expected, first.submitForm("Confirm", nil).url)
	assert.Equal(t, expected, second.submitForm("Confirm", nil).url)
	assert.Equal(t, 2, f.countVendors())
}

func TestKnownAddressGetsItsLinkAgain(t *testing.T) {
	f := newFixture(t, nil)

	assert.Equal(t, f.link, f.requestSignUp(vendorEmail))
}

func TestPageDoesNotRevealThatAnAddressIsKnown(t *testing.T) {
	f := newFixture(t, nil)
	expected := f.openSignUp().submitForm("Sign up", fields{"name": "Anna", "email": newEmail})

	actual := f.openSignUp().submitForm("Sign up", fields{"name": "Anna", "email": vendorEmail})

	assert.Equal(t, expected.url, actual.url)
	assert.Equal(t, string(expected.body), string(actual.body))
}

func TestDoubleSubmissionSendsOneMail(t *testing.T) {
	f := newFixture(t, nil)
	form := f.openSignUp()

	form.submitForm("Sign up", fields{"name": "Anna", "email": newEmail})
	form.submitForm("Sign up", fields{"name": "Anna", "email": newEmail})

	assert.Equal(t, 1, f.server.CountMail(newEmail))
}

func TestInvalidAddressKeepsWhatWasTyped(t *testing.T) {
	typedValues := fields{"name": "Anna", "email": "anna@example", "phone": "123"}

	actual := newFixture(t, nil).openSignUp().submitForm("Sign up", typedValues)

	assert.Equal(t, "Enter an address such as anna@example.org.", actual.readText("#email-error"))
	assert.Equal(t, typedValues, actual.readValues("name", "email", "phone"))
}

func TestSixthSignUpInAnHourIsRefusedForKnownAndUnknownAddresses(t *testing.T) {
	f := newFixture(t, nil)

	for _, email := range []string{vendorEmail, newEmail} {
		var actual []int
		for range 6 {
			actual = append(actual, f.openSignUp().submitForm("Sign up", fields{"name": "Anna", "email": email}).status)
		}
		assert.Equal(t, []int{200, 200, 200, 200, 200, 429}, actual, email)
	}
}

func TestSignUpPageReportsThatMaxVendorCountIsReached(t *testing.T) {
	actual := newFixture(t, apitest.JSON{"maxVendorCount": 1}).openSignUp()

	assert.Equal(t, "This bazaar is full", actual.readText(".state h2"))
}

func TestFullBazaarMailsOnlyAKnownAddress(t *testing.T) {
	f := newFixture(t, apitest.JSON{"maxVendorCount": 1})

	f.openSignUp().submitForm("Send my link", fields{"email": newEmail})
	f.openSignUp().submitForm("Send my link", fields{"email": "VERA@example.org"})

	assert.Equal(t, f.link, f.server.WaitForMail(vendorEmail).FindLink())
	assert.Zero(t, f.server.CountMail(newEmail))
}

func TestSignUpEndsWithItemEntry(t *testing.T) {
	f := newFixture(t, nil)
	confirmation := openPage(t, f.requestSignUp(newEmail))

	f.updateBazaar(apitest.JSON{"itemEntryEndsAt": "2020-01-01T00:00:00Z"})

	assert.Equal(t, "Sign-up has ended", confirmation.submitForm("Confirm", nil).readText(".state h2"))
}

func TestSwitchingSignUpOffEndsItsLinks(t *testing.T) {
	f := newFixture(t, nil)
	form, confirmation := f.openSignUp(), openPage(t, f.requestSignUp(newEmail))

	f.updateBazaar(apitest.JSON{"allowVendorSignUp": false})

	assert.Equal(t, http.StatusNotFound, form.submitForm("Sign up", fields{"name": "Ben", "email": "ben@example.org"}).status)
	assert.Equal(t, http.StatusNotFound, confirmation.submitForm("Confirm", nil).status)
}

func TestConfirmationLinkExpiresAfter48Hours(t *testing.T) {
	f := newFixture(t, nil)
	confirmation := openPage(t, f.requestSignUp(newEmail))

	f.server.ExecSQL("UPDATE vendor_sign_ups SET expires_at = expires_at - interval '48 hours'")

	assert.Equal(t, http.StatusNotFound, confirmation.submitForm("Confirm", nil).status)
}

func TestUsedConfirmationLinkDoesNotRecreateADeletedVendor(t *testing.T) {
	f := newFixture(t, nil)
	confirmation := openPage(t, f.requestSignUp(newEmail))
	confirmation.submitForm("Confirm", nil)

	f.organizer.Delete(apitest.BuildPath(f.bazaarID, "vendors", f.organizer.ListVendors(f.bazaarID, "search=anna").Data[0].ID))

	assert.Equal(t, http.StatusNotFound, confirmation.submitForm("Confirm", nil).status)
}

func TestRevokingALinkEndsItsConfirmationLink(t *testing.T) {
	f := newFixture(t, nil)
	confirmation := openPage(t, f.requestSignUp(newEmail))
	confirmation.submitForm("Confirm", nil)

	f.organizer.Delete(buildLinkPath(f.organizer.ListVendors(f.bazaarID, "search=anna").Data[0])).RequireStatus(http.StatusNoContent)

	assert.Equal(t, http.StatusNotFound, confirmation.submitForm("Confirm", nil).status)
}

func TestConcurrentSignUpsDoNotExceedMaxVendorCount(t *testing.T) {
	const signUpCount = 200
	f := newFixture(t, apitest.JSON{"maxVendorCount": 100})
	f.organizer.Delete(apitest.BuildPath(f.bazaarID, "vendors", f.vendor.ID)).RequireStatus(http.StatusNoContent)
	getEmail := func(index int) string { return fmt.Sprintf("vendor%d@example.org", index) }
	runConcurrently := func(run func(index int)) {
		var group sync.WaitGroup
		for index := range signUpCount {
			group.Go(func() { run(index) })
		}
		group.Wait()
	}
	form := f.openSignUp()
	pages := make([]page, signUpCount)

	runConcurrently(func(index int) { form.submitForm("Sign up", fields{"name": "Vendor", "email": getEmail(index)}) })
	for index := range pages {
		pages[index] = openPage(t, f.server.WaitForMail(getEmail(index)).FindLink())
	}
	runConcurrently(func(index int) { pages[index] = pages[index].submitForm("Confirm", nil) })

	isNumberIssued, refusalCount := map[string]bool{}, 0
	for _, result := range pages {
		if result.status == http.StatusOK {
			isNumberIssued[result.readText(".vendor-number strong")] = true
		} else if result.readText(".state h2") == "This bazaar is full" {
			refusalCount++
		}
	}
	assert.Equal(t, 100, f.countVendors())
	assert.Len(t, isNumberIssued, 100)
	assert.Equal(t, 100, refusalCount)
}
