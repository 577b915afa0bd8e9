// Package app assembles one server instance from its configuration.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"

	"tagtill/server/internal/config"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/events"
	"tagtill/server/internal/httpapi"
	"tagtill/server/internal/jobs"
	"tagtill/server/internal/mail"
	"tagtill/server/internal/tasks"
)

const shutdownTimeout = 20 * time.Second

// App is one server instance. It holds no state that another instance would need.
type App struct {
	DB       *database.DB
	Services httpapi.Services

	config  config.Config
	logger  *slog.Logger
	redis   *redis.Client
	broker  *events.Broker
	queue   *tasks.Queue
	outbox  *mail.Outbox
	handler http.Handler
}

// New connects to a migrated database. It does not wait for Redis, without which an instance can
// still sell.
func New(ctx context.Context, settings config.Config, logger *slog.Logger) (*App, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// The parser's error quotes the URL with its password.
		return nil, errors.New("REDIS_URL is not a valid Redis URL")
	}
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	a := &App{DB: db, config: settings, logger: logger, redis: redis.NewClient(redisOptions)}
	a.broker = events.NewBroker(a.redis, a.RedisNamespace(), logger)
	a.queue = tasks.NewQueue(a.redis, a.RedisNamespace(), logger)
	a.outbox = mail.NewOutbox(a.queue)
	a.Services = a.newServices()
	db.OnBazaarChange(a.handleBazaarChange)
	if a.handler, err = a.newHandler(); err != nil {
		a.Close()
		return nil, err
	}
	return a, nil
}

// RedisNamespace names the task queue and the event channel. It keeps deployments with different
// database names apart on a shared Redis.
func (a *App) RedisNamespace() string {
	return "tagtill:" + a.DB.Name()
}

// Serve answers HTTP on listener until ctx is done, then waits for the requests in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	// Events and tasks are relayed to Redis until the last request has finished.
	relayCtx, stopRelays := context.WithCancel(context.WithoutCancel(ctx))
	var relays sync.WaitGroup
	relays.Go(func() { a.broker.Run(relayCtx) })
	relays.Go(func() { a.queue.Run(relayCtx) })
	defer relays.Wait()
	defer stopRelays()

	server := &http.Server{
		Handler:           a.handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       2 * time.Minute,
		WriteTimeout:      5 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    32 << 10,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(relayCtx, shutdownTimeout)
		defer cancel()
		return errors.Join(server.Shutdown(shutdownCtx), server.Close())
	}
}

// RunJobs runs the background jobs until ctx is done.
func (a *App) RunJobs(ctx context.Context) error {
	return jobs.Runner{
		DB:            a.DB,
		Redis:         a.redis,
		Queue:         a.queue,
		MailSender:    mail.NewSender(a.DB, a.config.SMTP, a.logger),
		Settlements:   a.Services.Settlements,
		SweepInterval: a.config.SweepInterval,
		Logger:        a.logger,
	}.Run(ctx)
}

// Close releases the connections, after Serve and RunJobs have returned.
func (a *App) Close() {
	_ = a.redis.Close()
	a.DB.Close()
}

func (a *App) handleBazaarChange(bazaar dbgen.Bazaar) {
	a.broker.Publish(bazaar.ID)
	if bazaar.Status == dbgen.BazaarStatusClosed && bazaar.SettlementMode == dbgen.SettlementModeAuto {
		a.queue.EnqueueSettlementGeneration(bazaar.ID)
	}
}
