package app_test

import (
	"bufio"
	"context"
	"fmt"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/internal/apitest"
)

type observedListener struct {
	net.Listener
	closed chan struct{}
}

func (l observedListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func readStatus(t *testing.T, reader *bufio.Reader) int {
	response, err := http.ReadResponse(reader, nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestShutdownFinishesARequestInProgress(t *testing.T) {
	server := apitest.NewServer(t)
	tcpListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := observedListener{tcpListener, make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(ctx, listener) }()

	const body = `{"email": "anna@example.org"}`
	connection, err := net.Dial("tcp", listener.Addr().String())
	require.NoError(t, err)
	defer connection.Close()
	reader := bufio.NewReader(connection)
	fmt.Fprintf(connection, "POST /auth/password-reset HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\n"+
		"Content-Type: application/json\r\nContent-Length: %d\r\n\r\n", len(body))
	require.Equal(t, http.StatusContinue, readStatus(t, reader))

	startShutdown()
	<-listener.closed
	fmt.Fprint(connection, body)

	assert.Equal(t, http.StatusNoContent, readStatus(t, reader))
	assert.NoError(t, <-serveErrors)
}
