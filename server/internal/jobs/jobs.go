// Package jobs runs the asynq handlers and the cron entries. Every instance runs all of them, so
// each job tolerates running twice at once.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"

	"tagtill/server/internal/database"
	"tagtill/server/internal/mail"
	"tagtill/server/internal/settlement"
	"tagtill/server/internal/tasks"
)

const (
	workerConcurrency = 4
	taskPollInterval  = 250 * time.Millisecond
	cleanupInterval   = time.Hour
	cronEntryTimeout  = time.Minute
)

// Runner holds what the jobs need.
type Runner struct {
	DB          *database.DB
	Redis       *redis.Client
	Queue       *tasks.Queue
	MailSender  *mail.Sender
	Settlements *settlement.Service
	// SweepInterval is the period at which work whose task failed or was lost is enqueued again.
	SweepInterval time.Duration
	Logger        *slog.Logger
}

// Run processes jobs until ctx is done, then waits for the running ones.
func (r Runner) Run(ctx context.Context) error {
	handlers := asynq.NewServeMux()
	handlers.Use(r.discardFailedTask)
	handlers.HandleFunc(tasks.TypeDeliverMail, r.deliverMail)
	handlers.HandleFunc(tasks.TypeGenerateSettlements, r.generateSettlements)
	worker := asynq.NewServerFromRedisClient(r.Redis, asynq.Config{
		Concurrency:       workerConcurrency,
		Queues:            map[string]int{r.Queue.Name(): 1},
		TaskCheckInterval: taskPollInterval,
		Logger:            asynqLogger{r.Logger},
		LogLevel:          asynq.WarnLevel,
	})
	if err := worker.Start(handlers); err != nil {
		return fmt.Errorf("start worker: %w", err)
	}
	defer worker.Shutdown()

	cronLogger := cron.PrintfLogger(slog.NewLogLogger(r.Logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	scheduler.Schedule(cron.Every(r.SweepInterval), r.newCronJob(ctx, "enqueue due mail", r.enqueueDueMail))
	scheduler.Schedule(cron.Every(r.SweepInterval), r.newCronJob(ctx, "enqueue outdated settlements", r.enqueueOutdatedSettlements))
	scheduler.Schedule(cron.Every(cleanupInterval), r.newCronJob(ctx, "delete expired rows", r.deleteExpiredRows))
	scheduler.Start()

	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

// discardFailedTask keeps a failed task out of asynq's archive, because the next sweep retries it.
func (r Runner) discardFailedTask(next asynq.Handler) asynq.Handler {
	return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		if err := next.ProcessTask(ctx, task); err != nil {
			r.Logger.Error("task failed", "type", task.Type(), "error", err)
		}
		return nil
	})
}

func (r Runner) newCronJob(ctx context.Context, name string, run func(context.Context) error) cron.FuncJob {
	return func() {
		entryCtx, cancel := context.WithTimeout(ctx, cronEntryTimeout)
		defer cancel()
		if err := run(entryCtx); err != nil && ctx.Err() == nil {
			r.Logger.Error("cron entry failed", "name", name, "error", err)
		}
	}
}

func (r Runner) deliverMail(ctx context.Context, _ *asynq.Task) error {
	return r.MailSender.DeliverDueMail(ctx)
}

func (r Runner) enqueueDueMail(ctx context.Context) error {
	hasDueMail, err := r.DB.HasDueOutboxMail(ctx)
	if hasDueMail {
		r.Queue.EnqueueMailDelivery()
	}
	return err
}

func (r Runner) generateSettlements(ctx context.Context, task *asynq.Task) error {
	bazaarID, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse bazaar id %q: %w", task.Payload(), err)
	}
	return r.Settlements.GenerateIfOutdated(ctx, bazaarID)
}

func (r Runner) enqueueOutdatedSettlements(ctx context.Context) error {
	bazaarIDs, err := r.Settlements.ListOutdatedAutomaticBazaars(ctx)
	for _, bazaarID := range bazaarIDs {
		r.Queue.EnqueueSettlementGeneration(bazaarID)
	}
	return err
}

func (r Runner) deleteExpiredRows(ctx context.Context) error {
	return errors.Join(
		r.DB.DeleteExpiredSessions(ctx),
		r.DB.DeleteExpiredPasswordResets(ctx),
		r.DB.DeleteExpiredRateLimitCounters(ctx),
		r.DB.DeleteExpiredVendorSignUps(ctx),
	)
}
