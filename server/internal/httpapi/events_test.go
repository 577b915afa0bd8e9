package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
	"tagtill/server/internal/config"
)

// socketTimeout is below the ping interval, at which the server would notice a change unsignaled.
const socketTimeout = 18 * time.Second

func setUpBazaar(t *testing.T, options ...apitest.Option) (*apitest.Server, *apitest.Client, api.Bazaar) {
	t.Parallel()
	server := apitest.NewServer(t, options...)
	organizer := server.CreateUser("Olga")
	return server, organizer, organizer.CreateBazaar(nil)
}

func openSocket(t *testing.T, server *apitest.Server, bazaarID uuid.UUID, token string) *websocket.Conn {
	url := "ws" + strings.TrimPrefix(server.URL, "http") + apitest.BuildPath(bazaarID, "events")
	socket, response, err := websocket.DefaultDialer.Dial(url, http.Header{"Origin": {"https://app.example.org"}, "Accept-Encoding": {"gzip"}})
	require.NoError(t, err)
	response.Body.Close()
	t.Cleanup(func() { socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(socketTimeout)))
	require.NoError(t, socket.WriteJSON(apitest.JSON{"token": token}))
	return socket
}

func openSubscribedSocket(t *testing.T, server *apitest.Server, bazaarID uuid.UUID, token string) *websocket.Conn {
	socket := openSocket(t, server, bazaarID, token)
	readEvent(t, socket)
	return socket
}

func readEvent(t *testing.T, socket *websocket.Conn) (event api.BazaarEvent) {
	require.NoError(t, socket.ReadJSON(&event))
	return event
}

func readCloseCode(t *testing.T, socket *websocket.Conn) int {
	_, _, err := socket.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}

func TestSocketStartsWithTheCurrentVersion(t *testing.T) {
	server, organizer, bazaar := setUpBazaar(t)

	actual := readEvent(t, openSocket(t, server, bazaar.ID, organizer.Token))

	assert.Equal(t, api.BazaarEvent{BazaarID: bazaar.ID, Version: bazaar.Version}, actual)
}

func TestChangeReachesASocketOnAnotherInstance(t *testing.T) {
	server, organizer, bazaar := setUpBazaar(t)
	socket := openSubscribedSocket(t, server.NewInstance(), bazaar.ID, organizer.Token)

	expected := organizer.OpenBazaar(bazaar.ID).Version

	assert.Equal(t, expected, readEvent(t, socket).Version)
}

func TestChangeReachesASocketOnTheSameInstanceWhileRedisIsDown(t *testing.T) {
	server, organizer, bazaar := setUpBazaar(t, func(settings *config.Config) { apitest.InsertProxy(t, &settings.RedisURL).SetDown(true) })
	socket := openSubscribedSocket(t, server, bazaar.ID, organizer.Token)

	expected := organizer.OpenBazaar(bazaar.ID).Version

	assert.Equal(t, expected, readEvent(t, socket).Version)
}

func TestInstanceSendsAMissedChangeWhenRedisReturns(t *testing.T) {
	server, organizer, bazaar := setUpBazaar(t)
	var redis *apitest.Proxy
	otherInstance := server.NewInstance(func(settings *config.Config) { redis = apitest.InsertProxy(t, &settings.RedisURL) })
	socket := openSubscribedSocket(t, otherInstance, bazaar.ID, organizer.Token)
	redis.SetDown(true)
	expected := organizer.OpenBazaar(bazaar.ID).Version

	redis.SetDown(false)

	assert.Equal(t, expected, readEvent(t, socket).Version)
}

func TestSocketRefusesAnInvalidToken(t *testing.T) {
	server, _, bazaar := setUpBazaar(t)

	assert.Equal(t, 4401, readCloseCode(t, openSocket(t, server, bazaar.ID, "invalid")))
}

func TestSocketRefusesANonMember(t *testing.T) {
	server, _, bazaar := setUpBazaar(t)

	assert.Equal(t, 4404, readCloseCode(t, openSocket(t, server, bazaar.ID, server.CreateUser("Nora").Token)))
}

func TestLogoutClosesTheSocketOnAnotherInstance(t *testing.T) {
	server, organizer, bazaar := setUpBazaar(t)
	socket := openSubscribedSocket(t, server.NewInstance(), bazaar.ID, organizer.Token)

	organizer.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 4401, readCloseCode(t, socket))
}

func TestRemovalClosesTheMembersSocket(t *testing.T) {
	server, organizer, bazaar := setUpBazaar(t)
	cashier := organizer.AddMember(bazaar.ID, api.RoleCashier)
	socket := openSubscribedSocket(t, server, bazaar.ID, cashier.Token)

	organizer.Delete(organizer.FindMembershipPath(bazaar.ID, cashier)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 4404, readCloseCode(t, socket))
}

func TestRoleChangeIsAnnouncedOnTheMembersSocket(t *testing.T) {
	server, organizer, bazaar := setUpBazaar(t)
	helper := organizer.AddMember(bazaar.ID, api.RoleHelper)
	socket := openSocket(t, server, bazaar.ID, helper.Token)
	expected := readEvent(t, socket).Version + 1

	organizer.Patch(organizer.FindMembershipPath(bazaar.ID, helper), api.MembershipUpdate{Role: api.RoleCashier})

	assert.Equal(t, expected, readEvent(t, socket).Version)
}

func TestSocketRefusesAnOversizedMessage(t *testing.T) {
	server, _, bazaar := setUpBazaar(t)

	assert.Equal(t, websocket.CloseMessageTooBig, readCloseCode(t, openSocket(t, server, bazaar.ID, strings.Repeat("x", 2000))))
}
