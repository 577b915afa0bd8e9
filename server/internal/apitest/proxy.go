package apitest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections, so that a test can cut one server off from PostgreSQL or Redis.
type Proxy struct {
	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// InsertProxy starts a Proxy in front of the host of serviceURL, and points serviceURL at it.
func InsertProxy(t testing.TB, serviceURL *string) *Proxy {
	parsedURL, err := url.Parse(*serviceURL)
	require.NoError(t, err)
	listener := listenOnLoopback(t)
	targetAddress := parsedURL.Host
	parsedURL.Host = listener.Addr().String()
	*serviceURL = parsedURL.String()

	proxy := &Proxy{}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forwardConnection(client, targetAddress)
		}
	}()
	t.Cleanup(func() {
		listener.Close()
		proxy.SetDown(true)
	})
	return proxy
}

// SetDown closes all connections. While isDown is true, new ones are closed too.
func (p *Proxy) SetDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, connection := range p.connections {
		connection.Close()
	}
	p.connections = nil
}

func (p *Proxy) forwardConnection(client net.Conn, targetAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		client.Close()
		return
	}
	target, err := net.Dial("tcp", targetAddress)
	if err != nil {
		client.Close()
		return
	}
	p.connections = append(p.connections, client, target)
	go copyAndClose(client, target)
	go copyAndClose(target, client)
}

func copyAndClose(destination, source net.Conn) {
	defer destination.Close()
	_, _ = io.Copy(destination, source)
}
