// Command tagtill migrates the database, then serves HTTP and runs the background jobs until it
// receives SIGINT or SIGTERM.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	redislogging "github.com/redis/go-redis/v9/logging"
	"golang.org/x/sync/errgroup"

	"tagtill/server/internal/app"
	"tagtill/server/internal/config"
	"tagtill/server/internal/database"
)

// defaultMemoryLimitBytes is a soft limit. Without it the heap grows to twice its live size while a
// large PDF is rendered.
const defaultMemoryLimitBytes = 140 << 20

func main() {
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "tagtill:", err)
		os.Exit(1)
	}
}

func runServer() error {
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	// go-redis prints unstructured copies of the errors that its callers log.
	redislogging.Disable()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	if err := database.Migrate(settings.DatabaseURL); err != nil {
		return err
	}
	instance, err := app.New(ctx, settings, logger)
	if err != nil {
		return err
	}
	defer instance.Close()
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}

	logger.Info("server started", "address", listener.Addr().String())
	defer logger.Info("server stopped")
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Serve(ctx, listener) })
	group.Go(func() error { return instance.RunJobs(ctx) })
	return group.Wait()
}
