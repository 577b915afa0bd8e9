// Package apitest runs the whole server for a test, on a database, a Redis namespace and an SMTP
// listener of its own.
package apitest

import (
	"bytes"
	"cmp"
	"context"
	"log/slog"
	"net"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"tagtill/server/internal/app"
	"tagtill/server/internal/config"
	"tagtill/server/internal/database/databasetest"
)

// Timeout bounds every wait for a condition. It is reached only when a test fails.
const Timeout = 60 * time.Second

var redisURL = cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379/15")

// Server is a running instance. Its background jobs run only after StartJobs.
type Server struct {
	*app.App
	URL     string
	Config  config.Config
	Mailbox *Mailbox

	t        testing.TB
	log      *logBuffer
	group    errgroup.Group
	jobsOnce sync.Once
}

// Option changes the configuration of a Server before it starts.
type Option func(settings *config.Config)

// NewServer starts a server on an empty database, and stops it when the test ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	mailbox := newMailbox(t)
	settings := config.Config{
		DatabaseURL:   databasetest.CreateDatabase(t),
		RedisURL:      redisURL,
		JWTSecret:     "test-secret-of-at-least-32-bytes",
		SupportEmail:  "support@example.org",
		SMTP:          config.SMTP{Host: "127.0.0.1", Port: mailbox.port, TLS: config.TLSModeNone, From: "Tagtill <tagtill@example.org>"},
		BcryptCost:    bcrypt.MinCost,
		SweepInterval: time.Second,
	}
	return startServer(t, settings, mailbox, options)
}

// NewInstance starts another instance on the same database, Redis namespace and mailbox.
func (s *Server) NewInstance(options ...Option) *Server {
	s.t.Helper()
	return startServer(s.t, s.Config, s.Mailbox, options)
}

// NewSubtestInstance is NewInstance for a subtest, which saves it a database of its own.
func (s *Server) NewSubtestInstance(t testing.TB) *Server {
	t.Helper()
	return startServer(t, s.Config, s.Mailbox, nil)
}

func startServer(t testing.TB, settings config.Config, mailbox *Mailbox, options []Option) *Server {
	t.Helper()
	listener := listenOnLoopback(t)
	server := &Server{URL: "http://" + listener.Addr().String(), Config: settings, Mailbox: mailbox, t: t, log: &logBuffer{}}
	server.Config.PublicURL = server.URL
	for _, option := range options {
		option(&server.Config)
	}
	var err error
	server.App, err = app.New(t.Context(), server.Config, slog.New(slog.NewMultiHandler(
		slog.NewJSONHandler(server.log, &slog.HandlerOptions{Level: slog.LevelDebug}),
		slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}),
	)))
	require.NoError(t, err)
	server.group.Go(func() error { return server.Serve(t.Context(), listener) })
	t.Cleanup(func() {
		assert.NoError(t, server.group.Wait())
		server.deleteTaskQueue()
		server.Close()
	})
	return server
}

// StartJobs starts the worker and the cron entries, unless they are running.
func (s *Server) StartJobs() {
	s.jobsOnce.Do(func() {
		s.group.Go(func() error { return s.RunJobs(s.t.Context()) })
	})
}

// WaitUntil polls condition until it holds.
func (s *Server) WaitUntil(condition func() bool) {
	s.t.Helper()
	for deadline := time.Now().Add(Timeout); !condition(); time.Sleep(20 * time.Millisecond) {
		require.True(s.t, time.Now().Before(deadline), "condition did not hold within %s", Timeout)
	}
}

// ConnectSQL opens a connection outside the server's pool, for state that the API cannot reach.
func (s *Server) ConnectSQL() *pgx.Conn {
	s.t.Helper()
	poolConfig, err := pgxpool.ParseConfig(s.Config.DatabaseURL)
	require.NoError(s.t, err)
	connection, err := pgx.ConnectConfig(s.t.Context(), poolConfig.ConnConfig)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { _ = connection.Close(context.Background()) })
	return connection
}

// ExecSQL runs one statement on the server's database.
func (s *Server) ExecSQL(statement string, args ...any) {
	s.t.Helper()
	connection := s.ConnectSQL()
	defer connection.Close(s.t.Context())
	_, err := connection.Exec(s.t.Context(), statement, args...)
	require.NoError(s.t, err)
}

// ReadLog returns everything that the server has logged, at every level.
func (s *Server) ReadLog() string {
	s.log.mutex.Lock()
	defer s.log.mutex.Unlock()
	return s.log.buffer.String()
}

func (s *Server) deleteTaskQueue() {
	options, err := asynq.ParseRedisURI(redisURL)
	require.NoError(s.t, err, "TEST_REDIS_URL")
	inspector := asynq.NewInspector(options)
	defer inspector.Close()
	// The queue exists only if the test has enqueued a task.
	_ = inspector.DeleteQueue(s.RedisNamespace(), true)
}

func listenOnLoopback(t testing.TB) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}
