package jobs_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
	"tagtill/server/internal/config"
)

const invitedEmail = "carl@example.org"

type fixture struct {
	*apitest.Server
	redis     *apitest.Proxy
	organizer *apitest.Client
	bazaarID  uuid.UUID
}

func newFixture(t *testing.T, options ...apitest.Option) (f fixture) {
	t.Parallel()
	f.Server = apitest.NewServer(t, append(options, func(settings *config.Config) { f.redis = apitest.InsertProxy(t, &settings.RedisURL) })...)
	f.organizer = f.CreateUser("Olga")
	f.bazaarID = f.organizer.OpenBazaar(f.organizer.CreateBazaar(apitest.JSON{"settlementMode": "auto", "commissionPct": 20}).ID).ID
	return f
}

func disableSweep(settings *config.Config) {
	settings.SweepInterval = time.Hour
}

func (f fixture) waitForLogMessage(message string) {
	f.WaitUntil(func() bool { return strings.Contains(f.ReadLog(), message) })
}

// closeAfterOneSale sells for 10.00, of which the vendor keeps 8.00.
func (f fixture) closeAfterOneSale() {
	f.organizer.NewRegister(f.bazaarID).UploadSale(apitest.BuildManualLine(7, 1000))
	f.organizer.CloseBazaar(f.bazaarID)
}

func (f fixture) waitForPayout(expectedCents int) {
	f.StartJobs()
	f.WaitUntil(func() bool {
		actual := apitest.Decode[api.SettlementList](f.organizer.Get(apitest.BuildPath(f.bazaarID, "settlements")), http.StatusOK)
		return actual.Totals.PayoutCents == expectedCents
	})
}

func TestMailIsSentWithoutWaitingForASweep(t *testing.T) {
	f := newFixture(t, disableSweep)

	expected := f.organizer.InviteMember(f.bazaarID, invitedEmail, api.RoleCashier).InvitationCode

	assert.Equal(t, *expected, f.WaitForMail(invitedEmail).FindCode())
}

func TestMailWrittenWhileSMTPIsDownArrivesLater(t *testing.T) {
	f := newFixture(t)
	f.StartJobs()
	f.Mailbox.IsDown.Store(true)
	f.organizer.InviteMember(f.bazaarID, invitedEmail, api.RoleCashier)
	f.waitForLogMessage("task failed")

	f.Mailbox.IsDown.Store(false)

	assert.Equal(t, 1, f.CountMail(invitedEmail))
}

func TestMailWrittenWhileRedisIsDownArrivesLater(t *testing.T) {
	f := newFixture(t)
	f.redis.SetDown(true)
	f.StartJobs()
	f.organizer.InviteMember(f.bazaarID, invitedEmail, api.RoleCashier)
	f.waitForLogMessage("task was not enqueued")

	f.redis.SetDown(false)

	assert.Equal(t, 1, f.CountMail(invitedEmail))
}

func TestRefusedMailIsKeptAndBlocksNoOther(t *testing.T) {
	f := newFixture(t)
	f.organizer.InviteMember(f.bazaarID, apitest.RefusedRecipient, api.RoleCashier)
	f.organizer.InviteMember(f.bazaarID, invitedEmail, api.RoleCashier)

	f.WaitForMail(invitedEmail)

	f.waitForLogMessage("will be retried")
	var attemptCount int
	row := f.ConnectSQL().QueryRow(t.Context(), "SELECT attempt_count FROM outbox_mails WHERE recipient = $1", apitest.RefusedRecipient)
	require.NoError(t, row.Scan(&attemptCount))
	assert.Equal(t, 1, attemptCount)
}

func TestTwoInstancesSendEachMailOnce(t *testing.T) {
	f := newFixture(t)
	var recipients []string
	for index := range 10 {
		recipients = append(recipients, fmt.Sprintf("volunteer%d@example.org", index))
		f.organizer.InviteMember(f.bazaarID, recipients[index], api.RoleHelper)
	}

	f.NewInstance().StartJobs()

	for _, recipient := range recipients {
		assert.Equal(t, 1, f.CountMail(recipient), recipient)
	}
}

func TestAutomaticModeGeneratesSettlementsAtTheClose(t *testing.T) {
	f := newFixture(t, disableSweep)

	f.closeAfterOneSale()

	f.waitForPayout(800)
}

func TestAutomaticModeRegeneratesAfterALaterChange(t *testing.T) {
	f := newFixture(t, disableSweep)
	f.closeAfterOneSale()
	f.waitForPayout(800)

	f.organizer.Patch(apitest.BuildPath(f.bazaarID), apitest.JSON{"commissionPct": 10}).RequireStatus(http.StatusOK)

	f.waitForPayout(900)
}

func TestSweepGeneratesSettlementsWhoseTaskWasLost(t *testing.T) {
	f := newFixture(t)
	f.redis.SetDown(true)
	f.closeAfterOneSale()
	f.waitForLogMessage("task was not enqueued")

	f.redis.SetDown(false)

	f.waitForPayout(800)
}

func TestSellingAndManualSettlementWorkWhileRedisIsDown(t *testing.T) {
	f := newFixture(t)
	f.redis.SetDown(true)

	f.closeAfterOneSale()

	assert.Equal(t, 800, f.organizer.GenerateSettlements(f.bazaarID).Totals.PayoutCents)
}
