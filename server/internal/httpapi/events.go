package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"tagtill/server/api"
	"tagtill/server/internal/apperror"
)

const (
	closeCodeUnauthenticated = 4401
	closeCodeNotMember       = 4404

	maxSocketMessageBytes = 1024
	socketIOTimeout       = 10 * time.Second
	// Proxies commonly close a connection after 60 idle seconds.
	pingInterval = 20 * time.Second
	pongTimeout  = 3 * pingInterval
	// minEventInterval bounds the queries that one socket causes in a busy bazaar.
	minEventInterval = 300 * time.Millisecond
)

// streamEvents sends a bazaar's version over WebSocket whenever it changes.
func (h *handler) streamEvents(w http.ResponseWriter, r *http.Request) {
	bazaarID, err := uuid.Parse(chi.URLParam(r, "bazaarId"))
	if err != nil {
		h.writeError(w, r, apperror.Invalid("bazaarId", apperror.FieldInvalid, "bazaarId must be a valid uuid"))
		return
	}
	upgrader := websocket.Upgrader{
		HandshakeTimeout: socketIOTimeout,
		// The credential is the first message, not a cookie, so a foreign origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(w http.ResponseWriter, r *http.Request, status int, reason error) {
			h.writeError(w, r, apperror.New(status, apperror.CodeMalformedRequest, "%v", reason))
		},
	}
	socket, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return
	}
	defer socket.Close()

	// A socket outlives the request timeout.
	err = h.serveSocket(context.WithoutCancel(r.Context()), socket, bazaarID)
	closeMessage := websocket.FormatCloseMessage(getCloseCode(err), "")
	_ = socket.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(socketIOTimeout))
}

// serveSocket checks the session and the membership before every message. It also does so at every
// ping, which covers a signal that was lost while Redis was down.
func (h *handler) serveSocket(ctx context.Context, socket *websocket.Conn, bazaarID uuid.UUID) error {
	token, err := readToken(socket)
	if err != nil {
		return err
	}
	actor, err := h.Accounts.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	signals, unsubscribe := h.broker.Subscribe(bazaarID, actor.UserID)
	defer unsubscribe()
	readErrors := make(chan error, 1)
	go func() { readErrors <- readUntilClosed(socket) }()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	for sentVersion := 0; ; {
		version, err := h.readVersion(ctx, token, bazaarID)
		if err != nil {
			return err
		}
		if version != sentVersion {
			if err := writeEvent(socket, api.BazaarEvent{BazaarID: bazaarID, Version: version}); err != nil {
				return err
			}
			sentVersion = version
			time.Sleep(minEventInterval)
		}
		select {
		case <-signals:
		case <-pingTicker.C:
			if err := socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketIOTimeout)); err != nil {
				return err
			}
		case err := <-readErrors:
			return err
		}
	}
}

func (h *handler) readVersion(ctx context.Context, token string, bazaarID uuid.UUID) (int, error) {
	ctx, cancel := context.WithTimeout(ctx, socketIOTimeout)
	defer cancel()
	actor, err := h.Accounts.Authenticate(ctx, token)
	if err != nil {
		return 0, err
	}
	access, err := h.Bazaars.GetBazaar(ctx, actor, bazaarID)
	return access.Bazaar.Version, err
}

func readToken(socket *websocket.Conn) (string, error) {
	socket.SetReadLimit(maxSocketMessageBytes)
	if err := socket.SetReadDeadline(time.Now().Add(socketIOTimeout)); err != nil {
		return "", err
	}
	var message struct {
		Token string `json:"token"`
	}
	err := socket.ReadJSON(&message)
	return message.Token, err
}

// readUntilClosed discards messages. gorilla/websocket handles pongs and closes only during a read.
func readUntilClosed(socket *websocket.Conn) error {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.NextReader()
	}
	return err
}

func writeEvent(socket *websocket.Conn, event api.BazaarEvent) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketIOTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(event)
}

func getCloseCode(err error) int {
	switch apperror.GetCode(err) {
	case apperror.CodeUnauthenticated:
		return closeCodeUnauthenticated
	case apperror.CodeNotFound:
		return closeCodeNotMember
	default:
		return websocket.CloseTryAgainLater
	}
}
